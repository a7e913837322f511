import { listTrash } from './listTrash';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import {
  createDirectoryEntry,
  createFileEntry,
  toAbsolutePath,
} from '../../../test/fakes/fileTree';
import { createTrashedEntry, listTrashItems } from '../../../test/support/trash';
import { getParentPath } from '../../utils/paths';

describe('listTrash', () => {
  it.each([
    ['2026-03-04T05-06-07.089Z-k3x9/DCIM/a.jpg', 'DCIM/a.jpg', Date.UTC(2026, 2, 4, 5, 6, 7, 89)],
    ['a.jpg', 'a.jpg', null],
    ['Renamed/a.jpg', 'Renamed/a.jpg', null],
    ['2026-99-04T05-06-07.089Z-k3x9/a.jpg', '2026-99-04T05-06-07.089Z-k3x9/a.jpg', null],
  ])('reads %s as %s, deleted at %s', async (path, expectedPath, deletedMs) => {
    const fileSystem = createFakeFileSystem([createFileEntry({ path: `Sparebyte Trash/${path}` })]);

    const items = await listTrashItems(fileSystem);

    expect(items).toMatchObject([{ originalPath: toAbsolutePath(expectedPath), deletedMs }]);
  });

  it('omits an empty parent that an interrupted operation left behind', async () => {
    const fileSystem = createFakeFileSystem([
      createTrashedEntry({ path: 'Trip', type: 'directory' }),
      createDirectoryEntry({ path: 'Trip' }),
    ]);

    expect(await listTrashItems(fileSystem)).toEqual([]);
  });

  it('counts the items that were deleted over 30 days ago', async () => {
    const fileSystem = createFakeFileSystem(
      [29.9, 30.1, 400].map((deletedDaysAgo) =>
        createTrashedEntry({ path: 'a.jpg', deletedDaysAgo }),
      ),
    );

    const trash = await listTrash(fileSystem, [fileSystem.internalVolume]);

    expect(trash.oldItemCount).toBe(2);
  });

  it('lists the rest of a trash with an unreadable directory', async () => {
    const files = ['A/a.jpg', 'B/b.jpg'].map((path) => createTrashedEntry({ path }));
    const fileSystem = createFakeFileSystem(files);
    fileSystem.denyRead(getParentPath(files[0].path));

    const trash = await listTrash(fileSystem, [fileSystem.internalVolume]);

    expect(trash).toMatchObject({ items: [{ path: files[1].path }], unreadableCount: 1 });
  });
});
