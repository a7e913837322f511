import { applyStorageChanges } from './applyStorageChanges';
import { createAppStore } from './createAppStore';
import { excludePath } from './settingsSlice';
import { runCleanup, runMove, runPurge, runRename, runRestore } from './storageOperations';
import { refreshStorageAccess } from './storageStatusSlice';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { createFakeFileSystem } from '../../test/fakes/fakeFileSystem';
import {
  createDirectoryEntry,
  createFileEntry,
  ROOT_PATH,
  toAbsolutePath,
} from '../../test/fakes/fileTree';
import { TRASH_ALL } from '../../test/support/trash';
import { readJournalEntries } from '../domain/journal/journal';
import { findKeptCopies } from '../domain/keptCopies/findKeptCopies';
import { readKeptCopyRows, saveKeptCopies } from '../domain/keptCopies/keptCopyTable';
import { MB } from '../utils/units';

const video = createFileEntry({ path: 'Trip/a.mp4', sizeBytes: 400 * MB });
const copy = createFileEntry({ path: 'Movies/a.mp4', sizeBytes: 100 * MB });
const directory = createDirectoryEntry({ path: 'Trip' });
const trashDirectory = createDirectoryEntry({ path: 'Sparebyte Trash' });

let services;
let fileSystem;
let store;
let database;
let indexStore;

beforeEach(async () => {
  fileSystem = createFakeFileSystem([video, copy]);
  services = { ...createFakeServices(), fileSystem };
  const app = createAppStore(services);
  ({ store, database } = app);
  await store.dispatch(refreshStorageAccess());
  indexStore = app.indexStores.getStore(fileSystem.internalVolume);
  await indexStore.buildIndex();
});

async function trashVideo(options = {}, entries = [video]) {
  return (await store.dispatch(runCleanup('files', entries, { ...TRASH_ALL, ...options })))
    .trashedItems;
}

const getIndex = () => indexStore.getState().index;
const getLog = () => store.getState().cleanupLog;
const readFirstCleanup = () => readJournalEntries(database, getLog().entries.at(-1).id);

describe('the index', () => {
  it.each([
    ['the operation', async () => undefined],
    ['a new walk', () => indexStore.buildIndex()],
    [
      'a listing of the root',
      async () => {
        const listing = await fileSystem.listDirectory(ROOT_PATH);
        await store.dispatch(applyStorageChanges([{ type: 'listed', path: ROOT_PATH, listing }]));
      },
    ],
  ])('holds nothing of the trash after %s', async (_case, updateIndex) => {
    await trashVideo();

    await updateIndex();

    expect(getIndex().root).toMatchObject({ totalBytes: 100 * MB, totalFileCount: 1 });
    expect(getIndex().directoriesByPath.has(trashDirectory.path)).toBe(false);
  });

  it('holds a restored file in its recreated directory', async () => {
    const items = await trashVideo({}, [video, directory]);

    await store.dispatch(runRestore(items));

    expect(getIndex().directoriesByPath.get(directory.path).totalBytes).toBe(400 * MB);
  });

  it.each([
    ['trashing', () => () => undefined],
    ['restoring', runRestore],
    ['emptying', runPurge],
  ])("does not take %s for another app's change", async (_case, createThunk) => {
    await store.dispatch(createThunk(await trashVideo()));

    await indexStore.ensureIndex();

    expect(indexStore.getState().status).toBe('ready');
  });
});

describe('the freed total', () => {
  it('excludes trashed bytes', async () => {
    await trashVideo();

    expect(getLog()).toMatchObject({ totalFreedBytes: 0, entries: [{ trashedBytes: 400 * MB }] });
  });

  it('includes them once after the trash is emptied twice', async () => {
    const items = await trashVideo();

    await store.dispatch(runPurge(items));
    await store.dispatch(runPurge(items));

    expect(getLog().totalFreedBytes).toBe(400 * MB);
  });
});

describe('the journal', () => {
  it.each([
    ['restored', runRestore],
    ['purged', runPurge],
  ])('marks a trashed file as %s', async (action, createThunk) => {
    await store.dispatch(createThunk(await trashVideo()));

    expect(await readFirstCleanup()).toMatchObject([{ action, path: video.path, trashPath: null }]);
  });

  it('names a kept copy by its path after a rename', async () => {
    await trashVideo({ keptCopies: new Map([[video.path, copy]]) });

    await store.dispatch(runRename(copy, 'b.mp4'));

    expect(await readFirstCleanup()).toMatchObject([
      { keptCopyPath: toAbsolutePath('Movies/b.mp4') },
    ]);
  });
});

