import { readdirSync } from 'node:fs';

import { selectEntries } from './fileBrowser';
import { openTool, pressButton } from './renderApp';
import { createTemporaryDirectory } from './temporaryDirectory';
import { createNodeFileSystem } from '../fakes/nodeFileSystem';

/** Two real directories: internal storage with `contents`, and an empty mounted card. */
export function createRealVolumes(contents) {
  const rootPath = createTemporaryDirectory(contents);
  const cardRootPath = createTemporaryDirectory();
  const fileSystem = createNodeFileSystem(rootPath, cardRootPath);
  fileSystem.mountCard();
  return { fileSystem, rootPath, cardRootPath };
}

export function listTree(rootPath) {
  return readdirSync(rootPath, { recursive: true }).sort();
}

/** From Home, moves the top-level directory `name` with "Move to SD card". */
export async function moveDirectoryToCard(name) {
  await openTool('Files');
  await selectEntries(name);
  await pressButton('Move to SD card');
  await pressButton(/^Move$/);
}
