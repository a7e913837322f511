import {
  createDiagnosticsLog,
  DIAGNOSTICS_KEY,
  MAX_ENTRY_COUNT,
  SAVE_DELAY_MS,
} from './diagnosticsLog';
import { createCodedError } from '../../test/fakes/codedError';
import { createFakeKeyValueStorage } from '../../test/fakes/fakeKeyValueStorage';
import { createFakeLifecycle } from '../../test/fakes/fakeLifecycle';
import { createErrorHandler, reportError } from '../utils/errors';
import { waitForDuration } from '../utils/waitForResult';

const START_MS = Date.UTC(2027, 0, 8);
const PRIVATE_PATH = '/storage/emulated/0/Download/passport.pdf';
const ACCESS_ERROR = createCodedError('EACCES', PRIVATE_PATH);

let stopRecording;
beforeEach(() => jest.useFakeTimers({ now: START_MS }));
afterEach(() => stopRecording());

/** A second call with the same `keyValueStorage` is a restart. */
function startLog(keyValueStorage = createFakeKeyValueStorage()) {
  stopRecording?.();
  const lifecycle = createFakeLifecycle();
  const log = createDiagnosticsLog({ keyValueStorage, lifecycle });
  stopRecording = log.startRecording();
  jest.spyOn(keyValueStorage, 'setItem');
  return { log, keyValueStorage, lifecycle };
}

function waitForSave() {
  return jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
}

function readStoredEntries(keyValueStorage) {
  return JSON.parse(keyValueStorage.rows.get(DIAGNOSTICS_KEY));
}

function getOperations(entries) {
  return entries.map(({ operation }) => operation);
}

describe('diagnostics log content', () => {
  it('stores the operation, code and time, and no other part of an error', async () => {
    const { keyValueStorage } = startLog();
    const error = Object.assign(new Error('Your login code is 4711'), {
      code: 'EACCES',
      path: PRIVATE_PATH,
    });

    reportError('deleteEntry', error);
    await waitForSave();

    expect(readStoredEntries(keyValueStorage)).toEqual([
      {
        operation: 'deleteEntry',
        code: 'EACCES',
        count: 1,
        firstAtMs: START_MS,
        lastAtMs: START_MS,
      },
    ]);
  });

  it.each([
    PRIVATE_PATH,
    'passport.pdf',
    'com.example.bank',
    'See you at 8',
    '4711',
    '',
    'E'.repeat(65),
  ])('does not keep "%s" as a code or an operation', async (text) => {
    const { log } = startLog();

    reportError(text, { code: text });

    expect(await log.listEntries()).toMatchObject([{ operation: 'unknown', code: 'unknown' }]);
  });

  it.each([
    [new TypeError(PRIVATE_PATH), 'TypeError'],
    ['passport', 'unknown'],
    [undefined, 'unknown'],
  ])('gives %p, which has no code, the code %s', async (error, expectedCode) => {
    const { log } = startLog();

    reportError('renderScreen', error);

    expect(await log.listEntries()).toMatchObject([{ code: expectedCode }]);
  });

  it('does not record a cancellation', async () => {
    const { log } = startLog();
    const controller = new AbortController();
    const wait = waitForDuration(1000, controller.signal).catch(createErrorHandler('runPhoneTest'));

    controller.abort();
    await wait;

    expect(await log.listEntries()).toEqual([]);
  });
});

describe('diagnostics log limits', () => {
  it('turns a burst of two alternating errors into two entries and one write', async () => {
    const { keyValueStorage } = startLog();

    for (let index = 0; index < 5000; index += 1) {
      reportError('listDirectory', ACCESS_ERROR);
      reportError('deleteEntry', ACCESS_ERROR);
    }
    await jest.runAllTimersAsync();

    expect(readStoredEntries(keyValueStorage)).toMatchObject([{ count: 5000 }, { count: 5000 }]);
    expect(keyValueStorage.setItem).toHaveBeenCalledTimes(1);
  });

  it('drops the least recent entry above MAX_ENTRY_COUNT', async () => {
    const { log } = startLog();
    const operations = Array.from({ length: MAX_ENTRY_COUNT + 1 }, (_, index) => `step${index}`);

    operations.forEach((operation) => reportError(operation, ACCESS_ERROR));

    expect(getOperations(await log.listEntries())).toEqual(operations.slice(1).reverse());
  });
});

describe('diagnostics log storage', () => {
  it('continues an entry after a restart', async () => {
    const { keyValueStorage } = startLog();
    reportError('deleteEntry', ACCESS_ERROR);
    await waitForSave();

    const { log } = startLog(keyValueStorage);
    reportError('deleteEntry', ACCESS_ERROR);

    expect(await log.listEntries()).toMatchObject([
      { count: 2, firstAtMs: START_MS, lastAtMs: START_MS + SAVE_DELAY_MS },
    ]);
  });

  it('saves without the delay when the app leaves the foreground', async () => {
    const { keyValueStorage, lifecycle } = startLog();
    reportError('deleteEntry', ACCESS_ERROR);

    lifecycle.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(readStoredEntries(keyValueStorage)).toHaveLength(1);
  });

  it('records its own failed write without another write', async () => {
    const { log, keyValueStorage } = startLog();
    keyValueStorage.isDiskFull = true;

    reportError('deleteEntry', ACCESS_ERROR);
    await jest.runAllTimersAsync();

    expect(keyValueStorage.setItem).toHaveBeenCalledTimes(1);
    expect(getOperations(await log.listEntries())).toEqual(['saveDiagnostics', 'deleteEntry']);
  });

  it('retries a failed write at the next foreground transition', async () => {
    const { keyValueStorage, lifecycle } = startLog();
    keyValueStorage.isDiskFull = true;
    reportError('deleteEntry', ACCESS_ERROR);
    await waitForSave();

    keyValueStorage.isDiskFull = false;
    lifecycle.setForeground(false);
    await waitForSave();

    expect(getOperations(readStoredEntries(keyValueStorage))).toContain('deleteEntry');
  });

  it('does not overwrite a row that it could not read', async () => {
    const { keyValueStorage } = startLog();
    keyValueStorage.unreadableKeys.add(DIAGNOSTICS_KEY);

    reportError('deleteEntry', ACCESS_ERROR);
    await jest.runAllTimersAsync();

    expect(keyValueStorage.setItem).not.toHaveBeenCalled();
  });

  it('replaces a corrupt row', async () => {
    const { keyValueStorage } = startLog(createFakeKeyValueStorage({ [DIAGNOSTICS_KEY]: '[{' }));

    reportError('deleteEntry', ACCESS_ERROR);
    await waitForSave();

    const expectedOperations = ['parseDiagnostics', 'deleteEntry'];
    expect(getOperations(readStoredEntries(keyValueStorage))).toEqual(expectedOperations);
  });

  it('clears the stored entries and those that await their write', async () => {
    const { log, keyValueStorage } = startLog();
    reportError('deleteEntry', ACCESS_ERROR);
    await waitForSave();
    reportError('listDirectory', ACCESS_ERROR);

    await log.clearEntries();
    await waitForSave();

    expect(await log.listEntries()).toEqual([]);
    expect(keyValueStorage.rows.has(DIAGNOSTICS_KEY)).toBe(false);
  });
});
