import { screen, waitFor } from '@testing-library/react-native';

import { createFakeFileSystem } from '../../../../test/fakes/fakeFileSystem';
import { CARD_ROOT_PATH, createFileEntry } from '../../../../test/fakes/fileTree';
import { selectEntries } from '../../../../test/support/fileBrowser';
import { confirmPlan, openFreeSpace } from '../../../../test/support/freeSpace';
import {
  openTool,
  pressButton,
  pressCheckbox,
  pressRadio,
  readStoredField,
  user,
} from '../../../../test/support/renderApp';
import { GB } from '../../../utils/units';

const junk = createFileEntry({ path: 'App/cache/a.tmp', sizeBytes: GB });

/** The fake phone has 64 GB free. */
async function enterTarget(text) {
  await pressButton('Other amount');
  await user.paste(screen.getByLabelText('Free space in GB'), text);
  await pressButton('Set target');
}

describe('free space target', () => {
  it('outlasts a restart', async () => {
    const services = await openFreeSpace([junk]);
    await enterTarget('70.5');
    await waitFor(() => readStoredField(services.keyValueStorage, 'settings', 'spaceTarget'));

    screen.unmount();
    await openFreeSpace([], services);

    expect(await screen.findByText('I need 70.5 GB free')).toBeOnTheScreen();
  });

  it('says how close the plan gets to a target out of reach', async () => {
    await openFreeSpace([junk]);

    await enterTarget('70');

    expect(screen.getByText('Your plan can get you to 65 GB free, 5 GB short.')).toBeOnTheScreen();
  });

  it("does not count another app's deletion as freed by Sparebyte", async () => {
    const video = createFileEntry({ path: 'Movies/a.mkv', sizeBytes: 9 * GB });
    const { fileSystem } = await openFreeSpace([junk, video]);
    await enterTarget('70');

    fileSystem.removeEntry(video.path);
    await confirmPlan();
    await pressButton('Done');

    expect(await screen.findByText('Target reached: 74 GB is free.')).toBeOnTheScreen();
    expect(screen.getByText(/^Sparebyte has freed 1 GB/)).toBeOnTheScreen();
  });

  it('does not count a deletion on a card as freed', async () => {
    const cardFile = { ...createFileEntry({ path: 'a.zip' }), path: `${CARD_ROOT_PATH}/a.zip` };
    const fileSystem = createFakeFileSystem([junk, cardFile]);
    fileSystem.mountCard();
    await openFreeSpace([], { fileSystem });
    await enterTarget('70');
    await pressButton('Back');

    await openTool('Files');
    await pressRadio('SD card');
    await selectEntries('a.zip');
    await pressButton('Delete selected');
    await pressButton('Delete now');
    await screen.findByText(/^Deleted 1 item/);
    await pressButton('Back');
    await pressButton(/^Free up space/);

    await screen.findByText('I need 70 GB free');
    expect(screen.queryByText(/^Sparebyte has freed/)).toBeNull();
  });

  it('does not propose a suggestion that the user took out', async () => {
    await openFreeSpace([junk, createFileEntry({ path: 'Download/a.zip', sizeBytes: 2 * GB })]);
    await enterTarget('65');

    await pressCheckbox('Junk');

    expect(await screen.findByText('Add the safest · 2 GB')).toBeOnTheScreen();
  });

  it('refuses more than the phone holds', async () => {
    await openFreeSpace([junk]);

    await enterTarget('500');

    expect(screen.getByText('Enter a number from 0.1 to 128.')).toBeOnTheScreen();
  });
});
