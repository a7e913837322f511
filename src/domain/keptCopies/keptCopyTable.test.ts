import { readKeptCopyRows, saveKeptCopies } from './keptCopyTable';
import { createFakeDatabase } from '../../../test/fakes/fakeDatabase';
import { createFileEntry } from '../../../test/fakes/fileTree';
import { createDatabase } from '../database/database';
import { ROWS_PER_PAGE } from '../database/pages';

describe('kept copy table', () => {
  it.each([ROWS_PER_PAGE, 2 * ROWS_PER_PAGE + 1])('reads back %i rows', async (rowCount) => {
    const database = createDatabase(createFakeDatabase());
    const files = Array.from({ length: rowCount }, (_, fileIndex) =>
      createFileEntry({ path: `${fileIndex % 2 ? 'a' : 'B'}${fileIndex}.jpg` }),
    );

    await saveKeptCopies(database, files);

    const listPaths = (entries) => entries.map(({ path }) => path).sort();
    expect(listPaths(await readKeptCopyRows(database))).toEqual(listPaths(files));
  });
});
