import {
  getBatteryLevel,
  getBuildId,
  // On Android this is Build.BOARD, which all phones of a model share. It is not an identifier.
  getDeviceId as getBoard,
  getManufacturer,
  getModel,
  getSecurityPatch,
  getSystemVersion,
  getTotalMemory,
  supportedAbis,
} from 'react-native-device-info';

import { type BatteryExtras, deviceModule } from '../../modules/sparebyte/src/DeviceModule';
import type { BatteryHealth, ChargingState, DeviceInfoPort } from '../ports/deviceInfo';
import { reportError } from '../utils/errors';

/** Keyed by `BatteryManager.BATTERY_HEALTH_*`. */
const HEALTH_BY_CODE = new Map<number | null, BatteryHealth>([
  [2, 'good'],
  [3, 'overheated'],
  [4, 'dead'],
  [5, 'overVoltage'],
  [6, 'failure'],
  [7, 'cold'],
]);

/** Keyed by `BatteryManager.BATTERY_STATUS_*`. Applies while a charger is connected. */
const PLUGGED_STATE_BY_CODE = new Map<number | null, ChargingState>([
  [2, 'charging'],
  [3, 'paused'],
  [4, 'paused'],
  [5, 'full'],
]);

const ABSENT_EXTRAS: BatteryExtras = {
  health: null,
  status: null,
  plugged: null,
  temperature: null,
  cycleCount: null,
};

/** Android and react-native-device-info return these in place of a value that they do not have. */
function isSentinel(value: unknown): boolean {
  return typeof value === 'number' ? value < 0 : value === 'unknown' || value === '';
}

/** Resolves to null if `getValue` fails or returns a sentinel. */
async function readField<Value>(getValue: () => Value | Promise<Value>): Promise<Value | null> {
  try {
    const value = await getValue();
    return isSentinel(value) ? null : value;
  } catch (error) {
    reportError('readDeviceField', error);
    return null;
  }
}

export function createDeviceInfoAdapter(): DeviceInfoPort {
  return {
    async getDeviceDetails() {
      const display = await readField(() => deviceModule.getDisplayInfo());
      return {
        manufacturer: await readField(getManufacturer),
        model: await readField(getModel),
        board: await readField(getBoard),
        androidVersion: await readField(getSystemVersion),
        securityPatch: await readField(getSecurityPatch),
        buildId: await readField(getBuildId),
        displayWidthPx: display?.widthPx ?? null,
        displayHeightPx: display?.heightPx ?? null,
        densityDpi: display?.densityDpi ?? null,
        refreshRateHz: display?.refreshRateHz ?? null,
        cpuCoreCount: await readField(() => deviceModule.getCpuCoreCount()),
        abis: await readField(supportedAbis),
        sensors: await readField(() => deviceModule.listSensors()),
      };
    },
    getMemoryStatus: async () => ({
      totalBytes: await readField(getTotalMemory),
      availableBytes: await readField(() => deviceModule.getAvailableMemoryBytes()),
    }),
    async getBatteryStatus() {
      const { health, status, plugged, temperature, cycleCount } =
        (await readField(() => deviceModule.getBatteryExtras())) ?? ABSENT_EXTRAS;
      return {
        level: await readField(getBatteryLevel),
        health: HEALTH_BY_CODE.get(health) ?? null,
        temperatureCelsius: temperature === null ? null : temperature / 10,
        chargingState: plugged === 0 ? 'unplugged' : (PLUGGED_STATE_BY_CODE.get(status) ?? null),
        // A phone that does not count cycles can report 0, which would pass for a new battery.
        cycleCount: cycleCount !== null && cycleCount > 0 ? cycleCount : null,
      };
    },
  };
}
