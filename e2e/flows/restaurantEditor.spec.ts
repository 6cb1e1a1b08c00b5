import { pickClockTime } from "../support/dateTimePicker";
import { getButton } from "../support/editors";
import { choosePhoto } from "../support/photo";
import { expect, test } from "../support/test";

test("an owner creates a restaurant with a photo and hours", async ({ page, api, openApp, t }) => {
  const owner = await api.signInAsOwner();
  await openApp({ account: owner });
  await page.getByRole("button", { name: "Add your restaurant" }).click();

  await getButton(page, "Add a cover photo").click();
  await choosePhoto(page, t);
  await page.getByLabel("Name", { exact: true }).fill("Zgara e Lagjes");
  await page.getByRole("checkbox", { name: "Grill" }).click();
  await page.getByLabel("Address").fill("myslym shyri 8");
  await page.getByRole("button", { name: "Rruga Myslym Shyri 8" }).click();
  await page.getByRole("button", { name: "Add opening hours" }).click();
  await getButton(page, "Closes: 22:00").click();
  await pickClockTime(page, t, "02:00");
  await getButton(page, "Same for all days").click();
  await page.getByRole("switch", { name: "Sunday: open" }).click();
  await page.getByLabel("Phone").fill("069 200 0000");
  await getButton(page, "Publish restaurant").click();

  await expect(page.getByRole("heading", { name: "My restaurants" })).toBeVisible();
  expect(await owner.send("GET", "/me/restaurants")).toMatchObject([
    {
      name: "Zgara e Lagjes",
      status: "live",
      address: "Rruga Myslym Shyri 8, Tiranë",
      lat: 41.3247,
      phone: "+355692000000",
      coverKey: expect.any(String),
      hours: { 0: [["09:00", "02:00"]], 5: [["09:00", "02:00"]], 6: [] },
    },
  ]);
});
