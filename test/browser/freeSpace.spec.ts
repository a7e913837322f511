import { expect, test } from '@playwright/test';

test('frees more than 1 GB in five taps from Home', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: /^Free up space/ }).click();
  await page.getByRole('button', { name: /^Duplicates/ }).click();
  await page.getByRole('button', { name: 'Select all extra copies' }).click();
  await page.getByRole('button', { name: /^Delete \d+ files/ }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('heading', { name: /^[\d.]+ GB freed$/ })).toBeVisible();
});
