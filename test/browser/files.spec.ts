import { expect, test } from '@playwright/test';

import { tapElement } from './tapElement';

const LONG_PRESS = { delay: 800 };

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await tapElement(page.getByRole('button', { name: /^Files,/ }));
});

test('finds, renames and moves a file', async ({ page }) => {
  await page.getByLabel('Search by name').fill('kart');
  await tapElement(page.getByRole('button', { name: /^kart-beta.apk/ }), LONG_PRESS);
  await tapElement(page.getByRole('button', { name: 'Rename selected' }));
  await page.getByLabel('Name', { exact: true }).fill('Kart.apk');
  await tapElement(page.getByRole('button', { name: 'Save' }));
  await tapElement(page.getByRole('button', { name: /^Kart.apk/ }), LONG_PRESS);
  await tapElement(page.getByRole('button', { name: 'Move selected' }));
  await tapElement(page.getByRole('button', { name: /^Backups/ }));
  await tapElement(page.getByRole('button', { name: 'Move here' }));

  await expect(page.getByRole('button', { name: /^Kart.apk.*Backups$/ })).toBeVisible();
});

test('restores the scroll position of the parent directory', async ({ page }) => {
  const lastRow = page.getByRole('button', { name: /^TrailMaps/ });
  await page.getByRole('button', { name: /^Backups/ }).hover();
  await page.mouse.wheel(0, 2000);
  await tapElement(lastRow);
  await page.getByRole('button', { name: /^logs/ }).waitFor();

  await tapElement(page.getByRole('button', { name: 'Back', exact: true }));

  await expect(lastRow).toBeInViewport();
});

test('scrolls to the last of 2,020 files', async ({ page }) => {
  await tapElement(page.getByRole('button', { name: /^DCIM/ }));
  await tapElement(page.getByRole('button', { name: /^Camera/ }));
  await tapElement(page.getByRole('button', { name: 'Show as list' }));
  await page.getByRole('button', { name: /^IMG_/ }).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(page.getByText(/^VID_\d+_120\.mp4$/)).toBeInViewport({ timeout: 500 });
  }).toPass();
});
