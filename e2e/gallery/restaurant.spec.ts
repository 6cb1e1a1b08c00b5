import { expect, failRequests, stallRequests, test } from "../support/gallery";
import { ORIGIN } from "../support/geography";

test("restaurant detail and its sheets", async ({ api, capture, context, openApp, page, server, t }) => {
  await server.loadSampleData();
  const { items } = await api.send("GET", `/restaurants?lat=${ORIGIN.lat}&lng=${ORIGIN.lng}&q=vatra`);
  await openApp({ account: await api.signIn(), path: `/restaurants/${items[0].id}` });
  const tabs = page.getByRole("tablist", { name: t("restaurant.menu.sections") }).getByRole("tab");
  await expect(tabs.first()).toBeVisible();
  await capture("restaurant-default");

  await context.setOffline(true);
  await capture("restaurant-offline");
  await context.setOffline(false);

  await page.getByRole("button", { name: t("restaurant.hours.until", { time: "23:00" }) }).click();
  await capture("restaurant-hours");
  await page.getByRole("button", { name: t("common.close") }).click({ position: { x: 100, y: 20 } });

  await page.getByRole("button", { name: t("following.follow"), exact: true }).click();
  await expect(page.getByText(t("notifications.explanation.title"))).toBeVisible();
  await capture("restaurant-first-follow");
  await page.getByRole("button", { name: t("common.continue") }).click();
  await capture("restaurant-followed");

  await tabs.nth(1).click();
  await expect(page.getByRole("status")).toBeHidden();
  await capture("restaurant-menu");
});

test("restaurant detail as the restaurant changes", async ({ api, capture, openApp, page, t }) => {
  const owner = await api.signInAsOwner();
  const description = "Gatime shtëpie me prodhime nga fshatrat e Tiranës, të përgatitura çdo mëngjes. ".repeat(8);
  const restaurant = await owner.createRestaurant({
    name: "Restorant Tradicional Vatra e Gjyshes te Pazari i Ri",
    description: { sq: description, en: description },
    categoryIds: await Promise.all(["traditional", "grill", "byrek"].map((slug) => api.getCategoryId(slug))),
  });
  await failRequests(page, "**/menu");
  await openApp({
    path: `/restaurants/${restaurant.id}`,
    location: { locationSource: "locality", localityName: "Tiranë" },
  });
  await page.getByRole("button", { name: t("common.retry") }).scrollIntoViewIfNeeded();
  await capture("restaurant-longest-menu-error");

  await page.unroute("**/menu");
  await owner.send("PATCH", `/restaurants/${restaurant.id}`, { name: "Oda e Re", description: { sq: "", en: "" } });
  await expect(page.getByText(t("restaurant.menu.emptyTitle"))).toBeVisible();
  await capture("restaurant-no-menu");

  const menuItem = await owner.publishMenuItem(restaurant, {
    name: { sq: "Tavë kosi", en: "Baked lamb" },
    priceLek: 1000,
  });
  await owner.publishMenuItem(restaurant, {
    name: { sq: "Speca të mbushur me oriz dhe mish të grirë", en: "Peppers stuffed with rice and minced meat" },
    description: { sq: "Me kos shtëpie", en: "With homemade yoghurt" },
  });
  await owner.publishMenuItem(restaurant, { name: { sq: "Fasule", en: "White bean stew" }, priceLek: 300 });
  await owner.publishOffer(restaurant, { menuItemId: menuItem.id, title: menuItem.name });
  await expect(page.getByText(t("common.offerCount", { count: 1 })).filter({ visible: true })).toBeVisible();
  await capture("restaurant-text-menu");

  await owner.send("POST", `/restaurants/${restaurant.id}/unpublish`);
  await expect(page.getByText(t("restaurant.unavailable.title"))).toBeVisible();
  await capture("restaurant-unavailable");
});

test("restaurant detail while loading", async ({ capture, openApp, page }) => {
  await stallRequests(page, /\/restaurants\//);
  await openApp({ path: "/restaurants/stalled" });
  await expect(page.getByRole("progressbar")).toBeVisible();
  await capture("restaurant-loading");
});
