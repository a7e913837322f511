import { updateIndex } from './updateIndex';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import {
  createDirectoryEntry,
  createFileEntry,
  toAbsolutePath,
} from '../../../test/fakes/fileTree';
import { buildIndex } from '../../../test/support/buildIndex';

const photo = createFileEntry({ path: 'DCIM/Camera/a.jpg', sizeBytes: 100 });
const video = createFileEntry({ path: 'DCIM/b.mp4', sizeBytes: 20 });

let fileSystem;
let index;

beforeEach(async () => {
  fileSystem = createFakeFileSystem([photo, video]);
  index = await buildIndex(fileSystem);
});

function removePaths(paths) {
  return updateIndex(
    fileSystem,
    index,
    paths.map((path) => ({ type: 'vanished', path })),
  );
}

function addFile(entry) {
  fileSystem.writeEntry(entry);
  return updateIndex(fileSystem, index, [{ type: 'added', entry }]);
}

function getDirectoryBytes(relativePath) {
  return index.directoriesByPath.get(toAbsolutePath(relativePath))?.totalBytes;
}

describe('a removal', () => {
  it('subtracts a file from its ancestors', async () => {
    await removePaths([photo.path]);

    expect(getDirectoryBytes('DCIM')).toBe(20);
  });

  it('subtracts the content of a directory from the category totals', async () => {
    await removePaths([toAbsolutePath('DCIM')]);

    expect(index.totalsByCategory.images).toEqual({ count: 0, sizeBytes: 0 });
  });

  it('subtracts a file once when its directory is removed with it', async () => {
    await removePaths([toAbsolutePath('DCIM/Camera'), photo.path]);

    expect(index.root.totalBytes).toBe(20);
  });
});

describe('an added file', () => {
  it('creates missing ancestor directories', async () => {
    await addFile(createFileEntry({ path: 'Pictures/Compressed/a.jpg', sizeBytes: 7 }));

    expect(getDirectoryBytes('Pictures')).toBe(7);
  });

  it('finds an existing ancestor in any letter case', async () => {
    await addFile(createFileEntry({ path: 'dcim/c.jpg', sizeBytes: 7 }));

    expect(getDirectoryBytes('DCIM')).toBe(127);
  });

  it('replaces a file of the same name', async () => {
    await addFile({ ...photo, sizeBytes: 7 });

    expect(index.totalsByCategory.images).toEqual({ count: 1, sizeBytes: 7 });
  });
});

describe('a move', () => {
  const cameraDirectory = createDirectoryEntry({ path: 'DCIM/Camera' });

  async function applyMove(entry, targetPath) {
    const target = { ...entry, path: toAbsolutePath(targetPath) };
    const temporaryPath = toAbsolutePath('temporary');
    await fileSystem.moveEntry(entry.path, temporaryPath);
    // Creates the missing ancestors, and leaves nothing at the target path.
    fileSystem.writeEntry(target);
    fileSystem.removeEntry(target.path);
    await fileSystem.moveEntry(temporaryPath, target.path);
    await updateIndex(fileSystem, index, [{ type: 'moved', sourcePath: entry.path, target }]);
  }

  it('transfers the size of a file between directories', async () => {
    await applyMove(video, 'Movies/b.mp4');

    expect(['DCIM', 'Movies'].map(getDirectoryBytes)).toEqual([100, 20]);
  });

  it('changes the category with the extension', async () => {
    await applyMove(video, 'DCIM/b.zip');

    expect(index.totalsByCategory).toMatchObject({ videos: { count: 0 }, archives: { count: 1 } });
  });

  it('gives each descendant of a directory its new path', async () => {
    await applyMove(createDirectoryEntry({ path: 'DCIM' }), 'Old/Photos');

    expect(['DCIM/Camera', 'Old/Photos/Camera'].map(getDirectoryBytes)).toEqual([undefined, 100]);
  });

  it('keeps the totals through a rename of letter case', async () => {
    await applyMove(cameraDirectory, 'DCIM/camera');

    expect(['DCIM', 'DCIM/camera'].map(getDirectoryBytes)).toEqual([120, 100]);
  });

  it('drops a stale directory at the target path', async () => {
    await addFile(createFileEntry({ path: 'Stale/c.jpg', sizeBytes: 7 }));

    await applyMove(cameraDirectory, 'Stale');

    expect(index.root.totalBytes).toBe(120);
  });
});

describe('a listing', () => {
  async function applyListing() {
    const path = toAbsolutePath('DCIM');
    const listing = await fileSystem.listDirectory(path);
    return updateIndex(fileSystem, index, [{ type: 'listed', path, listing }]);
  }

  it('removes a directory that is gone', async () => {
    fileSystem.removeEntry(toAbsolutePath('DCIM/Camera'));

    await applyListing();

    expect(index.root.totalBytes).toBe(20);
  });

  it('adds a new directory with its content', async () => {
    fileSystem.writeEntry(createFileEntry({ path: 'DCIM/New/Deep/c.jpg', sizeBytes: 7 }));

    await applyListing();

    expect(index.root.totalBytes).toBe(127);
  });

  it('changes nothing if it matches the index', async () => {
    expect(await applyListing()).toBe(false);
  });
});

it('ignores a change on another volume', async () => {
  expect(await addFile({ ...photo, path: '/storage/1A2B-3C4D/a.jpg' })).toBe(false);
});
