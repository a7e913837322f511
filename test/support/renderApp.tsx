import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../src/App';
import { createFakeServices } from '../fakes/createFakeServices';

// Unlike a direct call of `userEvent`, an instance lets asynchronous work update state meanwhile.
export const user = userEvent.setup();

/** Renders the whole app on fake services, and resolves once Home is on screen. */
export async function renderApp(serviceOverrides = {}) {
  const services = { ...createFakeServices(), ...serviceOverrides };
  render(<App services={services} />);
  await screen.findByRole('heading', { name: 'Sparebyte' });
  return services;
}

export async function pressButton(name) {
  await user.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressCheckbox(name) {
  await user.press(await screen.findByRole('checkbox', { name }));
}

export async function pressRadio(name) {
  await user.press(await screen.findByRole('radio', { name }));
}

/** Presses the tile on Home whose title is `title`. */
export async function openTool(title) {
  await pressButton(new RegExp(`^${title},`));
}

/** Returns one field of a slice as redux-persist has stored it. */
export function readStoredField(keyValueStorage, sliceName, fieldName) {
  return JSON.parse(JSON.parse(keyValueStorage.rows.get(`persist:${sliceName}`))[fieldName]);
}

/** Presses an item of an open `OptionsMenu`, which ignores touches until it has a layout. */
export async function pressMenuItem(name) {
  const menuItem = await screen.findByRole('menuitem', { name });
  await act(async () => fireEvent.press(menuItem));
}
