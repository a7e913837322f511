import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeDatabase } from '../../../test/fakes/fakeDatabase';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import {
  createFakeApp,
  createFakeInstalledApps,
  getTimeDaysAgo,
} from '../../../test/fakes/fakeInstalledApps';
import { createFileEntry, ROOT_PATH } from '../../../test/fakes/fileTree';
import { confirmPlan, openFreeSpace } from '../../../test/support/freeSpace';
import { pressButton, pressCheckbox, pressMenuItem } from '../../../test/support/renderApp';
import { MB } from '../../utils/units';

const original = createFileEntry({
  path: 'DCIM/Camera/original.jpg',
  sizeBytes: 4 * MB,
  contentId: 'a',
});
const copy = createFileEntry({ path: 'Download/copy.jpg', sizeBytes: 4 * MB, contentId: 'a' });
const oldArchive = createFileEntry({ path: 'Download/a.zip', sizeBytes: 600 * MB, ageDays: 400 });
const oldDocument = createFileEntry({ path: 'Download/b.pdf', sizeBytes: MB, ageDays: 100 });

async function deleteOneFile() {
  await pressButton(/^Add 1 to plan/);
  await confirmPlan();
  await pressButton('Done');
}

describe('Free up space', () => {
  it('says when there is nothing to suggest', async () => {
    await openFreeSpace([original]);

    expect(await screen.findByText('Nothing to suggest')).toBeOnTheScreen();
  });

  it('offers Try again when the suggestions cannot be computed', async () => {
    const suggestionsModule = jest.requireActual('../../domain/suggestions/findFileSuggestions');
    const spy = jest.spyOn(suggestionsModule, 'findCandidates').mockRejectedValue(new Error());
    await openFreeSpace([oldArchive]);
    await screen.findByText("Couldn't read your storage");
    spy.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: /^Old downloads/ })).toBeOnTheScreen();
  });

  it('preselects no personal file', async () => {
    await openFreeSpace([oldArchive]);

    await pressButton(/^Old downloads/);

    expect(await screen.findByRole('button', { name: 'Select what to add' })).toBeDisabled();
  });

  it('deletes only the files that the filter shows', async () => {
    const { fileSystem } = await openFreeSpace([oldArchive, oldDocument]);
    await pressButton(/^Old downloads/);

    await pressButton('Age: Any age');
    await pressMenuItem('Over 1 year');
    await screen.findByText('600 MB · 1 file');
    await pressCheckbox('Select all');
    await deleteOneFile();

    expect(fileSystem.hasEntry(oldArchive.path)).toBe(false);
    expect(fileSystem.hasEntry(oldDocument.path)).toBe(true);
  });

  it('keeps the copy that the user chose, also after Back', async () => {
    const { fileSystem } = await openFreeSpace([original, copy]);
    await pressButton(/^Duplicates/);

    await pressButton('Preview copy.jpg');
    await pressButton('Keep this copy instead');
    await pressButton('Close');
    await pressButton('Back');
    await pressButton(/^Duplicates/);
    await pressCheckbox(/^original.jpg/);
    await deleteOneFile();

    expect(fileSystem.hasEntry(copy.path)).toBe(true);
    expect(fileSystem.hasEntry(original.path)).toBe(false);
  });

  it('keeps an extra copy whose kept copy has vanished', async () => {
    const { fileSystem } = await openFreeSpace([original, copy]);
    await pressButton(/^Duplicates/);
    await pressCheckbox('Select all');

    fileSystem.removeEntry(original.path);
    await deleteOneFile();

    expect(fileSystem.hasEntry(copy.path)).toBe(true);
  });

  it('drops a duplicate whose kept copy vanished before the review opened', async () => {
    const { fileSystem } = await openFreeSpace([original, copy]);
    await pressButton(/^Duplicates/);
    await pressButton('Back');

    fileSystem.removeEntry(original.path);
    await pressButton(/^Duplicates/);

    expect(await screen.findByText('No files here')).toBeOnTheScreen();
  });

  it('suggests personal files only once the kept copies are readable', async () => {
    const database = createFakeDatabase();
    database.setFailure('database is locked');
    await openFreeSpace([oldArchive], { database });
    await screen.findByText('Your own files are left out');
    expect(screen.queryByText('Old downloads')).not.toBeOnTheScreen();

    database.setFailure(null);
    await pressButton('Retry');

    expect(await screen.findByText('Old downloads')).toBeOnTheScreen();
  });

  it('updates the suggestions after a plan without a new walk or search', async () => {
    const { fileSystem } = await openFreeSpace([oldArchive, oldDocument]);
    await pressButton(/^Old downloads/);
    await pressCheckbox(/^a.zip/);
    const suggestionsModule = jest.requireActual('../../domain/suggestions/findFileSuggestions');
    const findCandidates = jest.spyOn(suggestionsModule, 'findCandidates');
    fileSystem.listedPaths.length = 0;

    await deleteOneFile();

    expect(await screen.findByText('1 MB · 1 file')).toBeOnTheScreen();
    expect(fileSystem.listedPaths).not.toContain(ROOT_PATH);
    expect(findCandidates).not.toHaveBeenCalled();
  });

  it('adds up the chat media chosen under two app filters', async () => {
    const paths = ['Movies/Viber/a.mp4', 'Movies/LINE/b.mp4', 'Movies/Telegram/c.mp4'];
    await openFreeSpace(paths.map((path) => createFileEntry({ path })));
    await pressButton(/^Chat media/);

    for (const [appName, fileName] of [
      ['Viber', 'a.mp4'],
      ['LINE', 'b.mp4'],
    ]) {
      await pressButton(/^Chat app:/);
      await pressMenuItem(appName);
      await screen.findByLabelText(`Preview ${fileName}`);
      await screen.findByText('1 KB · 1 file');
      await pressCheckbox('Select all');
    }
    await pressButton('Back');

    expect(await screen.findByText('2 selected · 2 KB')).toBeOnTheScreen();
  });

  it('opens junk by group, with the reason for each item', async () => {
    await openFreeSpace([createFileEntry({ path: 'App/cache/a.tmp' })]);
    await pressButton(/^Junk/);

    await pressButton(/^Temp files/);

    expect(screen.getByText('Temporary file in a cache or temp folder')).toBeOnTheScreen();
  });

  it("opens Android's dialog for app caches", async () => {
    const { installedApps } = await openFreeSpace([]);
    const requestCacheClear = jest.spyOn(installedApps, 'requestCacheClear');

    await pressButton(/^App caches/);

    expect(requestCacheClear).toHaveBeenCalledTimes(1);
  });

  it('drops an excluded file, also one that is shown under another name', async () => {
    await openFreeSpace([createFileEntry({ path: 'Download/.trashed-1700000000-a.zip' })]);
    await pressButton(/^Other apps' trash/);

    await pressButton('Preview a.zip');
    await pressButton('Never show this');
    await pressButton('Back');

    expect(await screen.findByText('Nothing to suggest')).toBeOnTheScreen();
  });

  it('reads no further file after the duplicate search is cancelled', async () => {
    const fileSystem = createFakeFileSystem([original, copy]);
    const pendingReads = [];
    fileSystem.hashFileRange = () => new Promise((resolve) => pendingReads.push(resolve));
    await openFreeSpace([], { fileSystem });
    await waitFor(() => expect(pendingReads).toHaveLength(2));

    await pressButton('Cancel');
    await act(async () => pendingReads.forEach((resolve) => resolve('equal')));

    expect(await screen.findByText('No suggestions so far')).toBeOnTheScreen();
    expect(pendingReads).toHaveLength(2);
  });

  it('retries a failed duplicate search', async () => {
    const fileSystem = createFakeFileSystem([original, copy]);
    jest.spyOn(fileSystem, 'hashFileRange').mockRejectedValueOnce(new Error('I/O error'));
    await openFreeSpace([], { fileSystem });
    await screen.findByText(/^Couldn't finish looking for duplicates/);

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: /^Duplicates/ })).toBeOnTheScreen();
  });

  it('suggests unused apps with their size', async () => {
    const apps = [
      createFakeApp('Chess', { lastUsedAtMs: getTimeDaysAgo(100) }),
      createFakeApp('Mail'),
    ];

    await openFreeSpace([], { installedApps: createFakeInstalledApps({ apps }) });

    expect(await screen.findByRole('button', { name: /^Unused apps/ })).toHaveTextContent(/10 MB/);
  });

  it('stops suggesting an unused app once it holds the last copy of a duplicate', async () => {
    const app = createFakeApp('Notes', { lastUsedAtMs: getTimeDaysAgo(100) });
    const copies = [
      `Android/media/${app.packageName}/a.jpg`,
      'Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Images/a (1).jpg',
    ].map((path) => createFileEntry({ path, sizeBytes: 4 * MB, contentId: 'a' }));
    await openFreeSpace(copies, { installedApps: createFakeInstalledApps({ apps: [app] }) });
    await pressCheckbox('Duplicates');

    await confirmPlan();
    await pressButton('Done');

    expect(await screen.findByText('Nothing to suggest')).toBeOnTheScreen();
  });
});
