import { planBatch } from './planBatch';
import { prepareBatch } from './prepareBatch';
import { createFileEntry } from '../../../test/fakes/fileTree';
import {
  createMediaPhone,
  createVideoEntry,
  launchQueue,
  VIDEO_BYTES,
} from '../../../test/support/compressionQueue';

const video = createVideoEntry('DCIM/a.mp4');

function createVideos(count) {
  return Array.from({ length: count }, (_, index) => createVideoEntry(`DCIM/${index}.mp4`));
}

function prepareFiles(files, services = createMediaPhone(files)) {
  const chosenFiles = files.map(({ path }) => ({ path, keepOnlyReason: null }));
  return prepareBatch(services, chosenFiles, { existingJobs: [] });
}

describe('prepareBatch', () => {
  it('makes one item of a file that is chosen twice', async () => {
    expect((await prepareFiles([video, video])).items).toHaveLength(1);
  });

  it("skips a video in the gallery's trash", async () => {
    const { skippedFiles } = await prepareFiles([createVideoEntry('DCIM/.trashed-1801-a.mp4')]);

    expect(skippedFiles).toMatchObject([{ reason: 'trashed' }]);
  });

  it('inspects only a sample of a long batch, with each kind in it', async () => {
    const photo = createFileEntry({ path: 'a.jpg', sizeBytes: 20_000 });

    const { items } = await prepareFiles([...createVideos(200), photo]);

    expect(items).toHaveLength(201);
    expect(items.filter((item) => item.media)).toHaveLength(21);
  });

  it('reads no file outside the sample if the entries are given', async () => {
    const videos = createVideos(200);
    const services = createMediaPhone(videos);
    const getEntryInfo = jest.spyOn(services.fileSystem, 'getEntryInfo');
    const chosenFiles = videos.map((entry) => ({ path: entry.path, entry, keepOnlyReason: null }));

    await prepareBatch(services, chosenFiles, { existingJobs: [] });

    expect(new Set(getEntryInfo.mock.calls.flat()).size).toBe(20);
  });

  it('skips an original whose copy is ready to replace it', async () => {
    const queue = await launchQueue(createMediaPhone([video]));
    await queue.compressFiles([video]);

    const { skippedFiles } = await queue.enqueueFiles([video]);

    expect(skippedFiles).toEqual([{ path: video.path, reason: 'hasCopy' }]);
  });

  it.each([
    ['severalOriginals', [{ path: video.path, reason: 'hasKeepOnlyCopy' }]],
    [null, []],
  ])(
    'repeats a keep-only job only for a replaceable copy (keepOnlyReason %s)',
    async (keepOnlyReason, expectedSkippedFiles) => {
      const services = createMediaPhone([video]);
      const queue = await launchQueue(services);
      await queue.compressFiles([video]);
      const existingJobs = [{ ...queue.getJobs()[0], keepOnlyReason: 'severalOriginals' }];
      const chosenFiles = [{ path: video.path, keepOnlyReason }];

      const { skippedFiles } = await prepareBatch(services, chosenFiles, { existingJobs });

      expect(skippedFiles).toEqual(expectedSkippedFiles);
    },
  );

  it('accepts an original again once its copy is deleted', async () => {
    const services = createMediaPhone([video]);
    const queue = await launchQueue(services);
    await queue.compressFiles([video]);

    services.fileSystem.removeEntry(queue.getJobs()[0].output.path);

    expect((await queue.enqueueFiles([video])).items).toHaveLength(1);
  });
});

describe('planBatch', () => {
  it('estimates an item outside the sample like those inside it', async () => {
    const { items } = await prepareFiles(createVideos(100));

    const { plannedItems } = planBatch(items, 'medium', Infinity);

    expect(new Set(plannedItems.map((item) => item.estimatedBytes))).toEqual(new Set([33_504_000]));
  });

  it('counts the copies of earlier items against the free space', async () => {
    const { items } = await prepareFiles([...createVideos(2), createVideoEntry('b.mp4', 1e8)]);

    const { plannedItems } = planBatch(items, 'medium', 2 * VIDEO_BYTES);

    expect(plannedItems.map((item) => item.hasEnoughSpace)).toEqual([true, false, true]);
  });
});
