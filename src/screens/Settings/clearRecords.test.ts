import { clearHistory } from './clearRecords';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFileEntry } from '../../../test/fakes/fileTree';
import {
  createMediaPhone,
  createVideoEntry,
  launchQueue,
} from '../../../test/support/compressionQueue';
import { listTrashItems, TRASH_ALL } from '../../../test/support/trash';
import { createAppStore } from '../../store/createAppStore';
import { runCleanup } from '../../store/storageOperations';
import { refreshStorageAccess } from '../../store/storageStatusSlice';

describe('clearHistory', () => {
  it('removes the file names of a cleanup, and leaves its files in the trash', async () => {
    const photo = createFileEntry({ path: 'a.jpg' });
    const fileSystem = createFakeFileSystem([photo]);
    const { store, database } = createAppStore({ ...createFakeServices(), fileSystem });
    await store.dispatch(refreshStorageAccess());
    await store.dispatch(runCleanup('files', [photo], TRASH_ALL));
    expect(await database.queryRows('SELECT path FROM journal')).toEqual([{ path: photo.path }]);

    await store.dispatch(clearHistory());

    expect(await database.queryRows('SELECT path FROM journal')).toEqual([]);
    expect(await listTrashItems(fileSystem)).toHaveLength(1);
  });

  it('removes a replacement whose result was open when the process ended', async () => {
    const video = createVideoEntry('DCIM/a.mp4');
    const services = createMediaPhone([video]);
    const queue = await launchQueue(services);
    await queue.compressFiles([video]);
    await queue.replaceAll();
    const { dispatch, database } = await launchQueue(services);

    await dispatch(clearHistory());

    expect(await database.queryRows('SELECT job FROM compression_jobs')).toEqual([]);
  });
});
