import { TEST_IDS, type TestId } from './testCatalog';

export const MAX_NOTE_LENGTH = 200;

export type TestStatus = 'pass' | 'fail' | 'skipped' | 'unsupported';

export interface TestResult {
  testId: string;
  status: TestStatus;
  measured: string | null;
  note: string;
  at: string;
}

export interface TestSession {
  id: string;
  startedAt: string;
  finishedAt: string | null;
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

/** "All 17 tests", "5 of 17 tests" or "In progress · 5 of 17 tests". */
export function describeProgress({ results, finishedAt }: TestSession): string {
  if (results.length === TEST_IDS.length) {
    return `All ${TEST_IDS.length} tests`;
  }
  const countText = `${results.length} of ${TEST_IDS.length} tests`;
  return finishedAt === null ? `In progress · ${countText}` : countText;
}
