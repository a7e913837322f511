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

function formatReading({ x, y, z }: Acceleration): string {
  return `x: ${x.toFixed(2)} g, y: ${y.toFixed(2)} g, z: ${z.toFixed(2)} g`;
}

async function testAccelerometer(sensors: SensorPort, signal: AbortSignal): Promise<TestOutcome> {
  let lastReading: Acceleration | undefined;
  const plausibleReading = await waitForResult<Acceleration>(
    (resolve) =>
      sensors.addAccelerometerListener((reading) => {
        if (lastReading && isPlausible(reading, lastReading)) {
          resolve(reading);
        }
        lastReading = reading;
      }),
    { signal, timeoutMs: ACCELEROMETER_TIMEOUT_MS },
  );

  if (plausibleReading) {
    return { status: 'verified', measured: formatReading(plausibleReading) };
  }
  return {
    status: 'inconclusive',
    measured: lastReading ? `stuck or implausible at ${formatReading(lastReading)}` : 'no readings',
    message: "The sensor didn't follow the phone's movement. Tap Retry and tilt it slowly.",
  };
}

export function AccelerometerTest({ onOutcome }: TestProps) {
  const { sensors } = useServices();
  useTestProcedure((signal) => testAccelerometer(sensors, signal), onOutcome);
  return <LoadingState label="Waiting for movement…" />;
}
