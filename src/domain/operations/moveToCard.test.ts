import { filterMovableEntries, findDefaultCard, isMovableToCard, moveToCard } from './moveToCard';
import { TRANSFER_RANGE_BYTES } from './transferFile';
import { createCodedError } from '../../../test/fakes/codedError';
import { CARD_VOLUME } from '../../../test/fakes/fakeVolumes';
import {
  CARD_ROOT_PATH,
  createCardEntry,
  createDirectoryEntry,
  createFileEntry,
  ROOT_PATH,
  toCardPath,
} from '../../../test/fakes/fileTree';
import {
  createCardContext,
  listFilePaths,
  runAfterCall,
  TRANSFER_OPTIONS,
} from '../../../test/support/cardTransfer';

const VIDEO_PATH = 'DCIM/Camera/clip.mp4';
const video = createFileEntry({ path: VIDEO_PATH, sizeBytes: 4 * TRANSFER_RANGE_BYTES });
const download = createFileEntry({ path: 'Download/bill.pdf' });

function createMove(entries, volumeOverrides) {
  const context = createCardContext(entries, volumeOverrides);
  return {
    ...context,
    runMove: (options) => moveToCard(context, entries, { ...TRANSFER_OPTIONS, ...options }),
    listPhoneFiles: () => listFilePaths(context.fileSystem, ROOT_PATH),
    listCardFiles: () => listFilePaths(context.fileSystem, CARD_ROOT_PATH),
  };
}

afterEach(() => jest.restoreAllMocks());

describe('isMovableToCard', () => {
  it.each([
    ['DCIM/Camera/IMG_1.JPG', true],
    ['pictures/旅行/a.heic', true],
    ['Movies/Screen recordings/a.mp4', true],
    ['Download/Bills/a.pdf', true],
    ['Download/film.mp4.crdownload', false],
    ['Download/passwords.kdbx', false],
    ['Download/Telegram/a.pdf', false],
    ['Pictures/Messenger/a.jpg', false],
    ['Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Images/a.jpg', false],
    ['WhatsApp/Media/WhatsApp Video/a.mp4', false],
    ['ClipStudio/project/a.mp4', false],
    ['DCIM/.thumbnails/1.jpg', false],
    ['DCIM/Camera/.trashed-1-a.jpg', false],
    ['Pictures/Secret Album/a.jpg', false],
    ['Ringtones/a.mp3', false],
  ])('%s: %s', (path, isMovable) => {
    expect(isMovableToCard(ROOT_PATH, createFileEntry({ path }))).toBe(isMovable);
  });
});

describe('filterMovableEntries', () => {
  it('keeps only the directories that hold a movable file', async () => {
    const [dcim, camera, thumbnails] = ['DCIM', 'DCIM/Camera', 'DCIM/.thumbnails'].map((path) =>
      createDirectoryEntry({ path }),
    );

    expect(await filterMovableEntries(ROOT_PATH, [dcim, camera, thumbnails, video])).toEqual([
      dcim,
      camera,
      video,
    ]);
  });
});

describe('findDefaultCard', () => {
  const drive = { rootPath: '/mnt/media_rw/1', kind: 'usbDrive' };

  it('prefers a card to a drive', () => {
    expect(findDefaultCard([drive, CARD_VOLUME])).toBe(CARD_VOLUME);
  });

  it('prefers a drive to a read-only card', () => {
    expect(findDefaultCard([{ ...CARD_VOLUME, isReadOnly: true }, drive])).toBe(drive);
  });
});

describe('moveToCard', () => {
  it('keeps the directory structure', async () => {
    const { runMove, listPhoneFiles, listCardFiles } = createMove([video, download]);

    await runMove();

    expect(await listCardFiles()).toEqual([VIDEO_PATH, 'Download/bill.pdf']);
    expect(await listPhoneFiles()).toEqual([]);
  });

  it('deletes the source only after the copy is compared, dated, renamed and flushed', async () => {
    const { fileSystem, runMove } = createMove([video]);
    const spies = [
      'copyFileRange',
      'hashFileRange',
      'setModifiedTime',
      'moveEntry',
      'flushEntry',
    ].map((name) => jest.spyOn(fileSystem, name));
    const deleteEntry = jest.spyOn(fileSystem, 'deleteEntry');

    await runMove();

    const callOrder = spies
      .map(({ mock }) => mock.invocationCallOrder.at(-1))
      .concat(deleteEntry.mock.invocationCallOrder[0]);
    expect(callOrder).toEqual(callOrder.toSorted((left, right) => left - right));
  });

  it.each([
    ['an empty file', { path: 'Download/a.txt', sizeBytes: 0 }],
    ['a name of 255 bytes', { path: `Download/${'x'.repeat(251)}.txt` }],
  ])('moves %s', async (_name, options) => {
    const { runMove, listCardFiles } = createMove([createFileEntry(options)]);

    await runMove();

    expect(await listCardFiles()).toEqual([options.path]);
  });

  it('keeps both if the card has other content under the name', async () => {
    const { fileSystem, runMove, listCardFiles } = createMove([download]);
    fileSystem.writeEntry(createCardEntry({ path: 'Download/BILL.pdf' }));

    await runMove();

    expect(await listCardFiles()).toEqual(['Download/BILL.pdf', 'Download/bill (1).pdf']);
  });

  it('takes an identical file on the card as the copy', async () => {
    const { fileSystem, runMove, listPhoneFiles, listCardFiles } = createMove([download]);
    fileSystem.writeEntry(createCardEntry({ path: 'Download/bill.pdf', contentId: download.path }));

    await runMove();

    expect(await listCardFiles()).toEqual(['Download/bill.pdf']);
    expect(await listPhoneFiles()).toEqual([]);
  });

  it.each([
    [false, 'rounds it to 2 s'],
    [true, 'ignores it'],
  ])('sets hasLostTimes to %s for a card that %s', async (ignoresModifiedTime) => {
    const { fileSystem, runMove } = createMove([{ ...download, modifiedMs: 1_600_000_001_999 }]);
    fileSystem.card.ignoresModifiedTime = ignoresModifiedTime;

    expect((await runMove()).hasLostTimes).toBe(ignoresModifiedTime);
  });

  it('cancels inside a large file', async () => {
    const { fileSystem, runMove, listCardFiles } = createMove([video, download]);
    const controller = new AbortController();
    runAfterCall(fileSystem, 'copyFileRange', () => controller.abort());

    const result = await runMove({ signal: controller.signal });

    expect(fileSystem.copyFileRange).toHaveBeenCalledTimes(1);
    expect(result).toMatchObject({ failures: [], cancelledCount: 2 });
    expect(await listCardFiles()).toEqual([]);
  });
});

