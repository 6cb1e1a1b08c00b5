import { expect, stallRequests, test } from "../support/gallery";
import { ORIGIN } from "../support/geography";
import { swipeLeft } from "../support/swipe";

async function openFromHome(page, title) {
  await page.getByRole("button", { name: title }).click();
  await expect(page.getByRole("heading", { name: title, exact: true })).toBeVisible();
}

test("following and notifications with content", async ({ api, capture, context, openApp, page, server, t }) => {
  await server.loadSampleData();
  const diner = await api.signIn();
  await diner.send("PATCH", "/me", { lastLat: ORIGIN.lat, lastLng: ORIGIN.lng });
  const { items } = await api.send("GET", `/restaurants?lat=${ORIGIN.lat}&lng=${ORIGIN.lng}&limit=3`);
  for (const { id } of items) await diner.send("POST", "/follows", { targetType: "restaurant", targetId: id });
  const owner = await api.signInAsOwner();
  const offers = [];
  for (const [slug, name, title] of [
    ["byrek", "Byrektore Drita", { sq: "Byrek me spinaq", en: "Spinach byrek" }],
    [
      "pizza",
      "Furra e Vjetër te Pazari i Ri",
      { sq: "Pica familjare me proshutë dhe kërpudha", en: "Family pizza with ham and mushrooms" },
    ],
    ["pizza", "Piceri Era", { sq: "Pica Margarita", en: "Pizza Margherita" }],
  ]) {
    const categoryId = await api.getCategoryId(slug);
    await diner.send("POST", "/follows", { targetType: "category", targetId: categoryId });
    offers.push(await owner.publishOffer(await owner.createRestaurant({ name, categoryIds: [categoryId] }), { title }));
  }
  const listNotifications = async () => (await diner.send("GET", "/notifications")).items;
  await expect.poll(async () => (await listNotifications()).length).toBeGreaterThanOrEqual(offers.length);
  await diner.send("POST", `/notifications/${(await listNotifications()).at(-1).id}/read`);
  await owner.send("POST", `/offers/${offers[0].id}/withdraw`);
  await page.addInitScript(() => localStorage.setItem("pjata.pushPermission", "granted"));
  // Keeps push banners out of the pictures.
  await page.route("**/dev/pushes?*", (route) => route.fulfill({ json: [] }));
  await openApp({ account: diner });

  await openFromHome(page, t("notifications.title"));
  await capture("notifications-default");
  await page.getByRole("button", { name: t("common.back") }).click();
  await openFromHome(page, t("following.title"));
  await capture("following-default");
  await swipeLeft(page.getByRole("button", { name: new RegExp(`^${items[1].name}`) }));
  await capture("following-swipe");
  await page.getByRole("button", { name: t("following.unfollowName", { name: items[1].name }) }).click();
  await capture("following-undo");

  await page.evaluate(() => localStorage.setItem("pjata.pushPermission", "denied"));
  await page.evaluate(() => {
    for (const value of ["hidden", "visible"]) {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }
  });
  await expect(page.getByText(t("notifications.disabled.denied"))).toBeVisible();
  await context.setOffline(true);
  await capture("following-offline-permission-denied");
  await page.getByRole("button", { name: t("common.back") }).click();
  await openFromHome(page, t("notifications.title"));
  await capture("notifications-offline-permission-denied");
});

for (const state of ["guest", "empty"]) {
  test(`following and notifications in the ${state} state`, async ({ api, capture, openApp, page, t }) => {
    await openApp({ account: state === "guest" ? null : await api.signIn() });
    for (const screenName of ["following", "notifications"]) {
      await openFromHome(page, t(`${screenName}.title`));
      await expect(page.getByText(t(`${screenName}.${state}.title`))).toBeVisible();
      await capture(`${screenName}-${state}`);
      await page.getByRole("button", { name: t("common.back") }).click();
    }
  });
}

test("following and notifications while loading and after a timeout", async ({ api, capture, openApp, page, t }) => {
  await stallRequests(page, /\/(follows|notifications)/);
  await openApp({ account: await api.signIn() });
  for (const screenName of ["following", "notifications"]) {
    await openFromHome(page, t(`${screenName}.title`));
    await capture(`${screenName}-loading`);
    await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
    await capture(`${screenName}-error`);
    await page.getByRole("button", { name: t("common.back") }).click();
  }
});
