import { getKeysToDismiss, groupByApp } from './appGroups';
import { createNotification } from '../../../test/fakes/fakeNotifications';

const summary = createNotification({ key: 'summary', groupKey: 'inbox', isGroupSummary: true });
const child = createNotification({ key: 'child', groupKey: 'inbox' });
const sibling = createNotification({ key: 'sibling', groupKey: 'inbox' });

describe('groupByApp', () => {
  it('orders apps and their notifications newest first', () => {
    const active = ['a', 'b', 'a'].map((packageName) => createNotification({ packageName }));

    expect(groupByApp(active, []).map((group) => group.notifications)).toEqual([
      [active[2], active[0]],
      [active[1]],
    ]);
  });

  it('does not count a summary beside its child', () => {
    expect(groupByApp([summary, child], [])).toMatchObject([{ notifications: [child] }]);
  });

  it('counts a summary without children', () => {
    expect(groupByApp([summary], [])).toMatchObject([{ notifications: [summary] }]);
  });

  it('lists what a muted app still has in the shade', () => {
    expect(groupByApp([child], [{ packageName: child.packageName }])).toMatchObject([
      { isMuted: true, notifications: [child] },
    ]);
  });
});

describe('getKeysToDismiss', () => {
  it('includes the summary with its last child', () => {
    expect(getKeysToDismiss([child], [summary, child])).toEqual(['child', 'summary']);
  });

  it('omits the summary while it has another child', () => {
    expect(getKeysToDismiss([child], [summary, child, sibling])).toEqual(['child']);
  });
});
