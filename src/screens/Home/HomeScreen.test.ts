import { screen } from '@testing-library/react-native';

import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFileEntry } from '../../../test/fakes/fileTree';
import { deleteSelection, openFiles, selectEntries } from '../../../test/support/fileBrowser';
import { openTool, pressButton, renderApp } from '../../../test/support/renderApp';
import { GB, MB } from '../../utils/units';

async function renderHome(freeBytes) {
  const diskSpace = { totalBytes: 100 * GB, freeBytes };
  await renderApp({ fileSystem: createFakeFileSystem([], { diskSpace }) });
}

describe('Home', () => {
  it('shows the used and total space', async () => {
    await renderHome(40 * GB);

    expect(await screen.findByText('60 GB of 100 GB used')).toBeOnTheScreen();
  });

  it('has no Low storage banner at exactly 90%', async () => {
    await renderHome(10 * GB);
    await screen.findByText('90%');

    expect(screen.queryByText('Low storage')).not.toBeOnTheScreen();
  });

  it('links the Low storage banner to Junk scan above 90%', async () => {
    await renderHome(9 * GB);

    await pressButton('Find junk');

    expect(screen.getByRole('heading', { name: 'Junk scan' })).toBeOnTheScreen();
  });

  it("keeps a deletion in Files off Junk scan's tile", async () => {
    await openFiles([
      createFileEntry({ path: 'Notepad/cache/render.tmp', sizeBytes: 5 * MB }),
      createFileEntry({ path: 'film.zip', sizeBytes: 755 * MB }),
    ]);
    await pressButton('Back');
    await openTool('Junk scan');
    await pressButton('Start');
    await pressButton(/^Clean 5 MB/);
    await pressButton('Delete');
    await pressButton('Done');

    await openTool('Files');
    await selectEntries('film.zip');
    await deleteSelection();
    await screen.findByText(/freed 755 MB/);
    await pressButton('Back');

    expect(await screen.findByText('Last freed 5 MB')).toBeOnTheScreen();
  });
});
