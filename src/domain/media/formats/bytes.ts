export interface ByteRange {
  offsetBytes: number;
  lengthBytes: number;
}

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
    // Spreading would run an iterator for each byte.
    text += Reflect.apply(
      String.fromCharCode,
      null,
      range.subarray(start, start + TEXT_CHUNK_BYTES),
    );
  }
  return text;
}

export function hasPrefix(bytes: Uint8Array, latin1Prefix: string): boolean {
  return readLatin1(bytes, 0, latin1Prefix.length) === latin1Prefix;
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

export function filterBlockContents(blocks: Block[], type: string): Uint8Array[] {
  return blocks.filter((block) => block.type === type).map((block) => block.content);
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
