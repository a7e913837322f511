import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import {
  advanceTime,
  emitEvents,
  readStoredSessions,
  showAllDisplayColors,
  startTest,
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
    ['Speaker', /^notes played: 3, volume: 40%$/],
    ['Earpiece', /^output route: earpiece$/],
    ['Microphone', /^peak level: -12 dBFS$/],
    ['Vibration', /^pulses sent: 3$/],
    ['Front camera', /^camera opened in 0\.\d s$/],
    ['Battery', /^health: good, level: 76%, temperature: 29.5 °C$/],
    ['Wi-Fi', /^signal: -52 dBm, frequency: 5180 MHz$/],
    ['Bluetooth', /^radio: on, paired devices: 2$/],
    ['Charging', /^charger: connected, battery: charging$/],
  ])('%s records %p', async (title, expectedPattern) => {
    await startTest(title, services);
    await advanceTime(9000);

    await pressButton('Pass');

    expect((await readStoredResult()).measured).toMatch(expectedPattern);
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

    expect((await readStoredResult()).measured).toBe('touch points: 5');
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
      measured: `far: ${maxRangeCm} cm, near: 0 cm`,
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
      measured: 'x: 0.00 g, y: 0.60 g, z: 0.80 g',
    });
  });

  it('Buttons records both keys', async () => {
    await startTest('Buttons', services);
    await emitEvents(services.hardware.volumeKeyEvent, 'down', 'up');

    await pressButton('Pass');

    expect((await readStoredResult()).measured).toBe('volume up: detected, volume down: detected');
  });

  it('GPS fix records the accuracy and the time to fix', async () => {
    await startTest('GPS fix', services);
    await advanceTime(12_000);
    await emitEvents(services.hardware.gpsFixEvent, { accuracyMeters: 4.6, isMock: false });

    await pressButton('Pass');

    expect((await readStoredResult()).measured).toMatch(/^accuracy: 5 m, time to fix: 12\.\d s$/);
  });
});
