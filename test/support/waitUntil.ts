import { delay } from '../fakes/delay';

const POLL_INTERVAL_MS = 1;
const TIMEOUT_MS = 20_000;

/** Polls `isMet`, for a test that renders nothing and so has no `waitFor`. */
export async function waitUntil(isMet) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!isMet()) {
    if (Date.now() > deadlineMs) {
      throw new Error(`isMet is still false after ${TIMEOUT_MS} ms: ${isMet}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
