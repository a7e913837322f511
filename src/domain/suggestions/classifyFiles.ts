import { getChatTopics } from './chatMedia';
import { DOWNLOADS_PATTERN, SCREENSHOTS_PATTERN } from './locations';
import type { SuggestionTopic } from './suggestion';
import type { StorageEntry } from '../../ports/fileSystem';
import { appendToGroup } from '../../utils/grouping';
import { memoize } from '../../utils/memoize';
import { getRelativePath } from '../../utils/paths';
import { DAY_MS } from '../../utils/units';
import { isAbandonedDownload } from '../junk/fileRules';
import { forEachUnprotectedFile, isSuggestableName } from '../junk/suggestableFiles';
import type { IndexedFile } from '../storage/indexQueries';
import type { IndexedDirectory, StorageIndex } from '../storage/storageIndex';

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
function createClassifier(relativePath: string, largeFileBytes: number) {
  const chatTopics = getChatTopics(relativePath);
  const isInScreenshots = SCREENSHOTS_PATTERN.test(relativePath);
  const isInDownloads = DOWNLOADS_PATTERN.test(relativePath);

  return ({ name, category, sizeBytes }: IndexedFile, ageMs: number) => {
    if (!isSuggestableName(name)) {
      return TRASHED_NAME_PATTERN.test(name) ? TRASH_TOPIC : null;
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
  const nowMs = Date.now();
  const filesByTopic = new Map<SuggestionTopic, StorageEntry[]>();
  const getClassifier = memoize(({ path }: IndexedDirectory) =>
    createClassifier(getRelativePath(index.root.path, path).toLowerCase(), largeFileBytes),
  );

  function addFile(file: IndexedFile, directory: IndexedDirectory): void {
    const classifyFile = getClassifier(directory);
    const topic = classifyFile(file, nowMs - file.modifiedMs);
    if (topic && !isClaimed(file.path)) {
      appendToGroup(filesByTopic, topic, file);
    }
  }

  await forEachUnprotectedFile(index, excludedPaths, addFile, signal);
  return filesByTopic;
}
