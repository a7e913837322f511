import { readdirSync, symlinkSync } from 'node:fs';

import { restoreItems } from './restoreItems';
import { createCodedError } from '../../../test/fakes/codedError';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import {
  createDirectoryEntry,
  createFileEntry,
  toAbsolutePath,
} from '../../../test/fakes/fileTree';
import { createNodeFileSystem } from '../../../test/fakes/nodeFileSystem';
import { createOperationContext } from '../../../test/support/operationContext';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import {
  createTrashedEntry,
  listTrashItems,
  restoreAll,
  trashEntries,
} from '../../../test/support/trash';
import { createDeletionId } from '../trash/trashLayout';

const TRASH_PATH = toAbsolutePath('Sparebyte Trash');
const photo = createFileEntry({ path: 'Trip/Day 1/a.jpg' });
const directory = createDirectoryEntry({ path: 'Trip' });

async function listFileNames(fileSystem, relativePath) {
  return (await fileSystem.listDirectory(toAbsolutePath(relativePath))).fileNames;
}

describe('restoreItems', () => {
  it('recreates a directory with its hidden files and empty subdirectories', async () => {
    const entries = [
      photo,
      createFileEntry({ path: 'Trip/.nomedia', sizeBytes: 0 }),
      createFileEntry({ path: 'Trip/.private/b.jpg' }),
      createDirectoryEntry({ path: 'Trip/Day 2' }),
    ];
    const fileSystem = createFakeFileSystem(entries);
    await trashEntries(fileSystem, [directory]);
    expect(fileSystem.hasEntry(directory.path)).toBe(false);

    await restoreAll(fileSystem);

    expect(entries.filter(({ path }) => !fileSystem.hasEntry(path))).toEqual([]);
  });

  it('leaves no directory in the trash after an undo', async () => {
    const fileSystem = createFakeFileSystem([photo]);
    const { trashedItems } = await trashEntries(fileSystem, [directory]);

    const result = await restoreItems(createOperationContext(fileSystem), trashedItems);

    expect(result).toMatchObject({ restoredCount: 3, failures: [] });
    expect((await fileSystem.listDirectory(TRASH_PATH)).directoryNames).toEqual([]);
  });

  it('keeps both files if the name is in use in another letter case', async () => {
    const newFile = createFileEntry({ path: 'Trip/A.JPG' });
    const fileSystem = createFakeFileSystem([createTrashedEntry({ path: 'Trip/a.jpg' }), newFile]);

    const result = await restoreAll(fileSystem);

    expect(result.renamedCount).toBe(1);
    expect(await listFileNames(fileSystem, 'Trip')).toEqual(['A.JPG', 'a (1).jpg']);
  });

  it.each([
    ['a short name', 'a.jpg', 'a (1).jpg'],
    ['a name of 255 bytes', `${'é'.repeat(125)}x.jpg`, `${'é'.repeat(123)} (1).jpg`],
  ])('restores both versions of %s that was trashed twice', async (_case, name, expectedName) => {
    const file = createFileEntry({ path: `Trip/${name}` });
    const fileSystem = createFakeFileSystem([file]);
    await trashEntries(fileSystem, [file]);
    fileSystem.writeEntry(file);
    await trashEntries(fileSystem, [file]);

    await restoreAll(fileSystem);

    expect(await listFileNames(fileSystem, 'Trip')).toEqual([name, expectedName]);
  });

  it('uses a numbered directory if a file has taken the name of the original one', async () => {
    const fileSystem = createFakeFileSystem([
      createTrashedEntry({ path: 'Trip/a.jpg' }),
      createFileEntry({ path: 'Trip' }),
    ]);

    await restoreAll(fileSystem);

    expect(await listFileNames(fileSystem, 'Trip (1)')).toEqual(['a.jpg']);
  });

  it.each([
    ['moveEntry', 'EACCES', 'locked'],
    ['createDirectory', 'ENOSPC', 'full'],
  ])('leaves every item in the trash if %s fails with %s', async (functionName, code, reason) => {
    const fileSystem = createFakeFileSystem(
      ['A/a.jpg', 'B/b.jpg'].map((path) => createTrashedEntry({ path })),
    );
    const items = await listTrashItems(fileSystem);
    jest.spyOn(fileSystem, functionName).mockRejectedValue(createCodedError(code, ''));

    const result = await restoreAll(fileSystem);

    expect(result.failures).toEqual(items.map((item) => ({ item, reason })));
    expect(await listTrashItems(fileSystem)).toEqual(items);
  });

  it('leaves the remaining items in the trash after a cancellation', async () => {
    const fileSystem = createFakeFileSystem(
      ['a', 'b', 'c'].map((path) => createTrashedEntry({ path })),
    );
    const controller = new AbortController();

    const result = await restoreAll(fileSystem, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(result).toMatchObject({ restoredCount: 1, cancelledCount: 2 });
    expect(await listTrashItems(fileSystem)).toHaveLength(2);
  });

  it('reports an item that another app has removed', async () => {
    const fileSystem = createFakeFileSystem([createTrashedEntry({ path: 'a.jpg' })]);
    const [item] = await listTrashItems(fileSystem);
    fileSystem.removeEntry(TRASH_PATH);

    const result = await restoreItems(createOperationContext(fileSystem), [item]);

    expect(result.failures).toEqual([{ item, reason: 'missing' }]);
  });
});

describe('a restored path', () => {
  it.each([
    ['has a ".." segment', `${TRASH_PATH}/${createDeletionId()}/../../../1/a.jpg`],
    ['is outside the trash', photo.path],
    ['would end in the trash again', `${TRASH_PATH}/${createDeletionId()}/sparebyte trash/a.jpg`],
  ])('is refused if it %s', async (_case, path) => {
    const context = createOperationContext(createFakeFileSystem([{ ...photo, path }]));

    const result = await restoreItems(context, [{ ...photo, path }]);

    expect(result.failures).toMatchObject([{ reason: 'reserved' }]);
  });

  it('does not leave the volume through a symbolic link', async () => {
    const rootPath = createTemporaryDirectory({
      [`Sparebyte Trash/${createDeletionId()}/Link/a.txt`]: 'a',
    });
    const outsidePath = createTemporaryDirectory();
    symlinkSync(outsidePath, `${rootPath}/Link`);

    await restoreAll(createNodeFileSystem(rootPath));

    expect(readdirSync(outsidePath)).toEqual([]);
    expect(readdirSync(`${rootPath}/Link (1)`)).toEqual(['a.txt']);
  });
});
