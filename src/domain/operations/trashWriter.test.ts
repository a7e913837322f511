import { readdirSync, symlinkSync } from 'node:fs';

import { deleteEntries } from './deleteEntries';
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
import { listTrashItems, TRASH_ALL, trashEntries } from '../../../test/support/trash';
import { GB, MB } from '../../utils/units';

const TRASH_PATH = toAbsolutePath('Sparebyte Trash');
const video = createFileEntry({ path: 'Trip/a.mp4', sizeBytes: 4 * GB });
const photo = createFileEntry({ path: 'Trip/b.jpg', sizeBytes: 3 * MB });
const directory = createDirectoryEntry({ path: 'Trip' });

let fileSystem;

beforeEach(() => {
  const diskSpace = { totalBytes: 64 * GB, freeBytes: MB };
  fileSystem = createFakeFileSystem([video, photo], { diskSpace });
});

describe('trashing', () => {
  it('moves a 4 GB file with 1 MB of free space, and frees nothing', async () => {
    const result = await trashEntries(fileSystem, [video]);

    expect(result).toMatchObject({ deletedPaths: [video.path], failures: [], freedBytes: 0 });
    expect((await fileSystem.getDiskSpace(fileSystem.internalVolume)).freeBytes).toBe(MB);
  });

  it('returns the items that a listing of the trash finds', async () => {
    const { trashedItems } = await trashEntries(fileSystem, [video]);

    expect(trashedItems).toMatchObject([{ originalPath: video.path }]);
    expect(await listTrashItems(fileSystem)).toEqual(trashedItems);
  });

  it('hides the trash from galleries', async () => {
    await trashEntries(fileSystem, [video]);

    expect(fileSystem.hasEntry(`${TRASH_PATH}/.nomedia`)).toBe(true);
  });

  it('frees only the permanently deleted part of a mixed batch', async () => {
    const shouldTrash = (entry) => entry.path === video.path;

    const result = await trashEntries(fileSystem, [video, photo], { shouldTrash });

    expect(result).toMatchObject({
      freedBytes: 3 * MB,
      trashedItems: [{ originalPath: video.path }],
    });
  });

  it("uses the trash of the entry's own volume", async () => {
    const rootPaths = [createTemporaryDirectory(), createTemporaryDirectory({ 'a.txt': 'a' })];
    const nodeFileSystem = createNodeFileSystem(rootPaths[0]);
    const volumes = rootPaths.map((rootPath) => ({ rootPath }));
    const path = `${rootPaths[1]}/a.txt`;
    const file = { ...(await nodeFileSystem.getEntryInfo(path)), path };

    await deleteEntries({ ...createOperationContext(nodeFileSystem), volumes }, [file], TRASH_ALL);

    expect(rootPaths.map((rootPath) => readdirSync(rootPath))).toEqual([[], ['Sparebyte Trash']]);
  });

  it('keeps the .nomedia of a directory whose deletion is cancelled', async () => {
    const marker = createFileEntry({ path: 'Trip/.nomedia' });
    fileSystem.writeEntry(marker);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await trashEntries(fileSystem, [directory], options);

    expect(fileSystem.hasEntry(marker.path)).toBe(true);
  });
});

describe('a file that cannot be trashed', () => {
  function rejectWith(functionName, code) {
    jest.spyOn(fileSystem, functionName).mockRejectedValue(createCodedError(code, TRASH_PATH));
  }

  it.each([
    [
      'a file has the name of the trash',
      'trashUnavailable',
      () => fileSystem.writeEntry({ ...photo, path: TRASH_PATH }),
    ],
    [
      '.nomedia cannot be created',
      'trashUnavailable',
      () => rejectWith('createEmptyFile', 'EACCES'),
    ],
    ['the volume is full', 'trashFull', () => rejectWith('createDirectory', 'ENOSPC')],
    ['it is locked', 'unmovable', () => fileSystem.lockFile(video.path)],
    ['the rename would be a copy', 'unmovable', () => rejectWith('moveEntry', 'EXDEV')],
    [
      'another app removes the trash meanwhile',
      'unmovable',
      () => rejectWith('moveEntry', 'ENOENT'),
    ],
  ])('stays if %s, with the reason %s', async (_cause, reason, injectFault) => {
    injectFault();

    const result = await trashEntries(fileSystem, [video]);

    expect(result.failures).toEqual([{ path: video.path, reason }]);
    expect(fileSystem.hasEntry(video.path)).toBe(true);
  });

  it('stays if its kept copy is in the trash', async () => {
    await trashEntries(fileSystem, [photo]);

    const result = await trashEntries(fileSystem, [video], {
      keptCopies: new Map([[video.path, photo]]),
    });

    expect(result.failures).toEqual([{ path: video.path, reason: 'lastCopy' }]);
  });

  it('leaves no directory in the trash', async () => {
    fileSystem.lockFile(video.path);

    await trashEntries(fileSystem, [video]);

    expect((await fileSystem.listDirectory(TRASH_PATH)).directoryNames).toEqual([]);
  });

  it('does not follow a symbolic link in the place of the trash', async () => {
    const rootPath = createTemporaryDirectory({ 'a.txt': 'a' });
    const outsidePath = createTemporaryDirectory();
    symlinkSync(outsidePath, `${rootPath}/Sparebyte Trash`);
    const file = { path: `${rootPath}/a.txt`, type: 'file' };

    const result = await trashEntries(createNodeFileSystem(rootPath), [file]);

    expect(result.failures).toEqual([{ path: file.path, reason: 'trashUnavailable' }]);
    expect(readdirSync(outsidePath)).toEqual([]);
  });
});
