import * as fc from 'fast-check';

import { deletePartialFiles, getStagingPath } from './partialFiles';
import { TRANSFER_RANGE_BYTES } from './transferFile';
import { transferToDirectory } from './transferToDirectory';
import { createCodedError } from '../../../test/fakes/codedError';
import { CARD_VOLUME } from '../../../test/fakes/fakeVolumes';
import {
  CARD_ROOT_PATH,
  createCardEntry,
  createDirectoryEntry,
  createFileEntry,
  ROOT_PATH,
  toAbsolutePath,
  toCardPath,
} from '../../../test/fakes/fileTree';
import {
  createCardContext,
  listFilePaths,
  TRANSFER_OPTIONS,
} from '../../../test/support/cardTransfer';
import { listDescendants } from '../storage/entryTree';

// The property test makes about 100,000 calls, and a timer would add 1 ms to each.
jest.mock('../../../test/fakes/delay', () => ({ delay: async () => undefined }));

const trip = createDirectoryEntry({ path: 'Trip' });
const photo = createFileEntry({ path: 'Trip/Day 1/a.jpg' });

function runTransfer(context, entries, directoryPath, options) {
  const defaults = { ...TRANSFER_OPTIONS, mode: 'move', conflictPolicy: 'keepBoth' };
  return transferToDirectory(context, entries, directoryPath, { ...defaults, ...options });
}

describe('transferToDirectory', () => {
  it('moves a directory with its hidden files and empty directories', async () => {
    const context = createCardContext([
      photo,
      createFileEntry({ path: 'Trip/.nomedia' }),
      createDirectoryEntry({ path: 'Trip/Empty' }),
    ]);

    await runTransfer(context, [trip], CARD_ROOT_PATH);

    expect(await listFilePaths(context.fileSystem, CARD_ROOT_PATH)).toEqual([
      'Trip/.nomedia',
      'Trip/Day 1/a.jpg',
    ]);
    expect(context.fileSystem.hasEntry(toCardPath('Trip/Empty'))).toBe(true);
    expect(context.fileSystem.hasEntry(trip.path)).toBe(false);
  });

  it('frees nothing by a move from the card to the phone', async () => {
    const file = createCardEntry({ path: 'a.pdf' });
    const context = createCardContext([file]);

    expect(await runTransfer(context, [file], ROOT_PATH)).toMatchObject({
      moves: [{ sourcePath: file.path }],
      freedBytes: 0,
    });
  });

  it('numbers a copy beside its source', async () => {
    const context = createCardContext([photo]);

    await runTransfer(context, [trip], ROOT_PATH, { mode: 'copy', conflictPolicy: 'skip' });

    expect(await listFilePaths(context.fileSystem, ROOT_PATH)).toEqual([
      'Trip (1)/Day 1/a.jpg',
      'Trip/Day 1/a.jpg',
    ]);
  });

  it('reports the copy of an empty directory as one item', async () => {
    const result = await runTransfer(createCardContext([trip]), [trip], CARD_ROOT_PATH, {
      mode: 'copy',
    });

    expect(result.moves).toHaveLength(1);
  });

  it.each([
    ['skip', ['trip/b.jpg']],
    ['keepBoth', ['Trip (1)/Day 1/a.jpg', 'trip/b.jpg']],
    ['merge', ['trip/Day 1/a.jpg', 'trip/b.jpg']],
  ])('resolves a name conflict by the policy %s', async (conflictPolicy, expectedPaths) => {
    const context = createCardContext([photo, createCardEntry({ path: 'trip/b.jpg' })]);

    await runTransfer(context, [trip], CARD_ROOT_PATH, { conflictPolicy });

    expect(await listFilePaths(context.fileSystem, CARD_ROOT_PATH)).toEqual(expectedPaths);
  });

  it('refuses to copy a directory into itself', async () => {
    const result = await runTransfer(
      createCardContext([photo]),
      [trip],
      toAbsolutePath('Trip/Day 1'),
      { mode: 'copy' },
    );

    expect(result).toMatchObject({ moves: [], failures: [{ reason: 'ownDescendant' }] });
  });

  it('refuses a target that is the trash directory', async () => {
    const directory = createDirectoryEntry({ path: 'Old/Sparebyte Trash' });

    const result = await runTransfer(createCardContext([directory]), [directory], CARD_ROOT_PATH);

    expect(result.failures).toMatchObject([{ reason: 'reserved' }]);
  });

  it('reports and keeps an unreadable subdirectory', async () => {
    const context = createCardContext([photo]);
    context.fileSystem.denyRead(toAbsolutePath('Trip/Day 1'));

    const result = await runTransfer(context, [trip], CARD_ROOT_PATH);

    expect(result.failures).toEqual([{ path: toAbsolutePath('Trip/Day 1'), reason: 'locked' }]);
    expect(context.fileSystem.hasEntry(photo.path)).toBe(true);
  });
});

