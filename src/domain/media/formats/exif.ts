import { type Block, createView, findBlockContent, readLatin1 } from './bytes';
import type { Dimensions } from '../../../ports/mediaCodec';
import { reportError } from '../../../utils/errors';

/** Starts the EXIF segment of a JPEG. Some writers also put it in PNG and WebP files. */
export const EXIF_HEADER = 'Exif\0\0';

const TAGS = {
  imageWidth: 0x0100,
  imageHeight: 0x0101,
  orientation: 0x0112,
  thumbnailOffset: 0x0201,
  thumbnailLength: 0x0202,
  exifDirectory: 0x8769,
  pixelWidth: 0xa002,
  pixelHeight: 0xa003,
};
const SHORT_TYPE = 3;
const ENTRY_BYTES = 12;
const UPRIGHT_ORIENTATION = 1;
const TRANSPOSING_ORIENTATIONS = [5, 6, 7, 8];

/** Gives access to the integer tags of one TIFF directory, by default the first. */
function openDirectory(exif: Uint8Array, directoryOffset?: number) {
  const view = createView(exif);
  const isLittleEndian = readLatin1(exif, 0, 2) === 'II';
  const startOffset = directoryOffset ?? view.getUint32(4, isLittleEndian);
  const entryCount = view.getUint16(startOffset, isLittleEndian);
  const linkOffset = startOffset + 2 + entryCount * ENTRY_BYTES;

  function findField(tag: number) {
    for (let offset = startOffset + 2; offset < linkOffset; offset += ENTRY_BYTES) {
      if (view.getUint16(offset, isLittleEndian) === tag) {
        const isShort = view.getUint16(offset + 2, isLittleEndian) === SHORT_TYPE;
        return { valueOffset: offset + 8, isShort };
      }
    }
    return undefined;
  }

  return {
    /** Returns 0 for an absent tag. */
    readTag(tag: number): number {
      const field = findField(tag);
      if (field?.isShort) {
        return view.getUint16(field.valueOffset, isLittleEndian);
      }
      return field ? view.getUint32(field.valueOffset, isLittleEndian) : 0;
    },
    /** Does nothing for an absent tag. */
    updateTag(tag: number, value: number): void {
      const field = findField(tag);
      if (field?.isShort) {
        view.setUint16(field.valueOffset, value, isLittleEndian);
      } else if (field) {
        view.setUint32(field.valueOffset, value, isLittleEndian);
      }
    },
    /** Returns the offset of the directory that followed, or 0 if there was none. */
    unlinkNextDirectory(): number {
      const nextOffset = view.getUint32(linkOffset, isLittleEndian);
      view.setUint32(linkOffset, 0);
      return nextOffset;
    },
  };
}

/** Returns 0 if `exif` is absent or malformed: decoders ignore a malformed block, too. */
function readExifTag(exif: Uint8Array | undefined, tag: number): number {
  try {
    return exif ? openDirectory(exif).readTag(tag) : 0;
  } catch (error) {
    reportError('readExifTag', error);
    return 0;
  }
}

/** Returns the TIFF structure in the block of `type`, without any `EXIF_HEADER` before it. */
export function findExif(blocks: Block[], type: string): Uint8Array | undefined {
  const content = findBlockContent(blocks, type);
  return content && hasExifHeader(content) ? content.subarray(EXIF_HEADER.length) : content;
}

export function hasExifHeader(content: Uint8Array): boolean {
  return readLatin1(content, 0, 4) === 'Exif';
}

export function orientDimensions(stored: Dimensions, exif: Uint8Array | undefined): Dimensions {
  const isTransposed = TRANSPOSING_ORIENTATIONS.includes(readExifTag(exif, TAGS.orientation));
  return isTransposed ? { width: stored.height, height: stored.width } : stored;
}

/**
 * Returns the EXIF block for an upright copy. Values change in place, so every other tag survives,
 * maker notes included. The thumbnail is dropped, because it is not upright.
 */
export function createOutputExif(sourceExif: Uint8Array, output: Dimensions): Uint8Array {
  const exif = Uint8Array.from(sourceExif);
  const mainDirectory = openDirectory(exif);
  mainDirectory.updateTag(TAGS.orientation, UPRIGHT_ORIENTATION);
  mainDirectory.updateTag(TAGS.imageWidth, output.width);
  mainDirectory.updateTag(TAGS.imageHeight, output.height);

  const exifDirectoryOffset = mainDirectory.readTag(TAGS.exifDirectory);
  if (exifDirectoryOffset !== 0) {
    const exifDirectory = openDirectory(exif, exifDirectoryOffset);
    exifDirectory.updateTag(TAGS.pixelWidth, output.width);
    exifDirectory.updateTag(TAGS.pixelHeight, output.height);
  }

  const thumbnailDirectoryOffset = mainDirectory.unlinkNextDirectory();
  if (thumbnailDirectoryOffset === 0 || thumbnailDirectoryOffset >= exif.length) {
    return exif;
  }
  const thumbnailDirectory = openDirectory(exif, thumbnailDirectoryOffset);
  const thumbnailOffset = thumbnailDirectory.readTag(TAGS.thumbnailOffset);
  const thumbnailEnd = thumbnailOffset + thumbnailDirectory.readTag(TAGS.thumbnailLength);
  return thumbnailEnd === exif.length ? exif.subarray(0, thumbnailOffset) : exif;
}
