import { expect, test } from '@playwright/test';

test('counts down, and resets on Stop', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: /^Speaker,/ }).click();
  await page.getByRole('radio', { name: '60 s' }).click();
  await page.getByRole('button', { name: 'Start' }).click();
  await expect(page.getByLabel(/^[1-5]\d s left$/)).toBeVisible();
  await page.getByRole('button', { name: 'Stop' }).click();

  await expect(page.getByLabel('60 s ready')).toBeVisible();
});
