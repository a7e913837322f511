import { act, screen } from '@testing-library/react-native';

import { createFakeFileSystem } from './fakes/fakeFileSystem';
import { createCardEntry, createFileEntry } from './fakes/fileTree';
import { selectEntries } from './support/fileBrowser';
import { openTool, pressButton, pressRadio, renderApp } from './support/renderApp';
import { MB } from '../src/utils/units';

const cardDocument = createCardEntry({ path: 'bill.pdf' });

async function renderWithCard() {
  const fileSystem = createFakeFileSystem([
    cardDocument,
    createCardEntry({ path: 'App/cache/a.tmp', sizeBytes: 3 * MB }),
    createFileEntry({ path: 'App/cache/b.tmp', sizeBytes: 5 * MB }),
  ]);
  await renderApp({ fileSystem });
  await act(async () => fileSystem.mountCard());
  return fileSystem;
}

describe('a card that is inserted while the app is open', () => {
  it('opens from its bar on Home, and Storage passes it on to Files', async () => {
    await renderWithCard();

    await pressButton(/^SD card/);
    await screen.findByText('2 files scanned.');
    await pressButton(/^Documents/);

    expect(await screen.findByText('bill.pdf')).toBeOnTheScreen();
  });

  it('has a junk scan of its own', async () => {
    await renderWithCard();
    await openTool('Junk scan');

    await pressRadio('SD card');
    await pressButton('Start');

    expect(await screen.findByRole('button', { name: /^Clean 3 MB/ })).toBeOnTheScreen();
  });

  it('restores a file from its own trash', async () => {
    const fileSystem = await renderWithCard();
    await openTool('Files');
    await pressRadio('SD card');
    await selectEntries('bill.pdf');
    await pressButton('Delete selected');
    await pressButton('Move to Trash');
    await screen.findByText('3 MB · 1 item');
    await pressButton('Back');
    await screen.findByText('1 KB');

    await pressButton(/^Trash/);
    await pressButton('Restore all');

    await screen.findByText('Trash is empty');
    expect(fileSystem.hasEntry(cardDocument.path)).toBe(true);
  });
});
