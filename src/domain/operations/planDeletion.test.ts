import { planDeletion } from './planDeletion';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import {
  createDirectoryEntry,
  createFileEntry,
  toAbsolutePath,
} from '../../../test/fakes/fileTree';

const directory = createDirectoryEntry({ path: 'Trip' });
const video = createFileEntry({ path: 'Trip/.raw/a.mp4', sizeBytes: 460 });

describe('planDeletion', () => {
  it('includes hidden descendants', async () => {
    const plan = await planDeletion(createFakeFileSystem([video]), [directory]);

    expect(plan.entries).toContainEqual(video);
  });

  it('reads the current size of a selected file', async () => {
    const plan = await planDeletion(createFakeFileSystem([video]), [{ ...video, sizeBytes: 20 }]);

    expect(plan.entries).toEqual([video]);
  });

  it('does not expand a directory that has replaced a selected file', async () => {
    const plan = await planDeletion(createFakeFileSystem([video]), [
      createFileEntry({ path: 'Trip' }),
    ]);

    expect(plan).toMatchObject({ entries: [], missingPaths: [directory.path] });
  });

  it('counts an unreadable directory and leaves it out', async () => {
    const fileSystem = createFakeFileSystem([video]);
    fileSystem.denyRead(toAbsolutePath('Trip/.raw'));

    const plan = await planDeletion(fileSystem, [directory]);

    expect(plan).toMatchObject({ entries: [{ path: directory.path }], unreadableCount: 1 });
  });
});
