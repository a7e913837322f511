import { z } from 'zod';

import type { KeyValueStoragePort } from '../../ports/keyValueStorage';
import { reportError } from '../../utils/errors';
import { MB } from '../../utils/units';
import { countUtf8Bytes } from '../../utils/utf8';

/** Android accepts a larger row, but cannot read it back. */
const MAX_ROW_BYTES = 2 * MB;

export type StoredFields = Record<string, unknown>;

export interface RowFormat {
  /** Throws if `text` is corrupt. */
  decode(text: string): { version: number; fields: StoredFields };
  fieldSchemas: Record<string, z.ZodType>;
  /**
   * Maps each required field to a boolean field that is set if any of its value is lost. The flag is
   * stored by the same write that replaces the corrupt row, so no restart can miss the loss.
   */
  lossFlagByField?: Record<string, string>;
  /** The migration at index 0 converts version 1 to version 2, and so on. */
  migrations: ((fields: StoredFields) => StoredFields)[];
}

/** Only a `loaded` or `corrupt` row may be overwritten. A corrupt one yields its valid parts. */
export type RowResult =
  | { status: 'loaded' | 'corrupt'; fields: StoredFields; text: string | null }
  | { status: 'unreadable' }
  | { status: 'newerVersion' };

export function getFormatVersion(format: RowFormat): number {
  return format.migrations.length + 1;
}

export function getBackupKey(key: string): string {
  return `corrupt:${key}`;
}

/** Omits each invalid field, and each invalid element of an array field. */
function validateFields(fields: StoredFields, { fieldSchemas, lossFlagByField }: RowFormat) {
  const validFields = { ...fields };
  let isValid = true;
  for (const [name, schema] of Object.entries(fieldSchemas)) {
    const value = fields[name];
    const lossFlag = lossFlagByField?.[name];
    if ((value === undefined && !lossFlag) || schema.safeParse(value).success) {
      continue;
    }
    isValid = false;
    if (lossFlag) {
      validFields[lossFlag] = true;
    }
    if (schema instanceof z.ZodArray && Array.isArray(value)) {
      validFields[name] = value.filter((element) => z.safeParse(schema.element, element).success);
    } else {
      delete validFields[name];
    }
  }
  return { validFields, isValid };
}

function parseRow(text: string, format: RowFormat): RowResult {
  let row;
  try {
    row = format.decode(text);
  } catch (error) {
    reportError('decodeStoredRow', error);
    return { status: 'corrupt', fields: validateFields({}, format).validFields, text };
  }
  if (row.version > getFormatVersion(format)) {
    return { status: 'newerVersion' };
  }
  const migratedFields = format.migrations
    .slice(row.version - 1)
    .reduce((fields, migrate) => migrate(fields), row.fields);
  const { validFields, isValid } = validateFields(migratedFields, format);
  return { status: isValid ? 'loaded' : 'corrupt', fields: validFields, text };
}

/** Copies a corrupt row to its backup key. If that copy fails, the row is `unreadable`. */
export async function readRow(
  storage: KeyValueStoragePort,
  key: string,
  format: RowFormat,
): Promise<RowResult> {
  try {
    const text = await storage.getItem(key);
    if (text === null) {
      return { status: 'loaded', fields: {}, text };
    }
    const result = parseRow(text, format);
    if (result.status === 'corrupt') {
      await storage.setItem(getBackupKey(key), text);
    }
    return result;
  } catch (error) {
    reportError('readStoredRow', error);
    return { status: 'unreadable' };
  }
}

export async function writeRow(
  storage: KeyValueStoragePort,
  key: string,
  text: string,
): Promise<void> {
  const sizeBytes = countUtf8Bytes(text);
  if (sizeBytes > MAX_ROW_BYTES) {
    throw new Error(`Row ${key} must have at most ${MAX_ROW_BYTES} bytes, got ${sizeBytes}`);
  }
  await storage.setItem(key, text);
}
