import { Banner } from './Banner';
import { describeWalkOutcome } from '../domain/storage/describeWalkOutcome';
import type { WalkOutcome } from '../domain/storage/walkStorage';

/** Renders nothing after a complete walk. */
export function PartialResultsBanner({ outcome }: { outcome: WalkOutcome }) {
  const message = describeWalkOutcome(outcome);
  if (message === null) {
    return null;
  }
  return <Banner icon="alert-outline" accent="orange" title="Partial results" message={message} />;
}
