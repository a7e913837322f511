import { expect, test } from '@playwright/test';

test('compresses picked media, and replaces all but the motion photo', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: /^Compressor,/ }).click();
  await page.getByRole('button', { name: 'Choose photos and videos' }).click();
  await page.getByRole('button', { name: /^Start/ }).click();
  await page.getByRole('radio', { name: /^Replace originals/ }).click();
  await page.getByRole('button', { name: /^Replace 4 originals/ }).click();
  await page.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('4 originals replaced')).toBeVisible();
  await expect(page.getByText('The copy loses: motion clip.')).toBeVisible();
});
