import { MAX_DEPTH, MAX_ENTRY_COUNT, type WalkOutcome } from '../../domain/storage/walkStorage';
import { formatInteger } from '../../utils/formatNumber';
import { Banner } from '../Banner';

function describeWalkOutcome(outcome: WalkOutcome): string | null {
  switch (outcome) {
    case 'complete':
      return null;
    case 'cancelled':
      return 'The scan was cancelled before it finished.';
    case 'entryLimit':
      return `The scan stopped at its limit of ${formatInteger(MAX_ENTRY_COUNT)} files and folders.`;
    case 'depthLimit':
      return `The scan stopped at its limit of ${MAX_DEPTH} folder levels.`;
  }
}

/** Renders nothing after a complete walk. */
export function PartialResultsBanner({ outcome }: { outcome: WalkOutcome }) {
  const message = describeWalkOutcome(outcome);
  if (message === null) {
    return null;
  }
  return <Banner icon="alert-outline" accent="orange" title="Partial results" message={message} />;
}
