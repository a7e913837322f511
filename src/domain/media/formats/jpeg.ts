import {
  type Block,
  concatBytes,
  createView,
  encodeLatin1,
  filterBlockContents,
  getBlockContent,
  hasPrefix,
} from './bytes';
import { EXIF_HEADER, findExif, hasExifHeader, orientDimensions } from './exif';
import type { ImageContainer } from './imageContainer';
import { listSamsungFields, type MetadataBlocks } from './metadataBlocks';
import { reportError } from '../../../utils/errors';

const MARKER_PREFIX = 0xff;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const APP1 = 0xe1;
const SEGMENT_TYPES: Record<number, string | undefined> = {
  0xc0: 'frame',
  0xc1: 'frame',
  0xc2: 'frame',
  0xdb: 'quantizer',
};
/** An application segment starts with an identifier of its content. */
const APPLICATION_SEGMENTS = [
  { type: 'xmp', identifier: 'http://ns.adobe.com/xap/1.0/' },
  { type: 'extendedXmp', identifier: 'http://ns.adobe.com/xmp/extension/' },
  { type: 'gainMap', identifier: 'urn:iso:std:iso:ts:21496' },
];
/** The identifier, a GUID, the length of the whole packet and the offset of this part. */
const EXTENDED_XMP_HEADER_BYTES = 75;
const START_OF_IMAGE = '\xff\xd8';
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

function getSegmentType(marker: number, content: Uint8Array): string {
  if (marker === APP1 && hasExifHeader(content)) {
    return 'exif';
  }
  return (
    SEGMENT_TYPES[marker] ??
    APPLICATION_SEGMENTS.find(({ identifier }) => hasPrefix(content, identifier))?.type ??
    'other'
  );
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
    segments.push({ type: getSegmentType(marker, content), content });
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

function locateMetadata(segments: Block[], trailerParts: Uint8Array[]): MetadataBlocks {
  const extendedXmpParts = filterBlockContents(segments, 'extendedXmp').map((content) =>
    content.subarray(EXTENDED_XMP_HEADER_BYTES),
  );
  return {
    fieldNames: [
      ...segments.map(({ type }) => `segment:${type}`),
      ...trailerParts.flatMap(listSamsungFields),
    ],
    xmpPackets: [
      ...filterBlockContents(segments, 'xmp'),
      ...(extendedXmpParts.length > 0 ? [concatBytes(...extendedXmpParts)] : []),
    ],
    trailerParts,
  };
}

/** Reads an image in the trailer of a JPEG. Returns null if `bytes` are not a JPEG. */
export function locateAttachedJpegMetadata(bytes: Uint8Array): MetadataBlocks | null {
  try {
    return hasPrefix(bytes, START_OF_IMAGE)
      ? locateMetadata(listSegments(bytes).segments, [])
      : null;
  } catch (error) {
    reportError('parseAttachedJpeg', error);
    return null;
  }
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
    format: 'jpeg',
    hasAlpha: false,
    exif,
    metadataBlocks: locateMetadata(segments, [bytes.subarray(endOffset)]),
    dataRanges: [{ offsetBytes: scanOffset, lengthBytes: endOffset - scanOffset }],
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
