import { listHistoryRows } from './historyRows';
import { createNotification } from '../../../test/fakes/fakeNotifications';
import { createRecord } from '../../domain/notifications/notificationRecord';

function createRecords(fieldSets) {
  return fieldSets.map((fields, id) => createRecord(id, createNotification(fields)));
}

describe('listHistoryRows', () => {
  it('groups records by local day, newest first', async () => {
    const localTimes = ['2027-01-05T00:00', '2027-01-04T23:59', '2027-01-05T08:00'];
    const records = createRecords(localTimes.map((time) => ({ postedMs: Date.parse(time) })));

    expect(await listHistoryRows(records, '')).toMatchObject([
      { recordCount: 2 },
      { id: 2 },
      { id: 0 },
      { recordCount: 1 },
      { id: 1 },
    ]);
  });

  it.each(['CAFE', ' ready  café ', '(50%', 'заказ'])('finds the query %j', async (query) => {
    const records = createRecords([{}, { appLabel: 'Café', title: 'Заказ', text: 'Ready (50%)' }]);

    expect(await listHistoryRows(records, query)).toMatchObject([{ recordCount: 1 }, { id: 1 }]);
  });
});
