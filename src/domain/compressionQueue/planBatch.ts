import type { BatchItem } from './prepareBatch';
import { getRequiredFreeBytes } from '../media/compressMedia';
import { estimateOutputBytes } from '../media/estimateSize';
import type { PresetName } from '../media/presets';

export interface PlannedItem {
  item: BatchItem;
  estimatedBytes: number;
  /** False if the copies of the items before it leave too little free space. */
  hasEnoughSpace: boolean;
}

interface BatchPlan {
  plannedItems: PlannedItem[];
  sourceBytes: number;
  estimatedBytes: number;
}

/** Returns the estimated output bytes per source byte of the inspected `items`. */
function getSampleRatio(items: readonly BatchItem[], presetName: PresetName): number {
  let sourceBytes = 0;
  let outputBytes = 0;
  for (const { media } of items) {
    if (media) {
      sourceBytes += media.entry.sizeBytes;
      outputBytes += estimateOutputBytes(media, presetName);
    }
  }
  return sourceBytes > 0 ? outputBytes / sourceBytes : 1;
}

/** Estimates each copy, and predicts which items the queue can run with `freeBytes`. */
export function planBatch(
  items: readonly BatchItem[],
  presetName: PresetName,
  freeBytes: number,
): BatchPlan {
  const videos = items.filter((item) => item.isVideo);
  const photos = items.filter((item) => !item.isVideo);
  const videoRatio = getSampleRatio(videos, presetName);
  const photoRatio = getSampleRatio(photos, presetName);

  const plan: BatchPlan = { plannedItems: [], sourceBytes: 0, estimatedBytes: 0 };
  let remainingBytes = freeBytes;
  for (const item of items) {
    const { source, media, isVideo } = item;
    const estimatedBytes = media
      ? estimateOutputBytes(media, presetName)
      : Math.round(source.sizeBytes * (isVideo ? videoRatio : photoRatio));
    const hasEnoughSpace = getRequiredFreeBytes(source) <= remainingBytes;
    if (hasEnoughSpace) {
      remainingBytes -= estimatedBytes;
    }
    plan.plannedItems.push({ item, estimatedBytes, hasEnoughSpace });
    plan.sourceBytes += source.sizeBytes;
    plan.estimatedBytes += estimatedBytes;
  }
  return plan;
}
