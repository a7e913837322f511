import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabaseAdapter } from './databaseAdapter';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const getAllAsync = jest.fn();

beforeEach(() => {
  getAllAsync.mockReset().mockResolvedValue([{ path: '/a' }]);
  openDatabaseAsync.mockReset().mockResolvedValue({ getAllAsync });
});

it('binds the parameters and returns the rows', async () => {
  const rows = await createDatabaseAdapter().executeSql('SELECT ? AS path', ['/a']);

  expect(getAllAsync).toHaveBeenCalledWith('SELECT ? AS path', ['/a']);
  expect(rows).toEqual([{ path: '/a' }]);
});

it('runs every statement on one connection', async () => {
  const adapter = createDatabaseAdapter();

  await adapter.executeSql('BEGIN');
  await adapter.executeSql('COMMIT');

  expect(openDatabaseAsync.mock.calls).toEqual([['sparebyte.db']]);
});

it('opens the file again after a failure', async () => {
  const adapter = createDatabaseAdapter();
  openDatabaseAsync.mockRejectedValueOnce(new Error('Could not open database'));

  await expect(adapter.executeSql('SELECT 1')).rejects.toThrow('Could not open database');
  await expect(adapter.executeSql('SELECT 1')).resolves.toHaveLength(1);
});
