import { createOperationContext } from './operationContext';
import { listDescendants } from '../../src/domain/storage/entryTree';
import { getRelativePath } from '../../src/utils/paths';
import { createFakeFileSystem } from '../fakes/fakeFileSystem';
import { CARD_VOLUME } from '../fakes/fakeVolumes';

export const TRANSFER_OPTIONS = { card: CARD_VOLUME, requestLocationAccess: async () => true };

/** An `OperationContext` on a fake phone whose card is mounted with `volumeOverrides`. */
export function createCardContext(entries, volumeOverrides = {}) {
  const fileSystem = createFakeFileSystem(entries);
  fileSystem.mountCard(volumeOverrides);
  const volumes = [fileSystem.internalVolume, { ...CARD_VOLUME, ...volumeOverrides }];
  return { ...createOperationContext(fileSystem), volumes };
}

/** The sorted relative paths of all files below `rootPath`. */
export async function listFilePaths(fileSystem, rootPath) {
  const { entries } = await listDescendants(fileSystem, [rootPath]);
  const files = entries.filter((entry) => entry.type === 'file');
  return files.map((file) => getRelativePath(rootPath, file.path)).sort();
}

/** Runs `action` once, directly after the next call of `fileSystem[functionName]` has resolved. */
export function runAfterCall(fileSystem, functionName, action) {
  const originalFunction = fileSystem[functionName];
  jest.spyOn(fileSystem, functionName).mockImplementationOnce(async (...parameters) => {
    const result = await originalFunction(...parameters);
    await action(...parameters);
    return result;
  });
}
