import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import { TEST_IDS, type TestId } from '../domain/phoneTests/testCatalog';
import type { TestSession } from '../domain/phoneTests/testSession';

export const TEST_TITLES: Record<TestId, MessageDescriptor> = {
  display: msg`Display colors`,
  multiTouch: msg`Multi-touch`,
  speaker: msg`Speaker`,
  earpiece: msg`Earpiece`,
  microphone: msg`Microphone`,
  vibration: msg`Vibration`,
  flashlight: msg`Flashlight`,
  frontCamera: msg`Front camera`,
  backCamera: msg`Back camera`,
  proximity: msg`Proximity`,
  accelerometer: msg`Accelerometer`,
  buttons: msg`Buttons`,
  battery: msg`Battery`,
  wifi: msg`Wi-Fi`,
  bluetooth: msg`Bluetooth`,
  gps: msg`GPS fix`,
  charging: msg({ message: 'Charging', context: 'name of a test' }),
};

export function describeSessionProgress({ results, finishedAt }: TestSession): string {
  const testCount = TEST_IDS.length;
  const resultCount = results.length;
  if (resultCount === testCount) {
    return t`All ${testCount} tests`;
  }
  return finishedAt === null
    ? t`In progress · ${resultCount} of ${testCount} tests`
    : t`${resultCount} of ${testCount} tests`;
}
