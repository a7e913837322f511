import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  advanceTime,
  findReportRow,
  openTest,
  readStoredSessions,
  restartApp,
  skipTests,
  startTest,
  typeNote,
} from '../../../test/support/phoneTests';
import { openTool, pressButton, renderApp } from '../../../test/support/renderApp';

jest.useFakeTimers();

let services;

beforeEach(() => {
  services = createFakeServices();
});

async function runAllTests() {
  await renderApp(services);
  await openTool('Phone tests');
  await pressButton('Run all');
}

function throwNativeError() {
  throw new Error('java.lang.IllegalStateException');
}

describe('test sessions', () => {
  it('resumes an unfinished session after a restart', async () => {
    await runAllTests();
    await skipTests(2);

    await restartApp(services);
    await openTool('Phone tests');
    await pressButton(/^Resume/);
    await pressButton('Skip');

    expect(await readStoredSessions(services)).toMatchObject([
      { results: [{ testId: 'display' }, { testId: 'multiTouch' }, { testId: 'speaker' }] },
    ]);
  });

  it('closes the unfinished session as it is when a new one starts', async () => {
    await startTest('Battery', services);
    await pressButton('Fail');

    await pressButton(/^Run all/);
    await pressButton('Skip');

    expect(await readStoredSessions(services)).toMatchObject([
      { finishedAt: null, results: [{ testId: 'display' }] },
      { finishedAt: expect.any(String), results: [{ testId: 'battery', status: 'fail' }] },
    ]);
  });

  it('shows a typed note in the report', async () => {
    await startTest('Battery', services);
    await typeNote('Drains <fast> & 熱い');

    await pressButton('Fail');
    await pressButton('View report');

    expect(await findReportRow('Battery')).toHaveTextContent(/Note: Drains <fast> & 熱い$/);
  });

  it('asks before it discards a typed note', async () => {
    await openTest('Battery', services);
    await typeNote('Swollen');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Run all' })).toBeOnTheScreen();
  });
});

describe('absent hardware', () => {
  it('is recorded as unsupported', async () => {
    services.hardware.missingFeatures.add('flash');

    await openTest('Flashlight', services);

    expect(await screen.findByRole('heading', { name: 'Not supported' })).toBeOnTheScreen();
    expect(await readStoredSessions(services)).toMatchObject([
      { results: [{ testId: 'flashlight', status: 'unsupported' }] },
    ]);
  });

  it('is counted from the first single test on', async () => {
    services.hardware.missingFeatures.add('earpiece').add('flash').add('proximity');
    await startTest('Battery', services);

    await pressButton('Pass');

    expect(await screen.findByLabelText('N/A: 3')).toBeOnTheScreen();
  });

  it('is not assumed when the feature list is unreadable', async () => {
    services.hardware.listMissingFeatures = async () => throwNativeError();

    await openTest('Flashlight', services);

    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});

describe('test permissions', () => {
  it.each([
    ['Microphone', 'microphone'],
    ['Flashlight', 'camera'],
    ['Back camera', 'camera'],
    ['Bluetooth', 'bluetooth'],
    ['GPS fix', 'location'],
  ])('skips %s when %s is denied', async (title, permission) => {
    services.hardware.deniedPermissions.add(permission);

    await startTest(title, services);

    expect(await readStoredSessions(services)).toMatchObject([
      { results: [{ status: 'skipped', isPermissionDenied: true, measured: null }] },
    ]);
  });

  it('keeps a note of 200 characters whole when the permission is denied', async () => {
    services.hardware.deniedPermissions.add('camera');
    await startTest('Back camera', services);
    await typeNote('я'.repeat(200));

    await pressButton('Done');
    await pressButton('View report');

    expect(await findReportRow('Back camera')).toHaveTextContent(/permission denied; я{200}$/);
  });

  it('replaces the skipped result once the permission is granted', async () => {
    services.hardware.deniedPermissions.add('bluetooth');
    await startTest('Bluetooth', services);
    services.hardware.deniedPermissions.clear();

    await pressButton('Retry');
    await pressButton('Pass');

    expect(await readStoredSessions(services)).toMatchObject([
      { results: [{ status: 'pass', isPermissionDenied: false }] },
    ]);
  });

  it('does not treat the permission prompt as an interruption', async () => {
    services.hardware.requestPermission = async () => {
      services.lifecycle.setForeground(false);
      services.lifecycle.setForeground(true);
      return true;
    };

    await startTest('Microphone', services);

    expect(services.microphone.isRecording).toBe(true);
  });
});

describe('a camera test', () => {
  it('shows the picture again after the background', async () => {
    await startTest('Front camera', services);
    await screen.findByText('Did it work?');
    await act(async () => services.lifecycle.setForeground(false));

    await act(async () => services.lifecycle.setForeground(true));

    expect(services.camera.activePreview).toMatchObject({ facing: 'front' });
  });
});

describe('a software error', () => {
  it.each([
    ['Speaker', 'speaker', 'play'],
    ['Microphone', 'microphone', 'record'],
    ['Proximity', 'sensors', 'addProximityListener'],
    ['Front camera', 'hardware', 'requestPermission'],
  ])('in %s (%s.%s) records no result', async (title, portName, functionName) => {
    services[portName][functionName] = throwNativeError;

    await startTest(title, services);

    expect(await screen.findByText(/couldn't run this test/)).toBeOnTheScreen();
    expect(await readStoredSessions(services)).toEqual([]);
  });
});

describe.each([
  ['Skip', () => pressButton('Skip')],
  ['Back', () => pressButton('Back')],
  ['the background', () => act(async () => services.lifecycle.setForeground(false))],
])('leaving a test through %s', (_route, leaveTest) => {
  it.each([
    ['Flashlight', () => services.camera.activePreview !== null],
    ['Microphone', () => services.microphone.isRecording],
    ['Earpiece', () => services.speaker.isPlaying],
    ['Proximity', () => services.sensors.proximityEvent.getListenerCount() > 0],
    ['Accelerometer', () => services.sensors.accelerometerEvent.getListenerCount() > 0],
    ['Buttons', () => services.hardware.volumeKeyEvent.getListenerCount() > 0],
    ['GPS fix', () => services.hardware.gpsFixEvent.getListenerCount() > 0],
  ])('releases the hardware of %s', async (title, isHardwareInUse) => {
    await startTest(title, services);
    await advanceTime(1000);
    expect(isHardwareInUse()).toBe(true);

    await leaveTest();

    expect(isHardwareInUse()).toBe(false);
  });
});
