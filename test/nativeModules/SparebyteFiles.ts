import { createFakeFileSystem } from '../fakes/fakeFileSystem';
import { createFileEntry, ROOT_PATH } from '../fakes/fileTree';

const junkFile = createFileEntry({ path: 'App/cache/a.tmp', sizeBytes: 7_000_000 });
const { getDiskSpace, listDirectory } = createFakeFileSystem([junkFile]);

export default {
  getRootPath: () => ROOT_PATH,
  hasAllFilesAccess: () => true,
  addListener: () => ({ remove: () => undefined }),
  listVolumes: async () => [],
  getEntryInfo: async () => null,
  getDiskSpace: () => getDiskSpace(),
  listDirectory,
};
