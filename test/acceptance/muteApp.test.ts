import { screen } from '@testing-library/react-native';

import { openTool, pressButton, renderApp } from '../support/renderApp';

const GAME = { packageName: 'com.example.game', appLabel: 'Game' };

describe('Mute app', () => {
  it('dismisses a new notification of the muted app, and omits it from Current', async () => {
    const { notifications } = await renderApp();
    notifications.postNotification(GAME);
    await openTool('Notifications');
    await pressButton('Mute Game');
    await pressButton('Mute app');

    const { key } = notifications.postNotification({ ...GAME, title: 'Daily reward' });
    notifications.postNotification({ title: 'From another app' });

    await screen.findByText('From another app');
    expect(notifications.activeNotifications.has(key)).toBe(false);
    expect(screen.queryByText('Daily reward')).toBeNull();
  });
});
