import { readFile, rename, writeFile } from 'node:fs/promises';

import {
  createDatabase,
  type Database,
  type DatabaseFault,
} from '../../src/domain/database/database';
import { createFakeDatabase } from '../../test/fakes/fakeDatabase';

const FAULT_DESCRIPTIONS: Record<DatabaseFault, string> = {
  corrupt: 'is corrupt or is not a SQLite database',
  locked: 'is locked',
  full: 'is full',
  newerVersion: 'is from a newer version of Sparebyte',
  unavailable: "does not have Sparebyte's schema",
};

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
    const temporaryPath = `${databasePath}.${process.pid}.tmp`;
    await writeFile(temporaryPath, await port.exportBytes());
    await rename(temporaryPath, databasePath);
  }
  return result;
}
