import type { SharingPort } from '../../src/ports/sharing';
import { getFileCategory } from '../../src/utils/fileCategories';
import { getBaseName } from '../../src/utils/paths';

/** Has a viewer for every category but `other`. Tests inspect the calls with `jest.spyOn`. */
export function createFakeSharing(): SharingPort {
  return {
    openFile: async (path) => getFileCategory(getBaseName(path)) !== 'other',
    shareFiles: async () => undefined,
    shareText: async () => undefined,
    copyText: async () => undefined,
  };
}
