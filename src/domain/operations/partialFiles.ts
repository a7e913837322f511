import type { OperationContext } from './operationContext';
import type { Volume } from '../../ports/fileSystem';
import { reportError } from '../../utils/errors';
import { joinPath } from '../../utils/paths';

const STAGING_DIRECTORY_NAME = '.sparebyte-transfer';
const PARTIAL_SUFFIX = '.partial';

/**
 * Every unverified copy on `volume` is in this directory. It alone is enough to find them after
 * process death, also when the phone is too full to write a record.
 */
export function getStagingPath(volume: Volume): string {
  return joinPath(volume.rootPath, STAGING_DIRECTORY_NAME);
}

export function createPartialPath(volume: Volume): string {
  return joinPath(getStagingPath(volume), Math.random().toString(36).slice(2) + PARTIAL_SUFFIX);
}

/** Deletes the staging directory of `volume` with its partial files. It never rejects. */
export async function deletePartialFiles(
  { fileSystem, recordChange }: OperationContext,
  volume: Volume,
): Promise<void> {
  const stagingPath = getStagingPath(volume);
  try {
    if (await fileSystem.getEntryInfo(stagingPath)) {
      const { fileNames } = await fileSystem.listDirectory(stagingPath);
      for (const name of fileNames.filter((fileName) => fileName.endsWith(PARTIAL_SUFFIX))) {
        await fileSystem.deleteEntry(joinPath(stagingPath, name));
      }
      await fileSystem.deleteEntry(stagingPath);
      recordChange({ type: 'vanished', path: stagingPath });
    }
  } catch (error) {
    reportError('deletePartialFiles', error);
  }
}
