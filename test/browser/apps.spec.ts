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

test('shows the list after searching, uninstalling the match and clearing the search', async ({
  page,
}) => {
  await page.goto('/');

  await tapElement(page.getByRole('button', { name: /^Apps,/ }));
  await page.getByLabel('Search apps').fill('skyforge');
  await tapElement(page.getByRole('button', { name: /^Skyforge Legends 3.8 GB/ }));
  await tapElement(page.getByRole('button', { name: /^Uninstall/ }));
  await expect(page.getByText('0 apps', { exact: true })).toBeVisible();
  await tapElement(page.getByRole('button', { name: 'Clear search' }));

  await expect(page.getByRole('button', { name: /Installed/ }).nth(2)).toBeInViewport();
});
