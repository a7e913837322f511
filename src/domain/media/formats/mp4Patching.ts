import { type Block, createView, filterBlockContents, getBlockContent } from './bytes';
import {
  createFieldReader,
  encodeBox,
  encodeField,
  FULL_BOX_PREFIX_BYTES,
  listBoxes,
  listChildBoxes,
} from './isoBoxes';
import type { Mp4Container } from './mp4';
import { encodeMetaBox, type Mp4Tag } from './mp4Tags';
import {
  filterTracks,
  getLastSampleMs,
  getTimeFieldBytes,
  type Mp4Track,
  parseTimes,
  parseTrack,
  STTS_ENTRY_BYTES,
} from './mp4Track';

/** The local capture time with its UTC offset, and the camera. */
const COPIED_KEYS = [
  'com.android.manufacturer',
  'com.android.model',
  'com.apple.quicktime.camera.focal_length.35mm_equivalent',
  'com.apple.quicktime.camera.lens_model',
  'com.apple.quicktime.creationdate',
  'com.apple.quicktime.make',
  'com.apple.quicktime.model',
  'com.apple.quicktime.software',
  'com.samsung.android.utc_offset',
];
/** The names that older cameras and ffmpeg use for the same tags. */
const KEYS_BY_ALIAS = new Map([
  ['©day', 'com.apple.quicktime.creationdate'],
  ['date', 'com.apple.quicktime.creationdate'],
  ['©mak', 'com.apple.quicktime.make'],
  ['make', 'com.apple.quicktime.make'],
  ['©mdl', 'com.apple.quicktime.model'],
  ['©mod', 'com.apple.quicktime.model'],
  ['model', 'com.apple.quicktime.model'],
]);
/** What lies between the modification time and the duration in each header box. */
const DURATION_GAP_BYTES = { mvhd: 4, mdhd: 4, tkhd: 8 };

function listCopiedTags(sourceTags: Mp4Tag[]): Mp4Tag[] {
  return COPIED_KEYS.flatMap((key) => {
    const tag =
      sourceTags.find(({ name }) => name === key) ??
      sourceTags.find(({ name }) => KEYS_BY_ALIAS.get(name) === key);
    return tag ? { ...tag, name: key } : [];
  });
}

function extendDuration(boxes: Block[], type: 'mvhd' | 'mdhd' | 'tkhd', minTicks: number): void {
  const header = getBlockContent(boxes, type);
  const fieldBytes = getTimeFieldBytes(header);
  const offset = FULL_BOX_PREFIX_BYTES + 2 * fieldBytes + DURATION_GAP_BYTES[type];
  const ticks = Math.max(createFieldReader(header, offset)(fieldBytes), minTicks);
  header.set(encodeField(ticks, fieldBytes), offset);
}

function convertToTicks(durationMs: number, timescale: number): number {
  return Math.round((durationMs * timescale) / 1000);
}

/** The encoder shows every last frame for 1/30 s, while a screen recording can end on a long one. */
function extendLastFrame(moovBoxes: Block[], sourceTrack: Mp4Track): void {
  const movieTimescale = parseTimes(getBlockContent(moovBoxes, 'mvhd')).timescale;
  const frameMs = getLastSampleMs(sourceTrack);
  for (const trak of filterBlockContents(moovBoxes, 'trak')) {
    const track = parseTrack(trak, movieTimescale);
    const extensionMs = frameMs - getLastSampleMs(track);
    const lastEntry = createView(track.timeToSampleTable.subarray(-STTS_ENTRY_BYTES));
    // An entry with a higher sample count also times earlier frames.
    if (track.handlerType === 'vide' && extensionMs > 0 && lastEntry.getUint32(0) === 1) {
      const durationMs = track.durationMs + extensionMs;
      const trakBoxes = listBoxes(trak);
      const mdiaBoxes = listChildBoxes(trakBoxes, 'mdia');
      lastEntry.setUint32(4, convertToTicks(frameMs, track.timescale));
      extendDuration(mdiaBoxes, 'mdhd', convertToTicks(durationMs, track.timescale));
      extendDuration(trakBoxes, 'tkhd', convertToTicks(durationMs, movieTimescale));
      extendDuration(moovBoxes, 'mvhd', convertToTicks(durationMs, movieTimescale));
    }
  }
}

/**
 * Returns the `moov` box for a copy, with the capture time, camera tags and length of `source`.
 * `encodedMoov` is the content of the box that the encoder wrote.
 */
export function createOutputMoov(encodedMoov: Uint8Array, source: Mp4Container): Uint8Array {
  const moov = new Uint8Array(encodedMoov);
  const moovBoxes = listBoxes(moov);
  const mvhd = getBlockContent(moovBoxes, 'mvhd');
  mvhd.set(encodeField(source.creationSeconds, getTimeFieldBytes(mvhd)), FULL_BOX_PREFIX_BYTES);
  extendLastFrame(moovBoxes, filterTracks(source.tracks, 'vide')[0]);
  const tags = listCopiedTags(source.tags);
  return encodeBox('moov', moov, tags.length > 0 ? encodeMetaBox(tags) : []);
}
