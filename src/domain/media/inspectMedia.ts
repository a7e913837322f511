import { readLatin1 } from './formats/bytes';
import { parseHeif } from './formats/heif';
import type { ImageContainer } from './formats/imageContainer';
import { parseJpeg } from './formats/jpeg';
import { type Mp4Container, readMp4 } from './formats/mp4';
import { parsePng } from './formats/png';
import { parseWebp } from './formats/webp';
import { type FailureReason, MediaError } from './mediaError';
import { type MediaMetadata, readImageMetadata, readMetadata } from './readMetadata';
import { assertEncoderSupport } from './videoEncoderSupport';
import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import type { VideoProperties } from '../../ports/mediaCodec';
import type { MediaReader } from '../../ports/mediaFiles';
import type { Services } from '../../ports/services';
import { RAW_EXTENSIONS } from '../../utils/fileCategories';
import { getBaseName, getExtension } from '../../utils/paths';
import { MB } from '../../utils/units';

/** An image is read into memory whole. */
export const MAX_IMAGE_BYTES = 100 * MB;
/** Android hides a trashed or unfinished file under such a name, and later deletes it. */
const TRASHED_NAME_PATTERN = /^\.(trashed|pending)-/i;
const SIGNATURE_BYTES = 12;
const MP4_SIGNATURE = /^[^]{4}(ftyp|moov|mdat|wide)/;
/** The format is taken from the content, because the picker names HEIC files `.jpeg`. */
const IMAGE_FORMATS = [
  { signature: /^\xff\xd8\xff/, parse: parseJpeg },
  { signature: /^\x89PNG/, parse: parsePng },
  { signature: /^RIFF[^]{4}WEBP/, parse: parseWebp },
  { signature: /^[^]{4}ftyp(he[iv][cx]|m[is]f1|avi[fs])/, parse: parseHeif },
];

export type MediaServices = Pick<
  Services,
  'fileSystem' | 'mediaCodec' | 'mediaFiles' | 'mediaLibrary'
>;

export interface InspectionServices extends Pick<Services, 'fileSystem' | 'mediaCodec'> {
  mediaFiles: MediaReader;
}

interface InspectedFile {
  entry: StorageEntry;
  metadata: MediaMetadata;
}

export type ImageFile = { kind: 'image' } & InspectedFile & ImageContainer;
export type VideoFile = { kind: 'video' } & InspectedFile & Mp4Container & VideoProperties;
export type MediaFile = ImageFile | VideoFile;

export async function readFileEntry(
  fileSystem: FileSystemPort,
  path: string,
  missingReason: FailureReason = 'missing',
): Promise<StorageEntry> {
  const info = await fileSystem.getEntryInfo(path);
  if (info?.type !== 'file') {
    throw new MediaError(missingReason);
  }
  return { ...info, path };
}

/** Reads a file's structure without decoding it. Rejects if the file cannot be compressed. */
export async function inspectMedia(
  { fileSystem, mediaCodec, mediaFiles }: InspectionServices,
  path: string,
): Promise<MediaFile> {
  const entry = await readFileEntry(fileSystem, path);
  if (entry.sizeBytes === 0) {
    throw new MediaError('empty');
  }
  if (TRASHED_NAME_PATTERN.test(getBaseName(path))) {
    throw new MediaError('trashed');
  }
  if (RAW_EXTENSIONS.includes(getExtension(getBaseName(path)))) {
    throw new MediaError('raw');
  }

  const signatureBytes = await mediaFiles.readRange(path, 0, SIGNATURE_BYTES);
  const fileStart = readLatin1(signatureBytes, 0, SIGNATURE_BYTES);
  const imageFormat = IMAGE_FORMATS.find(({ signature }) => signature.test(fileStart));
  if (imageFormat) {
    if (entry.sizeBytes > MAX_IMAGE_BYTES) {
      throw new MediaError('tooLarge');
    }
    const bytes = await mediaFiles.readFile(path);
    const container = imageFormat.parse(bytes);
    const metadata = await readImageMetadata(bytes, container);
    return { kind: 'image', entry, metadata, ...container };
  }
  if (MP4_SIGNATURE.test(fileStart)) {
    const container = await readMp4(mediaFiles, entry);
    await assertEncoderSupport(container);
    const metadata = readMetadata(container.metadataBlocks);
    return { kind: 'video', entry, metadata, ...container, ...(await mediaCodec.probeVideo(path)) };
  }
  throw new MediaError(fileStart.startsWith('GIF8') ? 'animated' : 'unsupported');
}
