import { type Block, createView, readLatin1 } from './bytes';
import { MB } from '../../../utils/units';

/** What the parser of each format locates for `readMetadata.ts`. */
export interface MetadataBlocks {
  /** What the container's own structure states, such as `box:dvcC` or `transfer:HLG`. */
  fieldNames: string[];
  xmpPackets: Uint8Array[];
  /** What a camera appended after the image or video. */
  trailerParts: Uint8Array[];
}

/** A longer part of a trailer counts as data, and is not searched. */
export const MAX_PADDING_BYTES = MB;

/** The HDR transfer characteristics of ITU-T H.273. */
const TRANSFER_NAMES: Record<number, string | undefined> = { 16: 'PQ', 18: 'HLG' };
const CODED_COLOR_TYPES = ['nclx', 'nclc'];
const SEF_FOOTER_BYTES = 8;
const SEF_HEADER_BYTES = 12;
const SEF_ENTRY_BYTES = 12;
const SEF_NAME_OFFSET = 8;
const MAX_SEF_NAME_BYTES = 64;

export function getTransferField(transferCharacteristics: number): string {
  return `transfer:${TRANSFER_NAMES[transferCharacteristics] ?? transferCharacteristics}`;
}

/** Names the properties of a HEIF image, or the boxes in the sample entry of a video. */
export function listPropertyFields(boxes: Block[]): string[] {
  return boxes.map(({ type, content }) =>
    type === 'colr' && CODED_COLOR_TYPES.includes(readLatin1(content, 0, 4))
      ? getTransferField(content[7])
      : `box:${type}`,
  );
}

/**
 * Names the blocks of a Samsung (SEF) trailer. It ends with a directory that gives the distance
 * back to each block, the length of that directory, and `SEFT`.
 */
export function listSamsungFields(trailer: Uint8Array): string[] {
  const footerOffset = trailer.length - SEF_FOOTER_BYTES;
  if (footerOffset < 0 || readLatin1(trailer, footerOffset + 4, 4) !== 'SEFT') {
    return [];
  }
  const view = createView(trailer);
  const directoryOffset = footerOffset - view.getUint16(footerOffset, true);
  if (directoryOffset < 0) {
    return [];
  }
  const fieldNames: string[] = [];
  let entryOffset = directoryOffset + SEF_HEADER_BYTES;
  for (; entryOffset + SEF_ENTRY_BYTES <= footerOffset; entryOffset += SEF_ENTRY_BYTES) {
    const blockOffset = directoryOffset - view.getUint32(entryOffset + 4, true);
    if (blockOffset >= 0) {
      const nameBytes = Math.min(view.getUint32(blockOffset + 4, true), MAX_SEF_NAME_BYTES);
      fieldNames.push(`samsung:${readLatin1(trailer, blockOffset + SEF_NAME_OFFSET, nameBytes)}`);
    }
  }
  return fieldNames;
}
