import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import nodePath from 'node:path';

import sharp from 'sharp';

import { createCodedError } from './codedError';
import { createFakeMediaCodec } from './fakeMediaCodec';
import type { MediaCodecPort } from '../../src/ports/mediaCodec';
import type { MediaFilesPort, MediaReader } from '../../src/ports/mediaFiles';
import type { MediaLibraryPort } from '../../src/ports/mediaLibrary';
import { isDescendantPath } from '../../src/utils/paths';

/** The picker zeroes this text, as Android zeroes the values of the GPS tags. */
export const REDACTED_GPS_VALUE = 'WGS-84';

function deleteFiles(directoryPath: string, keptPaths: string[] = []): void {
  const names = fs.existsSync(directoryPath) ? fs.readdirSync(directoryPath) : [];
  const paths = names.map((name) => `${directoryPath}/${name}`);
  paths.filter((path) => !keptPaths.includes(path)).forEach((path) => fs.rmSync(path));
}

function createUniquePath(directoryPath: string, fileName: string): string {
  fs.mkdirSync(directoryPath, { recursive: true });
  const { name, ext } = nodePath.parse(fileName);
  let path = `${directoryPath}/${fileName}`;
  for (let copyNumber = 1; fs.existsSync(path); copyNumber += 1) {
    path = `${directoryPath}/${name} (${copyNumber})${ext}`;
  }
  return path;
}

export const nodeMediaReader: MediaReader = {
  readFile: async (path) => new Uint8Array(fs.readFileSync(path)),
  async readRange(path, offsetBytes, lengthBytes) {
    const bytes = new Uint8Array(lengthBytes);
    const descriptor = fs.openSync(path, 'r');
    try {
      return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, lengthBytes, offsetBytes));
    } finally {
      fs.closeSync(descriptor);
    }
  },
};

/** The media ports on real files, with sharp as the image codec. `controls` steers them. */
export function createNodeMedia(rootPath: string, cachePath: string) {
  const encoderDirectory = `${cachePath}/encoder`;
  const pickerDirectory = `${cachePath}/picker`;
  const controls = {
    /** What the user selects in the picker. */
    pickedPaths: [] as string[],
    /** What the video encoder writes. */
    encodedVideo: new Uint8Array(),
    hasLocationAccess: true,
  };

  const mediaCodec: MediaCodecPort = {
    ...createFakeMediaCodec(),
    async encodeImage(sourcePath, { maxLongEdge, quality, format }) {
      const outputPath = createUniquePath(encoderDirectory, `${randomUUID()}.${format}`);
      await sharp(fs.readFileSync(sourcePath))
        .autoOrient()
        .resize(maxLongEdge, maxLongEdge, { fit: 'inside', withoutEnlargement: true })
        .toFormat(format, { quality })
        .toFile(outputPath);
      return outputPath;
    },
    async encodeVideo() {
      const outputPath = createUniquePath(encoderDirectory, `${randomUUID()}.mp4`);
      fs.writeFileSync(outputPath, controls.encodedVideo);
      return outputPath;
    },
    async decodeImage(path) {
      const { info } = await sharp(fs.readFileSync(path))
        .raw()
        .toBuffer({ resolveWithObject: true });
      return { width: info.width, height: info.height };
    },
  };

  const mediaFiles: MediaFilesPort = {
    ...nodeMediaReader,
    async writeRange(temporaryPath, offsetBytes, bytes) {
      if (!isDescendantPath(cachePath, temporaryPath)) {
        throw createCodedError('EACCES', temporaryPath);
      }
      const descriptor = fs.openSync(temporaryPath, 'r+');
      fs.writeSync(descriptor, bytes, 0, bytes.length, offsetBytes);
      fs.closeSync(descriptor);
    },
    deleteEncoderFiles: async () => deleteFiles(encoderDirectory),
    deletePickedFiles: async (keptPaths) => deleteFiles(pickerDirectory, keptPaths),
    deleteAllTemporaryFiles: async () => deleteFiles(encoderDirectory),
  };

  function copyPickedFile(path: string, index: number): string {
    const copyPath = createUniquePath(pickerDirectory, `${1000 + index}${nodePath.extname(path)}`);
    const zeroes = '\0'.repeat(REDACTED_GPS_VALUE.length);
    const content = fs.readFileSync(path, 'latin1').replace(REDACTED_GPS_VALUE, zeroes);
    fs.writeFileSync(copyPath, content, 'latin1');
    return copyPath;
  }

  const mediaLibrary: MediaLibraryPort = {
    pickMedia: async () => controls.pickedPaths.map(copyPickedFile),
    requestLocationAccess: async () => controls.hasLocationAccess,
    hasLocationAccess: async () => controls.hasLocationAccess,
    async saveToAlbum(temporaryPath, fileName) {
      const savedPath = createUniquePath(`${rootPath}/Pictures/Compressed`, fileName);
      fs.renameSync(temporaryPath, savedPath);
      return savedPath;
    },
  };

  return { controls, mediaCodec, mediaFiles, mediaLibrary };
}
