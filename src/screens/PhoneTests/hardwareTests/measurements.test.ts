import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import {
  advanceTime,
  emitEvents,
  readStoredSessions,
  showAllDisplayColors,
  startTest,
  swipeTouchArea,
} from '../../../../test/support/phoneTests';
import { pressButton } from '../../../../test/support/renderApp';

jest.useFakeTimers();

let services;

beforeEach(() => {
  services = createFakeServices();
  services.deviceInfo.battery.chargingState = 'charging';
});

async function readStoredResult() {
  const [session] = await readStoredSessions(services);
  return session.results[0];
}

function fireTouchEvent(eventName, touchCount) {
  const touches = Array.from({ length: touchCount }, (_, identifier) => ({
    identifier,
    pageX: 50 * identifier,
    pageY: 200,
  }));
  fireEvent(screen.getByLabelText('Touch area'), eventName, { nativeEvent: { touches } });
}

describe('tests on working hardware', () => {
  it.each([
    ['Speaker', 'Sound played', '3 notes at 40% volume'],
    ['Earpiece', 'Sound played', 'Through the earpiece only'],
    ['Microphone', 'Sound recorded', 'Peak level -12 dBFS'],
    ['Vibration', 'Vibration sent', '3 pulses'],
    ['Front camera', 'Camera opened', /^Ready in 0\.\d s$/],
    ['Battery', 'Battery health is good', '412 charge cycles, 76% charged, 29.5 °C'],
    ['Wi-Fi', 'Strong signal', '-52 dBm at 5180 MHz'],
    ['Bluetooth', 'Switched on', '2 paired devices'],
    ['Charging', 'Battery is charging', 'Charger connected'],
  ])('%s shows "%s" with its figures', async (title, expectedSummary, expectedDetail) => {
    await startTest(title, services);

    await advanceTime(9000);

    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
    expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
  });

  it('Display colors keeps a color while it is pressed', async () => {
    await startTest('Display colors', services);

    fireEvent(screen.getByLabelText(/^The screen is red/), 'pressIn');
    await advanceTime(10_000);

    expect(screen.getByLabelText(/^The screen is red/)).toBeOnTheScreen();
  });

  it('Display colors hides the status bar until the last color', async () => {
    const isStatusBarHidden = () =>
      screen.UNSAFE_getAllByType(StatusBar).some((statusBar) => statusBar.props.hidden);
    await startTest('Display colors', services);
    expect(isStatusBarHidden()).toBe(true);

    await showAllDisplayColors();

    expect(isStatusBarHidden()).toBe(false);
  });

  it('Display colors hides the navigation bar until the last color', async () => {
    const hiddenBarProps = { navigationBarHidden: true };
    await startTest('Display colors', services);
    expect(screen.UNSAFE_queryAllByProps(hiddenBarProps)).not.toHaveLength(0);

    await showAllDisplayColors();

    expect(screen.UNSAFE_queryAllByProps(hiddenBarProps)).toHaveLength(0);
  });

  it('Multi-touch draws a marker per finger', async () => {
    await startTest('Multi-touch', services);

    fireTouchEvent('touchStart', 5);
    fireTouchEvent('touchEnd', 3);

    expect(screen.getAllByTestId('touch-marker')).toHaveLength(3);
  });

  it('Multi-touch records the highest count', async () => {
    await startTest('Multi-touch', services);
    fireTouchEvent('touchStart', 5);
    fireTouchEvent('touchEnd', 0);

    await pressButton('Done');
    await pressButton('Pass');

    expect((await readStoredResult()).measured).toMatchObject({ maxTouchCount: 5 });
  });

  it('Multi-touch leaves a square on each dead area', async () => {
    await startTest('Multi-touch', services);

    swipeTouchArea({ rowCount: 11 });

    expect(screen.getAllByTestId('untouched-cell')).toHaveLength(6);
  });

  it('Multi-touch reports the number of dead areas', async () => {
    await startTest('Multi-touch', services);
    swipeTouchArea({ rowCount: 11 });

    await pressButton('Done');

    expect(screen.getByText('No touch sensed in 6 areas')).toBeOnTheScreen();
  });

  it('Microphone plays back what it recorded', async () => {
    const play = jest.spyOn(services.speaker, 'play');
    services.microphone.sampleValue = 1234;
    await startTest('Microphone', services);

    await advanceTime(4100);

    const [wavBytes] = play.mock.lastCall;
    expect(new Set(new Int16Array(wavBytes.buffer, 44))).toEqual(new Set([1234]));
  });

  it('Vibration repeats impacts for each pulse', async () => {
    const vibrate = jest.spyOn(services.hardware, 'vibrate');
    await startTest('Vibration', services);

    await advanceTime(3000);

    expect(vibrate).toHaveBeenCalledTimes(24);
  });

  it.each([
    ['Flashlight', { facing: 'back', isTorchEnabled: true }],
    ['Front camera', { facing: 'front', isTorchEnabled: false }],
    ['Back camera', { facing: 'back', isTorchEnabled: false }],
  ])('%s stays on until the user answers', async (title, expectedPreview) => {
    await startTest(title, services);
    await screen.findByText('Did it work?');

    await advanceTime(20_000);

    expect(services.camera.activePreview).toEqual(expectedPreview);
  });

  it.each([1, 5, 100])('Proximity passes by itself with a range of %i cm', async (maxRangeCm) => {
    await startTest('Proximity', services);

    await emitEvents(
      services.sensors.proximityEvent,
      { distanceCm: maxRangeCm, maxRangeCm },
      { distanceCm: 0, maxRangeCm },
    );

    expect(await readStoredResult()).toMatchObject({
      status: 'pass',
      measured: { nearCm: 0, farCm: maxRangeCm },
    });
  });

  it('Accelerometer passes by itself on a plausible reading', async () => {
    await startTest('Accelerometer', services);

    await emitEvents(
      services.sensors.accelerometerEvent,
      { x: 0, y: 0, z: 1 },
      { x: 0, y: 0.6, z: 0.8 },
    );

    expect(await readStoredResult()).toMatchObject({
      status: 'pass',
      measured: { x: 0, y: 0.6, z: 0.8 },
    });
  });

  it('Buttons records both keys', async () => {
    await startTest('Buttons', services);
    await emitEvents(services.hardware.volumeKeyEvent, 'down', 'up');

    await pressButton('Pass');

    expect((await readStoredResult()).measured).toMatchObject({ pressedKeys: ['down', 'up'] });
  });

  it('GPS fix records the accuracy and the time to fix', async () => {
    await startTest('GPS fix', services);
    await advanceTime(12_000);
    await emitEvents(services.hardware.gpsFixEvent, { accuracyMeters: 4.6, isMock: false });

    await pressButton('Pass');

    expect((await readStoredResult()).measured).toMatchObject({
      accuracyMeters: 5,
      durationMs: 12_000,
    });
  });
});
