import { measureApp, measureApps } from './appSizes';
import { createFakeApp, createFakeInstalledApps } from '../../../test/fakes/fakeInstalledApps';
import { MB } from '../../utils/units';

function measureStats(storageStats) {
  const app = createFakeApp('Chess', { storageStats });
  return measureApp(createFakeInstalledApps({ apps: [app] }), app.packageName);
}

describe('measureApp', () => {
  it('counts the cache once although the system includes it in dataBytes', async () => {
    const sizes = await measureStats({
      appBytes: 100 * MB,
      dataBytes: 300 * MB,
      cacheBytes: 200 * MB,
    });

    expect(sizes).toEqual({
      appBytes: 100 * MB,
      dataBytes: 100 * MB,
      cacheBytes: 200 * MB,
      totalBytes: 400 * MB,
    });
  });

  it('returns no negative dataBytes when cacheBytes exceeds the data', async () => {
    const sizes = await measureStats({ appBytes: 100, dataBytes: 10, cacheBytes: 30 });

    expect(sizes.dataBytes).toBe(0);
  });
});

describe('measureApps', () => {
  const apps = [createFakeApp('Atlas', { storageStats: null }), createFakeApp('Bank')];

  it('measures the other apps when one query fails', async () => {
    const sizesByPackage = await measureApps(createFakeInstalledApps({ apps }), apps);

    expect(Object.fromEntries(sizesByPackage)).toMatchObject({
      'com.example.atlas': null,
      'com.example.bank': { totalBytes: 10 * MB },
    });
  });

  it('starts no query once the signal is aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    const sizesByPackage = await measureApps(createFakeInstalledApps({ apps }), apps, {
      signal: controller.signal,
    });

    expect(sizesByPackage.size).toBe(0);
  });
});
