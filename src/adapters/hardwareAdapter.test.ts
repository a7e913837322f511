import { impactAsync } from 'expo-haptics';
import { PermissionsAndroid, Platform } from 'react-native';

import { createHardwareAdapter } from './hardwareAdapter';
import { hardwareModule } from '../../modules/sparebyte/src/HardwareModule';
import { speakerModule } from '../../modules/sparebyte/src/SpeakerModule';
import { getStartedIntents } from '../../test/support/mockActivitiesModule';

jest.mock('expo', () => ({ requireNativeModule: () => ({}) }));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: { Heavy: 'heavy' },
}));
jest.mock('../../modules/sparebyte/src/ActivitiesModule', () =>
  jest.requireActual('../../test/support/mockActivitiesModule'),
);

const adapter = createHardwareAdapter();

beforeEach(() => {
  hardwareModule.addListener = jest.fn(() => ({ remove: jest.fn() }));
});

describe('hardwareAdapter', () => {
  it('lists the features that a tablet lacks', async () => {
    const names = ['camera.front', 'microphone', 'sensor.accelerometer', 'touchscreen.multitouch'];
    hardwareModule.listSystemFeatures = async () =>
      [...names, 'bluetooth', 'wifi'].map((name) => `android.hardware.${name}`);
    hardwareModule.hasVibrator = async () => false;
    speakerModule.getOutputTypes = () => [2];
    const expectedFeatures = ['backCamera', 'earpiece', 'flash', 'gps', 'proximity', 'vibrator'];

    expect(await adapter.listMissingFeatures()).toEqual(expectedFeatures);
  });

  it.each([
    ['granted', true],
    ['denied', false],
    ['never_ask_again', false],
  ])('maps fine location "%s" with coarse location to %p', async (status, expectedValue) => {
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
      'android.permission.ACCESS_FINE_LOCATION': status,
      'android.permission.ACCESS_COARSE_LOCATION': 'granted',
    });

    expect(await adapter.requestPermission('location')).toBe(expectedValue);
  });

  it.each([
    [30, true],
    [31, false],
  ])('without BLUETOOTH_CONNECT on API %i, resolves to %p', async (apiLevel, expectedValue) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue({ 'android.permission.BLUETOOTH_CONNECT': 'denied' });

    expect(await adapter.requestPermission('bluetooth')).toBe(expectedValue);
  });

  it.each([
    [-60, { signalDbm: -60, frequencyMhz: 2412 }],
    [-127, null],
  ])('maps a Wi-Fi signal of %i dBm to %j', async (signalDbm, expectedConnection) => {
    hardwareModule.getWifiState = async () => ({ isEnabled: true, signalDbm, frequencyMhz: 2412 });

    expect((await adapter.getWifiState()).connection).toEqual(expectedConnection);
  });

  it('passes the name of a pressed volume key', () => {
    const listener = jest.fn();
    adapter.addVolumeKeyListener(listener);
    const [, emitEvent] = hardwareModule.addListener.mock.lastCall;

    emitEvent({ key: 'down' });

    expect(listener).toHaveBeenCalledWith('down');
  });

  it('stops the GPS receiver on unsubscribe', () => {
    hardwareModule.startGpsUpdates = jest.fn();
    hardwareModule.stopGpsUpdates = jest.fn();
    const unsubscribe = adapter.addGpsFixListener(jest.fn());

    unsubscribe();

    expect(hardwareModule.stopGpsUpdates).toHaveBeenCalled();
  });

  it('vibrates with the strongest impact', async () => {
    await adapter.vibrate();

    expect(impactAsync).toHaveBeenCalledWith('heavy');
  });

  it('opens the settings page of a radio', async () => {
    await adapter.openSettings('wifi');

    expect(getStartedIntents()).toMatchObject([
      { action: 'android.settings.WIFI_SETTINGS', uri: null },
    ]);
  });
});
