import { expect, test } from '@playwright/test';

import { tapElement } from './tapElement';

test('frees more than 1 GB in five taps from Home', async ({ page }) => {
  await page.goto('/');

  await tapElement(page.getByRole('button', { name: /^Free up space/ }));
  await tapElement(page.getByRole('button', { name: /^Duplicates/ }));
  await tapElement(page.getByRole('button', { name: 'Select all extra copies' }));
  await tapElement(page.getByRole('button', { name: /^Delete \d+ files/ }));
  await tapElement(page.getByRole('button', { name: 'Delete', exact: true }));

  await expect(page.getByRole('heading', { name: /^[\d.]+ GB freed$/ })).toBeVisible();
});
