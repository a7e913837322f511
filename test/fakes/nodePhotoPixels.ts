import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import type { PhotoPixelsPort, PixelRequest } from '../../src/ports/photoPixels';

const EXIF_TIME_PATTERN = /[12]\d{3}:\d\d:\d\d \d\d:\d\d:\d\d/g;

/** The capture time is the earliest of the times that an EXIF block holds. */
function findCaptureTime(exif: Buffer | undefined): string | null {
  return exif?.toString('latin1').match(EXIF_TIME_PATTERN)?.sort()[0] ?? null;
}

async function decodeSquares(bytes: Buffer, { lumaEdge, colorEdge }: PixelRequest) {
  const { data, info } = await sharp(bytes, { failOn: 'error' })
    .autoOrient()
    .flatten()
    // Enlarging shifts the picture by half a pixel, which would keep a small copy from matching.
    .resize(lumaEdge, lumaEdge, { fit: 'fill', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const resizeTo = (edge: number) => sharp(data, { raw: info }).resize(edge, edge, { fit: 'fill' });
  const [luma, rgb] = await Promise.all([
    resizeTo(lumaEdge).greyscale().raw().toBuffer(),
    resizeTo(colorEdge).raw().toBuffer(),
  ]);
  return { luma, rgb };
}

/** `PhotoPixelsPort` on real files, with sharp as the decoder. */
export const nodePhotoPixels: PhotoPixelsPort = {
  async readPixels(path, request) {
    const bytes = await readFile(path);
    const metadata = await Promise.resolve()
      .then(() => sharp(bytes, { limitInputPixels: false }).metadata())
      .catch(() => null);
    if (!metadata) {
      return null;
    }
    const pixelCount = metadata.width * metadata.height;
    if (pixelCount > request.maxPixelCount) {
      throw new RangeError(
        `pixelCount must be at most ${request.maxPixelCount}, got ${pixelCount}`,
      );
    }
    const squares = await decodeSquares(bytes, request).catch(() => null);
    const captureTime = findCaptureTime(metadata.exif);
    return squares && { ...metadata.autoOrient, ...squares, captureTime };
  },
};
