import {
  type Block,
  createView,
  findBlockContent,
  getBlockContent,
  getBlockSpan,
  readLatin1,
  readMetadataText,
} from './bytes';
import { findExif, orientDimensions } from './exif';
import { type ImageContainer, LOSSLESS_EFFICIENCY } from './imageContainer';
import { MediaError } from '../mediaError';

const SIGNATURE_BYTES = 8;
const CHECKSUM_BYTES = 4;
const ALPHA_COLOR_TYPES = [4, 6];

function listChunks(bytes: Uint8Array): { chunks: Block[]; endOffset: number } {
  const view = createView(bytes);
  const chunks: Block[] = [];
  let offset = SIGNATURE_BYTES;
  let type = '';
  while (type !== 'IEND') {
    type = readLatin1(bytes, offset + 4, 4);
    if (!/^[a-z]{4}$/i.test(type)) {
      throw new Error(`The PNG file has no chunk at offset ${offset}`);
    }
    const contentEnd = offset + 8 + view.getUint32(offset);
    chunks.push({ type, content: bytes.subarray(offset + 8, contentEnd) });
    offset = contentEnd + CHECKSUM_BYTES;
  }
  return { chunks, endOffset: offset };
}

export function parsePng(bytes: Uint8Array): ImageContainer {
  const { chunks, endOffset } = listChunks(bytes);
  if (findBlockContent(chunks, 'acTL')) {
    throw new MediaError('animated');
  }
  const header = createView(getBlockContent(chunks, 'IHDR'));
  const exif = findExif(chunks, 'eXIf');
  const dataChunks = chunks.filter(({ type }) => type === 'IDAT');
  return {
    ...orientDimensions({ width: header.getUint32(0), height: header.getUint32(4) }, exif),
    hasAlpha:
      ALPHA_COLOR_TYPES.includes(header.getUint8(9)) || chunks.some(({ type }) => type === 'tRNS'),
    exif,
    metadataText: readMetadataText(chunks.filter(({ type }) => type !== 'IDAT')),
    dataRanges: [getBlockSpan(bytes, dataChunks)],
    trailerBytes: bytes.length - endOffset,
    codingEfficiency: LOSSLESS_EFFICIENCY,
  };
}
