import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { createSharingAdapter } from './sharingAdapter';
import { sharingModule } from '../../modules/sparebyte/src/SharingModule';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('../../modules/sparebyte/src/SharingModule', () => ({
  sharingModule: {
    getMimeType: (extension) => ({ jpg: 'image/jpeg', png: 'image/png' })[extension] ?? null,
    openFile: jest.fn(),
    shareFiles: jest.fn(),
  },
}));

const adapter = createSharingAdapter();

describe('sharingAdapter', () => {
  it('opens a file with the MIME type of its extension in any letter case', async () => {
    await adapter.openFile('/root/A.JPG');

    expect(sharingModule.openFile).toHaveBeenCalledWith('/root/A.JPG', 'image/jpeg');
  });

  it('shares one file by its unencoded path', async () => {
    await adapter.shareFiles(['/root/a #1.jpg']);

    expect(sharingModule.shareFiles).toHaveBeenCalledWith(['/root/a #1.jpg'], 'image/jpeg');
  });

  it.each([
    [['/a.jpg', '/b.jpg'], 'image/jpeg'],
    [['/a.jpg', '/b.png'], 'image/*'],
    [['/a.jpg', '/b.bin'], '*/*'],
  ])('shares %j as %s', async (paths, expectedMimeType) => {
    await adapter.shareFiles(paths);

    expect(sharingModule.shareFiles).toHaveBeenLastCalledWith(paths, expectedMimeType);
  });

  it('shares text through the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});

    await adapter.shareText('com.example.app');

    expect(share).toHaveBeenCalledWith({ message: 'com.example.app' });
  });

  it('copies text to the clipboard', async () => {
    await adapter.copyText('Model: A');

    expect(setStringAsync).toHaveBeenCalledWith('Model: A');
  });
});
