import { createMediaReport } from './mediaReport';
import { loadPackageSource } from './packagesFile';
import { scanJunk } from '../../src/domain/junk/scanJunk';
import { createStorageIndexStore } from '../../src/domain/storage/storageIndexStore';
import { createNodeFileSystem } from '../../test/fakes/nodeFileSystem';
import { readVideoFixture } from '../../test/support/mediaSamples';
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory';

describe('createMediaReport', () => {
  it('lists the skip reason and the losses of each photo and video', async () => {
    const rootPath = createTemporaryDirectory({
      'DCIM/a.MP4': readVideoFixture('hdr'),
      'DCIM/b.mov': readVideoFixture('pcm'),
      'DCIM/c.jpg': Buffer.from([0xff, 0xd8, 0xff]),
      'DCIM/d.txt': 'text',
    });
    const fileSystem = createNodeFileSystem(rootPath);
    const packages = await loadPackageSource(rootPath);
    const { index } = await scanJunk(
      createStorageIndexStore(fileSystem, fileSystem.internalVolume),
      packages,
    );

    const { media } = await createMediaReport(fileSystem, index);

    expect(media).toEqual([
      { path: `${rootPath}/DCIM/a.MP4`, skipReason: null, losses: ['hdr'] },
      { path: `${rootPath}/DCIM/b.mov`, skipReason: 'unsupportedAudio', losses: [] },
      { path: `${rootPath}/DCIM/c.jpg`, skipReason: 'unreadable', losses: [] },
    ]);
  });
});
