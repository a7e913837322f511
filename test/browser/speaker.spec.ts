import { expect, test } from '@playwright/test';

import { tapElement } from './tapElement';

test('counts down, and resets on Stop', async ({ page }) => {
  await page.goto('/');

  await tapElement(page.getByRole('button', { name: /^Speaker,/ }));
  await tapElement(page.getByRole('radio', { name: '60 s' }));
  await tapElement(page.getByRole('button', { name: 'Start' }));
  await expect(page.getByLabel(/^[1-5]\d s left$/)).toBeVisible();
  await tapElement(page.getByRole('button', { name: 'Stop' }));

  await expect(page.getByLabel('60 s ready')).toBeVisible();
});

test('keeps playing after a double tap on Start', async ({ page }) => {
  await page.goto('/');
  await tapElement(page.getByRole('button', { name: /^Speaker,/ }));
  await tapElement(page.getByRole('radio', { name: '60 s' }));

  await page.getByRole('button', { name: 'Start' }).dblclick({ delay: 60 });

  await expect(page.getByLabel(/^[1-5]\d s left$/)).toBeVisible();
});
