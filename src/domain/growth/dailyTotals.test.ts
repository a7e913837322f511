import { subDays } from 'date-fns/subDays';

import { readEarlierTotals, saveDailyTotal } from './dailyTotals';
import { createFakeDatabase } from '../../../test/fakes/fakeDatabase';
import { ROOT_PATH } from '../../../test/fakes/fileTree';
import { createDatabase } from '../database/database';

describe('daily totals', () => {
  let database;

  beforeEach(() => {
    database = createDatabase(createFakeDatabase());
  });

  function saveTotal(ageDays, usedBytes, rootPath = ROOT_PATH) {
    return saveDailyTotal(database, rootPath, usedBytes, subDays(Date.now(), ageDays).getTime());
  }

  async function readUsedBytes(dayCount) {
    const totals = await readEarlierTotals(database, ROOT_PATH, dayCount);
    return totals.map((total) => total.usedBytes);
  }

  it('keep the last measurement of a day', async () => {
    await saveTotal(1, 100);
    await saveTotal(1, 200);

    expect(await readUsedBytes(7)).toEqual([200]);
  });

  it('are separate for each volume', async () => {
    await saveTotal(1, 100);
    await saveTotal(1, 200, '/storage/1234-5678');

    expect(await readUsedBytes(7)).toEqual([100]);
  });

  it('are read oldest first, from the start of the period up to yesterday', async () => {
    await Promise.all([-1, 0, 1, 7, 8].map((ageDays) => saveTotal(ageDays, ageDays)));

    expect(await readUsedBytes(7)).toEqual([7, 1]);
  });

  it('are limited to 31 days', async () => {
    await Promise.all(Array.from({ length: 40 }, (_, dayIndex) => saveTotal(dayIndex + 1, 100)));

    expect(await readUsedBytes(100)).toHaveLength(31);
  });
});
