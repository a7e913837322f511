import { createStorageIndexStore } from './storageIndexStore';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFileEntry } from '../../../test/fakes/fileTree';
import { DAY_MS, GB } from '../../utils/units';

const video = createFileEntry({ path: 'DCIM/a.mp4', sizeBytes: GB });

describe('StorageIndexStore', () => {
  let fileSystem;
  let store;

  beforeEach(() => {
    fileSystem = createFakeFileSystem([video]);
    store = createStorageIndexStore(fileSystem, fileSystem.internalVolume);
  });

  it('reuses a complete index', async () => {
    await store.buildIndex();

    await store.ensureIndex();

    expect(fileSystem.listedPaths).toHaveLength(2);
  });

  it('walks again after a cancelled walk', async () => {
    const controller = new AbortController();
    await store.buildIndex({ signal: controller.signal, onProgress: () => controller.abort() });

    await store.ensureIndex();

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

    await store.applyChanges([{ type: 'deleted', entry: video }]);

    expect(store.getState().index).not.toBe(previousIndex);
  });

  it('leaves out a file that is deleted while its listing is in flight', async () => {
    const { listDirectory } = fileSystem;
    fileSystem.listDirectory = async (path) => {
      const listing = await listDirectory(path);
      if (listing.fileNames.includes('a.mp4')) {
        fileSystem.removeEntry(video.path);
        await store.applyChanges([{ type: 'deleted', entry: video }]);
      }
      return listing;
    };

    const { index } = await store.buildIndex();

    expect(index.root.totalFileCount).toBe(0);
  });

  it("shows the old figures as updating after another app's change", async () => {
    await store.buildIndex();
    fileSystem.writeEntry(createFileEntry({ path: 'Movies/b.mp4', sizeBytes: GB }));

    await store.ensureIndex();

    expect(store.getState()).toMatchObject({
      status: 'updating',
      index: { root: { totalBytes: GB } },
    });
  });

  it('does not walk again after a change that it was given', async () => {
    await store.buildIndex();
    fileSystem.removeEntry(video.path);
    await store.applyChanges([{ type: 'deleted', entry: video }]);

    await store.ensureIndex();

    expect(store.getState().status).toBe('ready');
  });

  it('walks again once the index is old', async () => {
    await store.buildIndex();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS);

    await store.ensureIndex();
    clock.mockRestore();

    expect(store.getState().status).toBe('updating');
  });
});
