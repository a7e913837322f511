import { retryJobs } from './queueCommands';
import { CARD_VOLUME } from '../../../test/fakes/fakeVolumes';
import { CARD_ROOT_PATH } from '../../../test/fakes/fileTree';
import {
  COPY_BYTES,
  createMediaPhone,
  createVideoEntry,
  launchQueue,
  listFileSizes,
} from '../../../test/support/compressionQueue';
import { TRASH_ALL } from '../../../test/support/trash';
import { runCleanup, runRename, runRestore } from '../../store/storageOperations';
import { runCardMove } from '../../store/transferOperations';

/** FAT32 cannot store this time. */
const ODD_SECOND_MS = 1_600_000_001_000;
const video = { ...createVideoEntry('DCIM/a.mp4'), modifiedMs: ODD_SECOND_MS };
const duplicate = { ...video, path: video.path.replace('DCIM', 'Movies') };
let services;
let queue;

const getFile = (field) => queue.getJobs()[0][field];
const moveToCard = (file) => queue.dispatch(runCardMove('files', [file], { card: CARD_VOLUME }));

async function moveToTrash(file) {
  return (await queue.dispatch(runCleanup('files', [file], TRASH_ALL))).trashedItems;
}

function editFile(file) {
  const editedFile = { ...file, modifiedMs: Date.now() };
  services.fileSystem.writeEntry(editedFile);
  return editedFile;
}

beforeEach(async () => {
  services = createMediaPhone([video, duplicate]);
  services.fileSystem.mountCard();
  queue = await launchQueue(services);
  await queue.enqueueFiles([video]);
});

describe('a queued job', () => {
  it.each([
    ['renamed', (file) => queue.dispatch(runRename(file, 'b.mp4'))],
    ['moved to a card', moveToCard],
  ])('runs after its source is %s', async (_, moveFile) => {
    await moveFile(video);

    await queue.runJobs();

    expect(await queue.listReadyJobs()).toHaveLength(1);
  });

  it('runs on Retry after its source returns from the trash', async () => {
    const trashedItems = await moveToTrash(video);
    await queue.runJobs();
    await queue.dispatch(runRestore(trashedItems));

    await retryJobs(queue.jobStore);
    await queue.runJobs();

    expect(await queue.listReadyJobs()).toHaveLength(1);
  });
});

describe.each(['source', 'output'])('a finished job whose %s', (field) => {
  beforeEach(() => queue.runJobs());

  it('is renamed stays ready after a restart', async () => {
    await queue.dispatch(runRename(getFile(field), 'renamed.mp4'));

    expect(await (await launchQueue(services)).listReadyJobs()).toHaveLength(1);
  });

  it('is in the trash is not ready', async () => {
    await moveToTrash(getFile(field));

    expect(await queue.listReadyJobs()).toEqual([]);
  });

  it('returns from the trash is ready again', async () => {
    await queue.dispatch(runRestore(await moveToTrash(getFile(field))));

    expect(await queue.listReadyJobs()).toHaveLength(1);
  });

  it("is moved to a card still replaces on the original's volume", async () => {
    await moveToCard(getFile(field));

    await queue.replaceAll();

    const rootPath = field === 'source' ? CARD_ROOT_PATH : undefined;
    expect(await listFileSizes(services, rootPath)).toMatchObject({ 'DCIM/a.mp4': COPY_BYTES });
  });

  it('is edited at the same size and then moved is not ready', async () => {
    await moveToCard(editFile(getFile(field)));

    expect(await queue.listReadyJobs()).toEqual([]);
  });
});

describe('compressing again after the copy was trashed', () => {
  beforeEach(() => queue.runJobs());

  it.each([video, duplicate])('gives the new copy only to $path', async (file) => {
    await moveToTrash(getFile('output'));

    await queue.compressFiles([file]);

    expect(await queue.listReadyJobs()).toMatchObject([{ source: { path: file.path } }]);
  });

  it('offers only the latest copy once the first is restored', async () => {
    await queue.dispatch(runRename(getFile('output'), 'first.mp4'));
    const trashedItems = await moveToTrash(getFile('output'));
    await queue.compressFiles([video], 'low');

    await queue.dispatch(runRestore(trashedItems));

    expect(await queue.listReadyJobs()).toMatchObject([{ presetName: 'low' }]);
  });
});
