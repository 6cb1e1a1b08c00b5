import { moveNorth } from "../support/geography";
import { getMarker, openTab } from "../support/map";
import { expect, test } from "../support/test";

const TAVE_KOSI = { sq: "Tavë kosi", en: "Baked lamb with yoghurt" };

test(
  "a dish beyond the distance filter gives no results and a wider radius",
  { tag: "@acceptance" },
  async ({ page, api, openApp, t }) => {
    const owner = await api.signInAsOwner();
    await owner.publishMenuItem(await owner.createRestaurant(moveNorth(2)), { name: TAVE_KOSI });
    await openApp();
    await openTab(page, t, "Search");
    await page.getByRole("button", { name: "Filters" }).click();
    await page.getByRole("radio", { name: "1 km" }).click();
    await page.getByRole("button", { name: "Show results" }).click();
    const result = page.getByRole("button", { name: TAVE_KOSI.en });

    await page.getByRole("textbox").fill("Tavë kosi");

    await expect(page.getByRole("button", { name: "Search restaurants instead" })).toBeVisible();
    await expect(page.getByRole("heading", { name: "Nothing within 1 km" })).toBeVisible();
    await expect(result).toBeHidden();
    await page.getByRole("button", { name: "Widen to 3 km" }).click();
    await expect(result).toContainText("2.0 km");
  },
);

test("dishes are found as people type them", async ({ page, api, openApp }) => {
  const searches = [
    ["fergese", "Fërgesë"],
    ["CAJ", "Çaj"],
    [" tave  kosi ", "Tavë kosi"],
    ["marg", "Margarita"],
    ["burek", "Byrek"],
    ["fe\u0308rgese\u0308", "Fërgesë"],
  ];
  const owner = await api.signInAsOwner();
  const restaurant = await owner.createRestaurant();
  for (const name of new Set(searches.map(([, expectedName]) => expectedName))) {
    await owner.publishMenuItem(restaurant, { name: { sq: name, en: name } });
  }
  await openApp();
  await page.getByRole("button", { name: "Search a dish or restaurant" }).click();
  await expect(page.getByRole("textbox")).toBeFocused();

  for (const [text, expectedName] of searches) {
    await page.getByRole("textbox").fill(text);

    await expect(page.getByRole("button", { name: restaurant.name })).toHaveText([new RegExp(`^${expectedName}`)]);
  }
});

test("the results map has pins only for restaurants that serve the dish", async ({ page, api, openApp, t }) => {
  const owner = await api.signInAsOwner();
  await owner.publishMenuItem(await owner.createRestaurant({ name: "Oda", ...moveNorth(2) }), { name: TAVE_KOSI });
  await owner.publishMenuItem(await owner.createRestaurant());
  await openApp();
  await openTab(page, t, "Search");
  await page.getByRole("textbox").fill("lamb");

  await page.getByRole("button", { name: "Map" }).click();

  await expect(getMarker(page, "Oda")).toBeInViewport();
  await expect(getMarker(page, "Piceri Vatra")).toBeHidden();
});
