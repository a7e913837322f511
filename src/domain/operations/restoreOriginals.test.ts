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
import { excludePath } from '../../store/settingsSlice';
import { runCleanup, runPurge, runRestore } from '../../store/storageOperations';

const video = createVideoEntry('DCIM/a.mp4');
const ALBUM_COPY = { 'Pictures/Compressed/a.mp4': COPY_BYTES };

async function replaceToTrash(original = video) {
  const services = createMediaPhone([original]);
  services.fileSystem.mountCard();
  const queue = await launchQueue(services);
  await queue.compressFiles([original]);
  const { trashedItems } = await queue.replaceAll(TRASH_ALL);
  return { services, queue, trashedItems };
}

describe('restoring a replaced original', () => {
  it.each(['a.mp4', 'a.mov'])('makes %s ready to replace again after a restart', async (name) => {
    const { services, trashedItems } = await replaceToTrash(createVideoEntry(`DCIM/${name}`));
    const queue = await launchQueue(services);

    await queue.dispatch(runRestore(trashedItems));

    expect(await listFileSizes(services)).toEqual({ [`DCIM/${name}`]: VIDEO_BYTES, ...ALBUM_COPY });
    expect(await queue.listReadyJobs()).toHaveLength(1);
  });

  it.each(['a.mp4', 'a.mov'])('lets the copy replace %s on a card again', async (name) => {
    const original = createCardEntry({ path: `DCIM/${name}`, sizeBytes: VIDEO_BYTES });
    const { services, queue, trashedItems } = await replaceToTrash(original);
    await queue.dispatch(runRestore(trashedItems));

    await queue.replaceAll();

    expect(await listFileSizes(services, CARD_ROOT_PATH)).toEqual({ 'DCIM/a.mp4': COPY_BYTES });
  });

  it('leaves the copy in place if the original is no longer in the trash', async () => {
    const { services, queue, trashedItems } = await replaceToTrash();
    await queue.dispatch(runPurge(trashedItems));

    await queue.dispatch(runRestore(trashedItems));

    expect(await listFileSizes(services)).toEqual({ 'DCIM/a.mp4': COPY_BYTES });
  });

  it('leaves it and its copy in the index', async () => {
    const { services, queue, trashedItems } = await replaceToTrash();
    const indexStore = queue.indexStores.getStore(services.fileSystem.internalVolume);
    const { index } = await indexStore.buildIndex();

    await queue.dispatch(runRestore(trashedItems));

    expect(index.root.totalBytes).toBe(VIDEO_BYTES + COPY_BYTES);
  });

  it('keeps its exclusion', async () => {
    const queue = await launchQueue(createMediaPhone([video]));
    queue.dispatch(excludePath(video.path));
    await queue.compressFiles([video]);
    const { trashedItems } = await queue.replaceAll(TRASH_ALL);

    await queue.dispatch(runRestore(trashedItems));

    expect(queue.getState().settings.excludedPaths).toContain(video.path);
  });

  it('leaves an edited copy in place', async () => {
    const { services, queue, trashedItems } = await replaceToTrash();
    services.fileSystem.writeEntry({ ...video, sizeBytes: 5 });

    await queue.dispatch(runRestore(trashedItems));

    expect(await listFileSizes(services)).toEqual({
      'DCIM/a.mp4': 5,
      'DCIM/a (1).mp4': VIDEO_BYTES,
    });
  });

  it('keeps both files while the database is full', async () => {
    const { services, queue, trashedItems } = await replaceToTrash();
    services.database.setFailure('database or disk is full');

    await queue.dispatch(runRestore(trashedItems));

    expect(await listFileSizes(services)).toEqual({
      'DCIM/a.mp4': COPY_BYTES,
      'DCIM/a (1).mp4': VIDEO_BYTES,
    });
  });

  it('tells it from its trashed copy, which had the same path', async () => {
    const { services, queue, trashedItems } = await replaceToTrash();
    const deletion = await queue.dispatch(
      runCleanup('files', [queue.getJobs()[0].output], TRASH_ALL),
    );

    await queue.dispatch(runRestore([...deletion.trashedItems, ...trashedItems]));

    expect(await listFileSizes(services)).toEqual({ 'DCIM/a.mp4': VIDEO_BYTES, ...ALBUM_COPY });
  });

  it('keeps all three versions of a file that was replaced twice', async () => {
    const { services, queue, trashedItems } = await replaceToTrash();
    await queue.compressFiles([video], 'high');
    const secondReplacement = await queue.replaceAll(TRASH_ALL);

    await queue.dispatch(runRestore([...secondReplacement.trashedItems, ...trashedItems]));

    expect(await listFileSizes(services)).toEqual({
      'DCIM/a.mp4': VIDEO_BYTES,
      'Pictures/Compressed/a (1).mp4': COPY_BYTES,
      'Pictures/Compressed/a.mp4': expect.any(Number),
    });
  });
});
