import type { JobInput, PreparedBatch, SkippedFile } from './compressionJob';
import { findOriginals } from './findOriginals';
import { inspectMedia, type MediaServices } from './inspectMedia';
import { getFailureReason } from './mediaError';
import { createErrorHandler, reportError } from '../../utils/errors';
import type { StorageIndex } from '../storage/storageIndex';

/** Paths of shared storage, or paths of the picker's copies with an index to find originals in. */
export type MediaSelection =
  | { origin: 'storage'; paths: string[] }
  | { origin: 'picker'; paths: string[]; index: StorageIndex | null };

/** Inspects each selected file. It never rejects, and stops early once `signal` is aborted. */
export async function prepareBatch(
  services: MediaServices,
  selection: MediaSelection,
  signal: AbortSignal,
): Promise<PreparedBatch> {
  // The grant decides what the following reads return, so it must come first.
  const hasLocationAccess = await services.mediaLibrary
    .requestLocationAccess()
    .catch(createErrorHandler('requestLocationAccess', false));

  async function prepareOriginal(path: string): Promise<JobInput> {
    const source = await inspectMedia(services, path);
    return { source, keepOnlyReason: hasLocationAccess ? null : 'noLocationAccess' };
  }

  async function preparePickedCopy(path: string, index: StorageIndex | null): Promise<JobInput> {
    const pickedCopy = await inspectMedia(services, path);
    const originalPaths = index ? await findOriginals(services.fileSystem, index, pickedCopy) : [];
    if (originalPaths.length === 1) {
      return prepareOriginal(originalPaths[0]);
    }
    const keepOnlyReason = originalPaths.length === 0 ? 'originalNotFound' : 'severalOriginals';
    return { source: pickedCopy, keepOnlyReason };
  }

  // Two picked items can have the same original.
  const inputsByPath = new Map<string, JobInput>();
  const skippedFiles: SkippedFile[] = [];
  for (const path of selection.paths) {
    if (signal.aborted) {
      break;
    }
    try {
      const input = await (selection.origin === 'picker'
        ? preparePickedCopy(path, selection.index)
        : prepareOriginal(path));
      inputsByPath.set(input.source.entry.path, input);
    } catch (error) {
      reportError('inspectMedia', error);
      skippedFiles.push({ path, reason: getFailureReason(error, 'unreadable') });
    }
  }

  await services.mediaFiles
    .deletePickedFiles([...inputsByPath.keys()])
    .catch(createErrorHandler('deletePickedFiles'));
  return { inputs: [...inputsByPath.values()], skippedFiles };
}
