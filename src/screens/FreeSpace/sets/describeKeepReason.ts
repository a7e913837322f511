import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import type { KeepReason, SuggestedFile } from '../../../domain/suggestions/suggestion';

const REASON_TEXTS: Record<KeepReason, MessageDescriptor> = {
  choice: msg`Your choice stays`,
  original: msg`The original stays`,
  resolution: msg`The highest resolution stays`,
  sharpness: msg`The sharpest stays`,
  fileSize: msg`The best quality stays`,
  camera: msg`The camera's copy stays`,
  filed: msg`The copy that you filed stays`,
  outsideApp: msg`The copy outside the app stays`,
  keptBefore: msg`The copy that you kept before stays`,
  name: msg`The original name stays`,
  age: msg`The oldest copy stays`,
  pathLength: msg`The copy that is easiest to find stays`,
};

export function describeKeepReason({ keepReason }: SuggestedFile): string {
  return keepReason ? t(REASON_TEXTS[keepReason]) : t`The first one stays`;
}
