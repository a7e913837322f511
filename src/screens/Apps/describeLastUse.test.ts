import { describeLastUse } from './describeLastUse';

jest.useFakeTimers({ now: new Date('2026-06-10T08:00') });

describe('describeLastUse at 2026-06-10T08:00', () => {
  it.each([
    ['2026-06-12T09:00', 'Used today'],
    ['2026-06-10T00:05', 'Used today'],
    ['2026-06-09T23:55', 'Used yesterday'],
    ['2026-05-31T12:00', 'Used 10 days ago'],
  ])('describes %s as "%s"', (localTime, expectedText) => {
    expect(describeLastUse(Date.parse(localTime))).toBe(expectedText);
  });
});
