import { describeReading } from './describeReading';
import { activatePhoneLocale } from '../../test/support/activatePhoneLocale';

const BATTERY = {
  kind: 'battery',
  health: 'good',
  level: 0.76,
  temperatureCelsius: 29.5,
  cycleCount: 412,
};

describe('describeReading', () => {
  it.each([
    [-60, 'Strong signal'],
    [-61, 'Fair signal'],
    [-75, 'Fair signal'],
    [-76, 'Weak signal'],
  ])('summarizes %i dBm as "%s"', (signalDbm, expectedSummary) => {
    const reading = { kind: 'wifi', connection: { signalDbm, frequencyMhz: 2412 } };

    expect(describeReading(reading).summary).toBe(expectedSummary);
  });

  it.each([
    [{ kind: 'recording', peakLevelDb: -41 }, 'Faint sound recorded', 'Peak level -41 dBFS'],
    [{ kind: 'recording', peakLevelDb: null }, 'No sound recorded', ''],
    [{ kind: 'proximity', nearCm: 0, farCm: 5 }, 'Hand sensed', 'Near 0 cm, far 5 cm'],
    [{ kind: 'proximity', nearCm: 0, farCm: null }, 'No hand sensed', 'Always 0 cm'],
    [{ kind: 'accelerationTimeout', sampleCount: 0 }, 'No movement sensed', 'No readings'],
    [{ kind: 'volumeKeys', pressedKeys: ['down'] }, 'Volume up not sensed', '1 of 2 keys'],
    [{ kind: 'wifi', connection: null }, 'Switched on', 'Not connected to a network'],
    [
      { kind: 'gps', accuracyMeters: 21, durationMs: 9000 },
      'Rough position found',
      'Within 21 m, after 9 s',
    ],
    [{ kind: 'charging', chargingState: 'paused' }, 'Not charging', 'Charger connected'],
    [{ ...BATTERY, cycleCount: null }, 'Battery health is good', '76% charged, 29.5 °C'],
  ])('describes %j as "%s"', (reading, expectedSummary, expectedDetail) => {
    expect(describeReading(reading)).toEqual({ summary: expectedSummary, detail: expectedDetail });
  });

  it('formats a figure for the active locale', () => {
    activatePhoneLocale({ languageTags: ['pt-BR'] });

    expect(describeReading(BATTERY).detail).toContain('29,5');
  });
});
