import { filterTracks } from './formats/mp4Track';
import type { ImageFile, MediaFile, VideoFile } from './inspectMedia';
import { type PresetName, PRESETS } from './presets';
import type { MediaMetadata } from './readMetadata';
import { getFrameRate, MAX_NORMAL_SPEED_FRAME_RATE } from './videoEncoderSupport';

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

/** The fields that announce each feature. No copy has any of them. */
const FEATURE_FIELDS: [Loss, string[]][] = [
  [
    'motionClip',
    ['GCamera:MotionPhoto', 'GCamera:MicroVideo', 'samsung:MotionPhoto_Data', 'box:mpvd'],
  ],
  ['hdr', ['hdrgm:*', 'HDRGainMap:*', 'segment:gainMap', 'auxiliary:gainMap', 'item:tmap']],
  ['hdr', ['transfer:PQ', 'transfer:HLG']],
  // Dolby Vision.
  ['hdr', ['box:dvcC', 'box:dvvC', 'box:dvwC']],
  ['depth', ['GDepth:*', 'DepthMap:*', 'XdmDepth:*', 'depthData:*', 'auxiliary:depth']],
  // "Singe" is Samsung's spelling.
  ['depth', ['samsung:DualShot_DepthMap_1', 'samsung:SingeShot_DepthMap_1']],
  ['sphericalView', ['GPano:*', 'GSpherical:*', 'box:sv3d']],
  ['captions', ['dc:title', 'dc:description', 'dc:subject', 'mwg-rs:Name']],
  ['captions', ['iptc:Object Name', 'iptc:Caption/Abstract', 'iptc:Keywords']],
  ['captions', ['png:Title', 'png:Description']],
  [
    'captions',
    [
      'tag:©nam',
      'tag:com.apple.quicktime.title',
      'tag:com.apple.quicktime.description',
      'tag:com.apple.quicktime.keywords',
    ],
  ],
];
/** A copy has a capture time only from the EXIF block of a photo or the header of a video. */
const CAPTURE_TIME_FIELDS = [
  'exif:DateTimeOriginal',
  'photoshop:DateCreated',
  'iptc:Date Created',
  'png:Creation Time',
  // ImageMagick stores metadata as PNG text.
  'png:exif:DateTimeOriginal',
  'png:photoshop:DateCreated',
  'png:Raw profile type exif',
  'png:Raw profile type APP1',
];
const IMAGE_LOCATION_FIELDS = ['exif:GPSLatitude', 'png:exif:GPSLatitude'];
const VIDEO_LOCATION_FIELDS = [
  'tag:©xyz',
  'tag:loci',
  'tag:location',
  'tag:com.apple.quicktime.location.ISO6709',
  'exif:GPSLatitude',
];
const SUBTITLE_HANDLER_TYPES = ['sbtl', 'subt', 'text', 'clcp'];
const MAX_ASPECT_RATIO = 3;

function hasAnyField(metadata: MediaMetadata, fieldNames: string[]): boolean {
  return fieldNames.some((fieldName) => metadata.fieldNames.has(fieldName));
}

export function hasVideoLocation(metadata: MediaMetadata): boolean {
  return hasAnyField(metadata, VIDEO_LOCATION_FIELDS);
}

/** Whether the file holds data that none of `featureLosses` accounts for. */
function hasExtraData(metadata: MediaMetadata, featureLosses: Set<Loss>): boolean {
  const isImageNamed = featureLosses.has('hdr') || featureLosses.has('depth');
  const isTrailerNamed = featureLosses.has('motionClip') || featureLosses.has('depth');
  return (
    metadata.hasUnreadBlock ||
    (metadata.hasAuxiliaryImage && !isImageNamed) ||
    (metadata.hasTrailerData && !isTrailerNamed)
  );
}

function predictImageLosses(image: ImageFile, presetName: PresetName): Loss[] {
  const { width, height, metadata } = image;
  const { fieldNames } = metadata;
  const longEdge = Math.max(width, height);
  const isPanorama = longEdge / Math.min(width, height) > MAX_ASPECT_RATIO;
  const losses: Loss[] = [];
  if (isPanorama && longEdge > PRESETS[presetName].imageLongEdge) {
    losses.push('panoramaDetail');
  }
  if (hasAnyField(metadata, IMAGE_LOCATION_FIELDS) && !fieldNames.has('copiedExif:GPSLatitude')) {
    losses.push('location');
  }
  if (
    hasAnyField(metadata, CAPTURE_TIME_FIELDS) &&
    !fieldNames.has('copiedExif:DateTimeOriginal')
  ) {
    losses.push('date');
  }
  return losses;
}

function predictVideoLosses({ tracks, captureFrameRate, metadata }: VideoFile): Loss[] {
  const [videoTrack] = filterTracks(tracks, 'vide');
  const losses: Loss[] = [];
  if (Math.max(getFrameRate(videoTrack), captureFrameRate) > MAX_NORMAL_SPEED_FRAME_RATE) {
    losses.push('slowMotion');
  }
  if (tracks.some(({ handlerType }) => SUBTITLE_HANDLER_TYPES.includes(handlerType))) {
    losses.push('subtitles');
  }
  if (hasAnyField(metadata, CAPTURE_TIME_FIELDS)) {
    losses.push('date');
  }
  return losses;
}

/** Returns the losses that are known before encoding. */
export function predictLosses(source: MediaFile, presetName: PresetName): Loss[] {
  const matches = FEATURE_FIELDS.filter(([, fieldNames]) =>
    hasAnyField(source.metadata, fieldNames),
  );
  const losses = new Set(matches.map(([loss]) => loss));
  if (hasExtraData(source.metadata, losses)) {
    losses.add('extraData');
  }
  return [
    ...losses,
    ...(source.kind === 'image'
      ? predictImageLosses(source, presetName)
      : predictVideoLosses(source)),
  ];
}
