import { expect, failRequests, stallRequests, test } from "../support/gallery";
import { ORIGIN } from "../support/geography";

test("offer detail and its sheets", async ({ api, capture, context, openApp, page, server, t }) => {
  await server.loadSampleData();
  const { items } = await api.send("GET", `/offers?lat=${ORIGIN.lat}&lng=${ORIGIN.lng}&q=margherita`);
  await openApp({ account: await api.signIn(), path: `/offers/${items[0].id}` });
  await expect(page.getByRole("timer")).toBeVisible();
  await capture("offer-last-minute");

  await context.setOffline(true);
  await capture("offer-offline");
  await context.setOffline(false);

  await page.getByRole("button", { name: t("common.moreActions") }).click();
  await capture("offer-actions");
  await page.getByRole("button", { name: t("report.titles.offer") }).click();
  await page.getByRole("button", { name: t("report.send") }).click();
  await capture("report-reason-missing");
  await failRequests(page, "**/reports");
  await page.getByRole("radio", { name: t("report.reasons.inaccurate") }).click();
  await page.getByRole("button", { name: t("report.send") }).click();
  await capture("report-error");
  await page.unroute("**/reports");
  await page.getByRole("button", { name: t("common.retry") }).click();
  await expect(page.getByText(t("report.sent"))).toBeVisible();
  await capture("report-sent");
});

test("offer detail as the offer changes", async ({ api, capture, openApp, page, t }) => {
  const owner = await api.signInAsOwner();
  const restaurant = await owner.createRestaurant({
    name: "Restorant Piceri Tradicionale Vatra e Gjyshes te Pazari i Ri",
  });
  const title = "Pica familjare me proshutë, kërpudha, ullinj Berati dhe djathë të bardhë, me dy pije freskuese";
  const description = "Nga furra me dru, me brumë të ardhur për dyzet e tetë orë. ".repeat(2);
  const offer = await owner.publishOffer(restaurant, {
    title: { sq: title, en: title },
    description: { sq: description, en: description },
    originalPriceLek: 125_000,
    offerPriceLek: 99_900,
    quantity: 1,
    isDailyDish: true,
  });
  await openApp({ path: `/offers/${offer.id}` });
  await expect(page.getByText(t("offer.phases.active"))).toBeVisible();
  await capture("offer-longest");

  await owner.send("POST", `/offers/${offer.id}/sales`, {});
  await expect(page.getByText(t("offer.phases.soldOut"))).toBeVisible();
  await capture("offer-sold-out");

  await owner.send("POST", `/restaurants/${restaurant.id}/unpublish`);
  await expect(page.getByText(t("offer.unavailable.title"))).toBeVisible();
  await capture("offer-unavailable");
});

test("offer detail from loading to withdrawal", async ({ api, capture, openApp, page, t }) => {
  const owner = await api.signInAsOwner();
  const offer = await owner.publishOffer(await owner.createRestaurant(), { startsAt: api.addMinutesToNow(60) });
  const urlPattern = /\/offers\/[^/]+\?/;
  await stallRequests(page, urlPattern);
  await openApp({ path: `/offers/${offer.id}` });
  await expect(page.getByRole("progressbar")).toBeVisible();
  await capture("offer-loading");

  const retryButton = page.getByRole("button", { name: t("common.retry") });
  await expect(retryButton).toBeVisible();
  await capture("offer-error");

  await page.unroute(urlPattern);
  await retryButton.click();
  await expect(page.getByText(t("offer.phases.upcoming"))).toBeVisible();
  await capture("offer-upcoming");

  await owner.publishOffer({ id: offer.restaurantId }, { title: { sq: "Kalcone", en: "Calzone" } });
  await owner.send("PATCH", `/offers/${offer.id}`, { startsAt: api.addMinutesToNow(-1) });
  await owner.send("POST", `/offers/${offer.id}/withdraw`);
  await expect(page.getByText(t("offer.phases.ended"))).toBeVisible();
  await capture("offer-ended");
});
