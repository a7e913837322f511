import { plural } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { getGroupAppearance } from './groupAppearance';
import type { JunkGroup, JunkItem } from '../../../domain/junk/junkItem';
import {
  getSelectionState,
  getSelectionTotals,
  type Selection,
} from '../../../domain/storage/selection';
import { useIsFontLarge } from '../../../hooks/useIsFontLarge';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { formatItemCount } from '../../../i18n/formatText';
import type { Theme } from '../../../theme/themes';
import { formatBytes } from '../../../utils/formatNumber';
import { AppText } from '../../AppText';
import { CheckboxMark } from '../../CheckboxMark';
import { Icon } from '../../Icon';
import { IconBadge } from '../../IconBadge';
import { RowSurface } from '../../RowSurface';
import { Touchable } from '../../Touchable';

/** One group of the review list. */
export interface ReviewSection {
  group: JunkGroup;
  items: JunkItem[];
  sizeBytes: number;
  isExpanded: boolean;
}

interface Props {
  section: ReviewSection;
  selection: Selection<JunkItem>;
  onToggle: () => void;
  onToggleExpansion: () => void;
}

export function SectionRow({ section, selection, onToggle, onToggleExpansion }: Props) {
  const styles = useThemedStyles(createStyles);
  const isFontLarge = useIsFontLarge();
  const { colors } = useTheme();
  const { group, items, sizeBytes, isExpanded } = section;
  const { title, icon, accent } = getGroupAppearance(group);
  const selectionState = getSelectionState(selection, group);
  const { count, sizeBytes: selectedBytes } = getSelectionTotals(selection, group);
  const isEmpty = items.length === 0;

  return (
    <RowSurface>
      <Touchable
        aria-expanded={isExpanded}
        disabled={isEmpty}
        onPress={onToggleExpansion}
        style={styles.summary}
      >
        {!isFontLarge && <IconBadge icon={icon} accent={accent} />}
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="detail" color="secondaryText">
            {sizeBytes > 0 && (
              <>
                <AppText variant="label" color="warning">
                  {formatBytes(sizeBytes)}
                </AppText>
                {' · '}
              </>
            )}
            {formatItemCount(items.length)}
          </AppText>
          {selectionState === 'mixed' && (
            <AppText variant="caption" color="secondaryText">
              {plural(count, { one: '# selected', other: '# selected' })}
              {sizeBytes > 0 && ` · ${formatBytes(selectedBytes)}`}
            </AppText>
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.secondaryText} />
      </Touchable>
      <Touchable
        role="checkbox"
        aria-label={title}
        aria-checked={selectionState}
        disabled={isEmpty}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <CheckboxMark selectionState={selectionState} />
      </Touchable>
    </RowSurface>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    summary: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.sm,
      paddingLeft: spacing.sm,
    },
    text: { flex: 1 },
    checkbox: { padding: spacing.xs },
  });
