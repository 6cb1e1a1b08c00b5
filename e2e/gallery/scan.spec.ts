import { getButton, pressDashboardButton } from "../support/editors";
import { stallRequests, test } from "../support/gallery";
import { choosePhoto } from "../support/photo";

const LONG_NAME = "Tavë dheu me mish viçi, mëlçi, gjizë dhe speca të pjekur sipas recetës së gjyshes";
const ITEMS = [
  { section: "Gatime tradicionale", name: "Tavë kosi", priceLek: 650 },
  { section: "Gatime tradicionale", name: "Fërgesë Tirane", priceLek: 450 },
  { section: "Gatime tradicionale", name: "Speca të mbushur", priceLek: 400 },
  { section: "Gatime tradicionale", name: "Mish qengji në hell", priceLek: null },
  { section: "Ëmbëlsira", name: "Trileçe", priceLek: 250 },
  { section: "Ëmbëlsira", name: "Bakllava", priceLek: 180, isDuplicate: true },
  { section: "Ëmbëlsira", name: "Sheqerpare", priceLek: 150 },
];
const LONGEST_ITEMS = [
  { section: "Gatime tradicionale të Shqipërisë së Mesme", name: LONG_NAME, description: LONG_NAME, priceLek: 12500 },
  ...Array.from({ length: 99 }, (_, index) => ({ section: "", name: `Pica ${index + 1}`, priceLek: 500 })),
];

/** Answers the upload and every poll with one scan. */
function mockScan(page, { state = "ready", error = null, items = [] }) {
  const rows = items.map((item, index) => ({ id: `item-${index}`, description: "", isDuplicate: false, ...item }));
  return page.route(/\/scans(\/scan-1)?$/, (route) =>
    route.fulfill({ json: { id: "scan-1", state, error, items: rows } }),
  );
}

async function openMenuScan({ page, api, openApp, t }) {
  const owner = await api.signInAsOwner();
  await owner.createRestaurant();
  await owner.send("PATCH", "/me", { hasAiConsent: true });
  await openApp({ account: owner });
  await pressDashboardButton(page, t, t("dashboard.quickActions.scan"));
}

test("scan progress and failures", async ({ page, api, openApp, t, capture }) => {
  await openMenuScan({ page, api, openApp, t });
  await capture("scan-start");

  await stallRequests(page, "**/scans");
  await choosePhoto(page, t);
  await page.getByText(t("form.photo.uploading")).waitFor();
  await capture("scan-uploading");
  await getButton(page, t("common.cancel")).click();

  await mockScan(page, { state: "processing" });
  await choosePhoto(page, t);
  await page.getByText(t("scan.processing.title")).waitFor();
  await capture("scan-processing");

  await mockScan(page, { state: "failed", error: "scanner_failed" });
  await getButton(page, t("common.retry")).waitFor();
  await capture("scan-failed");
  await getButton(page, t("scan.failure.changePhoto")).click();

  await mockScan(page, { state: "failed", error: "no_menu_found" });
  await choosePhoto(page, t);
  await page.getByText(t("scan.failure.noMenuTitle")).waitFor();
  await capture("scan-no-menu");
  await getButton(page, t("scan.failure.changePhoto")).click();

  await page.context().setOffline(true);
  await capture("scan-offline");
});

test("scan review", async ({ page, api, openApp, t, capture }) => {
  await openMenuScan({ page, api, openApp, t });
  await mockScan(page, { items: LONGEST_ITEMS });
  await choosePhoto(page, t);
  await page.getByText(t("scan.review.title")).waitFor();
  await capture("scan-review-longest");

  await page.getByLabel(t("scan.review.price", { name: "Pica 90" })).fill("4.5€");
  await page.getByLabel(t("scan.review.name", { name: "Pica 92" })).fill("");
  await page.getByRole("checkbox").first().click();
  await getButton(page, t("scan.review.save", { count: 99 })).click();
  await capture("scan-review-field-errors");

  await getButton(page, t("scan.review.rescan")).click();
  await capture("scan-review-discard-confirmation");
  await getButton(page, t("common.discard.confirm")).click();
  await mockScan(page, { items: ITEMS });
  await choosePhoto(page, t);
  await page.getByText(t("scan.review.title")).waitFor();
  await capture("scan-review");
});
