import { findCompressedPaths } from './findCompressedPaths';
import { createJobStore } from './jobStore';
import { archiveFinishedBatch, clearJobHistory, enqueueJobs } from './queueCommands';
import { toAbsolutePath } from '../../../test/fakes/fileTree';
import { buildIndex } from '../../../test/support/buildIndex';
import {
  createMediaPhone,
  createVideoEntry,
  launchQueue,
} from '../../../test/support/compressionQueue';
import { TRASH_ALL } from '../../../test/support/trash';

const video = createVideoEntry('DCIM/a.mp4');
const copyPath = toAbsolutePath('Pictures/Compressed/a.mp4');
let services;
let queue;

async function listCompressedPaths() {
  return [...(await findCompressedPaths(queue.database, await buildIndex(services.fileSystem)))];
}

beforeEach(async () => {
  services = createMediaPhone([video, createVideoEntry('DCIM/b.mp4', 1e8)]);
  queue = await launchQueue(services);
  await queue.compressFiles([video]);
  await archiveFinishedBatch(queue.jobStore);
});

describe('findCompressedPaths', () => {
  it('finds a copy and its original', async () => {
    expect(await listCompressedPaths()).toEqual([copyPath, video.path]);
  });

  it('releases an original whose copy is deleted', async () => {
    services.fileSystem.removeEntry(copyPath);

    expect(await listCompressedPaths()).toEqual([]);
  });

  it('finds a copy that has replaced its original', async () => {
    await queue.replaceAll(TRASH_ALL);

    expect(await listCompressedPaths()).toEqual([video.path]);
  });
});

describe('a stored job', () => {
  it('outlasts Clear history while it is ready', async () => {
    await clearJobHistory(queue.jobStore, services.fileSystem);

    expect(queue.listStates()).toEqual(['done']);
  });

  it('is removed by Clear history once it is replaced', async () => {
    await queue.replaceAll();

    await clearJobHistory(queue.jobStore, services.fileSystem);

    expect((await launchQueue(services)).getJobs()).toEqual([]);
  });

  it('keeps its position in a queue of several pages', async () => {
    const inputs = Array.from({ length: 1200 }, (_, index) => ({
      source: createVideoEntry(`Zoë's "${index}".mp4`),
      keepOnlyReason: null,
    }));
    await enqueueJobs(queue.jobStore, inputs, 'low');

    const jobStore = createJobStore(queue.database);
    await jobStore.syncJobs();

    expect(jobStore.getState().jobs).toEqual(queue.getJobs());
  });

  it('is read from a row of release 1.1.0', async () => {
    const job = {
      id: 'batch:0',
      source: { ...(await services.fileSystem.getEntryInfo(video.path)), path: video.path },
      output: { ...(await services.fileSystem.getEntryInfo(copyPath)), path: copyPath },
      presetName: 'medium',
      keepOnlyReason: null,
      isArchived: true,
      state: 'done',
      losses: ['hdr'],
    };
    await services.database.executeSql('UPDATE compression_jobs SET id = ?, job = ?', [
      job.id,
      JSON.stringify(job),
    ]);

    expect(await (await launchQueue(services)).listReadyJobs()).toEqual([job]);
  });
});
