import { changeOrder, createInitialView, SIZE_ORDER } from './browserView';
import { listDirectoryEntries, listFilteredEntries, MAX_SEARCH_RESULT_COUNT } from './entryList';
import { createFakeFileSystem } from '../../../../test/fakes/fakeFileSystem';
import { createFileEntry, ROOT_PATH, toAbsolutePath } from '../../../../test/fakes/fileTree';
import { buildIndex } from '../../../../test/support/buildIndex';
import { getBaseName } from '../../../utils/paths';

const rootView = createInitialView(ROOT_PATH);

function createFiles(...paths) {
  return paths.map((path) => createFileEntry({ path }));
}

function getNames(list) {
  return list.entries.map((entry) => getBaseName(entry.path));
}

async function listRoot(files, viewOverrides = {}) {
  const fileSystem = createFakeFileSystem(files);
  const listing = await fileSystem.listDirectory(ROOT_PATH);
  return listDirectoryEntries(
    { ...rootView, ...viewOverrides },
    listing,
    await buildIndex(fileSystem),
  );
}

async function filterIndex(files, viewOverrides) {
  const view = { ...rootView, ...viewOverrides };
  const fileSystem = createFakeFileSystem(files);
  const listing = await fileSystem.listDirectory(view.directoryPath);
  return listFilteredEntries(view, listing, await buildIndex(fileSystem));
}

describe('listDirectoryEntries', () => {
  it.each([
    ['name', 'ascending', 'abc'],
    ['name', 'descending', 'cba'],
    ['size', 'ascending', 'bac'],
    ['size', 'descending', 'cab'],
    ['date', 'ascending', 'acb'],
    ['date', 'descending', 'bca'],
  ])('sorts by %s, %s', async (key, direction, expectedNames) => {
    const files = [
      createFileEntry({ path: 'b', sizeBytes: 9, ageDays: 1 }),
      createFileEntry({ path: 'c', sizeBytes: 100, ageDays: 2 }),
      createFileEntry({ path: 'a', sizeBytes: 20, ageDays: 3 }),
    ];

    expect(getNames(await listRoot(files, { order: { key, direction } }))).toEqual([
      ...expectedNames,
    ]);
  });

  it('orders numbers in a name by value', async () => {
    const list = await listRoot(createFiles('IMG_10', 'IMG_003', 'IMG_2'));

    expect(getNames(list)).toEqual(['IMG_2', 'IMG_003', 'IMG_10']);
  });

  it('ignores letter case and accents in the name order', async () => {
    const list = await listRoot(createFiles('Zoo', 'Été', 'apple'));

    expect(getNames(list)).toEqual(['apple', 'Été', 'Zoo']);
  });

  it('sorts directories by their indexed size, before the files', async () => {
    const files = [
      ...createFiles('A/1', 'B/1', 'B/C/2'),
      createFileEntry({ path: 'large', sizeBytes: 9000 }),
    ];

    expect(getNames(await listRoot(files, { order: SIZE_ORDER }))).toEqual(['B', 'A', 'large']);
  });
});

describe('layout', () => {
  const photos = Array.from({ length: 8 }, (_, index) =>
    createFileEntry({ path: `${index}.jpg`, ageDays: (8 - index) * 40 }),
  );
  const documents = createFiles('a.pdf', 'b.pdf', 'c.pdf');

  it('puts the photos of a directory in months, newest first, below its directories', async () => {
    const { grid } = await listRoot([...photos, ...createFiles('Edits/a.txt')]);

    expect(grid.directories).toMatchObject([{ path: toAbsolutePath('Edits') }]);
    expect(grid.months.map(({ files }) => getBaseName(files[0].path)[0]).join('')).toBe('76543210');
  });

  it.each([
    ['a few photos', photos.slice(1), {}],
    ['photos among other files', [...photos, ...documents], {}],
    ['photos that the user sorted by size', photos, changeOrder(rootView, SIZE_ORDER)],
    ['documents, even after a grid was chosen', documents, { layout: 'grid' }],
  ])('is a list for %s', async (_description, files, view) => {
    expect((await listRoot(files, view)).grid).toBeNull();
  });

  it('is a list for a search', async () => {
    expect((await filterIndex(photos, { query: 'jpg' })).grid).toBeNull();
  });
});

describe('listFilteredEntries', () => {
  it.each([
    ['in any letter case and without accents', 'RESUME', ['Résumé.pdf']],
    ['punctuation as text', '(1).', ['a (1).jpg']],
    ['directories as well as files', 'trip ', ['Trip', 'trip.gpx']],
  ])('matches %s', async (_description, query, expectedNames) => {
    const files = createFiles('Work/Résumé.pdf', 'Trip/a (1).jpg', 'Trip/a1.jpg', 'trip.gpx');

    expect(getNames(await filterIndex(files, { query }))).toEqual(expectedNames);
  });

  it('searches only below the open directory', async () => {
    const list = await filterIndex(createFiles('A/B/x1', 'A2/x2'), {
      query: 'x',
      directoryPath: toAbsolutePath('A'),
    });

    expect(getNames(list)).toEqual(['x1']);
  });

  it('finds a file that the open directory gained after the walk', async () => {
    const fileSystem = createFakeFileSystem();
    const index = await buildIndex(fileSystem);
    fileSystem.writeEntry(createFileEntry({ path: 'new.pdf' }));
    const listing = await fileSystem.listDirectory(ROOT_PATH);

    const list = await listFilteredEntries({ ...rootView, query: 'new' }, listing, index);

    expect(getNames(list)).toEqual(['new.pdf']);
  });

  it('combines a category with a query', async () => {
    const list = await filterIndex(createFiles('x/x.jpg', 'x.pdf', 'y.jpg'), {
      query: 'x',
      category: 'images',
    });

    expect(getNames(list)).toEqual(['x.jpg']);
  });

  it('counts a match inside a hidden directory as hidden', async () => {
    const list = await filterIndex(createFiles('.private/2026/x.jpg'), { query: 'x' });

    expect(list).toMatchObject({ entries: [], hiddenEntries: [{ type: 'file' }] });
  });

  it('keeps the first matches of the sort order at the result limit', async () => {
    const files = Array.from({ length: 5000 }, (_, index) =>
      createFileEntry({ path: `x${index}`, sizeBytes: (index * 7) % 5000 }),
    );

    const list = await filterIndex(files, { query: 'x', order: SIZE_ORDER });

    const expectedSizes = Array.from(
      { length: MAX_SEARCH_RESULT_COUNT },
      (_, index) => 4999 - index,
    );
    expect(list.entries.map((entry) => entry.sizeBytes)).toEqual(expectedSizes);
    expect(list.matchCount).toBe(5000);
  });
});
