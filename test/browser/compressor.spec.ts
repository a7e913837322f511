import { expect, test } from '@playwright/test';

import { tapElement } from './tapElement';

async function chooseReplaceForPickedMedia(page) {
  await page.goto('/');
  await tapElement(page.getByRole('button', { name: /^Compressor,/ }));
  await tapElement(page.getByRole('button', { name: 'Choose photos and videos' }));
  await tapElement(page.getByRole('button', { name: /^Start/ }));
  await tapElement(page.getByRole('radio', { name: /^Replace originals/ }));
}

test('compresses picked media, and replaces all but the motion photo', async ({ page }) => {
  await chooseReplaceForPickedMedia(page);

  await tapElement(page.getByRole('button', { name: /^Replace 4 originals/ }));
  await tapElement(page.getByRole('button', { name: 'Delete now' }));

  await expect(page.getByText('4 originals replaced')).toBeVisible();
  await expect(page.getByText('The copy loses: Motion clip.')).toBeVisible();
});

test('shows Undo after a replacement from the end of the list', async ({ page }) => {
  await chooseReplaceForPickedMedia(page);
  await page.getByText('The copy loses: Motion clip.').scrollIntoViewIfNeeded();

  await tapElement(page.getByRole('button', { name: /^Replace 4 originals/ }));
  await tapElement(page.getByRole('button', { name: 'Move to Trash' }));

  await expect(page.getByRole('button', { name: 'Undo' })).toBeInViewport();
});

test('pauses the queue of a whole library, and replaces its finished videos', async ({ page }) => {
  await page.goto('/');
  await tapElement(page.getByRole('button', { name: /^Free up space/ }));
  await tapElement(page.getByRole('button', { name: /^Videos to compress/ }));
  await tapElement(page.getByRole('checkbox', { name: 'Select all', exact: true }));
  await tapElement(page.getByRole('button', { name: /^Compress \d+ videos/ }));
  await tapElement(page.getByRole('button', { name: /^Start/ }));
  await expect(page.getByText(/^Compressing [3-9] of/)).toBeVisible();

  await tapElement(page.getByRole('button', { name: 'Pause' }));
  await tapElement(page.getByRole('button', { name: /^Ready to replace/ }));
  await tapElement(page.getByRole('button', { name: /^Replace \d+ originals/ }));
  await tapElement(page.getByRole('button', { name: 'Move to Trash' }));

  await expect(page.getByText(/^\d+ originals replaced/)).toBeVisible();
});
