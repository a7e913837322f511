import { expect, test } from '@playwright/test';

import { tapElement } from './tapElement';

test('grants access, scans and cleans', async ({ page }) => {
  await page.goto('/?scenario=no-access');

  await tapElement(page.getByRole('button', { name: 'Find junk' }));
  await tapElement(page.getByRole('button', { name: 'Grant' }));
  await tapElement(page.getByRole('button', { name: 'Start' }));
  await tapElement(page.getByRole('button', { name: /^Clean / }));
  await tapElement(page.getByRole('button', { name: 'Delete' }));

  await expect(page.getByRole('heading', { name: /GB freed$/ })).toBeVisible();
  await tapElement(page.getByRole('button', { name: 'Done' }));
  await expect(page.getByText('92%')).toBeVisible();
});

test('keeps Delete clear of the Clean button on a short screen', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 280 });
  await page.goto('/');
  await tapElement(page.getByRole('button', { name: /^Junk scan,/ }));
  await tapElement(page.getByRole('button', { name: 'Start' }));
  const cleanButton = page.getByRole('button', { name: /^Clean / });
  const cleanBounds = await cleanButton.boundingBox();

  await tapElement(cleanButton);

  const deleteBounds = await page.getByRole('button', { name: 'Delete' }).boundingBox();
  expect(deleteBounds.y + deleteBounds.height).toBeLessThan(cleanBounds.y);
});
