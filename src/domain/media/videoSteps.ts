import type { EncodingSteps, JobOptions } from './compressionJob';
import { parseAacLcFormat } from './formats/aac';
import { type ByteRange, encodeLatin1 } from './formats/bytes';
import { MIN_BOX_HEADER_BYTES } from './formats/isoBoxes';
import { type Mp4Container, readMp4 } from './formats/mp4';
import { createOutputMoov } from './formats/mp4Patching';
import { filterTracks, getLastSampleMs, type Mp4Track } from './formats/mp4Track';
import { type MediaServices, readFileEntry, type VideoFile } from './inspectMedia';
import { hasVideoLocation } from './losses';
import { MediaError } from './mediaError';
import { getVideoBitrate, PRESETS } from './presets';
import { readMetadata } from './readMetadata';
import { getFrameCount, predictOutputFrameCount } from './videoEncoderSupport';
import type { StorageEntry } from '../../ports/fileSystem';
import type { MediaFilesPort } from '../../ports/mediaFiles';

const DURATION_TOLERANCE_MS = 1000;
/** The encoder rounds both dimensions. */
const ASPECT_RATIO_TOLERANCE = 0.05;
/** Allows for a frame rate that Android rounds down unpredictably, such as 24 to 23. */
const MIN_SOURCE_SAMPLE_RATIO = 0.95;
/** Applies where the encoder is predicted to drop more frames than that. */
const MIN_PREDICTED_FRAME_RATIO = 0.98;

/** The encoder ignores a pixel aspect ratio, and so distorts a video whose pixels are not square. */
function hasSameAspectRatio(source: Mp4Track, output: Mp4Track): boolean {
  // The comparison is false for NaN, so a track that states no size passes.
  const isDistorted =
    Math.abs(output.aspectRatio / source.aspectRatio - 1) > ASPECT_RATIO_TOLERANCE;
  return !isDistorted;
}

function hasSameAudio(source: Mp4Track, output: Mp4Track): boolean {
  const [sourceFormat] = source.sampleEntries.map(parseAacLcFormat);
  const [outputFormat] = output.sampleEntries.map(parseAacLcFormat);
  return (
    outputFormat?.sampleRateHz === sourceFormat?.sampleRateHz &&
    outputFormat?.channelConfiguration === sourceFormat?.channelConfiguration &&
    output.sampleCount >= source.sampleCount * MIN_SOURCE_SAMPLE_RATIO
  );
}

/** The encoder shortens the last sample, which in a screen recording can last for minutes. */
function hasSameDuration(source: Mp4Track, output: Mp4Track): boolean {
  const lastSampleStartMs = source.durationMs - getLastSampleMs(source);
  return (
    output.durationMs >= lastSampleStartMs - DURATION_TOLERANCE_MS &&
    output.durationMs <= source.durationMs + DURATION_TOLERANCE_MS
  );
}

const TRACK_COMPARATORS = { vide: hasSameAspectRatio, soun: hasSameAudio };

/** Compares each track, because a file's duration is only that of its longest one. */
function hasSameTracks(
  source: Mp4Container,
  output: Mp4Container,
  handlerType: 'vide' | 'soun',
): boolean {
  const sourceTracks = filterTracks(source.tracks, handlerType);
  const outputTracks = filterTracks(output.tracks, handlerType);
  return (
    outputTracks.length === sourceTracks.length &&
    sourceTracks.every(
      (track, index) =>
        hasSameDuration(track, outputTracks[index]) &&
        TRACK_COMPARATORS[handlerType](track, outputTracks[index]),
    )
  );
}

async function getMinFrameCount(source: Mp4Container): Promise<number> {
  const predictedCount = await predictOutputFrameCount(source);
  return Math.floor(
    Math.min(
      getFrameCount(source) * MIN_SOURCE_SAMPLE_RATIO,
      predictedCount * MIN_PREDICTED_FRAME_RATIO,
    ),
  );
}

/** Gives an output the metadata of `source`. No frame moves, so the sample offsets stay valid. */
async function rewriteMoov(
  mediaFiles: MediaFilesPort,
  { path, sizeBytes }: StorageEntry,
  { offsetBytes, lengthBytes }: ByteRange,
  source: Mp4Container,
): Promise<void> {
  const moov = createOutputMoov(await mediaFiles.readRange(path, offsetBytes, lengthBytes), source);
  const hasGrown = moov.length > MIN_BOX_HEADER_BYTES + lengthBytes;
  if (!hasGrown || offsetBytes + lengthBytes === sizeBytes) {
    await mediaFiles.writeRange(path, offsetBytes - MIN_BOX_HEADER_BYTES, moov);
  } else {
    // Only the last box can grow, so the new box is appended and the old one becomes free space.
    const freeType = encodeLatin1('free');
    await mediaFiles.writeRange(path, sizeBytes, moov);
    await mediaFiles.writeRange(path, offsetBytes - freeType.length, freeType);
  }
}

export function createVideoSteps(
  services: MediaServices,
  source: VideoFile,
  { presetName, signal, onProgress }: JobOptions,
): EncodingSteps {
  async function inspectOutput(outputPath: string): Promise<Mp4Container> {
    const entry = await readFileEntry(services.fileSystem, outputPath, 'invalidOutput');
    return readMp4(services.mediaFiles, entry);
  }

  return {
    outputExtension: 'mp4',
    encodeSource: () =>
      services.mediaCodec.encodeVideo(source.entry.path, {
        maxLongEdge: PRESETS[presetName].videoLongEdge,
        bitrate: getVideoBitrate(source, presetName),
        signal,
        onProgress,
      }),
    async validateOutput(outputPath) {
      // It rejects if Android cannot open the file.
      await services.mediaCodec.probeVideo(outputPath);
      const output = await inspectOutput(outputPath);
      if (!hasSameTracks(source, output, 'vide')) {
        throw new MediaError('invalidOutput');
      }
      if (!hasSameTracks(source, output, 'soun')) {
        throw new MediaError('audioLost');
      }
      if (getFrameCount(output) < (await getMinFrameCount(source))) {
        throw new MediaError('framesLost');
      }
    },
    async copyMetadata(outputPath) {
      const entry = await readFileEntry(services.fileSystem, outputPath, 'invalidOutput');
      const output = await readMp4(services.mediaFiles, entry);
      await rewriteMoov(services.mediaFiles, entry, output.moovRange, source);
      // The encoder copies the location itself, if it finds it.
      const hasLocation = hasVideoLocation(readMetadata(output.metadataBlocks));
      return hasVideoLocation(source.metadata) && !hasLocation ? ['location'] : [];
    },
  };
}
