import { expect, test } from '@playwright/test';

import { tapElement } from './tapElement';

test('runs a sensor test and shows it in the report after a reload', async ({ page }) => {
  await page.goto('/');

  await tapElement(page.getByRole('button', { name: /^Phone tests,/ }));
  await tapElement(page.getByRole('button', { name: /^Proximity/ }));
  await tapElement(page.getByRole('button', { name: 'Start' }));
  await tapElement(page.getByRole('button', { name: 'Done' }));
  await page.reload();
  await tapElement(page.getByRole('button', { name: /^Test report,/ }));
  await tapElement(page.getByRole('button', { name: /1 passed/ }));

  await expect(page.getByText('far: 5 cm, near: 0 cm')).toBeVisible();
});
