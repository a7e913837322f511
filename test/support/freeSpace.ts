import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from './renderApp';
import { createFakeFileSystem } from '../fakes/fakeFileSystem';

export async function openFreeSpace(entries, serviceOverrides = {}) {
  const services = await renderApp({
    fileSystem: createFakeFileSystem(entries),
    ...serviceOverrides,
  });
  await pressButton(/^Free up space/);
  return services;
}

/** Goes from the review of the plan to its result. */
export async function confirmReviewedPlan() {
  await pressButton(/^(Free up|Move to Trash) .*items?$/);
  await pressButton('Confirm');
  await screen.findByRole('button', { name: 'Done' });
}

/** Goes from the suggestions to the result. Personal files go to the trash. */
export async function confirmPlan() {
  await pressButton(/^Review plan/);
  await confirmReviewedPlan();
}
