import { screen, within } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeKeyValueStorage } from '../../../test/fakes/fakeKeyValueStorage';
import version1Rows from '../../../test/fixtures/storedFormatV1.json';
import { findReportRow, readStoredSessions, startTest } from '../../../test/support/phoneTests';
import { openTool, pressButton, renderApp } from '../../../test/support/renderApp';
import { GB } from '../../utils/units';

jest.useFakeTimers();

let services;

describe('a report of stored format 1', () => {
  it('shows its reading and note, and the model', async () => {
    await renderApp({ keyValueStorage: createFakeKeyValueStorage(version1Rows) });
    await openTool('Test report');

    await pressButton(/1 of 17 tests/);

    expect(await findReportRow('Multi-touch')).toHaveTextContent(
      /Passedtouch points: 5Note: After the repair$/,
    );
    expect(await screen.findByText('Norvik N7 Pro')).toBeOnTheScreen();
  });
});

describe('ReportDetailScreen', () => {
  beforeEach(async () => {
    jest.setSystemTime(new Date(2026, 2, 14, 9, 30));
    services = createFakeServices();
    services.fileSystem.getDiskSpace = async () => ({ totalBytes: 64 * GB, freeBytes: 10 * GB });
    await startTest('Wi-Fi', services);
    await pressButton('Pass');
    await pressButton('View report');
  });

  it('shows the measurement of a result', async () => {
    expect(await findReportRow('Wi-Fi')).toHaveTextContent(/Strong signal-52 dBm/);
  });

  it('marks a test without a result as not run', async () => {
    expect(await findReportRow('Speaker')).toHaveTextContent(/Not run$/);
  });

  it('has the model, the Android version, the date and all tests in the shared view', async () => {
    const report = await screen.findByTestId('report-document');

    expect(report).toHaveTextContent(/^14 Mar 2026, 09:30.*Norvik N7 ProAndroid 15/);
    expect(within(report).getAllByRole('listitem')).toHaveLength(17);
  });

  it("shows the phone's facts as they were at the test", async () => {
    await pressButton('Back');
    Object.assign(services.deviceInfo.details, {
      androidVersion: '16',
      securityPatch: '2027-06-05',
    });
    services.deviceInfo.battery.cycleCount = 600;

    await pressButton('View report');

    expect(await screen.findByText('Android 15')).toBeOnTheScreen();
    expect(screen.getByLabelText('Usable storage: 64 GB')).toBeOnTheScreen();
    expect(screen.getByLabelText('Usable RAM: 8 GB')).toBeOnTheScreen();
    expect(screen.getByLabelText('Security patch: 5 Nov 2026')).toBeOnTheScreen();
    expect(screen.getByText(/^412 charge cycles/)).toBeOnTheScreen();
  });

  it('shows both dates of a session that was resumed on a later day', async () => {
    await pressButton('Back');
    jest.setSystemTime(new Date(2026, 2, 20));

    await pressButton(/^Battery/);
    await pressButton('Skip');
    await pressButton('View report');

    expect(await screen.findByText('14 Mar 2026 to 20 Mar 2026')).toBeOnTheScreen();
  });

  it('shares an image of the whole report', async () => {
    const shareFiles = jest.spyOn(services.sharing, 'shareFiles');
    services.viewCapture.captureView = async (viewRef) => `/${viewRef.current.props.testID}.png`;

    await pressButton('Share as image');

    expect(shareFiles).toHaveBeenCalledWith(['/report-document.png']);
  });

  it('says so when the image cannot be written', async () => {
    jest.spyOn(services.viewCapture, 'captureView').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Share as image');

    expect(await screen.findByText(/Couldn't share the report/)).toBeOnTheScreen();
  });

  it('keeps the session when its deletion is cancelled', async () => {
    await pressButton('Delete report');
    await pressButton('Cancel');

    expect(await readStoredSessions(services)).toHaveLength(1);
  });
});
