import { isSelectedByAll } from './duplicatePolicy';
import { createSuggestions, findCandidates } from './findFileSuggestions';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFileEntry } from '../../../test/fakes/fileTree';
import { createAppStore } from '../../store/createAppStore';
import { runCleanup, runRename } from '../../store/storageOperations';
import { refreshStorageAccess } from '../../store/storageStatusSlice';
import { MB } from '../../utils/units';
import { findDuplicates } from '../duplicates/findDuplicates';
import { findKeptCopies } from '../keptCopies/findKeptCopies';
import { getBaseIndex } from '../storage/storageIndex';

/** Finds the candidates once. `listOfferedPaths` repeats only what follows a removal. */
async function findCandidatesOnce(entries) {
  const services = { ...createFakeServices(), fileSystem: createFakeFileSystem(entries) };
  const { store, database, indexStores } = createAppStore(services);
  const indexStore = indexStores.getStore(services.fileSystem.internalVolume);
  await store.dispatch(refreshStorageAccess());
  const { index: baseIndex } = await indexStore.buildIndex();
  const junkPaths = new Set();
  const candidates = await findCandidates(baseIndex, {
    junk: { files: [], paths: junkPaths },
    duplicates: await findDuplicates({ ...services, database }, baseIndex, { junkPaths }),
    excludedPaths: [],
    largeFileBytes: 10 * MB,
  });

  async function listOfferedPaths() {
    const { index } = indexStore.getState();
    const keptCopies = await findKeptCopies(database, index);
    const suggestions = await createSuggestions(index, candidates, keptCopies);
    return suggestions.flatMap(({ files }) =>
      files.filter(isSelectedByAll).map(({ path }) => path),
    );
  }

  const hasSameBaseIndex = () => getBaseIndex(indexStore.getState().index) === baseIndex;
  return { dispatch: store.dispatch, listOfferedPaths, hasSameBaseIndex };
}

const downloads = ['a', 'b', 'c'].map((name) =>
  createFileEntry({ path: `Download/${name}.pdf`, ageDays: 200 }),
);
const copies = ['DCIM/Camera/a.jpg', 'Download/a.jpg', 'Download/a (1).jpg'].map((path) =>
  createFileEntry({ path, sizeBytes: 20 * MB, ageDays: 200, contentId: 'a' }),
);

describe('suggestions after a removal', () => {
  it('need no new candidates after a deletion', async () => {
    const app = await findCandidatesOnce(downloads);

    await app.dispatch(runCleanup('freeSpace', [downloads[0]]));

    expect(app.hasSameBaseIndex()).toBe(true);
  });

  it('need new candidates after a later rename', async () => {
    const app = await findCandidatesOnce(downloads);
    await app.dispatch(runCleanup('freeSpace', [downloads[0]]));

    await app.dispatch(runRename(downloads[1], 'd.pdf'));

    expect(app.hasSameBaseIndex()).toBe(false);
  });

  it('omit the files of every deletion so far', async () => {
    const app = await findCandidatesOnce(downloads);

    await app.dispatch(runCleanup('freeSpace', [downloads[0]]));
    await app.dispatch(runCleanup('freeSpace', [downloads[1]]));

    expect(await app.listOfferedPaths()).toEqual([downloads[2].path]);
  });

  it('omit a file that took the role of a deleted one', async () => {
    const app = await findCandidatesOnce(downloads);
    const keptCopies = new Map([[downloads[0].path, downloads[1]]]);

    await app.dispatch(runCleanup('freeSpace', [downloads[0]], { keptCopies }));

    expect(await app.listOfferedPaths()).toEqual([downloads[2].path]);
  });

  it.each([
    [1, [copies[2].path]],
    [2, []],
    [3, []],
  ])(
    'keep a remaining copy once the best %i of three are deleted',
    async (count, expectedPaths) => {
      const app = await findCandidatesOnce(copies);

      await app.dispatch(runCleanup('files', copies.slice(0, count)));

      expect(await app.listOfferedPaths()).toEqual(expectedPaths);
    },
  );

  it('omit an old chat backup once the current one is deleted', async () => {
    const backups = ['', '-2026-12-29.1', '-2026-12-30.1'].map((suffix) =>
      createFileEntry({ path: `WhatsApp/Databases/msgstore${suffix}.db.crypt14` }),
    );
    const app = await findCandidatesOnce(backups);

    await app.dispatch(runCleanup('files', [backups[0]]));

    expect(await app.listOfferedPaths()).toEqual([]);
  });
});
