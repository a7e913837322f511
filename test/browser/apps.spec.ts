import { expect, test } from '@playwright/test';

test('allows usage access and uninstalls an unused app', async ({ page }) => {
  await page.goto('/?scenario=no-access');

  await page.getByRole('button', { name: /^Apps,/ }).click();
  await page.getByRole('button', { name: 'Allow usage access' }).click();
  await page.getByRole('radio', { name: 'Unused · 4' }).click();
  await page.getByRole('button', { name: /^Skyforge Legends 3.8 GB/ }).click();
  await page.getByRole('button', { name: /^Uninstall/ }).click();

  await expect(page.getByText('2.6 GB · 3 apps')).toBeVisible();
});
