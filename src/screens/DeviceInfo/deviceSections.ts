import { getUsedBytes } from '../../domain/storage/storageSnapshot';
import type {
  BatteryHealth,
  BatteryStatus,
  ChargingState,
  DeviceDetails,
  MemoryStatus,
} from '../../ports/deviceInfo';
import type { DiskSpace } from '../../ports/fileSystem';
import {
  formatBytes,
  formatInteger,
  formatPercent,
  UNAVAILABLE_TEXT,
} from '../../utils/formatNumber';

export interface DeviceReadings {
  details: DeviceDetails;
  memory: MemoryStatus;
  battery: BatteryStatus;
}

/** `value` is null if the system does not supply it. */
interface DeviceField {
  label: string;
  value: string | null;
}

export interface DeviceSection {
  title: 'Device' | 'System' | 'Display' | 'Memory' | 'Storage' | 'Battery' | 'CPU' | 'Sensors';
  fields: DeviceField[];
}

const HEALTH_LABELS: Record<BatteryHealth, string> = {
  good: 'Good',
  overheated: 'Overheated',
  dead: 'Dead',
  overVoltage: 'Over voltage',
  failure: 'Faulty',
  cold: 'Too cold',
};

const CHARGING_LABELS: Record<ChargingState, string> = {
  charging: 'Yes',
  full: 'Fully charged',
  paused: 'Plugged in, not charging',
  unplugged: 'No',
};

function createField<Value>(
  label: string,
  value: Value | null,
  formatValue: (value: Value) => string = String,
): DeviceField {
  return { label, value: value === null ? null : formatValue(value) };
}

function formatResolution({ displayWidthPx, displayHeightPx }: DeviceDetails): string | null {
  return displayWidthPx && displayHeightPx ? `${displayWidthPx} × ${displayHeightPx} px` : null;
}

export function buildDeviceSections(
  { details, memory, battery }: DeviceReadings,
  diskSpace: DiskSpace | null,
): DeviceSection[] {
  return [
    {
      title: 'Device',
      fields: [
        createField('Model', details.model),
        createField('Manufacturer', details.manufacturer),
        createField('Board', details.board),
      ],
    },
    {
      title: 'System',
      fields: [
        createField('Android version', details.androidVersion),
        createField('Security patch', details.securityPatch),
        createField('Build', details.buildId),
      ],
    },
    {
      title: 'Display',
      fields: [
        createField('Resolution', formatResolution(details)),
        createField('Density', details.densityDpi, (dpi) => `${dpi} dpi`),
        createField('Refresh rate', details.refreshRateHz, (hertz) => `${Math.round(hertz)} Hz`),
      ],
    },
    {
      title: 'Memory',
      fields: [
        createField('Total RAM', memory.totalBytes, formatBytes),
        createField('Available RAM', memory.availableBytes, formatBytes),
      ],
    },
    {
      title: 'Storage',
      fields: [
        createField('Total', diskSpace, (space) => formatBytes(space.totalBytes)),
        createField('Used', diskSpace, (space) => formatBytes(getUsedBytes(space))),
        createField('Free', diskSpace, (space) => formatBytes(space.freeBytes)),
      ],
    },
    {
      title: 'Battery',
      fields: [
        createField('Level', battery.level, formatPercent),
        createField('Health', battery.health, (health) => HEALTH_LABELS[health]),
        createField('Charge cycles', battery.cycleCount, formatInteger),
        createField('Temperature', battery.temperatureCelsius, (celsius) => `${celsius} °C`),
        createField('Charging', battery.chargingState, (state) => CHARGING_LABELS[state]),
      ],
    },
    {
      title: 'CPU',
      fields: [
        createField('Cores', details.cpuCoreCount),
        createField('ABI', details.abis, (abis) => abis.join(', ')),
      ],
    },
    {
      title: 'Sensors',
      fields: [
        createField('Sensors found', details.sensors, (sensors) => String(sensors.length)),
        ...(details.sensors ?? []).map(({ name, vendor }) => createField(name, vendor || null)),
      ],
    },
  ];
}

export function formatSectionsAsText(sections: DeviceSection[]): string {
  const paragraphs = sections.map(({ title, fields }) => {
    const lines = fields.map(({ label, value }) => `${label}: ${value ?? UNAVAILABLE_TEXT}`);
    return [title, ...lines].join('\n');
  });
  return paragraphs.join('\n\n');
}
