import { scanJunk } from '../../src/domain/junk/scanJunk';
import { createStorageIndexStore } from '../../src/domain/storage/storageIndexStore';
import { createFakeInstalledApps } from '../fakes/fakeInstalledApps';

export async function findJunkItems(
  fileSystem,
  { packages = createFakeInstalledApps(), ...scanOptions } = {},
) {
  const result = await scanJunk(
    createStorageIndexStore(fileSystem, fileSystem.internalVolume),
    packages,
    scanOptions,
  );
  return Object.values(result.itemsByGroup).flat();
}
