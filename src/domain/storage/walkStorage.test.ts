import { countUnreadableDirectories, createStorageIndex } from './storageIndex';
import { LISTING_CONCURRENCY, MAX_DEPTH, MAX_ENTRY_COUNT, walkStorage } from './walkStorage';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import {
  createFileEntry,
  createListing,
  ROOT_PATH,
  toAbsolutePath,
} from '../../../test/fakes/fileTree';
import { buildIndex } from '../../../test/support/buildIndex';

function createWideTree(directoryCount, options) {
  const files = Array.from({ length: directoryCount }, (_, index) =>
    createFileEntry({ path: `top/${index}/a.txt` }),
  );
  return createFakeFileSystem(files, options);
}

function walkRoot(fileSystem, options) {
  const index = createStorageIndex(ROOT_PATH);
  return walkStorage(fileSystem, index, [index.root], options);
}

describe('walkStorage', () => {
  it('skips and counts an unreadable directory', async () => {
    const fileSystem = createWideTree(3);
    fileSystem.denyRead(toAbsolutePath('top/1'));

    const index = await buildIndex(fileSystem);

    expect(index.root.totalFileCount).toBe(2);
    expect(countUnreadableDirectories(index)).toBe(1);
  });

  it('rejects when the root is unreadable', async () => {
    const fileSystem = createFakeFileSystem([], { getAccess: () => 'none' });

    await expect(buildIndex(fileSystem)).rejects.toThrow('EACCES');
  });

  it('keeps LISTING_CONCURRENCY listings in flight', async () => {
    const fileSystem = createWideTree(40);
    let activeCount = 0;
    let peakCount = 0;
    function listDirectory(path) {
      activeCount += 1;
      peakCount = Math.max(peakCount, activeCount);
      return fileSystem.listDirectory(path).finally(() => (activeCount -= 1));
    }

    await walkRoot({ listDirectory });

    expect(peakCount).toBe(LISTING_CONCURRENCY);
  });

  it('reports a fraction that does not fall when many directories are discovered', async () => {
    const fractions = [];

    await walkRoot(createWideTree(20, { latencyMs: 110 }), {
      onProgress: ({ fraction }) => fractions.push(fraction),
    });

    expect(fractions.length).toBeGreaterThan(2);
    expect(fractions).toEqual(fractions.toSorted((left, right) => left - right));
  });

  it('does not report half of the walk as done after the first of many directories', async () => {
    const onProgress = jest.fn();

    await walkRoot(createWideTree(100), { onProgress });

    expect(onProgress.mock.calls[0][0].fraction).toBeLessThan(0.01);
  });

  it.each([
    [MAX_DEPTH, 'complete'],
    [MAX_DEPTH + 1, 'depthLimit'],
  ])('ends a tree of %i levels with the outcome %s', async (depth, expectedOutcome) => {
    const fileSystem = createFakeFileSystem([createFileEntry({ path: `${'d/'.repeat(depth)}a` })]);

    expect(await walkRoot(fileSystem)).toBe(expectedOutcome);
  });

  it('stops an endless tree at the entry limit', async () => {
    const file = { name: 'a', type: 'file', sizeBytes: 1, modifiedMs: 0 };
    const listing = createListing([
      ...Array(MAX_ENTRY_COUNT / 20).fill(file),
      { ...file, type: 'directory' },
    ]);

    const outcome = await walkRoot({ listDirectory: async () => listing });

    expect(outcome).toBe('entryLimit');
  });
});
