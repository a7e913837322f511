import type { ReadingOfKind } from './reading';
import type { DeviceInfoPort } from '../../ports/deviceInfo';
import type { Services } from '../../ports/services';
import { createErrorHandler } from '../../utils/errors';

/** The specifications in a test report. None of them identifies an individual phone. */
export interface PhoneFacts {
  manufacturer: string | null;
  model: string | null;
  androidVersion: string | null;
  securityPatch: string | null;
  storageBytes: number | null;
  memoryBytes: number | null;
  battery: ReadingOfKind<'battery'>;
}

export async function readBattery(deviceInfo: DeviceInfoPort): Promise<ReadingOfKind<'battery'>> {
  const { level, health, temperatureCelsius, cycleCount } = await deviceInfo.getBatteryStatus();
  return { kind: 'battery', level, health, temperatureCelsius, cycleCount };
}

/** Never rejects: a field that the system does not supply is null. */
export async function readPhoneFacts({
  deviceInfo,
  fileSystem,
}: Pick<Services, 'deviceInfo' | 'fileSystem'>): Promise<PhoneFacts> {
  const [details, memory, battery, diskSpace] = await Promise.all([
    deviceInfo.getDeviceDetails(),
    deviceInfo.getMemoryStatus(),
    readBattery(deviceInfo),
    fileSystem.getDiskSpace(fileSystem.internalVolume).catch(createErrorHandler('getDiskSpace')),
  ]);
  return {
    manufacturer: details.manufacturer,
    model: details.model,
    androidVersion: details.androidVersion,
    securityPatch: details.securityPatch,
    storageBytes: diskSpace?.totalBytes ?? null,
    memoryBytes: memory.totalBytes,
    battery,
  };
}
