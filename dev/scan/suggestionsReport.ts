import { statSync } from 'node:fs';

import type { Database } from '../../src/domain/database/database';
import { findDuplicates } from '../../src/domain/duplicates/findDuplicates';
import type { PackageSource } from '../../src/domain/junk/junkFiles';
import { findSelectedJunk } from '../../src/domain/junk/selectedJunk';
import { findKeptCopies, NO_KEPT_COPIES } from '../../src/domain/keptCopies/findKeptCopies';
import { readMp4 } from '../../src/domain/media/formats/mp4';
import type { StorageIndex } from '../../src/domain/storage/storageIndex';
import { DEFAULT_LARGE_FILE_MB } from '../../src/domain/storage/storageSnapshot';
import { isSelectedByAll, sortByKeepPriority } from '../../src/domain/suggestions/duplicatePolicy';
import { findFileSuggestions } from '../../src/domain/suggestions/findFileSuggestions';
import { rankSuggestions, type Suggestion } from '../../src/domain/suggestions/suggestion';
import type { FileSystemPort } from '../../src/ports/fileSystem';
import type { VideoProperties } from '../../src/ports/mediaCodec';
import { createErrorHandler } from '../../src/utils/errors';
import { MB } from '../../src/utils/units';
import { nodeMediaReader } from '../../test/fakes/nodeMedia';

interface Dependencies {
  fileSystem: FileSystemPort;
  packages: PackageSource;
  database: Database;
}

type SuggestionInputs = Awaited<ReturnType<typeof findSuggestionInputs>>;

/** Runs the searches that Free up space runs before it suggests anything. */
export async function findSuggestionInputs(
  { fileSystem, packages, database }: Dependencies,
  index: StorageIndex,
) {
  const keptCopies = await findKeptCopies(database, index).catch(
    createErrorHandler('findKeptCopies', null),
  );
  const junk = await findSelectedJunk(index, packages, { excludedPaths: [] });
  const duplicates = await findDuplicates({ fileSystem, database }, index, {
    junkPaths: junk.paths,
  });
  return { index, keptCopies, junk, duplicates };
}

export function createDuplicatesReport({ index, keptCopies, duplicates }: SuggestionInputs) {
  const duplicateGroups = duplicates.groups.map((group) =>
    sortByKeepPriority(group, index.root.path, keptCopies ?? NO_KEPT_COPIES).map(
      (file) => file.path,
    ),
  );
  return { duplicateGroups, hashedBytes: duplicates.hashedBytes };
}

/** Stands in for Android's decoder: it reads the duration, and assumes 1080p. */
async function probeVideo(path: string): Promise<VideoProperties> {
  const { size, mtimeMs } = statSync(path);
  const file = { path, type: 'file', sizeBytes: size, modifiedMs: mtimeMs } as const;
  const { tracks } = await readMp4(nodeMediaReader, file);
  const durationMs = Math.max(0, ...tracks.map((track) => track.durationMs));
  return { width: 1920, height: 1080, durationMs };
}

function listDeletedPaths({ kind, files }: Suggestion): string[] {
  const deletedFiles = kind === 'compressibleVideos' ? [] : files.filter(isSelectedByAll);
  return deletedFiles.map((file) => file.path).sort();
}

export async function createSuggestionsReport({ index, ...inputs }: SuggestionInputs) {
  const suggestions = await findFileSuggestions(index, {
    ...inputs,
    excludedPaths: [],
    largeFileBytes: DEFAULT_LARGE_FILE_MB * MB,
    mediaCodec: { probeVideo },
    savingsCache: new Map(),
  });
  return {
    suggestions: rankSuggestions(suggestions).map((suggestion) => ({
      kind: suggestion.kind,
      paths: listDeletedPaths(suggestion),
    })),
  };
}
