import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFakePermissions } from '../../../test/fakes/fakePermissions';
import { createFileEntry, ROOT_PATH, toAbsolutePath } from '../../../test/fakes/fileTree';
import {
  deleteSelection,
  enterText,
  findRowText,
  openFiles,
  pressHardwareBack,
  selectEntries,
} from '../../../test/support/fileBrowser';
import {
  openTool,
  pressButton,
  pressCheckbox,
  pressMenuItem,
  renderApp,
} from '../../../test/support/renderApp';
import { MB } from '../../utils/units';

const video = createFileEntry({ path: 'Trip/Clips/a.mp4', sizeBytes: 80 * MB });
const notes = createFileEntry({ path: 'notes.txt', sizeBytes: 1 * MB });
const offlineMap = createFileEntry({ path: 'region.map', sizeBytes: 2 * MB });
const hiddenFile = createFileEntry({ path: '.secret' });

async function returnToForeground(lifecycle) {
  await act(async () => lifecycle.setForeground(true));
}

describe('Files', () => {
  it('lists nothing without access', async () => {
    const { fileSystem } = await renderApp({ permissions: createFakePermissions('none') });

    await openTool('Files');

    expect(await screen.findByText('Access needed')).toBeOnTheScreen();
    expect(fileSystem.listedPaths).toEqual([]);
  });

  it('lists a directory before the walk has finished', async () => {
    const fileSystem = createFakeFileSystem([video, notes]);
    const { listDirectory } = fileSystem;
    fileSystem.listDirectory = (path) =>
      path === ROOT_PATH ? listDirectory(path) : new Promise(() => undefined);
    await renderApp({ fileSystem });

    await openTool('Files');

    expect(await screen.findByText('notes.txt')).toBeOnTheScreen();
  });

  it('fills in the recursive size of a directory', async () => {
    await renderApp({ fileSystem: createFakeFileSystem([video]) });

    await openTool('Files');

    expect(await findRowText('Trip', '80 MB')).toBeOnTheScreen();
  });

  it('opens an ancestor from the breadcrumbs', async () => {
    await openFiles([video, notes]);
    await pressButton('Trip');
    await pressButton('Clips');

    await pressButton('Go to Internal storage');

    expect(await screen.findByText('notes.txt')).toBeOnTheScreen();
  });

  it('reorders the rows from the sort menu', async () => {
    await openFiles([notes, offlineMap]);

    await pressButton(/^Sort/);
    await pressMenuItem('Size');

    await waitFor(() =>
      expect(screen.getAllByText(/\.(txt|map)$/)[0]).toHaveTextContent('region.map'),
    );
  });

  it('finds a nested file by name', async () => {
    await openFiles([video, notes]);

    await enterText('Search by name', 'A.MP');

    expect(await findRowText('a.mp4', 'Trip/Clips')).toBeOnTheScreen();
  });

  it('shows hidden files only on request', async () => {
    await openFiles([hiddenFile]);
    expect(screen.getByText('Only hidden items')).toBeOnTheScreen();

    await pressButton('More options');
    await pressMenuItem('Show hidden files');

    expect(await screen.findByText('.secret')).toBeOnTheScreen();
  });

  it('keeps the size of a directory when it is opened, and names its hidden part', async () => {
    await openFiles([video, createFileEntry({ path: 'Trip/.cache/a.bin', sizeBytes: 20 * MB })]);
    await findRowText('Trip', '100 MB');

    await pressButton('Trip');

    expect(await screen.findByText('100 MB · 1 item')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show 1 hidden item · 20 MB' })).toBeOnTheScreen();
  });

  it('says that a directory of documents needs all-files access', async () => {
    await openFiles([createFileEntry({ path: 'Documents/lease.pdf' })], 'media');

    await pressButton('Documents');

    expect(await screen.findByText(/^Documents .* need all-files access/)).toBeOnTheScreen();
  });

  it('opens a file in the system viewer', async () => {
    const { sharing } = await openFiles([notes]);
    const openFile = jest.spyOn(sharing, 'openFile');

    await pressButton('notes.txt');

    await waitFor(() => expect(openFile).toHaveBeenCalledWith(notes.path));
  });

  it('says when no app can open a file', async () => {
    await openFiles([offlineMap]);

    await pressButton('region.map');

    expect(await screen.findByText(/No app on this phone can open/)).toBeOnTheScreen();
  });

  it('does not present an unreadable directory as empty', async () => {
    const { fileSystem } = await openFiles([video]);
    fileSystem.denyRead(toAbsolutePath('Trip'));

    await pressButton('Trip');

    expect(await screen.findByText("Couldn't open this folder")).toBeOnTheScreen();
  });

  it('lists the directory again on return to the foreground', async () => {
    const { fileSystem, lifecycle } = await openFiles([notes]);
    fileSystem.writeEntry(offlineMap);

    await returnToForeground(lifecycle);

    expect(await screen.findByText('region.map')).toBeOnTheScreen();
  });
});

describe("Android's back button", () => {
  it('leaves the selection before the directory', async () => {
    await openFiles([video]);
    await pressButton('Trip');
    await selectEntries('Clips');

    await pressHardwareBack();

    expect(screen.getByRole('heading', { name: 'Trip' })).toBeOnTheScreen();
  });

  it('goes up one level', async () => {
    await openFiles([video]);
    await pressButton('Trip');
    await pressButton('Clips');
    await screen.findByText('a.mp4');

    await pressHardwareBack();

    expect(await findRowText('Clips', '80 MB')).toBeOnTheScreen();
  });

  it('clears a search', async () => {
    await openFiles([notes]);
    await enterText('Search by name', 'zzz');
    await screen.findByText('No matches');

    await pressHardwareBack();

    expect(await screen.findByText('notes.txt')).toBeOnTheScreen();
  });

  it('leaves the screen at the root', async () => {
    await openFiles([notes]);

    await pressHardwareBack();

    expect(await screen.findByRole('heading', { name: 'Sparebyte' })).toBeOnTheScreen();
  });
});

describe('Select all', () => {
  async function deleteAll() {
    await pressCheckbox('Select all');
    await deleteSelection();
  }

  it('leaves out hidden entries', async () => {
    const { fileSystem } = await openFiles([notes, offlineMap, hiddenFile]);
    await selectEntries('notes.txt');

    await deleteAll();

    await screen.findByText('Only hidden items');
    expect(fileSystem.hasEntry(hiddenFile.path)).toBe(true);
  });

  it('leaves out an entry that arrives during the selection', async () => {
    const { fileSystem, lifecycle } = await openFiles([notes, offlineMap]);
    await selectEntries('notes.txt');
    fileSystem.writeEntry(createFileEntry({ path: 'new.pdf' }));
    await returnToForeground(lifecycle);

    await deleteAll();

    await screen.findByText('1 KB · 1 item');
    expect(screen.getByText('new.pdf')).toBeOnTheScreen();
  });
});
