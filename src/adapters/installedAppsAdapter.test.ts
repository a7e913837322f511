import { createInstalledAppsAdapter } from './installedAppsAdapter';
import { appsModule } from '../../modules/sparebyte/src/AppsModule';
import {
  activitiesModule,
  createActivityStub,
  getStartedIntents,
} from '../../test/support/mockActivitiesModule';

jest.mock('../../modules/sparebyte/src/ActivitiesModule', () =>
  jest.requireActual('../../test/support/mockActivitiesModule'),
);
jest.mock('react-native-device-info', () => ({ getBundleId: () => 'com.sparebyte.app' }));
jest.mock('../../modules/sparebyte/src/AppsModule', () => ({
  appsModule: {
    getIconUri: jest.fn(),
    getUsageAccessState: jest.fn(),
    listUsageRecords: jest.fn(),
  },
}));

const PACKAGE_NAME = 'com.example.chess';

beforeEach(() => jest.clearAllMocks());

describe('installedAppsAdapter intents', () => {
  it("starts Android's clear-cache dialog", async () => {
    await createInstalledAppsAdapter().requestCacheClear();

    expect(getStartedIntents()).toMatchObject([
      { action: 'android.os.storage.action.CLEAR_APP_CACHE', uri: null },
    ]);
  });

  it("opens Sparebyte's own usage access page", async () => {
    await createInstalledAppsAdapter().requestUsageAccess();

    expect(getStartedIntents()).toMatchObject([
      { action: 'android.settings.USAGE_ACCESS_SETTINGS', uri: 'package:com.sparebyte.app' },
    ]);
  });

  it('opens the usage access list on a phone without a page per app', async () => {
    activitiesModule.startActivity.mockRejectedValueOnce(new Error('No activity'));

    await createInstalledAppsAdapter().requestUsageAccess();

    expect(getStartedIntents()).toMatchObject([
      { uri: 'package:com.sparebyte.app' },
      { action: 'android.settings.USAGE_ACCESS_SETTINGS', uri: null },
    ]);
  });

  it('opens the App info page of the package', async () => {
    await createInstalledAppsAdapter().openAppInfo(PACKAGE_NAME);

    expect(getStartedIntents()).toMatchObject([
      { action: 'android.settings.APPLICATION_DETAILS_SETTINGS', uri: 'package:com.example.chess' },
    ]);
  });

  it('starts the launcher activity of the package', async () => {
    await createInstalledAppsAdapter().openApp(PACKAGE_NAME);

    expect(activitiesModule.startApp).toHaveBeenCalledWith(PACKAGE_NAME);
  });

  it('asks the uninstall dialog to return its result', async () => {
    await createInstalledAppsAdapter().requestUninstall(PACKAGE_NAME);

    expect(getStartedIntents()).toEqual([
      {
        action: 'android.intent.action.UNINSTALL_PACKAGE',
        uri: 'package:com.example.chess',
        extras: { 'android.intent.extra.RETURN_RESULT': true },
      },
    ]);
  });

  it.each([
    [-1, 'uninstalled'],
    [0, 'cancelled'],
    [1, 'failed'],
  ])('maps the uninstall result code %d to %s', async (resultCode, expectedOutcome) => {
    activitiesModule.startActivity.mockImplementationOnce(createActivityStub(resultCode));

    expect(await createInstalledAppsAdapter().requestUninstall(PACKAGE_NAME)).toBe(expectedOutcome);
  });
});

describe('installedAppsAdapter.hasUsageAccess', () => {
  it.each([
    ['MODE_ALLOWED', { appOpMode: 0, hasPermission: false }, true],
    ['MODE_IGNORED', { appOpMode: 1, hasPermission: true }, false],
    ['MODE_DEFAULT', { appOpMode: 3, hasPermission: false }, false],
    ['MODE_DEFAULT', { appOpMode: 3, hasPermission: true }, true],
  ])('maps %s in %j to %p', async (_modeName, state, expectedValue) => {
    appsModule.getUsageAccessState.mockResolvedValue(state);

    expect(await createInstalledAppsAdapter().hasUsageAccess()).toBe(expectedValue);
  });
});

describe('installedAppsAdapter.getIconUri', () => {
  it('renders the icon of a package once', async () => {
    appsModule.getIconUri.mockResolvedValue('data:icon');
    const adapter = createInstalledAppsAdapter();
    await adapter.getIconUri(PACKAGE_NAME);

    expect(await adapter.getIconUri(PACKAGE_NAME)).toBe('data:icon');
    expect(appsModule.getIconUri).toHaveBeenCalledTimes(1);
  });
});

describe('installedAppsAdapter.getLastUseTimes', () => {
  async function getLastUseTime(...records) {
    const defaults = {
      packageName: PACKAGE_NAME,
      intervalStartMs: 1000,
      activityUsedAtMs: 0,
      foregroundServiceUsedAtMs: 0,
    };
    appsModule.listUsageRecords.mockResolvedValue(
      records.map((record) => ({ ...defaults, ...record })),
    );
    return (await createInstalledAppsAdapter().getLastUseTimes()).get(PACKAGE_NAME);
  }

  it('returns the latest use of all intervals', async () => {
    const lastUseTime = await getLastUseTime(
      { intervalStartMs: 5000, activityUsedAtMs: 6000 },
      { activityUsedAtMs: 2000 },
    );

    expect(lastUseTime).toBe(6000);
  });

  it('counts a foreground service as use', async () => {
    expect(await getLastUseTime({ activityUsedAtMs: 2000, foregroundServiceUsedAtMs: 3000 })).toBe(
      3000,
    );
  });

  it.each([0, 7])(
    'omits a package whose time %d precedes its interval',
    async (activityUsedAtMs) => {
      expect(await getLastUseTime({ activityUsedAtMs })).toBeUndefined();
    },
  );
});
