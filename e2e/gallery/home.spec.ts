import { expect, failRequests, stallRequests, test } from "../support/gallery";
import { moveNorth } from "../support/geography";

const LISTS = /\/(offers|menu-items)\?/;
const FULL_MENU_ITEM_LIST = /\/menu-items\?(?!.*onePerRestaurant)/;
const ROME = { lat: 41.9, lng: 12.5 };

function getButton(page, name) {
  return page.getByRole("button", { name }).first();
}

async function scrollFeed(page, distance) {
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, distance);
}

test("home with offers", async ({ page, api, server, openApp, capture, t }) => {
  await server.loadSampleData();
  const owner = await api.signInAsOwner();
  const restaurant = await owner.createRestaurant({ name: "Furra e Lagjes", ...moveNorth(0.25) });
  await openApp();
  await expect(page.getByText(t("home.nearbyOffers"))).toBeAttached();
  await capture("home-feed");

  await getButton(page, t("location.withinRadius", { radius: 5 })).click();
  await capture("home-location-sheet");
  await getButton(page, t("common.done")).click();

  await getButton(page, t("home.seeAllOf", { section: t("common.dailyDish") })).click();
  await capture("daily-dishes-list");
  await getButton(page, t("common.back")).click();

  await page.context().setOffline(true);
  await capture("home-offline");
  await page.context().setOffline(false);

  await scrollFeed(page, 400);
  await owner.publishOffer(restaurant, { title: { sq: "Fokaçe", en: "Focaccia" }, type: "last_minute" });
  await expect(page.getByText(t("common.new"), { exact: true })).toBeAttached();
  await capture("home-scrolled");

  await scrollFeed(page, 900);
  await capture("home-restaurants-link");

  await scrollFeed(page, -700);
  await getButton(page, t("home.seeAllOf", { section: t("home.nearbyMenuItems") })).click();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await capture("nearby-menu-items-list");
});

test("home without offers", async ({ page, api, openApp, capture, t }) => {
  await failRequests(page, LISTS);
  await openApp();
  await expect(page.getByText(t("common.loadFailed"))).toBeVisible();
  await capture("home-error");

  await page.context().setOffline(true);
  await capture("home-offline-uncached");

  await stallRequests(page, LISTS);
  await page.context().setOffline(false);
  await capture("home-loading");

  await page.unroute(LISTS);
  await page.getByRole("checkbox").nth(2).click();
  await expect(getButton(page, t("home.empty.clearCategory"))).toBeAttached();
  await capture("home-empty-category");

  await page.getByRole("checkbox", { checked: true }).click();
  await expect(getButton(page, t("location.chooseAnotherCity"))).toBeAttached();
  await capture("home-empty");

  const owner = await api.signInAsOwner();
  await owner.publishMenuItem(await owner.createRestaurant());
  await expect(page.getByText(t("home.nearbyMenuItems"))).toBeAttached();
  await capture("home-empty-with-menus");
});

test("home outside Albania", async ({ page, openApp, capture, t }) => {
  await page.context().setGeolocation({ latitude: ROME.lat, longitude: ROME.lng });
  await openApp({ location: { origin: ROME, radiusKm: 25 } });
  await expect(page.getByText(t("home.outsideCoverage.title"))).toBeVisible();
  await capture("home-outside-albania");

  await getButton(page, t("location.browseTirana")).click();
  await expect(page.getByText(t("home.empty.title"))).toBeVisible();
  await capture("home-empty-max-radius");

  await getButton(page, t("location.withinRadiusOfCentre", { radius: 25 })).click();
  await capture("home-location-sheet-city");
});

test("home for an owner, with the longest content", async ({ page, api, openApp, capture, t }) => {
  const owner = await api.signInAsOwner();
  const restaurant = await owner.createRestaurant({
    name: "Restorant Tradicional Oda e Gjyshes së Mirditës te Liqeni",
  });
  const name =
    "Tavë kosi me mish qengji, speca të mbushur me gjizë, bukë misri dhe sallatë fshati për të gjithë familjen";
  const title = { sq: name, en: name };
  const prices = { originalPriceLek: 1_000_000, offerPriceLek: 750_000 };
  await owner.publishOffer(restaurant, { title, ...prices, isDailyDish: true, type: "last_minute", quantity: 120 });
  await owner.publishMenuItem(restaurant, { name: title, priceLek: 1_000_000 });
  await page.context().clearPermissions();
  await openApp({ account: owner });
  await expect(page.getByText(t("home.nearbyOffers"))).toBeAttached();
  await capture("home-owner-permission-revoked");

  await scrollFeed(page, 2000);
  await capture("home-longest");

  const menuItemsLink = getButton(page, t("home.seeAllOf", { section: t("home.nearbyMenuItems") }));
  await stallRequests(page, FULL_MENU_ITEM_LIST);
  await menuItemsLink.click();
  await capture("nearby-menu-items-loading");

  await getButton(page, t("common.back")).click();
  await page.unroute(FULL_MENU_ITEM_LIST);
  await failRequests(page, LISTS);
  await menuItemsLink.click();
  await expect(page.getByText(t("common.loadFailed"))).toBeVisible();
  await capture("nearby-menu-items-error");

  await page.unroute(LISTS);
  await owner.send("POST", `/restaurants/${restaurant.id}/unpublish`);
  await expect(page.getByText(t("home.empty.menuItems"))).toBeVisible();
  await capture("nearby-menu-items-empty");

  await failRequests(page, LISTS);
  await getButton(page, t("common.back")).click();
  await scrollFeed(page, -2000);
  await expect(page.getByText(t("home.refreshFailed.title"))).toBeVisible();
  await capture("home-refresh-failed");
});
