import fs from 'node:fs';

import { Image } from 'expo-image';

import { createMediaFilesAdapter } from './mediaFilesAdapter';
import { setCachePath } from '../../test/support/nodeExpoFileSystem';
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory';

jest.mock('expo-file-system', () => jest.requireActual('../../test/support/nodeExpoFileSystem'));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

const ENCODER_FILES = [
  'cache/partial.mp4',
  'cache/ImageManipulator/a.jpg',
  'cache/temporary/compression/a.jpg',
];
const PICKED_FILES = ['cache/ImagePicker/1.picked/a.jpg', 'cache/ImagePicker/2.picked/a.jpg'];
const OTHER_TOOL_FILES = ['cache/temporary/tone.wav'];
const TEMPORARY_FILES = [...ENCODER_FILES, ...OTHER_TOOL_FILES];
const ALL_FILES = [
  ...TEMPORARY_FILES,
  ...PICKED_FILES,
  'cache/ExponentAsset-1.ttf',
  'storage/a #1.mp4',
];

const adapter = createMediaFilesAdapter();
let basePath;

const listDeletedFiles = () => ALL_FILES.filter((path) => !fs.existsSync(`${basePath}/${path}`));

beforeEach(() => {
  jest.clearAllMocks();
  basePath = createTemporaryDirectory(Object.fromEntries(ALL_FILES.map((path) => [path, 'abcd'])));
  setCachePath(`${basePath}/cache`);
});

describe('mediaFilesAdapter', () => {
  it('reads a range of a file with URI syntax in its name', async () => {
    expect(String(await adapter.readRange(`${basePath}/storage/a #1.mp4`, 1, 2))).toBe('bc');
  });

  it('overwrites a range of a temporary file', async () => {
    await adapter.writeRange(`${basePath}/cache/partial.mp4`, 1, Buffer.from('XY'));

    expect(fs.readFileSync(`${basePath}/cache/partial.mp4`, 'utf8')).toBe('aXYd');
  });

  it('refuses to write outside the cache', async () => {
    const writing = adapter.writeRange(`${basePath}/storage/a #1.mp4`, 0, Buffer.from('X'));

    await expect(writing).rejects.toThrow('must be in the cache directory');
  });

  it("deletes only the encoders' files after a job", async () => {
    await adapter.deleteEncoderFiles();

    expect(listDeletedFiles()).toEqual(ENCODER_FILES);
  });

  it("clears the decoder's disk cache after a job", async () => {
    await adapter.deleteEncoderFiles();

    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  it('deletes the picked files that are not kept', async () => {
    await adapter.deletePickedFiles([`${basePath}/${PICKED_FILES[0]}`]);

    expect(listDeletedFiles()).toEqual([PICKED_FILES[1]]);
  });

  it("deletes every tool's temporary files at launch, and nothing else", async () => {
    await adapter.deleteAllTemporaryFiles();

    expect(listDeletedFiles()).toEqual(TEMPORARY_FILES);
  });
});
