import * as fc from 'fast-check';

import { updateHistory } from './updateHistory';
import { createNotification } from '../../../test/fakes/fakeNotifications';
import { DAY_MS } from '../../utils/units';

const CHILD = { key: 'child', groupKey: 'inbox', text: 'Invoice' };
const SUMMARY = { key: 'summary', groupKey: 'inbox', text: 'Invoice', isGroupSummary: true };

function createEvent(type, fields = {}) {
  return { type, notification: createNotification({ key: 'key', ...fields }) };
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

    expect(buildHistory(createPosts({ postedMs }, {}))).toMatchObject([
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

  it('without a child makes a record', () => {
    expect(buildHistory(createPosts(SUMMARY))).toHaveLength(1);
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
