import { getChatTopics } from './chatMedia';
import { DOWNLOADS_PATTERN, SCREENSHOTS_PATTERN } from './locations';
import type { SuggestionTopic } from './suggestion';
import type { StorageEntry } from '../../ports/fileSystem';
import type { FileCategory } from '../../utils/fileCategories';
import { appendToGroup } from '../../utils/grouping';
import { getRelativePath } from '../../utils/paths';
import { createTimeSlicer } from '../../utils/timeSlicer';
import { DAY_MS } from '../../utils/units';
import { type DirectoryScope, isExcludedName } from '../junk/directoryScope';
import { isAbandonedDownload } from '../junk/fileRules';
import { isSuggestableName, listSuggestableDirectories } from '../junk/suggestableFiles';
import { getFileEntry, type StorageIndex } from '../storage/storageIndex';

export const OLD_FILE_AGE_MS = 90 * DAY_MS;

const TRASHED_NAME_PATTERN = /^\.trashed-/i;

const TRASH_TOPIC: SuggestionTopic = { kind: 'trash' };
const UNFINISHED_DOWNLOADS_TOPIC: SuggestionTopic = { kind: 'unfinishedDownloads' };
const OLD_SCREENSHOTS_TOPIC: SuggestionTopic = { kind: 'oldScreenshots' };
const OLD_DOWNLOADS_TOPIC: SuggestionTopic = { kind: 'oldDownloads' };
export const LARGE_FILES_TOPIC: SuggestionTopic = { kind: 'largeFiles' };

export interface ClassificationOptions {
  excludedPaths: readonly string[];
  /** True for a file that none of these topics may offer. */
  isClaimed: (path: string) => boolean;
  largeFileBytes: number;
  signal?: AbortSignal;
}

/** Returns the rules for the files of one directory. The first rule that matches decides. */
function createClassifier(relativePath: string, scope: DirectoryScope, largeFileBytes: number) {
  const chatTopics = getChatTopics(relativePath);
  const isInScreenshots = SCREENSHOTS_PATTERN.test(relativePath);
  const isInDownloads = DOWNLOADS_PATTERN.test(relativePath);

  return (name: string, category: FileCategory, sizeBytes: number, ageMs: number) => {
    if (!isSuggestableName(scope, name)) {
      return TRASHED_NAME_PATTERN.test(name) && !isExcludedName(scope, name) ? TRASH_TOPIC : null;
    }
    if (category === 'other' && isAbandonedDownload(name, ageMs)) {
      return UNFINISHED_DOWNLOADS_TOPIC;
    }
    if (isInScreenshots && category === 'images' && ageMs >= OLD_FILE_AGE_MS) {
      return OLD_SCREENSHOTS_TOPIC;
    }
    if (isInDownloads && ageMs >= OLD_FILE_AGE_MS) {
      return OLD_DOWNLOADS_TOPIC;
    }
    return chatTopics[category] ?? (sizeBytes >= largeFileBytes ? LARGE_FILES_TOPIC : null);
  };
}

/** Assigns each file to at most one topic. `LARGE_FILES_TOPIC` gets large files of any age. */
export async function classifyFiles(
  index: StorageIndex,
  { excludedPaths, isClaimed, largeFileBytes, signal }: ClassificationOptions,
): Promise<Map<SuggestionTopic, StorageEntry[]>> {
  const slicer = createTimeSlicer(signal);
  const nowMs = Date.now();
  const filesByTopic = new Map<SuggestionTopic, StorageEntry[]>();
  const directories = await listSuggestableDirectories(index, excludedPaths, slicer);

  for (const { directory, scope } of directories) {
    const relativePath = getRelativePath(index.root.path, directory.path).toLowerCase();
    const classifyFile = createClassifier(relativePath, scope, largeFileBytes);
    const { fileNames, fileCategories, fileSizes, fileModifiedTimes } = directory;
    await slicer.forEach(fileNames, (name, fileIndex) => {
      const ageMs = nowMs - fileModifiedTimes[fileIndex];
      const topic = classifyFile(name, fileCategories[fileIndex], fileSizes[fileIndex], ageMs);
      const file = topic && getFileEntry(directory, fileIndex);
      if (file && !isClaimed(file.path)) {
        appendToGroup(filesByTopic, topic, file);
      }
    });
  }
  return filesByTopic;
}
