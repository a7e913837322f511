import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFileSystemAdapter } from './fileSystemAdapter';
import { createInstalledAppsAdapter } from './installedAppsAdapter';
import { createLifecycleAdapter } from './lifecycleAdapter';
import { createMediaPreviewAdapter } from './mediaPreviewAdapter';
import { createPermissionsAdapter } from './permissionsAdapter';
import { createSharingAdapter } from './sharingAdapter';
import type { Services } from '../ports/services';

export function createAndroidServices(): Services {
  return {
    fileSystem: createFileSystemAdapter(),
    installedApps: createInstalledAppsAdapter(),
    keyValueStorage: AsyncStorage,
    lifecycle: createLifecycleAdapter(),
    mediaPreview: createMediaPreviewAdapter(),
    permissions: createPermissionsAdapter(),
    sharing: createSharingAdapter(),
  };
}
