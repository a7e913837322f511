import { createReader, type ExpandedTags } from 'exifreader/core';
import { jpeg, png, tiff } from 'exifreader/formats';
import { iptc, mpf } from 'exifreader/groups';
import { DateTimeOriginal, GPSLatitude } from 'exifreader/tags/exif';

import type { ImageContainer } from './formats/imageContainer';
import { locateAttachedJpegMetadata } from './formats/jpeg';
import { MAX_PADDING_BYTES, type MetadataBlocks } from './formats/metadataBlocks';
import { listXmpFields } from './formats/xmp';
import { createErrorHandler } from '../../utils/errors';
import { KB } from '../../utils/units';

export interface MediaMetadata {
  /** Each field of the file as `group:name`, such as `dc:title`, `iptc:Keywords` or `box:dvcC`. */
  fieldNames: ReadonlySet<string>;
  /** True if a block could not be parsed, so that `fieldNames` may be incomplete. */
  hasUnreadBlock: boolean;
  /** True if the MPF index of a JPEG lists a second image that is not a thumbnail. */
  hasAuxiliaryImage: boolean;
  /** True if the trailer holds more than MPF images, padding and a short index. */
  hasTrailerData: boolean;
}

/** Many cameras append a short index to every file. A clip or a second image is longer. */
const MAX_TRAILER_INDEX_BYTES = 10 * KB;
/** The upper byte of an MPF image type. The lower two give the size of the thumbnail. */
const MPF_THUMBNAIL_CLASS = 0x01;

const tagReader = createReader({
  formats: [jpeg, png, tiff],
  groups: [iptc, mpf],
  tags: [DateTimeOriginal, GPSLatitude],
  // Hermes has no DecompressionStream, and the keyword of a PNG text chunk is never compressed.
  decompress: { deflate: async () => new ArrayBuffer(0) },
});

function hasTrailerData(trailerParts: Uint8Array[]): boolean {
  if (trailerParts.some((part) => part.length > MAX_PADDING_BYTES)) {
    return true;
  }
  let dataBytes = 0;
  for (const part of trailerParts) {
    dataBytes += part.filter((byte) => byte !== 0x00 && byte !== 0xff).length;
  }
  return dataBytes > MAX_TRAILER_INDEX_BYTES;
}

export function readMetadata(blocks: MetadataBlocks): MediaMetadata {
  const xmpFields = blocks.xmpPackets.map(listXmpFields);
  return {
    fieldNames: new Set([...blocks.fieldNames, ...xmpFields.flatMap((names) => names ?? [])]),
    hasUnreadBlock: xmpFields.includes(null),
    hasAuxiliaryImage: false,
    hasTrailerData: hasTrailerData(blocks.trailerParts),
  };
}

function listTagFields(groupName: string, tags: object = {}): string[] {
  return Object.keys(tags).map((tagName) => `${groupName}:${tagName}`);
}

/** Resolves to null if `bytes` cannot be parsed. */
function readTags(bytes: Uint8Array): Promise<ExpandedTags | null> {
  return tagReader.load(bytes).catch(createErrorHandler('readTags', null));
}

/** Splits the trailer of a JPEG into the images of its MPF index and the parts around them. */
function splitTrailer(bytes: Uint8Array, trailer: Uint8Array, mpfTags: ExpandedTags['mpf']) {
  const images: (MetadataBlocks & { isThumbnail: boolean })[] = [];
  const trailerParts: Uint8Array[] = [];
  let partOffset = bytes.length - trailer.length;
  for (const { ImageOffset, ImageSize, ImageType } of mpfTags?.Images ?? []) {
    const endOffset = ImageOffset.value + ImageSize.value;
    // The index also lists the main image, and an editor can leave it with stale offsets.
    const isInTrailer = ImageOffset.value >= partOffset && ImageOffset.value < bytes.length;
    const blocks =
      isInTrailer && locateAttachedJpegMetadata(bytes.subarray(ImageOffset.value, endOffset));
    if (blocks) {
      images.push({ ...blocks, isThumbnail: ImageType.value >>> 16 === MPF_THUMBNAIL_CLASS });
      trailerParts.push(bytes.subarray(partOffset, ImageOffset.value));
      partOffset = endOffset;
    }
  }
  return { images, trailerParts: [...trailerParts, bytes.subarray(partOffset)] };
}

export async function readImageMetadata(
  bytes: Uint8Array,
  { format, exif, metadataBlocks }: ImageContainer,
): Promise<MediaMetadata> {
  // Only these two formats hold IPTC, MPF or text chunks.
  const tags = format === 'jpeg' || format === 'png' ? await readTags(bytes) : {};
  const copiedTags = exif && (await readTags(exif));
  const { images, trailerParts } = tags?.mpf
    ? splitTrailer(bytes, metadataBlocks.trailerParts[0], tags.mpf)
    : { images: [], trailerParts: metadataBlocks.trailerParts };
  // An iPhone announces its gain map only in the metadata of that second image.
  const allBlocks = [metadataBlocks, ...images];

  const metadata = readMetadata({
    fieldNames: [
      ...allBlocks.flatMap((blocks) => blocks.fieldNames),
      ...listTagFields('iptc', tags?.iptc),
      ...listTagFields('png', tags?.png),
      ...listTagFields('exif', tags?.exif),
      ...listTagFields('copiedExif', copiedTags?.exif),
    ],
    xmpPackets: allBlocks.flatMap((blocks) => blocks.xmpPackets),
    trailerParts,
  });
  return {
    ...metadata,
    hasUnreadBlock: metadata.hasUnreadBlock || tags === null,
    hasAuxiliaryImage: images.some((image) => !image.isThumbnail),
  };
}
