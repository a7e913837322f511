import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { openTool, pressButton, pressCheckbox, renderApp, user } from './renderApp';
import { delay } from '../fakes/delay';
import { createFakeFileSystem } from '../fakes/fakeFileSystem';
import { createFakePermissions } from '../fakes/fakePermissions';

/** Opens Files on a fake file system. The index is complete, because Storage has built it. */
export async function openFiles(entries, access = 'all') {
  const permissions = createFakePermissions(access);
  const fileSystem = createFakeFileSystem(entries, { getAccess: () => permissions.access });
  const services = await renderApp({ fileSystem, permissions });
  await openTool('Storage');
  await screen.findByText(/ files? scanned\./);
  await pressButton('Back');
  await openTool('Files');
  await screen.findByText(/ · [\d,]+ items?$/);
  return services;
}

/** Enters multi-select with a long press on the first name, then selects the others. */
export async function selectEntries(firstName, ...otherNames) {
  fireEvent(await screen.findByRole('button', { name: firstName }), 'longPress');
  for (const name of otherNames) {
    await pressCheckbox(name);
  }
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Resolves once the row of the entry `name` shows `text`. */
export async function findRowText(name, text) {
  return within(await screen.findByRole('button', { name })).findByText(text);
}

/** Awaits the listing that follows an action, for a test in which it changes nothing on screen. */
export async function waitForReload() {
  await act(() => delay(0));
}

/** Deletes the selection permanently. The dialog's button is the last one that matches. */
export async function deleteSelection() {
  await pressButton('Delete selected');
  await screen.findByRole('heading', { name: /^Delete .+\?$/ });
  await user.press(screen.getAllByRole('button', { name: /^Delete( now)?$/ }).at(-1));
}