describe('MediaStore', () => {
  it('reads the original path after trashing and again after restoring', async () => {
    await store.dispatch(runRestore(await trashVideo()));

    expect(fileSystem.mediaStore.scannedPaths.filter((path) => path === video.path)).toHaveLength(
      2,
    );
  });
});

describe.each([
  ['its own name', 'Trip/a.mp4', () => undefined],
  ['a numbered name', 'Trip/a (1).mp4', () => fileSystem.writeEntry({ ...video, sizeBytes: 1 })],
])('a file that is restored under %s', (_case, relativePath, changeStorage) => {
  const expectedPath = toAbsolutePath(relativePath);

  async function trashAndRestore() {
    const items = await trashVideo();
    changeStorage();
    await store.dispatch(runRestore(items));
  }

  it('is still excluded', async () => {
    store.dispatch(excludePath(video.path));

    await trashAndRestore();

    expect(store.getState().settings.excludedPaths).toContain(expectedPath);
  });

  it('is a kept copy again', async () => {
    await saveKeptCopies(database, [video]);

    await trashAndRestore();

    expect([...(await findKeptCopies(database, getIndex())).paths]).toEqual([expectedPath]);
  });
});

describe('an excluded file in the trash', () => {
  let items;

  beforeEach(async () => {
    store.dispatch(excludePath(video.path));
    items = await trashVideo();
  });

  it('is excluded again if its directory was renamed before the restore', async () => {
    await store.dispatch(runRename(directory, 'Other'));

    await store.dispatch(runRestore(items));

    expect(store.getState().settings.excludedPaths).toContain(video.path);
  });

  it('leaves no exclusion in the trash once it is purged', async () => {
    await store.dispatch(runPurge(items));

    expect(store.getState().settings.excludedPaths).toEqual([video.path]);
  });
});

describe('a kept copy', () => {
  beforeEach(() => saveKeptCopies(database, [video]));

  it('is none while it is in the trash', async () => {
    await trashVideo();

    expect((await findKeptCopies(database, getIndex())).paths.size).toBe(0);
  });

  it('loses its row when the trash is emptied', async () => {
    await store.dispatch(runPurge(await trashVideo()));

    expect(await readKeptCopyRows(database)).toEqual([]);
  });
});

describe('with a failing database', () => {
  beforeEach(() => {
    jest.spyOn(services.database, 'executeSql').mockRejectedValue(new Error('disk is full'));
  });

  it('trashes and restores', async () => {
    const result = await store.dispatch(runRestore(await trashVideo()));

    expect(result.restoredCount).toBe(1);
  });

  it('refuses only those entries of a batch that have a kept copy', async () => {
    const keptCopies = new Map([[copy.path, createFileEntry({ path: 'b.mp4' })]]);

    const result = await store.dispatch(runCleanup('freeSpace', [video, copy], { keptCopies }));

    expect(result).toMatchObject({
      deletedPaths: [video.path],
      failures: [{ path: copy.path, reason: 'unrecordedCopy' }],
    });
  });
});

describe('the trash directory', () => {
  const moveOptions = { conflictPolicy: 'skip' };

  it.each([
    ['renamed', runRename(trashDirectory, 'Other')],
    ['moved', runMove([trashDirectory], directory.path, moveOptions)],
  ])('cannot be %s', async (_case, thunk) => {
    const [item] = await trashVideo();

    await store.dispatch(thunk);

    expect(fileSystem.hasEntry(item.path)).toBe(true);
  });

  it('cannot be the target of a move', async () => {
    await trashVideo();

    await store.dispatch(runMove([copy], trashDirectory.path, moveOptions));

    expect(fileSystem.hasEntry(copy.path)).toBe(true);
  });

  it('cannot be created by a rename', async () => {
    await store.dispatch(runRename(directory, 'sparebyte trash'));

    expect(fileSystem.hasEntry(trashDirectory.path)).toBe(false);
  });

  it('cannot be created by a move', async () => {
    const namesake = createDirectoryEntry({ path: 'Trip/Sparebyte Trash' });
    fileSystem.writeEntry(namesake);

    await store.dispatch(runMove([namesake], ROOT_PATH, moveOptions));

    expect(fileSystem.hasEntry(trashDirectory.path)).toBe(false);
  });
});
