import { findUnusedApps, isUnusedApp } from './unusedApps';
import {
  createFakeApp,
  createFakeInstalledApps,
  getTimeDaysAgo,
} from '../../../test/fakes/fakeInstalledApps';
import { MB } from '../../utils/units';

describe('isUnusedApp', () => {
  it.each([
    { installAgeDays: 365, idleDayCount: 90, expected: true },
    { installAgeDays: 365, idleDayCount: 89, expected: false },
    { installAgeDays: 89, idleDayCount: 200, expected: false },
  ])(
    'is $expected for an app installed $installAgeDays and used $idleDayCount days ago',
    ({ installAgeDays, idleDayCount, expected }) => {
      const app = createFakeApp('Chess', {
        installedAtMs: getTimeDaysAgo(installAgeDays),
        lastUsedAtMs: getTimeDaysAgo(idleDayCount),
      });

      expect(isUnusedApp(app)).toBe(expected);
    },
  );

  it('is false when the last use is unknown', () => {
    expect(isUnusedApp(createFakeApp('Chess', { lastUsedAtMs: null }))).toBe(false);
  });
});

describe('findUnusedApps', () => {
  const lastUsedAtMs = getTimeDaysAgo(200);
  const apps = [
    createFakeApp('Atlas', { lastUsedAtMs }),
    createFakeApp('Bank'),
    createFakeApp('Chess', { lastUsedAtMs }),
    createFakeApp('Diary', { lastUsedAtMs, storageStats: null }),
  ];

  it('returns the unused apps and the sum of their known sizes', async () => {
    expect(await findUnusedApps(createFakeInstalledApps({ apps }))).toMatchObject({
      status: 'loaded',
      apps: [{ label: 'Atlas' }, { label: 'Chess' }, { label: 'Diary', sizes: null }],
      totalBytes: 20 * MB,
    });
  });

  it('does not measure an app that is in use', async () => {
    const installedApps = createFakeInstalledApps({ apps });
    jest.spyOn(installedApps, 'getStorageStats');

    await findUnusedApps(installedApps);

    expect(installedApps.getStorageStats).not.toHaveBeenCalledWith('com.example.bank');
  });

  it('reports missing usage access', async () => {
    const installedApps = createFakeInstalledApps({ apps, isUsageAccessGranted: false });

    expect(await findUnusedApps(installedApps)).toEqual({ status: 'usageAccessMissing' });
  });
});
