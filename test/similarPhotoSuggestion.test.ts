import { createFakeServices } from './fakes/createFakeServices';
import { toAbsolutePath } from './fakes/fileTree';
import { createPhotoLibrary } from './support/photoLibrary';
import { findDuplicates } from '../src/domain/duplicates/findDuplicates';
import { findKeptCopies } from '../src/domain/keptCopies/findKeptCopies';
import { findSimilarPhotos } from '../src/domain/similarPhotos/findSimilarPhotos';
import { isSelectedByAll } from '../src/domain/suggestions/duplicatePolicy';
import { findFileSuggestions } from '../src/domain/suggestions/findFileSuggestions';
import { loadDecisions, saveDecisions } from '../src/domain/swipeReview/decisionTable';
import { createAppStore } from '../src/store/createAppStore';
import { removeSuggestedFiles } from '../src/store/runPlan';
import { refreshStorageAccess } from '../src/store/storageStatusSlice';
import { getBaseName } from '../src/utils/paths';
import { MB } from '../src/utils/units';

const NO_JUNK = { files: [], paths: new Set() };
const SHARP_PHOTO = { sceneSeed: 1, ageDays: 300 };
const BLURRED_PHOTO = {
  ...SHARP_PHOTO,
  shiftX: 0.1,
  isBlurred: true,
  sizeBytes: MB,
  contentId: 'a',
};
const PHOTOS = { 'Download/best.jpg': SHARP_PHOTO, 'Download/blurred.jpg': BLURRED_PHOTO };

/** Free up space without its screens, after the search for similar photos. */
async function launchFreeSpace(photosByPath) {
  const services = { ...createFakeServices(), ...createPhotoLibrary(photosByPath) };
  const { store, database, indexStores } = createAppStore(services);
  const indexStore = indexStores.getStore(services.fileSystem.internalVolume);
  await store.dispatch(refreshStorageAccess());
  const dependencies = { ...services, database };
  const { groups } = await findSimilarPhotos(dependencies, (await indexStore.buildIndex()).index);

  async function listFiles(kind, overrides) {
    const { index } = indexStore.getState();
    const suggestions = await findFileSuggestions(index, {
      junk: NO_JUNK,
      duplicates: await findDuplicates(dependencies, index, { junkPaths: NO_JUNK.paths }),
      similarPhotos: { groups, chosenPaths: [], excludedPaths: [], ...overrides },
      keptCopies: await findKeptCopies(database, index),
      excludedPaths: [],
      largeFileBytes: 10 * MB,
      hasCard: true,
    });
    return suggestions.find((suggestion) => suggestion.kind === kind)?.files ?? [];
  }

  const removeFiles = (files) =>
    store.dispatch(removeSuggestedFiles(files, { shouldTrash: () => true }));
  return {
    fileSystem: services.fileSystem,
    database,
    bestFile: groups[0][0].file,
    listNames: async (...args) => (await listFiles(...args)).map(({ path }) => getBaseName(path)),
    removeAll: async (kind) => removeFiles((await listFiles(kind)).filter(isSelectedByAll)),
    removeBestPhoto: () => removeFiles([groups[0][0].file]),
  };
}

describe('the best of similar photos', () => {
  it.each([
    ['similarPhotos', 'duplicates', 'oldDownloads'],
    ['duplicates', 'oldDownloads', 'similarPhotos'],
    ['oldDownloads', 'similarPhotos', 'duplicates'],
  ])('stays after All in %s, %s and %s, twice', async (...kinds) => {
    const app = await launchFreeSpace({
      ...PHOTOS,
      'Download/blurred (1).jpg': BLURRED_PHOTO,
      'Pictures/other.jpg': { ...SHARP_PHOTO, shiftX: -0.05, isBlurred: true },
    });

    for (const kind of [...kinds, ...kinds]) {
      await app.removeAll(kind);
    }

    const { fileNames } = await app.fileSystem.listDirectory(toAbsolutePath('Download'));
    expect(fileNames).toEqual(['best.jpg', 'blurred.jpg']);
  });

  it('is stored as a kept copy once the others are removed', async () => {
    const app = await launchFreeSpace(PHOTOS);

    await app.removeAll('similarPhotos');

    expect(await app.listNames('oldDownloads', { groups: [] })).toEqual([]);
  });

  it('keeps its whole set out of the other suggestions, which would not store it', async () => {
    const app = await launchFreeSpace(PHOTOS);

    expect(await app.listNames('oldDownloads')).toEqual([]);
  });

  it('can still be moved to a card with its whole set', async () => {
    const app = await launchFreeSpace(PHOTOS);

    expect(await app.listNames('movableFiles')).toEqual(['best.jpg', 'blurred.jpg']);
  });

  it.each([
    ['discard', 0],
    ['keep', 1],
  ])(
    'with a swipe to %s has %i decisions once the others are removed',
    async (decision, expectedCount) => {
      const app = await launchFreeSpace(PHOTOS);
      await saveDecisions(app.database, [app.bestFile], decision);

      await app.removeAll('similarPhotos');

      expect((await loadDecisions(app.database)).size).toBe(expectedCount);
    },
  );

  it('gives way to the photo that the user chose', async () => {
    const app = await launchFreeSpace(PHOTOS);
    const chosenPaths = [toAbsolutePath('Download/blurred.jpg')];

    expect(await app.listNames('similarPhotos', { chosenPaths })).toEqual([
      'blurred.jpg',
      'best.jpg',
    ]);
  });

  it('leaves no set of photos that resembled only it when it is removed', async () => {
    const otherPhoto = { ...SHARP_PHOTO, shiftX: -0.1, isBlurred: true };
    const app = await launchFreeSpace({ ...PHOTOS, 'other.jpg': otherPhoto });
    expect(await app.listNames('similarPhotos')).toHaveLength(3);

    await app.removeBestPhoto();

    expect(await app.listNames('similarPhotos')).toEqual([]);
  });

  it('has no set once the other photo is excluded', async () => {
    const app = await launchFreeSpace(PHOTOS);
    const excludedPaths = [toAbsolutePath('Download/blurred.jpg')];

    expect(await app.listNames('similarPhotos', { excludedPaths })).toEqual([]);
  });
});
