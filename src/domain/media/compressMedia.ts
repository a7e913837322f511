import { saveAlbumCopy } from './albumCopy';
import type { JobOptions, JobResult } from './compressionJob';
import { createImageSteps } from './imageSteps';
import { type MediaFile, type MediaServices, readFileEntry } from './inspectMedia';
import { predictLosses } from './losses';
import { attachFailureReason, getFailureReason, MediaError } from './mediaError';
import { MIN_SOURCE_BYTES } from './presets';
import { createVideoSteps } from './videoSteps';
import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { createErrorHandler, reportError } from '../../utils/errors';
import { hasSameAttributes } from '../storage/storageIndex';

/** A job holds the output twice, in the cache and in the album. */
export function getRequiredFreeBytes(source: StorageEntry): number {
  return 2 * source.sizeBytes;
}

export async function assertUnchanged(
  fileSystem: FileSystemPort,
  entry: StorageEntry,
): Promise<void> {
  if (!hasSameAttributes(await readFileEntry(fileSystem, entry.path), entry)) {
    throw new MediaError('changed');
  }
}

async function runSteps(
  services: MediaServices,
  source: MediaFile,
  options: JobOptions,
): Promise<JobResult> {
  const { fileSystem } = services;
  await assertUnchanged(fileSystem, source.entry);
  if (source.entry.sizeBytes < MIN_SOURCE_BYTES) {
    return { state: 'alreadyOptimized' };
  }
  const { freeBytes } = await fileSystem.getDiskSpace(fileSystem.internalVolume);
  if (freeBytes < getRequiredFreeBytes(source.entry)) {
    throw new MediaError('lowSpace');
  }

  const steps =
    source.kind === 'image'
      ? createImageSteps(services, source, options)
      : createVideoSteps(services, source, options);
  const outputPath = await steps.encodeSource();
  if (outputPath === source.entry.path) {
    return { state: 'alreadyOptimized' };
  }
  await attachFailureReason(steps.validateOutput(outputPath), 'invalidOutput');
  const metadataLosses = await steps.copyMetadata(outputPath);
  // Copying the metadata changed the file, and only validated bytes may be saved.
  await attachFailureReason(steps.validateOutput(outputPath), 'invalidOutput');

  const output = await readFileEntry(fileSystem, outputPath, 'saveFailed');
  if (output.sizeBytes >= source.entry.sizeBytes) {
    return { state: 'alreadyOptimized' };
  }
  const hashing = fileSystem.hashFileRange(outputPath, 0, output.sizeBytes);
  const pendingCopy = {
    sizeBytes: output.sizeBytes,
    hash: await attachFailureReason(hashing, 'saveFailed'),
    losses: [...predictLosses(source, options.presetName), ...metadataLosses],
  };
  if (options.signal.aborted) {
    return { state: 'cancelled' };
  }

  await options.onBeforeSave?.(pendingCopy);
  const outputFile = { path: outputPath, extension: steps.outputExtension };
  const saving = saveAlbumCopy(services, source.entry, outputFile, pendingCopy);
  return { state: 'done', ...(await attachFailureReason(saving, 'saveFailed')) };
}

/** Saves a smaller copy of `source` in the album. It only reads `source`, and never rejects. */
export async function compressMedia(
  services: MediaServices,
  source: MediaFile,
  options: JobOptions,
): Promise<JobResult> {
  try {
    return await runSteps(services, source, options);
  } catch (error) {
    if (options.signal.aborted) {
      return { state: 'cancelled' };
    }
    reportError('compressMedia', error);
    return { state: 'failed', reason: getFailureReason(error, 'encodingFailed') };
  } finally {
    // The next job and the next launch retry a failed deletion.
    await services.mediaFiles.deleteEncoderFiles().catch(createErrorHandler('deleteEncoderFiles'));
  }
}
