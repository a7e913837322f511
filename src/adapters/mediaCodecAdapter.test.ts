import fs from 'node:fs';

import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { getVideoMetaData, Video } from 'react-native-compressor';

import { createMediaCodecAdapter } from './mediaCodecAdapter';
import { setCachePath } from '../../test/support/nodeExpoFileSystem';
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory';
import { toFilePath } from '../utils/fileUri';

jest.mock('expo-file-system', () => jest.requireActual('../../test/support/nodeExpoFileSystem'));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}));
jest.mock('react-native-compressor', () => ({
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
  getVideoMetaData: jest.fn(),
  uuidv4: jest.requireActual('node:crypto').randomUUID,
}));

const IMAGE_OPTIONS = { maxLongEdge: 1920, quality: 70, format: 'webp' };
const adapter = createMediaCodecAdapter();
const decodedImage = { release: jest.fn() };
const bitmap = { width: 40, height: 30, saveAsync: jest.fn(), release: jest.fn() };
let basePath;

function encodeVideo(name, signal = new AbortController().signal) {
  const options = { maxLongEdge: 1280, bitrate: 2_500_000, signal, onProgress: jest.fn() };
  return adapter.encodeVideo(`${basePath}/${name}`, options);
}

/** Resolves to the rejection of an encoding that the library itself never settles. */
function abortPendingEncoding() {
  Video.compress.mockImplementation((_uri, { getCancellationId }) => {
    getCancellationId('job-1');
    return new Promise(() => undefined);
  });
  const controller = new AbortController();
  const encoding = encodeVideo('a b.mp4', controller.signal);
  controller.abort();
  return encoding.catch((error) => error);
}

beforeEach(() => {
  jest.resetAllMocks();
  basePath = createTemporaryDirectory({ 'a.jpg': '', 'a b.mp4': 'other', 'a%20b.mp4': 'chosen' });
  setCachePath(`${basePath}/cache`);
  Image.loadAsync.mockResolvedValue(decodedImage);
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: async () => bitmap,
    release: jest.fn(),
  });
  bitmap.saveAsync.mockResolvedValue({ uri: 'file:///cache/output.webp' });
  Video.compress.mockResolvedValue('file:///cache/output.mp4');
});

describe('encodeImage', () => {
  it('decodes at a bounded size and saves at the quality', async () => {
    expect(await adapter.encodeImage(`${basePath}/a.jpg`, IMAGE_OPTIONS)).toBe(
      '/cache/output.webp',
    );
    expect(Image.loadAsync.mock.lastCall[1]).toEqual({ maxWidth: 1920, maxHeight: 1920 });
    expect(bitmap.saveAsync).toHaveBeenCalledWith({ compress: 0.7, format: 'webp' });
  });

  it('decodes from a new URI each time, so that no cache applies', async () => {
    await adapter.encodeImage(`${basePath}/a.jpg`, IMAGE_OPTIONS);
    await adapter.encodeImage(`${basePath}/a.jpg`, IMAGE_OPTIONS);

    expect(new Set(Image.loadAsync.mock.calls.map(([{ uri }]) => uri)).size).toBe(2);
  });

  it('releases its bitmaps when saving fails', async () => {
    bitmap.saveAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(adapter.encodeImage(`${basePath}/a.jpg`, IMAGE_OPTIONS)).rejects.toThrow('ENOSPC');

    expect(decodedImage.release).toHaveBeenCalled();
    expect(bitmap.release).toHaveBeenCalled();
  });
});

describe('encodeVideo', () => {
  it('encodes an ordinary path in place, with manual settings', async () => {
    await encodeVideo('a b.mp4');

    const [uri, options] = Video.compress.mock.lastCall;
    expect(uri).toBe(`file://${basePath}/a%20b.mp4`);
    expect(options).toMatchObject({
      compressionMethod: 'manual',
      maxSize: 1280,
      bitrate: 2_500_000,
    });
  });

  it('reaches the chosen file although the library decodes its path twice', async () => {
    let content;
    Video.compress.mockImplementation(async (uri) => {
      content = fs.readFileSync(decodeURIComponent(toFilePath(uri)), 'utf8');
      return 'file:///cache/output.mp4';
    });

    await encodeVideo('a%20b.mp4');

    expect(content).toBe('chosen');
  });

  it('cancels and rejects when the signal is aborted', async () => {
    expect((await abortPendingEncoding()).message).toMatch('aborted');
    expect(Video.cancelCompression).toHaveBeenCalledWith('job-1');
  });

  it('cancels again if the encoder started after the abort', async () => {
    await abortPendingEncoding();
    const reportProgress = Video.compress.mock.lastCall[2];

    reportProgress(0.01);

    expect(Video.cancelCompression).toHaveBeenCalledTimes(2);
  });
});

describe('probing', () => {
  it('returns the dimensions of the decoded bitmap', async () => {
    expect(await adapter.decodeImage('/cache/a.jpg')).toEqual({ width: 40, height: 30 });
  });

  it('converts the duration of a video to milliseconds', async () => {
    getVideoMetaData.mockResolvedValue({ width: 64, height: 36, duration: 2.5 });

    expect(await adapter.probeVideo('/a.mp4')).toEqual({ width: 64, height: 36, durationMs: 2500 });
  });
});
