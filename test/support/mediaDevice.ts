import fs from 'node:fs';

import { readVideoFixture } from './mediaSamples';
import { createTemporaryDirectory } from './temporaryDirectory';
import { compressMedia } from '../../src/domain/media/compressMedia';
import { inspectMedia } from '../../src/domain/media/inspectMedia';
import { GB } from '../../src/utils/units';
import { createNodeFileSystem } from '../fakes/nodeFileSystem';
import { createNodeMedia } from '../fakes/nodeMedia';

async function getDiskSpace() {
  return { totalBytes: 128 * GB, freeBytes: 64 * GB };
}

function listFileNames(directoryPath) {
  const options = { recursive: true, withFileTypes: true };
  const entries = fs.existsSync(directoryPath) ? fs.readdirSync(directoryPath, options) : [];
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

/** Real storage that holds `contents`, all of which the user selects in the picker. */
export function createMediaDevice(contents) {
  const rootPath = createTemporaryDirectory(contents);
  const cachePath = createTemporaryDirectory();
  const { controls, ...mediaPorts } = createNodeMedia(rootPath, cachePath);
  const paths = Object.keys(contents).map((name) => `${rootPath}/${name}`);
  controls.pickedPaths = paths;
  controls.encodedVideo = readVideoFixture('encoded');
  return {
    paths,
    controls,
    services: { ...mediaPorts, fileSystem: { ...createNodeFileSystem(rootPath), getDiskSpace } },
    albumPath: `${rootPath}/Pictures/Compressed`,
    listAlbum: () => listFileNames(`${rootPath}/Pictures/Compressed`),
    listCache: () => listFileNames(cachePath),
    isOriginalIntact: (name) =>
      fs.existsSync(`${rootPath}/${name}`) &&
      fs.readFileSync(`${rootPath}/${name}`).equals(contents[name]),
  };
}

export function inspectContent(content, name = 'a.jpg') {
  const { services, paths } = createMediaDevice({ [name]: content });
  return inspectMedia(services, paths[0]);
}

/** Runs one job on the first file of `device`. `beforeJob` runs after the file was inspected. */
export async function compressFirstFile(device, { beforeJob, ...options } = {}) {
  const source = await inspectMedia(device.services, device.paths[0]);
  beforeJob?.();
  return compressMedia(device.services, source, {
    presetName: 'medium',
    signal: new AbortController().signal,
    onProgress: () => undefined,
    ...options,
  });
}

export function compressContent(content, options) {
  return compressFirstFile(createMediaDevice({ 'a.jpg': content }), options);
}
