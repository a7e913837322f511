import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import { formatLosses } from './lossMessages';
import type { CompressionJob, KeepOnlyReason } from '../../domain/compressionQueue/job';
import type { SkipReason } from '../../domain/compressionQueue/prepareBatch';
import { getRequiredFreeBytes } from '../../domain/media/compressMedia';
import { MAX_IMAGE_BYTES } from '../../domain/media/inspectMedia';
import type { Loss } from '../../domain/media/losses';
import type { StorageEntry } from '../../ports/fileSystem';
import { formatBytes, formatPercent } from '../../utils/formatNumber';

const SKIP_MESSAGES: Record<Exclude<SkipReason, 'tooLarge'>, MessageDescriptor> = {
  missing: msg`This file is no longer there.`,
  changed: msg`This file changed after you chose it. Choose it again.`,
  trashed: msg`This file is in the trash or still being saved.`,
  empty: msg`This file is empty.`,
  unreadable: msg`This file is damaged or can't be read.`,
  hasCopy: msg`Its compressed copy is ready to replace it. To make another, delete that copy first.`,
  hasKeepOnlyCopy: msg`It already has a compressed copy. To make another, delete that copy first.`,
  animated: msg`GIFs and other animated images are skipped, because a copy wouldn't move.`,
  multipleImages: msg`This file holds several photos, and a copy would keep only one.`,
  raw: msg`RAW photos are skipped, because a copy would lose their editing data.`,
  unsupported: msg`This file is damaged, or its format can't be compressed.`,
  multipleTracks: msg`This video has several sound or picture tracks, and a copy would keep only one.`,
  unsupportedAudio: msg`This video's sound is in a format that a copy would lose.`,
  unsupportedEdits: msg`This video was trimmed or edited in a way that a copy would not keep.`,
  unsupportedFrameRate: msg`A copy would lose frames, as with time-lapses and some screen recordings.`,
  lowSpace: msg`Not enough free space.`,
  encodingFailed: msg`This phone couldn't compress it. The file may be damaged.`,
  invalidOutput: msg`The copy came out damaged or incomplete, so it was discarded.`,
  audioLost: msg`The copy would have lost sound, so it was discarded.`,
  framesLost: msg`The copy would have lost frames, so it was discarded.`,
  saveFailed: msg`The copy couldn't be saved. Check your free space and try again.`,
  savedCopyDiffers: msg`The copy in Compressed wasn't saved correctly. Keep this original.`,
};

const KEEP_ONLY_MESSAGES: Record<KeepOnlyReason, MessageDescriptor> = {
  originalNotFound: msg`Can't be replaced: its original wasn't found in this phone's storage. The copy may lack its location and file date.`,
  severalOriginals: msg`Can't be replaced: several files are identical to it, so choose one in Files.`,
  noLocationAccess: msg`Can't be replaced: the copy may lack its location. In Android Settings, allow Sparebyte access to photos and videos.`,
};

export function describeSkipReason(reason: SkipReason): string {
  const maxSize = formatBytes(MAX_IMAGE_BYTES);
  return reason === 'tooLarge'
    ? t`Photos over ${maxSize} can't be compressed.`
    : t(SKIP_MESSAGES[reason]);
}

export function describeRequiredSpace(source: StorageEntry): string {
  const size = formatBytes(getRequiredFreeBytes(source));
  return t`Not enough free space. It needs ${size}.`;
}

/** Returns what the user must know before giving up an original. */
export function listCautions(losses: Loss[], keepOnlyReason: KeepOnlyReason | null): string[] {
  const lossList = formatLosses(losses);
  return [
    ...(losses.length > 0 ? [t`The copy loses: ${lossList}.`] : []),
    ...(keepOnlyReason ? [t(KEEP_ONLY_MESSAGES[keepOnlyReason])] : []),
  ];
}

/** `fraction` is the progress of `job` if it is running. */
export function describeJob(job: CompressionJob, fraction = 0): string {
  switch (job.state) {
    case 'queued':
    case 'paused':
      return t`Waiting`;
    case 'running': {
      const percent = formatPercent(fraction);
      return fraction > 0 ? t`Compressing… ${percent}` : t`Compressing…`;
    }
    case 'done':
    case 'replacing':
    case 'replaced':
      return `${formatBytes(job.source.sizeBytes)} → ${formatBytes(job.output.sizeBytes)}`;
    case 'alreadyOptimized':
      return t`Already optimized`;
    case 'cancelled':
      return t`Cancelled`;
    case 'failed':
      // Android can clear the picker's copies from the cache at any time.
      return job.reason === 'missing' && job.keepOnlyReason === 'originalNotFound'
        ? t`Sparebyte no longer has this item. Choose it again.`
        : describeSkipReason(job.reason);
  }
}
