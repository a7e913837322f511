import type { JobOptions, JobStatus } from './compressionJob';
import { createImageSteps } from './imageSteps';
import { type MediaFile, type MediaServices, readFileEntry } from './inspectMedia';
import { predictLosses } from './losses';
import { attachFailureReason, getFailureReason, MediaError } from './mediaError';
import { MIN_SOURCE_BYTES } from './presets';
import { createVideoSteps } from './videoSteps';
import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { createErrorHandler, reportError } from '../../utils/errors';
import { getBaseName } from '../../utils/paths';
import { copyModifiedTime } from '../operations/copyModifiedTime';

/** A job holds the output twice, in the cache and in the album. */
export function getRequiredFreeBytes(source: MediaFile): number {
  return 2 * source.entry.sizeBytes;
}

async function assertUnchanged(fileSystem: FileSystemPort, entry: StorageEntry): Promise<void> {
  const { sizeBytes, modifiedMs } = await readFileEntry(fileSystem, entry.path);
  if (sizeBytes !== entry.sizeBytes || modifiedMs !== entry.modifiedMs) {
    throw new MediaError('changed');
  }
}

/** Resolves to the path in the album, once the file there has the bytes that were validated. */
async function saveVerifiedCopy(
  { fileSystem, mediaLibrary }: MediaServices,
  output: StorageEntry,
  fileName: string,
): Promise<string> {
  const expectedHash = await fileSystem.hashFileRange(output.path, 0, output.sizeBytes);
  const savedPath = await mediaLibrary.saveToAlbum(output.path, fileName);
  const savedHash = await fileSystem
    .hashFileRange(savedPath, 0, output.sizeBytes)
    .catch(createErrorHandler('hashSavedCopy', null));
  if (savedHash !== expectedHash) {
    // The file is not deleted: with other bytes, it may be an earlier copy and not this job's.
    throw new MediaError('savedCopyDiffers');
  }
  return savedPath;
}

async function runSteps(
  services: MediaServices,
  source: MediaFile,
  options: JobOptions,
): Promise<JobStatus> {
  const { fileSystem } = services;
  await assertUnchanged(fileSystem, source.entry);
  if (source.entry.sizeBytes < MIN_SOURCE_BYTES) {
    return { state: 'alreadyOptimized' };
  }
  const { freeBytes } = await fileSystem.getDiskSpace(fileSystem.internalVolume);
  if (freeBytes < getRequiredFreeBytes(source)) {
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
  if (options.signal.aborted) {
    return { state: 'cancelled' };
  }

  const stem = getBaseName(source.entry.path).replace(/\.\w+$/, '');
  const saving = saveVerifiedCopy(services, output, `${stem}.${steps.outputExtension}`);
  const savedPath = await attachFailureReason(saving, 'saveFailed');
  const losses = new Set([...predictLosses(source, options.presetName), ...metadataLosses]);
  if (!(await copyModifiedTime(fileSystem, source.entry, savedPath))) {
    losses.add('date');
  }
  const savedCopy = await readFileEntry(fileSystem, savedPath, 'saveFailed');
  return { state: 'done', output: savedCopy, losses: [...losses] };
}

/** Saves a smaller copy of `source` in the album. It only reads `source`, and never rejects. */
export async function compressMedia(
  services: MediaServices,
  source: MediaFile,
  options: JobOptions,
): Promise<JobStatus> {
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
