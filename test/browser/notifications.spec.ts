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

  await tapElement(page.getByRole('tab', { name: 'History' }));
  await page.getByLabel('Search history').fill('bakery');
  await expect(page.getByText(/^Harbor Bank · .* · Dismissed$/)).toBeVisible();
});

test('mutes a shop except for its deliveries', async ({ page }) => {
  await page.goto('/');
  await tapElement(page.getByRole('button', { name: /^Notifications,/ }));
  await tapElement(page.getByRole('button', { name: 'Mute Cartwheel' }));
  await tapElement(page.getByRole('radio', { name: 'Except when it contains…' }));
  await page.getByLabel('Words, separated by commas').fill('delivery');
  await expect(page.getByText('20 in History would come through')).toBeVisible();
  await tapElement(page.getByRole('button', { name: 'Mute app' }));

  await expect(page.getByText('Flash sale')).toHaveCount(0);
  await expect(page.getByText('Out for delivery')).toBeVisible();
});
