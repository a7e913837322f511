import { cancelQueue, retryJobs } from './queueCommands';
import { CARD_ROOT_PATH, createCardEntry } from '../../../test/fakes/fileTree';
import {
  COPY_BYTES,
  createMediaPhone,
  createVideoEntry,
  launchQueue,
  listFileSizes,
  VIDEO_BYTES,
} from '../../../test/support/compressionQueue';
import { TRASH_ALL } from '../../../test/support/trash';
import { runRestore } from '../../store/storageOperations';

// A timer takes a millisecond, and these tests make thousands of calls.
jest.mock('../../../test/fakes/delay', () => ({
  delay: () => new Promise((resolve) => setImmediate(resolve)),
}));

const PORT_NAMES = ['fileSystem', 'mediaCodec', 'mediaFiles', 'mediaLibrary'];

/** Returns services that await `onCall` with the function's name before each call of a port. */
function interceptCalls(services, onCall) {
  const interceptPort = (port) =>
    Object.entries(port).map(([name, member]) => [
      name,
      typeof member === 'function'
        ? (...parameters) => onCall(name).then(() => member(...parameters))
        : member,
    ]);
  const ports = PORT_NAMES.map((name) => [name, Object.fromEntries(interceptPort(services[name]))]);
  // A transaction is atomic, so its commit stands for all its statements.
  async function executeSql(sql, parameters) {
    if (sql === 'COMMIT') {
      await onCall(sql);
    }
    return services.database.executeSql(sql, parameters);
  }
  return { ...services, ...Object.fromEntries(ports), database: { executeSql } };
}

/** Runs `scenario` with `fault` at the port call `faultIndex`. A dead process's calls never settle. */
async function runWithFault(scenario, fault, faultIndex) {
  const services = createMediaPhone([scenario.original]);
  services.fileSystem.mountCard();
  await services.fileSystem.createDirectory(CARD_ROOT_PATH);
  const controller = new AbortController();
  let callNames = null;
  let onDeath;
  const death = new Promise((resolve) => (onDeath = resolve));

  async function injectFault(name) {
    const callIndex = callNames?.push(name) - 1;
    if (fault === 'death' && callIndex >= faultIndex) {
      await new Promise(() => onDeath());
    } else if (fault === 'failure' && callIndex === faultIndex) {
      throw new Error('Injected fault');
    } else if (fault === 'cancellation' && callIndex === faultIndex) {
      controller.abort();
    }
  }

  const queue = await launchQueue(interceptCalls(services, injectFault));
  await scenario.prepare(queue, scenario.original);
  callNames = [];
  await Promise.race([Promise.allSettled([scenario.run(queue, controller.signal)]), death]);
  if (fault === 'death') {
    // SQLite discards the open transaction of a dead process.
    await Promise.allSettled([services.database.executeSql('ROLLBACK')]);
  } else {
    // Calls run in order, so this one waits for the writes that nothing awaits.
    await Promise.allSettled([queue.database.queryRows('SELECT 1')]);
  }
  return { services, callNames };
}

/** Injects `fault` at each call in turn, and returns the calls after which `isValid` is false. */
async function findViolations(scenario, fault, isValid) {
  const { callNames } = await runWithFault(scenario);
  expect(callNames.length).toBeGreaterThan(10);
  const violations = [];
  for (const [faultIndex, callName] of callNames.entries()) {
    const { services } = await runWithFault(scenario, fault, faultIndex);
    if (!(await isValid(services))) {
      violations.push({ faultIndex, callName, files: await listAllFiles(services) });
    }
  }
  return violations;
}

async function listAllFiles(services) {
  return { ...(await listFileSizes(services)), ...(await listFileSizes(services, CARD_ROOT_PATH)) };
}

/** A partial file of a transfer is not counted: the recovery of volumes deletes it. */
async function hasExactly(services, ...expectedAlternatives) {
  const toText = (files) =>
    String(
      Object.entries(files)
        .filter(([path]) => /\.(mp4|mov)$/.test(path))
        .sort(),
    );
  return expectedAlternatives.map(toText).includes(toText(await listAllFiles(services)));
}

