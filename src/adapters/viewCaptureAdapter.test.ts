import { File } from 'expo-file-system';

import { createViewCaptureAdapter } from './viewCaptureAdapter';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'iVBORw0KGgo=' }));
jest.mock('./cacheDirectory', () => ({ getTemporaryDirectory: () => 'file:///cache/temporary' }));

describe('viewCaptureAdapter', () => {
  it('writes the image to the temporary directory', async () => {
    const write = jest.fn();
    File.mockImplementation((directoryUri, name) => ({ uri: `${directoryUri}/${name}`, write }));

    const path = await createViewCaptureAdapter().captureView({ current: {} }, 'report.png');

    expect(path).toBe('/cache/temporary/report.png');
    expect(write).toHaveBeenCalledWith('iVBORw0KGgo=', { encoding: 'base64' });
  });
});
