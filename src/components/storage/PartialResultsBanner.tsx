import { t } from '@lingui/core/macro';

import { MAX_DEPTH, MAX_ENTRY_COUNT, type WalkOutcome } from '../../domain/storage/walkStorage';
import { formatInteger } from '../../utils/formatNumber';
import { Banner } from '../Banner';

function describeWalkOutcome(outcome: WalkOutcome): string | null {
  const entryLimit = formatInteger(MAX_ENTRY_COUNT);
  switch (outcome) {
    case 'complete':
      return null;
    case 'cancelled':
      return t`The scan was cancelled before it finished.`;
    case 'entryLimit':
      return t`The scan stopped at its limit of ${entryLimit} files and folders.`;
    case 'depthLimit':
      return t`The scan stopped at its limit of ${MAX_DEPTH} folder levels.`;
  }
}

/** Renders nothing after a complete walk. */
export function PartialResultsBanner({ outcome }: { outcome: WalkOutcome }) {
  const message = describeWalkOutcome(outcome);
  if (message === null) {
    return null;
  }
  return (
    <Banner icon="alert-outline" accent="orange" title={t`Partial results`} message={message} />
  );
}
