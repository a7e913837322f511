import { z } from 'zod';

import { migrateHistoryPageToV2, migrateMutedAppsToV2 } from './notificationMigrations';
import type { RowFormat } from './storedRow';
import { migrateTestSessionsToV2 } from './testSessionMigrations';
import { LANGUAGES } from '../../domain/locale/resolveLocale';
import type { NotificationRecord } from '../../domain/notifications/notificationRecord';
import { batteryReadingSchema, readingSchema } from '../../domain/phoneTests/reading';
import type { TestSession } from '../../domain/phoneTests/testSession';
import { MUTE_MODES } from '../../ports/notifications';
import { CLEANUP_TOOLS, type CleanupLog } from '../cleanupLogSlice';
import type { MutedApp } from '../mutedAppsSlice';
import { MAX_LARGE_FILE_MB, MIN_LARGE_FILE_MB, type Settings } from '../settingsSlice';

const timeSchema = z.iso.datetime({ offset: true, local: true });
const versionedSchema = z.looseObject({ version: z.int().positive() });

const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', ...LANGUAGES]),
  largeFileMb: z.int().min(MIN_LARGE_FILE_MB).max(MAX_LARGE_FILE_MB),
  keepOriginalDefault: z.boolean(),
  speakerMaxVolumeConsent: z.boolean(),
  excludedPaths: z.array(z.string().startsWith('/')),
  hasLostExcludedPaths: z.boolean().optional(),
  spaceTarget: z.object({ freeBytes: z.int().positive(), setAt: timeSchema }).optional(),
}) satisfies z.ZodType<Settings>;

const cleanupLogSchema = z.object({
  id: z.string(),
  at: timeSchema,
  tool: z.enum(CLEANUP_TOOLS).optional(),
  itemCount: z.number(),
  freedBytes: z.number(),
  cardFreedBytes: z.number().optional(),
  trashedBytes: z.number().optional(),
  restoredBytes: z.number().optional(),
  failedCount: z.number(),
  failedPaths: z.array(z.string()),
}) satisfies z.ZodType<CleanupLog>;

const testSessionSchema = z.object({
  id: z.string(),
  startedAt: timeSchema,
  finishedAt: timeSchema.nullable(),
  phoneFacts: z
    .object({
      manufacturer: z.string().nullable(),
      model: z.string().nullable(),
      androidVersion: z.string().nullable(),
      securityPatch: z.string().nullable(),
      storageBytes: z.number().nullable(),
      memoryBytes: z.number().nullable(),
      battery: batteryReadingSchema,
    })
    .nullable(),
  results: z.array(
    z.object({
      testId: z.string(),
      status: z.enum(['pass', 'fail', 'skipped', 'unsupported']),
      measured: readingSchema.nullable(),
      note: z.string(),
      isPermissionDenied: z.boolean(),
      at: timeSchema,
    }),
  ),
}) satisfies z.ZodType<TestSession>;

const mutedAppSchema = z.object({
  packageName: z.string(),
  appLabel: z.string(),
  mutedAt: timeSchema,
  mode: z.enum(MUTE_MODES),
  keywords: z.array(z.string()),
}) satisfies z.ZodType<MutedApp>;

const notificationRecordSchema = z.object({
  id: z.int().nonnegative(),
  key: z.string(),
  packageName: z.string(),
  appLabel: z.string(),
  title: z.string(),
  text: z.string(),
  postedAt: timeSchema,
  state: z.enum(['active', 'dismissed', 'removed']),
  kind: z.enum(['message', 'status', 'summary']),
  isMuteExempt: z.boolean(),
  channelId: z.string(),
  groupKey: z.string(),
  whenMs: z.number(),
  updatedMs: z.number(),
  dismissedMs: z.number().nullable(),
}) satisfies z.ZodType<NotificationRecord>;

/** redux-persist stores a JSON object in which each value is JSON text itself. */
function decodeSlice(text: string) {
  const entries = Object.entries<string>(JSON.parse(text));
  const { _persist, ...fields } = Object.fromEntries(
    entries.map(([name, valueText]) => [name, JSON.parse(valueText)]),
  );
  return { version: versionedSchema.parse(_persist).version, fields };
}

function decodeHistoryPage(text: string) {
  const { version, ...fields } = versionedSchema.parse(JSON.parse(text));
  return { version, fields };
}

/** docs/stored-data.md describes these formats and how to change one. */
export const STORED_FORMATS = {
  settings: {
    decode: decodeSlice,
    fieldSchemas: settingsSchema.shape,
    lossFlagByField: { excludedPaths: 'hasLostExcludedPaths' },
    migrations: [],
  },
  cleanupLog: {
    decode: decodeSlice,
    fieldSchemas: { entries: z.array(cleanupLogSchema), totalFreedBytes: z.number() },
    migrations: [],
  },
  testSessions: {
    decode: decodeSlice,
    fieldSchemas: { sessions: z.array(testSessionSchema) },
    migrations: [migrateTestSessionsToV2],
  },
  mutedApps: {
    decode: decodeSlice,
    fieldSchemas: { apps: z.array(mutedAppSchema) },
    migrations: [migrateMutedAppsToV2],
  },
  notificationHistory: {
    decode: decodeHistoryPage,
    fieldSchemas: { records: z.array(notificationRecordSchema) },
    migrations: [migrateHistoryPageToV2],
  },
} satisfies Record<string, RowFormat>;

export type CollectionName = keyof typeof STORED_FORMATS;

export const COLLECTION_NAMES = Object.keys(STORED_FORMATS) as CollectionName[];
