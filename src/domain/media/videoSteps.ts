import type { EncodingSteps, JobOptions } from './compressionJob';
import { encodeTimeField } from './formats/mp4';
import { inspectMedia, type MediaServices, type VideoFile } from './inspectMedia';
import { MediaError } from './mediaError';
import { getVideoBitrate, PRESETS } from './presets';

const DURATION_TOLERANCE_MS = 1000;

function listDurations({ tracks }: VideoFile, handlerType: string): number[] {
  const matchingTracks = tracks.filter((track) => track.handlerType === handlerType);
  return matchingTracks.map((track) => track.durationMs);
}

/** Compares each track, because a file's duration is only that of its longest one. */
function hasSameTracks(source: VideoFile, output: VideoFile, handlerType: string): boolean {
  const expectedDurations = listDurations(source, handlerType);
  const outputDurations = listDurations(output, handlerType);
  return (
    outputDurations.length === expectedDurations.length &&
    outputDurations.every(
      (durationMs, index) =>
        Math.abs(durationMs - expectedDurations[index]) <= DURATION_TOLERANCE_MS,
    )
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
