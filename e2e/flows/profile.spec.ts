import { completeSignIn, requestCode } from "../support/signIn";
import { expect, test } from "../support/test";

const DARK_THEME_TEXT_COLOR = "rgb(241, 245, 244)";

async function selectOption(page, settingName, optionName) {
  await page.getByRole("button", { name: settingName }).click();
  await page.getByRole("radio", { name: optionName }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

test(
  "the dark theme and English apply at once and persist after a restart",
  { tag: "@acceptance" },
  async ({ page, openApp }) => {
    await openApp({ language: "sq" });
    await page.getByRole("tab", { name: "Profili" }).click();

    await selectOption(page, "Pamja", "E errët");
    await selectOption(page, "Gjuha", "English");

    await expect(page.getByRole("heading", { name: "Profile" })).toHaveCSS("color", DARK_THEME_TEXT_COLOR);
    await page.getByRole("tab", { name: "Home" }).click();
    const homeHeading = page.getByRole("heading", { name: "No offers nearby" });
    await expect(homeHeading).toHaveCSS("color", DARK_THEME_TEXT_COLOR);
    await page.goto("/");
    await expect(homeHeading).toHaveCSS("color", DARK_THEME_TEXT_COLOR);
  },
);

test("a guest signs in by email and becomes an owner", async ({ page, api, openApp, t }) => {
  await openApp();
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Run a restaurant?" }).click();
  await page.getByRole("checkbox", { name: "I accept the terms of use" }).click();
  await page.getByRole("button", { name: "Sign in and get started" }).click();

  await completeSignIn({ page, api, t }, "owner@example.com");

  await expect(page.getByRole("heading", { name: t("dashboard.noRestaurant.title") })).toBeVisible();
  const owner = await api.signIn("owner@example.com");
  expect(await owner.send("GET", "/me")).toMatchObject({ role: "owner", hasAcceptedTerms: true });
});

test("a new phone opens the same account from unnormalized input and keeps its radius", async ({
  page,
  api,
  openApp,
  t,
}) => {
  const account = await api.signIn("owner@example.com");
  await account.send("PATCH", "/me", { notifyRadiusKm: 25, language: "sq" });
  await openApp();
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Sign in" }).click();
  const codeInput = await requestCode(page, t, " Owner@Example.COM ");
  const code = await api.readEmailedCode("owner@example.com");

  await codeInput.fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole("button", { name: "Alert radius" })).toContainText("25 km");
  await expect
    .poll(() => account.send("GET", "/me"))
    .toMatchObject({ notifyRadiusKm: 25, language: "en", lastLat: 41.32, lastLng: 19.817 });
});

test("a sign-out made offline revokes the refresh token on reconnection", async ({ page, context, api, openApp }) => {
  const account = await api.signIn();
  await openApp({ account });
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await context.setOffline(true);
  await page.getByRole("button", { name: "Yes, sign out" }).click();
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();

  await context.setOffline(false);

  const { refreshToken } = account.tokens;
  await expect(() => expect(api.send("POST", "/auth/refresh", { refreshToken })).rejects.toThrow("401")).toPass();
});

test("deleting an owner's account signs out and removes their offer from Home", async ({ page, api, openApp }) => {
  const owner = await api.signInAsOwner();
  await owner.publishOffer(await owner.createRestaurant());
  await openApp({ account: owner });
  await expect(page.getByText("Pizza Margherita")).toBeVisible();
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Delete account" }).click();
  await expect(page.getByText("Your restaurants")).toBeVisible();
  await page.getByRole("button", { name: "Delete account" }).click();

  await page.getByRole("button", { name: "Delete for good" }).click();

  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await expect(owner.send("GET", "/me")).rejects.toThrow("401");
  await page.getByRole("tab", { name: "Home" }).click();
  await expect(page.getByRole("heading", { name: "No offers nearby" })).toBeVisible();
});
