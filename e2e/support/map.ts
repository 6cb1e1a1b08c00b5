export function openTab(page, t, name) {
  return page.getByRole("tab", { name: t(`common.tabs.${name}`) }).click();
}

/** Locates a pin by its restaurant's name, or a cluster by its count. */
export function getMarker(page, name) {
  return page.getByTestId("map").getByRole("button", { name });
}

/** Drags the map by `x` and `y` points, and rests before releasing, so that it does not coast. */
export async function panMap(page, x, y) {
  const { width, height } = page.viewportSize();
  await page.mouse.move((width - x) / 2, (height - y) / 2);
  await page.mouse.down();
  await page.mouse.move((width + x) / 2, (height + y) / 2, { steps: 8 });
  await page.waitForTimeout(150);
  await page.mouse.up();
}
