import { expect, test } from "../support/test";

const ITEM_COUNT_BY_SECTION = { Starters: 25, Mains: 25, Drinks: 2 };

async function createLongMenu(api) {
  const owner = await api.signInAsOwner();
  const restaurant = await owner.createRestaurant();
  const itemIdByName = {};
  for (const [sectionName, itemCount] of Object.entries(ITEM_COUNT_BY_SECTION)) {
    const section = await owner.send("POST", "/menu-sections", {
      restaurantId: restaurant.id,
      name: { sq: sectionName, en: sectionName },
    });
    for (let number = 1; number <= itemCount; number++) {
      const name = `${sectionName} ${number}`;
      const menuItem = await owner.publishMenuItem(restaurant, { sectionId: section.id, name: { sq: name, en: name } });
      itemIdByName[name] = menuItem.id;
    }
  }
  return { path: `/restaurants/${restaurant.id}`, itemIdByName };
}

test("section tabs scroll the menu and stay pinned", async ({ api, openApp, page }) => {
  const { path } = await createLongMenu(api);
  await openApp({ path });

  for (const name of ["Mains", "Drinks", "Starters"]) {
    await page.getByRole("tab", { name }).click();

    await expect(page.getByText(`${name} 1`, { exact: true }).filter({ visible: true })).toBeInViewport();
    await expect(page.getByRole("tab", { name, selected: true })).toBeInViewport();
  }
});

test("a link to a menu item scrolls to it and selects its section", async ({ api, openApp, page }) => {
  const { path, itemIdByName } = await createLongMenu(api);

  await openApp({ path: `${path}?menuItemId=${itemIdByName["Mains 8"]}` });

  await expect(page.getByText("Mains 8", { exact: true }).filter({ visible: true })).toBeInViewport();
  await expect(page.getByRole("tab", { name: "Mains", selected: true })).toBeInViewport();
});
