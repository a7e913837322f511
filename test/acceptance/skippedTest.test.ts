import { findReportRow, showAllDisplayColors, skipTests } from '../support/phoneTests';
import { openTool, pressButton, renderApp } from '../support/renderApp';

jest.useFakeTimers();

describe('Skipped test', () => {
  it('reports a test whose permission was denied as skipped, with the reason', async () => {
    const { hardware } = await renderApp();
    hardware.deniedPermissions.add('camera');

    await openTool('Phone tests');
    await pressButton('Run all');
    await pressButton('Start');
    await showAllDisplayColors();
    await pressButton('Pass');
    await skipTests(6);
    await pressButton('Next');
    await pressButton('Back');
    await pressButton('View report');

    expect(await findReportRow('Display colors')).toHaveTextContent(/Passed/);
    expect(await findReportRow('Front camera')).toHaveTextContent(
      /SkippedNote: permission denied$/,
    );
  });
});
