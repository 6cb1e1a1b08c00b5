import { getButton } from "../support/editors";
import { expect, test } from "../support/test";

function openDashboard(page) {
  return page.getByRole("button", { name: "Offers and menu" }).click();
}

test("a withdrawn offer leaves Home", async ({ page, api, openApp }) => {
  const owner = await api.signInAsOwner();
  const offer = await owner.publishOffer(await owner.createRestaurant());
  await openApp({ account: owner });
  const offerCard = page.getByRole("button", { name: /Pizza Margherita.*0\.3/ });
  await expect(offerCard).toBeVisible();
  await openDashboard(page);

  await page.getByRole("button", { name: "More actions" }).click();
  await getButton(page, "Withdraw").click();
  await getButton(page, "Withdraw offer").click();

  await expect(page.getByText("Nothing on offer right now")).toBeVisible();
  expect(await owner.send("GET", `/me/offers/${offer.id}`)).toMatchObject({ status: "withdrawn" });
  await getButton(page, "Back").click();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
  await expect(offerCard).toBeHidden();
});

test("selling the last unit ends the offer", async ({ page, api, openApp }) => {
  const owner = await api.signInAsOwner();
  const offer = await owner.publishOffer(await owner.createRestaurant(), { quantity: 3 });
  await openApp({ account: owner });
  await openDashboard(page);

  for (const quantity of [3, 2, 1]) {
    await expect(page.getByText(`${quantity} left`, { exact: true })).toBeVisible();
    await page.getByRole("button", { name: "Sold one" }).click();
  }
  await getButton(page, "Yes, sold out").click();

  await expect(page.getByText("Nothing on offer right now")).toBeVisible();
  expect(await owner.send("GET", `/me/offers/${offer.id}`)).toMatchObject({ status: "expired", quantity: 0 });
});

test("a sold-out offer is active again with its initial quantity after three taps", async ({ page, api, openApp }) => {
  const owner = await api.signInAsOwner();
  const offer = await owner.publishOffer(await owner.createRestaurant(), { quantity: 1 });
  await owner.send("POST", `/offers/${offer.id}/sales`);
  await openApp({ account: owner });

  await openDashboard(page);
  await page.getByRole("radio", { name: "Ended" }).click();
  await page.getByRole("button", { name: "Post again" }).click();

  await page.getByRole("radio", { name: "Active 1" }).click();
  await expect(page.getByText("1 left", { exact: true })).toBeVisible();
});
