import { expect, test } from '@playwright/test';

const LONG_PRESS = { delay: 800 };

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: /^Files,/ }).click();
});

test('finds, renames and moves a file', async ({ page }) => {
  await page.getByLabel('Search by name').fill('kart');
  await page.getByRole('button', { name: /^kart-beta.apk/ }).click(LONG_PRESS);
  await page.getByRole('button', { name: 'Rename selected' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Kart.apk');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^Kart.apk/ }).click(LONG_PRESS);
  await page.getByRole('button', { name: 'Move selected' }).click();
  await page.getByRole('button', { name: /^Backups/ }).click();
  await page.getByRole('button', { name: 'Move here' }).click();

  await expect(page.getByRole('button', { name: /^Kart.apk.*Backups$/ })).toBeVisible();
});

test('restores the scroll position of the parent directory', async ({ page }) => {
  const lastRow = page.getByRole('button', { name: /^TrailMaps/ });
  await page.getByRole('button', { name: /^Backups/ }).hover();
  await page.mouse.wheel(0, 2000);
  await lastRow.click();
  await page.getByRole('button', { name: /^logs/ }).waitFor();

  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(lastRow).toBeInViewport();
});

test('scrolls to the last of 2,020 files', async ({ page }) => {
  await page.getByRole('button', { name: /^DCIM/ }).click();
  await page.getByRole('button', { name: /^Camera/ }).click();
  await page.getByRole('button', { name: /^IMG_/ }).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(page.getByText(/^VID_\d+_120\.mp4$/)).toBeInViewport({ timeout: 500 });
  }).toPass();
});
