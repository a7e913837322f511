import { expect, test } from '@playwright/test';

test('grants access, scans and cleans', async ({ page }) => {
  await page.goto('/?scenario=no-access');

  await page.getByRole('button', { name: 'Find junk' }).click();
  await page.getByRole('button', { name: 'Grant' }).click();
  await page.getByRole('button', { name: 'Start' }).click();
  await page.getByRole('button', { name: /^Clean / }).click();
  await page.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('heading', { name: /GB freed$/ })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('92%')).toBeVisible();
});
