import {
  type Block,
  type ByteRange,
  filterBlockContents,
  getBlockContent,
  getRangeSpan,
  hasPrefix,
} from './bytes';
import { listBoxes, MAX_BOX_HEADER_BYTES, parseBoxHeader } from './isoBoxes';
import { listPropertyFields, MAX_PADDING_BYTES, type MetadataBlocks } from './metadataBlocks';
import { listTags, type Mp4Tag, parseNumberTag } from './mp4Tags';
import { filterTracks, type Mp4Track, parseTimes, parseTrack } from './mp4Track';
import { MAX_XMP_BYTES } from './xmp';
import type { StorageEntry } from '../../../ports/fileSystem';
import type { MediaReader } from '../../../ports/mediaFiles';
import { appendToGroup } from '../../../utils/grouping';
import { createTimeSlicer } from '../../../utils/timeSlicer';
import { MB } from '../../../utils/units';
import { MediaError } from '../mediaError';

/** Several times the sample tables of a ten-hour recording. */
const MAX_MOOV_BYTES = 100 * MB;
const CAPTURE_FRAME_RATE_KEY = 'com.android.capture.fps';
/** The fixed fields of a video's sample entry, which its boxes follow. */
const VISUAL_SAMPLE_ENTRY_BYTES = 78;
const UUID_BYTES = 16;
/** The first bytes of the UUIDs of XMP and of Google's spherical video metadata, which is RDF too. */
const XMP_UUID_PREFIXES = ['\xbe\x7a\xcf\xcb', '\xff\xcc\x82\x63'];

export interface Mp4Container {
  tracks: Mp4Track[];
  /** Since 1904, or 0 if the file has no capture time. */
  creationSeconds: number;
  /** The content of the `moov` box. */
  moovRange: ByteRange;
  /** The rate at which the camera took the frames, or 0 if the file does not state it. */
  captureFrameRate: number;
  /** Those of the movie and of its tracks. */
  tags: Mp4Tag[];
  metadataBlocks: MetadataBlocks;
  /** The coded frames and audio, without any metadata. */
  dataRanges: ByteRange[];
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
  return { rangesByType, trailerRange: { offsetBytes: offset, lengthBytes: sizeBytes - offset } };
}

function parseCaptureFrameRate(tags: Mp4Tag[]): number {
  const tag = tags.find(({ name }) => name === CAPTURE_FRAME_RATE_KEY);
  const frameRate = tag ? parseNumberTag(tag) : 0;
  return frameRate > 0 ? frameRate : 0;
}

/** Reads up to one byte over `maxBytes` of each range, which shows that the range is too long. */
async function readRanges(
  mediaFiles: MediaReader,
  path: string,
  ranges: ByteRange[],
  maxBytes: number,
): Promise<Uint8Array[]> {
  const contents: Uint8Array[] = [];
  for (const { offsetBytes, lengthBytes } of ranges.filter((range) => range.lengthBytes > 0)) {
    contents.push(
      await mediaFiles.readRange(path, offsetBytes, Math.min(lengthBytes, maxBytes + 1)),
    );
  }
  return contents;
}

function listSampleEntryBoxes(tracks: Mp4Track[]): Block[] {
  return filterTracks(tracks, 'vide')
    .flatMap((track) => track.sampleEntries)
    .flatMap(({ content }) => listBoxes(content.subarray(VISUAL_SAMPLE_ENTRY_BYTES)));
}

/** MP4 stores XMP in a `uuid` box, and QuickTime in a tag. */
function listXmpPackets(uuidBoxContents: Uint8Array[], tags: Mp4Tag[]): Uint8Array[] {
  return [
    ...uuidBoxContents
      .filter((content) => XMP_UUID_PREFIXES.some((prefix) => hasPrefix(content, prefix)))
      .map((content) => content.subarray(UUID_BYTES)),
    ...tags.filter(({ name }) => name === 'XMP_').map(({ value }) => value),
  ];
}

/** Reads an MP4, MOV or 3GP file. Rejects if it is truncated. */
export async function readMp4(mediaFiles: MediaReader, file: StorageEntry): Promise<Mp4Container> {
  const { rangesByType, trailerRange } = await locateBoxes(mediaFiles, file);
  const moovRange = rangesByType.get('moov')?.[0];
  const mdatRanges = rangesByType.get('mdat');
  if (!moovRange || !mdatRanges || moovRange.lengthBytes > MAX_MOOV_BYTES) {
    throw new Error('The MP4 file lacks a valid moov or mdat box');
  }
  const moov = await mediaFiles.readRange(file.path, moovRange.offsetBytes, moovRange.lengthBytes);
  const moovBoxes = listBoxes(moov);
  const { creationSeconds, timescale } = parseTimes(getBlockContent(moovBoxes, 'mvhd'));
  const traks = filterBlockContents(moovBoxes, 'trak');
  const tracks = traks.map((trak) => parseTrack(trak, timescale));
  const movieAndTrackBoxes = [...moovBoxes, ...traks.flatMap(listBoxes)];
  const tags = listTags(movieAndTrackBoxes);
  const uuidBoxContents = [
    ...(await readRanges(mediaFiles, file.path, rangesByType.get('uuid') ?? [], MAX_XMP_BYTES)),
    ...filterBlockContents(movieAndTrackBoxes, 'uuid'),
  ];
  return {
    tracks,
    creationSeconds,
    moovRange,
    captureFrameRate: parseCaptureFrameRate(tags),
    tags,
    metadataBlocks: {
      fieldNames: [
        ...tags.map(({ name }) => `tag:${name}`),
        ...listPropertyFields(listSampleEntryBoxes(tracks)),
      ],
      xmpPackets: listXmpPackets(uuidBoxContents, tags),
      trailerParts: await readRanges(mediaFiles, file.path, [trailerRange], MAX_PADDING_BYTES),
    },
    dataRanges: [getRangeSpan(mdatRanges)],
  };
}
