import { screen } from '@testing-library/react-native';

import { createFakeNotifications } from '../fakes/fakeNotifications';
import { openTool, pressButton, renderApp } from '../support/renderApp';

describe('Notification access missing', () => {
  it('shows the explainer, whose Open settings opens the system access page', async () => {
    const { notifications } = await renderApp({
      notifications: createFakeNotifications('noAccess'),
    });

    await openTool('Notifications');
    expect(await screen.findByText('Notification access needed')).toBeOnTheScreen();
    await pressButton('Open settings');

    expect(notifications.openedPages).toEqual(['notificationAccess']);
  });
});
