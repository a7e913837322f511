import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { JunkItemRow } from './JunkItemRow';
import { type ReviewSection, SectionRow } from './SectionRow';
import type { JunkListState } from './useJunkList';
import type { JunkItem } from '../../../domain/junk/junkItem';
import { isSelected } from '../../../domain/storage/selection';
import { EmptyState } from '../../EmptyState';
import { VirtualList } from '../../VirtualList';

type Row = ReviewSection | JunkItem;

interface Props {
  state: JunkListState;
  header?: ReactElement;
  footer?: ReactElement;
}

function listRows(sections: ReviewSection[]): Row[] {
  return sections.reduce<Row[]>(
    (rows, section) => rows.concat(section, section.isExpanded ? section.items : []),
    [],
  );
}

/** Junk by group. A group expands to its items, each with the reason why it is listed. */
export function JunkList({ state, header, footer }: Props) {
  const { sections, selection, totals } = state;

  function renderRow({ item: row }: { item: Row }) {
    if ('items' in row) {
      return (
        <SectionRow
          section={row}
          selection={selection}
          onToggle={() => state.toggleGroup(row.group)}
          onToggleExpansion={() => state.toggleExpansion(row.group)}
        />
      );
    }
    return (
      <JunkItemRow
        item={row}
        isSelected={isSelected(selection, row)}
        onToggle={state.toggleItem}
        onExclude={state.excludeItem}
      />
    );
  }

  return (
    <VirtualList
      data={totals.count > 0 ? listRows(sections) : []}
      renderItem={renderRow}
      keyExtractor={(row) => ('items' in row ? row.group : row.path)}
      getItemType={(row) => ('items' in row ? 'section' : 'item')}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="check-circle-outline"
          accent="green"
          title={t`Nothing to clean`}
          description={t`The scan found no junk in the folders it checked.`}
        />
      }
      ListFooterComponent={footer}
    />
  );
}
