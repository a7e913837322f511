import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createDirectoryEntry, createFileEntry, ROOT_PATH } from '../../../test/fakes/fileTree';
import {
  openTool,
  pressButton,
  pressCheckbox,
  pressMenuItem,
  renderApp,
} from '../../../test/support/renderApp';

const tempFile = createFileEntry({ path: 'App/cache/a.tmp', sizeBytes: 2_000_000 });
const offlineMap = createFileEntry({ path: 'App/cache/region.map', sizeBytes: 5_000_000 });

async function openJunkScan(entries) {
  const services = await renderApp({ fileSystem: createFakeFileSystem(entries) });
  await openTool('Junk scan');
  return services;
}

async function runJunkScan(entries) {
  const services = await openJunkScan(entries);
  await pressButton('Start');
  await screen.findByRole('button', { name: 'Rescan' });
  return services;
}

function pressTwice(name) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Holds back the listing of App/cache, and returns the function that releases it. */
function blockCacheListing(fileSystem) {
  const { listDirectory } = fileSystem;
  let releaseListing;
  const released = new Promise((resolve) => (releaseListing = resolve));
  fileSystem.listDirectory = async (path) => {
    if (path.endsWith('App/cache')) {
      await released;
    }
    return listDirectory(path);
  };
  return releaseListing;
}

describe('Junk scan', () => {
  it('says that there is nothing to clean', async () => {
    await runJunkScan([createFileEntry({ path: 'DCIM/a.jpg' })]);

    expect(screen.getByText('Nothing to clean')).toBeOnTheScreen();
  });

  it('shows a group with a doubtful item as partly selected', async () => {
    await runJunkScan([tempFile, offlineMap]);

    expect(screen.getByRole('checkbox', { name: 'Temp files' })).toBePartiallyChecked();
  });

  it('adds a selected item to the size on the Clean button', async () => {
    await runJunkScan([tempFile, offlineMap]);

    await pressButton(/^Temp files/);
    await pressCheckbox(/region.map/);

    expect(screen.getByRole('button', { name: 'Clean 7 MB · 2 items' })).toBeOnTheScreen();
  });

  it('leaves an excluded item out of the next scan', async () => {
    await runJunkScan([tempFile]);

    await pressButton(/^Temp files/);
    await pressButton('Options for a.tmp');
    await pressMenuItem('Never show this');
    await pressButton('Rescan');

    expect(await screen.findByText('Nothing to clean')).toBeOnTheScreen();
  });

  it('keeps the file when the confirmation is cancelled', async () => {
    const { fileSystem } = await runJunkScan([tempFile]);

    await pressButton(/^Clean 2 MB/);
    await pressButton('Cancel');

    expect(fileSystem.hasEntry(tempFile.path)).toBe(true);
  });

  it('reports an empty directory that gained a file after the scan', async () => {
    const { fileSystem } = await runJunkScan([
      tempFile,
      createDirectoryEntry({ path: 'App/cache/video' }),
    ]);
    const newFile = createFileEntry({ path: 'App/cache/video/new.mp4' });
    fileSystem.writeEntry(newFile);

    await pressButton(/^Clean 2 MB/);
    await pressButton('Delete');

    expect(await screen.findByText('The folder is not empty, so it was kept')).toBeOnTheScreen();
    expect(fileSystem.hasEntry(newFile.path)).toBe(true);
  });

  it('cleans when the disk is too full to save the log', async () => {
    const { keyValueStorage } = await runJunkScan([tempFile]);
    keyValueStorage.isDiskFull = true;
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

    await pressButton(/^Clean 2 MB/);
    await pressButton('Delete');

    expect(await screen.findByText('2 MB freed')).toBeOnTheScreen();
  });

  it('starts one scan on a double tap', async () => {
    const { fileSystem } = await openJunkScan([]);

    pressTwice('Start');
    await screen.findByText('Nothing to clean');

    expect(fileSystem.listedPaths).toEqual([ROOT_PATH]);
  });

  it('starts one cleanup on a double tap', async () => {
    const { fileSystem } = await runJunkScan([tempFile]);
    const deleteEntry = jest.spyOn(fileSystem, 'deleteEntry');
    await pressButton(/^Clean 2 MB/);

    pressTwice('Delete');
    await screen.findByText('2 MB freed');

    expect(deleteEntry).toHaveBeenCalledTimes(1);
  });

  it('keeps partial results after Cancel', async () => {
    const { fileSystem } = await openJunkScan([
      tempFile,
      createFileEntry({ path: 'App/cache/deep/b.tmp' }),
    ]);
    const releaseListing = blockCacheListing(fileSystem);
    await pressButton('Start');

    await pressButton('Cancel');
    releaseListing();

    expect(await screen.findByText('Partial results')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Clean 2 MB · 1 item' })).toBeOnTheScreen();
  });

  it('stops the scan and returns to the gate when access is revoked', async () => {
    const { fileSystem, permissions, lifecycle } = await openJunkScan([
      createFileEntry({ path: 'App/cache/deep/b.tmp' }),
    ]);
    const releaseListing = blockCacheListing(fileSystem);
    await pressButton('Start');

    permissions.access = 'none';
    await act(async () => lifecycle.setForeground(true));
    releaseListing();
    await pressButton('Not now');

    expect(fileSystem.listedPaths).not.toContain(`${ROOT_PATH}/App/cache/deep`);
  });

  it("opens Android's clear-cache dialog", async () => {
    const { installedApps } = await runJunkScan([]);
    const requestCacheClear = jest.spyOn(installedApps, 'requestCacheClear');

    await pressButton('Clear app caches');

    expect(requestCacheClear).toHaveBeenCalledTimes(1);
  });
});
