import { findDuplicates } from './findDuplicates';
import { delay } from '../../../test/fakes/delay';
import { createFakeDatabase } from '../../../test/fakes/fakeDatabase';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFileEntry, toAbsolutePath } from '../../../test/fakes/fileTree';
import { createNodeFileSystem } from '../../../test/fakes/nodeFileSystem';
import { buildIndex } from '../../../test/support/buildIndex';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { createDatabase } from '../database/database';
import { clearFileCaches, moveCachedFiles } from '../database/fileCache';

const SIZE_BYTES = 200_000;

function createCopy(path, overrides) {
  return createFileEntry({ path, sizeBytes: SIZE_BYTES, contentId: 'photo', ...overrides });
}

function createCopies(count) {
  return Array.from({ length: count }, (_, index) => createCopy(`Ålbum 📷/${index}.jpg`));
}

let databasePort;
let database;

beforeEach(() => {
  databasePort = createFakeDatabase();
  database = createDatabase(databasePort);
});

async function runSearch(fileSystem, options) {
  return findDuplicates({ fileSystem, database }, await buildIndex(fileSystem), {
    junkPaths: new Set(),
    ...options,
  });
}

async function findGroupPaths(fileSystem, options) {
  const { groups } = await runSearch(fileSystem, options);
  return groups.map((group) =>
    group.map(({ path }) => path.slice(fileSystem.internalVolume.rootPath.length + 1)).sort(),
  );
}

describe('findDuplicates on real files', () => {
  it.each([0, 600, 100_000, 150_001, SIZE_BYTES - 1])(
    'separates a file that differs only in byte %i',
    async (offset) => {
      const content = Buffer.alloc(SIZE_BYTES);
      const changedContent = Buffer.from(content).fill(1, offset, offset + 1);
      const rootPath = createTemporaryDirectory({
        'a.jpg': content,
        'b.jpg': changedContent,
        'c.jpg': content,
      });

      expect(await findGroupPaths(createNodeFileSystem(rootPath))).toEqual([['a.jpg', 'c.jpg']]);
    },
  );

  it('reads at most 1.1 times the true duplicates among unrelated files of equal size', async () => {
    const header = Buffer.alloc(SIZE_BYTES / 4);
    const createRawPhoto = (seed) =>
      Buffer.concat([header, Buffer.alloc(SIZE_BYTES / 2, `${seed},`), header]);
    const unrelatedFiles = Array.from({ length: 100 }, (_, seed) => [
      `RAW/${seed}.dng`,
      createRawPhoto(seed),
    ]);
    const copies = [0, 1].map((seed) => [`Copies/${seed}.dng`, createRawPhoto(seed)]);
    const rootPath = createTemporaryDirectory(Object.fromEntries([...unrelatedFiles, ...copies]));

    const { groups, hashedBytes } = await runSearch(createNodeFileSystem(rootPath));

    expect(groups).toHaveLength(2);
    expect(hashedBytes).toBeLessThanOrEqual(1.1 * 4 * SIZE_BYTES);
  });
});

