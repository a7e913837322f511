import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeKeyValueStorage } from '../../../test/fakes/fakeKeyValueStorage';
import version1Rows from '../../../test/fixtures/storedFormatV1.json';
import { readStoredSessions, startTest, typeNote } from '../../../test/support/phoneTests';
import { pressButton } from '../../../test/support/renderApp';

jest.useFakeTimers();

let services;

beforeEach(() => {
  services = createFakeServices();
});

describe('repeating a test that passed with a note', () => {
  beforeEach(async () => {
    await startTest('Back camera', services);
    await typeNote('Scratched lens');
    await pressButton('Pass');
    await pressButton(/^Back camera/);
  });

  it('shows the note and keeps it', async () => {
    expect(await screen.findByDisplayValue('Scratched lens')).toBeOnTheScreen();

    await pressButton('Start');
    await pressButton('Fail');

    expect(await readStoredSessions(services)).toMatchObject([
      { results: [{ status: 'fail', note: 'Scratched lens' }] },
    ]);
  });

  it('keeps a note that is typed before Skip', async () => {
    await typeNote('Only dust');

    await pressButton('Skip');

    expect(await readStoredSessions(services)).toMatchObject([
      { results: [{ status: 'pass', note: 'Only dust' }] },
    ]);
  });

  it('says that the pass is kept when the permission has been revoked', async () => {
    services.hardware.deniedPermissions.add('camera');

    await pressButton('Start');

    expect(screen.getByText('Permission denied. The earlier pass is kept.')).toBeOnTheScreen();
    expect(await readStoredSessions(services)).toMatchObject([
      { results: [{ status: 'pass', isPermissionDenied: false }] },
    ]);
  });
});

describe('a single test after a finished report', () => {
  it.each([
    ['joins the report within a day', '2027-01-05T09:00:00Z', 1],
    ['starts a new report after a day', '2027-01-05T10:00:00Z', 2],
  ])('%s', async (_behavior, currentTime, expectedSessionCount) => {
    jest.setSystemTime(new Date(currentTime));
    services.keyValueStorage = createFakeKeyValueStorage(version1Rows);
    await startTest('Battery', services);

    await pressButton('Pass');

    expect(await readStoredSessions(services)).toHaveLength(expectedSessionCount);
  });
});
