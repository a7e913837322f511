import { msg, t } from '@lingui/core/macro';
import { useState } from 'react';

import { LiveReading } from './LiveReading';
import { useServices } from '../../../context/ServicesContext';
import type { Reading } from '../../../domain/phoneTests/reading';
import type { ProximityReading, SensorPort } from '../../../ports/sensors';
import { UNAVAILABLE_TEXT } from '../../../utils/formatNumber';
import { waitForResult } from '../../../utils/waitForResult';
import { type TestOutcome, type TestProps, useTestProcedure } from '../testProcedure';

const PROXIMITY_TIMEOUT_MS = 15_000;
/** For the sensors that report a continuous distance. */
const NEAR_THRESHOLD_CM = 5;

type Zone = 'near' | 'far';

function getZone({ distanceCm, maxRangeCm }: ProximityReading): Zone {
  return distanceCm < Math.min(maxRangeCm, NEAR_THRESHOLD_CM) ? 'near' : 'far';
}

async function testProximity(
  sensors: SensorPort,
  signal: AbortSignal,
  onZone: (zone: Zone) => void,
): Promise<TestOutcome> {
  const distancesCm = new Map<Zone, number>();
  const hasBothZones = await waitForResult<true>(
    (resolve) =>
      sensors.addProximityListener((reading) => {
        const zone = getZone(reading);
        onZone(zone);
        distancesCm.set(zone, Math.round(reading.distanceCm));
        if (distancesCm.size === 2) {
          resolve(true);
        }
      }),
    { signal, timeoutMs: PROXIMITY_TIMEOUT_MS },
  );

  const measured: Reading = {
    kind: 'proximity',
    nearCm: distancesCm.get('near') ?? null,
    farCm: distancesCm.get('far') ?? null,
  };
  if (hasBothZones) {
    return { status: 'verified', measured };
  }
  return {
    status: 'inconclusive',
    measured,
    message: msg`The sensor didn't notice your hand. Some phones react only during a call: if the screen goes dark at your ear, the sensor works.`,
  };
}

export function ProximityTest({ onOutcome }: TestProps) {
  const { sensors } = useServices();
  const [zone, setZone] = useState<Zone | null>(null);
  useTestProcedure((signal) => testProximity(sensors, signal, setZone), onOutcome);

  if (zone === null) {
    return <LiveReading value={UNAVAILABLE_TEXT} caption={t`Waiting for the sensor`} />;
  }
  return zone === 'near' ? (
    <LiveReading value={t`Near`} caption={t`Now take your hand away`} />
  ) : (
    <LiveReading value={t`Far`} caption={t`Now cover the top of the screen`} />
  );
}
