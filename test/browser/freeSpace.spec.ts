import { expect, test } from '@playwright/test';

import { tapElement } from './tapElement';

test('frees more than 10 GB with one plan', async ({ page }) => {
  await page.goto('/');

  await tapElement(page.getByRole('button', { name: /^Free up space/ }));
  await page.getByRole('checkbox', { name: 'Duplicates' }).waitFor();
  await tapElement(page.getByRole('radio', { name: '20 GB' }));
  await tapElement(page.getByRole('button', { name: /^Add the safest/ }));
  await tapElement(page.getByRole('button', { name: /^Review plan/ }));
  await tapElement(page.getByRole('button', { name: 'Delete now instead' }));
  await tapElement(page.getByRole('button', { name: /^Free up \d/ }));
  await tapElement(page.getByRole('button', { name: 'Confirm' }));
  await page.getByRole('heading', { name: /^1\d(\.\d)? GB freed$/ }).waitFor();
  await tapElement(page.getByRole('button', { name: 'Done' }));

  await expect(page.getByText(/^Target reached/)).toBeVisible();
});
