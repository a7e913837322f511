import { MIGRATIONS } from './migrations';
import type { DatabasePort, SqlValue } from '../../ports/database';
import { reportError } from '../../utils/errors';
import { createSerialQueue } from '../../utils/serialQueue';

const BUSY_TIMEOUT_MS = 1000;

export type DatabaseFault = 'corrupt' | 'locked' | 'full' | 'newerVersion' | 'unavailable';

/** expo-sqlite passes on SQLite's message, but not its result code. */
const FAULT_PATTERNS: [DatabaseFault, RegExp][] = [
  ['corrupt', /not a database|malformed/],
  ['locked', /is locked/],
  ['full', /disk is full/],
  ['newerVersion', /user_version must be/],
];

export interface SqlStatement {
  sql: string;
  parameters?: readonly SqlValue[];
}

/**
 * The app's database at the current schema version. Calls run one at a time, in order. A rejection's
 * `code` is a `DatabaseFault`, and the next call tries again.
 */
export interface Database {
  queryRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  /** Applies all of `statements` or none. */
  runTransaction(statements: readonly SqlStatement[]): Promise<void>;
}

interface DatabaseOptions {
  /** Called with the fault of each failed call, and with null once that fault is over. */
  onFaultChange?: (fault: DatabaseFault | null) => void;
  migrations?: string[][];
}

function toDatabaseFault(error: unknown): DatabaseFault {
  return FAULT_PATTERNS.find(([, pattern]) => pattern.test(String(error)))?.[0] ?? 'unavailable';
}

export function createDatabase(
  port: DatabasePort,
  { onFaultChange, migrations = MIGRATIONS }: DatabaseOptions = {},
): Database {
  const queue = createSerialQueue();
  let isMigrated = false;
  let fault: DatabaseFault | null = null;

  function setFault(nextFault: DatabaseFault | null): void {
    if (nextFault !== fault) {
      fault = nextFault;
      onFaultChange?.(fault);
    }
  }

  async function executeTransaction(statements: readonly SqlStatement[]): Promise<void> {
    await port.executeSql('BEGIN IMMEDIATE');
    try {
      for (const { sql, parameters } of statements) {
        await port.executeSql(sql, parameters);
      }
      await port.executeSql('COMMIT');
    } catch (error) {
      // This fails if SQLite has rolled back by itself, as it does on a full disk.
      await Promise.allSettled([port.executeSql('ROLLBACK')]);
      throw error;
    }
  }

  async function migrateSchema(): Promise<void> {
    await port.executeSql(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
    const [row] = await port.executeSql('PRAGMA user_version');
    const storedVersion = Number(row.user_version);
    if (storedVersion > migrations.length) {
      throw new Error(`user_version must be at most ${migrations.length}, got ${storedVersion}`);
    }
    if (storedVersion < migrations.length) {
      const pendingSql = migrations.slice(storedVersion).flat();
      const versionSql = `PRAGMA user_version = ${migrations.length}`;
      await executeTransaction([...pendingSql, versionSql].map((sql) => ({ sql })));
    }
    // Without this, the names that Clear history deletes would stay in the file's free pages.
    await port.executeSql('PRAGMA secure_delete = ON');
    isMigrated = true;
  }

  function runCall<Result>(access: 'read' | 'write', call: () => Promise<Result>): Promise<Result> {
    return queue.runTask(async () => {
      if (fault === 'corrupt') {
        throw Object.assign(new Error('A corrupt database is not used again'), { code: fault });
      }
      try {
        if (!isMigrated) {
          await migrateSchema();
        }
        const result = await call();
        // A full database can still be read.
        setFault(fault === 'full' && access === 'read' ? fault : null);
        return result;
      } catch (cause) {
        setFault(toDatabaseFault(cause));
        const error = Object.assign(new Error(`Database ${access} failed: ${cause}`), {
          code: fault,
        });
        reportError('accessDatabase', error);
        throw error;
      }
    });
  }

  return {
    queryRows: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
      runCall('read', () => port.executeSql(sql, parameters) as Promise<Row[]>),
    runTransaction: (statements) => runCall('write', () => executeTransaction(statements)),
  };
}
