import { moveNorth } from "../support/geography";
import { expect, test } from "../support/test";

function getButton(page, name) {
  return page.getByRole("button", { name });
}

// A phone has the app installed, so only the API is cut off: the browser must still download the page.
async function restartOffline(page, server) {
  await page.route(`${server.url}/**`, (route) => route.abort("internetdisconnected"));
  await page.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false }));
  await page.goto("/");
}

async function publishNumberedOffers(owner, restaurant, count) {
  for (let number = 1; number <= count; number++) {
    await owner.publishOffer(restaurant, { title: { sq: `Gatimi ${number}`, en: `Dish ${number}` } });
  }
}

test(
  "a fresh install with location allowed shows no offers and no demo data",
  { tag: "@acceptance" },
  async ({ page, t }) => {
    await page.goto("/");
    await getButton(page, t("common.continue")).click();
    await page.getByText(t("onboarding.locationTitle")).waitFor();

    await getButton(page, t("common.continue")).click();

    await expect(page.getByRole("heading", { name: "No offers nearby" })).toBeVisible();
    await expect(page.getByRole("heading")).toHaveCount(1);
  },
);

test(
  "an offer reduced from 1000 to 700 shows −30% on its card",
  { tag: "@acceptance" },
  async ({ page, api, openApp }) => {
    const owner = await api.signInAsOwner();
    await owner.publishOffer(await owner.createRestaurant(), { originalPriceLek: 1000, offerPriceLek: 700 });

    await openApp();

    await expect(getButton(page, "Pizza Margherita")).toContainText("−30%");
  },
);

test(
  "an offline start shows the cached offers under the banner, with Follow disabled",
  { tag: "@acceptance" },
  async ({ page, context, api, server, openApp, t }) => {
    const owner = await api.signInAsOwner();
    await owner.publishOffer(await owner.createRestaurant());
    const followButton = page.getByRole("button", { name: t("following.follow"), exact: true });
    await openApp();
    await getButton(page, "Pizza Margherita").click();
    await getButton(page, /^Piceri Vatra/).click();
    await expect(followButton).toBeEnabled();
    await page.waitForFunction(() => localStorage.getItem("pjata.queries")?.includes('"discovery","restaurant"'));
    const { lat, lng } = moveNorth(2);
    await context.setGeolocation({ latitude: lat, longitude: lng });

    await restartOffline(page, server);

    await expect(page.getByRole("alert")).toContainText(/You’re offline\. Showing offers from 12:\d\d/);
    await getButton(page, "Pizza Margherita").click();
    await getButton(page, /^Piceri Vatra/).click();
    await expect(followButton).toBeDisabled();
  },
);

test("a live offer above the viewport is marked New and moves no visible card", async ({ page, api, openApp, t }) => {
  const owner = await api.signInAsOwner();
  const nearestRestaurant = await owner.createRestaurant(moveNorth(0.1));
  await publishNumberedOffers(owner, await owner.createRestaurant(), 12);
  await openApp();
  await page.getByText(t("home.nearbyOffers")).hover();
  await page.mouse.wheel(0, 800);
  const visibleCard = getButton(page, t("home.allRestaurants.title"));
  await expect(visibleCard).toBeInViewport();
  await visibleCard.hover();
  const expectedBox = await visibleCard.boundingBox();

  await owner.publishOffer(nearestRestaurant);

  await page.waitForFunction(() => localStorage.getItem("pjata.queries")?.includes("Pizza Margherita"));
  expect(await visibleCard.boundingBox()).toEqual(expectedBox);
  await page.getByRole("tab", { name: t("common.tabs.Home") }).click();
  await expect(getButton(page, "Pizza Margherita")).toContainText(t("common.new"));
});

test("scrolling reaches each of 45 offers at one coordinate", async ({ page, api, openApp, t }) => {
  const owner = await api.signInAsOwner();
  await publishNumberedOffers(owner, await owner.createRestaurant(), 45);
  await openApp();
  await page.getByText(t("home.nearbyOffers")).hover();
  const seenTitles = new Set();

  await expect(async () => {
    for (const title of await page.getByText(/^Dish \d+$/).allTextContents()) seenTitles.add(title);
    await page.mouse.wheel(0, 500);
    expect(seenTitles.size).toBe(45);
  }).toPass({ intervals: [200] });
});

test("clearing the category in the compact header returns to the top of the cached feed", async ({
  page,
  api,
  openApp,
  t,
}) => {
  const owner = await api.signInAsOwner();
  await publishNumberedOffers(owner, await owner.createRestaurant(), 12);
  const pizzaPills = page.getByRole("checkbox", { name: "Pizza" });
  await openApp();
  await page.getByText(t("home.nearbyOffers")).waitFor();
  await pizzaPills.click();
  await page.getByText(t("home.nearbyOffers")).hover();
  await page.mouse.wheel(0, 400);
  await expect(pizzaPills).toHaveCount(2);

  await pizzaPills.last().click();

  await expect(page.getByText(t("home.greetings.lunch"))).toBeInViewport();
  await expect(pizzaPills).toHaveCount(1);
});
