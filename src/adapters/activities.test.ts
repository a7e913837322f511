import { waitForActivityResult } from './activities';
import {
  activityEvents,
  createActivityStub,
  RESULT_CANCELED,
  RESULT_OK,
} from '../../test/support/mockActivitiesModule';

jest.mock('../../modules/sparebyte/src/ActivitiesModule', () =>
  jest.requireActual('../../test/support/mockActivitiesModule'),
);

const startWithoutFinishing = async () => undefined;
const failToStart = () => Promise.reject(new Error('No activity found'));

describe('waitForActivityResult', () => {
  it('resolves to the result code', async () => {
    expect(await waitForActivityResult(createActivityStub(RESULT_OK))).toBe(RESULT_OK);
  });

  it('resolves to RESULT_CANCELED when the app resumes without a result', async () => {
    expect(await waitForActivityResult(createActivityStub(null))).toBe(RESULT_CANCELED);
  });

  it('starts an activity while an earlier result is outstanding', async () => {
    waitForActivityResult(startWithoutFinishing);

    expect(await waitForActivityResult(createActivityStub(RESULT_OK))).toBe(RESULT_OK);
  });

  it('ignores the result of another request', async () => {
    const earlierResult = waitForActivityResult(startWithoutFinishing);

    await waitForActivityResult(createActivityStub(RESULT_OK));

    expect(await earlierResult).toBe(RESULT_CANCELED);
  });

  it('rejects when the activity cannot be started', async () => {
    await expect(waitForActivityResult(failToStart)).rejects.toThrow('No activity found');
  });

  it.each([
    ['finishes', createActivityStub(RESULT_OK)],
    ['cannot be started', failToStart],
  ])('removes its listeners when the activity %s', async (_outcome, startActivity) => {
    await Promise.allSettled([waitForActivityResult(startActivity)]);

    expect(activityEvents.eventNames()).toEqual([]);
  });
});
