import { pickClockTime } from "../support/dateTimePicker";
import { getButton } from "../support/editors";
import { failRequests, stallRequests, test } from "../support/gallery";

test("offer editor for a menu item", async ({ page, server, api, openApp, capture, t }) => {
  test.slow();
  await server.loadSampleData();
  await openApp({ account: await api.signIn("owner@example.com") });
  await getButton(page, t("dashboard.newOffer")).click();
  await page
    .getByRole("radiogroup", { name: t("offerEditor.templates") })
    .getByRole("radio")
    .first()
    .waitFor();
  await capture("offer-editor-new");

  await page.getByRole("button", { name: t("offerEditor.menuItem.choose") }).click();
  await capture("offer-editor-menu-picker");
  await page.getByLabel(t("offerEditor.menuItem.search")).fill("sushi");
  await capture("offer-editor-menu-picker-empty");
  await page.getByLabel(t("offerEditor.menuItem.search")).clear();
  await page.getByRole("dialog").getByRole("button").first().click();
  await page.getByLabel(t("offerEditor.offerPrice")).fill("420");
  await page.getByRole("radio", { name: t("common.offerTypes.last_minute") }).click();
  await capture("offer-editor-filled");

  await page.getByLabel(t("offerEditor.quantity.label"), { exact: true }).fill("6");
  await getButton(page, t("offerEditor.preview.action")).click();
  await capture("offer-editor-preview");
  await getButton(page, t("common.done")).click();

  await page.getByRole("button", { name: `${t("offerEditor.schedule.ends")}:` }).click();
  await pickClockTime(page, t, "23:30");
  await capture("offer-editor-duration-error");
  await page.getByRole("button", { name: `${t("offerEditor.schedule.starts")}:` }).click();
  await capture("offer-editor-time-picker");
  await pickClockTime(page, t, "21:00");
  await page.getByRole("switch", { name: t("common.dailyDish") }).click();
  await getButton(page, t("form.photo.add")).scrollIntoViewIfNeeded();
  await capture("offer-editor-after-closing");

  await page.getByLabel(t("offerEditor.offerPrice")).fill("42");
  await getButton(page, t("offerEditor.publish")).click();
  await capture("offer-editor-large-discount");
});

test("offer editor states", async ({ page, api, openApp, capture, t }) => {
  const owner = await api.signInAsOwner();
  await owner.publishOffer(await owner.createRestaurant(), { quantity: 4 });
  await openApp({ account: owner });
  await getButton(page, t("dashboard.newOffer")).click();
  await getButton(page, t("offerEditor.preview.action")).click();
  await capture("offer-editor-preview-empty");
  await getButton(page, t("common.done")).click();
  await getButton(page, t("offerEditor.publish")).click();
  await capture("offer-editor-field-errors");
  await getButton(page, t("common.close")).click();

  await page.getByRole("button", { name: t("dashboard.homeCard.live") }).click();
  const editButton = page.getByRole("button", { name: `${t("common.edit")}:` });
  await editButton.click();
  await getButton(page, t("offerEditor.saveChanges")).waitFor();
  await capture("offer-editor-edit");
  await page.context().setOffline(true);
  await capture("offer-editor-offline");
  await page.context().setOffline(false);
  await getButton(page, t("common.close")).click();

  await failRequests(page, "**/me/offers/*");
  await editButton.click();
  await getButton(page, t("common.retry")).waitFor();
  await capture("offer-editor-error");
  await stallRequests(page, "**/me/offers/*");
  await getButton(page, t("common.retry")).click();
  await capture("offer-editor-loading");
});
