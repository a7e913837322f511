import { t } from '@lingui/core/macro';

import type { Volume } from '../ports/fileSystem';

export function getVolumeName({ label }: Volume): string {
  return label ?? t`Internal storage`;
}
