import { createAppStore } from './createAppStore';
import { excludePath } from './settingsSlice';
import { runCleanup, runMove, runRename } from './storageOperations';
import { refreshStorageAccess } from './storageStatusSlice';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { createFakeFileSystem } from '../../test/fakes/fakeFileSystem';
import { createDirectoryEntry, createFileEntry, toAbsolutePath } from '../../test/fakes/fileTree';
import { waitUntil } from '../../test/support/waitUntil';
import { createFileCache } from '../domain/database/fileCache';
import { MAX_CLEANUP_COUNT, readJournalEntries } from '../domain/journal/journal';
import { createTimeSlicer } from '../utils/timeSlicer';
import { MB } from '../utils/units';

const file = createFileEntry({ path: 'Old/a.mp4', sizeBytes: 420 * MB });
const otherFile = createFileEntry({ path: 'Old/a', sizeBytes: 140 * MB });
const directory = createDirectoryEntry({ path: 'Old' });

let services;
let store;
let database;

beforeEach(async () => {
  const fileSystem = createFakeFileSystem([
    file,
    otherFile,
    createDirectoryEntry({ path: 'Other' }),
  ]);
  services = { ...createFakeServices(), fileSystem };
  ({ store, database } = createAppStore(services));
  await store.dispatch(refreshStorageAccess());
});

const getLatestLog = () => store.getState().cleanupLog.entries[0];

describe('an excluded path', () => {
  it.each([
    ['its rename', 'Old/b.mp4', runRename(file, 'b.mp4')],
    [
      'its move',
      'Other/a.mp4',
      runMove([file], toAbsolutePath('Other'), { conflictPolicy: 'skip' }),
    ],
    ['a rename of its parent', 'New/a.mp4', runRename(directory, 'New')],
    ['a rename of a file with the same prefix', 'Old/a.mp4', runRename(otherFile, 'b')],
  ])('after %s is %s', async (_, expectedPath, action) => {
    store.dispatch(excludePath(file.path));

    await store.dispatch(action);

    expect(store.getState().settings.excludedPaths).toEqual([toAbsolutePath(expectedPath)]);
  });
});

describe('the stored hashes', () => {
  it.each([
    ['a deletion', runCleanup('files', [file]), ['Old/a']],
    [
      'a rename of a file whose path is a prefix',
      runRename(otherFile, 'b'),
      ['Old/a.mp4', 'Old/b'],
    ],
  ])('follow %s', async (_, action, expectedPaths) => {
    const hashedFiles = [file, otherFile].map((entry) => [entry, 'hash']);
    await createFileCache(database, 'hashes', createTimeSlicer()).saveValues(hashedFiles);

    await store.dispatch(action);

    const rows = await database.queryRows('SELECT path FROM content_hashes ORDER BY path');
    expect(rows.map((row) => row.path)).toEqual(expectedPaths.map(toAbsolutePath));
  });
});

describe('MediaStore', () => {
  it.each([
    ['a deleted file', runCleanup('files', [file]), ['Old/a.mp4']],
    ['a file in a renamed directory', runRename(directory, 'New'), ['Old/a.mp4', 'New/a.mp4']],
  ])('scans the paths of %s', async (_, action, expectedPaths) => {
    const { mediaStore } = services.fileSystem;

    await store.dispatch(action);
    await waitUntil(() => mediaStore.scannedPaths.length >= expectedPaths.length);

    expect(mediaStore.scannedPaths).toEqual(
      expect.arrayContaining(expectedPaths.map(toAbsolutePath)),
    );
  });
});

describe('a replacement', () => {
  const options = { keptCopies: new Map([[file.path, otherFile]]), isReplacement: true };

  it('frees the size of the original minus that of the copy', async () => {
    const { freedBytes } = await store.dispatch(runCleanup('compressor', [file], options));

    expect([freedBytes, getLatestLog().freedBytes]).toEqual([280 * MB, 280 * MB]);
  });

  it('enters the journal with its copy', async () => {
    await store.dispatch(runCleanup('compressor', [file], options));

    expect(await readJournalEntries(database, getLatestLog().id)).toMatchObject([
      { action: 'replaced', path: file.path, keptCopyPath: otherFile.path },
    ]);
  });
});

describe('the journal', () => {
  it('holds the finished part of a deletion that never ends', async () => {
    const { deleteEntry } = services.fileSystem;
    services.fileSystem.deleteEntry = (path) =>
      path === file.path ? deleteEntry(path) : new Promise(() => undefined);

    store.dispatch(runCleanup('files', [file, otherFile]));
    await waitUntil(() => getLatestLog() !== undefined);

    expect(await readJournalEntries(database, getLatestLog().id)).toMatchObject([
      { path: file.path },
    ]);
  });

  it('drops a cleanup that has left the log', async () => {
    await store.dispatch(runCleanup('files', [file]));
    const { id } = getLatestLog();

    for (let count = 0; count < MAX_CLEANUP_COUNT; count += 1) {
      services.fileSystem.writeEntry(otherFile);
      await store.dispatch(runCleanup('files', [otherFile]));
    }

    expect(await readJournalEntries(database, id)).toEqual([]);
  });
});

describe.each(['database is locked', 'database or disk is full', 'file is not a database'])(
  'with the database error "%s"',
  (message) => {
    beforeEach(() => services.database.setFailure(message));

    it('deletes a file and logs it', async () => {
      await store.dispatch(runCleanup('files', [file]));

      expect(services.fileSystem.hasEntry(file.path)).toBe(false);
      expect(getLatestLog().freedBytes).toBe(file.sizeBytes);
    });

    it('renames a file', async () => {
      await store.dispatch(runRename(file, 'b.mp4'));

      expect(services.fileSystem.hasEntry(toAbsolutePath('Old/b.mp4'))).toBe(true);
    });
  },
);
