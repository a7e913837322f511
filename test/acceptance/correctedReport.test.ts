import { screen } from '@testing-library/react-native';

import { findReportRow, readStoredSessions, skipTests } from '../support/phoneTests';
import { openTool, pressButton, renderApp } from '../support/renderApp';

jest.useFakeTimers();

describe('Corrected report', () => {
  it('replaces a skipped result of a finished report when its test is repeated', async () => {
    const services = await renderApp();
    services.hardware.deniedPermissions.add('camera');
    await openTool('Phone tests');
    await pressButton('Run all');
    await skipTests(17);
    expect(await findReportRow('Front camera')).toHaveTextContent(/permission denied/);

    services.hardware.deniedPermissions.clear();
    await pressButton('Repeat a test');
    await pressButton(/^Front camera/);
    await pressButton('Start');
    await pressButton('Pass');

    const cameraRow = await findReportRow('Front camera');
    expect(cameraRow).toHaveTextContent(/Passed/);
    expect(cameraRow).not.toHaveTextContent(/permission denied/);
    expect(screen.getByTestId('report-document')).toHaveTextContent(/All 17 tests/);
    expect(await readStoredSessions(services)).toHaveLength(1);
  });
});
