import { act, screen } from '@testing-library/react-native';

import { openTool, renderApp } from '../../../test/support/renderApp';

jest.useFakeTimers();

async function openCurrentBeforeMidnight() {
  jest.setSystemTime(new Date('2027-01-04T23:59:55'));
  const services = await renderApp();
  services.notifications.postNotification({ postedMs: Date.parse('2027-01-04T23:50') });
  await openTool('Notifications');
  await screen.findByText('Today, 23:50');
  return services;
}

describe('Today becomes Yesterday in Current', () => {
  it('at midnight', async () => {
    await openCurrentBeforeMidnight();

    await act(async () => jest.advanceTimersByTime(5000));

    expect(screen.getByText('Yesterday, 23:50')).toBeOnTheScreen();
  });

  it('on return to the foreground on the next day', async () => {
    const { lifecycle } = await openCurrentBeforeMidnight();
    jest.setSystemTime(new Date('2027-01-05T07:00'));

    await act(async () => lifecycle.setForeground(true));

    expect(screen.getByText('Yesterday, 23:50')).toBeOnTheScreen();
  });
});
