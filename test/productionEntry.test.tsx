import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { openTool, pressButton } from './support/renderApp';
import '../index';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name) =>
      name.startsWith('Sparebyte')
        ? jest.requireActual(`./nativeModules/${name}`).default
        : expo.requireNativeModule(name),
  };
});

describe('production entry', () => {
  it('finds junk through the Android adapters', async () => {
    const [RootComponent] = registerRootComponent.mock.lastCall;
    render(<RootComponent />);

    await openTool('Junk scan');
    await pressButton('Start');

    expect(await screen.findByRole('button', { name: /^Clean 7 MB/ })).toBeOnTheScreen();
  });
});
