import * as fc from 'fast-check';

import { updateHistory } from './updateHistory';
import { createNotification } from '../../../test/fakes/fakeNotifications';
import { DAY_MS } from '../../utils/units';

const CHILD = { key: 'child', groupKey: 'inbox', text: 'Invoice' };
const SUMMARY = { key: 'summary', groupKey: 'inbox', text: 'Invoice', isGroupSummary: true };

function createEvent(type, fields = {}) {
  return {
    type,
    occurredMs: Date.now(),
    notification: createNotification({ key: 'key', ...fields }),
  };
}

function createPosts(...fieldSets) {
  return fieldSets.map((fields) => createEvent('posted', fields));
}

function buildHistory(events) {
  return updateHistory([], events, Date.now());
}

describe('posts under one key', () => {
  it.each([
    ['progress', { hasProgress: true }],
    ['an ongoing notification', { isClearable: false }],
    ['a media player', { category: 'transport' }],
  ])('make one record for updates of %s', (_name, fields) => {
    const events = createPosts(
      { ...fields, text: '1' },
      { ...fields, text: '2' },
      { text: 'Done' },
    );

    expect(buildHistory(events)).toMatchObject([{ text: 'Done' }]);
  });

  it('make one record for the progress updates of a muted app', () => {
    const events = ['1%', '2%'].flatMap((text) => [
      createEvent('posted', { text, hasProgress: true }),
      createEvent('dismissed'),
    ]);

    expect(buildHistory(events)).toMatchObject([{ text: '2%' }]);
  });

  it('make a new record two days after a dismissed progress bar', () => {
    const download = { text: '40%', hasProgress: true, postedMs: Date.now() - 2 * DAY_MS };
    const events = [
      createEvent('posted', download),
      createEvent('dismissed', download),
      createEvent('posted', { text: 'New episode' }),
    ];

    expect(buildHistory(events)).toMatchObject([{ text: '40%' }, { text: 'New episode' }]);
  });

  it('make a new record for the same alert on the next day', () => {
    const times = [Date.now() - DAY_MS, Date.now()];
    const events = createPosts(...times.map((postedMs) => ({ postedMs, whenMs: postedMs })));

    expect(buildHistory(events).map(({ postedAt }) => Date.parse(postedAt))).toEqual(times);
  });

  it('make one record, with the latest time, for an alert that repeats every minute', () => {
    const times = [Date.now() - 60_000, Date.now()];
    const events = createPosts(...times.map((postedMs) => ({ postedMs, whenMs: postedMs })));

    expect(buildHistory(events)).toMatchObject([{ postedAt: new Date(times[1]).toISOString() }]);
  });

  it('make a record for each new message', () => {
    const events = createPosts({ text: 'Hello' }, { text: 'Are you there?' });

    expect(buildHistory(events)).toMatchObject([{ text: 'Hello' }, { text: 'Are you there?' }]);
  });

  it('make a record for each of two chat messages with the same text', () => {
    const events = createPosts({ category: 'msg', whenMs: 1 }, { category: 'msg', whenMs: 2 });

    expect(buildHistory(events)).toHaveLength(2);
  });

  it('make a new record for a reminder that returns after its removal', () => {
    const events = [createEvent('posted'), createEvent('removed'), createEvent('posted')];

    expect(buildHistory(events)).toMatchObject([{ state: 'removed' }, { state: 'active' }]);
  });

  it('keep the first time of a reposted message', () => {
    const postedMs = Date.now() - DAY_MS;

    expect(buildHistory(createPosts({ postedMs, whenMs: 1 }, { whenMs: 1 }))).toMatchObject([
      { postedAt: new Date(postedMs).toISOString() },
    ]);
  });
});

describe('a group summary', () => {
  it.each([
    ['after', [CHILD, SUMMARY]],
    ['before', [SUMMARY, CHILD]],
  ])('posted %s its child makes no record', (_order, fieldSets) => {
    expect(buildHistory(createPosts(...fieldSets))).toMatchObject([{ key: 'child' }]);
  });

  it('updated a day after its child makes no record', () => {
    const posts = createPosts({ ...CHILD, postedMs: Date.now() - DAY_MS }, SUMMARY);

    expect(buildHistory([...posts, createEvent('removed', CHILD)])).toHaveLength(1);
  });

  it('dismissed with its expired child makes no record', () => {
    const events = [
      createEvent('dismissed', { ...CHILD, postedMs: Date.now() - 8 * DAY_MS }),
      createEvent('dismissed', SUMMARY),
    ];

    expect(buildHistory(events)).toMatchObject([{ key: 'child' }]);
  });

  it('without a child makes a record', () => {
    expect(buildHistory(createPosts(SUMMARY))).toHaveLength(1);
  });
});

describe('a dismissal', () => {
  it.each([6, 8])('keeps a notification posted %d days ago for 7 more days', (ageDays) => {
    const fields = { text: 'Parcel', postedMs: Date.now() - ageDays * DAY_MS };
    const dismissal = createEvent('dismissed', fields);
    const expiryMs = dismissal.occurredMs + 7 * DAY_MS;

    const history = updateHistory(buildHistory(createPosts(fields)), [dismissal], expiryMs);

    expect(history).toMatchObject([{ text: 'Parcel', state: 'dismissed' }]);
    expect(updateHistory(history, [], expiryMs + 1)).toEqual([]);
  });

  it('of queue format 1, which has no text, makes no record of its own', () => {
    expect(buildHistory([createEvent('dismissed', { title: '', text: '' })])).toEqual([]);
  });
});

describe('updateHistory', () => {
  it('prunes records older than 7 days', () => {
    const nowMs = Date.now();
    const events = createPosts(
      { key: 'expired', postedMs: nowMs - 7 * DAY_MS - 1 },
      { key: 'recent', postedMs: nowMs - 7 * DAY_MS },
    );

    expect(updateHistory([], events, nowMs)).toMatchObject([{ key: 'recent' }]);
  });

  it('truncates a long text without splitting a surrogate pair', () => {
    const [record] = buildHistory(createPosts({ text: '🙂'.repeat(600) }));

    expect(record.text).toBe(`${'🙂'.repeat(499)}…`);
  });

  it('gives the same records if any prefix of the events was already applied', () => {
    const eventArguments = fc.tuple(
      fc.constantFrom('posted', 'posted', 'dismissed', 'removed'),
      fc.record({
        key: fc.constantFrom('a', 'b'),
        text: fc.constantFrom('x', 'y'),
        hasProgress: fc.boolean(),
      }),
    );

    fc.assert(
      fc.property(fc.array(eventArguments), fc.nat(10), (argumentLists, prefixLength) => {
        const events = argumentLists.map(([type, fields]) => createEvent(type, fields));
        const history = buildHistory(events.slice(0, prefixLength));

        expect(updateHistory(history, events, Date.now())).toEqual(buildHistory(events));
      }),
    );
  });
});