describe('compressing', () => {
  const scenario = {
    original: createVideoEntry('DCIM/a.mp4'),
    prepare: (queue, original) => queue.enqueueFiles([original]),
    run: (queue, signal) => queue.runJobs({ signal }),
  };

  it.each(['death', 'cancellation'])('ends with one copy after a %s at any call', async (fault) => {
    const violations = await findViolations(scenario, fault, async (services) => {
      const queue = await launchQueue(services);
      await queue.runJobs();
      const expectedFiles = { 'DCIM/a.mp4': VIDEO_BYTES, 'Pictures/Compressed/a.mp4': COPY_BYTES };
      return (await queue.listReadyJobs()).length === 1 && hasExactly(services, expectedFiles);
    });

    expect(violations).toEqual([]);
  });

  it('can be retried after a failure at any call', async () => {
    const violations = await findViolations(scenario, 'failure', async (services) => {
      const queue = await launchQueue(services);
      await cancelQueue(queue.jobStore);
      await retryJobs(queue.jobStore);
      await queue.runJobs();
      return (await queue.listReadyJobs()).length === 1;
    });

    expect(violations).toEqual([]);
  });

  it('leaves a temporary file only if its deletion fails', async () => {
    const violations = await findViolations(
      scenario,
      'failure',
      ({ fileSystem }) => !fileSystem.hasEntry('/cache/output.mp4'),
    );

    expect(violations).toMatchObject([{ callName: 'deleteEncoderFiles' }]);
  });
});

const cardVideo = createCardEntry({ path: 'DCIM/a.mp4', sizeBytes: VIDEO_BYTES });

describe.each([
  ['deleting the original', 'DCIM/a.mp4', createVideoEntry('DCIM/a.mp4'), {}],
  ['trashing the original', 'DCIM/a.mp4', createVideoEntry('DCIM/a.mp4'), TRASH_ALL],
  ['changing the extension', 'DCIM/a.mov', createVideoEntry('DCIM/a.mov'), {}],
  ['copying to a card', 'DCIM/a.mp4', cardVideo, {}],
])('replacing by %s', (_, originalPath, original, options) => {
  const scenario = {
    original,
    prepare: (queue) => queue.compressFiles([original]),
    run: (queue, signal) => queue.replaceAll({ ...options, signal }),
  };
  const filesBefore = { [originalPath]: VIDEO_BYTES, 'Pictures/Compressed/a.mp4': COPY_BYTES };
  const filesAfter = {
    'DCIM/a.mp4': COPY_BYTES,
    ...(options.shouldTrash && { [`Sparebyte Trash/*/${originalPath}`]: VIDEO_BYTES }),
  };

  // Only a transfer to a card can be cancelled midway.
  it.each(['death', 'failure', ...(original === cardVideo ? ['cancellation'] : [])])(
    'keeps a file in the directory through a %s at any call, and is whole or undone at launch',
    async (fault) => {
      const violations = await findViolations(scenario, fault, async (services) => {
        const paths = Object.keys(await listAllFiles(services));
        const [state] = (await launchQueue(services)).listStates();
        const expectedFiles = { done: filesBefore, replaced: filesAfter }[state] ?? {};
        return (
          paths.some((path) => path.startsWith('DCIM/a')) && hasExactly(services, expectedFiles)
        );
      });

      expect(violations).toEqual([]);
    },
  );
});

describe('undoing a replacement', () => {
  let trashedItems;
  const scenario = {
    original: createVideoEntry('DCIM/a.mp4'),
    async prepare(queue, original) {
      await queue.compressFiles([original]);
      ({ trashedItems } = await queue.replaceAll(TRASH_ALL));
    },
    run: (queue) => queue.dispatch(runRestore(trashedItems)),
  };

  it('is whole or undone at launch after a death at any call', async () => {
    const violations = await findViolations(scenario, 'death', async (services) => {
      await launchQueue(services);
      return hasExactly(
        services,
        { 'DCIM/a.mp4': COPY_BYTES, 'Sparebyte Trash/*/DCIM/a.mp4': VIDEO_BYTES },
        { 'DCIM/a.mp4': VIDEO_BYTES, 'Pictures/Compressed/a.mp4': COPY_BYTES },
      );
    });

    expect(violations).toEqual([]);
  });
});
