import { createDatabase } from './database';
import { createFakeDatabase } from '../../../test/fakes/fakeDatabase';

const FIRST_MIGRATION = ['CREATE TABLE notes (text TEXT UNIQUE)'];
const SECOND_MIGRATION = ['ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 7'];

function openDatabase(port = createFakeDatabase(), migrations = [FIRST_MIGRATION]) {
  const faults = [];
  const onFaultChange = (fault) => faults.push(fault);
  return { port, faults, database: createDatabase(port, { migrations, onFaultChange }) };
}

const createInsert = (text) => ({ sql: 'INSERT INTO notes (text) VALUES (?)', parameters: [text] });
const readNotes = (database) => database.queryRows('SELECT * FROM notes');

it('keeps stored rows through a later migration', async () => {
  const { port, database } = openDatabase();
  await database.runTransaction([createInsert('a')]);

  const upgraded = openDatabase(port, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await readNotes(upgraded.database)).toEqual([{ text: 'a', rank: 7 }]);
});

it('applies no statement of a transaction that fails', async () => {
  const { database } = openDatabase();

  await expect(database.runTransaction([createInsert('a'), createInsert('a')])).rejects.toThrow();

  expect(await readNotes(database)).toEqual([]);
});

it('keeps concurrent transactions apart', async () => {
  const { database } = openDatabase();

  await Promise.allSettled([
    database.runTransaction([createInsert('a'), createInsert('a')]),
    database.runTransaction([createInsert('b')]),
  ]);

  expect(await readNotes(database)).toEqual([{ text: 'b' }]);
});

it('leaves a file of a newer version unchanged', async () => {
  const newer = openDatabase(createFakeDatabase(), [FIRST_MIGRATION, SECOND_MIGRATION]);
  await newer.database.runTransaction([createInsert('a')]);
  const expectedBytes = await newer.port.exportBytes();
  const { database } = openDatabase(newer.port);

  const write = database.runTransaction([createInsert('b')]);

  await expect(write).rejects.toMatchObject({ code: 'newerVersion' });
  expect(await newer.port.exportBytes()).toEqual(expectedBytes);
});

it('starts no write on a corrupt file', async () => {
  const { port, database } = openDatabase(createFakeDatabase(new Uint8Array(4096).fill(7)));
  const executeSql = jest.spyOn(port, 'executeSql');

  const write = database.runTransaction([createInsert('a')]);

  await expect(write).rejects.toMatchObject({ code: 'corrupt' });
  expect(executeSql).toHaveBeenLastCalledWith('PRAGMA user_version');
});

it('reports a lock once, and its end', async () => {
  const { port, database, faults } = openDatabase();
  port.setFailure('database is locked');
  await Promise.allSettled([readNotes(database), readNotes(database)]);

  port.setFailure(null);
  await readNotes(database);

  expect(faults).toEqual(['locked', null]);
});

it('still reads a full database', async () => {
  const { port, database, faults } = openDatabase();
  await database.runTransaction([createInsert('a')]);
  await port.executeSql('PRAGMA max_page_count = 1');

  await Promise.allSettled([database.runTransaction([createInsert('b'.repeat(100_000))])]);

  expect(await readNotes(database)).toEqual([{ text: 'a' }]);
  expect(faults).toEqual(['full']);
});
