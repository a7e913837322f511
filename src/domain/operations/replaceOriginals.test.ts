import {
  CARD_ROOT_PATH,
  createCardEntry,
  createFileEntry,
  toAbsolutePath,
} from '../../../test/fakes/fileTree';
import {
  COPY_BYTES,
  createMediaPhone,
  createVideoEntry,
  launchQueue,
  listFileSizes,
  VIDEO_BYTES,
} from '../../../test/support/compressionQueue';
import { TRASH_ALL } from '../../../test/support/trash';
import { runReplacement } from '../../store/compressionQueue';
import { runPurge } from '../../store/storageOperations';
import { readJournalEntries } from '../journal/journal';
import { readKeptCopyRows } from '../keptCopies/keptCopyTable';

const video = createVideoEntry('DCIM/a.mp4');
const ALBUM_COPY = { 'Pictures/Compressed/a.mp4': COPY_BYTES };
const UNREPLACED_FILES = { 'DCIM/a.mp4': VIDEO_BYTES, ...ALBUM_COPY };

/** Compresses the first of `entries`. */
async function compressFirstEntry(entries = [video], options) {
  const services = createMediaPhone(entries, options);
  services.fileSystem.mountCard();
  const queue = await launchQueue(services);
  await queue.compressFiles([entries[0]]);
  return { services, queue, fileSystem: services.fileSystem };
}

describe('replacing an original', () => {
  it("gives the copy the original's path and time", async () => {
    const { queue, fileSystem } = await compressFirstEntry();

    await queue.replaceAll();

    expect(await fileSystem.getEntryInfo(video.path)).toMatchObject({
      sizeBytes: COPY_BYTES,
      modifiedMs: video.modifiedMs,
    });
  });

  it.each([
    ['Été #1.MP4', 'Été #1.MP4'],
    ['a.MOV', 'a.mp4'],
    ['a.JPEG', 'a.JPEG'],
    ['a.heic', 'a.jpg'],
    [`${'a'.repeat(251)}.mp4`, `${'a'.repeat(251)}.mp4`],
  ])('names the copy of %s', async (name, expectedName) => {
    const { services, queue } = await compressFirstEntry([createVideoEntry(`DCIM/${name}`, 1e6)]);

    await queue.replaceAll();

    expect(Object.keys(await listFileSizes(services))).toEqual([`DCIM/${expectedName}`]);
  });

  it('numbers a copy whose new extension meets an existing name', async () => {
    const otherFile = createFileEntry({ path: 'DCIM/A.MP4', sizeBytes: 5 });
    const { services, queue } = await compressFirstEntry([
      createVideoEntry('DCIM/a.mov'),
      otherFile,
    ]);

    await queue.replaceAll();

    expect(await listFileSizes(services)).toEqual({
      'DCIM/A.MP4': 5,
      'DCIM/a (1).mp4': COPY_BYTES,
    });
  });

  it('keeps the name of a copy that is already beside its original', async () => {
    const original = createVideoEntry('Pictures/Compressed/a.mov');
    const { services, queue } = await compressFirstEntry([original]);

    await queue.replaceAll();

    expect(await listFileSizes(services)).toEqual(ALBUM_COPY);
  });

  it.each(['all', 'media'])('keeps the copy if it runs twice with %s access', async (access) => {
    const { services, queue } = await compressFirstEntry([video], { access });
    const replacement = runReplacement(await queue.listReadyJobs());

    await Promise.all([queue.dispatch(replacement), queue.dispatch(replacement)]);

    expect(Object.values(await listFileSizes(services))).toEqual([COPY_BYTES]);
  });

  it('leaves the freed total unchanged while the original is in the trash', async () => {
    const { queue } = await compressFirstEntry();

    await queue.replaceAll(TRASH_ALL);

    expect(queue.getState().cleanupLog.totalFreedBytes).toBe(0);
  });

  it('keeps the job as a copy if consent is refused', async () => {
    const { services, queue, fileSystem } = await compressFirstEntry();
    fileSystem.mediaStore.isConsentGiven = false;

    expect(await queue.replaceAll()).toMatchObject({ cancelledCount: 1 });
    expect(await listFileSizes(services)).toEqual(UNREPLACED_FILES);
  });

  it.each([
    ['changed', (fileSystem) => fileSystem.writeEntry({ ...video, modifiedMs: 1 })],
    [
      'lastCopy',
      (fileSystem) => fileSystem.removeEntry(toAbsolutePath('Pictures/Compressed/a.mp4')),
    ],
  ])('fails as %s after a change behind the consent dialog', async (reason, changeFile) => {
    const { services, queue, fileSystem } = await compressFirstEntry();
    fileSystem.mediaStore.onConsentRequest = () => changeFile(fileSystem);

    expect(await queue.replaceAll()).toMatchObject({ failures: [{ reason }] });
    expect(await listFileSizes(services)).toMatchObject({ 'DCIM/a.mp4': VIDEO_BYTES });
  });

  it('returns the copy to the album if the original is locked', async () => {
    const { services, queue, fileSystem } = await compressFirstEntry();
    fileSystem.lockFile(video.path);

    await queue.replaceAll();

    expect(await listFileSizes(services)).toEqual(UNREPLACED_FILES);
  });

  it('changes no file while the database is full', async () => {
    const { services, queue } = await compressFirstEntry();
    services.database.setFailure('database or disk is full');

    expect(await queue.replaceAll()).toMatchObject({ failures: [{ reason: 'unrecordedCopy' }] });
    expect(await listFileSizes(services)).toEqual(UNREPLACED_FILES);
  });

  it('leaves the copy in the album with media-only access', async () => {
    const { services, queue } = await compressFirstEntry([video], { access: 'media' });

    await queue.replaceAll();

    expect(await listFileSizes(services)).toEqual(ALBUM_COPY);
  });
});

