import { createFileSystemAdapter } from './fileSystemAdapter';
import { filesModule } from '../../modules/sparebyte/src/FilesModule';
import { CARD_VOLUME } from '../../test/fakes/fakeVolumes';
import {
  activitiesModule,
  createActivityStub,
  RESULT_CANCELED,
} from '../../test/support/mockActivitiesModule';

jest.mock('../../modules/sparebyte/src/ActivitiesModule', () =>
  jest.requireActual('../../test/support/mockActivitiesModule'),
);
jest.mock('../../modules/sparebyte/src/FilesModule', () => ({
  filesModule: {
    getRootPath: () => '/root',
    getDiskSpace: jest.fn(async () => ({ totalBytes: 1000, freeBytes: 70 })),
    scanMediaFile: jest.fn(),
    hasAllFilesAccess: jest.fn(),
    getEntryInfo: jest.fn(),
    deleteEntry: jest.fn(),
    deleteMediaItem: jest.fn(),
  },
}));

const IMAGE_URI = 'content://media/external_primary/images/media/7';
const adapter = createFileSystemAdapter();

beforeEach(() => {
  jest.clearAllMocks();
  filesModule.hasAllFilesAccess.mockReturnValue(true);
  filesModule.scanMediaFile.mockResolvedValue(IMAGE_URI);
});

describe('fileSystemAdapter', () => {
  it('reads the disk space', async () => {
    expect(await adapter.getDiskSpace(adapter.internalVolume)).toEqual({
      totalBytes: 1000,
      freeBytes: 70,
    });
  });

  it('reads the disk space of a card at its root', async () => {
    await adapter.getDiskSpace(CARD_VOLUME);

    expect(filesModule.getDiskSpace).toHaveBeenCalledWith(CARD_VOLUME.rootPath);
  });

  it('rejects the zero disk space of an unreadable volume', async () => {
    filesModule.getDiskSpace.mockResolvedValueOnce({ totalBytes: 0, freeBytes: 0 });

    await expect(adapter.getDiskSpace(CARD_VOLUME)).rejects.toMatchObject({ code: 'EIO' });
  });

  it('passes a path to the native module without encoding it', async () => {
    await adapter.deleteEntry('/root/a%20b #1.tmp');

    expect(filesModule.deleteEntry).toHaveBeenCalledWith('/root/a%20b #1.tmp');
  });

  it('deletes through MediaStore without all-files access', async () => {
    filesModule.hasAllFilesAccess.mockReturnValue(false);

    await adapter.deleteEntry('/root/a.jpg');

    expect(filesModule.deleteMediaItem).toHaveBeenCalledWith(IMAGE_URI);
  });

  it('rejects when MediaStore leaves the file', async () => {
    filesModule.hasAllFilesAccess.mockReturnValue(false);
    filesModule.getEntryInfo.mockResolvedValueOnce({ type: 'file' });

    await expect(adapter.deleteEntry('/root/a.jpg')).rejects.toMatchObject({ code: 'EIO' });
  });
});

describe('fileSystemAdapter.requestWriteConsent', () => {
  const { startWriteRequest } = activitiesModule;

  it('resolves to true when the user consents', async () => {
    expect(await adapter.requestWriteConsent(['/root/a.jpg'])).toBe(true);
  });

  it('requests only the URIs of media collections', async () => {
    filesModule.scanMediaFile
      .mockResolvedValueOnce(null)
      .mockResolvedValueOnce('content://media/external_primary/file/8');

    await adapter.requestWriteConsent(['/root/missing', '/root/a.pdf', '/root/a.jpg']);

    expect(startWriteRequest.mock.calls).toEqual([[expect.any(Number), [IMAGE_URI]]]);
  });

  it("splits a request at Android's limit of 2,000 URIs", async () => {
    await adapter.requestWriteConsent(Array(2001).fill('/root/a.jpg'));

    expect(startWriteRequest.mock.calls.map(([, uris]) => uris.length)).toEqual([2000, 1]);
  });

  it.each([
    ['the user refuses', RESULT_CANCELED],
    ['the result is lost', null],
  ])('resolves to false when %s', async (_cause, resultCode) => {
    startWriteRequest.mockImplementationOnce(createActivityStub(resultCode));

    expect(await adapter.requestWriteConsent(['/root/a.jpg'])).toBe(false);
  });

  it('rejects when the dialog cannot be shown', async () => {
    startWriteRequest.mockRejectedValueOnce(new Error('No activity'));

    await expect(adapter.requestWriteConsent(['/root/a.jpg'])).rejects.toThrow('No activity');
  });
});
