import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeNotifications } from '../../../test/fakes/fakeNotifications';
import {
  openTool,
  pressButton,
  pressMenuItem,
  pressRadio,
  pressTab,
  renderApp,
  user,
} from '../../../test/support/renderApp';

const ONGOING = { title: 'Uploading', isClearable: false };

async function openNotifications(fieldSets = [], status = 'connected') {
  const notifications = createFakeNotifications(status);
  fieldSets.forEach((fields) => notifications.postNotification(fields));
  const services = await renderApp({ notifications });
  await openTool('Notifications');
  return services;
}

function listActiveTitles(notifications) {
  return [...notifications.activeNotifications.values()].map(({ title }) => title);
}

describe('Current', () => {
  it('shows a notification that arrives while it is open', async () => {
    const { notifications } = await openNotifications([{}]);
    await screen.findByText('1 notification');

    notifications.postNotification();

    expect(await screen.findByText('2 notifications')).toBeOnTheScreen();
  });

  it('removes a notification that was swiped away in the shade', async () => {
    const { notifications } = await openNotifications([{ key: 'swiped' }]);
    await screen.findByText('1 notification');

    notifications.removeNotification('swiped');

    expect(await screen.findByText('All clear')).toBeOnTheScreen();
  });

  it('dismisses one notification', async () => {
    const { notifications } = await openNotifications([{ title: 'First' }, { title: 'Second' }]);

    await pressButton('Dismiss First');

    expect(listActiveTitles(notifications)).toEqual(['Second']);
  });

  it('clears the notifications of one app only', async () => {
    const otherApp = { packageName: 'com.example.bank', title: 'Payment' };
    const { notifications } = await openNotifications([otherApp, {}, {}]);

    const [newestAppButton] = await screen.findAllByRole('button', { name: 'Clear all' });
    await user.press(newestAppButton);

    expect(listActiveTitles(notifications)).toEqual(['Payment']);
  });

  it('shows an ongoing notification as not dismissible', async () => {
    await openNotifications([ONGOING]);

    expect(await screen.findByText(/^Ongoing/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Dismiss Uploading|Clear all)/ })).toBeNull();
  });

  it('reports a failed dismissal', async () => {
    const { notifications } = await openNotifications([{}]);
    jest.spyOn(notifications, 'dismissNotifications').mockRejectedValue(new Error('Disconnected'));

    await pressButton('Clear all');

    expect(await screen.findByText(/^Couldn't dismiss/)).toBeOnTheScreen();
  });
});

describe('listener access', () => {
  it('requests a rebind of a disconnected listener, and does not show All clear', async () => {
    const { notifications } = await openNotifications([], 'disconnected');

    expect(await screen.findByText('Not receiving notifications')).toBeOnTheScreen();
    expect(screen.queryByText('All clear')).toBeNull();
    expect(notifications.rebindRequestCount).toBe(1);
  });

  it('shows the notifications once the listener reconnects', async () => {
    const { notifications } = await openNotifications([{}], 'disconnected');

    notifications.setStatus('connected');

    expect(await screen.findByText('1 notification')).toBeOnTheScreen();
  });

  it('returns to the explainer after access was revoked', async () => {
    const { notifications, lifecycle } = await openNotifications([{}]);
    jest.spyOn(notifications, 'getListenerState').mockResolvedValue({ status: 'noAccess' });

    await act(async () => lifecycle.setForeground(true));

    expect(await screen.findByText('Notification access needed')).toBeOnTheScreen();
  });

  it('is not needed for History and Muted', async () => {
    const { notifications } = await openNotifications([{ title: 'Parcel' }]);
    notifications.setStatus('noAccess');
    await screen.findByText('Notification access needed');

    await pressTab('History');
    expect(await screen.findByText('Parcel')).toBeOnTheScreen();
    await pressTab('Muted');
    expect(await screen.findByText('No muted apps')).toBeOnTheScreen();
  });

  it('leads to the restricted settings of a sideloaded app', async () => {
    const { notifications } = await openNotifications([], 'noAccess');
    await screen.findByText(/Allow restricted settings/);

    await pressButton('Open App info');

    expect(notifications.openedPages).toEqual(['appInfo']);
  });
});

