import {
  getBatteryLevel,
  getModel,
  getSecurityPatch,
  getTotalMemory,
} from 'react-native-device-info';

import { createDeviceInfoAdapter } from './deviceInfoAdapter';
import { deviceModule } from '../../modules/sparebyte/src/DeviceModule';

jest.mock('react-native-device-info', () => ({
  getBatteryLevel: jest.fn(async () => 0.5),
  getBuildId: async () => 'NV3A',
  getDeviceId: () => 'fjord',
  getManufacturer: async () => 'Norvik',
  getModel: jest.fn(() => 'N7'),
  getSecurityPatch: jest.fn(async () => '2026-11-05'),
  getSystemVersion: () => '15',
  getTotalMemory: jest.fn(async () => 8000),
  supportedAbis: async () => ['arm64-v8a'],
}));
jest.mock('../../modules/sparebyte/src/DeviceModule', () => ({
  deviceModule: {
    getDisplayInfo: jest.fn(async () => ({
      widthPx: 1080,
      heightPx: 2400,
      densityDpi: 420,
      refreshRateHz: 90,
    })),
    getAvailableMemoryBytes: async () => 3000,
    getBatteryExtras: jest.fn(async () => ({
      health: 2,
      status: 2,
      plugged: 1,
      temperature: 295,
      cycleCount: 412,
    })),
    getCpuCoreCount: async () => 8,
    listSensors: async () => [{ name: 'Gyroscope', vendor: 'Motrix' }],
  },
}));

const adapter = createDeviceInfoAdapter();

describe('deviceInfoAdapter.getDeviceDetails', () => {
  it('combines the fields of the library and the native module', async () => {
    expect(await adapter.getDeviceDetails()).toEqual({
      manufacturer: 'Norvik',
      model: 'N7',
      board: 'fjord',
      androidVersion: '15',
      securityPatch: '2026-11-05',
      buildId: 'NV3A',
      displayWidthPx: 1080,
      displayHeightPx: 2400,
      densityDpi: 420,
      refreshRateHz: 90,
      cpuCoreCount: 8,
      abis: ['arm64-v8a'],
      sensors: [{ name: 'Gyroscope', vendor: 'Motrix' }],
    });
  });

  it.each(['unknown', ''])('maps the sentinel "%s" to null', async (sentinel) => {
    getSecurityPatch.mockResolvedValueOnce(sentinel);

    expect(await adapter.getDeviceDetails()).toMatchObject({ securityPatch: null });
  });

  it('keeps the other fields when a getter throws', async () => {
    getModel.mockImplementationOnce(() => {
      throw new Error('Missing constant');
    });

    expect(await adapter.getDeviceDetails()).toMatchObject({ model: null, board: 'fjord' });
  });

  it('keeps the other fields when a native call rejects', async () => {
    deviceModule.getDisplayInfo.mockRejectedValueOnce(new Error('No display'));

    expect(await adapter.getDeviceDetails()).toMatchObject({ refreshRateHz: null, model: 'N7' });
  });
});

describe('deviceInfoAdapter.getMemoryStatus', () => {
  it('returns the total and the available memory', async () => {
    expect(await adapter.getMemoryStatus()).toEqual({ totalBytes: 8000, availableBytes: 3000 });
  });

  it('maps the sentinel -1 to null', async () => {
    getTotalMemory.mockResolvedValueOnce(-1);

    expect(await adapter.getMemoryStatus()).toEqual({ totalBytes: null, availableBytes: 3000 });
  });
});

describe('deviceInfoAdapter.getBatteryStatus', () => {
  function getStatusForExtras(extras) {
    deviceModule.getBatteryExtras.mockResolvedValueOnce({
      health: null,
      status: null,
      plugged: null,
      temperature: null,
      cycleCount: null,
      ...extras,
    });
    return adapter.getBatteryStatus();
  }

  it('maps the level and the battery extras', async () => {
    expect(await adapter.getBatteryStatus()).toEqual({
      level: 0.5,
      health: 'good',
      temperatureCelsius: 29.5,
      chargingState: 'charging',
      cycleCount: 412,
    });
  });

  it.each([
    { plugged: 0, status: 5, expectedState: 'unplugged' },
    { plugged: 2, status: 2, expectedState: 'charging' },
    { plugged: 1, status: 4, expectedState: 'paused' },
    { plugged: 1, status: 5, expectedState: 'full' },
    { plugged: 1, status: 1, expectedState: null },
  ])(
    'maps plugged $plugged with status $status to $expectedState',
    async ({ expectedState, ...extras }) => {
      expect((await getStatusForExtras(extras)).chargingState).toBe(expectedState);
    },
  );

  it('maps BATTERY_HEALTH_UNKNOWN to null', async () => {
    expect((await getStatusForExtras({ health: 1 })).health).toBeNull();
  });

  it.each([null, 0, -1])('maps a cycle count of %p to null', async (cycleCount) => {
    expect((await getStatusForExtras({ cycleCount })).cycleCount).toBeNull();
  });

  it('keeps a temperature below zero', async () => {
    expect((await getStatusForExtras({ temperature: -1 })).temperatureCelsius).toBe(-0.1);
  });

  it('keeps the level when the extras cannot be read', async () => {
    deviceModule.getBatteryExtras.mockRejectedValueOnce(new Error('No context'));

    expect(await adapter.getBatteryStatus()).toEqual({
      level: 0.5,
      health: null,
      temperatureCelsius: null,
      chargingState: null,
      cycleCount: null,
    });
  });

  it('maps an absent level, which the library divides by the scale, to null', async () => {
    getBatteryLevel.mockResolvedValueOnce(-1 / 100);

    expect((await adapter.getBatteryStatus()).level).toBeNull();
  });
});
