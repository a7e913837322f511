import { LoadingState } from '../../../components/LoadingState';
import { useServices } from '../../../context/ServicesContext';
import type { GpsFix, HardwarePort } from '../../../ports/hardware';
import { waitForResult } from '../../../utils/waitForResult';
import { type TestOutcome, type TestProps, useTestProcedure } from '../testProcedure';

const GPS_FIX_TIMEOUT_MS = 90_000;

const DISABLED_OUTCOME: TestOutcome = {
  status: 'inconclusive',
  measured: 'location: off',
  message: 'Location is off. Turn it on, then tap Retry.',
  settingsPage: 'location',
};

const TIMEOUT_OUTCOME: TestOutcome = {
  status: 'inconclusive',
  measured: `no fix in ${GPS_FIX_TIMEOUT_MS / 1000} s`,
  message: 'GPS found no position, which is normal indoors. Go outside, then tap Retry.',
};

async function testGps(hardware: HardwarePort, signal: AbortSignal): Promise<TestOutcome> {
  if (!(await hardware.isGpsEnabled())) {
    return DISABLED_OUTCOME;
  }
  const startMs = performance.now();
  const receiverFix = await waitForResult<GpsFix>(
    (resolve) =>
      hardware.addGpsFixListener((fix) => {
        if (!fix.isMock) {
          resolve(fix);
        }
      }),
    { signal, timeoutMs: GPS_FIX_TIMEOUT_MS },
  );
  if (!receiverFix) {
    return TIMEOUT_OUTCOME;
  }
  const accuracyMeters = Math.round(receiverFix.accuracyMeters);
  const elapsedSeconds = ((performance.now() - startMs) / 1000).toFixed(1);
  return {
    status: 'completed',
    measured: `accuracy: ${accuracyMeters} m, time to fix: ${elapsedSeconds} s`,
  };
}

export function GpsTest({ onOutcome }: TestProps) {
  const { hardware } = useServices();
  useTestProcedure((signal) => testGps(hardware, signal), onOutcome);
  return <LoadingState label="Searching for satellites…" />;
}
