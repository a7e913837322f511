import type { EncodingSteps, JobOptions } from './compressionJob';
import { parseAacLcFormat } from './formats/aac';
import { encodeTimeField, type Mp4Container, readMp4 } from './formats/mp4';
import { filterTracks, type Mp4Track } from './formats/mp4Track';
import { type MediaServices, readFileEntry, type VideoFile } from './inspectMedia';
import { MediaError } from './mediaError';
import { getVideoBitrate, PRESETS } from './presets';
import { getFrameCount, predictOutputFrameCount } from './videoEncoderSupport';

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
        Math.abs(outputTracks[index].durationMs - track.durationMs) <= DURATION_TOLERANCE_MS &&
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
    // The encoder copies the location itself, but sets the creation time to the present.
    async copyMetadata(outputPath) {
      const output = await inspectOutput(outputPath);
      const { offsetBytes, lengthBytes } = output.creationTimeRange;
      const timeField = encodeTimeField(source.creationSeconds, lengthBytes);
      await services.mediaFiles.writeRange(outputPath, offsetBytes, timeField);
      return source.hasLocation && !output.hasLocation ? ['location'] : [];
    },
  };
}
