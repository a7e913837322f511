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
