import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import { LoadingState } from '../../../components/LoadingState';
import { useServices } from '../../../context/ServicesContext';
import type { Reading } from '../../../domain/phoneTests/reading';
import type { ChargingState, DeviceInfoPort } from '../../../ports/deviceInfo';
import { waitForDuration } from '../../../utils/waitForResult';
import {
  SOFTWARE_ERROR_OUTCOME,
  type TestOutcome,
  type TestProps,
  useTestProcedure,
} from '../testProcedure';

const CHARGER_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 500;

const INCONCLUSIVE_MESSAGES: Partial<Record<ChargingState, MessageDescriptor>> = {
  paused: msg`The charger is connected, but the battery isn't charging. Turn off any charge limit or let the phone cool, then tap Retry.`,
  unplugged: msg`No charger was detected. Plug one in, then tap Retry.`,
};

async function readOutcome(deviceInfo: DeviceInfoPort): Promise<TestOutcome> {
  const { chargingState } = await deviceInfo.getBatteryStatus();
  if (!chargingState) {
    return SOFTWARE_ERROR_OUTCOME;
  }
  const measured: Reading = { kind: 'charging', chargingState };
  const message = INCONCLUSIVE_MESSAGES[chargingState];
  return message
    ? { status: 'inconclusive', measured, message }
    : { status: 'completed', measured };
}

async function testCharging(deviceInfo: DeviceInfoPort, signal: AbortSignal): Promise<TestOutcome> {
  const deadlineMs = performance.now() + CHARGER_TIMEOUT_MS;
  let outcome = await readOutcome(deviceInfo);
  while (outcome.status === 'inconclusive' && performance.now() < deadlineMs) {
    await waitForDuration(POLL_INTERVAL_MS, signal);
    outcome = await readOutcome(deviceInfo);
  }
  return outcome;
}

export function ChargingTest({ onOutcome }: TestProps) {
  const { deviceInfo } = useServices();
  useTestProcedure((signal) => testCharging(deviceInfo, signal), onOutcome);
  return <LoadingState label={t`Waiting for a charger…`} />;
}
