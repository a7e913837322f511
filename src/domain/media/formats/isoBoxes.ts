import {
  type Block,
  concatBytes,
  createView,
  encodeLatin1,
  getBlockContent,
  readLatin1,
} from './bytes';

export const MIN_BOX_HEADER_BYTES = 8;
export const MAX_BOX_HEADER_BYTES = 16;
/** The version and flags that start the content of a full box. */
export const FULL_BOX_PREFIX_BYTES = 4;
/** The version, flags and entry count that precede the entries of a table box. */
export const TABLE_PREFIX_BYTES = 8;

interface BoxHeader {
  type: string;
  headerBytes: number;
  /** Includes the header. */
  sizeBytes: number;
  /** False if the box is truncated, or if the bytes are not a box. */
  isComplete: boolean;
}

/** `remainingBytes` is the distance from the start of the box to the end of its parent. */
export function parseBoxHeader(bytes: Uint8Array, remainingBytes: number): BoxHeader {
  const view = createView(bytes);
  const sizeField = view.getUint32(0);
  // The size 1 announces a 64-bit size, and the size 0 extends the box to the end of its parent.
  const headerBytes = sizeField === 1 ? MAX_BOX_HEADER_BYTES : MIN_BOX_HEADER_BYTES;
  const sizeBytes = sizeField === 1 ? Number(view.getBigUint64(8)) : sizeField || remainingBytes;
  const isComplete = sizeBytes >= headerBytes && sizeBytes <= remainingBytes;
  return { type: readLatin1(bytes, 4, 4), headerBytes, sizeBytes, isComplete };
}

/** Lists the consecutive boxes of `bytes`, up to the first incomplete one. */
export function listBoxes(bytes: Uint8Array): Block[] {
  const boxes: Block[] = [];
  let remainder = bytes;
  while (remainder.length >= MIN_BOX_HEADER_BYTES) {
    const header = parseBoxHeader(remainder, remainder.length);
    if (!header.isComplete) {
      break;
    }
    const content = remainder.subarray(header.headerBytes, header.sizeBytes);
    boxes.push({ type: header.type, content });
    remainder = remainder.subarray(header.sizeBytes);
  }
  return boxes;
}

export function listChildBoxes(boxes: Block[], parentType: string): Block[] {
  return listBoxes(getBlockContent(boxes, parentType));
}

/** Returns a function that reads consecutive unsigned fields, by default those of a full box. */
export function createFieldReader(
  content: Uint8Array,
  startOffset = FULL_BOX_PREFIX_BYTES,
): (lengthBytes: number) => number {
  const view = createView(content);
  let offset = startOffset;
  return (lengthBytes) => {
    let value = 0;
    for (const endOffset = offset + lengthBytes; offset < endOffset; offset += 1) {
      value = value * 256 + view.getUint8(offset);
    }
    return value;
  };
}

/** Encodes an unsigned big-endian field of up to 8 bytes. */
export function encodeField(value: number, lengthBytes: number): Uint8Array {
  const bytes = new Uint8Array(8);
  createView(bytes).setBigUint64(0, BigInt(value));
  return bytes.slice(-lengthBytes);
}

export function encodeBox(type: string, ...contentParts: ArrayLike<number>[]): Uint8Array {
  const box = concatBytes(new Uint8Array(4), encodeLatin1(type), ...contentParts);
  createView(box).setUint32(0, box.length);
  return box;
}
