import { createOperationContext } from './operationContext';
import { deleteEntries } from '../../src/domain/operations/deleteEntries';
import { planDeletion } from '../../src/domain/operations/planDeletion';
import { restoreItems } from '../../src/domain/operations/restoreItems';
import { listTrash } from '../../src/domain/trash/listTrash';
import { createDeletionId } from '../../src/domain/trash/trashLayout';
import { DAY_MS } from '../../src/utils/units';
import { createFileEntry } from '../fakes/fileTree';

export const TRASH_ALL = { shouldTrash: () => true };

/** A file that was trashed `deletedDaysAgo`. `path` is its original path, relative to the root. */
export function createTrashedEntry({ path, deletedDaysAgo = 1, ...options }) {
  const deletionId = createDeletionId(Date.now() - deletedDaysAgo * DAY_MS);
  return createFileEntry({ ...options, path: `Sparebyte Trash/${deletionId}/${path}` });
}

/** Trashes `entries` as Files does: each directory with its descendants. */
export async function trashEntries(fileSystem, entries, options = {}) {
  const plan = await planDeletion(fileSystem, entries);
  return deleteEntries(createOperationContext(fileSystem), plan.entries, {
    ...TRASH_ALL,
    ...options,
  });
}

export async function listTrashItems(fileSystem) {
  return (await listTrash(fileSystem, createOperationContext(fileSystem).volumes)).items;
}

export async function restoreAll(fileSystem, options = {}) {
  const items = await listTrashItems(fileSystem);
  return restoreItems(createOperationContext(fileSystem), items, options);
}
