import { getButton, getLanguageInput, openMenuEditor } from "../support/editors";
import { failRequests, stallRequests, test } from "../support/gallery";

const LONG_NAME =
  "Tavë dheu me mish viçi, mëlçi, gjizë, speca të pjekur dhe erëza mali sipas recetës së gjyshes nga Elbasani";

test("menu with drafts", async ({ page, api, server, openApp, t, capture }) => {
  await server.loadSampleData();
  const owner = await api.signIn("owner@example.com");
  const restaurant = (await owner.send("GET", "/me/restaurants")).find(({ name }) => name === "Piceri Vatra");
  await owner.createMenuItem(restaurant, { name: { sq: "Perime në zgarë", en: "" }, priceLek: 400 });
  await owner.createMenuItem(restaurant, { name: { sq: "Pica me ton", en: "Tuna pizza" }, translatedAuto: true });
  await openApp({ account: owner });
  await page.getByRole("button", { name: t("dashboard.homeCard.live") }).click();
  await page.getByRole("button", { name: t("dashboard.restaurant.switch", { name: "" }) }).click();
  await page.getByRole("radio", { name: restaurant.name }).click();
  await getButton(page, t("dashboard.quickActions.menu")).click();
  await getButton(page, t("menuEditor.scan")).waitFor();
  await capture("menu-editor");

  await getButton(page, t("menuEditor.reorder.title")).click();
  await page
    .getByRole("button", { name: t("menuEditor.reorder.moveDown", { name: "" }) })
    .first()
    .click();
  await capture("menu-editor-reorder-items");
  await page.getByRole("radio", { name: t("menuEditor.reorder.sections") }).click();
  await capture("menu-editor-reorder-sections");
  await page
    .getByRole("button", { name: t("common.moreActions") })
    .last()
    .click();
  await capture("menu-editor-reorder-actions");
  await getButton(page, t("menuEditor.reorder.moveToTop")).click();
  await getButton(page, t("menuEditor.reorder.save")).click();

  const translateButton = getButton(page, t("menuEditor.translation.start", { total: 1 }));
  await failRequests(page, "**/menu/translate", "model_busy");
  await translateButton.click();
  await capture("menu-editor-ai-consent");
  await getButton(page, t("form.aiConsent.allow")).click();
  await page.getByText(t("errors.request.model_busy")).waitFor();
  await capture("menu-editor-translation-failed");
  await stallRequests(page, "**/menu/translate");
  await translateButton.click();
  await capture("menu-editor-translating");

  await page.getByRole("button", { name: "Margarita" }).first().click();
  await getLanguageInput(page, t, t("menuEditor.item.name"), "sq").fill("Margarita e madhe");
  await capture("menu-item-editor");
  await getButton(page, t("menuEditor.item.delete")).click();
  await capture("menu-item-editor-delete-confirmation");
});

test("first menu", async ({ page, api, openApp, t, capture }) => {
  const owner = await api.signInAsOwner();
  await owner.createRestaurant();
  await openApp({ account: owner });
  await openMenuEditor(page, t);
  await page.getByText(t("menuEditor.empty.title")).waitFor();
  await capture("menu-editor-empty");

  await getButton(page, t("menuEditor.addItem")).click();
  await capture("menu-item-editor-new");
  await page.getByRole("button", { name: `${t("menuEditor.section.label")}:` }).click();
  await capture("menu-item-editor-section-picker");
  await getButton(page, t("menuEditor.addSection")).click();
  await capture("menu-editor-new-section");
  await getLanguageInput(page, t, t("menuEditor.section.name"), "sq").fill(
    "Gatime tradicionale të Shqipërisë së Mesme",
  );
  await getButton(page, t("common.save")).click();

  await getLanguageInput(page, t, t("menuEditor.item.name"), "sq").fill(LONG_NAME);
  await page.getByLabel(t("menuEditor.item.price")).fill("4.5€");
  await getButton(page, t("menuEditor.item.publish")).click();
  await capture("menu-item-editor-field-errors");

  await page.getByLabel(t("menuEditor.item.price")).fill("1.000.000");
  await getButton(page, t("menuEditor.item.saveDraft")).click();
  await getButton(page, t("menuEditor.scan")).waitFor();
  await capture("menu-editor-longest");

  await page.getByRole("button", { name: t("menuEditor.section.edit", { section: "Gatime tradicionale" }) }).click();
  await capture("menu-editor-edit-section");
  await getButton(page, t("menuEditor.section.delete")).click();
  await capture("menu-editor-delete-section-confirmation");
  await getButton(page, t("common.cancel")).click();

  await page.context().setOffline(true);
  await capture("menu-editor-offline");
});

test("menu loading and error", async ({ page, api, openApp, t, capture }) => {
  const owner = await api.signInAsOwner();
  await owner.createRestaurant();
  await failRequests(page, "**/menu");
  await openApp({ account: owner });
  await openMenuEditor(page, t);
  await capture("menu-editor-error");

  await stallRequests(page, "**/menu");
  await getButton(page, t("common.retry")).click();
  await capture("menu-editor-loading");
});
