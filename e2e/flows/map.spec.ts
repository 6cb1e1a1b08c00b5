import { moveNorth } from "../support/geography";
import { getMarker, openTab, panMap } from "../support/map";
import { openOnboardedApp, preparePhone } from "../support/phone";
import { expect, test } from "../support/test";

test.describe("without the location permission", () => {
  test.use({ permissions: [] });

  test(
    "a city chosen in onboarding is the origin, and the map has no My location button",
    { tag: "@acceptance" },
    async ({ page, api, t }) => {
      const [durres] = await api.send("GET", "/geocode?q=durres");
      const owner = await api.signInAsOwner();
      await owner.publishOffer(await owner.createRestaurant(moveNorth(0.4, durres)));
      await page.goto("/");
      await page.getByRole("radio", { name: "English" }).click();
      await page.getByRole("button", { name: "Continue" }).click();
      await expect(page.getByText(t("onboarding.locationTitle"))).toBeVisible();
      await page.getByRole("button", { name: "Continue" }).click();

      await page.getByRole("button", { name: /^Durrës/ }).click();

      await expect(page.getByRole("button", { name: "Pizza Margherita" })).toContainText("0.4 km");
      await openTab(page, t, "Map");
      await expect(getMarker(page, "Piceri Vatra")).toBeInViewport();
      await expect(page.getByRole("button", { name: "My location" })).toBeHidden();
    },
  );
});

test("an offer reaches another phone's Home and map when published, and leaves them when withdrawn", async ({
  page,
  browser,
  server,
  api,
  openApp,
  t,
}) => {
  const owner = await api.signInAsOwner();
  await owner.createOffer(await owner.createRestaurant());
  const ownerPage = await browser.newPage();
  await preparePhone(ownerPage, server);
  await openOnboardedApp(ownerPage, { account: owner });
  await ownerPage.getByRole("button", { name: t("dashboard.homeCard.live") }).click();
  await openApp();
  await openTab(page, t, "Map");
  const pin = getMarker(page, "Piceri Vatra");
  const offerCard = page.getByRole("button", { name: "Pizza Margherita" });
  await expect(pin).toHaveText("");

  await ownerPage.getByRole("radio", { name: t("dashboard.states.draft") }).click();
  await ownerPage.getByRole("button", { name: "Edit: Pizza Margherita" }).click();
  await ownerPage.getByRole("button", { name: /^Publish/ }).click();

  await expect(pin).toHaveText("−30%");
  await openTab(page, t, "Home");
  await expect(offerCard).toBeVisible();

  await ownerPage.getByRole("radio", { name: t("dashboard.states.active") }).click();
  await ownerPage.getByRole("button", { name: "More actions: Pizza Margherita" }).click();
  await ownerPage.getByRole("button", { name: t("dashboard.withdraw.action") }).click();
  await ownerPage.getByRole("button", { name: t("dashboard.withdraw.confirm") }).click();

  await expect(offerCard).toBeHidden();
  await openTab(page, t, "Map");
  await expect(pin).toHaveText("");
  await ownerPage.close();
});

test("one pan makes one request, and My location returns to the phone", async ({ page, api, openApp, t }) => {
  const owner = await api.signInAsOwner();
  await owner.createRestaurant(moveNorth(-0.5));
  await owner.createRestaurant({ name: "Oda", ...moveNorth(2.4) });
  await openApp();
  await openTab(page, t, "Map");
  await expect(getMarker(page, "Piceri Vatra")).toBeInViewport();
  const requestUrls = [];
  page.on("request", (request) => requestUrls.push(request.url()));

  await panMap(page, 0, 400);

  await expect(getMarker(page, "Oda")).toBeInViewport();
  expect(requestUrls.filter((url) => url.includes("/map-pins"))).toHaveLength(1);
  await page.getByRole("button", { name: "My location" }).click();
  await expect(getMarker(page, "Piceri Vatra")).toBeInViewport();
});

test("a pin's sheet closes when it is dragged down", async ({ page, api, openApp, t }) => {
  const owner = await api.signInAsOwner();
  await owner.publishOffer(await owner.createRestaurant());
  await openApp();
  await openTab(page, t, "Map");
  await getMarker(page, "Piceri Vatra").click();
  const sheet = page.getByTestId("map-sheet");
  await expect(sheet.getByText("Pizza Margherita")).toBeVisible();
  await expect(sheet).toBeInViewport({ ratio: 0.99 });

  await sheet.hover({ position: { x: 4, y: 4 } });
  await page.mouse.down();
  await page.mouse.move(4, page.viewportSize().height - 60, { steps: 8 });
  await page.mouse.up();

  await expect(sheet).toBeHidden();
});
