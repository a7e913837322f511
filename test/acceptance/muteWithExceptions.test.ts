import { screen } from '@testing-library/react-native';

import { openTool, pressButton, pressRadio, pressTab, renderApp, user } from '../support/renderApp';

const SHOP = { packageName: 'com.example.shop', appLabel: 'Shop' };

describe('Mute with exceptions', () => {
  it("dismisses a shop's offers and keeps its deliveries, also while the app is closed", async () => {
    const services = await renderApp();
    const { postNotification, activeNotifications } = services.notifications;
    postNotification({ ...SHOP, title: 'Spring sale' });
    await openTool('Notifications');
    await pressButton('Mute Shop');
    await pressRadio('Except when it contains…');
    await user.paste(screen.getByLabelText('Words, separated by commas'), 'delivered, envio');
    await screen.findByText('1 in History would be muted');
    await pressButton('Mute app');
    await screen.unmountAsync();

    postNotification({ ...SHOP, title: '20% off' });
    const deliveries = [
      postNotification({ ...SHOP, title: 'Parcel DELIVERED' }),
      postNotification({ ...SHOP, text: 'Tu envío llega hoy' }),
    ];

    expect([...activeNotifications.values()]).toEqual(deliveries);
    await renderApp(services);
    await openTool('Notifications');
    await pressTab('History');
    const [latestDismissedRow] = await screen.findAllByRole('button', { name: /Dismissed$/ });
    expect(latestDismissedRow).toHaveTextContent(/^20% off/);
  });
});
