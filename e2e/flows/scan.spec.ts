import { getButton, openMenuEditor, pressDashboardButton } from "../support/editors";
import { choosePhoto } from "../support/photo";
import { expect, test } from "../support/test";

let owner;
let restaurant;

async function listMenuItems() {
  const { sections } = await owner.send("GET", `/me/restaurants/${restaurant.id}/menu`);
  return sections.flatMap(({ name, items }) =>
    items.map((item) => [name.sq, item.name.sq, item.priceLek, item.status]),
  );
}

test.beforeEach(async ({ api }) => {
  owner = await api.signInAsOwner();
  restaurant = await owner.createRestaurant();
  await owner.send("PATCH", "/me", { hasAiConsent: true });
});

test("a menu photo becomes drafts, and none is published", { tag: "@acceptance" }, async ({ page, openApp, t }) => {
  await openApp({ account: owner });
  await pressDashboardButton(page, t, "Scan");

  await choosePhoto(page, t);
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(7);
  expect(await listMenuItems()).toEqual([]);

  await getButton(page, "Save 7 as drafts").click();
  await expect(page.getByRole("button", { name: "Translate missing" })).toBeVisible();
  expect(await listMenuItems()).toEqual([
    ["Gatime", "Tavë dheu", 650, "draft"],
    ["Gatime", "Supë peshku", 420, "draft"],
    ["Gatime", "Byrek me spinaq", 150, "draft"],
    ["Gatime", "Pulë me patate", 700, "draft"],
    ["Ëmbëlsira", "Revani", 160, "draft"],
    ["Ëmbëlsira", "Kadaif", 200, "draft"],
    ["Ëmbëlsira", "Akullore", 180, "draft"],
  ]);
});

test("an owner corrects a scan, then translates and publishes it", async ({ page, openApp, t }) => {
  await owner.publishMenuItem(restaurant, { name: { sq: "Revani", en: "Revani" } });
  await openApp({ account: owner });
  await openMenuEditor(page, t);
  await getButton(page, "Scan menu").click();
  await choosePhoto(page, t);

  await expect(page.getByRole("checkbox", { name: "Keep Revani" })).not.toBeChecked();
  await page.getByRole("checkbox", { name: "Keep Kadaif" }).click();
  await page.getByLabel("Name: Akullore").fill("Akullore me fruta");
  await page.getByLabel("Price: Akullore").fill("1.200");
  await getButton(page, "Save 5 as drafts").click();
  await page.getByRole("button", { name: "Translate missing" }).click();
  await getButton(page, "Publish 5 drafts").click();

  await expect(page.getByText("5 dishes published")).toBeVisible();
  expect(await listMenuItems()).toContainEqual(["Ëmbëlsira", "Akullore me fruta", 1200, "published"]);
});
