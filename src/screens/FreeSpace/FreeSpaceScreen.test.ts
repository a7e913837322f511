import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeDatabase } from '../../../test/fakes/fakeDatabase';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import {
  createFakeApp,
  createFakeInstalledApps,
  getTimeDaysAgo,
} from '../../../test/fakes/fakeInstalledApps';
import { createFileEntry } from '../../../test/fakes/fileTree';
import { pressButton, pressCheckbox, pressRadio, renderApp } from '../../../test/support/renderApp';
import { MB } from '../../utils/units';

const original = createFileEntry({
  path: 'DCIM/Camera/original.jpg',
  sizeBytes: 4 * MB,
  contentId: 'a',
});
const copy = createFileEntry({ path: 'Download/copy.jpg', sizeBytes: 4 * MB, contentId: 'a' });
const oldArchive = createFileEntry({ path: 'Download/a.zip', sizeBytes: 600 * MB, ageDays: 400 });
const oldDocument = createFileEntry({ path: 'Download/b.pdf', sizeBytes: MB, ageDays: 100 });

async function openFreeSpace(entries, serviceOverrides) {
  const services = await renderApp({
    fileSystem: createFakeFileSystem(entries),
    ...serviceOverrides,
  });
  await pressButton(/^Free up space/);
  return services;
}

async function deleteOneFile() {
  await pressButton(/^Delete 1 file/);
  await pressButton(/^Delete( now)?$/);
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

    expect(await screen.findByRole('button', { name: 'Select files to delete' })).toBeDisabled();
  });

  it('deletes only the files that the filter shows', async () => {
    const { fileSystem } = await openFreeSpace([oldArchive, oldDocument]);
    await pressButton(/^Old downloads/);

    await pressRadio('Over 1 year');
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
    await pressButton('Select all extra copies');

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

  it('shows the progress toward a target without a new walk', async () => {
    const { fileSystem } = await openFreeSpace([oldArchive, oldDocument]);
    await pressRadio('1 GB');

    await pressButton(/^Old downloads/);
    await pressCheckbox(/^a.zip/);
    await deleteOneFile();

    expect(await screen.findByText(/^600 MB freed, 400 MB to go/)).toBeOnTheScreen();
    expect(fileSystem.listedPaths).toHaveLength(2);
  });

  it('drops an excluded file from the suggestions', async () => {
    await openFreeSpace([oldArchive]);
    await pressButton(/^Old downloads/);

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
});
