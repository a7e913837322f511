import { act, screen } from '@testing-library/react-native';

import { createFakeFileSystem } from '../../../../test/fakes/fakeFileSystem';
import {
  createFakeApp,
  createFakeInstalledApps,
  getTimeDaysAgo,
} from '../../../../test/fakes/fakeInstalledApps';
import { CARD_ROOT_PATH, createFileEntry } from '../../../../test/fakes/fileTree';
import {
  confirmPlan,
  confirmReviewedPlan,
  openFreeSpace,
} from '../../../../test/support/freeSpace';
import { pressButton, pressCheckbox, pressRadio } from '../../../../test/support/renderApp';
import { MB } from '../../../utils/units';

const download = createFileEntry({ path: 'Download/a.zip', sizeBytes: 30 * MB, ageDays: 400 });

describe('plan review', () => {
  it('keeps and reports a file that changed after it joined the plan', async () => {
    const { fileSystem } = await openFreeSpace([download]);
    await pressCheckbox('Old downloads');

    fileSystem.writeEntry({ ...download, modifiedMs: Date.now() });
    await confirmPlan();

    expect(screen.getByText(/^It changed after you reviewed it/)).toBeOnTheScreen();
    expect(fileSystem.hasEntry(download.path)).toBe(true);
  });

  it('reports a planned file that a rescan no longer finds', async () => {
    const { fileSystem } = await openFreeSpace([download]);
    await pressCheckbox('Old downloads');

    fileSystem.removeEntry(download.path);
    await pressButton('Rescan');

    expect(await screen.findByText('1 file left your plan')).toBeOnTheScreen();
  });

  it('stops reporting such a file once the plan has run', async () => {
    const otherDownload = createFileEntry({ path: 'Download/b.zip', ageDays: 400 });
    const { fileSystem } = await openFreeSpace([download, otherDownload]);
    await pressCheckbox('Old downloads');
    fileSystem.removeEntry(otherDownload.path);
    await pressButton('Rescan');
    await screen.findByText('1 file left your plan');

    await confirmPlan();
    await pressButton('Done');

    await screen.findByRole('checkbox', { name: 'Trash' });
    expect(screen.queryByText('1 file left your plan')).toBeNull();
  });

  it('asks before Back discards the plan', async () => {
    await openFreeSpace([download]);
    await pressCheckbox('Old downloads');
    await screen.findByText('Review plan · 30 MB');

    await pressButton('Back');
    await pressButton('Stay');

    expect(screen.getByText('Review plan · 30 MB')).toBeOnTheScreen();
  });

  it('counts a move as freed only up to the free space of the card', async () => {
    const fileSystem = createFakeFileSystem([download]);
    fileSystem.card.diskSpace.freeBytes = 10 * MB;
    fileSystem.mountCard();
    await openFreeSpace([], { fileSystem });
    await pressCheckbox('Move to SD card');

    await pressButton(/^Review plan/);

    expect(await screen.findByRole('button', { name: /^Free up 10\sMB/ })).toBeEnabled();
  });

  it('empties in a second plan what the first moved to the trash', async () => {
    await openFreeSpace([download]);
    await pressCheckbox('Old downloads');
    await confirmPlan();
    await pressButton('Done');

    await pressCheckbox('Trash');
    await confirmPlan();

    expect(screen.getByText('30 MB freed')).toBeOnTheScreen();
  });

  it('asks again before it deletes a file that the trash cannot take', async () => {
    const { fileSystem } = await openFreeSpace([
      download,
      createFileEntry({ path: 'Sparebyte Trash' }),
    ]);
    await pressCheckbox('Old downloads');
    await pressButton(/^Review plan/);
    await pressButton(/^Move to Trash/);

    await pressButton('Confirm');

    expect(await screen.findByRole('button', { name: 'Delete now' })).toBeOnTheScreen();
    expect(fileSystem.hasEntry(download.path)).toBe(true);
  });

  it('reports the deletion of a file that the trash could not take', async () => {
    await openFreeSpace([download, createFileEntry({ path: 'Sparebyte Trash' })]);
    await pressCheckbox('Old downloads');
    await pressButton(/^Review plan/);
    await pressButton(/^Move to Trash/);
    await pressButton('Confirm');

    await pressButton('Delete now');

    expect(await screen.findByText('Deleted 1 item and freed 30 MB.')).toBeOnTheScreen();
  });

  it('undoes only the move to the trash of a plan that also deletes', async () => {
    const junk = createFileEntry({ path: 'App/cache/a.tmp' });
    const { fileSystem } = await openFreeSpace([download, junk]);
    await pressCheckbox('Old downloads');
    await confirmPlan();

    await pressButton('Undo the move to Trash');

    expect(await screen.findByText('Restored from Trash')).toBeOnTheScreen();
    expect(fileSystem.hasEntry(download.path)).toBe(true);
  });

  it("says that the gallery can no longer restore other apps' trash", async () => {
    await openFreeSpace([createFileEntry({ path: 'Android/.Trash/a.jpg' })]);
    await pressCheckbox("Other apps' trash");
    await pressButton(/^Review plan/);

    await pressButton(/^Free up 1 KB/);

    expect(screen.getByText(/gallery can no longer restore/)).toBeOnTheScreen();
  });

  it('uninstalls only the selected apps', async () => {
    const apps = ['Chess', 'Maps', 'Piano'].map((label) =>
      createFakeApp(label, { lastUsedAtMs: getTimeDaysAgo(100) }),
    );
    const installedApps = createFakeInstalledApps({ apps });
    await openFreeSpace([], { installedApps });
    await pressButton(/^Unused apps/);
    await pressCheckbox(/Chess/);
    await pressCheckbox(/Piano/);
    await pressButton(/^Add 2 to plan/);

    await confirmPlan();

    expect(screen.getByText('Uninstalled 2 apps, which took up 20 MB.')).toBeOnTheScreen();
    expect(installedApps.apps).toEqual([apps[1]]);
  });
});

describe('plan review with a card', () => {
  let fileSystem;

  beforeEach(async () => {
    fileSystem = createFakeFileSystem([download]);
    fileSystem.mountCard();
    await openFreeSpace([], { fileSystem });
    await pressCheckbox('Old downloads');
    await pressButton(/^Review plan/);
    await pressRadio('Move to SD card');
  });

  it('moves the files, and counts them as freed', async () => {
    await confirmReviewedPlan();

    expect(screen.getByText('30 MB freed')).toBeOnTheScreen();
    expect(fileSystem.hasEntry(`${CARD_ROOT_PATH}/Download/a.zip`)).toBe(true);
  });

  it('returns to the trash when the card is taken out', async () => {
    await act(async () => fileSystem.removeCard());

    expect(await screen.findByText('Goes to Trash · 30 MB')).toBeOnTheScreen();
  });
});
