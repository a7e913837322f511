import {
  type Block,
  concatBytes,
  createView,
  encodeLatin1,
  getBlockContent,
  readMetadataText,
} from './bytes';
import { EXIF_HEADER, findExif, hasExifHeader, orientDimensions } from './exif';
import type { ImageContainer } from './imageContainer';

const MARKER_PREFIX = 0xff;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const APP1 = 0xe1;
const SEGMENT_TYPES: Record<number, string | undefined> = {
  0xc0: 'frame',
  0xc1: 'frame',
  0xc2: 'frame',
  0xdb: 'quantizer',
  [APP1]: 'metadata',
  0xe2: 'metadata',
  0xed: 'metadata',
};
const MAX_SEGMENT_BYTES = 0xffff;
const COEFFICIENT_COUNT = 64;

function sumNumbers(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/**
 * Returns the offset of the next marker, and skips padding as decoders do. Throws for a truncated
 * file, whose missing rows Android would decode as blank.
 */
function findMarker(bytes: Uint8Array, startOffset: number): number {
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  if (offset < 0) {
    throw new Error(`The JPEG file has no marker after offset ${startOffset}`);
  }
  while (bytes[offset + 1] === MARKER_PREFIX) {
    offset += 1;
  }
  return offset;
}

/** Lists the segments that precede the first scan. */
function listSegments(bytes: Uint8Array): { segments: Block[]; scanOffset: number } {
  const view = createView(bytes);
  const segments: Block[] = [];
  let offset = findMarker(bytes, 2);
  while (bytes[offset + 1] !== START_OF_SCAN) {
    const marker = bytes[offset + 1];
    const endOffset = offset + 2 + view.getUint16(offset + 2);
    const content = bytes.subarray(offset + 4, endOffset);
    const isExif = marker === APP1 && hasExifHeader(content);
    segments.push({ type: isExif ? 'exif' : (SEGMENT_TYPES[marker] ?? 'other'), content });
    offset = findMarker(bytes, endOffset);
  }
  return { segments, scanOffset: offset };
}

function findImageEnd(bytes: Uint8Array, scanOffset: number): number {
  let offset = scanOffset;
  while (bytes[offset + 1] !== END_OF_IMAGE) {
    offset = findMarker(bytes, offset + 2);
  }
  return offset + 2;
}

/** Returns 1 for grayscale, 1.5 for 4:2:0 and 3 for 4:4:4. */
function countSamplesPerPixel(frame: DataView): number {
  const blockCounts = Array.from({ length: frame.getUint8(5) }, (_, componentIndex) => {
    const samplingFactors = frame.getUint8(7 + 3 * componentIndex);
    return (samplingFactors >>> 4) * (samplingFactors & 0xf);
  });
  return sumNumbers(blockCounts) / blockCounts[0];
}

export function parseJpeg(bytes: Uint8Array): ImageContainer {
  const { segments, scanOffset } = listSegments(bytes);
  const endOffset = findImageEnd(bytes, scanOffset);
  const frame = createView(getBlockContent(segments, 'frame'));
  const exif = findExif(segments, 'exif');
  const lumaSteps = getBlockContent(segments, 'quantizer').subarray(1, 1 + COEFFICIENT_COUNT);
  const meanLumaStep = sumNumbers([...lumaSteps]) / COEFFICIENT_COUNT;
  return {
    ...orientDimensions({ width: frame.getUint16(3), height: frame.getUint16(1) }, exif),
    hasAlpha: false,
    exif,
    metadataText: readMetadataText([
      ...segments.filter(({ type }) => type === 'metadata'),
      { type: 'trailer', content: bytes.subarray(endOffset) },
    ]),
    dataRanges: [{ offsetBytes: scanOffset, lengthBytes: endOffset - scanOffset }],
    trailerBytes: bytes.length - endOffset,
    codingEfficiency: Math.sqrt(meanLumaStep / countSamplesPerPixel(frame)),
  };
}

/** Throws if `exif` does not fit in one segment. */
export function addExifToJpeg(bytes: Uint8Array, exif: Uint8Array): Uint8Array {
  const lengthBytes = 2 + EXIF_HEADER.length + exif.length;
  if (lengthBytes > MAX_SEGMENT_BYTES) {
    throw new RangeError(`lengthBytes must be at most ${MAX_SEGMENT_BYTES}, got ${lengthBytes}`);
  }
  const segment = concatBytes([MARKER_PREFIX, APP1, 0, 0], encodeLatin1(EXIF_HEADER), exif);
  createView(segment).setUint16(2, lengthBytes);
  return concatBytes(bytes.subarray(0, 2), segment, bytes.subarray(2));
}
