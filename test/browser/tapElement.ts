const EDGE_INSET_PX = 12;

let previousTapX = 0;

/**
 * Clicks the end of `locator` that is farther from the previous tap. Playwright clicks at the
 * center without a pause, which is a double tap where one control replaces another.
 */
export async function tapElement(locator, options = {}) {
  await locator.waitFor();
  // This also waits for stable bounds: a menu grows from a width of 0.
  await locator.scrollIntoViewIfNeeded();
  const { x, width, height } = await locator.boundingBox();
  const offsetX = previousTapX > x + width / 2 ? EDGE_INSET_PX : width - EDGE_INSET_PX;
  previousTapX = x + offsetX;
  await locator.click({ ...options, position: { x: offsetX, y: height / 2 } });
}
