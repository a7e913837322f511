import { msg, t } from '@lingui/core/macro';

import { LoadingState } from '../../../components/LoadingState';
import { useServices } from '../../../context/ServicesContext';
import type { GpsFix, HardwarePort } from '../../../ports/hardware';
import { waitForResult } from '../../../utils/waitForResult';
import { type TestOutcome, type TestProps, useTestProcedure } from '../testProcedure';

const GPS_FIX_TIMEOUT_MS = 90_000;

const DISABLED_OUTCOME: TestOutcome = {
  status: 'inconclusive',
  measured: { kind: 'radioOff' },
  message: msg`Location is off. Turn it on, then tap Retry.`,
  settingsPage: 'location',
};

const TIMEOUT_OUTCOME: TestOutcome = {
  status: 'inconclusive',
  measured: { kind: 'gps', accuracyMeters: null, durationMs: GPS_FIX_TIMEOUT_MS },
  message: msg`GPS found no position, which is normal indoors. Go outside, then tap Retry.`,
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
  const durationMs = Math.round(performance.now() - startMs);
  return { status: 'completed', measured: { kind: 'gps', accuracyMeters, durationMs } };
}

export function GpsTest({ onOutcome }: TestProps) {
  const { hardware } = useServices();
  useTestProcedure((signal) => testGps(hardware, signal), onOutcome);
  return <LoadingState label={t`Searching for satellites…`} />;
}
