import { act, screen, within } from '@testing-library/react-native';

import { openTool, pressButton, readStoredField, renderApp, user } from './renderApp';

/** Needs fake timers. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function emitEvents(fakeEvent, ...payloads) {
  await act(async () => payloads.forEach((payload) => fakeEvent.emit(payload)));
}

export async function pressRadio(name) {
  await user.press(await screen.findByRole('radio', { name }));
}

/** Renders the app and opens the single test whose title is `title`. */
export async function openTest(title, services) {
  await renderApp(services);
  await openTool('Phone tests');
  await user.press(await screen.findByText(title));
}

export async function startTest(title, services) {
  await openTest(title, services);
  await pressButton('Start');
}

/** Needs fake timers. */
export async function readStoredSessions({ keyValueStorage }) {
  await advanceTime(100);
  return readStoredField(keyValueStorage, 'testSessions', 'sessions');
}

/** Needs fake timers. Only `keyValueStorage` outlives the restart. */
export async function restartApp({ keyValueStorage }) {
  await advanceTime(100);
  screen.unmount();
  await renderApp({ keyValueStorage });
}

export async function findReportRow(title) {
  const rows = await screen.findAllByRole('listitem');
  return rows.find((row) => within(row).queryByText(title));
}

export async function showAllDisplayColors() {
  for (const colorName of ['red', 'green', 'blue', 'white', 'black']) {
    await pressButton(`The screen is ${colorName}. Continue`);
  }
}

export async function skipTests(testCount) {
  for (let index = 0; index < testCount; index += 1) {
    await pressButton('Skip');
  }
}
