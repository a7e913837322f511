import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';

import { formatDuration, formatList } from './formatText';
import type { Reading, ReadingOfKind } from '../domain/phoneTests/reading';
import type { BatteryHealth, ChargingState } from '../ports/deviceInfo';
import { formatDecimal, formatPercent } from '../utils/formatNumber';

const MIN_STRONG_SIGNAL_DBM = -60;
const MIN_FAIR_SIGNAL_DBM = -75;
const MIN_CLEAR_RECORDING_DB = -40;
const MAX_PRECISE_FIX_METERS = 20;

const HEALTH_SUMMARIES: Record<BatteryHealth, MessageDescriptor> = {
  good: msg`Battery health is good`,
  overheated: msg`Battery is overheated`,
  dead: msg`Battery is worn out`,
  overVoltage: msg`Battery voltage is too high`,
  failure: msg`Battery is faulty`,
  cold: msg`Battery is too cold`,
};

const CHARGING_SUMMARIES: Record<ChargingState, MessageDescriptor> = {
  charging: msg`Battery is charging`,
  full: msg`Battery is full`,
  paused: msg`Not charging`,
  unplugged: msg`Not charging`,
};

interface ReadingText {
  /** The reading in plain words. */
  summary: string;
  /** The figures behind `summary`. Empty if there are none. */
  detail: string;
}

function describeTouch(reading: ReadingOfKind<'touch'>): ReadingText {
  const { maxTouchCount, touchedCellCount, cellCount } = reading;
  const missedCellCount = cellCount - touchedCellCount;
  return {
    summary: plural(missedCellCount, {
      0: 'The whole screen responds',
      one: 'No touch sensed in # area',
      other: 'No touch sensed in # areas',
    }),
    detail: formatList([
      t`${touchedCellCount} of ${cellCount} areas`,
      plural(maxTouchCount, { one: '# finger at once', other: '# fingers at once' }),
    ]),
  };
}

function describeChime({ noteCount, volumeFraction }: ReadingOfKind<'chime'>): ReadingText {
  const volume = formatPercent(volumeFraction);
  return {
    summary: t`Sound played`,
    detail: plural(noteCount, {
      one: `# note at ${volume} volume`,
      other: `# notes at ${volume} volume`,
    }),
  };
}

function describeRecording({ peakLevelDb }: ReadingOfKind<'recording'>): ReadingText {
  if (peakLevelDb === null) {
    return { summary: t`No sound recorded`, detail: '' };
  }
  return {
    summary: peakLevelDb >= MIN_CLEAR_RECORDING_DB ? t`Sound recorded` : t`Faint sound recorded`,
    detail: t`Peak level ${peakLevelDb} dBFS`,
  };
}

function describeCamera({ kind, openDurationMs }: ReadingOfKind<'camera' | 'torch'>): ReadingText {
  if (openDurationMs === null) {
    return { summary: t`Camera unavailable`, detail: '' };
  }
  const seconds = formatDecimal(openDurationMs / 1000, 1);
  return {
    summary: kind === 'torch' ? t`Light switched on` : t`Camera opened`,
    detail: t`Ready in ${seconds} s`,
  };
}

function describeProximity({ nearCm, farCm }: ReadingOfKind<'proximity'>): ReadingText {
  if (nearCm !== null && farCm !== null) {
    return { summary: t`Hand sensed`, detail: t`Near ${nearCm} cm, far ${farCm} cm` };
  }
  const distanceCm = nearCm ?? farCm;
  return {
    summary: t`No hand sensed`,
    detail: distanceCm === null ? t`No readings` : t`Always ${distanceCm} cm`,
  };
}

function describeAcceleration(reading: ReadingOfKind<'acceleration'>): ReadingText {
  const [x, y, z] = [reading.x, reading.y, reading.z].map((value) => formatDecimal(value, 2));
  return { summary: t`Movement sensed`, detail: t`x: ${x} g, y: ${y} g, z: ${z} g` };
}

