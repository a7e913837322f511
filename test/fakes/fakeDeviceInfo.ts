import type {
  BatteryStatus,
  DeviceDetails,
  DeviceInfoPort,
  MemoryStatus,
} from '../../src/ports/deviceInfo';
import { GB } from '../../src/utils/units';

/** A test changes what the phone reports by assigning to these fields. */
interface FakeDeviceInfo extends DeviceInfoPort {
  details: DeviceDetails;
  memory: MemoryStatus;
  battery: BatteryStatus;
}

export function createFakeDeviceInfo(): FakeDeviceInfo {
  const deviceInfo: FakeDeviceInfo = {
    details: {
      manufacturer: 'Norvik',
      model: 'N7 Pro',
      board: 'fjord',
      androidVersion: '15',
      securityPatch: '2026-11-05',
      buildId: 'NV3A.261105.007',
      displayWidthPx: 1080,
      displayHeightPx: 2400,
      densityDpi: 420,
      refreshRateHz: 120.00001,
      cpuCoreCount: 8,
      abis: ['arm64-v8a', 'armeabi-v7a'],
      sensors: [
        { name: 'MX42 Accelerometer', vendor: 'Motrix' },
        { name: 'MX42 Gyroscope', vendor: 'Motrix' },
        { name: 'LP30 Ambient Light', vendor: 'Lumetra' },
        { name: 'LP30 Proximity (wake-up)', vendor: 'Lumetra' },
      ],
    },
    memory: { totalBytes: 8 * GB, availableBytes: 3.1 * GB },
    battery: {
      level: 0.76,
      health: 'good',
      temperatureCelsius: 29.5,
      chargingState: 'unplugged',
      cycleCount: 412,
    },
    getDeviceDetails: async () => ({ ...deviceInfo.details }),
    getMemoryStatus: async () => ({ ...deviceInfo.memory }),
    getBatteryStatus: async () => ({ ...deviceInfo.battery }),
  };
  return deviceInfo;
}
