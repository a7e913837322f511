import { msg, t } from '@lingui/core/macro';
import { useState } from 'react';

import { StatCards } from '../../../components/StatCards';
import { useServices } from '../../../context/ServicesContext';
import type { Reading } from '../../../domain/phoneTests/reading';
import type { HardwarePort, VolumeKey } from '../../../ports/hardware';
import { waitForResult } from '../../../utils/waitForResult';
import { type TestOutcome, type TestProps, useTestProcedure } from '../testProcedure';

const KEY_PRESS_TIMEOUT_MS = 15_000;
const VOLUME_KEYS: VolumeKey[] = ['up', 'down'];

async function testButtons(
  hardware: HardwarePort,
  signal: AbortSignal,
  onPress: (pressedKeys: VolumeKey[]) => void,
): Promise<TestOutcome> {
  const pressedKeys = new Set<VolumeKey>();
  const hasAllKeys = await waitForResult<true>(
    (resolve) =>
      hardware.addVolumeKeyListener((key) => {
        pressedKeys.add(key);
        onPress([...pressedKeys]);
        if (pressedKeys.size === VOLUME_KEYS.length) {
          resolve(true);
        }
      }),
    { signal, timeoutMs: KEY_PRESS_TIMEOUT_MS },
  );

  const measured: Reading = { kind: 'volumeKeys', pressedKeys: [...pressedKeys] };
  return hasAllKeys
    ? { status: 'completed', measured }
    : {
        status: 'inconclusive',
        measured,
        message: msg`Time ran out. Tap Retry, then press both keys.`,
      };
}

export function ButtonsTest({ onOutcome }: TestProps) {
  const { hardware } = useServices();
  const [pressedKeys, setPressedKeys] = useState<VolumeKey[]>([]);
  useTestProcedure((signal) => testButtons(hardware, signal, setPressedKeys), onOutcome);

  return (
    <StatCards
      statistics={VOLUME_KEYS.map((key) => ({
        label: key === 'up' ? t`Volume up` : t`Volume down`,
        value: pressedKeys.includes(key) ? t`Pressed` : t`Waiting`,
        color: pressedKeys.includes(key) ? 'success' : 'secondaryText',
      }))}
    />
  );
}
