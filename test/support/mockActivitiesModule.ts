import { EventEmitter } from 'node:events';

export const RESULT_OK = -1;
export const RESULT_CANCELED = 0;

export const activityEvents = new EventEmitter();

/** Returns a start function whose activity finishes at once. A null `resultCode` is a lost result. */
export function createActivityStub(resultCode: number | null) {
  return async (requestCode: number) => {
    if (resultCode !== null) {
      activityEvents.emit('onActivityResult', { requestCode, resultCode });
    }
    activityEvents.emit('onResume');
  };
}

/** Replaces the module of `ActivitiesModule.ts`. By default each activity ends with `RESULT_OK`. */
export const activitiesModule = {
  startActivity: jest.fn(createActivityStub(RESULT_OK)),
  startApp: jest.fn(),
  startWriteRequest: jest.fn(createActivityStub(RESULT_OK)),
  addListener(eventName: string, listener: () => void) {
    activityEvents.on(eventName, listener);
    return { remove: () => activityEvents.off(eventName, listener) };
  },
};

export function getStartedIntents() {
  const calls: unknown[][] = activitiesModule.startActivity.mock.calls;
  return calls.map(([, action, uri, extras]) => ({ action, uri, extras }));
}
