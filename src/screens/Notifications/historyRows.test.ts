import { queryHistory } from './historyRows';
import { createNotification } from '../../../test/fakes/fakeNotifications';
import { createRecord } from '../../domain/notifications/notificationRecord';

const MONDAY = new Date('2027-01-04T00:00');
const TUESDAY = new Date('2027-01-05T00:00');
const TWO_DAY_RECORDS = createRecords([
  { appLabel: 'Bank', postedMs: MONDAY.getTime() },
  { appLabel: 'Shop', postedMs: MONDAY.getTime() },
  { appLabel: 'Shop', postedMs: TUESDAY.getTime() },
]);

function createRecords(fieldSets) {
  return fieldSets.map((fields, id) => createRecord(id, createNotification(fields)));
}

async function listRows(records, filter = {}) {
  return (await queryHistory(records, { query: '', ...filter })).rows;
}

describe('queryHistory', () => {
  it('groups records by local day, newest first', async () => {
    const localTimes = ['2027-01-05T00:00', '2027-01-04T23:59', '2027-01-05T08:00'];
    const records = createRecords(localTimes.map((time) => ({ postedMs: Date.parse(time) })));

    expect(await listRows(records)).toMatchObject([
      { recordCount: 2 },
      { id: 2 },
      { id: 0 },
      { recordCount: 1 },
      { id: 1 },
    ]);
  });

  it('combines the app and day filters', async () => {
    const filter = { appLabel: 'Shop', dayStartedAt: MONDAY.toISOString() };

    expect(await listRows(TWO_DAY_RECORDS, filter)).toMatchObject([{ recordCount: 1 }, { id: 1 }]);
  });

  it('offers every app and day, whatever the filter', async () => {
    expect(await queryHistory(TWO_DAY_RECORDS, { query: '', appLabel: 'Bank' })).toMatchObject({
      appLabels: ['Shop', 'Bank'],
      dayStarts: [TUESDAY.toISOString(), MONDAY.toISOString()],
    });
  });

  it('distinguishes Hindi words by their vowel signs', async () => {
    const records = createRecords([{ text: 'काम' }]);

    expect(await listRows(records, { query: 'कम' })).toEqual([]);
  });

  it.each(['CAFE', ' ready  café ', '(50%', 'заказ', "don't"])(
    'finds the query %j',
    async (query) => {
      const records = createRecords([
        {},
        { appLabel: 'Café', title: 'Заказ', text: 'Ready (50%). Don’t wait' },
      ]);

      expect(await listRows(records, { query })).toMatchObject([{ recordCount: 1 }, { id: 1 }]);
    },
  );
});
