import { act, screen } from '@testing-library/react-native';

import { createFakeFileSystem } from '../../../../test/fakes/fakeFileSystem';
import { createCardEntry, createFileEntry, toCardPath } from '../../../../test/fakes/fileTree';
import { enterText, selectEntries, waitForReload } from '../../../../test/support/fileBrowser';
import {
  openTool,
  pressButton,
  pressMenuItem,
  pressRadio,
  renderApp,
} from '../../../../test/support/renderApp';

const bill = createFileEntry({ path: 'bill.pdf' });

async function openFilesWithCard() {
  const fileSystem = createFakeFileSystem([bill, createCardEntry({ path: 'notes.txt' })]);
  fileSystem.mountCard();
  await renderApp({ fileSystem });
  await openTool('Files');
  await screen.findByText('1 KB · 1 item');
  return fileSystem;
}

describe('Files with a card', () => {
  it('copies into a directory that was created in the picker', async () => {
    const fileSystem = await openFilesWithCard();
    await selectEntries('bill.pdf');
    await pressButton('Copy selected');
    await pressRadio('SD card');
    await pressButton('New folder');
    await enterText('Name', 'Bills');
    await pressButton('Create');
    await screen.findByRole('button', { name: 'Go to Bills' });

    await pressButton('Copy here');

    await screen.findByText('Copied 1 item.');
    await waitForReload();
    expect([bill.path, toCardPath('Bills/bill.pdf')].map(fileSystem.hasEntry)).toEqual([
      true,
      true,
    ]);
  });

  it('says so if the card does not keep modification times', async () => {
    const { card } = await openFilesWithCard();
    card.ignoresModifiedTime = true;
    await selectEntries('bill.pdf');
    await pressButton('Move selected');
    await pressRadio('SD card');

    await pressButton('Move here');

    await screen.findByText('0 B · 0 items', { includeHiddenElements: true });
    expect(screen.getByText(/didn't keep the files' dates/)).toBeOnTheScreen();
  });

  it('lists a new directory on the card', async () => {
    await openFilesWithCard();
    await pressRadio('SD card');
    await screen.findByText('notes.txt');

    await pressButton('More options');
    await pressMenuItem('New folder');
    await pressButton('Create');

    expect(await screen.findByText('1 KB · 2 items')).toBeOnTheScreen();
  });

  it('shows the card again when it is inserted after its removal', async () => {
    const fileSystem = await openFilesWithCard();
    await pressRadio('SD card');
    await act(async () => fileSystem.removeCard());
    await screen.findByText('The card or drive was removed');

    await act(async () => fileSystem.mountCard());

    expect(await screen.findByText('notes.txt')).toBeOnTheScreen();
  });
});