describe('History', () => {
  it('does not record an ongoing notification as dismissed after Clear all', async () => {
    await openNotifications([ONGOING, { title: 'Message' }]);

    await pressButton('Clear all');
    await pressTab('History');

    expect(await screen.findByRole('button', { name: /Dismissed$/ })).toHaveTextContent(/^Message/);
    expect(screen.getByText('Uploading')).toBeOnTheScreen();
  });

  it('lists only the notifications of the selected app', async () => {
    await openNotifications([{ appLabel: 'Shop', title: 'Parcel' }, { title: 'Dinner' }]);
    await pressTab('History');

    await pressRadio('Shop');

    await waitFor(() => expect(screen.queryByText('Dinner')).not.toBeOnTheScreen());
    expect(screen.getByText('Parcel')).toBeOnTheScreen();
  });

  it.each([
    ['Copy', 'sharing', 'copyText', ['Book club\nThursday works']],
    ['Open app', 'installedApps', 'openApp', ['com.example.chat']],
    ['Sound settings', 'notifications', 'openChannelSettings', ['com.example.chat', 'general']],
  ])('offers %s for a record', async (label, portName, methodName, expectedArguments) => {
    const services = await openNotifications([{}]);
    const method = jest.spyOn(services[portName], methodName).mockResolvedValue(undefined);
    await pressTab('History');

    await pressButton('Options for Book club');
    await pressMenuItem(label);

    expect(method).toHaveBeenCalledWith(...expectedArguments);
  });

  it('lists only the notifications that match the search', async () => {
    await openNotifications([{ title: 'Parcel' }, { title: 'Dinner' }]);
    await pressTab('History');

    await user.paste(await screen.findByLabelText('Search history'), 'parcel');

    await waitFor(() => expect(screen.queryByText('Dinner')).not.toBeOnTheScreen());
    expect(screen.getByText('Parcel')).toBeOnTheScreen();
  });
});

describe('muting', () => {
  it('warns about missed alerts before it mutes', async () => {
    const { notifications } = await openNotifications([{}]);

    await pressButton('Mute Chat');

    expect(screen.getByText(/health or security warnings/)).toBeOnTheScreen();
    expect(notifications.muteRules).toEqual([]);
  });

  it('keeps a muted notification in History', async () => {
    const { notifications } = await openNotifications([{}]);
    await pressTab('History');
    await pressButton('Options for Book club');
    await pressMenuItem('Mute app');
    await pressButton('Mute app');

    notifications.postNotification({ title: 'Muted message' });

    expect(await screen.findByText('Muted message')).toBeOnTheScreen();
  });

  it('says that an ongoing notification stays in the shade', async () => {
    await openNotifications([ONGOING]);

    await pressButton('Mute Chat');
    await pressButton('Mute app');

    await screen.findByText('Muted · 1 let through');
    expect(screen.getByText(/stays in the notification shade/)).toBeOnTheScreen();
  });

  it('needs a keyword for a keyword rule', async () => {
    await openNotifications([{}]);
    await pressButton('Mute Chat');

    await pressRadio('Only when it contains…');

    expect(screen.getByRole('button', { name: 'Mute app' })).toBeDisabled();
  });

  it('edits the keywords of a muted app', async () => {
    const { notifications } = await openNotifications([{}]);
    await pressButton('Mute Chat');
    await pressRadio('Only when it contains…');
    await user.paste(screen.getByLabelText(/^Words/), 'joined');
    await pressButton('Mute app');
    await pressTab('Muted · 1');

    await pressButton('Edit mute for Chat');
    await user.paste(screen.getByDisplayValue('joined'), 'joined, left');
    await pressButton('Save');

    expect(await screen.findByText('Only when it contains: joined, left')).toBeOnTheScreen();
    expect(notifications.muteRules).toMatchObject([{ mode: 'only', keywords: ['joined', 'left'] }]);
  });

  it('keeps the typed keywords when the rule cannot be saved', async () => {
    const { notifications } = await openNotifications([{}]);
    jest.spyOn(notifications, 'setMuteRules').mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Mute Chat');
    await pressRadio('Only when it contains…');
    await user.paste(screen.getByLabelText(/^Words/), 'joined');

    await pressButton('Mute app');

    await screen.findByText(/^Couldn't/);
    expect(screen.getByDisplayValue('joined')).toBeOnTheScreen();
  });

  it('ends with Unmute', async () => {
    const { notifications } = await openNotifications([{}]);
    await pressButton('Mute Chat');
    await pressButton('Mute app');
    await pressTab('Muted · 1');

    await pressButton('Unmute');

    expect(await screen.findByText('No muted apps')).toBeOnTheScreen();
    expect(notifications.muteRules).toEqual([]);
  });
});
