import { readFile, realpath, rename, stat, writeFile } from 'node:fs/promises';

import {
  createDatabase,
  type Database,
  type DatabaseFault,
} from '../../src/domain/database/database';
import type { DatabasePort } from '../../src/ports/database';
import { createErrorHandler } from '../../src/utils/errors';
import { createFakeDatabase } from '../../test/fakes/fakeDatabase';

const FAULT_DESCRIPTIONS: Record<DatabaseFault, string> = {
  corrupt: 'is corrupt or is not a SQLite database',
  locked: 'is locked',
  full: 'is full',
  newerVersion: 'is from a newer version of Sparebyte',
  unavailable: "does not have Sparebyte's schema",
};

/** True for another program's database. Every version of Sparebyte's has `kept_copies`. */
async function hasForeignSchema(port: DatabasePort): Promise<boolean> {
  const rows = await port
    .executeSql('SELECT name FROM sqlite_schema')
    .catch(createErrorHandler('readSchema', []));
  return rows.length > 0 && !rows.some(({ name }) => name === 'kept_copies');
}

/**
 * Runs `task` on an in-memory copy of the database file, which is created if it is missing, and
 * writes the copy back unless it had a fault. Without `databasePath`, the database starts empty.
 */
export async function runWithDatabase<Result>(
  databasePath: string | undefined,
  task: (database: Database) => Promise<Result>,
): Promise<Result> {
  if (databasePath === undefined) {
    return task(createDatabase(createFakeDatabase()));
  }
  const storedBytes = await readFile(databasePath, { flag: 'a+' }).catch((error: Error) => {
    throw new Error(`Cannot open the --database file ${databasePath}: ${error.message}`);
  });
  const port = createFakeDatabase(storedBytes);
  if (storedBytes.length === 1) {
    // SQLite would take this file for an empty database.
    port.setFailure('file is not a database');
  } else if (await hasForeignSchema(port)) {
    port.setFailure('no such table: kept_copies');
  }
  let faultDescription: string | null = null;
  const result = await task(
    createDatabase(port, {
      onFaultChange(fault) {
        faultDescription ??= fault && FAULT_DESCRIPTIONS[fault];
      },
    }),
  );

  if (faultDescription) {
    console.error(
      `The --database file ${databasePath} ${faultDescription}, so it was ignored and left unchanged.`,
    );
  } else {
    const filePath = await realpath(databasePath);
    const temporaryPath = `${filePath}.${process.pid}.tmp`;
    await writeFile(temporaryPath, await port.exportBytes(), { mode: (await stat(filePath)).mode });
    await rename(temporaryPath, filePath);
  }
  return result;
}
