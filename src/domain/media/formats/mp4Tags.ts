import {
  type Block,
  concatBytes,
  createView,
  encodeLatin1,
  filterBlockContents,
  findBlockContent,
  readLatin1,
} from './bytes';
import {
  encodeBox,
  encodeField,
  FULL_BOX_PREFIX_BYTES,
  listBoxes,
  TABLE_PREFIX_BYTES,
} from './isoBoxes';

export interface Mp4Tag {
  /** A key such as `com.apple.quicktime.make`, or a box type such as `©nam`. */
  name: string;
  dataType: number;
  value: Uint8Array;
}

const BINARY_DATA_TYPE = 0;
const TEXT_DATA_TYPE = 1;
const FLOAT32_DATA_TYPE = 23;
/** In a `data` box, the value follows a type and a locale of 4 bytes each. */
const DATA_PREFIX_BYTES = 8;
/** In `udta`, a text follows its length and its language, of 2 bytes each. */
const TEXT_PREFIX_BYTES = 4;

function parseUserDataTag({ type, content }: Block): Mp4Tag {
  if (!type.startsWith('©') || content.length < TEXT_PREFIX_BYTES) {
    return { name: type, dataType: BINARY_DATA_TYPE, value: content };
  }
  const endOffset = TEXT_PREFIX_BYTES + createView(content).getUint16(0);
  // Some cameras omit the prefix.
  const value =
    endOffset > content.length ? content : content.subarray(TEXT_PREFIX_BYTES, endOffset);
  return { name: type, dataType: TEXT_DATA_TYPE, value };
}

/** The type of an `ilst` item is its name, or its 1-based index in `keys`. */
function listMetaTags(meta: Uint8Array): Mp4Tag[] {
  // It is a full box in MP4, and a plain box in QuickTime and in Android's recordings.
  const isFullBox = meta.subarray(0, FULL_BOX_PREFIX_BYTES).every((byte) => byte === 0);
  const metaBoxes = listBoxes(meta.subarray(isFullBox ? FULL_BOX_PREFIX_BYTES : 0));
  const keyNames = filterBlockContents(metaBoxes, 'keys')
    .flatMap((keys) => listBoxes(keys.subarray(TABLE_PREFIX_BYTES)))
    .map(({ content }) => readLatin1(content, 0, content.length));

  return filterBlockContents(metaBoxes, 'ilst')
    .flatMap(listBoxes)
    .flatMap(({ type, content }) => {
      const data = findBlockContent(listBoxes(content), 'data');
      if (!data || data.length < DATA_PREFIX_BYTES) {
        return [];
      }
      return {
        name: keyNames[createView(encodeLatin1(type)).getUint32(0) - 1] ?? type,
        dataType: createView(data).getUint32(0),
        value: data.subarray(DATA_PREFIX_BYTES),
      };
    });
}

/** Lists the tags that have a value. `boxes` are the children of `moov` or of a `trak`. */
export function listTags(boxes: Block[]): Mp4Tag[] {
  const userDataBoxes = filterBlockContents(boxes, 'udta').flatMap(listBoxes);
  return [
    ...userDataBoxes.map(parseUserDataTag),
    ...filterBlockContents([...userDataBoxes, ...boxes], 'meta').flatMap(listMetaTags),
  ].filter(({ value }) => value.length > 0);
}

/** Android writes a number as a float, and ffmpeg rewrites it as text. */
export function parseNumberTag({ dataType, value }: Mp4Tag): number {
  return dataType === FLOAT32_DATA_TYPE
    ? createView(value).getFloat32(0)
    : parseFloat(readLatin1(value, 0, value.length));
}

/** Encodes a `meta` box for `moov`, in the layout that iPhones and Android phones write. */
export function encodeMetaBox(tags: Mp4Tag[]): Uint8Array {
  const keys = tags.map(({ name }) => encodeBox('mdta', encodeLatin1(name)));
  const items = tags.map(({ dataType, value }, index) => {
    const data = encodeBox('data', encodeField(dataType, 4), encodeField(0, 4), value);
    return encodeBox(readLatin1(encodeField(index + 1, 4), 0, 4), data);
  });
  // Apart from its type, the handler has only reserved fields and an empty name.
  const handler = concatBytes(new Uint8Array(8), encodeLatin1('mdta'), new Uint8Array(13));
  return encodeBox(
    'meta',
    encodeBox('hdlr', handler),
    encodeBox('keys', encodeField(tags.length, TABLE_PREFIX_BYTES), ...keys),
    encodeBox('ilst', ...items),
  );
}
