import type { DiskSpace } from '../../../ports/fileSystem';
import { GB, MB } from '../../../utils/units';

export const MIN_TARGET_BYTES = 100 * MB;

const PRESET_BYTES = [1, 5, 10, 20, 50, 100, 200, 500].map((sizeGb) => sizeGb * GB);
const OPTION_COUNT = 3;
const AMOUNT_PATTERN = /^(\d*[.,]?\d*)\s*(gb)?$/i;

/** The current target and the nearest presets that exceed the free space, in ascending order. */
export function listTargetOptions(
  { freeBytes, totalBytes }: DiskSpace,
  targetBytes?: number,
): number[] {
  const presets = PRESET_BYTES.filter(
    (sizeBytes) => sizeBytes > freeBytes && sizeBytes < totalBytes,
  );
  return [...new Set(targetBytes ? [targetBytes, ...presets] : presets)]
    .slice(0, OPTION_COUNT)
    .sort((left, right) => left - right);
}

/** Reads gigabytes with either decimal separator. Returns null unless the volume can be that free. */
export function parseTargetBytes(text: string, totalBytes: number): number | null {
  const amountText = AMOUNT_PATTERN.exec(text.trim())?.[1].replace(',', '.');
  const sizeBytes = Math.round(Number(amountText) * GB);
  return sizeBytes >= MIN_TARGET_BYTES && sizeBytes <= totalBytes ? sizeBytes : null;
}
