import {
  type Block,
  type ByteRange,
  concatBytes,
  createView,
  filterBlockContents,
  findBlockContent,
  getBlockContent,
  readLatin1,
} from './bytes';
import { type ImageContainer, MODERN_CODEC_EFFICIENCY } from './imageContainer';
import { createFieldReader, FULL_BOX_PREFIX_BYTES, listBoxes, listChildBoxes } from './isoBoxes';
import { listPropertyFields, listSamsungFields } from './metadataBlocks';
import type { Dimensions } from '../../../ports/mediaCodec';
import { MediaError } from '../mediaError';

const IMAGE_ITEM_TYPES = ['hvc1', 'av01', 'grid'];
const METADATA_ITEM_TYPES = ['Exif', 'mime'];
const IMAGE_BOX_TYPES = ['ftyp', 'meta', 'mdat', 'free'];
/** The URN in an `auxC` property starts with a codec or a vendor, and ends with the image's role. */
const AUXILIARY_ROLES = [
  { role: 'alpha', urnEndings: [':auxid:1', ':alpha'] },
  { role: 'depth', urnEndings: [':auxid:2', ':depth'] },
  { role: 'gainMap', urnEndings: [':hdrgainmap', ':21496:-1'] },
];
const IDAT_CONSTRUCTION_METHOD = 1;

/** Unlike `Array.from`, it allocates nothing for the `itemCount` that a corrupt file claims. */
function readList<Item>(itemCount: number, readItem: () => Item): Item[] {
  const items: Item[] = [];
  while (items.length < itemCount) {
    items.push(readItem());
  }
  return items;
}

/** Reads `iinf`, which gives the type of each item ID. */
function readItemTypes(metaBoxes: Block[]): Map<number, string> {
  const iinf = getBlockContent(metaBoxes, 'iinf');
  const entries = listBoxes(iinf.subarray(FULL_BOX_PREFIX_BYTES + (iinf[0] === 0 ? 2 : 4)));
  return new Map(
    entries.map(({ content }) => {
      const idBytes = content[0] < 3 ? 2 : 4;
      const itemType = readLatin1(content, FULL_BOX_PREFIX_BYTES + idBytes + 2, 4);
      return [createFieldReader(content)(idBytes), itemType];
    }),
  );
}

/** Reads `iloc`, which gives the ranges of `fileBytes` that hold each item. */
function listItems(fileBytes: Uint8Array, metaBoxes: Block[]) {
  const itemTypes = readItemTypes(metaBoxes);
  const iloc = getBlockContent(metaBoxes, 'iloc');
  const version = iloc[0];
  const readField = createFieldReader(iloc);
  const fieldSizes = readField(2);
  const [offsetSize, lengthSize, baseOffsetSize, indexSize] = [12, 8, 4, 0].map(
    (shift) => (fieldSizes >>> shift) & 0xf,
  );
  if (lengthSize === 0) {
    // Extents that take no bytes would never reach the end of the box, whatever count it claims.
    throw new Error('The HEIF file states no extent lengths');
  }
  const idBytes = version < 2 ? 2 : 4;

  return readList(readField(idBytes), () => {
    const id = readField(idBytes);
    const isInIdat = readField(version > 0 ? 2 : 0) === IDAT_CONSTRUCTION_METHOD;
    const origin = isInIdat ? getBlockContent(metaBoxes, 'idat') : fileBytes;
    readField(2); // data_reference_index
    const baseOffset = origin.byteOffset - fileBytes.byteOffset + readField(baseOffsetSize);
    const ranges = readList(readField(2), (): ByteRange => {
      readField(version > 0 ? indexSize : 0); // extent_index
      return {
        offsetBytes: baseOffset + readField(offsetSize),
        lengthBytes: readField(lengthSize),
      };
    });
    return { id, type: itemTypes.get(id) ?? '', ranges };
  });
}

/** Reads `iref`. Returns the IDs of tiles, thumbnails and other items that belong to an image. */
function listDependentItemIds(metaBoxes: Block[]): number[] {
  const iref = findBlockContent(metaBoxes, 'iref');
  if (!iref) {
    return [];
  }
  const idBytes = iref[0] === 0 ? 2 : 4;
  return listBoxes(iref.subarray(FULL_BOX_PREFIX_BYTES)).flatMap(({ type, content }) => {
    const readField = createFieldReader(content, 0);
    const sourceId = readField(idBytes);
    // A derived image refers to its parts. Every other reference points at the main image.
    return type === 'dimg' ? readList(readField(2), () => readField(idBytes)) : sourceId;
  });
}

