import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeInstalledApps } from './fakeInstalledApps';
import { createFakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakeLifecycle } from './fakeLifecycle';
import { createFakePermissions } from './fakePermissions';
import { createFakeSharing } from './fakeSharing';
import type { Services } from '../../src/ports/services';

/** A working phone with every permission granted and nothing stored on it. */
export function createFakeServices() {
  return {
    fileSystem: createFakeFileSystem(),
    installedApps: createFakeInstalledApps(),
    keyValueStorage: createFakeKeyValueStorage(),
    lifecycle: createFakeLifecycle(),
    mediaPreview: { MediaImage: () => null },
    permissions: createFakePermissions(),
    sharing: createFakeSharing(),
  } satisfies Services;
}
