import { Asset } from 'expo-media-library';

import { createFileSystemAdapter } from './fileSystemAdapter';
import { filesModule } from '../../modules/sparebyte/src/FilesModule';

jest.mock('expo-media-library', () => ({
  Asset: Object.assign(
    jest.fn((id) => ({ id })),
    { delete: jest.fn() },
  ),
}));
jest.mock('../../modules/sparebyte/src/FilesModule', () => ({
  filesModule: {
    getRootPath: () => '/root',
    getDiskSpace: async () => ({ totalBytes: 1000, freeBytes: 70 }),
    scanMediaFile: jest.fn(),
    deleteEntry: jest.fn(),
  },
}));

const IMAGE_URI = 'content://media/external_primary/images/media/7';
const adapter = createFileSystemAdapter();

beforeEach(() => {
  jest.clearAllMocks();
  filesModule.scanMediaFile.mockResolvedValue(IMAGE_URI);
});

describe('fileSystemAdapter', () => {
  it('reads the disk space', async () => {
    expect(await adapter.getDiskSpace()).toEqual({ totalBytes: 1000, freeBytes: 70 });
  });

  it('passes a path to the native module without encoding it', async () => {
    await adapter.deleteEntry('/root/a%20b #1.tmp');

    expect(filesModule.deleteEntry).toHaveBeenCalledWith('/root/a%20b #1.tmp');
  });

  it('requests consent only for the URIs of media collections', async () => {
    filesModule.scanMediaFile
      .mockResolvedValueOnce(null)
      .mockResolvedValueOnce('content://media/external_primary/file/8');

    await adapter.deleteWithConsent(['/root/missing', '/root/a.pdf', '/root/a.jpg']);

    expect(Asset.delete.mock.calls).toEqual([[[{ id: IMAGE_URI }]]]);
  });

  it("splits a request at Android's limit of 2,000 URIs", async () => {
    await adapter.deleteWithConsent(Array(2001).fill('/root/a.jpg'));

    expect(Asset.delete.mock.calls.map(([assets]) => assets.length)).toEqual([2000, 1]);
  });

  it('resolves to false when the user refuses', async () => {
    Asset.delete.mockRejectedValueOnce({ code: 'ERR_PERMISSIONS' });

    expect(await adapter.deleteWithConsent(['/root/a.jpg'])).toBe(false);
  });

  it('rejects when the request fails for another reason', async () => {
    Asset.delete.mockRejectedValueOnce(new Error('No activity'));

    await expect(adapter.deleteWithConsent(['/root/a.jpg'])).rejects.toThrow('No activity');
  });
});
