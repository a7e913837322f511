import { type FineDetail, measureFineDetail } from './fineDetail';
import { getEdge, halveImage } from './squareImage';
import type { Dimensions } from '../../ports/mediaCodec';
import type { PhotoPixels, PixelRequest } from '../../ports/photoPixels';

// Stored fingerprints depend on this file and fineDetail.ts, so a change to either needs a
// migration that empties their table.
export const PIXEL_REQUEST: PixelRequest = {
  lumaEdge: 384,
  colorEdge: 64,
  maxPixelCount: 210_000_000,
};
export const CHROMA_EDGE = 4;
/** A wall or a lens cap stays below 0.6, and a clear sky with one thin cloud is at about 2. */
const MIN_CURVATURE = 1.5;
/** A camera photo may show a sign or a watermark. Any other image may be a screenshot. */
const MAX_TEXT_LENGTHS = { cameraPhoto: 7, otherImage: 2, texture: 12 };
/** Foliage or brickwork can form short lines by chance, but they hold less of the detail. */
const MIN_TEXT_FRACTION = 0.035;
/** Sensor noise keeps a photo below this, unless that much of it is clipped. */
const MIN_BACKGROUND_FRACTION = 0.5;
const EXIF_TIME_PATTERN = /^([12]\d{3}):(\d\d):(\d\d) (\d\d):(\d\d):(\d\d)/;

export interface Fingerprint extends Dimensions {
  /** From EXIF. */
  captureMs: number | null;
  /** Comparable only between photos of one scene. */
  sharpness: number;
  /** Luma at 32 × 32. */
  thumbnail: Uint8Array;
  /** Luma at 8 × 8. */
  coarseThumbnail: Uint8Array;
  /** The shares of red and of blue at 4 × 4, which exposure hardly changes. */
  chroma: Uint8Array;
}

/** A thumbnail cannot tell two pages of text apart, and two blank frames show no common subject. */
export type Incomparable = 'text' | 'blank';

/** EXIF has no time zone, so this assumes the phone's. */
function parseCaptureTime(captureTime: string | null): number | null {
  const fields = captureTime?.match(EXIF_TIME_PATTERN)?.slice(1).map(Number);
  if (!fields) {
    return null;
  }
  const [year, month, day, hours, minutes, seconds] = fields;
  return new Date(year, month - 1, day, hours, minutes, seconds).getTime();
}

function getLuma(rgb: Uint8Array): Float32Array {
  return new Float32Array(rgb.length / 3).map(
    (_, index) => 0.3 * rgb[3 * index] + 0.59 * rgb[3 * index + 1] + 0.11 * rgb[3 * index + 2],
  );
}

function getChroma(rgb: Uint8Array): Uint8Array {
  const { colorEdge } = PIXEL_REQUEST;
  const cellEdge = colorEdge / CHROMA_EDGE;
  // Starting from a dark gray keeps noise from giving black a hue.
  const initialSum = 10 * cellEdge ** 2;
  const chroma: number[] = [];
  for (let top = 0; top < colorEdge; top += cellEdge) {
    for (let left = 0; left < colorEdge; left += cellEdge) {
      let [red, green, blue] = [initialSum, initialSum, initialSum];
      for (let y = top; y < top + cellEdge; y += 1) {
        for (let x = left; x < left + cellEdge; x += 1) {
          const offset = 3 * (y * colorEdge + x);
          red += rgb[offset];
          green += rgb[offset + 1];
          blue += rgb[offset + 2];
        }
      }
      chroma.push((255 * red) / (red + green + blue), (255 * blue) / (red + green + blue));
    }
  }
  return Uint8Array.from(chroma, Math.round);
}

/** Returns the mean squared slope, and the root mean square of the Laplacian. */
function measureStructure(image: Float32Array) {
  const edge = getEdge(image);
  let slopeEnergy = 0;
  let curvatureEnergy = 0;
  // Halving distorts the outermost pixels.
  for (let y = 2; y < edge - 2; y += 1) {
    for (let index = y * edge + 2; index < (y + 1) * edge - 2; index += 1) {
      const neighborSum =
        image[index - 1] + image[index + 1] + image[index - edge] + image[index + edge];
      curvatureEnergy += (4 * image[index] - neighborSum) ** 2;
      slopeEnergy += (image[index + 1] - image[index]) ** 2;
      slopeEnergy += (image[index + edge] - image[index]) ** 2;
    }
  }
  const pixelCount = (edge - 4) ** 2;
  return { contrast: slopeEnergy / pixelCount, curvature: Math.sqrt(curvatureEnergy / pixelCount) };
}

function isText(detail: FineDetail, isCameraPhoto: boolean): boolean {
  const { textLength, textFraction, backgroundFraction } = detail;
  if (backgroundFraction >= MIN_BACKGROUND_FRACTION) {
    // A screen can differ from another in a few digits, which form no line.
    return !isCameraPhoto || textLength > 0;
  }
  if (textFraction < MIN_TEXT_FRACTION) {
    return textLength > MAX_TEXT_LENGTHS.texture;
  }
  return textLength > MAX_TEXT_LENGTHS[isCameraPhoto ? 'cameraPhoto' : 'otherImage'];
}

export function createFingerprint(pixels: PhotoPixels): Fingerprint | Incomparable {
  const thumbnail = halveImage(getLuma(pixels.rgb));
  const { contrast, curvature } = measureStructure(thumbnail);
  if (curvature < MIN_CURVATURE) {
    return 'blank';
  }
  const captureMs = parseCaptureTime(pixels.captureTime);
  const detail = measureFineDetail(pixels.luma);
  if (isText(detail, captureMs !== null)) {
    return 'text';
  }
  return {
    width: pixels.width,
    height: pixels.height,
    captureMs,
    // Exposure scales both terms alike.
    sharpness: detail.energy / contrast,
    thumbnail: Uint8Array.from(thumbnail, Math.round),
    coarseThumbnail: Uint8Array.from(halveImage(halveImage(thumbnail)), Math.round),
    chroma: getChroma(pixels.rgb),
  };
}
