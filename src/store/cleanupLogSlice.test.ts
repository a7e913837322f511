import { cleanupLogSlice, extendCleanupLog } from './cleanupLogSlice';

function reduceOutcomes(outcomes) {
  return outcomes
    .map((outcome) => extendCleanupLog(outcome))
    .reduce(cleanupLogSlice.reducer, undefined);
}

function createOutcomes(cleanupCount) {
  return Array.from({ length: cleanupCount }, (_, id) => ({
    cleanup: { id },
    journalEntries: [{ freedBytes: 2 }],
  }));
}

describe('cleanup log', () => {
  it('keeps the latest 100 entries, newest first', () => {
    const { entries } = reduceOutcomes(createOutcomes(101));

    expect(entries.map((entry) => entry.id)).toEqual(
      Array.from({ length: 100 }, (_, index) => 100 - index),
    );
  });

  it('includes evicted entries in totalFreedBytes', () => {
    expect(reduceOutcomes(createOutcomes(150)).totalFreedBytes).toBe(300);
  });

  it('adds the outcomes of one cleanup to one entry', () => {
    const { entries } = reduceOutcomes([...createOutcomes(1), ...createOutcomes(1)]);

    expect(entries).toMatchObject([{ itemCount: 2, freedBytes: 4 }]);
  });

  it('stores the count of all failures and the first 20 paths', () => {
    const failures = Array(5000).fill({ path: '/a', reason: 'locked' });

    const { entries } = reduceOutcomes([{ cleanup: { id: 1 }, failures }]);

    expect(entries).toMatchObject([{ failedCount: 5000, failedPaths: Array(20).fill('/a') }]);
  });
});
