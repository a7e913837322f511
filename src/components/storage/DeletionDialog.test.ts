import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFileEntry } from '../../../test/fakes/fileTree';
import { pressHardwareBack } from '../../../test/support/fileBrowser';
import { openTool, pressButton, renderApp } from '../../../test/support/renderApp';

async function openDeletionDialog() {
  const fileSystem = createFakeFileSystem([createFileEntry({ path: 'App/cache/a.tmp' })]);
  await renderApp({ fileSystem });
  await openTool('Junk scan');
  await pressButton('Start');
  await pressButton(/^Clean /);
  return fileSystem;
}

describe('an open dialog', () => {
  it('hides the screen below it from TalkBack', async () => {
    await openDeletionDialog();

    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  it('dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await openDeletionDialog();

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe("Android's back button", () => {
  it('returns from the confirmation to the review', async () => {
    await openDeletionDialog();

    await pressHardwareBack();

    expect(screen.getByRole('button', { name: /^Clean / })).toBeOnTheScreen();
  });

  it('does not close a running deletion', async () => {
    const fileSystem = await openDeletionDialog();
    fileSystem.deleteEntry = () => new Promise(() => undefined);
    await pressButton('Delete');

    await pressHardwareBack();

    expect(screen.getByRole('heading', { name: 'Deleting…' })).toBeOnTheScreen();
  });

  it('returns from the cleanup result to Home', async () => {
    await openDeletionDialog();
    await pressButton('Delete');
    await screen.findByText('Everything you selected was deleted.');

    await pressHardwareBack();

    expect(screen.getByRole('heading', { name: 'Sparebyte' })).toBeOnTheScreen();
  });
});
