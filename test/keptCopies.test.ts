import * as fc from 'fast-check';

import { createFakeServices } from './fakes/createFakeServices';
import { createFakeFileSystem } from './fakes/fakeFileSystem';
import { createDirectoryEntry, createFileEntry, ROOT_PATH, toAbsolutePath } from './fakes/fileTree';
import { findDuplicates } from '../src/domain/duplicates/findDuplicates';
import { findSelectedJunk } from '../src/domain/junk/selectedJunk';
import { findKeptCopies } from '../src/domain/keptCopies/findKeptCopies';
import { saveChosenCopy, saveKeptCopies } from '../src/domain/keptCopies/keptCopyTable';
import { chooseSuggestion, createPlan } from '../src/domain/plan/plan';
import { listPlanSteps } from '../src/domain/plan/planSteps';
import { isSelectedByAll } from '../src/domain/suggestions/duplicatePolicy';
import { findFileSuggestions } from '../src/domain/suggestions/findFileSuggestions';
import { rankSuggestions } from '../src/domain/suggestions/suggestion';
import { createAppStore } from '../src/store/createAppStore';
import { replaceStaleCopies } from '../src/store/replaceStaleCopies';
import { runPlan } from '../src/store/runPlan';
import { runCleanup, runMove, runRename } from '../src/store/storageOperations';
import { refreshStorageAccess } from '../src/store/storageStatusSlice';
import { MB } from '../src/utils/units';

/** Old and large, so that some suggestion offers it wherever it is. */
function createCopy(path, overrides) {
  return createFileEntry({ path, sizeBytes: 20 * MB, ageDays: 300, contentId: 'a', ...overrides });
}

function createServices(entries) {
  return { ...createFakeServices(), fileSystem: createFakeFileSystem(entries) };
}

/** Free up space without its screens. A second call with the same services is a restart. */
async function launchFreeSpace(services) {
  const { store, database, indexStores } = createAppStore(services);
  const indexStore = indexStores.getStore(services.fileSystem.internalVolume);
  await store.dispatch(refreshStorageAccess());
  await indexStore.buildIndex();

  async function listSuggestions(searchStatus = 'finished') {
    const { index } = indexStore.getState();
    const junk = await findSelectedJunk(index, services.installedApps, { excludedPaths: [] });
    const searchOptions = {
      junkPaths: junk.paths,
      stopSignal: { aborted: searchStatus === 'cancelled' },
    };
    const suggestions = await findFileSuggestions(index, {
      junk,
      duplicates:
        searchStatus === 'running'
          ? null
          : await findDuplicates({ ...services, database }, index, searchOptions),
      keptCopies: await findKeptCopies(database, index),
      excludedPaths: [],
      largeFileBytes: 10 * MB,
      mediaCodec: services.mediaCodec,
      savingsCache: new Map(),
    });
    return rankSuggestions(suggestions);
  }

  async function listOfferedPaths(searchStatus) {
    const suggestions = await listSuggestions(searchStatus);
    return suggestions.flatMap(({ files }) =>
      files.filter(isSelectedByAll).map(({ path }) => path),
    );
  }

  async function deleteAll(suggestions) {
    const { parts } = await createPlan(
      suggestions.reduce(chooseSuggestion, new Map()),
      suggestions,
    );
    const { steps } = await listPlanSteps(parts, ROOT_PATH, { removal: 'delete' });
    return store.dispatch(runPlan(steps));
  }

  return { dispatch: store.dispatch, database, listSuggestions, listOfferedPaths, deleteAll };
}

async function listOfferedPathsAfterRestart(services) {
  return (await launchFreeSpace(services)).listOfferedPaths();
}

const keptCopy = createCopy('Ämter/Lease.pdf');
const extraCopy = createCopy('Download/lease.pdf', { ageDays: 400 });

describe('a kept copy', () => {
  let services;
  let app;

  beforeEach(async () => {
    services = createServices([keptCopy, createDirectoryEntry({ path: 'Download' })]);
    app = await launchFreeSpace(services);
    await saveKeptCopies(app.database, [keptCopy]);
  });

  it.each([
    ['its rename', 'Ämter/New.pdf', runRename(keptCopy, 'New.pdf')],
    [
      'its move',
      'Download/Lease.pdf',
      runMove([keptCopy], toAbsolutePath('Download'), { conflictPolicy: 'skip' }),
    ],
    [
      'a rename of its parent',
      "100% Bob's/Lease.pdf",
      runRename(createDirectoryEntry({ path: 'Ämter' }), "100% Bob's"),
    ],
  ])('is not offered after %s and an edit', async (_change, expectedPath, action) => {
    await app.dispatch(action);
    services.fileSystem.writeEntry(createCopy(expectedPath, { sizeBytes: 21 * MB }));

    expect(await listOfferedPathsAfterRestart(services)).toEqual([]);
  });

  it.each([
    ['moves it', { path: toAbsolutePath('Download/moved.pdf') }],
    [
      'rewrites it in another letter case',
      { path: toAbsolutePath('äMTER/LEASE.PDF'), modifiedMs: 0 },
    ],
  ])('is not offered after another app %s', async (_change, overrides) => {
    services.fileSystem.removeEntry(toAbsolutePath('Ämter'));
    services.fileSystem.writeEntry({ ...keptCopy, ...overrides });

    expect(await listOfferedPathsAfterRestart(services)).toEqual([]);
  });

  it('does not protect a new file at its path once the user has deleted it', async () => {
    await app.dispatch(runCleanup('freeSpace', [keptCopy], {}));
    services.fileSystem.writeEntry({ ...keptCopy, sizeBytes: 21 * MB });

    expect(await listOfferedPathsAfterRestart(services)).toEqual([keptCopy.path]);
  });

  it('does not protect a duplicate that has its modification time', async () => {
    services.fileSystem.writeEntry({ ...keptCopy, path: extraCopy.path });

    expect(await listOfferedPathsAfterRestart(services)).toEqual([extraCopy.path]);
  });
});

