import { createPhotoPixelsAdapter } from './photoPixelsAdapter';
import { photosModule } from '../../modules/sparebyte/src/PhotosModule';

jest.mock('../../modules/sparebyte/src/PhotosModule', () => ({
  photosModule: { decodePhoto: jest.fn(), readExifTag: jest.fn() },
}));

const PATH = '/root/a #1.jpg';
const REQUEST = { lumaEdge: 2, colorEdge: 1, maxPixelCount: 1000 };
const PIXELS = { width: 30, height: 20, luma: new Uint8Array(4), rgb: new Uint8Array(3) };

const adapter = createPhotoPixelsAdapter();

describe('photoPixelsAdapter', () => {
  beforeEach(() => {
    photosModule.decodePhoto.mockResolvedValue(PIXELS);
    photosModule.readExifTag.mockImplementation(async (_path, tag) =>
      tag === 'DateTimeOriginal' ? '2026:01:31 18:05:59' : null,
    );
  });

  it('decodes the unencoded path at the requested sizes', async () => {
    await adapter.readPixels(PATH, REQUEST);

    expect(photosModule.decodePhoto).toHaveBeenCalledWith(PATH, 2, 1, 1000);
  });

  it('adds the capture time to the pixels', async () => {
    const expectedPixels = { ...PIXELS, captureTime: '2026:01:31 18:05:59' };

    expect(await adapter.readPixels(PATH, REQUEST)).toEqual(expectedPixels);
  });

  it('resolves to null for content that does not decode', async () => {
    photosModule.decodePhoto.mockResolvedValue(null);

    expect(await adapter.readPixels(PATH, REQUEST)).toBeNull();
  });

  it('rejects if the file becomes unreadable before its capture time is read', async () => {
    photosModule.readExifTag.mockRejectedValue({ code: 'EIO' });

    await expect(adapter.readPixels(PATH, REQUEST)).rejects.toEqual({ code: 'EIO' });
  });
});
