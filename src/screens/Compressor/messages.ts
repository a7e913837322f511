import type { CompressionJob, KeepOnlyReason } from '../../domain/media/compressionJob';
import { getRequiredFreeBytes } from '../../domain/media/compressMedia';
import { MAX_IMAGE_BYTES } from '../../domain/media/inspectMedia';
import type { Loss } from '../../domain/media/losses';
import type { FailureReason } from '../../domain/media/mediaError';
import { formatBytes, formatPercent } from '../../utils/formatNumber';

export const FAILURE_MESSAGES: Record<FailureReason, string> = {
  missing: 'This file is no longer there.',
  changed: 'This file changed after you chose it. Choose it again.',
  empty: 'This file is empty.',
  trashed: 'This file is in the trash or still being saved.',
  unreadable: "This file is damaged or can't be read.",
  tooLarge: `Photos over ${formatBytes(MAX_IMAGE_BYTES)} can't be compressed.`,
  animated: "GIFs and other animated images are skipped, because a copy wouldn't move.",
  multipleImages: 'This file holds several photos, and a copy would keep only one.',
  raw: 'RAW photos are skipped, because a copy would lose their editing data.',
  unsupported: "This file is damaged, or its format can't be compressed.",
  multipleTracks: 'This video has several sound or picture tracks, and a copy would keep only one.',
  unsupportedAudio: "This video's sound is in a format that a copy would lose.",
  unsupportedEdits: 'This video was trimmed or edited in a way that a copy would not keep.',
  unsupportedFrameRate: 'A copy would lose frames, as with time-lapses and some screen recordings.',
  lowSpace: 'Not enough free space.',
  encodingFailed: "This phone couldn't compress it. The file may be damaged.",
  invalidOutput: 'The copy came out damaged or incomplete, so it was discarded.',
  audioLost: 'The copy would have lost sound, so it was discarded.',
  framesLost: 'The copy would have lost frames, so it was discarded.',
  saveFailed: "The copy couldn't be saved. Check your free space and try again.",
  savedCopyDiffers: "The copy in Compressed wasn't saved correctly. Keep this original.",
};

const KEEP_ONLY_MESSAGES: Record<KeepOnlyReason, string> = {
  originalNotFound:
    "Can't be replaced: its original wasn't found in this phone's storage. The copy may lack its location.",
  severalOriginals:
    "Can't be replaced: several files are identical to it, so choose one in Files. The copy may lack its location.",
  noLocationAccess:
    "Can't be replaced: the copy may lack its location. In Android Settings, allow Sparebyte access to photos and videos.",
};

const LOSS_LABELS: Record<Loss, string> = {
  motionClip: 'motion clip',
  hdr: 'HDR',
  depth: 'depth data',
  sphericalView: '360° view',
  captions: 'captions and tags',
  subtitles: 'subtitles or chapters',
  extraData: 'extra camera data',
  panoramaDetail: 'panorama detail',
  slowMotion: 'slow motion',
  location: 'location',
  date: 'date',
};

export function describeLosses(losses: Loss[]): string {
  return losses.map((loss) => LOSS_LABELS[loss]).join(', ');
}

/** Returns what the user must know before giving up an original. */
export function listCautions(losses: Loss[], keepOnlyReason: KeepOnlyReason | null): string[] {
  return [
    ...(losses.length > 0 ? [`The copy loses: ${describeLosses(losses)}.`] : []),
    ...(keepOnlyReason ? [KEEP_ONLY_MESSAGES[keepOnlyReason]] : []),
  ];
}

export function describeJob(job: CompressionJob): string {
  switch (job.state) {
    case 'queued':
      return 'Waiting';
    case 'running':
      return job.progress > 0 ? `Compressing… ${formatPercent(job.progress)}` : 'Compressing…';
    case 'done':
      return `${formatBytes(job.source.entry.sizeBytes)} → ${formatBytes(job.output.sizeBytes)}`;
    case 'alreadyOptimized':
      return 'Already optimized';
    case 'cancelled':
      return 'Cancelled';
    case 'failed':
      return job.reason === 'lowSpace'
        ? `${FAILURE_MESSAGES.lowSpace} It needs ${formatBytes(getRequiredFreeBytes(job.source))}.`
        : FAILURE_MESSAGES[job.reason];
  }
}
