import { expect, test } from '@playwright/test';

import { tapElement } from './tapElement';

const PICTURE_Y = 400;

async function dragPicture(page, startX, endX) {
  await page.mouse.move(startX, PICTURE_Y);
  await page.mouse.down();
  await page.mouse.move(endX, PICTURE_Y, { steps: 10 });
  await page.mouse.up();
}

/** Returns the picture of the viewer's first page. */
async function openViewer(page) {
  await page
    .getByRole('button', { name: /^Preview / })
    .first()
    .click();
  const picture = page.getByTestId('child-0').locator('svg').first();
  await expect.poll(async () => (await picture.boundingBox())?.width).toBe(390);
  return picture;
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  for (const name of [/^Files,/, /^DCIM/, /^Camera/]) {
    await tapElement(page.getByRole('button', { name }));
  }
});

test('swipes to the next photo in the viewer', async ({ page }) => {
  await openViewer(page);

  await dragPicture(page, 350, 40);

  await expect(page.getByText(/^2 of /)).toBeVisible();
});

test('zooms on a double tap', async ({ page }) => {
  const picture = await openViewer(page);

  await page.mouse.dblclick(195, PICTURE_Y);

  await expect.poll(async () => (await picture.boundingBox()).width).toBe(4 * 390);
});

test('moves the photo that was swiped left to the trash', async ({ page }) => {
  await tapElement(page.getByRole('button', { name: 'More options' }));
  await tapElement(page.getByRole('menuitem', { name: 'Swipe review' }));
  await page.getByText(/^1 of /).waitFor();
  await dragPicture(page, 80, 300);
  await page.getByText(/^2 of /).waitFor();
  await dragPicture(page, 300, 80);

  for (const name of ['Finish', /^Delete 1 file/, 'Move to Trash']) {
    await tapElement(page.getByRole('button', { name }));
  }

  await expect(page.getByRole('heading', { name: 'Moved to Trash' })).toBeVisible();
});
