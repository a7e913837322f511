import { expect, test } from '@playwright/test';

test('runs a sensor test and shows it in the report after a reload', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: /^Phone tests,/ }).click();
  await page.getByRole('button', { name: /^Proximity/ }).click();
  await page.getByRole('button', { name: 'Start' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.reload();
  await page.getByRole('button', { name: /^Test report,/ }).click();
  await page.getByRole('button', { name: /1 passed/ }).click();

  await expect(page.getByText('far: 5 cm, near: 0 cm')).toBeVisible();
});
