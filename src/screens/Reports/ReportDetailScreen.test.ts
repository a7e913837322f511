import { screen, within } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { findReportRow, readStoredSessions, startTest } from '../../../test/support/phoneTests';
import { pressButton } from '../../../test/support/renderApp';

jest.useFakeTimers();

let services;

beforeEach(async () => {
  jest.setSystemTime(new Date(2026, 2, 14, 9, 30));
  services = createFakeServices();
  await startTest('Wi-Fi', services);
  await pressButton('Pass');
  await pressButton('View report');
});

describe('ReportDetailScreen', () => {
  it('shows the measurement of a result', async () => {
    expect(await findReportRow('Wi-Fi')).toHaveTextContent(/signal: -52 dBm/);
  });

  it('marks a test without a result as not run', async () => {
    expect(await findReportRow('Speaker')).toHaveTextContent(/Not run$/);
  });

  it('has the model, the Android version, the date and all tests in the shared view', async () => {
    const report = await screen.findByTestId('report-document');

    expect(report).toHaveTextContent(/^Norvik N7 ProAndroid 1514 Mar 2026, 09:30/);
    expect(within(report).getAllByRole('listitem')).toHaveLength(17);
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
