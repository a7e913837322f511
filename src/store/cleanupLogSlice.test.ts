import { addCleanupLog, cleanupLogSlice } from './cleanupLogSlice';

describe('cleanup log', () => {
  it('keeps the latest 100 entries, newest first', () => {
    const actions = Array.from({ length: 101 }, (_, freedBytes) =>
      addCleanupLog({ deletedPaths: [], failures: [], freedBytes }),
    );

    const { entries } = actions.reduce(cleanupLogSlice.reducer, undefined);

    expect(entries.map((entry) => entry.freedBytes)).toEqual(
      Array.from({ length: 100 }, (_, index) => 100 - index),
    );
  });

  it('includes evicted entries in totalFreedBytes', () => {
    const action = addCleanupLog({ deletedPaths: [], failures: [], freedBytes: 2 });

    const state = Array(150).fill(action).reduce(cleanupLogSlice.reducer, undefined);

    expect(state.totalFreedBytes).toBe(300);
  });

  it('stores the count of all failures and the first 20 paths', () => {
    const failures = Array(5000).fill({ path: '/a', reason: 'locked' });

    const { payload } = addCleanupLog({ deletedPaths: [], failures, freedBytes: 0 });

    expect(payload).toMatchObject({ failedCount: 5000, failedPaths: Array(20).fill('/a') });
  });
});
