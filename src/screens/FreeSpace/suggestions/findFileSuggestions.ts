import { classifyFiles, OLD_FILE_AGE_MS } from './classifyFiles';
import type { SuggestedFile, Suggestion, SuggestionTopic } from './suggestion';
import {
  COMPRESSIBLE_VIDEOS_TOPIC,
  DUPLICATES_TOPIC,
  JUNK_TOPIC,
  LARGE_FILES_TOPIC,
} from './topics';
import { estimateVideoSavings, type VideoSavingsOptions } from './videoSavings';
import type { DuplicateGroup } from '../../../domain/duplicates/findDuplicates';
import type { CheckedJunk } from '../../../domain/junk/checkedJunk';
import { type StorageIndex, sumSizes } from '../../../domain/storage/storageIndex';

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
  return { ...createSuggestion(DUPLICATES_TOPIC, extraCopies), files };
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
    createSuggestion(JUNK_TOPIC, junk.files),
    duplicates,
    { ...createSuggestion(COMPRESSIBLE_VIDEOS_TOPIC, [...savings.keys()]), sizeBytes: savedBytes },
    ...[...filesByTopic].map(([topic, files]) => createSuggestion(topic, files)),
  ];
}
