import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import {
  advanceTime,
  emitEvents,
  readStoredSessions,
  startTest,
} from '../../../../test/support/phoneTests';
import { pressButton } from '../../../../test/support/renderApp';

jest.useFakeTimers();

let services;

beforeEach(() => {
  services = createFakeServices();
});

/** Expects an explanation, the answers Fail, Skip and Retry, and no recorded result. */
async function expectInconclusive(messagePattern) {
  expect(screen.getByText(messagePattern)).toBeOnTheScreen();
  const answers = ['Pass', 'Fail', 'Skip', 'Retry'].filter((label) => screen.queryByText(label));
  expect(answers).toEqual(['Fail', 'Skip', 'Retry']);
  expect(await readStoredSessions(services)).toEqual([]);
}

describe('a test is inconclusive', () => {
  it.each([
    ['always reports 5 cm', Array(3).fill({ distanceCm: 5, maxRangeCm: 5 })],
    ['always reports 0 cm', Array(3).fill({ distanceCm: 0, maxRangeCm: 5 })],
    ['is silent', []],
  ])('when the proximity sensor %s', async (_fault, readings) => {
    await startTest('Proximity', services);

    await emitEvents(services.sensors.proximityEvent, ...readings);
    await advanceTime(15_000);

    await expectInconclusive(/Some phones react only during a call/);
  });

  it.each([
    ['is stuck at 1 g', [1, 1, 1]],
    ['does not measure gravity', [0.01, 0.02, 3.9]],
    ['is silent', []],
  ])('when the accelerometer %s', async (_fault, zValues) => {
    const readings = zValues.map((z) => ({ x: 0, y: 0, z }));
    await startTest('Accelerometer', services);

    await emitEvents(services.sensors.accelerometerEvent, ...readings);
    await advanceTime(10_000);

    await expectInconclusive(/didn't follow the phone's movement/);
  });

  it('when earpiece playback switches to the speaker', async () => {
    await startTest('Earpiece', services);
    await advanceTime(2000);

    services.speaker.earpieceRoute = 'speaker';
    await advanceTime(250);

    await expectInconclusive(/didn't keep the sound in the earpiece/);
  });

  it('when the system never reports the earpiece route', async () => {
    services.speaker.earpieceRoute = null;

    await startTest('Earpiece', services);
    await advanceTime(6000);

    await expectInconclusive(/didn't keep the sound in the earpiece/);
  });

  it.each(['Speaker', 'Earpiece', 'Microphone'])('when %s would use a headset', async (title) => {
    services.speaker.setExternalOutputConnected(true);

    await startTest(title, services);

    await expectInconclusive(/Disconnect headphones/);
  });

  it.each(['Speaker', 'Microphone'])('when %s would play at volume 0', async (title) => {
    services.speaker.setMediaVolume(0);

    await startTest(title, services);

    await expectInconclusive(/The media volume is off/);
  });

  it('when the microphone delivers digital silence', async () => {
    services.microphone.sampleValue = 0;

    await startTest('Microphone', services);
    await advanceTime(4000);

    await expectInconclusive(/picked up nothing/);
  });

  it.each(['busy', 'failing'])('when the camera is %s', async (condition) => {
    services.camera.condition = condition;

    await startTest('Back camera', services);
    await advanceTime(10_000);

    await expectInconclusive(/The camera didn't open/);
  });

  it('when only one volume key responds', async () => {
    await startTest('Buttons', services);

    await emitEvents(services.hardware.volumeKeyEvent, 'up', 'up');
    await advanceTime(15_000);

    await expectInconclusive(/Volume down not sensed/);
  });

  it('when the only GPS fix is a mock location', async () => {
    await startTest('GPS fix', services);

    await emitEvents(services.hardware.gpsFixEvent, { accuracyMeters: 1, isMock: true });
    await advanceTime(90_000);

    await expectInconclusive(/GPS found no position/);
  });

  it.each([
    ['Wi-Fi', 'wifi'],
    ['Bluetooth', 'bluetooth'],
    ['GPS fix', 'gps'],
  ])('when the radio of %s is off', async (title, radio) => {
    services.hardware.disabledRadios.add(radio);

    await startTest(title, services);

    await expectInconclusive(/is off. Turn it on/);
  });

  it.each([
    ['unplugged', /No charger was detected/],
    ['paused', /Turn off any charge limit/],
    [null, /couldn't run this test/],
  ])('when chargingState is %s', async (chargingState, expectedMessage) => {
    services.deviceInfo.battery.chargingState = chargingState;

    await startTest('Charging', services);
    await advanceTime(15_000);

    await expectInconclusive(expectedMessage);
  });

  it('when the screen never senses two fingers', async () => {
    await startTest('Multi-touch', services);

    await pressButton('Done');

    await expectInconclusive(/never sensed two fingers/);
  });

  it('when the app goes to the background', async () => {
    await startTest('Speaker', services);

    await act(async () => services.lifecycle.setForeground(false));

    await expectInconclusive(/was interrupted/);
  });
});

describe('after an inconclusive attempt', () => {
  beforeEach(async () => {
    services.hardware.disabledRadios.add('wifi');
    await startTest('Wi-Fi', services);
  });

  it('Retry measures again', async () => {
    services.hardware.disabledRadios.clear();

    await pressButton('Retry');

    expect(await screen.findByText(/-52 dBm/)).toBeOnTheScreen();
  });

  it('Fail records what was observed', async () => {
    await pressButton('Fail');

    expect(await readStoredSessions(services)).toMatchObject([
      { results: [{ status: 'fail', measured: { kind: 'radioOff' } }] },
    ]);
  });

  it('"Open settings" opens the page of the radio', async () => {
    const openSettings = jest.spyOn(services.hardware, 'openSettings');

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalledWith('wifi');
  });
});
