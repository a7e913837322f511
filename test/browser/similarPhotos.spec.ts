import { expect, test } from '@playwright/test';

import { tapElement } from './tapElement';

test('moves all but the sharpest of a burst to the trash', async ({ page }) => {
  await page.goto('/');

  await tapElement(page.getByRole('button', { name: /^Free up space/ }));
  await page.getByRole('checkbox', { name: 'Duplicates' }).waitFor();
  await tapElement(page.getByRole('checkbox', { name: 'Junk' }));
  await tapElement(page.getByRole('button', { name: /^Similar photos/ }));
  await tapElement(page.getByRole('checkbox', { name: /^3 photos.*The sharpest stays/ }).first());
  await tapElement(page.getByRole('button', { name: /^Add 2 to plan/ }));
  await tapElement(page.getByRole('button', { name: /^Review plan/ }));
  await tapElement(page.getByRole('button', { name: /^Move to Trash .*2 items/ }));
  await tapElement(page.getByRole('button', { name: 'Confirm' }));

  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
});
