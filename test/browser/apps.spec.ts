import { expect, test } from '@playwright/test';

import { tapElement } from './tapElement';

test('allows usage access and uninstalls an unused app', async ({ page }) => {
  await page.goto('/?scenario=no-access');

  await tapElement(page.getByRole('button', { name: /^Apps,/ }));
  await tapElement(page.getByRole('button', { name: 'Allow usage access' }));
  await tapElement(page.getByRole('radio', { name: 'Unused · 4' }));
  await tapElement(page.getByRole('button', { name: /^Skyforge Legends 3.8 GB/ }));
  await tapElement(page.getByRole('button', { name: /^Uninstall/ }));

  await expect(page.getByText('2.6 GB · 3 apps')).toBeVisible();
});
