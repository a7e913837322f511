import { expect, test } from '@playwright/test';

import { tapElement } from './tapElement';

test('grants access, dismisses by swipe and finds the notification in History', async ({
  page,
}) => {
  await page.goto('/?scenario=no-access');
  await tapElement(page.getByRole('button', { name: /^Notifications,/ }));
  await tapElement(page.getByRole('button', { name: 'Open settings' }));

  const title = page.getByText('Card payment');
  await title.hover();
  const { y } = await title.boundingBox();
  await page.mouse.down();
  await page.mouse.move(380, y, { steps: 10 });
  await page.mouse.up();
  await expect(title).toHaveCount(0);

  await tapElement(page.getByRole('radio', { name: 'History' }));
  await page.getByLabel('Search history').fill('bakery');
  await expect(page.getByText(/^Harbor Bank · .* · Dismissed$/)).toBeVisible();
});
