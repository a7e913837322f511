import type { EncodingSteps, JobOptions } from './compressionJob';
import { encodeTimeField, type Mp4Track } from './formats/mp4';
import { inspectMedia, type MediaServices, type VideoFile } from './inspectMedia';
import { MediaError } from './mediaError';
import { getVideoBitrate, PRESETS } from './presets';

const DURATION_TOLERANCE_MS = 1000;
/** The encoder rounds both dimensions. */
const ASPECT_RATIO_TOLERANCE = 0.05;

/** The encoder ignores a pixel aspect ratio, and so distorts a video whose pixels are not square. */
function isSameTrack(source: Mp4Track, output: Mp4Track): boolean {
  const isDistorted =
    Math.abs(output.aspectRatio / source.aspectRatio - 1) > ASPECT_RATIO_TOLERANCE;
  return !isDistorted && Math.abs(output.durationMs - source.durationMs) <= DURATION_TOLERANCE_MS;
}

/** Compares each track, because a file's duration is only that of its longest one. */
function hasSameTracks(source: VideoFile, output: VideoFile, handlerType: string): boolean {
  const sourceTracks = source.tracks.filter((track) => track.handlerType === handlerType);
  const outputTracks = output.tracks.filter((track) => track.handlerType === handlerType);
  return (
    outputTracks.length === sourceTracks.length &&
    sourceTracks.every((track, index) => isSameTrack(track, outputTracks[index]))
  );
}

export function createVideoSteps(
  services: MediaServices,
  source: VideoFile,
  { presetName, signal, onProgress }: JobOptions,
): EncodingSteps {
  async function inspectOutput(outputPath: string): Promise<VideoFile> {
    const output = await inspectMedia(services, outputPath).catch(() => null);
    if (output?.kind !== 'video') {
      throw new MediaError('invalidOutput');
    }
    return output;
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
      const output = await inspectOutput(outputPath);
      if (!hasSameTracks(source, output, 'vide')) {
        throw new MediaError('invalidOutput');
      }
      if (!hasSameTracks(source, output, 'soun')) {
        throw new MediaError('audioLost');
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
