import { findIndexedMedia } from './swipeFiles';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFileEntry, toAbsolutePath } from '../../../test/fakes/fileTree';
import { buildIndex } from '../../../test/support/buildIndex';

describe("the camera's files", () => {
  it.each([
    ['DCIM/Camera/a.jpg', 1],
    ['dcim/a.MP4', 1],
    ['DCIM/Camera/notes.txt', 0],
    ['DCIM/Camera/.trashed-1-a.jpg', 0],
    ['DCIM/.thumbnails/a.jpg', 0],
    ['DCIM/Vault/a.jpg', 0],
    ['DCIM/Excluded/a.jpg', 0],
    ['DCIM2/a.jpg', 0],
  ])('count %s as %i', async (path, expectedCount) => {
    const index = await buildIndex(createFakeFileSystem([createFileEntry({ path })]));

    const files = await findIndexedMedia({ kind: 'camera' }, index, [
      toAbsolutePath('DCIM/Excluded'),
    ]);

    expect(files).toHaveLength(expectedCount);
  });
});
