import { randomBytes } from 'node:crypto';
import { readFileSync, statSync, utimesSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { MB } from '../../src/utils/units';
import { createRealVolumes, listTree, moveDirectoryToCard } from '../support/realCard';
import { renderApp } from '../support/renderApp';

const VIDEO_PATH = 'DCIM/Camera/旅行 #1.mp4';

describe('Move to SD card', () => {
  it("moves only the user's video, with its path, bytes and time, and counts it as freed", async () => {
    const expectedBytes = randomBytes(9 * MB);
    const expectedTime = new Date('2021-06-01T12:00:00Z');
    const { fileSystem, rootPath, cardRootPath } = createRealVolumes({
      [VIDEO_PATH]: expectedBytes,
      'DCIM/.thumbnails/1.jpg': 'thumbnail',
    });
    utimesSync(`${rootPath}/${VIDEO_PATH}`, expectedTime, expectedTime);
    await renderApp({ fileSystem });

    await moveDirectoryToCard('DCIM');

    await screen.findByText('Moved 1 item and freed 9 MB on your phone.');
    await screen.findByText('9 B · 1 item');
    expect(listTree(rootPath)).toEqual(['DCIM', 'DCIM/.thumbnails', 'DCIM/.thumbnails/1.jpg']);
    expect(listTree(cardRootPath)).toEqual(['DCIM', 'DCIM/Camera', VIDEO_PATH]);
    expect(readFileSync(`${cardRootPath}/${VIDEO_PATH}`).equals(expectedBytes)).toBe(true);
    expect(statSync(`${cardRootPath}/${VIDEO_PATH}`).mtimeMs).toBe(expectedTime.getTime());
  });
});
