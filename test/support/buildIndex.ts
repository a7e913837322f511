import { createStorageIndexStore } from '../../src/domain/storage/storageIndexStore';

export async function buildIndex(fileSystem) {
  const { index } = await createStorageIndexStore(
    fileSystem,
    fileSystem.internalVolume,
  ).buildIndex();
  return index;
}
