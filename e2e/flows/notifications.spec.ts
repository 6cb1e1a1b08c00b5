import { moveNorth } from "../support/geography";
import { expect, test } from "../support/test";

test(
  "a follower of Pizza gets a push for an offer 3 km away, and tapping it opens the offer",
  { tag: "@acceptance" },
  async ({ api, openApp, page }) => {
    const diner = await api.signIn();
    const owner = await api.signInAsOwner();
    const restaurant = await owner.createRestaurant(moveNorth(3));
    await openApp({ account: diner });
    await page.getByRole("button", { name: "Following" }).click();
    await page.getByRole("button", { name: "Follow Pizza" }).click();
    await page.getByRole("button", { name: "Continue" }).click();
    await expect
      .poll(() => diner.send("GET", "/me"))
      .toMatchObject({ notifyRadiusKm: 5, pushToken: expect.any(String), lastLat: expect.any(Number) });

    const offer = await owner.publishOffer(restaurant);
    await page.getByTestId("push-banner").getByText("Pizza Margherita, 30% off").click();

    await expect(page).toHaveURL(`/offers/${offer.id}`);
    await expect(page.getByRole("heading", { name: "Pizza Margherita" })).toBeVisible();
  },
);
