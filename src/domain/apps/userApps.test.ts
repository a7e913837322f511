import { listUserApps } from './userApps';
import { createFakeApp, createFakeInstalledApps } from '../../../test/fakes/fakeInstalledApps';

describe('listUserApps', () => {
  it('excludes system packages', async () => {
    const apps = [createFakeApp('Dialer', { isSystem: true }), createFakeApp('Chess')];

    expect(await listUserApps(createFakeInstalledApps({ apps }))).toMatchObject([
      { label: 'Chess' },
    ]);
  });

  it('skips a package that is removed during the listing', async () => {
    const installedApps = createFakeInstalledApps({
      apps: [createFakeApp('Bank'), createFakeApp('Chess')],
    });
    jest.spyOn(installedApps, 'getApp').mockResolvedValueOnce(null);

    expect(await listUserApps(installedApps)).toMatchObject([{ label: 'Chess' }]);
  });

  it('lists the apps without a last use when the usage query fails', async () => {
    const installedApps = createFakeInstalledApps({ apps: [createFakeApp('Chess')] });
    jest.spyOn(installedApps, 'getLastUseTimes').mockRejectedValue(new Error('Binder failure'));

    expect(await listUserApps(installedApps)).toMatchObject([
      { label: 'Chess', lastUsedAtMs: null },
    ]);
  });
});
