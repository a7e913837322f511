import { getTrashRootPath, NO_MEDIA_NAME, parseTrashPath, type TrashItem } from './trashLayout';
import type { FileSystemPort, Volume } from '../../ports/fileSystem';
import { createErrorHandler } from '../../utils/errors';
import { getParentPath, joinPath } from '../../utils/paths';
import { createTimeSlicer } from '../../utils/timeSlicer';
import { DAY_MS } from '../../utils/units';
import { listDescendants } from '../storage/entryTree';

/** Nothing expires. Home points out the items that have been in the trash for longer than this. */
const OLD_ITEM_AGE_DAYS = 30;

export interface TrashContent {
  /** Files and empty directories, in no particular order. */
  items: TrashItem[];
  sizeBytes: number;
  oldItemCount: number;
  /** The number of directories in the trash that could not be listed. */
  unreadableCount: number;
}

async function listVolumeTrash(
  fileSystem: FileSystemPort,
  { rootPath }: Volume,
  signal?: AbortSignal,
): Promise<Pick<TrashContent, 'items' | 'unreadableCount'>> {
  const trashRootPath = getTrashRootPath(rootPath);
  const trashRoot = await fileSystem
    .getEntryInfo(trashRootPath)
    .catch(createErrorHandler('getEntryInfo', 'unreadable'));
  // A symbolic link in its place is not followed, because it can lead out of the volume.
  if (trashRoot === 'unreadable' || trashRoot?.type !== 'directory') {
    return { items: [], unreadableCount: trashRoot === 'unreadable' ? 1 : 0 };
  }

  const { entries, unreadablePaths } = await listDescendants(fileSystem, [trashRootPath], signal);
  const markerPath = joinPath(trashRootPath, NO_MEDIA_NAME);
  const parentPaths = new Set(unreadablePaths);
  const items: TrashItem[] = [];
  const directories: TrashItem[] = [];
  await createTimeSlicer(signal).forEach(entries, (entry) => {
    parentPaths.add(getParentPath(entry.path));
    if (entry.path !== markerPath) {
      const item = { ...entry, ...parseTrashPath(rootPath, entry.path) };
      (entry.type === 'directory' ? directories : items).push(item);
    }
  });

  for (const directory of directories.filter(({ path }) => !parentPaths.has(path))) {
    const original = await fileSystem
      .getEntryInfo(directory.originalPath)
      .catch(createErrorHandler('getEntryInfo'));
    // If the original exists, this is a parent that an interrupted operation left behind.
    if (!original) {
      items.push(directory);
    }
  }
  return { items, unreadableCount: unreadablePaths.size };
}

/** Reads the trash directories of `volumes` from storage. It rejects only after an abort. */
export async function listTrash(
  fileSystem: FileSystemPort,
  volumes: readonly Volume[],
  signal?: AbortSignal,
): Promise<TrashContent> {
  const cutoffMs = Date.now() - OLD_ITEM_AGE_DAYS * DAY_MS;
  const content: TrashContent = { items: [], sizeBytes: 0, oldItemCount: 0, unreadableCount: 0 };
  for (const volume of volumes) {
    const { items, unreadableCount } = await listVolumeTrash(fileSystem, volume, signal);
    content.unreadableCount += unreadableCount;
    await createTimeSlicer(signal).forEach(items, (item) => {
      content.items.push(item);
      content.sizeBytes += item.sizeBytes;
      content.oldItemCount += item.deletedMs !== null && item.deletedMs < cutoffMs ? 1 : 0;
    });
  }
  return content;
}
