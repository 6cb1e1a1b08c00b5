import { expect, failRequests, stallRequests, test } from "../support/gallery";
import { moveNorth } from "../support/geography";
import { getMarker, openTab } from "../support/map";

const PINS_URL = /\/map-pins/;
const RESTAURANT_URL = /\/restaurants\/[\w-]+\?/;
const LONG_NAME = "Restorant Tradicional dhe Zgarë Familjare te Ura e Tabakëve pranë Lanës";

test("map with sample data", async ({ page, server, openApp, capture, t }) => {
  await server.loadSampleData();
  await openApp();
  await openTab(page, t, "Map");
  await expect(getMarker(page, "Piceri Vatra")).toBeVisible();
  await capture("map-pins");

  await getMarker(page, "Piceri Vatra").click();
  await expect(page.getByTestId("map-sheet").getByText("%").first()).toBeVisible();
  await capture("map-sheet");

  await page.context().setOffline(true);
  await getMarker(page, "Stacioni 7").dispatchEvent("click");
  await expect(page.getByText(t("map.details.offline"))).toBeVisible();
  await capture("map-offline");
});

test("map without restaurants", async ({ page, openApp, capture, t }) => {
  await stallRequests(page, PINS_URL);
  await openApp();
  await openTab(page, t, "Map");
  await expect(page.getByText(t("map.status.loading"))).toBeVisible();
  await capture("map-loading");

  await failRequests(page, PINS_URL);
  await page.getByRole("checkbox", { name: t("map.withOffers") }).click();
  await expect(page.getByText(t("map.status.failed"))).toBeVisible();
  await capture("map-error");

  await page.unroute(PINS_URL);
  await page.getByRole("button", { name: t("common.retry") }).click();
  await expect(page.getByText(t("map.status.noMatches"))).toBeVisible();
  await capture("map-no-matches");
});

test("map with restaurants at one address", async ({ page, api, openApp, capture, t }) => {
  const owner = await api.signInAsOwner();
  const restaurant = await owner.createRestaurant({ name: LONG_NAME, categoryIds: [await api.getCategoryId("grill")] });
  const title = {
    sq: "Tavë kosi me mish qengji dhe sallatë fshati",
    en: "Baked lamb and yoghurt with a village salad",
  };
  await owner.publishOffer(restaurant, { title, originalPriceLek: null, offerPriceLek: 12500 });
  await owner.createRestaurant({ name: "Kafe Kati i Dytë", categoryIds: [await api.getCategoryId("cafe")] });
  await owner.publishOffer(await owner.createRestaurant(moveNorth(0.6)));
  await openApp();
  await openTab(page, t, "Map");

  await getMarker(page, t("map.restaurantCount", { count: 2 })).click();
  await capture("map-same-address");

  await page.getByRole("button", { name: LONG_NAME }).click();
  await expect(page.getByTestId("map-sheet").getByText(/12.500/)).toBeVisible();
  await capture("map-sheet-longest");

  await failRequests(page, RESTAURANT_URL);
  await getMarker(page, "Piceri Vatra").dispatchEvent("click");
  await expect(page.getByText(t("map.details.failed"))).toBeVisible();
  await capture("map-sheet-error");

  await stallRequests(page, RESTAURANT_URL);
  await page.getByRole("button", { name: t("common.retry") }).click();
  await capture("map-sheet-loading");
});

test.describe("without the location permission", () => {
  test.use({ permissions: [] });

  test("empty map of a chosen city", async ({ page, openApp, capture, t }) => {
    await openApp({
      location: { locationSource: "locality", localityName: "Korçë", origin: { lat: 40.6186, lng: 20.7808 } },
    });
    await openTab(page, t, "Map");
    await expect(page.getByText(t("map.status.empty"))).toBeVisible();
    await capture("map-empty-permission-denied");
  });
});
