import type { PermissionsPort, StorageAccess } from '../../src/ports/permissions';

interface FakePermissions extends PermissionsPort {
  access: StorageAccess;
  /** How the user answers the next request. */
  isRequestGranted: boolean;
}

export function createFakePermissions(access: StorageAccess = 'all'): FakePermissions {
  function answerRequest(requestedAccess: StorageAccess): void {
    if (permissions.isRequestGranted) {
      permissions.access = requestedAccess;
    }
  }

  const permissions: FakePermissions = {
    access,
    isRequestGranted: true,
    getStorageAccess: async () => permissions.access,
    requestAllFilesAccess: async () => answerRequest('all'),
    requestMediaAccess: async () => answerRequest('media'),
  };
  return permissions;
}
