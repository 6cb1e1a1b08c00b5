import { getButton } from "../support/editors";
import { expect, failRequests, stallRequests, test } from "../support/gallery";

const LONG_TITLE = {
  sq: "Tavë kosi me mish qengji të pjekur ngadalë në furrë druri, me sallatë fshati dhe bukë misri",
  en: "Lamb baked slowly with yoghurt in the wood oven, with a village salad and warm cornbread",
};

function selectState(page, t, state) {
  return page.getByRole("radio", { name: t(`dashboard.states.${state}`) }).click();
}

function openOfferActions(page, t) {
  return page
    .getByRole("button", { name: t("common.moreActions") })
    .first()
    .click();
}

test("dashboard with offers in every state", async ({ page, server, api, openApp, capture, t }) => {
  test.slow();
  await server.loadSampleData();
  const owner = await api.signIn("owner@example.com");
  const restaurant = (await owner.send("GET", "/me/restaurants")).find(({ name }) => name === "Piceri Vatra");
  const tomorrow = { startsAt: "2027-03-11T11:00:00Z", endsAt: "2027-03-11T14:00:00Z" };
  await owner.publishOffer(restaurant, { ...tomorrow, title: LONG_TITLE, isDailyDish: true, quantity: 9999 });
  await owner.createOffer(restaurant, { title: { sq: "Pica me katër djathëra", en: "" } });
  const soldOutOffer = await owner.publishOffer(restaurant, { type: "last_minute", quantity: 1 });
  await owner.send("POST", `/offers/${soldOutOffer.id}/sales`);
  await openApp({ account: owner });
  const homeCard = page.getByRole("button", { name: t("dashboard.homeCard.live") });
  await homeCard.waitFor();
  await capture("dashboard-home-card");

  await homeCard.click();
  await page.getByRole("button", { name: t("dashboard.restaurant.switch", { name: "" }) }).click();
  await capture("dashboard-switcher");
  await page.getByRole("radio", { name: restaurant.name }).click();
  await page.getByRole("button", { name: t("dashboard.offer.recordSale") }).waitFor();
  await capture("dashboard-active");

  await openOfferActions(page, t);
  await capture("dashboard-offer-actions");
  await getButton(page, t("dashboard.withdraw.action")).click();
  await capture("dashboard-withdraw");
  await getButton(page, t("dashboard.withdraw.confirm")).click();

  for (const state of ["ended", "scheduled", "draft"]) {
    await selectState(page, t, state);
    await expect(page.getByRole("progressbar")).toBeHidden();
    await capture(`dashboard-${state}`);
  }
  await openOfferActions(page, t);
  await getButton(page, t("common.delete")).click();
  await capture("dashboard-delete-draft");
});

test("dashboard of an unpublished restaurant", async ({ page, api, openApp, capture, t }) => {
  const owner = await api.signInAsOwner();
  const restaurant = await owner.createRestaurant({
    name: "Bar Restorant Piceri Vëllezërit Frashëri te Liqeni Artificial",
  });
  await owner.publishOffer(restaurant, { title: LONG_TITLE, type: "last_minute", quantity: 1 });
  await owner.send("POST", `/restaurants/${restaurant.id}/unpublish`);
  await stallRequests(page, /state=draft/);
  await failRequests(page, /state=ended/);
  await openApp({ account: owner });
  await page.getByRole("button", { name: t("dashboard.homeCard.draft") }).click();
  const saleButton = page.getByRole("button", { name: t("dashboard.offer.recordSale") });
  await saleButton.waitFor();
  await capture("dashboard-unpublished");

  await saleButton.click();
  await capture("dashboard-last-sale");
  await getButton(page, t("common.cancel")).click();

  for (const [state, name] of Object.entries({ scheduled: "empty", draft: "offers-loading", ended: "offers-error" })) {
    await selectState(page, t, state);
    await capture(`dashboard-${name}`);
  }
  await selectState(page, t, "active");
  await page.context().setOffline(true);
  await capture("dashboard-offline");
});

test("dashboard of a suspended restaurant", async ({ page, api, openApp, capture, t }) => {
  const owner = await api.signInAsOwner();
  const restaurant = { ...(await owner.createRestaurant()), status: "suspended", suspensionReason: "Çmime të pasakta" };
  await page.route("**/me/restaurants", (route) => route.fulfill({ json: [restaurant] }));
  await openApp({ account: owner });

  await page.getByRole("button", { name: t("dashboard.homeCard.suspended") }).click();
  await page.getByText(t("dashboard.empty.active.title")).waitFor();
  await capture("dashboard-suspended");
});

test("dashboard of an owner without a restaurant", async ({ page, api, openApp, capture, t }) => {
  await failRequests(page, "**/me/restaurants");
  await openApp({ account: await api.signInAsOwner() });
  await page.getByRole("tab", { name: t("common.tabs.Profile") }).click();
  await page.getByRole("button", { name: t("dashboard.title") }).click();
  await getButton(page, t("common.retry")).waitFor();
  await capture("dashboard-error");

  await stallRequests(page, "**/me/restaurants");
  await getButton(page, t("common.retry")).click();
  await capture("dashboard-loading");

  await page.unroute("**/me/restaurants");
  // Retry returns when the stalled request times out.
  await getButton(page, t("common.retry")).click();
  await page.getByText(t("dashboard.noRestaurant.title")).waitFor();
  await capture("dashboard-no-restaurant");
});
