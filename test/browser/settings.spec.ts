import { expect, test } from '@playwright/test';

import { tapElement } from './tapElement';

test('keeps the chosen theme after a reload', async ({ page }) => {
  await page.goto('/');
  await tapElement(page.getByRole('tab', { name: 'Settings' }));
  await tapElement(page.getByRole('radio', { name: 'Dark' }));
  await page.waitForFunction(() => localStorage['default/persist:settings']?.includes('dark'));

  await page.reload();
  await tapElement(page.getByRole('tab', { name: 'Settings' }));

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
