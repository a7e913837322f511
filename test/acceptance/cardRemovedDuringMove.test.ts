import { randomBytes } from 'node:crypto';
import { readFileSync, renameSync } from 'node:fs';

import { act, screen, waitFor } from '@testing-library/react-native';

import { MB } from '../../src/utils/units';
import { runAfterCall } from '../support/cardTransfer';
import { createRealVolumes, listTree, moveDirectoryToCard } from '../support/realCard';
import { renderApp } from '../support/renderApp';

const VIDEO_PATH = 'Movies/trip.mp4';
const videoBytes = randomBytes(9 * MB);

describe('Card removed during a move', () => {
  it('names the cause, keeps the source, and deletes the partial file on the next mount', async () => {
    const { fileSystem, rootPath, cardRootPath } = createRealVolumes({ [VIDEO_PATH]: videoBytes });
    runAfterCall(fileSystem, 'copyFileRange', () => {
      renameSync(cardRootPath, `${cardRootPath}-removed`);
      fileSystem.removeCard();
    });
    await renderApp({ fileSystem });

    await moveDirectoryToCard('Movies');

    await screen.findByText('The card or drive was removed. Insert it and try again.');
    expect(readFileSync(`${rootPath}/${VIDEO_PATH}`).equals(videoBytes)).toBe(true);

    renameSync(`${cardRootPath}-removed`, cardRootPath);
    await act(async () => fileSystem.mountCard());

    await waitFor(() => expect(listTree(cardRootPath)).toEqual(['Movies']));
    screen.unmount();
  });
});

describe('Process death during a move', () => {
  it('leaves no partial file after the next launch', async () => {
    const { fileSystem, cardRootPath } = createRealVolumes({ [VIDEO_PATH]: videoBytes });
    runAfterCall(fileSystem, 'copyFileRange', () => new Promise(() => undefined));
    await renderApp({ fileSystem });
    await moveDirectoryToCard('Movies');
    await waitFor(() =>
      expect(listTree(cardRootPath)).toContainEqual(expect.stringMatching(/\.partial$/)),
    );
    screen.unmount();

    await renderApp({ fileSystem });

    await waitFor(() => expect(listTree(cardRootPath)).toEqual(['Movies']));
    screen.unmount();
  });
});
