import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { openTool, pressButton, readStoredField, renderApp, user } from './renderApp';

/** Needs fake timers. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function emitEvents(fakeEvent, ...payloads) {
  await act(async () => payloads.forEach((payload) => fakeEvent.emit(payload)));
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

export async function typeNote(note) {
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), note);
}

/** Drags six fingers, one in each column, over the first `rowCount` of the grid's 12 rows. */
export function swipeTouchArea({ rowCount }) {
  const touchArea = screen.getByLabelText('Touch area');
  fireEvent(touchArea, 'layout', { nativeEvent: { layout: { width: 360, height: 720 } } });
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    const touches = Array.from({ length: 6 }, (_, identifier) => ({
      identifier,
      pageX: identifier * 60 + 30,
      pageY: rowIndex * 60 + 30,
    }));
    fireEvent(touchArea, 'touchMove', { nativeEvent: { touches } });
  }
  fireEvent(touchArea, 'touchEnd', { nativeEvent: { touches: [] } });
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

/** Leaves each of the next `testCount` tests of "Run all" without a pass or a fail. */
export async function skipTests(testCount) {
  for (let index = 0; index < testCount; index += 1) {
    if (screen.queryByLabelText('Touch area')) {
      await pressButton('Done');
    }
    await pressButton(/^(Skip|Next)$/);
  }
}
