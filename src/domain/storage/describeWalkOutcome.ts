import { MAX_DEPTH, MAX_ENTRY_COUNT, type WalkOutcome } from './walkStorage';
import { formatInteger } from '../../utils/formatNumber';

const DESCRIPTIONS: Record<WalkOutcome, string | null> = {
  complete: null,
  cancelled: 'The scan was cancelled before it finished.',
  entryLimit: `The scan stopped at its limit of ${formatInteger(MAX_ENTRY_COUNT)} files and folders.`,
  depthLimit: `The scan stopped at its limit of ${MAX_DEPTH} folder levels.`,
};

/** Tells the user why results are partial. Returns null for a complete walk. */
export function describeWalkOutcome(outcome: WalkOutcome): string | null {
  return DESCRIPTIONS[outcome];
}
