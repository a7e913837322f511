import { classifyFiles, LARGE_FILES_TOPIC, OLD_FILE_AGE_MS } from './classifyFiles';
import type { SuggestedFile, Suggestion, SuggestionTopic } from './suggestion';
import { estimateVideoSavings, type VideoSavingsOptions } from './videoSavings';
import type { DuplicateGroup } from '../duplicates/findDuplicates';
import type { CheckedJunk } from '../junk/checkedJunk';
import { type StorageIndex, sumSizes } from '../storage/storageIndex';

interface Options extends VideoSavingsOptions {
  junk: CheckedJunk;
  duplicateGroups: DuplicateGroup[];
  excludedPaths: readonly string[];
  largeFileBytes: number;
}

function createSuggestion(topic: SuggestionTopic, files: SuggestedFile[]): Suggestion {
  return { ...topic, files, itemCount: files.length, sizeBytes: sumSizes(files) };
}

/** Lists every copy, but counts only the extra ones. */
function createDuplicatesSuggestion(groups: DuplicateGroup[]): Suggestion {
  const extraCopies = groups.flatMap((group) => group.slice(1));
  const files = groups.flatMap((group) => group.map((file) => ({ ...file, keptCopy: group[0] })));
  return { ...createSuggestion({ kind: 'duplicates' }, extraCopies), files };
}

/** Returns the suggestions that consist of files, unranked. No file is in two of them. */
export async function findFileSuggestions(
  index: StorageIndex,
  options: Options,
): Promise<Suggestion[]> {
  const { junk, duplicateGroups } = options;
  const duplicates = createDuplicatesSuggestion(duplicateGroups);
  const duplicatePaths = new Set(duplicates.files.map((file) => file.path));
  const filesByTopic = await classifyFiles(index, {
    ...options,
    isClaimed: (path) => junk.paths.has(path) || duplicatePaths.has(path),
  });

  const largeFiles = filesByTopic.get(LARGE_FILES_TOPIC) ?? [];
  const savings = await estimateVideoSavings(largeFiles, options);
  const savedBytes = [...savings.values()].reduce((total, sizeBytes) => total + sizeBytes, 0);
  const cutoffMs = Date.now() - OLD_FILE_AGE_MS;
  filesByTopic.set(
    LARGE_FILES_TOPIC,
    largeFiles.filter((file) => !savings.has(file) && file.modifiedMs <= cutoffMs),
  );

  return [
    createSuggestion({ kind: 'junk' }, junk.files),
    duplicates,
    {
      ...createSuggestion({ kind: 'compressibleVideos' }, [...savings.keys()]),
      sizeBytes: savedBytes,
    },
    ...[...filesByTopic].map(([topic, files]) => createSuggestion(topic, files)),
  ];
}
