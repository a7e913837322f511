import { plural, t } from '@lingui/core/macro';

import type { DeletionPlan } from '../../../domain/operations/planDeletion';
import { joinSentences } from '../../../i18n/formatText';
import type { StorageEntry } from '../../../ports/fileSystem';
import { getBaseName } from '../../../utils/paths';

export function describeConflicts(conflicts: readonly StorageEntry[], canMerge: boolean): string {
  const count = conflicts.length;
  const name = getBaseName(conflicts[0].path);
  return joinSentences(
    count === 1
      ? t`“${name}” would share a name with another item in this folder.`
      : plural(count, {
          one: '# item would share a name with another item in this folder.',
          other: '# items would share a name with another item in this folder.',
        }),
    canMerge && t`Merge combines the folders.`,
    t`Keep both adds a number to the name. Nothing is replaced.`,
  );
}

export function describeDeletionPlan(selectedEntries: StorageEntry[], plan: DeletionPlan): string {
  const count = selectedEntries.length;
  const name = getBaseName(selectedEntries[0].path);
  return joinSentences(
    count === 1
      ? t`You selected “${name}”.`
      : plural(count, { one: 'You selected # item.', other: 'You selected # items.' }),
    selectedEntries.some((entry) => entry.type === 'directory') &&
      t`A folder is deleted with everything in it, hidden files too.`,
    describeUnreadable(plan),
  );
}

/** Names what `movableEntries` leaves out of the expanded selection `plan`. */
export function describeOmissions(plan: DeletionPlan, movableEntries: StorageEntry[]): string {
  const countFiles = (entries: StorageEntry[]) =>
    entries.filter(({ type }) => type === 'file').length;
  const omittedCount = countFiles(plan.entries) - countFiles(movableEntries);
  return joinSentences(
    omittedCount > 0 &&
      plural(omittedCount, {
        one: '# other file stays, because an app may need it where it is.',
        other: '# other files stay, because apps may need them where they are.',
      }),
    describeUnreadable(plan),
  );
}

function describeUnreadable({ unreadableCount }: DeletionPlan): string | false {
  return (
    unreadableCount > 0 &&
    plural(unreadableCount, {
      one: "# folder can't be read and will stay.",
      other: "# folders can't be read and will stay.",
    })
  );
}
