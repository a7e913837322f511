import { screen } from '@testing-library/react-native';

import { selectEntries } from './fileBrowser';
import { openTool, pressButton, pressCheckbox, renderApp } from './renderApp';

/** Renders the app, opens the Compressor and answers the picker. Resolves to all services. */
export async function pickMedia(serviceOverrides) {
  const services = await renderApp(serviceOverrides);
  await openTool('Compressor');
  await pressButton('Choose photos and videos');
  return services;
}

/** Presses Start, and resolves once the result is on screen. */
export async function runBatch() {
  await pressButton(/^Start/);
  await screen.findByText(/^\d+ of \d+ compressed$/);
}

/** Renders the app, and sends all files of the root, which has a.mp4, to the Compressor. */
export async function chooseAllInFiles(serviceOverrides) {
  const services = await renderApp(serviceOverrides);
  await openTool('Files');
  await selectEntries(/^a\.mp4/);
  if (screen.queryByRole('checkbox', { name: 'Select all', checked: false })) {
    await pressCheckbox('Select all');
  }
  await pressButton(/^Compress/);
  return services;
}
