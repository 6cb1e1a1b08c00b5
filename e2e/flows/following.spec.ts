import { swipeLeft } from "../support/swipe";
import { expect, test } from "../support/test";

test("a swipe unfollows a restaurant, and Undo follows it again", async ({ api, openApp, page }) => {
  const diner = await api.signIn();
  const restaurant = await (await api.signInAsOwner()).createRestaurant();
  await diner.send("POST", "/follows", { targetType: "restaurant", targetId: restaurant.id });
  await openApp({ account: diner });
  await page.getByRole("button", { name: "Following" }).click();
  await expect(page.getByRole("heading", { name: "Following" })).toBeVisible();
  const row = page.getByRole("button", { name: /^Piceri Vatra/ });

  await swipeLeft(row);
  await page.getByRole("button", { name: "Unfollow Piceri Vatra" }).click();
  await expect.poll(() => diner.send("GET", "/follows")).toMatchObject({ restaurants: [] });
  await page.getByRole("button", { name: "Undo" }).click();

  await expect(row).toBeVisible();
  await expect.poll(() => diner.send("GET", "/follows")).toMatchObject({ restaurants: [{ id: restaurant.id }] });
});
