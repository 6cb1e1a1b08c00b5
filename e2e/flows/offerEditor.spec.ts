import { pickClockTime } from "../support/dateTimePicker";
import { getButton } from "../support/editors";
import { moveNorth } from "../support/geography";
import { openOnboardedApp, preparePhone } from "../support/phone";
import { expect, test } from "../support/test";

async function listOwnedOffers(owner) {
  const [restaurant] = await owner.send("GET", "/me/restaurants");
  return (await owner.send("GET", `/me/restaurants/${restaurant.id}/offers`)).items;
}

async function startNewOffer(page) {
  await getButton(page, "New offer").click();
  await page.getByLabel("Title, Shqip").fill("Tavë kosi");
  await getButton(page, "Use the same text").click();
  await page.getByLabel("Offer price").fill("490");
}

async function pickTimeWindow(page, t, startTime, endTime) {
  await page.getByRole("button", { name: /^Starts:/ }).click();
  await pickClockTime(page, t, startTime);
  await page.getByRole("button", { name: /^Ends:/ }).click();
  await pickClockTime(page, t, endTime);
}

test(
  "a new owner's first offer is active and appears on a diner's Home with its distance",
  { tag: "@acceptance" },
  async ({ page, browser, server, api, openApp }) => {
    const owner = await api.signInAsOwner();
    await openApp({ account: owner });
    await page.getByRole("button", { name: "Add your restaurant" }).click();
    await page.getByLabel("Name", { exact: true }).fill("Oda e Re");
    await page.getByRole("checkbox", { name: "Traditional" }).click();
    await page.getByLabel("Address").fill("myslym shyri 8");
    await page.getByRole("button", { name: "Rruga Myslym Shyri 8" }).click();
    await getButton(page, "Publish restaurant").click();
    await startNewOffer(page);

    await getButton(page, "Publish").click();

    await expect(page.getByRole("radio", { name: "Active 1" })).toBeChecked();
    expect(await listOwnedOffers(owner)).toMatchObject([{ status: "active" }]);

    const [restaurant] = await owner.send("GET", "/me/restaurants");
    const origin = moveNorth(1.4, restaurant);
    const dinerPage = await browser.newPage({ geolocation: { latitude: origin.lat, longitude: origin.lng } });
    await preparePhone(dinerPage, server);
    await openOnboardedApp(dinerPage, { location: { origin } });
    await expect(dinerPage.getByRole("button", { name: /Tavë kosi/ })).toContainText("1.4 km");
    await dinerPage.close();
  },
);

test(
  "the editor blocks a last-minute offer of 5 hours with a duration error",
  { tag: "@acceptance" },
  async ({ page, api, openApp, t }) => {
    const owner = await api.signInAsOwner();
    await owner.createRestaurant();
    await openApp({ account: owner });
    await startNewOffer(page);
    await page.getByRole("radio", { name: "Last-minute" }).click();
    await pickTimeWindow(page, t, "14:00", "19:00");
    const writeUrls = [];
    page.on("request", (request) => request.method() === "POST" && writeUrls.push(request.url()));

    await getButton(page, "Save draft").click();
    await getButton(page, "Publish").click();

    await expect(page.getByRole("alert")).toContainText("Last-minute offers last 4 hours at most.");
    expect(await listOwnedOffers(owner)).toEqual([]);
    expect(writeUrls).toEqual([]);
  },
);

test("an offer for a menu item is active after four taps and typing the price", async ({ page, api, openApp }) => {
  const owner = await api.signInAsOwner();
  const menuItem = await owner.publishMenuItem(await owner.createRestaurant({ hours: { 2: [["11:00", "23:00"]] } }));
  await openApp({ account: owner });

  await getButton(page, "New offer").click();
  await page.getByRole("button", { name: "Choose a dish from your menu" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Margherita" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await page.keyboard.type("420");
  await getButton(page, "Publish").click();

  await expect(page.getByText("Your offer is live until 23:00.")).toBeVisible();
  expect(await listOwnedOffers(owner)).toMatchObject([
    { status: "active", menuItemId: menuItem.id, discountPercent: 40 },
  ]);
});

test("a copy of a recent offer is active after three taps", async ({ page, api, openApp }) => {
  const owner = await api.signInAsOwner();
  const offer = await owner.publishOffer(await owner.createRestaurant());
  await owner.send("POST", `/offers/${offer.id}/withdraw`);
  await openApp({ account: owner });

  await getButton(page, "New offer").click();
  await page.getByRole("radio", { name: "Pizza Margherita" }).click();
  await getButton(page, "Publish").click();

  await expect(page.getByRole("radio", { name: "Active 1" })).toBeChecked();
  expect(await listOwnedOffers(owner)).toMatchObject([{ status: "active", title: offer.title }, { id: offer.id }]);
});

test("picked times are Tirane times on a phone in another time zone", async ({ page, api, openApp, t }) => {
  const owner = await api.signInAsOwner();
  await owner.createRestaurant();
  await openApp({ account: owner });
  await startNewOffer(page);
  await pickTimeWindow(page, t, "15:00", "00:00");

  await getButton(page, "Publish").click();

  await expect(page.getByRole("radio", { name: "Scheduled 1" })).toBeChecked();
  expect(await listOwnedOffers(owner)).toMatchObject([
    { startsAt: "2027-03-10T14:00:00Z", endsAt: "2027-03-10T23:00:00Z" },
  ]);
});

test("the worker activates a scheduled offer while the dashboard is open", async ({ page, api, openApp, t }) => {
  const owner = await api.signInAsOwner();
  await owner.createRestaurant();
  await openApp({ account: owner });
  await startNewOffer(page);
  await pickTimeWindow(page, t, "15:00", "18:00");
  await getButton(page, "Publish").click();
  await expect(page.getByText("Today, 15:00–18:00")).toBeVisible();
  const [offer] = await listOwnedOffers(owner);

  // The app still holds 15:00, so only the worker's live event can move the offer.
  await owner.send("PATCH", `/offers/${offer.id}`, { startsAt: owner.addMinutesToNow(0.05) });

  await expect(page.getByRole("radio", { name: "Active 1" })).toBeVisible();
  await expect(page.getByText("Nothing scheduled")).toBeVisible();
});
