import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import { getUsedBytes } from '../../domain/storage/storageSnapshot';
import { formatList } from '../../i18n/formatText';
import type {
  BatteryHealth,
  BatteryStatus,
  ChargingState,
  DeviceDetails,
  MemoryStatus,
} from '../../ports/deviceInfo';
import type { DiskSpace } from '../../ports/fileSystem';
import { formatCalendarDate } from '../../utils/formatDate';
import {
  formatBytes,
  formatDecimal,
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
  id: 'device' | 'system' | 'display' | 'memory' | 'storage' | 'battery' | 'cpu' | 'sensors';
  title: string;
  fields: DeviceField[];
}

const HEALTH_LABELS: Record<BatteryHealth, MessageDescriptor> = {
  good: msg({ message: 'Good', context: 'battery health' }),
  overheated: msg`Overheated`,
  dead: msg({ message: 'Dead', context: 'battery health' }),
  overVoltage: msg`Over voltage`,
  failure: msg`Faulty`,
  cold: msg`Too cold`,
};

const CHARGING_LABELS: Record<ChargingState, MessageDescriptor> = {
  charging: msg`Yes`,
  full: msg`Fully charged`,
  paused: msg`Plugged in, not charging`,
  unplugged: msg`No`,
};

function createField<Value>(
  label: string,
  value: Value | null,
  formatValue: (value: Value) => string = String,
): DeviceField {
  return { label, value: value === null ? null : formatValue(value) };
}

function formatResolution({ displayWidthPx, displayHeightPx }: DeviceDetails): string | null {
  return displayWidthPx && displayHeightPx ? t`${displayWidthPx} × ${displayHeightPx} px` : null;
}

function formatRefreshRate(refreshRateHz: number): string {
  const frequency = formatInteger(Math.round(refreshRateHz));
  return t`${frequency} Hz`;
}

export function buildDeviceSections(
  { details, memory, battery }: DeviceReadings,
  diskSpace: DiskSpace | null,
): DeviceSection[] {
  return [
    {
      id: 'device',
      title: t`Device`,
      fields: [
        createField(t`Model`, details.model),
        createField(t`Manufacturer`, details.manufacturer),
        createField(t({ message: 'Board', context: 'mainboard' }), details.board),
      ],
    },
    {
      id: 'system',
      title: t`System`,
      fields: [
        createField(t`Android version`, details.androidVersion),
        createField(
          t`Security patch`,
          details.securityPatch && formatCalendarDate(details.securityPatch),
        ),
        createField(t({ message: 'Build', context: 'system build number' }), details.buildId),
      ],
    },
    {
      id: 'display',
      title: t({ message: 'Display', context: 'screen' }),
      fields: [
        createField(t`Resolution`, formatResolution(details)),
        createField(t`Density`, details.densityDpi, (dpi) => t`${dpi} dpi`),
        createField(t`Refresh rate`, details.refreshRateHz, formatRefreshRate),
      ],
    },
    {
      id: 'memory',
      title: t`Memory`,
      fields: [
        createField(t`Total RAM`, memory.totalBytes, formatBytes),
        createField(t`Available RAM`, memory.availableBytes, formatBytes),
      ],
    },
    {
      id: 'storage',
      title: t`Storage`,
      fields: [
        createField(t`Total`, diskSpace, (space) => formatBytes(space.totalBytes)),
        createField(t({ message: 'Used', context: 'storage space' }), diskSpace, (space) =>
          formatBytes(getUsedBytes(space)),
        ),
        createField(t({ message: 'Free', context: 'storage space' }), diskSpace, (space) =>
          formatBytes(space.freeBytes),
        ),
      ],
    },
    {
      id: 'battery',
      title: t`Battery`,
      fields: [
        createField(t({ message: 'Level', context: 'battery' }), battery.level, formatPercent),
        createField(t({ message: 'Health', context: 'battery' }), battery.health, (health) =>
          t(HEALTH_LABELS[health]),
        ),
        createField(t`Charge cycles`, battery.cycleCount, formatInteger),
        createField(
          t`Temperature`,
          battery.temperatureCelsius,
          (celsius) => `${formatDecimal(celsius, 1)} °C`,
        ),
        createField(t`Charging`, battery.chargingState, (state) => t(CHARGING_LABELS[state])),
      ],
    },
    {
      id: 'cpu',
      title: t`CPU`,
      fields: [
        createField(t`Cores`, details.cpuCoreCount),
        createField(t`ABI`, details.abis, formatList),
      ],
    },
    {
      id: 'sensors',
      title: t`Sensors`,
      fields: [
        createField(t`Sensors found`, details.sensors, (sensors) => String(sensors.length)),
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
