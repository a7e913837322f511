import type { Fingerprint, Incomparable } from './fingerprint';

/** What one decoding of a file gave. */
export type DecodingResult = Fingerprint | Incomparable | 'undecodable';

type StoredFingerprint = Omit<Fingerprint, 'thumbnail' | 'coarseThumbnail' | 'chroma'> & {
  planes: string[];
};

function encodeBase64(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes));
}

function decodeBase64(base64: string): Uint8Array {
  const text = atob(base64);
  const { length } = text;
  const bytes = new Uint8Array(length);
  for (let index = 0; index < length; index += 1) {
    bytes[index] = text.charCodeAt(index);
  }
  return bytes;
}

export function serializeResult(result: DecodingResult): string {
  if (typeof result === 'string') {
    return JSON.stringify(result);
  }
  const { thumbnail, coarseThumbnail, chroma, ...numbers } = result;
  const planes = [thumbnail, coarseThumbnail, chroma].map(encodeBase64);
  return JSON.stringify({ ...numbers, planes } satisfies StoredFingerprint);
}

export function parseResult(storedValue: string): DecodingResult {
  const stored: StoredFingerprint | Exclude<DecodingResult, Fingerprint> = JSON.parse(storedValue);
  if (typeof stored === 'string') {
    return stored;
  }
  const { width, height, captureMs, sharpness, planes } = stored;
  const [thumbnail, coarseThumbnail, chroma] = planes.map(decodeBase64);
  return { width, height, captureMs, sharpness, thumbnail, coarseThumbnail, chroma };
}
