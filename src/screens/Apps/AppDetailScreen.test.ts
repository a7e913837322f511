import { screen } from '@testing-library/react-native';

import { createFakeApp, createFakeInstalledApps } from '../../../test/fakes/fakeInstalledApps';
import {
  createStorageStats,
  getListedAppLabels,
  openAppManager,
  returnToForeground,
} from '../../../test/support/appManager';
import { pressButton } from '../../../test/support/renderApp';
import { GB } from '../../utils/units';

async function openAppDetail(overrides = {}) {
  const apps = [createFakeApp('Chess', overrides), createFakeApp('Email')];
  const services = await openAppManager(createFakeInstalledApps({ apps }));
  await pressButton(/^Chess/);
  await screen.findByRole('heading', { name: 'Chess' });
  return services;
}

describe('AppDetailScreen', () => {
  it('breaks the size down into app, data and cache', async () => {
    await openAppDetail({ storageStats: createStorageStats(100, 350, 200) });

    expect(await screen.findByText('Takes up 450 MB')).toBeOnTheScreen();
    expect(screen.getByLabelText('App: 100 MB')).toBeOnTheScreen();
    expect(screen.getByLabelText('Data: 150 MB')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cache: 200 MB')).toBeOnTheScreen();
  });

  it('says that the size is unavailable when the query fails', async () => {
    await openAppDetail({ storageStats: null });

    expect(await screen.findByRole('heading', { name: 'Size unavailable' })).toBeOnTheScreen();
  });

  it('has no Open for an app without a launcher entry', async () => {
    await openAppDetail({ hasLauncherEntry: false });

    expect(screen.queryByRole('button', { name: 'Open' })).not.toBeOnTheScreen();
  });

  it.each([
    ['Open', 'installedApps', 'openApp'],
    ['App info', 'installedApps', 'openAppInfo'],
    ['Share package name', 'sharing', 'shareText'],
  ])('passes the package name from %s to %s.%s', async (buttonName, portName, functionName) => {
    const services = await openAppDetail();
    const portFunction = jest.spyOn(services[portName], functionName);

    await pressButton(buttonName);

    expect(portFunction).toHaveBeenCalledWith('com.example.chess');
  });

  it('shows a message when an action fails', async () => {
    const { installedApps } = await openAppDetail();
    jest.spyOn(installedApps, 'openApp').mockRejectedValue(new Error('No activity'));

    await pressButton('Open');

    expect(await screen.findByText("Couldn't open Chess.")).toBeOnTheScreen();
  });

  it('returns to a list without the app after an uninstall', async () => {
    await openAppDetail();

    await pressButton(/^Uninstall/);

    expect(await screen.findByText('10 MB · 1 app')).toBeOnTheScreen();
    expect(getListedAppLabels()).toEqual(['Email']);
  });

  it('refreshes the disk space after an uninstall', async () => {
    const { fileSystem } = await openAppDetail();
    jest
      .spyOn(fileSystem, 'getDiskSpace')
      .mockResolvedValue({ totalBytes: 64 * GB, freeBytes: 37 * GB });

    await pressButton(/^Uninstall/);
    await screen.findByText('10 MB · 1 app');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Storage, 37 GB free' })).toBeOnTheScreen();
  });

  it('changes nothing when the uninstall is cancelled', async () => {
    const { installedApps } = await openAppDetail();
    jest.spyOn(installedApps, 'requestUninstall').mockResolvedValue('cancelled');

    await pressButton(/^Uninstall/);

    expect(screen.getByRole('heading', { name: 'Chess' })).toBeOnTheScreen();
    expect(screen.queryByText(/uninstalled/)).not.toBeOnTheScreen();
  });

  it('shows a message when Android refuses the uninstall', async () => {
    const { installedApps } = await openAppDetail();
    jest.spyOn(installedApps, 'requestUninstall').mockResolvedValue('failed');

    await pressButton(/^Uninstall/);

    expect(await screen.findByText(/^Chess wasn't uninstalled/)).toBeOnTheScreen();
  });

  it('requests one uninstall on a double tap', async () => {
    const { installedApps } = await openAppDetail();
    jest.spyOn(installedApps, 'requestUninstall').mockReturnValue(new Promise(() => {}));

    await pressButton(/^Uninstall/);
    await pressButton(/^Uninstall/);

    expect(installedApps.requestUninstall).toHaveBeenCalledTimes(1);
  });

  it('reports an app that was removed while in the background', async () => {
    const { installedApps, lifecycle } = await openAppDetail();

    installedApps.apps.shift();
    await returnToForeground(lifecycle);

    expect(await screen.findByText('No longer installed')).toBeOnTheScreen();
  });
});