describe('findDuplicates', () => {
  const copies = [createCopy('a.jpg'), createCopy('b.jpg')];

  it.each([
    'DCIM/.trashed-1-a.jpg',
    'DCIM/.pending-1-a.jpg',
    'DCIM/.thumbnails/a.jpg',
    'App/Cache/a.jpg',
    'Backups/a.jpg',
    'AppManager/com.example.a/base.apk',
    '.private/a.jpg',
    'a.bin',
  ])('leaves %s out of every group', async (path) => {
    expect(await findGroupPaths(createFakeFileSystem([copies[0], createCopy(path)]))).toEqual([]);
  });

  it.each([
    [99_999, 0],
    [100_000, 1],
  ])('finds among files of %i bytes %i groups', async (sizeBytes, expectedCount) => {
    const fileSystem = createFakeFileSystem(copies.map((copy) => ({ ...copy, sizeBytes })));

    expect(await findGroupPaths(fileSystem)).toHaveLength(expectedCount);
  });

  it('leaves out a junk file', async () => {
    const junkPaths = new Set([copies[0].path]);

    expect(await findGroupPaths(createFakeFileSystem(copies), { junkPaths })).toEqual([]);
  });

  it('does not group unreadable files with each other', async () => {
    const fileSystem = createFakeFileSystem(copies);
    copies.forEach(({ path }) => fileSystem.denyRead(path));

    expect(await findGroupPaths(fileSystem)).toEqual([]);
  });

  it('compares the last chunk of a large file', async () => {
    const sizeBytes = 70_000_000;
    const changedOffset = sizeBytes - 5000;
    const fileSystem = createFakeFileSystem(copies.map((copy) => ({ ...copy, sizeBytes })));
    fileSystem.hashFileRange = async (path, offsetBytes, lengthBytes) =>
      offsetBytes <= changedOffset && changedOffset < offsetBytes + lengthBytes ? path : 'equal';

    expect(await findGroupPaths(fileSystem)).toEqual([]);
  });

  it('hashes eight files of one size at a time', async () => {
    const fileSystem = createFakeFileSystem(createCopies(20));
    const pendingCounts = [];
    let pendingCount = 0;
    fileSystem.hashFileRange = async () => {
      pendingCount += 1;
      pendingCounts.push(pendingCount);
      await delay(0);
      pendingCount -= 1;
      return 'equal';
    };

    await runSearch(fileSystem);

    expect(Math.max(...pendingCounts)).toBe(8);
  });

  it('reports progress within one size group', async () => {
    const fileSystem = createFakeFileSystem(copies, { latencyMs: 110 });
    const onProgress = jest.fn();

    await runSearch(fileSystem, { onProgress });

    expect(onProgress).toHaveBeenCalledWith(0.5);
  });

  it('does not fail on a file that has gone since the walk', async () => {
    const fileSystem = createFakeFileSystem(copies);
    const index = await buildIndex(fileSystem);
    fileSystem.removeEntry(copies[0].path);

    const result = await findDuplicates({ fileSystem, database }, index, { junkPaths: new Set() });

    expect(result).toMatchObject({ hasReadFailure: false, groups: [] });
  });
});

describe('stored hashes', () => {
  const copies = createCopies(2);
  let fileSystem;

  beforeEach(async () => {
    fileSystem = createFakeFileSystem(copies);
    await runSearch(fileSystem);
  });

  it('spare a later search every read', async () => {
    expect(await runSearch(fileSystem)).toMatchObject({ hashedBytes: 0, groups: [[{}, {}]] });
  });

  it('cover more files than one database call holds', async () => {
    fileSystem = createFakeFileSystem(createCopies(1100));
    fileSystem.hashFileRange = async (path) => path.slice(-8);
    await runSearch(fileSystem);

    expect(await runSearch(fileSystem)).toMatchObject({ hashedBytes: 0 });
  });

  it('are not used for a modified file', async () => {
    fileSystem.writeEntry({ ...copies[1], modifiedMs: 0, contentId: 'edited' });

    expect(await findGroupPaths(fileSystem)).toEqual([]);
  });

  it('still prove their group in a stopped search', async () => {
    fileSystem.writeEntry(createCopy('new.jpg'));

    expect(await runSearch(fileSystem, { stopSignal: { aborted: true } })).toMatchObject({
      hashedBytes: 0,
      groups: [[{}, {}]],
      uncomparedGroups: [[{}, {}, {}]],
    });
  });

  it.each([
    ['Ålbum 📷/0.jpg', 'moved.jpg'],
    ['Ålbum 📷', 'Renamed'],
  ])('follow the move of %s to %s', async (source, target) => {
    const [sourcePath, path] = [source, target].map(toAbsolutePath);
    await fileSystem.moveEntry(sourcePath, path);

    await moveCachedFiles(database, [{ sourcePath, target: { path } }]);

    expect(await runSearch(fileSystem)).toMatchObject({ hashedBytes: 0, groups: [[{}, {}]] });
  });

  it('are pruned once their files need no comparison', async () => {
    fileSystem.removeEntry(copies[0].path);

    await runSearch(fileSystem);

    expect(await database.queryRows('SELECT path FROM content_hashes')).toEqual([]);
  });

  it.each([
    ['are cleared', () => clearFileCaches(database)],
    ['are unreadable', () => databasePort.setFailure('database is locked')],
  ])('are computed again when they %s', async (_state, discardHashes) => {
    await discardHashes();

    const { groups, hashedBytes } = await runSearch(fileSystem);

    expect(groups).toHaveLength(1);
    expect(hashedBytes).toBeGreaterThan(2 * SIZE_BYTES);
  });
});
