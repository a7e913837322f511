import { hasGpsDirectory } from './formats/exif';
import type { ImageFile, MediaFile, VideoFile } from './inspectMedia';
import { type PresetName, PRESETS } from './presets';
import { KB } from '../../utils/units';

/** Something that an original has and its compressed copy lacks. */
export type Loss =
  | 'motionClip'
  | 'hdr'
  | 'depth'
  | 'sphericalView'
  | 'captions'
  | 'extraData'
  | 'panoramaDetail'
  | 'slowMotion'
  | 'location'
  | 'date';

/** XMP properties, URNs and box signatures that announce a feature. */
const METADATA_PATTERNS: [Loss, RegExp][] = [
  ['motionClip', /(MotionPhoto|MicroVideo)(=["']1|>1<|_Data)/],
  ['hdr', /hdr-?gain-?map|iso:ts:21496/i],
  // A HEIF gain map item, or a Dolby Vision configuration box.
  ['hdr', /\0tmap|\0[^]dv[cv]C/],
  // The transfer characteristics 16 (PQ) and 18 (HLG), in a `colr` box or a PNG `cICP` chunk.
  ['hdr', /(colrncl[cx][^]{3}|^cICP[^])[\x10\x12]/m],
  ['depth', /\/depthmap|auxid:2/],
  ['sphericalView', /GPano:|GSpherical:|\0[^]{2}sv3d/],
  ['captions', /<dc:(title|description|subject)>/],
];

const MAX_ASPECT_RATIO = 3;
/** The encoder drops the frames beyond 60 a second. The margin allows for a variable rate. */
const MAX_FRAME_RATE = 65;
/** Many cameras append a short index to every photo. A clip or a second image is longer. */
const MAX_PLAIN_TRAILER_BYTES = 10 * KB;

function predictImageLosses(image: ImageFile, presetName: PresetName): Loss[] {
  const { width, height, exif, metadataText } = image;
  const longEdge = Math.max(width, height);
  const isPanorama = longEdge / Math.min(width, height) > MAX_ASPECT_RATIO;
  const losses: Loss[] = [];
  if (isPanorama && longEdge > PRESETS[presetName].imageLongEdge) {
    losses.push('panoramaDetail');
  }
  // Only the EXIF block is copied, and editors also store these values in XMP or in PNG text.
  if (!hasGpsDirectory(exif) && /exif:GPSLatitude/.test(metadataText)) {
    losses.push('location');
  }
  if (!exif && /exif:DateTimeOriginal|Raw profile type (exif|APP1)/.test(metadataText)) {
    losses.push('date');
  }
  return losses;
}

function predictVideoLosses({ tracks }: VideoFile): Loss[] {
  const isSlowMotion = tracks.some(
    ({ handlerType, sampleCount, durationMs }) =>
      handlerType === 'vide' && sampleCount / (durationMs / 1000) > MAX_FRAME_RATE,
  );
  return isSlowMotion ? ['slowMotion'] : [];
}

/** Returns the losses that are known before encoding. */
export function predictLosses(source: MediaFile, presetName: PresetName): Loss[] {
  const matches = METADATA_PATTERNS.filter(([, pattern]) => pattern.test(source.metadataText));
  const losses = new Set(matches.map(([loss]) => loss));
  if (source.kind === 'video') {
    return [...losses, ...predictVideoLosses(source)];
  }
  const isTrailerNamed = losses.has('motionClip') || losses.has('hdr') || losses.has('depth');
  if (source.trailerBytes > MAX_PLAIN_TRAILER_BYTES && !isTrailerNamed) {
    losses.add('extraData');
  }
  return [...losses, ...predictImageLosses(source, presetName)];
}
