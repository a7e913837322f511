import type { FileSystemPort } from './fileSystem';
import type { InstalledAppsPort } from './installedApps';
import type { KeyValueStoragePort } from './keyValueStorage';
import type { LifecyclePort } from './lifecycle';
import type { MediaPreviewPort } from './mediaPreview';
import type { PermissionsPort } from './permissions';
import type { SharingPort } from './sharing';

/** All device capabilities. An entry point hands one implementation to `App`. */
export interface Services {
  fileSystem: FileSystemPort;
  installedApps: InstalledAppsPort;
  keyValueStorage: KeyValueStoragePort;
  lifecycle: LifecyclePort;
  mediaPreview: MediaPreviewPort;
  permissions: PermissionsPort;
  sharing: SharingPort;
}
