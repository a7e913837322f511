import { screen } from '@testing-library/react-native';

import { createFakeApp, createFakeInstalledApps } from '../fakes/fakeInstalledApps';
import {
  createStorageStats,
  getListedAppLabels,
  openAppManager,
  sortAppsBy,
} from '../support/appManager';

describe('App manager sort', () => {
  beforeEach(async () => {
    const apps = [
      createFakeApp('Atlas', { storageStats: null }),
      createFakeApp('Bank', { storageStats: createStorageStats(90) }),
      createFakeApp('Chess', { storageStats: createStorageStats(20, 1200) }),
      createFakeApp('Diary', { storageStats: null }),
      createFakeApp('Email', { storageStats: createStorageStats(300) }),
    ];
    await openAppManager(createFakeInstalledApps({ apps }));
    await screen.findByText('1.6 GB · 5 apps');
    await sortAppsBy('Name');
  });

  it('lists the apps by descending size, with unavailable sizes last', async () => {
    await sortAppsBy('Size');

    expect(getListedAppLabels()).toEqual(['Chess', 'Email', 'Bank', 'Atlas', 'Diary']);
  });

  it('keeps unavailable sizes last when the direction is reversed', async () => {
    await sortAppsBy('Size');
    await sortAppsBy('Size');

    expect(getListedAppLabels()).toEqual(['Bank', 'Email', 'Chess', 'Atlas', 'Diary']);
  });

  it('shows "—" for an unavailable size', () => {
    expect(screen.getByRole('button', { name: /^Atlas/ })).toHaveTextContent(/Atlas—/);
  });
});
