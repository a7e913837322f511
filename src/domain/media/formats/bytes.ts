export interface ByteRange {
  offsetBytes: number;
  lengthBytes: number;
}

/** The signatures that matter are at the start of a block, while a block can hold a whole video. */
const MAX_SEARCHED_BLOCK_BYTES = 65_536;
/** Stays below the engine's limit on the argument count of a call. */
const TEXT_CHUNK_BYTES = 4096;

/** A read beyond the end of `bytes` throws a `RangeError`, which is how parsers find truncation. */
export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function readLatin1(bytes: Uint8Array, offsetBytes: number, lengthBytes: number): string {
  const range = bytes.subarray(offsetBytes, offsetBytes + lengthBytes);
  let text = '';
  for (let start = 0; start < range.length; start += TEXT_CHUNK_BYTES) {
    text += String.fromCharCode(...range.subarray(start, start + TEXT_CHUNK_BYTES));
  }
  return text;
}

export function encodeLatin1(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

export function concatBytes(...parts: ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((lengthBytes, part) => lengthBytes + part.length, 0));
  let offsetBytes = 0;
  for (const part of parts) {
    bytes.set(part, offsetBytes);
    offsetBytes += part.length;
  }
  return bytes;
}

/** A JPEG segment, a PNG or WebP chunk, or an ISO box. `content` is a view that omits the header. */
export interface Block {
  type: string;
  content: Uint8Array;
}

/** Throws if there is no block of `type`. */
export function getBlockContent(blocks: Block[], type: string): Uint8Array {
  const content = findBlockContent(blocks, type);
  if (!content) {
    throw new Error(`The file has no block of type ${type}`);
  }
  return content;
}

export function findBlockContent(blocks: Block[], type: string): Uint8Array | undefined {
  return blocks.find((block) => block.type === type)?.content;
}

/** Returns the range of `fileBytes` from the first of `blocks` to the end of the last. */
export function getBlockSpan(fileBytes: Uint8Array, blocks: Block[]): ByteRange {
  const startBytes = blocks[0].content.byteOffset;
  const { byteOffset, length } = blocks[blocks.length - 1].content;
  return {
    offsetBytes: startBytes - fileBytes.byteOffset,
    lengthBytes: byteOffset + length - startBytes,
  };
}

export function readMetadataText(blocks: Block[]): string {
  return blocks
    .map(({ type, content }) => type + readLatin1(content, 0, MAX_SEARCHED_BLOCK_BYTES))
    .join('\n');
}
