import type { StoredFields } from './storedRow';

/** Leaves invalid values invalid, so that validation drops only those. */
function addElementFields(elements: unknown, newFields: object): unknown {
  return Array.isArray(elements)
    ? elements.map((element) => ({ ...element, ...newFields }))
    : elements;
}

export function migrateMutedAppsToV2({ apps = [], ...fields }: StoredFields): StoredFields {
  return { ...fields, apps: addElementFields(apps, { mode: 'always', keywords: [] }) };
}

export function migrateHistoryPageToV2({ records = [], ...fields }: StoredFields): StoredFields {
  const newFields = { isMuteExempt: false, channelId: '', dismissedMs: null };
  return { ...fields, records: addElementFields(records, newFields) };
}
