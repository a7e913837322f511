import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  emitEvents,
  readStoredSessions,
  skipTests,
  swipeTouchArea,
} from '../../../test/support/phoneTests';
import { openTool, pressButton, renderApp, user } from '../../../test/support/renderApp';

jest.useFakeTimers();

let services;

beforeEach(async () => {
  services = await renderApp();
});

async function passAfter(durationMs) {
  await advanceTime(durationMs);
  await pressButton('Pass');
}

async function passScreenTests() {
  await pressButton('Start');
  for (let colorIndex = 0; colorIndex < 5; colorIndex += 1) {
    await advanceTime(4000);
  }
  await pressButton('Pass');
  swipeTouchArea({ rowCount: 12 });
  await pressButton('Pass');
}

async function passAudioTests() {
  await pressButton('Start');
  await passAfter(3500); // Speaker
  await pressButton('Start');
  await passAfter(6500); // Earpiece
  await passAfter(9000); // Microphone
}

async function passSensorTests({ proximityEvent, accelerometerEvent }) {
  await emitEvents(
    proximityEvent,
    { distanceCm: 5, maxRangeCm: 5 },
    { distanceCm: 0, maxRangeCm: 5 },
  );
  await advanceTime(2000);
  await emitEvents(accelerometerEvent, { x: 0, y: 0, z: 1 }, { x: 0, y: 0.6, z: 0.8 });
  await advanceTime(2000);
}

async function passAllTests({ deviceInfo, hardware, sensors }) {
  await passScreenTests();
  await passAudioTests();
  await passAfter(3000); // Vibration
  await passAfter(500); // Flashlight
  await passAfter(500); // Front camera
  await passAfter(500); // Back camera
  await passSensorTests(sensors);
  await emitEvents(hardware.volumeKeyEvent, 'up', 'down');
  await pressButton('Pass'); // Buttons
  await pressButton('Pass'); // Battery
  await pressButton('Pass'); // Wi-Fi
  await pressButton('Pass'); // Bluetooth
  await emitEvents(hardware.gpsFixEvent, { accuracyMeters: 5, isMock: false });
  await pressButton('Pass');
  deviceInfo.battery.chargingState = 'charging';
  await passAfter(500);
}

describe('Run all', () => {
  it('takes at most 25 taps from Home to Share, with one for each permission prompt', async () => {
    const press = jest.spyOn(user, 'press');
    const requestPermission = jest.spyOn(services.hardware, 'requestPermission');

    await openTool('Phone tests');
    await pressButton('Run all');
    await passAllTests(services);
    await pressButton('Share as image');

    const promptCount = new Set(requestPermission.mock.calls.flat()).size;
    expect(screen.getByTestId('report-document')).toHaveTextContent(/17Passed/);
    expect(press.mock.calls.length + promptCount).toBeLessThanOrEqual(25);
  });

  it('plays no sound before Start', async () => {
    await openTool('Phone tests');
    await pressButton('Run all');

    await skipTests(2);

    expect(screen.getByRole('heading', { name: 'Speaker' })).toBeOnTheScreen();
    expect(services.speaker.isPlaying).toBe(false);
  });

  it('shows a test without hardware as not supported, then continues', async () => {
    services.hardware.missingFeatures.add('multiTouch');
    await openTool('Phone tests');
    await pressButton('Run all');
    await pressButton('Skip');
    expect(screen.getByRole('heading', { name: 'Not supported' })).toBeOnTheScreen();

    await advanceTime(2000);

    expect(screen.getByRole('heading', { name: 'Speaker' })).toBeOnTheScreen();
  });

  it('leaves the unfinished session resumable after Back', async () => {
    await openTool('Phone tests');
    await pressButton(/^Battery/);
    await pressButton('Skip');

    await pressButton(/^Run all/);
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Resume/ })).toBeOnTheScreen();
    expect(await readStoredSessions(services)).toMatchObject([{ finishedAt: null }]);
  });
});