/** Each fault replaces one call of the port. `isDead` makes all later calls fail too. */
const FAULTS = {
  'an error before its effect': () => Promise.reject(createCodedError('EIO', '')),
  'an error after its effect': (runCall) =>
    runCall().then(() => Promise.reject(createCodedError('EIO', ''))),
  'removal of the card': (runCall, { fileSystem }) => {
    fileSystem.removeCard();
    return runCall();
  },
  'corruption of later writes': (runCall, { fileSystem }) => {
    fileSystem.card.corruptsWrites = true;
    return runCall();
  },
  'process death': (_runCall, state) => {
    state.isDead = true;
    return Promise.reject(createCodedError('EIO', ''));
  },
};

/** Moves `trip` with `injectFault` at one call. Resolves to null if the move makes fewer calls. */
async function moveWithFault(files, injectFault, faultCallIndex) {
  const context = createCardContext(files);
  const state = { fileSystem: context.fileSystem, isDead: false, callCount: 0 };
  const wrapFunction =
    (portFunction) =>
    (...parameters) => {
      const runCall = () =>
        state.isDead ? Promise.reject(createCodedError('EIO', '')) : portFunction(...parameters);
      state.callCount += 1;
      return state.callCount - 1 === faultCallIndex ? injectFault(runCall, state) : runCall();
    };
  const fileSystem = new Proxy(context.fileSystem, {
    get: (port, name) => (typeof port[name] === 'function' ? wrapFunction(port[name]) : port[name]),
  });

  await runTransfer({ ...context, fileSystem }, [trip], CARD_ROOT_PATH);
  return state.callCount > faultCallIndex ? context : null;
}

async function listContentHashes(fileSystem) {
  const { entries } = await listDescendants(fileSystem, [ROOT_PATH, CARD_ROOT_PATH]);
  const files = entries.filter((entry) => entry.type === 'file');
  return new Set(
    await Promise.all(files.map((file) => fileSystem.hashFileRange(file.path, 0, file.sizeBytes))),
  );
}

describe('a move across volumes', () => {
  const filesArbitrary = fc
    .array(fc.tuple(fc.constantFrom('Trip', 'Trip/Day 1'), fc.nat(3 * TRANSFER_RANGE_BYTES)), {
      minLength: 1,
      maxLength: 3,
    })
    .map((pairs) =>
      pairs.map(([directory, sizeBytes], index) =>
        createFileEntry({ path: `${directory}/${index}.mp4`, sizeBytes }),
      ),
    );

  it.each(Object.entries(FAULTS))(
    'leaves a whole copy of every file, and no partial one, after %s at any call',
    async (_name, injectFault) => {
      async function checkEveryCall(files) {
        const expectedHashes = await listContentHashes(createCardContext(files).fileSystem);
        for (let callIndex = 0; ; callIndex += 1) {
          const context = await moveWithFault(files, injectFault, callIndex);
          if (!context) {
            return;
          }
          context.fileSystem.mountCard();
          await deletePartialFiles(context, CARD_VOLUME);
          expect(await listContentHashes(context.fileSystem)).toEqual(expectedHashes);
          expect(context.fileSystem.hasEntry(getStagingPath(CARD_VOLUME))).toBe(false);
        }
      }

      await fc.assert(fc.asyncProperty(filesArbitrary, checkEveryCall), {
        seed: 20_270_108,
        numRuns: 6,
      });
    },
  );
});
