import { hasExifCaptureTime, hasExifLocation } from './formats/exif';
import { filterTracks } from './formats/mp4Track';
import type { ImageFile, MediaFile, VideoFile } from './inspectMedia';
import { type PresetName, PRESETS } from './presets';
import { getFrameRate, MAX_NORMAL_SPEED_FRAME_RATE } from './videoEncoderSupport';
import { KB } from '../../utils/units';

/** Something that an original has and its compressed copy lacks. */
export type Loss =
  | 'motionClip'
  | 'hdr'
  | 'depth'
  | 'sphericalView'
  | 'captions'
  | 'subtitles'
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
  ['captions', /<dc:(title|description|subject)>|mwg-rs:Name/],
  // An IPTC title, keyword or caption.
  ['captions', /8BIM\x04\x04[^]*\x1c\x02[\x05\x19\x78][\0-\x07][^\0]/],
  // A PNG text chunk, or the title of a video.
  ['captions', /^(tEXt|zTXt|iTXt)(Title|Description)\0|©nam/m],
];
/** A capture time in XMP, in IPTC or in a PNG text chunk. None of these reaches a copy. */
const CAPTURE_TIME_PATTERN =
  /exif:DateTimeOriginal|photoshop:DateCreated|\x1c\x02\x37\0\x08|Creation Time\0|Raw profile type (exif|APP1)/;
const SUBTITLE_HANDLER_TYPES = ['sbtl', 'subt', 'text', 'clcp'];

const MAX_ASPECT_RATIO = 3;
/** Many cameras append a short index to every file. A clip or a second image is longer. */
const MAX_PLAIN_TRAILER_BYTES = 10 * KB;

function predictImageLosses(image: ImageFile, presetName: PresetName): Loss[] {
  const { width, height, exif, metadataText } = image;
  const longEdge = Math.max(width, height);
  const isPanorama = longEdge / Math.min(width, height) > MAX_ASPECT_RATIO;
  const losses: Loss[] = [];
  if (isPanorama && longEdge > PRESETS[presetName].imageLongEdge) {
    losses.push('panoramaDetail');
  }
  if (!hasExifLocation(exif) && metadataText.includes('exif:GPSLatitude')) {
    losses.push('location');
  }
  if (!hasExifCaptureTime(exif) && CAPTURE_TIME_PATTERN.test(metadataText)) {
    losses.push('date');
  }
  return losses;
}

function predictVideoLosses({ tracks, captureFrameRate, metadataText }: VideoFile): Loss[] {
  const [videoTrack] = filterTracks(tracks, 'vide');
  const losses: Loss[] = [];
  if (Math.max(getFrameRate(videoTrack), captureFrameRate) > MAX_NORMAL_SPEED_FRAME_RATE) {
    losses.push('slowMotion');
  }
  if (tracks.some(({ handlerType }) => SUBTITLE_HANDLER_TYPES.includes(handlerType))) {
    losses.push('subtitles');
  }
  if (CAPTURE_TIME_PATTERN.test(metadataText)) {
    losses.push('date');
  }
  return losses;
}

/** Returns the losses that are known before encoding. */
export function predictLosses(source: MediaFile, presetName: PresetName): Loss[] {
  const matches = METADATA_PATTERNS.filter(([, pattern]) => pattern.test(source.metadataText));
  const losses = new Set(matches.map(([loss]) => loss));
  const isTrailerNamed = losses.has('motionClip') || losses.has('hdr') || losses.has('depth');
  if (source.trailerBytes > MAX_PLAIN_TRAILER_BYTES && !isTrailerNamed) {
    losses.add('extraData');
  }
  return [
    ...losses,
    ...(source.kind === 'image'
      ? predictImageLosses(source, presetName)
      : predictVideoLosses(source)),
  ];
}
