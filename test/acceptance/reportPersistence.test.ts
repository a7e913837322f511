import { screen } from '@testing-library/react-native';

import { advanceTime, restartApp, showAllDisplayColors, skipTests } from '../support/phoneTests';
import { openTool, pressButton, renderApp } from '../support/renderApp';

jest.useFakeTimers();

describe('Report persistence', () => {
  it('lists a completed session after a restart, until it is deleted', async () => {
    const services = await renderApp();
    services.hardware.missingFeatures.add('multiTouch').add('earpiece');
    await openTool('Phone tests');
    await pressButton('Run all');
    await pressButton('Start');
    await showAllDisplayColors();
    await pressButton('Pass');
    await advanceTime(2000);
    await pressButton('Start');
    await pressButton('Fail');
    await advanceTime(2000);
    await skipTests(13);
    await screen.findByRole('button', { name: 'Share as image' });

    await restartApp(services);
    await openTool('Test report');

    expect(await screen.findByRole('button', { name: /All 17 tests/ })).toHaveTextContent(
      /1 passed1 failed13 skipped2 not supported$/,
    );

    await pressButton(/All 17 tests/);
    await pressButton('Delete report');
    await pressButton('Delete');

    expect(await screen.findByText('Run a test to see results')).toBeOnTheScreen();
  });
});
