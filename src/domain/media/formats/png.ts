import {
  type Block,
  createView,
  filterBlockContents,
  findBlockContent,
  getBlockContent,
  getBlockSpan,
  hasPrefix,
  readLatin1,
} from './bytes';
import { findExif, orientDimensions } from './exif';
import { type ImageContainer, LOSSLESS_EFFICIENCY } from './imageContainer';
import { getTransferField } from './metadataBlocks';
import { MediaError } from '../mediaError';

const SIGNATURE_BYTES = 8;
const CHECKSUM_BYTES = 4;
const ALPHA_COLOR_TYPES = [4, 6];
const XMP_KEYWORD = 'XML:com.adobe.xmp';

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
    format: 'png',
    hasAlpha:
      ALPHA_COLOR_TYPES.includes(header.getUint8(9)) || chunks.some(({ type }) => type === 'tRNS'),
    exif,
    metadataBlocks: {
      fieldNames: filterBlockContents(chunks, 'cICP').map((content) =>
        getTransferField(content[1]),
      ),
      xmpPackets: chunks
        .map(({ content }) => content)
        .filter((content) => hasPrefix(content, XMP_KEYWORD)),
      trailerParts: [bytes.subarray(endOffset)],
    },
    dataRanges: [getBlockSpan(bytes, dataChunks)],
    codingEfficiency: LOSSLESS_EFFICIENCY,
  };
}
