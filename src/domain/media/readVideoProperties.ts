import type { MediaCodecPort, VideoProperties } from '../../ports/mediaCodec';
import { createErrorHandler } from '../../utils/errors';
import { getBaseName, getExtension } from '../../utils/paths';

/** The containers whose tracks can be validated after compression. */
const COMPRESSIBLE_EXTENSIONS = ['mp4', 'm4v', 'mov', '3gp', '3gpp', '3g2'];

/** Resolves to null if `path` is unreadable or is not in a container that the Compressor takes. */
export async function readVideoProperties(
  mediaCodec: Pick<MediaCodecPort, 'probeVideo'>,
  path: string,
): Promise<VideoProperties | null> {
  const isCompressible = COMPRESSIBLE_EXTENSIONS.includes(getExtension(getBaseName(path)));
  return isCompressible
    ? mediaCodec.probeVideo(path).catch(createErrorHandler('probeVideo', null))
    : null;
}
