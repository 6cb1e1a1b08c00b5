import { expect, failRequests, stallRequests, test } from "../support/gallery";

test.use({ permissions: [] });

test("onboarding with the permission refused", async ({ page, capture, language, t }) => {
  await page.goto("/");
  await page.getByRole("radio", { name: t(`common.languages.${language}`) }).click();
  await capture("onboarding-language");

  await page.getByRole("button", { name: t("common.continue") }).click();
  await expect(page.getByText(t("onboarding.locationTitle"))).toBeVisible();
  await capture("onboarding-location");

  await failRequests(page, /\/geocode/);
  await page.getByRole("button", { name: t("common.continue") }).click();
  await expect(page.getByText(t("common.loadFailed"))).toBeVisible();
  await capture("locality-picker-error");

  await stallRequests(page, /\/geocode/);
  await page.getByRole("button", { name: t("common.retry") }).click();
  await capture("locality-picker-loading");

  await page.unroute(/\/geocode/);
  await page.getByRole("textbox").fill("sh");
  await expect(page.getByText("Shkodër").first()).toBeVisible();
  await capture("locality-picker-results");

  await page.getByRole("textbox").fill("Wxyz");
  await expect(page.getByText(t("location.picker.empty.title"))).toBeVisible();
  await capture("locality-picker-empty");

  await page.getByRole("button", { name: t("location.picker.showMainCities") }).click();
  await expect(page.getByText("Durrës").first()).toBeVisible();
  await capture("locality-picker-cities");

  await page.getByRole("button", { name: t("location.useMyLocation") }).click();
  await expect(page.getByText(t("location.failures.denied"))).toBeVisible();
  await capture("locality-picker-permission-denied");

  await page.context().setOffline(true);
  await page.getByRole("textbox").fill("Berat");
  await expect(page.getByText(t("common.offline.title"))).toBeVisible();
  await capture("locality-picker-offline");
});
