import { useEffect, useState } from 'react';

import { INTERRUPTED_OUTCOME, SOFTWARE_ERROR_OUTCOME, type TestOutcome } from './testProcedure';
import { useServices } from '../../context/ServicesContext';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import type { HardwarePermission } from '../../ports/hardware';
import { reportError } from '../../utils/errors';

export type AttemptState =
  | TestOutcome
  | { status: 'idle' | 'starting' | 'running' | 'unsupported' }
  | { status: 'denied'; permission: HardwarePermission };

/** The state of one test in the runner, from Start or Retry to its outcome. */
export function useTestAttempt(permission: HardwarePermission | undefined, isSupported: boolean) {
  const { hardware, lifecycle } = useServices();
  const { runTask } = useExclusiveTask();
  const [state, setState] = useState<AttemptState>({
    status: isSupported ? 'idle' : 'unsupported',
  });
  const [attemptCount, setAttemptCount] = useState(0);
  // The test's component, which holds the hardware, is mounted only while this is true.
  const [isActive, setIsActive] = useState(false);

  // A permission prompt also leaves the foreground, while the status is still `starting`.
  useEffect(
    () =>
      lifecycle.addForegroundListener((isForeground) => {
        if (!isForeground) {
          setIsActive(false);
          setState((current) => (current.status === 'running' ? INTERRUPTED_OUTCOME : current));
        }
      }),
    [lifecycle],
  );

  async function activateTest(): Promise<void> {
    setIsActive(false);
    setState({ status: 'starting' });
    if (permission && !(await hardware.requestPermission(permission))) {
      setState({ status: 'denied', permission });
      return;
    }
    setAttemptCount((count) => count + 1);
    setIsActive(true);
    setState({ status: 'running' });
  }

  return {
    state,
    attemptCount,
    isActive,
    startAttempt: () =>
      runTask(activateTest).catch((error) => {
        reportError('startPhoneTest', error);
        setState(SOFTWARE_ERROR_OUTCOME);
      }),
    reportOutcome(outcome: TestOutcome) {
      if (outcome.status !== 'completed' || !outcome.keepsRunning) {
        setIsActive(false);
      }
      setState(outcome);
    },
  };
}
