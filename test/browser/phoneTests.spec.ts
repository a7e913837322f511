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

  await expect(page.getByText('Near 0 cm, far 5 cm')).toBeVisible();
});

test.describe('with a touchscreen', () => {
  test.use({ hasTouch: true });

  test('clears the Multi-touch square under a finger', async ({ page }) => {
    await page.goto('/');
    await tapElement(page.getByRole('button', { name: /^Phone tests,/ }));
    await tapElement(page.getByRole('button', { name: 'Run all' }));
    await tapElement(page.getByRole('button', { name: 'Skip' }));

    await page.getByLabel('Touch area').tap({ position: { x: 10, y: 10 } });

    await expect(page.getByTestId('untouched-cell')).toHaveCount(71);
  });
});
