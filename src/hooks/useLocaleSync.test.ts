import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeLocalization } from '../../test/fakes/fakeLocalization';
import {
  pressButton,
  pressRadio,
  readStoredField,
  renderApp,
  user,
} from '../../test/support/renderApp';

async function openSettings(serviceOverrides) {
  const services = await renderApp(serviceOverrides);
  await user.press(screen.getByRole('tab', { name: /Settings|Ajustes/ }));
  return services;
}

async function changePhoneSettings({ lifecycle, localization }, changes) {
  await act(async () => lifecycle.setForeground(false));
  localization.updateSettings(changes);
  await act(async () => lifecycle.setForeground(true));
}

describe('language', () => {
  it("starts in the phone's language", async () => {
    await openSettings({ localization: createFakeLocalization({ languageTags: ['es-MX'] }) });

    expect(await screen.findByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  });

  it('applies and stores an override without leaving Settings', async () => {
    const { keyValueStorage } = await openSettings();

    await pressRadio('हिन्दी');

    expect(await screen.findByRole('heading', { name: 'सेटिंग' })).toBeOnTheScreen();
    await waitFor(() =>
      expect(readStoredField(keyValueStorage, 'settings', 'language')).toBe('hi'),
    );
  });

  it("follows a change of the phone's language on return to the foreground", async () => {
    const services = await openSettings();

    await changePhoneSettings(services, { languageTags: ['pt-BR'] });

    expect(await screen.findByRole('heading', { name: 'Configurações' })).toBeOnTheScreen();
  });

  it('keeps a pushed screen open when the locale changes', async () => {
    const services = await openSettings();
    await pressButton(/^About/);

    await changePhoneSettings(services, { languageTags: ['en-US'] });

    expect(await screen.findByRole('heading', { name: 'About Sparebyte' })).toBeOnTheScreen();
  });

  it('does not remount a screen when the locale is unchanged', async () => {
    const services = await openSettings();
    const heading = await screen.findByRole('heading', { name: 'Settings' });

    await changePhoneSettings(services, {});

    expect(heading).toBeOnTheScreen();
  });
});
