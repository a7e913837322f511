import { expect, test } from '@playwright/test';

import { tapElement } from './tapElement';

test('moves a directory to the SD card', async ({ page }) => {
  await page.goto('/?scenario=sd-card');
  await tapElement(page.getByRole('button', { name: /^Files,/ }));
  await tapElement(page.getByRole('button', { name: /^Movies/ }), { delay: 800 });
  await tapElement(page.getByRole('button', { name: 'Move to SD card' }));
  await tapElement(page.getByRole('button', { name: 'Move', exact: true }), { delay: 460 });

  await expect(page.getByText(/\/s · .+ left$/)).toBeVisible();
  await expect(page.getByText(/^Moved 9 items and freed/)).toBeVisible();
});
