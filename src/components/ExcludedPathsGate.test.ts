import { screen } from '@testing-library/react-native';

import { createFakeKeyValueStorage } from '../../test/fakes/fakeKeyValueStorage';
import { pressButton, renderApp } from '../../test/support/renderApp';

describe('ExcludedPathsGate', () => {
  it.each(['Junk scan', 'Free up space'])(
    'blocks %s if the settings are unreadable',
    async (title) => {
      const keyValueStorage = createFakeKeyValueStorage();
      keyValueStorage.unreadableKeys.add('persist:settings');
      await renderApp({ keyValueStorage });

      await pressButton(new RegExp(`^${title}`));

      expect(
        screen.getByRole('heading', { name: "Couldn't load your settings" }),
      ).toBeOnTheScreen();
    },
  );
});
