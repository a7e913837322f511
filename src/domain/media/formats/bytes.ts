export interface ByteRange {
  offsetBytes: number;
  lengthBytes: number;
}

/** The signatures that matter are at the start of a block, while a block can hold a whole video. */
export const MAX_SEARCHED_BLOCK_BYTES = 65_536;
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

/** Returns the range from the first of `ranges` to the end of the last. */
export function getRangeSpan(ranges: ByteRange[]): ByteRange {
  const { offsetBytes } = ranges[0];
  const lastRange = ranges[ranges.length - 1];
  return { offsetBytes, lengthBytes: lastRange.offsetBytes + lastRange.lengthBytes - offsetBytes };
}

/** `blocks` must be views of `fileBytes`. */
export function getBlockSpan(fileBytes: Uint8Array, blocks: Block[]): ByteRange {
  return getRangeSpan(
    blocks.map(({ content }) => ({
      offsetBytes: content.byteOffset - fileBytes.byteOffset,
      lengthBytes: content.length,
    })),
  );
}

export function readMetadataText(blocks: Block[]): string {
  return blocks
    .map(({ type, content }) => type + readLatin1(content, 0, MAX_SEARCHED_BLOCK_BYTES))
    .join('\n');
}
