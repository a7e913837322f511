import { expect, test } from '@playwright/test';

import { tapElement } from './tapElement';

test('shows and copies the device info', async ({ page }) => {
  await page.goto('/');

  await tapElement(page.getByRole('button', { name: /^Device info,/ }));
  await expect(page.getByText('1080 × 2400 px')).toBeVisible();
  await tapElement(page.getByRole('button', { name: /^Copy/ }));

  await expect(page.getByText('Device info copied.')).toBeVisible();
});
