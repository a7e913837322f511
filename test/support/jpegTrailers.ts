export const MPF_TYPES = { undefined: 0, thumbnail: 0x01_0002, stereoView: 0x02_0002 };
const MPF_PRIMARY_TYPE = 0x03_0000;
/** MPF offsets count from the TIFF header, which follows SOI, the segment header and "MPF\0". */
const MPF_ORIGIN_OFFSET = 10;

function encodeUint32s(values: number[], byteOrder: 'BE' | 'LE') {
  const bytes = Buffer.alloc(4 * values.length);
  values.forEach((value, index) => bytes[`writeUInt32${byteOrder}`](value, 4 * index));
  return bytes;
}

/** Inserts an application segment at the start of `jpeg`. */
export function insertSegment(jpeg: Buffer, marker: number, content: Buffer | string) {
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(content.length + 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, Buffer.from(content), jpeg.subarray(2)]);
}

/** Appends `image` to `jpeg`, and lists both in an MPF index. */
export function appendMpfImage(jpeg: Buffer, image: Buffer, imageType: number) {
  function insertIndex(primaryBytes: number) {
    // A TIFF directory with one tag, MPEntry, whose 32 bytes follow at offset 26.
    const directory = Buffer.from('4d4d002a000000080001b0020007000000200000001a00000000', 'hex');
    const primaryEntry = [MPF_PRIMARY_TYPE, primaryBytes, 0, 0];
    const imageEntry = [imageType, image.length, primaryBytes - MPF_ORIGIN_OFFSET, 0];
    const entries = encodeUint32s([...primaryEntry, ...imageEntry], 'BE');
    return insertSegment(jpeg, 0xe2, Buffer.concat([Buffer.from('MPF\0'), directory, entries]));
  }
  return Buffer.concat([insertIndex(insertIndex(jpeg.length).length), image]);
}

/** Returns a Samsung (SEF) trailer with one block. */
export function createSamsungTrailer(blockName: string, content: Buffer | string) {
  const header = encodeUint32s([0, blockName.length], 'LE');
  const block = Buffer.concat([header, Buffer.from(blockName), Buffer.from(content)]);
  // The version and the entry count, then the type, distance and length of the block.
  const fields = encodeUint32s([107, 1, 0, block.length, block.length], 'LE');
  const directory = Buffer.concat([Buffer.from('SEFH'), fields]);
  const footer = Buffer.concat([encodeUint32s([directory.length], 'LE'), Buffer.from('SEFT')]);
  return Buffer.concat([block, directory, footer]);
}