describe('moveToCard with bad input', () => {
  const removeCardMidway = (fileSystem) =>
    runAfterCall(fileSystem, 'copyFileRange', fileSystem.removeCard);
  const fillCardMidway = (fileSystem) =>
    runAfterCall(fileSystem, 'copyFileRange', () => (fileSystem.card.diskSpace.freeBytes = 0));
  const editAfter = (functionName) => (fileSystem) =>
    runAfterCall(fileSystem, functionName, () =>
      fileSystem.writeEntry({ ...video, modifiedMs: 1, contentId: 'edited' }),
    );

  it.each([
    ['a full card', 'volumeFull', ({ card }) => (card.diskSpace.freeBytes = 1000)],
    ['a card that fills up', 'volumeFull', fillCardMidway],
    ['a card that rejects writes', 'readOnly', ({ card }) => (card.rejectsWrites = true)],
    ['a card that returns other bytes', 'corrupted', ({ card }) => (card.corruptsWrites = true)],
    ['a source edited during the copy', 'changed', editAfter('copyFileRange')],
    ['a source edited after the rename', 'changed', editAfter('moveEntry')],
  ])(
    'reports %s as %s, keeps the source and leaves no copy',
    async (_name, reason, injectFault) => {
      const { fileSystem, runMove, listPhoneFiles, listCardFiles } = createMove([video]);
      injectFault(fileSystem);

      expect((await runMove()).failures).toEqual([{ path: video.path, reason }]);
      expect(await listPhoneFiles()).toEqual([VIDEO_PATH]);
      expect(await listCardFiles()).toEqual([]);
    },
  );

  it.each([
    ['volumeRemoved', removeCardMidway],
    ['corrupted', ({ card }) => (card.corruptsWrites = true)],
  ])('starts no further file after %s', async (reason, injectFault) => {
    const { fileSystem, runMove } = createMove([video, download]);
    injectFault(fileSystem);
    const copyFileRange = jest.spyOn(fileSystem, 'copyFileRange');

    expect((await runMove()).failures).toMatchObject([{ reason }, { reason }]);
    expect(copyFileRange.mock.calls.map(([path]) => path)).not.toContain(download.path);
  });

  it.each([
    ['fileTooLarge', { isFat: true }],
    ['readOnly', { isReadOnly: true }],
  ])('reports %s for a file of 4 GiB on %j without writing', async (reason, volumeOverrides) => {
    const { fileSystem, runMove } = createMove([{ ...video, sizeBytes: 2 ** 32 }], volumeOverrides);
    const copyFileRange = jest.spyOn(fileSystem, 'copyFileRange');

    expect((await runMove()).failures).toMatchObject([{ reason }]);
    expect(copyFileRange).not.toHaveBeenCalled();
  });

  it('continues with the next file after EFBIG from a card of unknown format', async () => {
    const { fileSystem, runMove, listCardFiles } = createMove([video, download]);
    runAfterCall(fileSystem, 'copyFileRange', () => Promise.reject(createCodedError('EFBIG', '')));

    expect((await runMove()).failures).toMatchObject([{ reason: 'fileTooLarge' }]);
    expect(await listCardFiles()).toEqual(['Download/bill.pdf']);
  });

  it('moves only files that hold no location without the media location permission', async () => {
    const recording = createFileEntry({ path: 'Download/Voice 1.M4A' });
    const { runMove, listCardFiles } = createMove([video, recording, download]);

    const result = await runMove({ requestLocationAccess: async () => false });

    expect(result.failures).toEqual([
      { path: video.path, reason: 'noLocationAccess' },
      { path: recording.path, reason: 'noLocationAccess' },
    ]);
    expect(await listCardFiles()).toEqual(['Download/bill.pdf']);
  });

  it.each([0, 1, 2, 3])('detects other bytes in range %i alone', async (rangeIndex) => {
    const { fileSystem, runMove } = createMove([video]);
    fileSystem.hashFileRange = async (path, offsetBytes) =>
      offsetBytes === rangeIndex * TRANSFER_RANGE_BYTES ? path : 'equal';

    expect((await runMove()).failures).toMatchObject([{ reason: 'corrupted' }]);
  });

  it('frees nothing if the source cannot be deleted', async () => {
    const { fileSystem, runMove } = createMove([download]);
    fileSystem.lockFile(download.path);

    expect(await runMove()).toMatchObject({ failures: [{ reason: 'sourceKept' }], freedBytes: 0 });
  });

  it('keeps the copy of a source that vanished after the rename', async () => {
    const { fileSystem, runMove } = createMove([video]);
    runAfterCall(fileSystem, 'moveEntry', () => fileSystem.removeEntry(video.path));

    await runMove();

    expect(fileSystem.hasEntry(toCardPath(VIDEO_PATH))).toBe(true);
  });
});