function describeVolumeKeys({ pressedKeys }: ReadingOfKind<'volumeKeys'>): ReadingText {
  const pressedKeyCount = pressedKeys.length;
  const detail = t`${pressedKeyCount} of 2 keys`;
  if (pressedKeyCount === 1) {
    const summary = pressedKeys[0] === 'up' ? t`Volume down not sensed` : t`Volume up not sensed`;
    return { summary, detail };
  }
  return { summary: pressedKeyCount === 0 ? t`No key sensed` : t`Both keys respond`, detail };
}

function describeBattery(reading: ReadingOfKind<'battery'>): ReadingText {
  const { health, cycleCount, level, temperatureCelsius } = reading;
  const figures: string[] = [];
  if (cycleCount !== null) {
    figures.push(plural(cycleCount, { one: '# charge cycle', other: '# charge cycles' }));
  }
  if (level !== null) {
    const percentage = formatPercent(level);
    figures.push(t`${percentage} charged`);
  }
  if (temperatureCelsius !== null) {
    const temperature = formatDecimal(temperatureCelsius, 1);
    figures.push(t`${temperature} °C`);
  }
  return {
    summary: health ? t(HEALTH_SUMMARIES[health]) : t`Battery health is unknown`,
    detail: formatList(figures),
  };
}

function describeWifi({ connection }: ReadingOfKind<'wifi'>): ReadingText {
  if (!connection) {
    return { summary: t`Switched on`, detail: t`Not connected to a network` };
  }
  const { signalDbm, frequencyMhz } = connection;
  const detail = t`${signalDbm} dBm at ${frequencyMhz} MHz`;
  if (signalDbm >= MIN_STRONG_SIGNAL_DBM) {
    return { summary: t`Strong signal`, detail };
  }
  return { summary: signalDbm >= MIN_FAIR_SIGNAL_DBM ? t`Fair signal` : t`Weak signal`, detail };
}

function describeGps({ accuracyMeters, durationMs }: ReadingOfKind<'gps'>): ReadingText {
  const duration = formatDuration(durationMs);
  if (accuracyMeters === null) {
    return { summary: t`No position found`, detail: t`Searched for ${duration}` };
  }
  const isPrecise = accuracyMeters <= MAX_PRECISE_FIX_METERS;
  return {
    summary: isPrecise ? t`Precise position found` : t`Rough position found`,
    detail: t`Within ${accuracyMeters} m, after ${duration}`,
  };
}

export function describeReading(reading: Reading): ReadingText {
  switch (reading.kind) {
    case 'colors':
      return {
        summary: t`All colors shown`,
        detail: plural(reading.colorCount, { one: '# color', other: '# colors' }),
      };
    case 'touch':
      return describeTouch(reading);
    case 'chime':
      return describeChime(reading);
    case 'earpiece':
      return reading.isRouteConfirmed
        ? { summary: t`Sound played`, detail: t`Through the earpiece only` }
        : { summary: t`Earpiece not confirmed`, detail: '' };
    case 'recording':
      return describeRecording(reading);
    case 'vibration':
      return {
        summary: t`Vibration sent`,
        detail: plural(reading.pulseCount, { one: '# pulse', other: '# pulses' }),
      };
    case 'camera':
    case 'torch':
      return describeCamera(reading);
    case 'proximity':
      return describeProximity(reading);
    case 'acceleration':
      return describeAcceleration(reading);
    case 'accelerationTimeout':
      return {
        summary: t`No movement sensed`,
        detail: plural(reading.sampleCount, {
          0: 'No readings',
          one: '# stuck or implausible reading',
          other: '# stuck or implausible readings',
        }),
      };
    case 'volumeKeys':
      return describeVolumeKeys(reading);
    case 'battery':
      return describeBattery(reading);
    case 'radioOff':
      return { summary: t`Switched off`, detail: '' };
    case 'wifi':
      return describeWifi(reading);
    case 'bluetooth':
      return {
        summary: t`Switched on`,
        detail: plural(reading.pairedDeviceCount, {
          one: '# paired device',
          other: '# paired devices',
        }),
      };
    case 'gps':
      return describeGps(reading);
    case 'charging':
      return {
        summary: t(CHARGING_SUMMARIES[reading.chargingState]),
        detail: reading.chargingState === 'unplugged' ? t`No charger sensed` : t`Charger connected`,
      };
    case 'text':
      return { summary: reading.text, detail: '' };
  }
}
