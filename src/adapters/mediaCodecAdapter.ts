import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { getVideoMetaData, uuidv4, Video } from 'react-native-compressor';

import { getChildFile, getJobDirectory } from './mediaCache';
import type {
  ImageEncodingOptions,
  MediaCodecPort,
  VideoEncodingOptions,
} from '../ports/mediaCodec';
import { AbortError } from '../utils/errors';
import { toFilePath, toFileUri } from '../utils/fileUri';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, webp: SaveFormat.WEBP };
/** The video library parses the decoded path as a URI again, where these name another file. */
const URI_SYNTAX_PATTERN = /[%#?:]/;

/** Calls `readCopy` with the URI of a copy of `path` that has a unique and plain name. */
async function withTemporaryCopy<Result>(
  path: string,
  readCopy: (uri: string) => Promise<Result>,
): Promise<Result> {
  const copy = getChildFile(getJobDirectory(), uuidv4());
  await new File(toFileUri(path)).copy(copy);
  return readCopy(copy.uri).finally(() => copy.delete());
}

/** Releases the bitmap right after `readBitmap`, because garbage collection comes too late. */
async function withBitmap<Result>(
  source: Parameters<typeof ImageManipulator.manipulate>[0],
  readBitmap: (bitmap: ImageRef) => Promise<Result>,
): Promise<Result> {
  const context = ImageManipulator.manipulate(source);
  const bitmap = await context.renderAsync().finally(() => context.release());
  return readBitmap(bitmap).finally(() => bitmap.release());
}

async function encodeImage(
  sourcePath: string,
  { maxLongEdge, quality, format }: ImageEncodingOptions,
): Promise<string> {
  // Only expo-image decodes at a bounded size. It caches by URI, so it could return the old pixels
  // of an edited photo if it were given the original.
  const image = await withTemporaryCopy(sourcePath, (uri) =>
    Image.loadAsync({ uri }, { maxWidth: maxLongEdge, maxHeight: maxLongEdge }),
  );
  try {
    const saveOptions = { compress: quality / 100, format: SAVE_FORMATS[format] };
    const { uri } = await withBitmap(image, (bitmap) => bitmap.saveAsync(saveOptions));
    return toFilePath(uri);
  } finally {
    image.release();
  }
}

function compressVideo(
  sourceUri: string,
  { maxLongEdge, bitrate, signal, onProgress }: VideoEncodingOptions,
): Promise<string> {
  return new Promise((resolve, reject) => {
    let cancellationId = '';

    // The library's promise never settles after a cancellation outside its frame loop.
    function cancelEncoding(): void {
      Video.cancelCompression(cancellationId);
      reject(new AbortError());
    }

    signal.addEventListener('abort', cancelEncoding);
    Video.compress(
      sourceUri,
      {
        compressionMethod: 'manual',
        maxSize: maxLongEdge,
        bitrate,
        progressDivider: 1,
        getCancellationId(id) {
          cancellationId = id;
        },
      },
      // The library ignores a cancellation that precedes the start of its encoder.
      (fraction) => (signal.aborted ? cancelEncoding() : onProgress(fraction)),
    )
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', cancelEncoding));
  });
}

export function createMediaCodecAdapter(): MediaCodecPort {
  return {
    encodeImage,
    async encodeVideo(sourcePath, options) {
      const outputUri = URI_SYNTAX_PATTERN.test(sourcePath)
        ? await withTemporaryCopy(sourcePath, (uri) => compressVideo(uri, options))
        : await compressVideo(toFileUri(sourcePath), options);
      return toFilePath(outputUri);
    },
    decodeImage: (path) =>
      withBitmap(toFileUri(path), async ({ width, height }) => ({ width, height })),
    async probeVideo(path) {
      const { width, height, duration } = await getVideoMetaData(toFileUri(path));
      return { width, height, durationMs: duration * 1000 };
    },
  };
}
