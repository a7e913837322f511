import { plural } from '@lingui/core/macro';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MonthGroup } from '../../../domain/storage/months';
import type { SelectionState } from '../../../domain/storage/selection';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Theme } from '../../../theme/themes';
import { formatMonth } from '../../../utils/formatDate';
import { formatBytes } from '../../../utils/formatNumber';
import { AppText } from '../../AppText';
import { CheckboxMark } from '../../CheckboxMark';
import { Touchable } from '../../Touchable';

interface Props extends PropsWithChildren {
  month: MonthGroup;
  selectionState: SelectionState;
  onToggle: (groupKey: string) => void;
}

/** The title, totals and checkbox of a month. `children` are further controls. */
export function MonthHeader({ month, selectionState, onToggle, children }: Props) {
  const styles = useThemedStyles(createStyles);
  const title = formatMonth(month.startMs);
  const size = formatBytes(month.sizeBytes);
  const count = month.files.length;
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {plural(count, { one: `# file · ${size}`, other: `# files · ${size}` })}
        </AppText>
      </View>
      {children}
      <Touchable
        role="checkbox"
        aria-label={title}
        aria-checked={selectionState}
        onPress={() => onToggle(month.key)}
        style={styles.checkbox}
      >
        <CheckboxMark selectionState={selectionState} />
      </Touchable>
    </View>
  );
}

const createStyles = ({ spacing, minTouchSize }: Theme) =>
  StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
    text: { flex: 1 },
    checkbox: {
      width: minTouchSize,
      height: minTouchSize,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
