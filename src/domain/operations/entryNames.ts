import type { StorageEntry } from '../../ports/fileSystem';
import { getBaseName, getParentPath, joinPath } from '../../utils/paths';
import { countUtf8Bytes } from '../../utils/utf8';

export const MAX_NAME_BYTES = 255;
const FORBIDDEN_CHARACTER_PATTERN = /["*/:<>?\\|]/;
const CONTROL_CHARACTER_PATTERN = /[\u0000-\u001f\u007f]/;

export type NameFault =
  | { code: 'empty' | 'onlyDots' | 'controlCharacter' }
  | { code: 'forbiddenCharacter'; character: string }
  | { code: 'tooLong'; byteCount: number };

/** Returns why shared storage would reject `name`, or null for a valid name. */
export function validateName(name: string): NameFault | null {
  if (name === '') {
    return { code: 'empty' };
  }
  if (name === '.' || name === '..') {
    return { code: 'onlyDots' };
  }
  const character = FORBIDDEN_CHARACTER_PATTERN.exec(name)?.[0];
  if (character) {
    return { code: 'forbiddenCharacter', character };
  }
  if (CONTROL_CHARACTER_PATTERN.test(name)) {
    return { code: 'controlCharacter' };
  }
  const byteCount = countUtf8Bytes(name);
  return byteCount > MAX_NAME_BYTES ? { code: 'tooLong', byteCount } : null;
}

/** Returns `name` without its extension. A directory has no extension. */
export function getStem(name: string, type: StorageEntry['type']): string {
  const dotIndex = name.lastIndexOf('.');
  return type === 'file' && dotIndex > 0 ? name.slice(0, dotIndex) : name;
}

function truncateToBytes(text: string, maxBytes: number): string {
  const codePoints = Array.from(text);
  while (codePoints.length > 0 && countUtf8Bytes(codePoints.join('')) > maxBytes) {
    codePoints.pop();
  }
  return codePoints.join('');
}

/** Turns "a.heic" into "a.jpg", and shortens the stem as far as `MAX_NAME_BYTES` requires. */
export function changeExtension(fileName: string, extension: string): string {
  const suffix = `.${extension}`;
  return truncateToBytes(getStem(fileName, 'file'), MAX_NAME_BYTES - suffix.length) + suffix;
}

/** Turns "a.jpg" into "a (2).jpg", and shortens the stem as far as `MAX_NAME_BYTES` requires. */
export function createNumberedName(
  name: string,
  type: StorageEntry['type'],
  sequenceNumber: number,
): string {
  const stem = getStem(name, type);
  const suffix = ` (${sequenceNumber})${name.slice(stem.length)}`;
  const shortenedStem = truncateToBytes(stem, MAX_NAME_BYTES - countUtf8Bytes(suffix));
  // An extension that leaves no room for a stem is shortened as part of the name.
  return shortenedStem === ''
    ? createNumberedName(name, 'other', sequenceNumber)
    : shortenedStem + suffix;
}

export function createNumberedPath(
  path: string,
  type: StorageEntry['type'],
  sequenceNumber: number,
): string {
  return joinPath(getParentPath(path), createNumberedName(getBaseName(path), type, sequenceNumber));
}
