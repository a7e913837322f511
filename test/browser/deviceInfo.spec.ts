import { expect, test } from '@playwright/test';

test('shows and copies the device info', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: /^Device info,/ }).click();
  await expect(page.getByText('1080 × 2400 px')).toBeVisible();
  await page.getByRole('button', { name: /^Copy/ }).click();

  await expect(page.getByText('Device info copied.')).toBeVisible();
});
