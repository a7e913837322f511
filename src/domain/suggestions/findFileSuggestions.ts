import { classifyFiles, LARGE_FILES_TOPIC, OLD_FILE_AGE_MS } from './classifyFiles';
import { isKeptCopy, listCopies } from './duplicatePolicy';
import type { SuggestedFile, Suggestion, SuggestionTopic } from './suggestion';
import { estimateVideoSavings, type VideoSavingsOptions } from './videoSavings';
import { createTimeSlicer } from '../../utils/timeSlicer';
import { groupCandidatesBySize } from '../duplicates/duplicateCandidates';
import type { Duplicates } from '../duplicates/findDuplicates';
import type { SelectedJunk } from '../junk/selectedJunk';
import type { KeptCopies } from '../keptCopies/findKeptCopies';
import { type StorageIndex, sumSizes } from '../storage/storageIndex';

interface Options extends VideoSavingsOptions {
  junk: SelectedJunk;
  /** Null until the duplicate search has a result. */
  duplicates: Duplicates | null;
  /** Null if they are unreadable. */
  keptCopies: KeptCopies | null;
  excludedPaths: readonly string[];
  largeFileBytes: number;
}

function createSuggestion(topic: SuggestionTopic, files: SuggestedFile[]): Suggestion {
  return { ...topic, files, itemCount: files.length, sizeBytes: sumSizes(files) };
}

/** Lists every copy, but counts only the extra ones. */
async function createDuplicatesSuggestion(
  index: StorageIndex,
  keptCopies: KeptCopies,
  { duplicates, signal }: Options,
): Promise<Suggestion> {
  const files: SuggestedFile[] = [];
  const extraCopies: SuggestedFile[] = [];
  await createTimeSlicer(signal).forEach(duplicates?.groups ?? [], (group) => {
    for (const file of listCopies(group, index.root.path, keptCopies)) {
      files.push(file);
      if (!isKeptCopy(file)) {
        extraCopies.push(file);
      }
    }
  });
  return { ...createSuggestion({ kind: 'duplicates' }, extraCopies), files };
}

/**
 * Returns the paths of the files that have a copy or may have one. Only Duplicates may offer them:
 * any other suggestion could delete the copy that stays, or leave it unrecorded.
 */
async function findPossibleCopyPaths(
  index: StorageIndex,
  { duplicates, junk, excludedPaths, signal }: Options,
): Promise<Set<string>> {
  const groups = duplicates
    ? [...duplicates.groups, ...duplicates.uncomparedGroups]
    : await groupCandidatesBySize(index, { junkPaths: junk.paths, excludedPaths, signal });
  const paths = new Set<string>();
  await createTimeSlicer(signal).forEach(groups, (files) => {
    files.forEach((file) => paths.add(file.path));
  });
  return paths;
}

/**
 * Returns the suggestions that consist of files, unranked. No file is in two of them, and none
 * offers a kept copy. Without the kept copies, any personal file could be one, so only junk remains.
 */
export async function findFileSuggestions(
  index: StorageIndex,
  options: Options,
): Promise<Suggestion[]> {
  const { junk, keptCopies } = options;
  const junkFiles = junk.files.filter((file) => !keptCopies?.paths.has(file.path));
  const junkSuggestion = createSuggestion({ kind: 'junk' }, junkFiles);
  if (!keptCopies) {
    return [junkSuggestion];
  }

  const copyPaths = await findPossibleCopyPaths(index, options);
  const filesByTopic = await classifyFiles(index, {
    ...options,
    isClaimed: (path) => junk.paths.has(path) || copyPaths.has(path) || keptCopies.paths.has(path),
  });

  const largeFiles = filesByTopic.get(LARGE_FILES_TOPIC) ?? [];
  const savings = await estimateVideoSavings(largeFiles, options);
  const savedBytes = [...savings.values()].reduce((total, sizeBytes) => total + sizeBytes, 0);
  const cutoffMs = Date.now() - OLD_FILE_AGE_MS;
  filesByTopic.set(
    LARGE_FILES_TOPIC,
    largeFiles.filter((file) => !savings.has(file) && file.modifiedMs <= cutoffMs),
  );

  const videos = createSuggestion({ kind: 'compressibleVideos' }, [...savings.keys()]);
  return [
    junkSuggestion,
    await createDuplicatesSuggestion(index, keptCopies, options),
    { ...videos, sizeBytes: savedBytes },
    ...[...filesByTopic].map(([topic, files]) => createSuggestion(topic, files)),
  ];
}
