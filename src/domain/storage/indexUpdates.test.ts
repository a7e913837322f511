import { addFile, applyMoves, removePaths } from './indexUpdates';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import {
  createDirectoryEntry,
  createFileEntry,
  toAbsolutePath,
} from '../../../test/fakes/fileTree';
import { buildIndex } from '../../../test/support/buildIndex';

const photo = createFileEntry({ path: 'DCIM/Camera/a.jpg', sizeBytes: 100 });
const video = createFileEntry({ path: 'DCIM/b.mp4', sizeBytes: 20 });

let index;

beforeEach(async () => {
  index = await buildIndex(createFakeFileSystem([photo, video]));
});

function getDirectoryBytes(relativePath) {
  return index.directoriesByPath.get(toAbsolutePath(relativePath))?.totalBytes;
}

describe('removePaths', () => {
  it('subtracts a file from its ancestors', () => {
    removePaths(index, [photo.path]);

    expect(getDirectoryBytes('DCIM')).toBe(20);
  });

  it('subtracts the content of a directory from the category totals', () => {
    removePaths(index, [toAbsolutePath('DCIM')]);

    expect(index.totalsByCategory.images).toEqual({ count: 0, sizeBytes: 0 });
  });

  it('subtracts a file once when its directory is removed with it', () => {
    removePaths(index, [toAbsolutePath('DCIM/Camera'), photo.path]);

    expect(index.root.totalBytes).toBe(20);
  });
});

describe('addFile', () => {
  it('creates missing ancestor directories', () => {
    addFile(index, createFileEntry({ path: 'Pictures/Compressed/a.jpg', sizeBytes: 7 }));

    expect(getDirectoryBytes('Pictures')).toBe(7);
  });

  it('finds an existing ancestor in any letter case', () => {
    addFile(index, createFileEntry({ path: 'dcim/c.jpg', sizeBytes: 7 }));

    expect(getDirectoryBytes('DCIM')).toBe(127);
  });

  it('replaces a file of the same name', () => {
    addFile(index, { ...photo, sizeBytes: 7 });

    expect(index.totalsByCategory.images).toEqual({ count: 1, sizeBytes: 7 });
  });
});

describe('applyMoves', () => {
  const cameraDirectory = createDirectoryEntry({ path: 'DCIM/Camera' });

  function applyMove(entry, targetPath) {
    const target = { ...entry, path: toAbsolutePath(targetPath) };
    applyMoves(index, [{ sourcePath: entry.path, target }]);
  }

  it('transfers the size of a file between directories', () => {
    applyMove(video, 'Movies/b.mp4');

    expect(['DCIM', 'Movies'].map(getDirectoryBytes)).toEqual([100, 20]);
  });

  it('changes the category with the extension', () => {
    applyMove(video, 'DCIM/b.zip');

    expect(index.totalsByCategory).toMatchObject({ videos: { count: 0 }, archives: { count: 1 } });
  });

  it('gives each descendant of a directory its new path', () => {
    applyMove(createDirectoryEntry({ path: 'DCIM' }), 'Old/Photos');

    expect(['DCIM/Camera', 'Old/Photos/Camera'].map(getDirectoryBytes)).toEqual([undefined, 100]);
  });

  it('keeps the totals through a rename of letter case', () => {
    applyMove(cameraDirectory, 'DCIM/camera');

    expect(['DCIM', 'DCIM/camera'].map(getDirectoryBytes)).toEqual([120, 100]);
  });

  it('drops a stale directory at the target path', () => {
    addFile(index, createFileEntry({ path: 'Stale/c.jpg', sizeBytes: 7 }));

    applyMove(cameraDirectory, 'Stale');

    expect(index.root.totalBytes).toBe(120);
  });
});
