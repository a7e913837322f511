import { type Block, createView, findBlockContent, getBlockContent, readLatin1 } from './bytes';
import { createFieldReader, listBoxes, listChildBoxes, TABLE_PREFIX_BYTES } from './isoBoxes';

export const STTS_ENTRY_BYTES = 8;
/** 1.0 in 16.16 fixed point. */
const NORMAL_MEDIA_RATE = 0x1_0000;

/** An entry of an edit list, which maps a part of the media to the presentation. */
interface Edit {
  durationMs: number;
  /** Relative to the first sample. Null for an empty edit, which delays what follows. */
  mediaStartMs: number | null;
  hasNormalRate: boolean;
}

export interface Mp4Track {
  /** `vide`, `soun`, or the type of a track that players do not present. */
  handlerType: string;
  /** Ticks per second. */
  timescale: number;
  durationMs: number;
  sampleCount: number;
  /** One for each format that the samples use. Its type names the codec. */
  sampleEntries: Block[];
  /** The entries of `stts`: pairs of a sample count and the ticks that each of these lasts. */
  timeToSampleTable: Uint8Array;
  edits: Edit[];
  /** The displayed width divided by the height, or NaN if the track states no size. */
  aspectRatio: number;
}

export function getTimeFieldBytes(fullBoxContent: Uint8Array): number {
  return fullBoxContent[0] === 0 ? 4 : 8;
}

/** Parses `mvhd` or `mdhd`, which start with the same fields. */
export function parseTimes(content: Uint8Array) {
  const timeFieldBytes = getTimeFieldBytes(content);
  const readField = createFieldReader(content);
  const creationSeconds = readField(timeFieldBytes);
  readField(timeFieldBytes); // modification_time
  const timescale = readField(4);
  const durationMs = (readField(timeFieldBytes) * 1000) / timescale;
  return { creationSeconds, timescale, durationMs };
}

/** `tkhd` ends with a matrix of nine values, whose first is 0 for a quarter turn, and the size. */
function parseAspectRatio(tkhd: Uint8Array): number {
  const view = createView(tkhd.subarray(-44));
  const [width, height] = [view.getUint32(36), view.getUint32(40)];
  return view.getInt32(0) === 0 ? height / width : width / height;
}

/** With B-frames, the first sample is presented later than tick 0. */
function parseFirstSampleTicks(stblBoxes: Block[]): number {
  const entries = findBlockContent(stblBoxes, 'ctts')?.subarray(TABLE_PREFIX_BYTES);
  return entries?.length ? createView(entries).getInt32(4) : 0;
}

function parseEdits(
  trakBoxes: Block[],
  timing: { movieTimescale: number; timescale: number; firstSampleTicks: number },
): Edit[] {
  const edts = findBlockContent(trakBoxes, 'edts');
  const elst = edts && findBlockContent(listBoxes(edts), 'elst');
  if (!elst) {
    return [];
  }
  const timeFieldBytes = getTimeFieldBytes(elst);
  const readField = createFieldReader(elst);
  return Array.from({ length: readField(4) }, () => {
    const durationMs = (readField(timeFieldBytes) * 1000) / timing.movieTimescale;
    const mediaTicks = readField(timeFieldBytes);
    // The media time of an empty edit is -1, which is read here as unsigned.
    const isEmpty = mediaTicks === 256 ** timeFieldBytes - 1;
    const mediaStartMs = ((mediaTicks - timing.firstSampleTicks) * 1000) / timing.timescale;
    const hasNormalRate = readField(4) === NORMAL_MEDIA_RATE;
    return { durationMs, mediaStartMs: isEmpty ? null : mediaStartMs, hasNormalRate };
  });
}

export function parseTrack(trak: Uint8Array, movieTimescale: number): Mp4Track {
  const trakBoxes = listBoxes(trak);
  const mdiaBoxes = listChildBoxes(trakBoxes, 'mdia');
  const stblBoxes = listChildBoxes(listChildBoxes(mdiaBoxes, 'minf'), 'stbl');
  const { timescale, durationMs } = parseTimes(getBlockContent(mdiaBoxes, 'mdhd'));
  const firstSampleTicks = parseFirstSampleTicks(stblBoxes);
  return {
    handlerType: readLatin1(getBlockContent(mdiaBoxes, 'hdlr'), 8, 4),
    timescale,
    durationMs,
    sampleCount: createView(getBlockContent(stblBoxes, 'stsz')).getUint32(8),
    sampleEntries: listBoxes(getBlockContent(stblBoxes, 'stsd').subarray(TABLE_PREFIX_BYTES)),
    timeToSampleTable: getBlockContent(stblBoxes, 'stts').subarray(TABLE_PREFIX_BYTES),
    edits: parseEdits(trakBoxes, { movieTimescale, timescale, firstSampleTicks }),
    aspectRatio: parseAspectRatio(getBlockContent(trakBoxes, 'tkhd')),
  };
}

export function getLastSampleMs({ timeToSampleTable, timescale }: Mp4Track): number {
  const lastEntry = timeToSampleTable.subarray(-STTS_ENTRY_BYTES);
  return lastEntry.length < STTS_ENTRY_BYTES
    ? 0
    : (createView(lastEntry).getUint32(4) * 1000) / timescale;
}

export function filterTracks(tracks: Mp4Track[], handlerType: 'vide' | 'soun'): Mp4Track[] {
  return tracks.filter((track) => track.handlerType === handlerType);
}
