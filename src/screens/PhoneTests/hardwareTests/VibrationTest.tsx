import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { LiveReading } from './LiveReading';
import { useServices } from '../../../context/ServicesContext';
import { waitForDuration } from '../../../utils/waitForResult';
import { type TestProps, useTestProcedure } from '../testProcedure';

const PULSE_COUNT = 3;
const PAUSE_MS = 400;
/** One impact is too short to be felt reliably, so each pulse is a series of them. */
const IMPACTS_PER_PULSE = 8;
const IMPACT_DURATION_MS = 60;

export function VibrationTest({ onOutcome }: TestProps) {
  const { hardware } = useServices();
  const [pulseNumber, setPulseNumber] = useState(1);

  useTestProcedure(async (signal) => {
    for (let pulseIndex = 0; pulseIndex < PULSE_COUNT; pulseIndex += 1) {
      setPulseNumber(pulseIndex + 1);
      for (let impactIndex = 0; impactIndex < IMPACTS_PER_PULSE; impactIndex += 1) {
        await hardware.vibrate();
        await waitForDuration(IMPACT_DURATION_MS, signal);
      }
      await waitForDuration(PAUSE_MS, signal);
    }
    return { status: 'completed', measured: { kind: 'vibration', pulseCount: PULSE_COUNT } };
  }, onOutcome);

  return <LiveReading value={t`Vibrating`} caption={t`Pulse ${pulseNumber} of ${PULSE_COUNT}`} />;
}
