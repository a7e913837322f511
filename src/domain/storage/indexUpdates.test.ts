import { addFile, removePaths } from './indexUpdates';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFileEntry, toAbsolutePath } from '../../../test/fakes/fileTree';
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
