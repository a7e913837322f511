import type { MoveResult } from '../../../domain/operations/moveEntries';
import type { DeletionPlan } from '../../../domain/operations/planDeletion';
import { joinSentences } from '../../../i18n/formatText';
import type { StorageEntry } from '../../../ports/fileSystem';
import { formatCount } from '../../../utils/formatNumber';
import { getBaseName } from '../../../utils/paths';

/** The quoted name of a single entry, or a count. */
export function describeEntries(entries: readonly StorageEntry[]): string {
  return entries.length === 1
    ? `“${getBaseName(entries[0].path)}”`
    : formatCount(entries.length, 'item');
}

export function describeDeletionPlan(
  selectedEntries: StorageEntry[],
  { unreadableCount }: DeletionPlan,
): string {
  return joinSentences(
    `You selected ${describeEntries(selectedEntries)}.`,
    selectedEntries.some((entry) => entry.type === 'directory') &&
      'A folder is deleted with everything in it, hidden files too.',
    unreadableCount > 0 && `${formatCount(unreadableCount, 'folder')} can't be read and will stay.`,
  );
}

export function describeMove({ moves, skippedCount, cancelledCount }: MoveResult): string {
  return joinSentences(
    moves.length > 0 ? `Moved ${formatCount(moves.length, 'item')}.` : 'Nothing was moved.',
    skippedCount > 0 && `Skipped ${formatCount(skippedCount, 'item')}.`,
    cancelledCount > 0 && `${formatCount(cancelledCount, 'item')} stayed untouched.`,
  );
}
