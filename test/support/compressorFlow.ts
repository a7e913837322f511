import { screen } from '@testing-library/react-native';

import { openTool, pressButton, renderApp } from './renderApp';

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
