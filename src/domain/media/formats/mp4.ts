import {
  type Block,
  type ByteRange,
  createView,
  encodeLatin1,
  findBlockContent,
  getBlockContent,
  getRangeSpan,
  MAX_SEARCHED_BLOCK_BYTES,
  readLatin1,
} from './bytes';
import { FULL_BOX_PREFIX_BYTES, listBoxes, MAX_BOX_HEADER_BYTES, parseBoxHeader } from './isoBoxes';
import {
  type Mp4Track,
  parseTimes,
  parseTrack,
  readMetadataBoxes,
  TABLE_PREFIX_BYTES,
} from './mp4Track';
import type { StorageEntry } from '../../../ports/fileSystem';
import type { MediaReader } from '../../../ports/mediaFiles';
import { appendToGroup } from '../../../utils/grouping';
import { createTimeSlicer } from '../../../utils/timeSlicer';
import { MB } from '../../../utils/units';
import { MediaError } from '../mediaError';

/** Several times the sample tables of a ten-hour recording. */
const MAX_MOOV_BYTES = 100 * MB;
const CAPTURE_FRAME_RATE_KEY = 'com.android.capture.fps';
const FLOAT32_DATA_TYPE = 23;
const LOCATION_PATTERN = /©xyz|loci|location\.ISO6709|exif:GPSLatitude/;

export interface Mp4Container {
  tracks: Mp4Track[];
  /** Since 1904, or 0 if the file has no capture time. */
  creationSeconds: number;
  creationTimeRange: ByteRange;
  /** The rate at which the camera took the frames, or 0 if the file does not state it. */
  captureFrameRate: number;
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

/** Lists the children of each `meta` box among `boxes` or in their `udta` boxes. */
function listMetaBoxChildren(boxes: Block[]): Block[][] {
  const userDataBoxes = boxes.flatMap(({ type, content }) =>
    type === 'udta' ? listBoxes(content) : [],
  );
  return [...boxes, ...userDataBoxes]
    .filter(({ type }) => type === 'meta')
    .map(({ content }) => {
      // It is a full box in MP4, and a plain box in QuickTime and in Android's recordings.
      const isFullBox = content.subarray(0, FULL_BOX_PREFIX_BYTES).every((byte) => byte === 0);
      return listBoxes(content.subarray(isFullBox ? FULL_BOX_PREFIX_BYTES : 0));
    });
}

/** Returns the `data` box of `key`. The type of an `ilst` item is its 1-based index in `keys`. */
function findKeyedData(metaChildren: Block[], key: string): Uint8Array | undefined {
  const keys = findBlockContent(metaChildren, 'keys');
  const ilst = findBlockContent(metaChildren, 'ilst');
  if (!keys || !ilst) {
    return undefined;
  }
  const keyNames = listBoxes(keys.subarray(TABLE_PREFIX_BYTES)).map(({ content }) =>
    readLatin1(content, 0, content.length),
  );
  const item = listBoxes(ilst).find(
    ({ type }) => keyNames[createView(encodeLatin1(type)).getUint32(0) - 1] === key,
  );
  return item && findBlockContent(listBoxes(item.content), 'data');
}

/** Android writes the value as a float, and ffmpeg rewrites it as text. */
function parseCaptureFrameRate(moovBoxes: Block[]): number {
  const [data] = listMetaBoxChildren(moovBoxes).flatMap(
    (metaChildren) => findKeyedData(metaChildren, CAPTURE_FRAME_RATE_KEY) ?? [],
  );
  if (!data) {
    return 0;
  }
  // The value follows a type and a locale of 4 bytes each.
  const view = createView(data);
  const frameRate =
    view.getUint32(0) === FLOAT32_DATA_TYPE
      ? view.getFloat32(8)
      : parseFloat(readLatin1(data, 8, data.length));
  return frameRate > 0 ? frameRate : 0;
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
  const { creationSeconds, timeFieldBytes, timescale } = parseTimes(mvhd);
  const tracks = moovBoxes
    .filter(({ type }) => type === 'trak')
    .map(({ content }) => parseTrack(content, timescale));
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
    captureFrameRate: parseCaptureFrameRate(moovBoxes),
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
