import type { PhoneFacts } from './phoneFacts';
import type { Reading } from './reading';
import { TEST_IDS, type TestId } from './testCatalog';
import { DAY_MS } from '../../utils/units';

export const MAX_NOTE_LENGTH = 200;

export type TestStatus = 'pass' | 'fail' | 'skipped' | 'unsupported';

export interface TestResult {
  testId: string;
  status: TestStatus;
  measured: Reading | null;
  /** Only the user's own text. */
  note: string;
  isPermissionDenied: boolean;
  at: string;
}

export interface TestSession {
  id: string;
  startedAt: string;
  finishedAt: string | null;
  /** As they were at the first result. Null in a session of stored format 1. */
  phoneFacts: PhoneFacts | null;
  /** In the order in which they were recorded. */
  results: TestResult[];
}

export function findResult(session: TestSession, testId: string): TestResult | undefined {
  return session.results.find((result) => result.testId === testId);
}

export function listRemainingTestIds(session: TestSession): TestId[] {
  return TEST_IDS.filter((testId) => !findResult(session, testId));
}

export function countResults(session: TestSession, status: TestStatus): number {
  return session.results.filter((result) => result.status === status).length;
}

/**
 * A finished session accepts corrections for one day. After that it documents the phone's earlier
 * condition, which a test after a later drop or repair must not overwrite.
 */
export function isSessionEditable({ finishedAt }: TestSession, nowMs: number): boolean {
  return finishedAt === null || Math.abs(nowMs - Date.parse(finishedAt)) < DAY_MS;
}
