import { screen } from '@testing-library/react-native';

import { createFakeKeyValueStorage } from '../../../test/fakes/fakeKeyValueStorage';
import { pressButton, renderApp } from '../../../test/support/renderApp';

function renderWithDamagedSettings() {
  return renderApp({ keyValueStorage: createFakeKeyValueStorage({ 'persist:settings': '{' }) });
}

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

  it.each(['Junk scan', 'Free up space'])(
    'blocks %s if the settings are damaged',
    async (title) => {
      await renderWithDamagedSettings();

      await pressButton(new RegExp(`^${title}`));

      expect(
        screen.getByRole('heading', { name: 'Your excluded items list was damaged' }),
      ).toBeOnTheScreen();
    },
  );

  it('opens the tool once the user acknowledges the loss', async () => {
    await renderWithDamagedSettings();
    await pressButton(/^Junk scan/);

    await pressButton('I understand');

    expect(screen.getByRole('button', { name: /^Start/ })).toBeOnTheScreen();
  });
});
