import {
  type Block,
  concatBytes,
  createView,
  encodeLatin1,
  filterBlockContents,
  findBlockContent,
  getBlockContent,
  getBlockSpan,
  readLatin1,
} from './bytes';
import { findExif, orientDimensions } from './exif';
import {
  type ImageContainer,
  LOSSLESS_EFFICIENCY,
  MODERN_CODEC_EFFICIENCY,
} from './imageContainer';
import { MediaError } from '../mediaError';

const FILE_HEADER_BYTES = 12;
const DATA_CHUNK_TYPES = ['ALPH', 'VP8 ', 'VP8L'];
const DIMENSION_MASK = 0x3fff;
const ALPHA_FLAG = 0x10;
const EXIF_FLAG = 0x08;

function listChunks(bytes: Uint8Array): { chunks: Block[]; endOffset: number } {
  const view = createView(bytes);
  const endOffset = 8 + view.getUint32(4, true);
  const chunks: Block[] = [];
  for (let offset = FILE_HEADER_BYTES; offset < endOffset;) {
    const contentEnd = offset + 8 + view.getUint32(offset + 4, true);
    if (bytes[offset] === 0 || contentEnd > bytes.length) {
      throw new Error(`The WebP file has no whole chunk at offset ${offset}`);
    }
    const content = bytes.subarray(offset + 8, contentEnd);
    chunks.push({ type: readLatin1(bytes, offset, 4), content });
    offset = contentEnd + (content.length % 2);
  }
  return { chunks, endOffset };
}

function parseFrameHeader(chunks: Block[]) {
  const losslessFrame = findBlockContent(chunks, 'VP8L');
  if (losslessFrame) {
    const bits = createView(losslessFrame).getUint32(1, true);
    return {
      width: (bits & DIMENSION_MASK) + 1,
      height: ((bits >>> 14) & DIMENSION_MASK) + 1,
      hasAlpha: ((bits >>> 28) & 1) === 1,
      codingEfficiency: LOSSLESS_EFFICIENCY,
    };
  }
  const lossyFrame = createView(getBlockContent(chunks, 'VP8 '));
  return {
    width: lossyFrame.getUint16(6, true) & DIMENSION_MASK,
    height: lossyFrame.getUint16(8, true) & DIMENSION_MASK,
    hasAlpha: chunks.some(({ type }) => type === 'ALPH'),
    codingEfficiency: MODERN_CODEC_EFFICIENCY,
  };
}

export function parseWebp(bytes: Uint8Array): ImageContainer {
  const { chunks, endOffset } = listChunks(bytes);
  if (findBlockContent(chunks, 'ANIM')) {
    throw new MediaError('animated');
  }
  const frame = parseFrameHeader(chunks);
  const exif = findExif(chunks, 'EXIF');
  const dataChunks = chunks.filter(({ type }) => DATA_CHUNK_TYPES.includes(type));
  return {
    ...frame,
    ...orientDimensions(frame, exif),
    format: 'webp',
    exif,
    metadataBlocks: {
      fieldNames: [],
      xmpPackets: filterBlockContents(chunks, 'XMP '),
      trailerParts: [bytes.subarray(endOffset)],
    },
    dataRanges: [getBlockSpan(bytes, dataChunks)],
  };
}

function encodeChunk({ type, content }: Block): Uint8Array {
  const padding = new Uint8Array(content.length % 2);
  const chunk = concatBytes(encodeLatin1(type), new Uint8Array(4), content, padding);
  createView(chunk).setUint32(4, content.length, true);
  return chunk;
}

function encodeUint24(value: number): number[] {
  return [value & 0xff, (value >>> 8) & 0xff, value >>> 16];
}

/** Only the extended format, which starts with a `VP8X` chunk, can hold EXIF. */
export function addExifToWebp(bytes: Uint8Array, exif: Uint8Array): Uint8Array {
  const { chunks } = listChunks(bytes);
  const { width, height, hasAlpha } = parseFrameHeader(chunks);
  const flags = findBlockContent(chunks, 'VP8X')?.[0] ?? (hasAlpha ? ALPHA_FLAG : 0);
  const canvasSize = [...encodeUint24(width - 1), ...encodeUint24(height - 1)];
  const outputChunks = [
    { type: 'VP8X', content: concatBytes([flags | EXIF_FLAG, 0, 0, 0], canvasSize) },
    ...chunks.filter(({ type }) => type !== 'VP8X'),
    { type: 'EXIF', content: exif },
  ];
  const content = concatBytes(encodeLatin1('WEBP'), ...outputChunks.map(encodeChunk));
  return encodeChunk({ type: 'RIFF', content });
}
