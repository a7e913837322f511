import { createStorageIndexStore } from './storageIndexStore';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFileEntry } from '../../../test/fakes/fileTree';

describe('StorageIndexStore', () => {
  let fileSystem;
  let store;

  beforeEach(() => {
    fileSystem = createFakeFileSystem([createFileEntry({ path: 'DCIM/a.jpg' })]);
    store = createStorageIndexStore(fileSystem);
  });

  it('reuses a complete index', async () => {
    await store.buildIndex();

    store.ensureIndex();

    expect(fileSystem.listedPaths).toHaveLength(2);
  });

  it('walks again after a cancelled walk', async () => {
    const controller = new AbortController();
    await store.buildIndex({ signal: controller.signal, onProgress: () => controller.abort() });

    store.ensureIndex();

    expect(store.getState().status).toBe('scanning');
  });

  it('starts one walk for two calls of startScan', () => {
    store.startScan();
    store.startScan();

    expect(fileSystem.listedPaths).toHaveLength(1);
  });

  it('ignores the result of a walk whose index was discarded', async () => {
    const walk = store.buildIndex();

    store.discardIndex();
    await walk;

    expect(store.getState()).toEqual({ status: 'absent' });
  });

  it('publishes a new index object after an update', async () => {
    await store.buildIndex();
    const previousIndex = store.getState().index;

    store.updateIndex(() => undefined);

    expect(store.getState().index).not.toBe(previousIndex);
  });
});
