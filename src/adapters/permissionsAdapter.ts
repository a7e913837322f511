import { type Permission, PermissionsAndroid, Platform } from 'react-native';

import { ACTION_APP_INFO, openOwnSettingsPage, openSpecialAccessPage } from './activities';
import { filesModule } from '../../modules/sparebyte/src/FilesModule';
import type { PermissionsPort } from '../ports/permissions';

const ACTION_ALL_FILES_ACCESS = 'android.settings.MANAGE_APP_ALL_FILES_ACCESS_PERMISSION';
const ACTION_ALL_FILES_ACCESS_LIST = 'android.settings.MANAGE_ALL_FILES_ACCESS_PERMISSION';

/** Any one of these makes some media readable. */
function getMediaPermissions(): Permission[] {
  const apiLevel = Number(Platform.Version);
  if (apiLevel < 33) {
    return ['android.permission.READ_EXTERNAL_STORAGE'];
  }
  const permissions: Permission[] = [
    'android.permission.READ_MEDIA_IMAGES',
    'android.permission.READ_MEDIA_VIDEO',
    'android.permission.READ_MEDIA_AUDIO',
  ];
  return apiLevel < 34
    ? permissions
    : [...permissions, 'android.permission.READ_MEDIA_VISUAL_USER_SELECTED'];
}

export function createPermissionsAdapter(): PermissionsPort {
  return {
    async getStorageAccess() {
      if (filesModule.hasAllFilesAccess()) {
        return 'all';
      }
      const grants = await Promise.all(
        getMediaPermissions().map((permission) => PermissionsAndroid.check(permission)),
      );
      return grants.includes(true) ? 'media' : 'none';
    },
    requestAllFilesAccess: () =>
      openSpecialAccessPage(ACTION_ALL_FILES_ACCESS, ACTION_ALL_FILES_ACCESS_LIST),
    async requestMediaAccess() {
      const results = await PermissionsAndroid.requestMultiple(getMediaPermissions());
      if (Object.values(results).every((result) => result === 'never_ask_again')) {
        await openOwnSettingsPage(ACTION_APP_INFO);
      }
    },
  };
}
