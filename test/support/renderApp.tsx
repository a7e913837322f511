import { fireEventAsync, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../src/App';
import { createFakeServices } from '../fakes/createFakeServices';

const TAP_SPACING_DP = 100;

let tapCount = 0;

/** Presses `element` at a position of its own, as a deliberate tap on another control would. */
async function pressElement(element) {
  tapCount += 1;
  const nativeEvent = { pageX: 0, pageY: tapCount * TAP_SPACING_DP, timestamp: Date.now() };
  await fireEventAsync.press(element, { nativeEvent });
}

// `userEvent` presses everything at 0,0, so two of its presses in a row are a double tap.
export const user = { ...userEvent.setup(), press: pressElement };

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

export async function pressTab(name) {
  await user.press(await screen.findByRole('tab', { name }));
}

/** Presses the tile on Home whose title is `title`. */
export async function openTool(title) {
  await pressButton(new RegExp(`^${title},`));
}

/** Returns one field of a slice as redux-persist has stored it. */
export function readStoredField(keyValueStorage, sliceName, fieldName) {
  return JSON.parse(JSON.parse(keyValueStorage.rows.get(`persist:${sliceName}`))[fieldName]);
}

export async function pressMenuItem(name) {
  await user.press(await screen.findByRole('menuitem', { name }));
}
