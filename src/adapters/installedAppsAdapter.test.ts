import { startActivityAsync } from 'expo-intent-launcher';

import { createInstalledAppsAdapter } from './installedAppsAdapter';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('../../modules/sparebyte/src/AppsModule', () => ({ appsModule: {} }));

describe('installedAppsAdapter', () => {
  it("starts Android's clear-cache dialog", async () => {
    await createInstalledAppsAdapter().requestCacheClear();

    expect(startActivityAsync).toHaveBeenCalledWith('android.os.storage.action.CLEAR_APP_CACHE');
  });
});
