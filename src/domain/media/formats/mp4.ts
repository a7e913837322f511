import {
  type Block,
  type ByteRange,
  createView,
  getBlockContent,
  getRangeSpan,
  MAX_SEARCHED_BLOCK_BYTES,
  readLatin1,
  readMetadataText,
} from './bytes';
import {
  createFieldReader,
  FULL_BOX_PREFIX_BYTES,
  listBoxes,
  listChildBoxes,
  MAX_BOX_HEADER_BYTES,
  parseBoxHeader,
} from './isoBoxes';
import type { StorageEntry } from '../../../ports/fileSystem';
import type { MediaReader } from '../../../ports/mediaFiles';
import { appendToGroup } from '../../../utils/grouping';
import { createTimeSlicer } from '../../../utils/timeSlicer';
import { MB } from '../../../utils/units';
import { MediaError } from '../mediaError';

/** Several times the sample tables of a ten-hour recording. */
const MAX_MOOV_BYTES = 100 * MB;
const METADATA_BOX_TYPES = ['udta', 'meta', 'uuid', 'stsd'];
const LOCATION_PATTERN = /©xyz|loci|location\.ISO6709|exif:GPSLatitude/;

export interface Mp4Track {
  /** `vide`, `soun`, or the type of a track that players do not present. */
  handlerType: string;
  durationMs: number;
  sampleCount: number;
  /** The displayed width divided by the height, or NaN if the track states no size. */
  aspectRatio: number;
  metadataText: string;
}

export interface Mp4Container {
  tracks: Mp4Track[];
  /** Since 1904, or 0 if the file has no capture time. */
  creationSeconds: number;
  creationTimeRange: ByteRange;
  hasLocation: boolean;
  metadataText: string;
  /** The coded frames and audio, without any metadata. */
  dataRanges: ByteRange[];
  /** The length of what a camera appended after the boxes. */
  trailerBytes: number;
}

/**
 * Maps each type of top-level box to the ranges of its contents, and reads only the headers. The
 * encoder writes thousands of `mdat` boxes.
 */
async function locateBoxes(mediaFiles: MediaReader, { path, sizeBytes }: StorageEntry) {
  const slicer = createTimeSlicer();
  const rangesByType = new Map<string, ByteRange[]>();
  let offset = 0;
  while (offset + MAX_BOX_HEADER_BYTES <= sizeBytes) {
    await slicer.yieldIfExpired();
    const headerBytes = await mediaFiles.readRange(path, offset, MAX_BOX_HEADER_BYTES);
    const header = parseBoxHeader(headerBytes, sizeBytes - offset);
    if (header.type === 'moof') {
      // A fragmented file states no track durations to validate a copy against.
      throw new MediaError('unsupported');
    }
    if (!header.isComplete && header.type === 'mdat') {
      throw new Error('The MP4 file ends before its media data does');
    }
    if (!header.isComplete) {
      break;
    }
    appendToGroup(rangesByType, header.type, {
      offsetBytes: offset + header.headerBytes,
      lengthBytes: header.sizeBytes - header.headerBytes,
    });
    offset += header.sizeBytes;
  }
  return { rangesByType, trailerBytes: sizeBytes - offset };
}

/** Parses `mvhd` or `mdhd`, which start with the same fields. */
function parseTimes(content: Uint8Array) {
  const timeFieldBytes = content[0] === 0 ? 4 : 8;
  const readField = createFieldReader(content);
  const creationSeconds = readField(timeFieldBytes);
  readField(timeFieldBytes); // modification_time
  const timescale = readField(4);
  const durationMs = (readField(timeFieldBytes) / timescale) * 1000;
  return { timeFieldBytes, creationSeconds, durationMs };
}

/** `tkhd` ends with a matrix of nine values, whose first is 0 for a quarter turn, and the size. */
function parseAspectRatio(tkhd: Uint8Array): number {
  const view = createView(tkhd.subarray(-44));
  const [width, height] = [view.getUint32(36), view.getUint32(40)];
  return view.getInt32(0) === 0 ? height / width : width / height;
}

function readMetadataBoxes(boxes: Block[]): string {
  return readMetadataText(boxes.filter(({ type }) => METADATA_BOX_TYPES.includes(type)));
}

function parseTrack({ content }: Block): Mp4Track {
  const trakBoxes = listBoxes(content);
  const mdiaBoxes = listChildBoxes(trakBoxes, 'mdia');
  const stblBoxes = listChildBoxes(listChildBoxes(mdiaBoxes, 'minf'), 'stbl');
  return {
    handlerType: readLatin1(getBlockContent(mdiaBoxes, 'hdlr'), 8, 4),
    durationMs: parseTimes(getBlockContent(mdiaBoxes, 'mdhd')).durationMs,
    sampleCount: createView(getBlockContent(stblBoxes, 'stsz')).getUint32(8),
    aspectRatio: parseAspectRatio(getBlockContent(trakBoxes, 'tkhd')),
    metadataText: readMetadataBoxes([...trakBoxes, ...stblBoxes]),
  };
}

/** Editors store XMP in a top-level `uuid` box. */
async function readUuidBoxes(mediaFiles: MediaReader, path: string, ranges: ByteRange[] = []) {
  const boxes: Block[] = [];
  for (const { offsetBytes, lengthBytes } of ranges) {
    const searchedBytes = Math.min(lengthBytes, MAX_SEARCHED_BLOCK_BYTES);
    boxes.push({
      type: 'uuid',
      content: await mediaFiles.readRange(path, offsetBytes, searchedBytes),
    });
  }
  return boxes;
}

/** Reads an MP4, MOV or 3GP file. Rejects if it is truncated. */
export async function readMp4(mediaFiles: MediaReader, file: StorageEntry): Promise<Mp4Container> {
  const { rangesByType, trailerBytes } = await locateBoxes(mediaFiles, file);
  const moovRange = rangesByType.get('moov')?.[0];
  const mdatRanges = rangesByType.get('mdat');
  if (!moovRange || !mdatRanges || moovRange.lengthBytes > MAX_MOOV_BYTES) {
    throw new Error('The MP4 file lacks a valid moov or mdat box');
  }
  const moov = await mediaFiles.readRange(file.path, moovRange.offsetBytes, moovRange.lengthBytes);
  const moovBoxes = listBoxes(moov);
  const mvhd = getBlockContent(moovBoxes, 'mvhd');
  const mvhdOffset = moovRange.offsetBytes + mvhd.byteOffset - moov.byteOffset;
  const { creationSeconds, timeFieldBytes } = parseTimes(mvhd);
  const tracks = moovBoxes.filter(({ type }) => type === 'trak').map(parseTrack);
  const trackTexts = tracks.map((track) => track.metadataText);
  const uuidBoxes = await readUuidBoxes(mediaFiles, file.path, rangesByType.get('uuid'));
  const metadataText = [readMetadataBoxes([...moovBoxes, ...uuidBoxes]), ...trackTexts].join('\n');
  return {
    tracks,
    creationSeconds,
    creationTimeRange: {
      offsetBytes: mvhdOffset + FULL_BOX_PREFIX_BYTES,
      lengthBytes: timeFieldBytes,
    },
    hasLocation: LOCATION_PATTERN.test(metadataText),
    metadataText,
    dataRanges: [getRangeSpan(mdatRanges)],
    trailerBytes,
  };
}

/** Encodes a big-endian time field of 4 or 8 bytes. */
export function encodeTimeField(seconds: number, lengthBytes: number): Uint8Array {
  const bytes = new Uint8Array(8);
  createView(bytes).setBigUint64(0, BigInt(seconds));
  return bytes.slice(-lengthBytes);
}
