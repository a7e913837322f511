import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { SelectAllPill } from '../../../components/SelectAllPill';
import { SelectionButton } from '../../../components/SelectionButton';
import type { PlanItems } from '../../../domain/plan/plan';
import type { Totals } from '../../../domain/storage/storageIndex';
import type { Suggestion } from '../../../domain/suggestions/suggestion';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Theme } from '../../../theme/themes';
import { formatBytes } from '../../../utils/formatNumber';

/** The props of every screen that opens a suggestion. Such a screen only chooses items. */
export interface ReviewProps {
  suggestion: Suggestion;
  /** The initial selection. */
  plannedItems: PlanItems;
  onChoose: (items: PlanItems) => void;
}

interface Props extends Pick<ReviewProps, 'suggestion' | 'onChoose'> {
  selectedTotals: Totals;
  listSelectedItems: () => PlanItems;
  selectAll?: ComponentProps<typeof SelectAllPill>;
}

/** Passes the selection to the plan when its screen closes, so that Back loses none of it. */
export function ReviewFooter({
  suggestion,
  selectedTotals,
  listSelectedItems,
  selectAll,
  onChoose,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const { count, sizeBytes } = selectedTotals;
  const isCompression = suggestion.kind === 'compressibleVideos';

  const updatePlan = useEffectEvent(() => {
    if (!isCompression) {
      onChoose(listSelectedItems());
    }
  });
  useEffect(() => navigation.addListener('beforeRemove', () => updatePlan()), [navigation]);

  function openCompressor(): void {
    const { files = [] } = listSelectedItems();
    // Leaves the review first, because its files are out of date after a Replace.
    navigation.goBack();
    navigation.navigate('Compressor', { files });
  }

  const action = isCompression
    ? {
        emptyLabel: t`Select videos`,
        label: plural(count, { one: 'Compress # video', other: 'Compress # videos' }),
        onPress: openCompressor,
      }
    : {
        emptyLabel: t`Select what to add`,
        label: plural(count, { one: 'Add # to plan', other: 'Add # to plan' }),
        detail: formatBytes(sizeBytes),
        onPress: navigation.goBack,
      };
  return (
    <View style={styles.actions}>
      {selectAll && <SelectAllPill {...selectAll} />}
      <SelectionButton {...action} selectedCount={count} style={styles.mainAction} />
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    mainAction: { flex: 1, paddingHorizontal: spacing.xs },
  });
