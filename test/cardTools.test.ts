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

async function selectCardDocument() {
  await openTool('Files');
  await pressRadio('SD card');
  await selectEntries('bill.pdf');
}

async function trashCardDocument() {
  await selectCardDocument();
  await pressButton('Delete selected');
  await pressButton('Move to Trash');
  await screen.findByText('3 MB · 1 item');
  await pressButton('Back');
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
    await trashCardDocument();

    await pressButton(/^Trash · 1 KB/);
    await pressButton('Restore all');

    await screen.findByText('Trash is empty');
    expect(fileSystem.hasEntry(cardDocument.path)).toBe(true);
  });

  it("has the size of its trash shown in the phone's trash", async () => {
    await renderWithCard();
    await trashCardDocument();

    await pressButton(/^Trash · 1 KB/);
    await pressRadio('Internal storage');

    expect(await screen.findByText('1 KB more in Trash')).toBeOnTheScreen();
  });
});

describe('a card that is removed while the app is open', () => {
  it('loses its bar on Home', async () => {
    const fileSystem = await renderWithCard();
    await screen.findByText('SD card');

    await act(async () => fileSystem.removeCard());

    expect(screen.queryByText('SD card')).toBeNull();
  });

  it.each(['Storage', 'Junk scan', 'Files'])('is reported in %s', async (toolName) => {
    const fileSystem = await renderWithCard();
    await openTool(toolName);
    await pressRadio('SD card');

    await act(async () => fileSystem.removeCard());

    expect(await screen.findByText('The card or drive was removed')).toBeOnTheScreen();
  });
});

describe('a read-only card', () => {
  it.each(['Delete now', 'Move to Trash'])('is named as the cause when %s fails', async (label) => {
    const fileSystem = await renderWithCard();
    fileSystem.card.rejectsWrites = true;
    await selectCardDocument();

    await pressButton('Delete selected');
    await pressButton(label);

    expect(await screen.findByText('The card or drive is read-only')).toBeOnTheScreen();
  });

  it('is named as the cause when a move within it fails', async () => {
    const fileSystem = await renderWithCard();
    fileSystem.card.rejectsWrites = true;
    await selectCardDocument();

    await pressButton('Move selected');
    await pressButton(/^App/);
    await screen.findByText('cache');
    await pressButton('Move here');

    expect(await screen.findByText(/^The card or drive is read-only/)).toBeOnTheScreen();
  });

  it('cannot be chosen as a destination', async () => {
    const fileSystem = await renderWithCard();
    await act(async () => fileSystem.mountCard({ isReadOnly: true }));
    await selectCardDocument();

    await pressButton('Copy selected');
    await pressButton(/^App/);
    await screen.findByText('cache');

    expect(screen.getByText(/^The card or drive is read-only/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Copy here' })).toBeDisabled();
  });
});
