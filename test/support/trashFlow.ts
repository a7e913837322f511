import { randomBytes } from 'node:crypto';
import { readFileSync, statSync, utimesSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { selectEntries } from './fileBrowser';
import { openTool, pressButton, pressCheckbox, renderApp } from './renderApp';
import { createTemporaryDirectory } from './temporaryDirectory';
import { createNodeFileSystem } from '../fakes/nodeFileSystem';

export function readFileState(path) {
  return { bytes: readFileSync(path), modifiedMs: statSync(path).mtimeMs };
}

/** Trashes the directory of a photo on a real file system through Files, then closes the app. */
export async function trashPhotoAndQuit() {
  const rootPath = createTemporaryDirectory({ 'Trip/Día 1/beach #2.jpg': randomBytes(5000) });
  const photoPath = `${rootPath}/Trip/Día 1/beach #2.jpg`;
  utimesSync(photoPath, new Date(2021, 6, 14), new Date(2021, 6, 14));
  const expectedState = readFileState(photoPath);

  const services = await renderApp({ fileSystem: createNodeFileSystem(rootPath) });
  await openTool('Files');
  await selectEntries('Trip');
  await pressButton('Delete selected');
  await pressButton('Move to Trash');
  await screen.findByText('This folder is empty');
  screen.unmount();
  return { services, photoPath, expectedState };
}

export async function restorePhoto() {
  await pressButton(/^Trash/);
  await pressCheckbox(/^beach #2.jpg/);
  await pressButton('Restore');
  await screen.findByText('Trash is empty');
}
