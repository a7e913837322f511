import { act, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';

import { AppIcon } from './AppIcon';
import { ServicesProvider } from '../context/ServicesContext';
import { lightTheme } from '../theme/themes';

async function renderAppIcon(label, getIconUri) {
  const services = { installedApps: { getIconUri } };
  function Providers({ children }) {
    return (
      <ServicesProvider value={services}>
        <ThemeProvider theme={lightTheme}>{children}</ThemeProvider>
      </ServicesProvider>
    );
  }
  render(<AppIcon packageName="com.example.first" label={label} />, { wrapper: Providers });
  await act(async () => undefined);
}

describe('AppIcon', () => {
  it('shows the loaded icon', async () => {
    await renderAppIcon('Chess', async () => 'data:icon');

    expect(screen.root).toHaveProp('source', { uri: 'data:icon' });
  });

  it.each([
    ['étude', 'É'],
    ['🎲 Dice', '🎲'],
  ])('shows the initial of "%s" when the icon cannot be loaded', async (label, expectedInitial) => {
    await renderAppIcon(label, () => Promise.reject(new Error('No icon')));

    expect(screen.root).toHaveTextContent(expectedInitial);
  });

  it('does not show the previous icon after packageName changes', async () => {
    const getIconUri = jest.fn(() => new Promise(() => {})).mockResolvedValueOnce('data:icon');
    await renderAppIcon('Chess', getIconUri);

    screen.rerender(<AppIcon packageName="com.example.second" label="Email" />);

    expect(screen.root).toHaveTextContent('E');
  });
});