describe.each([
  ['deleted', {}],
  ['trashed', TRASH_ALL],
])('the records of a %s original', (_, options) => {
  it('have the copy at its final path as a kept copy', async () => {
    const { queue } = await compressFirstEntry();

    await queue.replaceAll(options);

    expect(await readKeptCopyRows(queue.database)).toMatchObject([
      { path: video.path, sizeBytes: COPY_BYTES },
    ]);
  });

  it('name that path in the journal', async () => {
    const { queue } = await compressFirstEntry();

    await queue.replaceAll(options);

    const [{ id }] = queue.getState().cleanupLog.entries;
    expect(await readJournalEntries(queue.database, id)).toMatchObject([
      { keptCopyPath: video.path },
    ]);
  });

  it('count the original minus the copy once the trash is empty', async () => {
    const { queue } = await compressFirstEntry();

    await queue.dispatch(runPurge((await queue.replaceAll(options)).trashedItems));

    expect(queue.getState().cleanupLog.totalFreedBytes).toBe(VIDEO_BYTES - COPY_BYTES);
  });
});

describe('an original on a card', () => {
  const cardVideo = createCardEntry({ path: 'DCIM/a.mp4', sizeBytes: VIDEO_BYTES });

  it('is replaced on the card, and no copy stays on the phone', async () => {
    const { services, queue } = await compressFirstEntry([cardVideo]);

    await queue.replaceAll();

    expect(await listFileSizes(services, CARD_ROOT_PATH)).toEqual({ 'DCIM/a.mp4': COPY_BYTES });
    expect(await listFileSizes(services)).toEqual({});
  });

  it.each(['corruptsWrites', 'rejectsWrites'])('stays if the card %s', async (fault) => {
    const { services, queue, fileSystem } = await compressFirstEntry([cardVideo]);
    fileSystem.card[fault] = true;

    expect(await queue.replaceAll()).toMatchObject({ failures: [{ reason: 'copyNotMoved' }] });
    expect(await listFileSizes(services, CARD_ROOT_PATH)).toEqual({ 'DCIM/a.mp4': VIDEO_BYTES });
  });
});
