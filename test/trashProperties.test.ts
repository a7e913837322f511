import * as fc from 'fast-check';

import { createCodedError } from './fakes/codedError';
import { createFakeFileSystem } from './fakes/fakeFileSystem';
import { createFileEntry, ROOT_PATH } from './fakes/fileTree';
import { createOperationContext } from './support/operationContext';
import { listTrashItems, restoreAll, trashEntries } from './support/trash';
import { purgeItems } from '../src/domain/operations/purgeItems';
import { restoreItems } from '../src/domain/operations/restoreItems';
import { listDescendants, removeNestedEntries } from '../src/domain/storage/entryTree';
import { isInTrash } from '../src/domain/trash/trashLayout';

// Without a timer for each call, the runs take a fraction of the time.
jest.mock('./fakes/delay', () => ({ delay: async () => undefined }));

const PATHS = [
  'a.jpg',
  'A/a.jpg',
  'A/A (1).JPG',
  'A/.nomedia',
  'A/B/a.jpg',
  `C/${'x'.repeat(255)}`,
];
const FAULTY_FUNCTIONS = [
  'getEntryInfo',
  'listDirectory',
  'createDirectory',
  'createEmptyFile',
  'moveEntry',
  'deleteEntry',
];

const stepArbitrary = fc.record({
  action: fc.constantFrom('write', 'trash', 'trash', 'restore', 'purge', 'empty'),
  /** Bit `n` selects candidate `n`. */
  selectionMask: fc.integer({ min: 1, max: 0xffff }),
  faultsByCallIndex: fc.dictionary(
    fc.nat(30).map(String),
    fc.constantFrom('EIO', 'ENOSPC', 'ENOENT', 'errorAfterEffect', 'cancellation', 'processDeath'),
    { maxKeys: 3 },
  ),
});

/** Resolves when `operation` ends, or at the process death, after which no call has an effect. */
function runWithFaults(fileSystem, faultsByCallIndex, operation) {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const faultyFileSystem = { ...fileSystem };
    let callCount = 0;
    let isDead = false;
    for (const name of FAULTY_FUNCTIONS) {
      faultyFileSystem[name] = async (...callArguments) => {
        const fault = faultsByCallIndex[callCount++];
        isDead ||= fault === 'processDeath';
        if (isDead) {
          // The calls that are in flight still take effect.
          return new Promise(() => setImmediate(resolve));
        }
        if (fault === 'cancellation') {
          controller.abort();
        } else if (fault === 'errorAfterEffect') {
          await fileSystem[name](...callArguments);
          throw createCodedError('EIO', callArguments[0]);
        } else if (fault) {
          throw createCodedError(fault, callArguments[0]);
        }
        return fileSystem[name](...callArguments);
      };
    }
    operation(faultyFileSystem, { signal: controller.signal }).then(resolve, reject);
  });
}

/** Each file has its own size, which identifies it wherever it is. */
function createSimulation() {
  const fileSystem = createFakeFileSystem();
  const confirmedSizes = new Set();
  let writtenCount = 0;

  function writeFiles(paths) {
    for (const file of paths.map((path) => createFileEntry({ path }))) {
      if (!fileSystem.hasEntry(file.path)) {
        writtenCount += 1;
        fileSystem.writeEntry({ ...file, sizeBytes: writtenCount, modifiedMs: writtenCount });
      }
    }
  }

  async function listLiveEntries() {
    const { entries } = await listDescendants(fileSystem, [ROOT_PATH]);
    return entries.filter(({ path }) => !isInTrash(ROOT_PATH, path));
  }

  async function runStep({ action, selectionMask, faultsByCallIndex }) {
    const select = (candidates) => candidates.filter((_, index) => (selectionMask >> index) & 1);
    if (action === 'write') {
      return writeFiles(select(PATHS));
    }
    if (action === 'trash') {
      const entries = removeNestedEntries(select(await listLiveEntries()));
      return runWithFaults(fileSystem, faultsByCallIndex, (port, options) =>
        trashEntries(port, entries, options),
      );
    }
    const allItems = await listTrashItems(fileSystem);
    const items = action === 'empty' ? allItems : select(allItems);
    if (action !== 'restore') {
      items.forEach((item) => confirmedSizes.add(item.sizeBytes));
    }
    const operation = action === 'restore' ? restoreItems : purgeItems;
    return runWithFaults(fileSystem, faultsByCallIndex, (port, options) =>
      operation(createOperationContext(port), items, options),
    );
  }

  function expectEachFileOnce(entries) {
    const files = entries.filter((entry) => entry.type === 'file');
    for (let size = 1; size <= writtenCount; size += 1) {
      const copies = files.filter((file) => file.sizeBytes === size && file.modifiedMs === size);
      expect(confirmedSizes.has(size) ? [0, 1] : [1]).toContain(copies.length);
    }
  }

  writeFiles(PATHS);
  return { fileSystem, runStep, listLiveEntries, expectEachFileOnce };
}

function assertForAllSteps(predicate) {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 4, maxLength: 14 });
  return fc.assert(fc.asyncProperty(stepsArbitrary, predicate), { seed: 15, numRuns: 200 });
}

describe('any sequence of trash, restore and empty, with failures', () => {
  it('leaves each file in exactly one place, unless its permanent deletion was confirmed', () =>
    assertForAllSteps(async (steps) => {
      const { fileSystem, runStep, listLiveEntries, expectEachFileOnce } = createSimulation();
      for (const step of steps) {
        await runStep(step);
        expectEachFileOnce([...(await listLiveEntries()), ...(await listTrashItems(fileSystem))]);
      }
    }));

  it('leaves a trash that can be restored completely', () =>
    assertForAllSteps(async (steps) => {
      const { fileSystem, runStep, listLiveEntries, expectEachFileOnce } = createSimulation();
      for (const step of steps) {
        await runStep(step);
      }

      await restoreAll(fileSystem);

      expect(await listTrashItems(fileSystem)).toEqual([]);
      expectEachFileOnce(await listLiveEntries());
    }));
});
