import { expect, test } from '@playwright/test';

import { tapElement } from './tapElement';

test('moves a file to the trash and restores it', async ({ page }) => {
  await page.goto('/');
  await tapElement(page.getByRole('button', { name: /^Files,/ }));
  await page.getByLabel('Search by name').fill('kart');
  await tapElement(page.getByRole('button', { name: /^kart-beta.apk/ }), { delay: 800 });
  await tapElement(page.getByRole('button', { name: 'Delete selected' }));
  await tapElement(page.getByRole('button', { name: 'Move to Trash' }));
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await page.getByLabel('Search by name').fill('');
  await tapElement(page.getByRole('button', { name: 'Back', exact: true }));

  await tapElement(page.getByRole('button', { name: /^Trash/ }));
  await tapElement(page.getByRole('checkbox', { name: /^kart-beta.apk/ }));
  await tapElement(page.getByRole('button', { name: 'Restore', exact: true }));

  await expect(page.getByText('Restored 1 item.')).toBeVisible();
});
