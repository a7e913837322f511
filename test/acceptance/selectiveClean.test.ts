import { existsSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { createNodeFileSystem } from '../fakes/nodeFileSystem';
import {
  openTool,
  pressButton,
  pressCheckbox,
  readStoredField,
  renderApp,
} from '../support/renderApp';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

describe('Selective clean', () => {
  it('deletes only the selected group, and logs the freed bytes', async () => {
    const rootPath = createTemporaryDirectory({
      'Notepad/cache/render.tmp': Buffer.alloc(5_242_880),
      'DCIM/.thumbnails/1.jpg': 'thumbnail',
      'Feed/cache/video/': null,
    });
    const { keyValueStorage } = await renderApp({ fileSystem: createNodeFileSystem(rootPath) });

    await openTool('Junk scan');
    await pressButton('Start');
    await pressCheckbox('Leftover thumbnails');
    await pressButton(/^Clean 5.2 MB/);
    await pressButton('Delete');

    expect(await screen.findByText('5.2 MB freed')).toBeOnTheScreen();
    expect(existsSync(`${rootPath}/Notepad/cache/render.tmp`)).toBe(false);
    expect(existsSync(`${rootPath}/DCIM/.thumbnails/1.jpg`)).toBe(true);
    expect(existsSync(`${rootPath}/Feed/cache/video`)).toBe(true);
    await waitFor(() =>
      expect(readStoredField(keyValueStorage, 'cleanupLog', 'entries')).toMatchObject([
        { itemCount: 1, freedBytes: 5_242_880, failedPaths: [] },
      ]),
    );
  });
});
