import { expect, test } from '@playwright/test';

import { tapElement } from './tapElement';

test('compresses picked media, and replaces all but the motion photo', async ({ page }) => {
  await page.goto('/');

  await tapElement(page.getByRole('button', { name: /^Compressor,/ }));
  await tapElement(page.getByRole('button', { name: 'Choose photos and videos' }));
  await tapElement(page.getByRole('button', { name: /^Start/ }));
  await tapElement(page.getByRole('radio', { name: /^Replace originals/ }));
  await tapElement(page.getByRole('button', { name: /^Replace 4 originals/ }));
  await tapElement(page.getByRole('button', { name: 'Delete now' }));

  await expect(page.getByText('4 originals replaced')).toBeVisible();
  await expect(page.getByText('The copy loses: motion clip.')).toBeVisible();
});
