import { excludePath } from './settingsSlice';
import { refreshVolumes } from './storageStatusSlice';
import { runCardMove, runTransfer } from './transferOperations';
import { createFakeFileSystem } from '../../test/fakes/fakeFileSystem';
import { CARD_VOLUME } from '../../test/fakes/fakeVolumes';
import {
  CARD_ROOT_PATH,
  createDirectoryEntry,
  createFileEntry,
  toAbsolutePath,
  toCardPath,
} from '../../test/fakes/fileTree';
import { launchStore } from '../../test/support/launchStore';
import { findDuplicates } from '../domain/duplicates/findDuplicates';
import { readJournalEntries } from '../domain/journal/journal';
import { readKeptCopyRows, saveKeptCopies } from '../domain/keptCopies/keptCopyTable';
import { loadDecisions, saveDecisions } from '../domain/swipeReview/decisionTable';
import { MB } from '../utils/units';

const trip = createDirectoryEntry({ path: 'Pictures/Trip' });
const photo = createFileEntry({ path: 'Pictures/Trip/a.jpg', sizeBytes: 5 * MB });
const CARD_PHOTO_PATH = toCardPath('Pictures/Trip/a.jpg');

async function launchWithCard() {
  const fileSystem = createFakeFileSystem([photo]);
  fileSystem.mountCard();
  const app = await launchStore({ fileSystem });
  await app.dispatchAndFlush(refreshVolumes());
  return {
    ...app,
    fileSystem,
    moveToCard: () =>
      app.dispatchAndFlush(runCardMove('files', [trip, photo], { card: CARD_VOLUME })),
    transferPhoto: (mode) =>
      app.dispatchAndFlush(runTransfer([photo], CARD_ROOT_PATH, { mode, conflictPolicy: 'skip' })),
  };
}

describe('runCardMove', () => {
  it('counts the files as freed', async () => {
    const { getState, moveToCard } = await launchWithCard();

    await moveToCard();

    expect(getState().cleanupLog.entries).toMatchObject([{ itemCount: 1, freedBytes: 5 * MB }]);
  });

  it('journals the new path of each file', async () => {
    const { database, getState, moveToCard } = await launchWithCard();

    await moveToCard();

    expect(await readJournalEntries(database, getState().cleanupLog.entries[0].id)).toMatchObject([
      { action: 'moved', path: photo.path, keptCopyPath: CARD_PHOTO_PATH },
    ]);
  });

  it('moves the record of a kept copy', async () => {
    const { database, moveToCard } = await launchWithCard();
    await saveKeptCopies(database, [photo]);

    await moveToCard();

    expect(await readKeptCopyRows(database)).toMatchObject([{ path: CARD_PHOTO_PATH }]);
  });

  it.each([
    ['file', photo, CARD_PHOTO_PATH],
    ['directory', trip, toCardPath('Pictures/Trip')],
  ])('moves the exclusion of a %s', async (_type, entry, expectedPath) => {
    const { dispatchAndFlush, getState, moveToCard } = await launchWithCard();
    await dispatchAndFlush(excludePath(entry.path));

    await moveToCard();

    expect(getState().settings.excludedPaths).toEqual([expectedPath]);
  });

  it('undoes the discard of a backup that becomes the only copy', async () => {
    const { database, fileSystem, moveToCard } = await launchWithCard();
    const backup = { ...photo, contentId: 'a', path: CARD_PHOTO_PATH };
    fileSystem.writeEntry({ ...backup, path: photo.path });
    fileSystem.writeEntry(backup);
    await saveDecisions(database, [backup], 'discard');

    await moveToCard();

    expect((await loadDecisions(database)).size).toBe(0);
  });

  it('keeps the identity of unaffected exclusions, on which the searches depend', async () => {
    const { getState, moveToCard } = await launchWithCard();
    const { excludedPaths } = getState().settings;

    await moveToCard();

    expect(getState().settings.excludedPaths).toBe(excludedPaths);
  });

  it('updates the index of both volumes', async () => {
    const { getState, indexStores, moveToCard } = await launchWithCard();
    const stores = getState().storageStatus.volumes.map(indexStores.getStore);
    await Promise.all(stores.map((store) => store.buildIndex()));

    await moveToCard();

    expect(stores.map((store) => store.getState().index.root.totalBytes)).toEqual([0, 5 * MB]);
  });
});

describe('runTransfer', () => {
  it.each([
    ['move', 5 * MB],
    ['copy', 0],
  ])('counts a %s to the card as %i freed bytes', async (mode, expectedBytes) => {
    const { getState, transferPhoto } = await launchWithCard();

    await transferPhoto(mode);

    expect(getState().cleanupLog.totalFreedBytes).toBe(expectedBytes);
  });

  it('creates a backup, which is a duplicate on neither volume', async () => {
    const { database, fileSystem, getState, indexStores, transferPhoto } = await launchWithCard();

    await transferPhoto('copy');

    for (const volume of getState().storageStatus.volumes) {
      const { index } = await indexStores.getStore(volume).buildIndex();
      expect(index.root.totalFileCount).toBe(1);
      expect(
        await findDuplicates({ fileSystem, database }, index, {
          excludedPaths: [],
          junkPaths: new Set(),
        }),
      ).toMatchObject({ groups: [] });
    }
  });

  it.each([
    ['directory', { ...trip, path: toCardPath('TRIP') }, 'Pictures'],
    ['file', { ...photo, path: toCardPath('TRIP/A.JPG') }, 'Pictures/Trip'],
  ])('indexes a %s once after a merge in another letter case', async (_type, entry, targetPath) => {
    const { dispatchAndFlush, fileSystem, indexStores } = await launchWithCard();
    fileSystem.writeEntry({ ...photo, contentId: 'a' });
    fileSystem.writeEntry({ ...photo, contentId: 'a', path: toCardPath('TRIP/A.JPG') });
    const { index } = await indexStores.getStore(fileSystem.internalVolume).buildIndex();
    const options = { mode: 'move', conflictPolicy: 'merge' };

    await dispatchAndFlush(runTransfer([entry], toAbsolutePath(targetPath), options));

    expect(index.root.totalFileCount).toBe(1);
  });
});

describe('refreshVolumes', () => {
  it('discards the index of a removed card', async () => {
    const { dispatchAndFlush, fileSystem, indexStores } = await launchWithCard();
    await indexStores.getStore(CARD_VOLUME).buildIndex();

    fileSystem.removeCard();
    await dispatchAndFlush(refreshVolumes());

    expect(indexStores.getStore(CARD_VOLUME).getState()).toEqual({ status: 'absent' });
  });

  it('keeps the identity of unchanged volumes', async () => {
    const { dispatchAndFlush, getState } = await launchWithCard();
    const { volumes } = getState().storageStatus;

    await dispatchAndFlush(refreshVolumes());

    expect(getState().storageStatus.volumes).toBe(volumes);
  });
});
