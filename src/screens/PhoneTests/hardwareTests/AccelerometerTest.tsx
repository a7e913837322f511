import { msg, t } from '@lingui/core/macro';

import { LoadingState } from '../../../components/LoadingState';
import { useServices } from '../../../context/ServicesContext';
import type { Acceleration, SensorPort } from '../../../ports/sensors';
import { waitForResult } from '../../../utils/waitForResult';
import { type TestOutcome, type TestProps, useTestProcedure } from '../testProcedure';

const ACCELEROMETER_TIMEOUT_MS = 10_000;
const GRAVITY_TOLERANCE_G = 0.2;

/** A plausible reading measures gravity and, unlike that of a stuck sensor, has changed. */
function isPlausible({ x, y, z }: Acceleration, previous: Acceleration): boolean {
  const hasChanged = x !== previous.x || y !== previous.y || z !== previous.z;
  return hasChanged && Math.abs(Math.hypot(x, y, z) - 1) <= GRAVITY_TOLERANCE_G;
}

async function testAccelerometer(sensors: SensorPort, signal: AbortSignal): Promise<TestOutcome> {
  let lastReading: Acceleration | undefined;
  let sampleCount = 0;
  const plausibleReading = await waitForResult<Acceleration>(
    (resolve) =>
      sensors.addAccelerometerListener((reading) => {
        if (lastReading && isPlausible(reading, lastReading)) {
          resolve(reading);
        }
        lastReading = reading;
        sampleCount += 1;
      }),
    { signal, timeoutMs: ACCELEROMETER_TIMEOUT_MS },
  );

  if (plausibleReading) {
    const { x, y, z } = plausibleReading;
    return { status: 'verified', measured: { kind: 'acceleration', x, y, z } };
  }
  return {
    status: 'inconclusive',
    measured: { kind: 'accelerationTimeout', sampleCount },
    message: msg`The sensor didn't follow the phone's movement. Tap Retry and tilt it slowly.`,
  };
}

export function AccelerometerTest({ onOutcome }: TestProps) {
  const { sensors } = useServices();
  useTestProcedure((signal) => testAccelerometer(sensors, signal), onOutcome);
  return <LoadingState label={t`Waiting for movement…`} />;
}
