import { expect, failRequests, stallRequests, test } from "../support/gallery";
import { getMarker, openTab } from "../support/map";

const SEARCH_URL = /[?&]q=/;

test("search with sample data", async ({ page, server, openApp, capture, t }) => {
  await server.loadSampleData();
  await openApp();
  await openTab(page, t, "Search");
  await page.getByRole("textbox").fill("pica");
  await expect(page.getByRole("heading", { name: t("search.sections.offer") })).toBeVisible();
  await capture("search-dishes");

  await page.getByRole("textbox").press("Enter");
  await page.getByRole("button", { name: t("search.views.map") }).click();
  await getMarker(page, "Piceri Vatra").click();
  await capture("search-map-sheet");

  await page.getByRole("button", { name: t("search.clearText") }).click();
  await capture("search-suggestions");

  await page.getByRole("radio", { name: t("search.targets.restaurant") }).click();
  await expect(page.getByRole("heading", { name: t("search.sections.restaurant") })).toBeVisible();
  await capture("search-restaurants");

  await page.getByRole("button", { name: t("search.views.map") }).click();
  await expect(getMarker(page, /\d/).first()).toBeVisible();
  await capture("search-map");

  await page.getByRole("button", { name: t("search.filters.title") }).click();
  await page.getByRole("dialog").getByRole("checkbox").first().click();
  await capture("search-filters");
});

test("search without results", async ({ page, api, openApp, capture, t }) => {
  const owner = await api.signInAsOwner();
  const restaurant = await owner.createRestaurant({ name: "Restorant Tradicional dhe Zgarë te Ura e Tabakëve" });
  const name = {
    sq: "Tavë kosi me mish qengji, oriz dhe sallatë fshati për gjashtë persona",
    en: "Baked lamb and yoghurt with rice and a village salad for six people",
  };
  await owner.publishOffer(restaurant, { title: name, originalPriceLek: 18000, offerPriceLek: 12500, quantity: 120 });
  await owner.publishMenuItem(restaurant, { name, priceLek: 18000 });
  await openApp();
  await openTab(page, t, "Search");
  const field = page.getByRole("textbox");

  await field.fill("tave kosi");
  await expect(page.getByRole("heading", { name: t("search.sections.menuItem") })).toBeVisible();
  await capture("search-longest");

  await field.fill("sushi");
  await expect(page.getByText(t("search.empty.widen"))).toBeVisible();
  await capture("search-empty");

  await stallRequests(page, SEARCH_URL);
  await field.fill("byrek");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await capture("search-loading");

  await failRequests(page, SEARCH_URL);
  await field.fill("qofte");
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  await capture("search-error");

  await page.context().setOffline(true);
  await expect(page.getByText(t("common.offline.title"))).toBeVisible();
  await capture("search-offline");
});
