import type { OperationContext } from './operationContext';
import {
  transferEntries,
  type TransferItem,
  type TransferOptions,
  type TransferResult,
} from './transferEntries';
import type { StorageEntry, Volume } from '../../ports/fileSystem';
import { getFileCategory, isVisualCategory } from '../../utils/fileCategories';
import { getBaseName, getParentPath, getRelativePath, joinPath } from '../../utils/paths';
import { createTimeSlicer } from '../../utils/timeSlicer';
import { isProtectedDirectoryName } from '../junk/protection';
import { isSuggestableName } from '../junk/suggestableFiles';
import { CHAT_MEDIA_PATTERN } from '../suggestions/chatMedia';
import { DOWNLOADS_PATTERN, getDirectoryKey } from '../suggestions/locations';

/** A photo in any other top-level directory may be an asset or a project file of an app. */
const PERSONAL_MEDIA_PATTERN = /^(dcim|pictures|movies|screenshots|bluetooth)\//;
const UNFINISHED_DOWNLOAD_PATTERN = /\.(crdownload|download|part|partial|tmp)$/i;

export interface CardMoveOptions extends TransferOptions {
  card: Volume;
}

/** The volume that "Move to SD card" proposes: a card before a drive, a writable one first. */
export function findDefaultCard(volumes: readonly Volume[]): Volume | undefined {
  const getRank = ({ kind, isReadOnly }: Volume) =>
    (isReadOnly ? 2 : 0) + (kind === 'sdCard' ? 0 : 1);
  return volumes
    .filter((volume) => volume.kind !== 'internal')
    .sort((left, right) => getRank(left) - getRank(right))[0];
}

/** False for a directory in which an app looks for its files, such as one of chat media. */
export function canHoldMovableFiles(rootPath: string, directoryPath: string): boolean {
  const directoryKey = getDirectoryKey(rootPath, directoryPath);
  return (
    (DOWNLOADS_PATTERN.test(directoryKey) || PERSONAL_MEDIA_PATTERN.test(directoryKey)) &&
    !CHAT_MEDIA_PATTERN.test(directoryKey) &&
    !directoryKey.split('/').some(isProtectedDirectoryName)
  );
}

/** True for the user's own photos, videos and downloads below `rootPath`. */
export function isMovableToCard(rootPath: string, { type, path }: StorageEntry): boolean {
  const name = getBaseName(path);
  const directoryPath = getParentPath(path);
  if (
    type !== 'file' ||
    !canHoldMovableFiles(rootPath, directoryPath) ||
    !isSuggestableName(name)
  ) {
    return false;
  }
  return (
    isVisualCategory(getFileCategory(name)) ||
    (DOWNLOADS_PATTERN.test(getDirectoryKey(rootPath, directoryPath)) &&
      !UNFINISHED_DOWNLOAD_PATTERN.test(name))
  );
}

/** Returns the movable files of `entries`, after those of its directories that hold any of them. */
export async function filterMovableEntries(
  rootPath: string,
  entries: readonly StorageEntry[],
): Promise<StorageEntry[]> {
  const files: StorageEntry[] = [];
  const ancestorPaths = new Set<string>();
  await createTimeSlicer().forEach(entries, (entry) => {
    if (isMovableToCard(rootPath, entry)) {
      files.push(entry);
      for (
        let path = getParentPath(entry.path);
        !ancestorPaths.has(path);
        path = getParentPath(path)
      ) {
        ancestorPaths.add(path);
      }
    }
  });
  return entries
    .filter(({ type, path }) => type === 'directory' && ancestorPaths.has(path))
    .concat(files);
}

/** Moves entries of internal storage to the same relative paths on `card`. It never rejects. */
export async function moveToCard(
  context: OperationContext,
  entries: readonly StorageEntry[],
  { card, ...options }: CardMoveOptions,
): Promise<TransferResult> {
  const { rootPath } = context.fileSystem.internalVolume;
  const items: TransferItem[] = [];
  await createTimeSlicer().forEach(entries, (source) => {
    items.push({
      source,
      targetPath: joinPath(card.rootPath, getRelativePath(rootPath, source.path)),
    });
  });
  return transferEntries(context, items, 'move', options);
}
