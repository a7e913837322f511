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

test('keeps Delete clear of the Clean button on a short screen', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 280 });
  await page.goto('/');
  await page.getByRole('button', { name: /^Junk scan,/ }).click();
  await page.getByRole('button', { name: 'Start' }).click();
  const cleanButton = page.getByRole('button', { name: /^Clean / });
  const cleanBounds = await cleanButton.boundingBox();

  await cleanButton.click();

  const deleteBounds = await page.getByRole('button', { name: 'Delete' }).boundingBox();
  expect(deleteBounds.y + deleteBounds.height).toBeLessThan(cleanBounds.y);
});
