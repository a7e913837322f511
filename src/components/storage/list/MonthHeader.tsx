import { plural, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import type { MonthGroup } from '../../../domain/storage/months';
import type { SelectionState } from '../../../domain/storage/selection';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Theme } from '../../../theme/themes';
import { formatMonth } from '../../../utils/formatDate';
import { formatBytes } from '../../../utils/formatNumber';
import { AppText } from '../../AppText';
import { CheckboxMark } from '../../CheckboxMark';
import { ClampedText } from '../../ClampedText';
import { Touchable } from '../../Touchable';

interface Props {
  month: MonthGroup;
  selectionState: SelectionState;
  onToggle: (groupKey: string) => void;
  onSwipeReview?: (monthStartMs: number) => void;
}

export function MonthHeader({ month, selectionState, onToggle, onSwipeReview }: Props) {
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
      {onSwipeReview && (
        <Touchable
          aria-label={t`Swipe through ${title}`}
          onPress={() => onSwipeReview(month.startMs)}
          style={styles.control}
        >
          <ClampedText variant="label" color="primary">
            {t({ message: 'Swipe', comment: 'Starts the swipe review of a month' })}
          </ClampedText>
        </Touchable>
      )}
      <Touchable
        role="checkbox"
        aria-label={title}
        aria-checked={selectionState}
        onPress={() => onToggle(month.key)}
        style={styles.control}
      >
        <CheckboxMark selectionState={selectionState} />
      </Touchable>
    </View>
  );
}

const createStyles = ({ spacing, minTouchSize }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.xs,
    },
    text: { flex: 1 },
    control: {
      minWidth: minTouchSize,
      height: minTouchSize,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
