import { isOldChatBackup } from './chatBackups';
import { classifyFiles } from './classifyFiles';
import { isKeptCopy, isSelectedByAll, listCopies } from './duplicatePolicy';
import type { SuggestedFile, Suggestion, SuggestionKind } from './suggestion';
import { addOriginalPath, OLD_FILE_AGE_DAYS } from './suggestionRules';
import { estimateVideoSavings, type VideoSavingsOptions } from './videoSavings';
import type { StorageEntry } from '../../ports/fileSystem';
import { getBaseName, getParentPath } from '../../utils/paths';
import { createTimeSlicer, type TimeSlicer } from '../../utils/timeSlicer';
import { DAY_MS } from '../../utils/units';
import { groupCandidatesBySize } from '../duplicates/duplicateCandidates';
import type { DuplicateGroup, Duplicates } from '../duplicates/findDuplicates';
import type { SelectedJunk } from '../junk/selectedJunk';
import { forEachUnprotectedFile } from '../junk/suggestableFiles';
import { type KeptCopies, NO_KEPT_COPIES } from '../keptCopies/findKeptCopies';
import { isMovableToCard } from '../operations/moveToCard';
import { listSimilarFiles, type SimilarPhotoCandidates } from '../similarPhotos/listSimilarFiles';
import type { StorageIndex } from '../storage/storageIndex';

interface CandidateOptions extends VideoSavingsOptions {
  junk: SelectedJunk;
  /** Null until the duplicate search has a result. */
  duplicates: Duplicates | null;
  excludedPaths: readonly string[];
  largeFileBytes: number;
  /** Adds `movableFiles`. */
  hasCard?: boolean;
}

/** What the rules offer, kept copies included. It stays valid while the index only loses files. */
export interface Candidates {
  filesByKind: Map<SuggestionKind, SuggestedFile[]>;
  /** The result of `listCopies` while no file of the group is a kept copy or removed. */
  copiesByGroup: Map<DuplicateGroup, SuggestedFile[]>;
  /** Added by the caller, because their search runs on request. */
  similarPhotos?: SimilarPhotoCandidates;
}

/**
 * Returns the paths of the files that have a copy or may have one. Only Duplicates may offer them:
 * any other suggestion could delete the copy that stays, or leave it unrecorded.
 */
