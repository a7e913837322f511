import { purgeItems } from './purgeItems';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFileEntry, toAbsolutePath } from '../../../test/fakes/fileTree';
import { createOperationContext } from '../../../test/support/operationContext';
import { createTrashedEntry, listTrashItems } from '../../../test/support/trash';

const trashedFile = createTrashedEntry({ path: 'Trip/a.jpg', sizeBytes: 300 });

let fileSystem;
let items;

beforeEach(async () => {
  fileSystem = createFakeFileSystem([trashedFile]);
  items = await listTrashItems(fileSystem);
});

describe('purgeItems', () => {
  it('frees the size of the items and removes their directories', async () => {
    const result = await purgeItems(createOperationContext(fileSystem), items);

    const listing = await fileSystem.listDirectory(toAbsolutePath('Sparebyte Trash'));
    expect(result.freedBytes).toBe(300);
    expect(listing.directoryNames).toEqual([]);
  });

  it('keeps a file that arrived after the confirmation', async () => {
    const newFile = { ...trashedFile, path: `${trashedFile.path}.new` };
    fileSystem.writeEntry(newFile);

    await purgeItems(createOperationContext(fileSystem), items);

    expect(fileSystem.hasEntry(newFile.path)).toBe(true);
  });

  it('keeps a file that another app has changed', async () => {
    fileSystem.writeEntry({ ...trashedFile, sizeBytes: 301 });

    const result = await purgeItems(createOperationContext(fileSystem), items);

    expect(result.failures).toEqual([{ path: toAbsolutePath('Trip/a.jpg'), reason: 'changed' }]);
  });

  it('refuses a file outside the trash', async () => {
    const file = createFileEntry({ path: 'Sparebyte Trash 2/a.jpg' });
    fileSystem.writeEntry(file);

    await purgeItems(createOperationContext(fileSystem), [file]);

    expect(fileSystem.hasEntry(file.path)).toBe(true);
  });
});
