import { getButton, openMenuEditor } from "../support/editors";
import { expect, test } from "../support/test";

let owner;
let restaurant;

async function listPublicMenu(api) {
  const { sections } = await api.send("GET", `/restaurants/${restaurant.id}/menu`);
  return sections.flatMap((section) => section.items.map((item) => [section.name.en, item.name.en, item.priceLek]));
}

test.beforeEach(async ({ api }) => {
  owner = await api.signInAsOwner();
  restaurant = await owner.createRestaurant();
});

test("an owner builds, orders and publishes a menu", async ({ page, api, openApp, t }) => {
  await openApp({ account: owner });
  await openMenuEditor(page, t);

  await getButton(page, "Add section").click();
  await page.getByLabel("Section name, Shqip").fill("Tradicionale");
  await page.getByLabel("Section name, English").fill("Traditional");
  await getButton(page, "Save").click();

  await getButton(page, "Add dish: Tradicionale · Traditional").click();
  await page.getByLabel("Name, Shqip", { exact: true }).fill("Fërgesë");
  await getButton(page, "Use the same text").click();
  await page.getByLabel("Price").fill("450");
  await getButton(page, "Publish").click();

  await getButton(page, "Add another").click();
  await page.getByLabel("Name, Shqip", { exact: true }).fill("Tavë kosi");
  await page.getByLabel("Name, English", { exact: true }).fill("Baked lamb");
  await page.getByLabel("Price").fill("1.200 Lekë");
  await getButton(page, "Save draft").click();

  await getButton(page, "Reorder").click();
  await getButton(page, "Move up: Tavë kosi").click();
  await getButton(page, "Save order").click();
  await getButton(page, "Publish 1 draft").click();

  await expect(page.getByText("1 dish published")).toBeVisible();
  expect(await listPublicMenu(api)).toEqual([
    ["Traditional", "Baked lamb", 1200],
    ["Traditional", "Fërgesë", 450],
  ]);
});

test("deleting a menu item keeps its offer", async ({ page, api, openApp, t }) => {
  const menuItem = await owner.publishMenuItem(restaurant, { name: { sq: "Fshatare", en: "Country" } });
  const offer = await owner.publishOffer(restaurant, { menuItemId: menuItem.id });
  await openApp({ account: owner });
  await openMenuEditor(page, t);
  await page.getByRole("button", { name: "Fshatare" }).click();
  await getButton(page, "Delete dish").click();

  await getButton(page, "Delete").click();

  await expect(page.getByText("Build your menu")).toBeVisible();
  expect(await api.send("GET", `/offers/${offer.id}`)).toMatchObject({ status: "active", menuItemId: null });
});

test(
  "Translate missing fills an English name and marks it automatic",
  { tag: "@acceptance" },
  async ({ page, openApp, t }) => {
    await owner.createMenuItem(restaurant, { name: { sq: "Sallatë", en: "" } });
    await openApp({ account: owner });
    await openMenuEditor(page, t);

    await getButton(page, "Translate missing (1)").click();
    await getButton(page, "Allow").click();

    await expect(page.getByRole("button", { name: /Salad .*auto-translated/ })).toBeVisible();
    const { sections } = await owner.send("GET", `/me/restaurants/${restaurant.id}/menu`);
    expect(sections[0].items).toMatchObject([{ name: { sq: "Sallatë", en: "Salad" }, translatedAuto: true }]);
  },
);
