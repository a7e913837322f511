import { useState } from 'react';

import { ReviewFooter, type ReviewProps } from './ReviewFooter';
import { Screen } from '../../../components/Screen';
import { JunkList } from '../../../components/storage/junk/JunkList';
import { useJunkList } from '../../../components/storage/junk/useJunkList';
import type { JunkGroup, JunkItem } from '../../../domain/junk/junkItem';
import {
  createPathRule,
  getSelectedEntries,
  getSelectionTotals,
} from '../../../domain/storage/selection';
import { formatBytes } from '../../../utils/formatNumber';
import { appendToGroup } from '../../../utils/grouping';
import { describeItemCount, getTopicAppearance } from '../topicAppearance';

function groupItems(items: JunkItem[]): Map<JunkGroup, JunkItem[]> {
  const itemsByGroup = new Map<JunkGroup, JunkItem[]>();
  items.forEach((item) => appendToGroup(itemsByGroup, item.group, item));
  return itemsByGroup;
}

/** `suggestion` is of the kind `junk`, whose files are junk items. */
export function JunkReviewScreen({ suggestion, plannedItems, onChoose }: ReviewProps) {
  const [itemsByGroup] = useState(() => groupItems(suggestion.files as JunkItem[]));
  const [isPlanned] = useState(() => createPathRule(plannedItems.files ?? []));
  const listState = useJunkList(itemsByGroup, isPlanned);
  const { selection, totals } = listState;

  return (
    <Screen
      title={getTopicAppearance(suggestion).title}
      subtitle={`${formatBytes(totals.sizeBytes)} · ${describeItemCount({ itemCount: totals.count })}`}
      footer={
        <ReviewFooter
          suggestion={suggestion}
          selectedTotals={getSelectionTotals(selection)}
          listSelectedItems={() => ({ files: getSelectedEntries(selection) })}
          onChoose={onChoose}
        />
      }
    >
      <JunkList state={listState} />
    </Screen>
  );
}
