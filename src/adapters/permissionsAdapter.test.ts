import { PermissionsAndroid, Platform } from 'react-native';

import { createPermissionsAdapter } from './permissionsAdapter';
import { filesModule } from '../../modules/sparebyte/src/FilesModule';
import { activitiesModule, getStartedIntents } from '../../test/support/mockActivitiesModule';

jest.mock('../../modules/sparebyte/src/ActivitiesModule', () =>
  jest.requireActual('../../test/support/mockActivitiesModule'),
);
jest.mock('react-native-device-info', () => ({ getBundleId: () => 'com.sparebyte.app' }));
jest.mock('../../modules/sparebyte/src/FilesModule', () => ({
  filesModule: { hasAllFilesAccess: jest.fn() },
}));

const adapter = createPermissionsAdapter();

function mockDevice(apiLevel, grantedName) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async (permission) => permission === `android.permission.${grantedName}`);
}

beforeEach(() => jest.clearAllMocks());

describe('permissionsAdapter', () => {
  it('reports all-files access', async () => {
    filesModule.hasAllFilesAccess.mockReturnValueOnce(true);

    expect(await adapter.getStorageAccess()).toBe('all');
  });

  it.each([
    [30, 'READ_EXTERNAL_STORAGE', 'media'],
    [33, 'READ_EXTERNAL_STORAGE', 'none'],
    [33, 'READ_MEDIA_IMAGES', 'media'],
    [34, 'READ_MEDIA_VISUAL_USER_SELECTED', 'media'],
  ])('maps API level %i with %s to %s', async (apiLevel, grantedName, expectedAccess) => {
    mockDevice(apiLevel, grantedName);

    expect(await adapter.getStorageAccess()).toBe(expectedAccess);
  });

  it("opens the app's own all-files page", async () => {
    await adapter.requestAllFilesAccess();

    expect(getStartedIntents()).toMatchObject([
      {
        action: 'android.settings.MANAGE_APP_ALL_FILES_ACCESS_PERMISSION',
        uri: 'package:com.sparebyte.app',
      },
    ]);
  });

  it('opens the list of all apps on a phone without that page', async () => {
    activitiesModule.startActivity.mockRejectedValueOnce(new Error('ActivityNotFoundException'));

    await adapter.requestAllFilesAccess();

    expect(getStartedIntents().at(-1)).toMatchObject({
      action: 'android.settings.MANAGE_ALL_FILES_ACCESS_PERMISSION',
      uri: null,
    });
  });

  it.each([
    ['denied', 0],
    ['never_ask_again', 1],
  ])(
    'after a media request that ends in %s, opens %i settings pages',
    async (result, expectedCount) => {
      jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({ permission: result });

      await adapter.requestMediaAccess();

      expect(getStartedIntents()).toHaveLength(expectedCount);
    },
  );
});
