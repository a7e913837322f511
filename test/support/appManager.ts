import { act, screen, within } from '@testing-library/react-native';

import { openTool, pressButton, pressMenuItem, renderApp } from './renderApp';
import { MB } from '../../src/utils/units';
import { delay } from '../fakes/delay';

export function createStorageStats(appMb, dataMb = 0, cacheMb = 0) {
  return { appBytes: appMb * MB, dataBytes: dataMb * MB, cacheBytes: cacheMb * MB };
}

export async function openAppManager(installedApps) {
  const services = await renderApp({ installedApps });
  await openTool('Apps');
  await screen.findByLabelText('Search apps');
  return services;
}

export async function sortAppsBy(optionLabel) {
  await pressButton(/^Sort:/);
  await pressMenuItem(optionLabel);
}

function getTopOffset(element) {
  return element.props.style?.top ?? getTopOffset(element.parent);
}

/** Returns the labels from top to bottom. Recycled rows are not in that order in the tree. */
export function getListedAppLabels() {
  return screen
    .queryAllByRole('button', { name: /Installed \d/ })
    .sort((first, second) => getTopOffset(first) - getTopOffset(second))
    .map((row) => within(row).getAllByText(/./)[0].props.children);
}

/** Sends the app to the background and back, and lets the reloads that follow finish. */
export async function returnToForeground(lifecycle) {
  await act(async () => lifecycle.setForeground(false));
  await act(async () => lifecycle.setForeground(true));
  await act(() => delay(0));
}
