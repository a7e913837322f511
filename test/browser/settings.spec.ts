import { expect, test } from '@playwright/test';

test('keeps the chosen theme after a reload', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.waitForFunction(() => localStorage['default/persist:settings']?.includes('dark'));

  await page.reload();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
