import { forEachUnprotectedFile } from './suggestableFiles';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFileEntry } from '../../../test/fakes/fileTree';
import { buildIndex } from '../../../test/support/buildIndex';

async function countUnprotectedFiles(paths) {
  const fileSystem = createFakeFileSystem(paths.map((path) => createFileEntry({ path })));
  const index = await buildIndex(fileSystem);
  const files = [];
  await forEachUnprotectedFile(index, [], (file) => files.push(file));
  return files.length;
}

describe('forEachUnprotectedFile', () => {
  it.each([
    'MIUI/Gallery/cloud/secretAlbum',
    'MIUI/Gallery/cloud/secretAlbum/2026',
    'Pictures/hiddenAlbum',
    'Pictures/Private Photos',
    'Pictures/私密相册',
    'DCIM/Secure Folder',
    '.File_SafeBox',
    'PrivateSafe',
    'FileSafe',
    'Lockbox',
  ])('omits the private album %s', async (directoryPath) => {
    expect(await countUnprotectedFiles([`${directoryPath}/a.mp4`])).toBe(0);
  });

  it.each(['WhatsApp/Media/WhatsApp Video/Private', 'Movies/The Secret Garden'])(
    'visits the ordinary directory %s',
    async (directoryPath) => {
      expect(await countUnprotectedFiles([`${directoryPath}/a.mp4`])).toBe(1);
    },
  );

  it('omits everything in a project', async () => {
    const paths = ['Download/site/.git', 'Download/site/assets/a.mp4'];

    expect(await countUnprotectedFiles(paths)).toBe(0);
  });
});
