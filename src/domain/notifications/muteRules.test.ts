import { exceedsKeywordLimits, parseKeywords, previewMuteRule } from './muteRules';
import { createRecord } from './notificationRecord';
import { createFakeNotifications, createNotification } from '../../../test/fakes/fakeNotifications';

const RULE = { packageName: 'com.example.chat', mode: 'only', keywords: ['sale'] };

function createPreview(fieldSets, notifications = createFakeNotifications()) {
  const history = fieldSets.map((fields, id) => createRecord(id, createNotification(fields)));
  return previewMuteRule(notifications, RULE, history);
}

describe('parseKeywords', () => {
  it.each([
    [' out for delivery , 50% (off), ', ['out for delivery', '50% (off)']],
    ['配達、発送，طلب،sale', ['配達', '発送', 'طلب', 'sale']],
    ['sale, sale', ['sale']],
    [' , ', []],
  ])('parses %j', (text, expectedKeywords) => {
    expect(parseKeywords(text)).toEqual(expectedKeywords);
  });
});

describe('exceedsKeywordLimits', () => {
  it.each([
    [30, 100, false],
    [31, 1, true],
    [1, 101, true],
  ])('of %d keywords of length %d is %s', (count, length, expectedResult) => {
    expect(exceedsKeywordLimits(Array(count).fill('x'.repeat(length)))).toBe(expectedResult);
  });
});

describe('previewMuteRule', () => {
  it('takes the result from the listener service', async () => {
    const notifications = createFakeNotifications();
    jest.spyOn(notifications, 'evaluateMuteRule').mockResolvedValue([true]);

    const preview = await createPreview([{ title: 'No keyword' }], notifications);

    expect(preview.mutedRecords).toHaveLength(1);
  });

  it('omits the records of other apps', async () => {
    const preview = await createPreview([{ packageName: 'com.example.shop' }]);

    expect(preview).toEqual({ mutedRecords: [], allowedRecords: [] });
  });

  it('allows an exempt record that has a keyword', async () => {
    const preview = await createPreview([{ title: 'Sale', isMuteExempt: true }]);

    expect(preview.allowedRecords).toHaveLength(1);
  });

  it('evaluates every batch, latest record first', async () => {
    const preview = await createPreview([
      { title: 'Sale' },
      ...Array(1100).fill({}),
      { title: 'Sale' },
    ]);

    expect(preview.mutedRecords).toMatchObject([{ id: 1101 }, { id: 0 }]);
  });
});
