import { screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';

import { pressRadio, renderApp, user } from '../../test/support/renderApp';

describe('the Dark theme on a light system', () => {
  it.each([
    ['status', StatusBar],
    ['navigation', NavigationBar],
  ])('gives the %s bar light icons', async (_name, SystemBar) => {
    await renderApp();
    await user.press(screen.getByText('Settings'));

    await pressRadio('Dark');

    expect(screen.UNSAFE_getByType(SystemBar).props.style).toBe('light');
  });
});
