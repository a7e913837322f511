import type { CompressionJob } from './job';
import type { Database } from '../database/database';
import { forEachRow, ROWS_PER_PAGE } from '../database/pages';

const SELECT_PAGE_SQL = `
  SELECT position, job FROM compression_jobs
  WHERE position > ? ORDER BY position LIMIT ${ROWS_PER_PAGE}`;

/** Resolves to the stored jobs in the order in which they were added. */
export async function readJobs(database: Database): Promise<CompressionJob[]> {
  const jobs: CompressionJob[] = [];
  await forEachRow<{ position: number; job: string }>(
    (lastRow) => database.queryRows(SELECT_PAGE_SQL, [lastRow?.position ?? 0]),
    (row) => jobs.push(JSON.parse(row.job)),
  );
  return jobs;
}

/** A job that is already stored keeps its position. */
export function writeJobs(
  database: Database,
  savedJobs: readonly CompressionJob[],
  removedIds: readonly string[],
): Promise<void> {
  return database.runTransaction([
    {
      sql: 'DELETE FROM compression_jobs WHERE id IN (SELECT value FROM json_each(?))',
      parameters: [JSON.stringify(removedIds)],
    },
    {
      // SQLite's parser needs the WHERE clause to tell ON CONFLICT from a join constraint.
      sql: `INSERT INTO compression_jobs (id, job)
            SELECT value ->> 'id', value FROM json_each(?) WHERE true
            ON CONFLICT (id) DO UPDATE SET job = excluded.job`,
      parameters: [JSON.stringify(savedJobs)],
    },
  ]);
}