describe('two copies', () => {
  const keptCopies = new Map([[extraCopy.path, keptCopy]]);
  let services;
  let app;

  beforeEach(async () => {
    services = createServices([keptCopy, extraCopy]);
    app = await launchFreeSpace(services);
  });

  it.each(['running', 'cancelled'])('are not offered while the search is %s', async (status) => {
    expect(await app.listOfferedPaths(status)).toEqual([]);
  });

  it('are not offered while one is unreadable', async () => {
    services.fileSystem.denyRead(keptCopy.path);

    expect(await app.listOfferedPaths()).toEqual([]);
  });

  it.each([
    ['vanishes', () => services.fileSystem.removeEntry(keptCopy.path)],
    ['changes', () => services.fileSystem.writeEntry({ ...keptCopy, sizeBytes: 1 })],
  ])('are not offered after the kept one %s', async (_change, changeStorage) => {
    const [duplicates] = await app.listSuggestions();

    changeStorage();
    await app.dispatch(replaceStaleCopies(duplicates.files));

    expect(await app.listOfferedPaths()).toEqual([]);
    expect(await listOfferedPathsAfterRestart(services)).toEqual([]);
  });

  it('both remain if the kept one cannot be recorded', async () => {
    services.database.setFailure('database or disk is full');

    const { failures } = await app.dispatch(runCleanup('freeSpace', [extraCopy], { keptCopies }));

    expect(failures).toEqual([{ path: extraCopy.path, reason: 'unrecordedCopy' }]);
    expect(services.fileSystem.hasEntry(extraCopy.path)).toBe(true);
  });

  it('can be deleted as plain files while the database fails', async () => {
    services.database.setFailure('file is not a database');

    const { deletedPaths } = await app.dispatch(runCleanup('freeSpace', [extraCopy], {}));

    expect(deletedPaths).toEqual([extraCopy.path]);
  });
});

describe('a chosen copy', () => {
  it('still stays after a partial deletion and a restart', async () => {
    const [first, second, chosen] = ['a', 'a (1)', 'a (2)'].map((name) =>
      createCopy(`Download/${name}.pdf`),
    );
    const services = createServices([keptCopy, first, second, chosen]);
    const app = await launchFreeSpace(services);
    await saveChosenCopy(app.database, chosen, keptCopy);

    await app.dispatch(
      runCleanup('freeSpace', [second], { keptCopies: new Map([[second.path, chosen]]) }),
    );
    const [duplicates] = await (await launchFreeSpace(services)).listSuggestions();

    expect(duplicates.files[0].keptCopy.path).toBe(chosen.path);
  });
});

describe('"All" in every suggestion', () => {
  const copy = fc.record({
    directory: fc.constantFrom(
      'DCIM/Camera',
      'Documents/Home',
      'Download',
      'Download/Quick Share',
      'Download/Unpacked',
      'Pictures/Screenshots',
      'Pictures/Telegram',
      'Android/media/com.example.notes',
      'Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Images/Sent',
    ),
    nameEnding: fc.constantFrom('.jpg', ' (1).jpg', '.pdf'),
    ageDays: fc.constantFrom(1, 100, 300),
  });
  const copySets = fc.array(
    fc.uniqueArray(copy, {
      minLength: 2,
      maxLength: 4,
      selector: ({ directory, nameEnding }) => directory + nameEnding,
    }),
    { minLength: 1, maxLength: 3 },
  );
  const step = fc.record({
    isAfterRestart: fc.boolean(),
    searchStatus: fc.constantFrom('running', 'cancelled', 'finished'),
    suggestionIndexes: fc.array(fc.nat(), { minLength: 1, maxLength: 6 }),
  });

  function createGroup(copies, setIndex) {
    return copies.map(({ directory, nameEnding, ageDays }) =>
      createCopy(`${directory}/${setIndex}${nameEnding}`, {
        ageDays,
        contentId: `set${setIndex}`,
        // The first and the third set have the same size.
        sizeBytes: (20 + (setIndex % 2)) * MB,
      }),
    );
  }

  it('leaves a copy of every duplicate, in any plans, in any order and with restarts', async () => {
    const steps = fc.array(step, { minLength: 6, maxLength: 10 });
    const property = fc.asyncProperty(copySets, steps, async (sets, userSteps) => {
      const groups = sets.map(createGroup);
      const services = createServices(groups.flat());
      let app = await launchFreeSpace(services);

      for (const { isAfterRestart, searchStatus, suggestionIndexes } of userSteps) {
        app = isAfterRestart ? await launchFreeSpace(services) : app;
        const suggestions = await app.listSuggestions(searchStatus);
        const plannedIndexes = suggestionIndexes.map((index) => index % suggestions.length);
        await app.deleteAll(suggestions.filter((_, index) => plannedIndexes.includes(index)));
      }

      const hasCopy = (group) => group.some(({ path }) => services.fileSystem.hasEntry(path));
      expect(groups.filter(hasCopy)).toEqual(groups);
    });

    await fc.assert(property, { seed: 13, numRuns: 40 });
  });
});
