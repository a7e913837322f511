import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { pressHardwareBack } from '../../../test/support/fileBrowser';
import { openTest, startTest } from '../../../test/support/phoneTests';

async function emitKeyboardEvent(eventName) {
  const endCoordinates = { screenX: 0, screenY: 360, width: 360, height: 280 };
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

describe('a test step', () => {
  it('hides its buttons only while the keyboard is open', async () => {
    await openTest('Battery');

    await emitKeyboardEvent('keyboardDidShow');
    expect(screen.queryByRole('button', { name: 'Skip' })).toBeNull();

    await emitKeyboardEvent('keyboardDidHide');
    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  });

  it("leaves a full-screen test on Android's back button", async () => {
    await startTest('Display colors');

    await pressHardwareBack();

    expect(screen.getByRole('button', { name: 'Run all' })).toBeOnTheScreen();
  });
});
