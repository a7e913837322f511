import { findDuplicates } from './findDuplicates';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFileEntry } from '../../../test/fakes/fileTree';
import { createNodeFileSystem } from '../../../test/fakes/nodeFileSystem';
import { buildIndex } from '../../../test/support/buildIndex';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';

const SIZE_BYTES = 200_000;

function createCopy(path, overrides) {
  return createFileEntry({ path, sizeBytes: SIZE_BYTES, contentId: 'photo', ...overrides });
}

async function runSearch(fileSystem, options) {
  return findDuplicates(fileSystem, await buildIndex(fileSystem), {
    junkPaths: new Set(),
    ...options,
  });
}

async function findGroupPaths(fileSystem, options) {
  const { groups } = await runSearch(fileSystem, options);
  return groups.map((group) =>
    group.map(({ path }) => path.slice(fileSystem.rootPath.length + 1)).sort(),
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

  it('reuses the hashes of unchanged files', async () => {
    const fileSystem = createFakeFileSystem(copies);
    const hashCache = new Map();
    await runSearch(fileSystem, { hashCache });

    expect(await runSearch(fileSystem, { hashCache })).toMatchObject({
      hashedBytes: 0,
      groups: [[{}, {}]],
    });
  });

  it('hashes a modified file again', async () => {
    const fileSystem = createFakeFileSystem(copies);
    const hashCache = new Map();
    await runSearch(fileSystem, { hashCache });

    fileSystem.writeEntry(createCopy('b.jpg', { ageDays: 0, contentId: 'edited' }));

    expect(await findGroupPaths(fileSystem, { hashCache })).toEqual([]);
  });
});
