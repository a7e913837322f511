import { changeExtension, createNumberedPath } from './entryNames';
import type { OperationContext } from './operationContext';
import { deletePartialFiles } from './partialFiles';
import { getVolume, transferFile } from './transferFile';
import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { createErrorHandler, getErrorCode } from '../../utils/errors';
import { getBaseName, getExtension, getParentPath, joinPath } from '../../utils/paths';
import { type DoneJob, type JobInState, withStatus } from '../compressionQueue/job';
import type { JobStore } from '../compressionQueue/jobStore';

export type ReplacingJob = JobInState<'replacing'>;

export interface ReplacementContext extends OperationContext {
  jobStore: JobStore;
}

/** Resolves to `path`, or to its first numbered variant that names no entry. */
export async function findUnusedPath(fileSystem: FileSystemPort, path: string): Promise<string> {
  let unusedPath = path;
  for (let sequenceNumber = 1; await fileSystem.getEntryInfo(unusedPath); sequenceNumber += 1) {
    unusedPath = createNumberedPath(path, 'file', sequenceNumber);
  }
  return unusedPath;
}

/** The original's path, with the extension of the copy if that names another format. */
function getPreferredPath({ source, output }: DoneJob): string {
  const sourceName = getBaseName(source.path);
  const extension = getExtension(getBaseName(output.path));
  return getExtension(sourceName).replace('jpeg', 'jpg') === extension
    ? source.path
    : joinPath(getParentPath(source.path), changeExtension(sourceName, extension));
}

export async function planReplacement(
  fileSystem: FileSystemPort,
  job: DoneJob,
): Promise<ReplacingJob> {
  const { source, output, losses } = job;
  const preferredPath = getPreferredPath(job);
  const stagingPath =
    output.path === preferredPath ? output.path : await findUnusedPath(fileSystem, preferredPath);
  // Only the original's own name becomes free. Any other name that is in use stays in use.
  const targetPath = preferredPath === source.path ? source.path : stagingPath;
  const paths = { stagingPath, targetPath, rollbackPath: output.path };
  return withStatus(job, { state: 'replacing', output, losses, ...paths });
}

/** Puts the copy at `stagingPath`: by a rename, or by a verified second copy on another volume. */
export async function stageCopy(
  context: OperationContext,
  { output, stagingPath }: ReplacingJob,
  signal?: AbortSignal,
): Promise<StorageEntry> {
  const volume = getVolume(context, stagingPath);
  if (volume === getVolume(context, output.path)) {
    if (stagingPath !== output.path) {
      await context.fileSystem.moveEntry(output.path, stagingPath);
    }
    // A power loss must not keep the deletion of the original and drop the data of its copy.
    await context.fileSystem.flushEntry(stagingPath);
    return { ...output, path: stagingPath };
  }
  try {
    const silentContext = { ...context, recordChange: () => undefined };
    return await transferFile(silentContext, output, stagingPath, { mode: 'copy', signal });
  } finally {
    await deletePartialFiles(context, volume);
  }
}

/** Matches by size alone, because a card may not keep the time. An original is always larger. */
async function findCopyAt(fileSystem: FileSystemPort, { output }: ReplacingJob, path: string) {
  const info = await fileSystem.getEntryInfo(path);
  return info?.sizeBytes === output.sizeBytes ? { ...info, path } : null;
}

/** Resolves to the entry afterwards. It stays if `targetPath` is in use or on another volume. */
async function moveIfPossible(fileSystem: FileSystemPort, copy: StorageEntry, targetPath: string) {
  try {
    if (copy.path !== targetPath) {
      await fileSystem.createDirectory(getParentPath(targetPath));
      await fileSystem.moveEntry(copy.path, targetPath);
    }
    return { ...copy, path: targetPath };
  } catch (error) {
    const code = getErrorCode(error);
    if (code === 'EEXIST' || code === 'EXDEV') {
      return copy;
    }
    throw error;
  }
}

/**
 * Ends a replacement from whatever state the files are in: it completes one whose original is gone,
 * and rolls back any other. It never touches the original. If it rejects, `job` stays `replacing`.
 */
async function settleReplacement(context: ReplacementContext, job: ReplacingJob): Promise<void> {
  const { fileSystem, jobStore, recordChange } = context;
  const { source, output, losses } = job;
  // Rejects for a removed card, on which the original would seem to be gone.
  await fileSystem.getDiskSpace(getVolume(context, source.path));

  const stagedCopy =
    (await findCopyAt(fileSystem, job, job.stagingPath)) ??
    (await findCopyAt(fileSystem, job, job.targetPath));
  if (!stagedCopy) {
    await jobStore.saveJobs([withStatus(job, { state: 'done', output, losses })]);
    return;
  }

  const isReplaced =
    stagedCopy.path === source.path || (await fileSystem.getEntryInfo(source.path)) === null;
  // The copy is at both paths if it was staged on another volume.
  const albumCopy =
    stagedCopy.path === output.path ? null : await findCopyAt(fileSystem, job, output.path);
  const [keptCopy, extraCopy] =
    albumCopy && !isReplaced ? [albumCopy, stagedCopy] : [stagedCopy, albumCopy];
  if (extraCopy) {
    await fileSystem.deleteEntry(extraCopy.path);
  }

  const finalPath = isReplaced ? job.targetPath : job.rollbackPath;
  const finalCopy = await moveIfPossible(fileSystem, keptCopy, finalPath);
  if (finalCopy.path !== output.path) {
    recordChange({ type: 'moved', sourcePath: output.path, target: finalCopy });
  }
  const state = isReplaced ? 'replaced' : 'done';
  await jobStore.saveJobs([withStatus(job, { state, output: finalCopy, losses })]);
}

/** Never rejects: the next launch retries a failure. */
export function settleOrDefer(context: ReplacementContext, job: ReplacingJob): Promise<void> {
  return settleReplacement(context, job).catch(createErrorHandler('settleReplacement'));
}
