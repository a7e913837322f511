import { cancelQueue, pauseQueue, resumeQueue, retryJobs } from './queueCommands';
import { createFakeDatabase } from '../../../test/fakes/fakeDatabase';
import {
  COPY_BYTES,
  createMediaPhone,
  createVideoEntry,
  launchQueue,
  listFileSizes,
  stallEncoder,
} from '../../../test/support/compressionQueue';
import { MB } from '../../utils/units';

const videos = ['a.mp4', 'b.mp4', 'c.mp4'].map((name) => createVideoEntry(name));

async function launchWithJobs(files = videos, options) {
  const services = createMediaPhone(files, options);
  const queue = await launchQueue(services);
  await queue.enqueueFiles(files);
  return { services, queue };
}

/** Resolves while the second of three videos is being encoded. */
async function runToSecondVideo() {
  const { services, queue } = await launchWithJobs();
  const controller = new AbortController();
  const stall = stallEncoder(services, 'b.mp4');
  const run = queue.runJobs({ signal: controller.signal });
  await stall;
  function abortRun() {
    controller.abort();
    return run;
  }
  return { services, queue, abortRun };
}

describe('runQueue', () => {
  it('queues an aborted job again', async () => {
    const { queue, abortRun } = await runToSecondVideo();

    await abortRun();

    expect(queue.listStates()).toEqual(['done', 'queued', 'queued']);
  });

  it.each([
    ['missing', (fileSystem) => fileSystem.removeEntry(videos[0].path)],
    ['changed', (fileSystem) => fileSystem.writeEntry({ ...videos[0], modifiedMs: 1 })],
  ])('skips a queued file that is %s, and continues', async (reason, modifyFile) => {
    const { services, queue } = await launchWithJobs(videos.slice(0, 2));
    modifyFile(services.fileSystem);

    await queue.runJobs();

    expect(queue.getJobs()).toMatchObject([{ state: 'failed', reason }, { state: 'done' }]);
  });

  it('runs the jobs that fit, and leaves a larger one queued', async () => {
    const files = [createVideoEntry('large.mp4', 300 * MB), videos[0]];
    const { queue } = await launchWithJobs(files, { freeBytes: 500 * MB });

    await queue.runJobs();

    expect(queue.listStates()).toEqual(['queued', 'done']);
  });

  it('allows only Keep if location access was revoked while the job waited', async () => {
    const { services, queue } = await launchWithJobs([videos[0]]);
    services.mediaLibrary.hasLocationAccess = async () => false;

    await queue.runJobs();

    expect(queue.getJobs()).toMatchObject([{ state: 'done', keepOnlyReason: 'noLocationAccess' }]);
  });

  it.each([
    ['medium', 'alreadyOptimized'],
    ['high', 'done'],
  ])('ends a Medium copy that is compressed again at %s as %s', async (presetName, state) => {
    const { services, queue } = await launchWithJobs([videos[0]]);
    await queue.runJobs();
    const encodeVideo = jest.spyOn(services.mediaCodec, 'encodeVideo');

    await queue.compressFiles([queue.getJobs()[0].output], presetName);

    expect(queue.listStates()).toEqual(['done', state]);
    expect(encodeVideo).toHaveBeenCalledTimes(state === 'done' ? 1 : 0);
  });

  it('gives the copy of a hidden file a visible name', async () => {
    const { services, queue } = await launchWithJobs([createVideoEntry('.a.mp4')]);

    await queue.runJobs();

    expect(await listFileSizes(services)).toMatchObject({
      'Pictures/Compressed/_a.mp4': COPY_BYTES,
    });
  });

  it('fails a job during which the process died three times', async () => {
    const { services } = await launchWithJobs();
    for (let deathCount = 0; deathCount < 3; deathCount += 1) {
      const stall = stallEncoder(services, 'a.mp4');
      (await launchQueue(services)).runJobs();
      await stall;
    }

    const queue = await launchQueue(services);
    await queue.runJobs();

    expect(queue.listStates()).toEqual(['failed', 'done', 'done']);
  });
});

describe('queue commands', () => {
  it('keeps a paused queue paused after a restart', async () => {
    const { services, queue, abortRun } = await runToSecondVideo();
    await pauseQueue(queue.jobStore);
    await abortRun();

    const restartedQueue = await launchQueue(services);
    await restartedQueue.runJobs();

    expect(restartedQueue.listStates()).toEqual(['done', 'paused', 'paused']);
  });

  it.each([
    ['Pause and Resume', pauseQueue, resumeQueue],
    ['Cancel and Retry', cancelQueue, retryJobs],
  ])('finishes every job after %s', async (_, stopJobs, continueJobs) => {
    const { queue, abortRun } = await runToSecondVideo();
    stopJobs(queue.jobStore);
    abortRun();

    continueJobs(queue.jobStore);
    await queue.runJobs();

    expect(queue.listStates()).toEqual(['done', 'done', 'done']);
  });

  it('queues a waiting file only once, with the later preset', async () => {
    const { queue } = await launchWithJobs();

    await queue.enqueueFiles([videos[1]], 'high');

    expect(queue.getJobs().map((job) => job.presetName)).toEqual(['medium', 'high', 'medium']);
  });
});

describe('with a failing database', () => {
  it('still compresses if it is corrupt', async () => {
    const database = createFakeDatabase(new Uint8Array(4096).fill(7));
    const queue = await launchQueue({ ...createMediaPhone(videos), database });

    await queue.compressFiles(videos);

    expect(queue.listStates()).toEqual(['done', 'done', 'done']);
    expect(queue.jobStore.getState().syncStatus).toBe('failed');
  });

  it('stores the jobs once it is no longer full', async () => {
    const { services, queue } = await launchWithJobs();
    services.database.setFailure('database or disk is full');
    await queue.runJobs();

    services.database.setFailure(null);
    await queue.jobStore.syncJobs();

    expect((await launchQueue(services)).listStates()).toEqual(['done', 'done', 'done']);
  });

  it('keeps the stored jobs that it could not read at launch', async () => {
    const services = createMediaPhone(videos);
    await (await launchQueue(services)).compressFiles([videos[0]]);
    services.database.setFailure('database is locked');
    const queue = await launchQueue(services);
    await queue.enqueueFiles([videos[1]]);

    services.database.setFailure(null);
    await queue.jobStore.syncJobs();

    expect((await launchQueue(services)).listStates()).toEqual(['done', 'queued']);
  });
});
