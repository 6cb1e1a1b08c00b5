import { pickClockTime } from "../support/dateTimePicker";
import { getButton, pressDashboardButton } from "../support/editors";
import { failRequests, stallRequests, test } from "../support/gallery";
import { choosePhoto } from "../support/photo";

test("new restaurant", async ({ page, api, openApp, t, capture }) => {
  await openApp({ account: await api.signInAsOwner() });
  await page.getByRole("button", { name: t("dashboard.homeCard.missing") }).click();
  await capture("restaurant-editor-new");

  await getButton(page, t("restaurantEditor.create")).click();
  await capture("restaurant-editor-field-errors");

  await page.getByLabel(t("restaurantEditor.name"), { exact: true }).fill("Zgara e Lagjes");
  await page.getByRole("checkbox").first().click();
  await page.getByLabel(t("restaurantEditor.address.label")).fill("Rruga e D");
  await page.getByRole("button", { name: "Rruga e Dibrës" }).waitFor();
  await capture("restaurant-editor-address-search");

  await getButton(page, t("restaurantEditor.pin.set")).click();
  await getButton(page, t("restaurantEditor.pin.useDevicePosition")).click();
  await page.getByText("Rruga Pjetër Bogdani").waitFor();
  await capture("restaurant-editor-pin-picker");
  await getButton(page, t("restaurantEditor.pin.confirm")).click();

  await getButton(page, t("form.cover.add")).click();
  await capture("restaurant-editor-photo-sheet");
  await failRequests(page, "**/media");
  await choosePhoto(page, t);
  await getButton(page, t("common.retry")).waitFor();
  await capture("restaurant-editor-upload-failed");
  await stallRequests(page, "**/media");
  await getButton(page, t("common.retry")).click();
  await capture("restaurant-editor-uploading");
  await getButton(page, t("form.photo.remove")).click();

  await page.getByRole("button", { name: t("restaurantEditor.hours.add") }).click();
  await page.getByRole("checkbox", { name: t("restaurantEditor.hours.addShift") }).click();
  await getButton(page, `${t("restaurantEditor.hours.closes")}: 16:00`).click();
  await pickClockTime(page, t, "02:00");
  await getButton(page, t("restaurantEditor.create")).click();
  await page.getByText(t("errors.field.hours_overlap")).waitFor();
  await capture("restaurant-editor-shifts-overlap");
});

test("existing restaurant", async ({ page, api, server, openApp, t, capture }) => {
  await server.loadSampleData();
  await openApp({ account: await api.signIn("owner@example.com") });
  await pressDashboardButton(page, t, t("dashboard.restaurant.edit"));
  await capture("restaurant-editor");

  await page.getByLabel(t("restaurantEditor.address.label")).fill("Pas shkollës së vjetër");
  await page.getByText(t("restaurantEditor.address.noMatch")).waitFor();
  await capture("restaurant-editor-address-unmatched");

  await page.getByRole("switch", { name: t("restaurantEditor.visibility.label") }).click();
  await capture("restaurant-editor-unpublish-confirmation");
  await getButton(page, t("restaurantEditor.visibility.unpublish")).click();
  await page.getByText(t("restaurantEditor.visibility.draft")).waitFor();
  await page.getByText(t("restaurantEditor.visibility.unpublished")).waitFor({ state: "detached" });
  await capture("restaurant-editor-unpublished");

  await page.context().setOffline(true);
  await capture("restaurant-editor-offline");
});

test("restaurant editor loading and error", async ({ page, api, openApp, t, capture }) => {
  await failRequests(page, "**/categories");
  await openApp({ account: await api.signInAsOwner() });
  await page.getByRole("button", { name: t("dashboard.homeCard.missing") }).click();
  await capture("restaurant-editor-error");

  await stallRequests(page, "**/categories");
  await getButton(page, t("common.retry")).click();
  await capture("restaurant-editor-loading");
});
