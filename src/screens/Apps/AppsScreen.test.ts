import { act, screen } from '@testing-library/react-native';

import {
  createFakeApp,
  createFakeInstalledApps,
  getTimeDaysAgo,
} from '../../../test/fakes/fakeInstalledApps';
import {
  createStorageStats,
  getListedAppLabels,
  openAppManager,
  returnToForeground,
} from '../../../test/support/appManager';
import { openTool, pressButton, renderApp, user } from '../../../test/support/renderApp';

function createInstalledApps(options = {}) {
  const apps = [
    createFakeApp('Chess', {
      versionName: '4.2',
      installedAtMs: new Date(2024, 2, 5).getTime(),
      lastUsedAtMs: getTimeDaysAgo(120),
      storageStats: createStorageStats(100, 350, 200),
    }),
    createFakeApp('Email'),
  ];
  return createFakeInstalledApps({ apps, ...options });
}

async function selectUnusedFilter() {
  await user.press(screen.getByRole('radio', { name: /^Unused/ }));
}

async function searchFor(query) {
  await user.paste(screen.getByLabelText('Search apps'), query);
}

describe('AppsScreen', () => {
  it("shows an app's version, install date and sizes", async () => {
    await openAppManager(createInstalledApps());

    expect(await screen.findByRole('button', { name: /450 MB/ })).toHaveTextContent(
      /Installed 5 Mar 2024 · Version 4.2App 100 MBData 150 MBCache 200 MB/,
    );
  });

  it('leads back to the list after the only match of a search is uninstalled', async () => {
    await openAppManager(createInstalledApps());
    await searchFor('chess');
    await pressButton(/^Chess/);
    await pressButton(/^Uninstall/);
    await screen.findByText('0 apps');

    await pressButton('Back to apps');

    expect(getListedAppLabels()).toEqual(['Email']);
  });

  it('lists only unused apps under Unused, with their total size', async () => {
    await openAppManager(createInstalledApps());

    await selectUnusedFilter();

    expect(await screen.findByText('You could free up to 450 MB')).toBeOnTheScreen();
    expect(getListedAppLabels()).toEqual(['Chess']);
  });

  it('shows an empty state when the search matches nothing', async () => {
    await openAppManager(createInstalledApps());

    await searchFor('zebra');

    expect(screen.getByText('No app matches')).toBeOnTheScreen();
  });

  it('drops an app that was removed while in the background', async () => {
    const { installedApps, lifecycle } = await openAppManager(createInstalledApps());

    installedApps.apps.shift();
    await returnToForeground(lifecycle);

    expect(getListedAppLabels()).toEqual(['Email']);
  });

  it('measures sizes again on return to the foreground', async () => {
    const { installedApps, lifecycle } = await openAppManager(createInstalledApps());

    installedApps.apps[0].storageStats = createStorageStats(100);
    await returnToForeground(lifecycle);

    expect(await screen.findByText('110 MB · 2 apps')).toBeOnTheScreen();
  });

  it('loads the list on Try again after a failure', async () => {
    const { installedApps } = await renderApp({ installedApps: createInstalledApps() });
    jest.spyOn(installedApps, 'listPackages').mockRejectedValueOnce(new Error('Binder failure'));
    await openTool('Apps');

    await pressButton('Try again');

    expect(await screen.findByText('460 MB · 2 apps')).toBeOnTheScreen();
  });
});

describe('AppsScreen without usage access', () => {
  function openWithoutUsageAccess() {
    return openAppManager(createInstalledApps({ isUsageAccessGranted: false }));
  }

  it('lists each app with "—" as its size', async () => {
    await openWithoutUsageAccess();

    expect(screen.getAllByText('—')).toHaveLength(2);
  });

  it('says under Unused that last use is unknown', async () => {
    await openWithoutUsageAccess();

    await selectUnusedFilter();

    expect(screen.getByText('Last use is unknown')).toBeOnTheScreen();
  });

  it('shows the sizes after access is granted', async () => {
    await openWithoutUsageAccess();

    await pressButton('Allow usage access');

    expect(await screen.findByText('460 MB · 2 apps')).toBeOnTheScreen();
    expect(screen.queryByText('Allow usage access')).not.toBeOnTheScreen();
  });

  it('gives directions when the settings page does not open', async () => {
    const { installedApps } = await openWithoutUsageAccess();
    jest.spyOn(installedApps, 'requestUsageAccess').mockRejectedValue(new Error('No activity'));

    await pressButton('Allow usage access');

    expect(await screen.findByText(/search for "Usage access"/)).toBeOnTheScreen();
  });

  it('discards the sizes when access is revoked', async () => {
    const { installedApps, lifecycle } = await openAppManager(createInstalledApps());
    await screen.findByText('460 MB · 2 apps');

    installedApps.isUsageAccessGranted = false;
    await returnToForeground(lifecycle);

    expect(screen.getAllByText('—')).toHaveLength(2);
  });
});

describe('AppsScreen with 500 apps and a slow size source', () => {
  async function openWithPendingSizes() {
    const apps = Array.from({ length: 500 }, (_, index) => createFakeApp(`Game ${index}`));
    const installedApps = createFakeInstalledApps({ apps });
    let resolveStats;
    const pendingStats = new Promise((resolve) => (resolveStats = resolve));
    jest.spyOn(installedApps, 'getStorageStats').mockReturnValue(pendingStats);
    jest.spyOn(installedApps, 'getIconUri');
    await openAppManager(installedApps);
    return { installedApps, resolveStats };
  }

  it('can be searched before the sizes arrive', async () => {
    await openWithPendingSizes();

    await searchFor('game 437');

    expect(getListedAppLabels()).toEqual(['Game 437']);
    expect(screen.getByText('1 app · measuring…')).toBeOnTheScreen();
  });

  it('shows the sizes when they arrive', async () => {
    const { resolveStats } = await openWithPendingSizes();

    await act(async () => resolveStats(createStorageStats(10)));

    expect(await screen.findByText('5 GB · 500 apps')).toBeOnTheScreen();
  });

  it('loads icons only for the rendered rows', async () => {
    const { installedApps } = await openWithPendingSizes();

    expect(installedApps.getIconUri).toHaveBeenCalledWith('com.example.game0');
    expect(installedApps.getIconUri).not.toHaveBeenCalledWith('com.example.game50');
  });
});