async function findPossibleCopyPaths(
  index: StorageIndex,
  { duplicates, junk, excludedPaths, signal }: CandidateOptions,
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

async function findMovableFiles(
  index: StorageIndex,
  { excludedPaths, signal }: CandidateOptions,
): Promise<StorageEntry[]> {
  const files: StorageEntry[] = [];
  function addIfMovable(file: StorageEntry): void {
    if (isMovableToCard(index.root.path, file)) {
      files.push(file);
    }
  }
  await forEachUnprotectedFile(index, excludedPaths, addIfMovable, signal);
  return files;
}

/**
 * The expensive step: it applies every rule to every file. No file is in two of its lists, apart
 * from `movableFiles`, which deletes nothing.
 */
export async function findCandidates(
  index: StorageIndex,
  options: CandidateOptions,
): Promise<Candidates> {
  const { junk, duplicates } = options;
  const copyPaths = await findPossibleCopyPaths(index, options);
  const filesByKind = await classifyFiles(index, {
    ...options,
    isClaimed: (path) => junk.paths.has(path) || copyPaths.has(path),
  });

  const largeFiles = filesByKind.get('largeFiles') ?? [];
  const savings = await estimateVideoSavings(largeFiles, options);
  const cutoffMs = Date.now() - OLD_FILE_AGE_DAYS * DAY_MS;
  filesByKind.set('junk', junk.files);
  filesByKind.set(
    'compressibleVideos',
    [...savings].map(([file, savedBytes]) => ({ ...file, savedBytes })),
  );
  filesByKind.set(
    'largeFiles',
    largeFiles.filter((file) => !savings.has(file) && file.modifiedMs <= cutoffMs),
  );
  filesByKind.set('trash', (filesByKind.get('trash') ?? []).map(addOriginalPath));
  if (options.hasCard) {
    filesByKind.set('movableFiles', await findMovableFiles(index, options));
  }

  const copiesByGroup = new Map<DuplicateGroup, SuggestedFile[]>();
  await createTimeSlicer(options.signal).forEach(duplicates?.groups ?? [], (group) => {
    copiesByGroup.set(group, listCopies(group, index.root.path, NO_KEPT_COPIES));
  });
  return { filesByKind, copiesByGroup };
}

/** Lists the `files` outside `withheldPaths`, and counts those of them that "All" selects. */
async function createSuggestion(
  kind: SuggestionKind,
  files: readonly SuggestedFile[],
  slicer: TimeSlicer,
  withheldPaths?: ReadonlySet<string>,
): Promise<Suggestion> {
  const suggestion: Suggestion = { kind, files: [], itemCount: 0, sizeBytes: 0 };
  await slicer.forEach(files, (file) => {
    if (withheldPaths?.has(file.path)) {
      return;
    }
    suggestion.files.push(file);
    if (isSelectedByAll(file)) {
      suggestion.itemCount += 1;
      suggestion.sizeBytes += file.savedBytes ?? file.sizeBytes;
    }
  });
  return suggestion;
}

/**
 * The cheap step, which runs again after each removal: it leaves out the files that `index` has lost
 * since `findCandidates`, and the kept copies. `keptCopies` is null if they are unreadable. Any
 * personal file could then be one, so only junk remains. The result is unranked.
 */
export async function createSuggestions(
  index: StorageIndex,
  { filesByKind, copiesByGroup, similarPhotos }: Candidates,
  keptCopies: KeptCopies | null,
  signal?: AbortSignal,
): Promise<Suggestion[]> {
  const slicer = createTimeSlicer(signal);
  const removedPaths = new Set<string>();
  await slicer.forEach(index.removals?.paths ?? [], (path) => removedPaths.add(path));
  if (!keptCopies) {
    return [await createSuggestion('junk', filesByKind.get('junk') ?? [], slicer, removedPaths)];
  }

  const withheldPaths = new Set<string>();
  await slicer.forEach([...removedPaths, ...keptCopies.paths], (path) => withheldPaths.add(path));
  const isOffered = ({ path }: StorageEntry) => !withheldPaths.has(path);
  const movableFiles = filesByKind.get('movableFiles');
  const suggestions = movableFiles
    ? [await createSuggestion('movableFiles', movableFiles, slicer, withheldPaths)]
    : [];

  const similarFiles = similarPhotos
    ? await listSimilarFiles(index, similarPhotos, keptCopies, signal)
    : [];
  // Any later suggestion could remove the photo that stays, or leave it unrecorded.
  await slicer.forEach(similarFiles, ({ path }) => withheldPaths.add(path));

  // One of the removed files may be the backup that superseded an old one.
  for (const { path } of filesByKind.get('oldChatBackups') ?? []) {
    const directory = index.directoriesByPath.get(getParentPath(path));
    if (!directory || !isOldChatBackup(getBaseName(path), directory)) {
      withheldPaths.add(path);
    }
  }

  const copies: SuggestedFile[] = [];
  await slicer.forEach([...copiesByGroup], ([group, initialCopies]) => {
    const remainingGroup = group.filter(({ path }) => !removedPaths.has(path));
    const groupCopies = group.every(isOffered)
      ? initialCopies
      : listCopies(remainingGroup, index.root.path, keptCopies);
    const offeredCopies = groupCopies.filter((file) => isKeptCopy(file) || isOffered(file));
    if (offeredCopies.length > 1) {
      offeredCopies.forEach((file) => copies.push(file));
    }
  });
  suggestions.push(
    await createSuggestion('duplicates', copies, slicer),
    await createSuggestion('similarPhotos', similarFiles, slicer),
  );
  for (const [kind, files] of filesByKind) {
    if (kind !== 'movableFiles') {
      suggestions.push(await createSuggestion(kind, files, slicer, withheldPaths));
    }
  }
  return suggestions;
}

/** Runs both steps. */
export async function findFileSuggestions(
  index: StorageIndex,
  options: CandidateOptions & Pick<Candidates, 'similarPhotos'> & { keptCopies: KeptCopies | null },
): Promise<Suggestion[]> {
  const candidates = await findCandidates(index, options);
  const { similarPhotos, keptCopies, signal } = options;
  return createSuggestions(index, { ...candidates, similarPhotos }, keptCopies, signal);
}