/** Reads `ipma`, which assigns the property boxes of `ipco` to the items. */
function listPrimaryProperties(metaBoxes: Block[]): Block[] {
  const pitm = getBlockContent(metaBoxes, 'pitm');
  const primaryId = createFieldReader(pitm)(pitm[0] === 0 ? 2 : 4);
  const iprpBoxes = listChildBoxes(metaBoxes, 'iprp');
  const ipma = getBlockContent(iprpBoxes, 'ipma');
  const hasWideIndexes = (ipma[3] & 1) === 1;
  const readField = createFieldReader(ipma);

  const associations = readList(readField(4), () => ({
    itemId: readField(ipma[0] === 0 ? 2 : 4),
    oneBasedIndexes: readList(readField(1), () =>
      hasWideIndexes ? readField(2) & 0x7fff : readField(1) & 0x7f,
    ),
  }));
  const primary = associations.find(({ itemId }) => itemId === primaryId);
  const properties = listChildBoxes(iprpBoxes, 'ipco');
  return properties.filter((_, index) => primary?.oneBasedIndexes.includes(index + 1));
}

/** HEIF rotates through its `irot` property, and ignores the EXIF orientation. */
function readUprightDimensions(properties: Block[]): Dimensions {
  const readField = createFieldReader(getBlockContent(properties, 'ispe'));
  const [width, height] = [readField(4), readField(4)];
  const quarterTurnCount = findBlockContent(properties, 'irot')?.[0] ?? 0;
  return quarterTurnCount % 2 === 1 ? { width: height, height: width } : { width, height };
}

function getAuxiliaryRole(auxC: Uint8Array): string {
  const [urn] = readLatin1(auxC, FULL_BOX_PREFIX_BYTES, auxC.length).split('\0');
  const match = AUXILIARY_ROLES.find(({ urnEndings }) =>
    urnEndings.some((ending) => urn.endsWith(ending)),
  );
  return match?.role ?? urn;
}

/** Parses HEIC and AVIF files, which share one container. */
export function parseHeif(bytes: Uint8Array): ImageContainer {
  const boxes = listBoxes(bytes);
  if (findBlockContent(boxes, 'moov')) {
    throw new MediaError('animated');
  }
  const metaBoxes = listBoxes(getBlockContent(boxes, 'meta').subarray(FULL_BOX_PREFIX_BYTES));
  const items = listItems(bytes, metaBoxes);
  const dataItems = items.filter(({ type }) => !METADATA_ITEM_TYPES.includes(type));
  const dataRanges = dataItems.flatMap(({ ranges }) => ranges);
  if (dataRanges.some((range) => range.offsetBytes + range.lengthBytes > bytes.length)) {
    throw new Error('The HEIF file ends before its image data does');
  }
  const dependentIds = new Set(listDependentItemIds(metaBoxes));
  const images = items.filter(
    ({ id, type }) => IMAGE_ITEM_TYPES.includes(type) && !dependentIds.has(id),
  );
  if (images.length > 1) {
    throw new MediaError('multipleImages');
  }

  const readRange = ({ offsetBytes, lengthBytes }: ByteRange) =>
    bytes.subarray(offsetBytes, offsetBytes + lengthBytes);
  const metadataItems = items
    .filter(({ type }) => METADATA_ITEM_TYPES.includes(type))
    .map(({ type, ranges }) => ({ type, content: concatBytes(...ranges.map(readRange)) }));
  const exifItem = findBlockContent(metadataItems, 'Exif');
  const trailerBoxes = boxes.filter(({ type }) => !IMAGE_BOX_TYPES.includes(type));
  const trailerParts = trailerBoxes.map(({ content }) => content);
  const properties = listChildBoxes(listChildBoxes(metaBoxes, 'iprp'), 'ipco');
  const auxiliaryRoles = filterBlockContents(properties, 'auxC').map(getAuxiliaryRole);
  const fieldNames = [
    ...items.map(({ type }) => `item:${type}`),
    ...auxiliaryRoles.map((role) => `auxiliary:${role}`),
    ...listPropertyFields(properties),
    ...trailerBoxes.map(({ type }) => `box:${type}`),
    ...trailerParts.flatMap(listSamsungFields),
  ];

  return {
    ...readUprightDimensions(listPrimaryProperties(metaBoxes)),
    format: 'heif',
    hasAlpha: auxiliaryRoles.includes('alpha'),
    // The item starts with the distance to its TIFF structure.
    exif: exifItem?.subarray(4 + createView(exifItem).getUint32(0)),
    metadataBlocks: {
      fieldNames,
      xmpPackets: filterBlockContents(metadataItems, 'mime'),
      trailerParts,
    },
    dataRanges,
    codingEfficiency: MODERN_CODEC_EFFICIENCY,
  };
}
