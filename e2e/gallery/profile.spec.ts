import { expect, failRequests, stallRequests, test } from "../support/gallery";
import { requestCode } from "../support/signIn";

const LONGEST_EMAIL = "restorant.tradicional.oda.e.gjyshes.korce@rezervime.example.com";
const USER_URL = /\/me$/;

function clickButton(page, name) {
  return page.getByRole("button", { name }).click();
}

function openProfile(page, t) {
  return page.getByRole("tab", { name: t("common.tabs.Profile") }).click();
}

async function closeSheet(page) {
  await page.mouse.click(8, 30);
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("profile and sign-in as a guest", async ({ page, context, openApp, capture, t }) => {
  await openApp();
  await openProfile(page, t);
  await capture("profile-guest");

  await clickButton(page, t("profile.becomeOwner.title"));
  await clickButton(page, t("profile.becomeOwner.submitAsGuest"));
  await capture("become-owner-invalid");
  await page.getByRole("checkbox").click();
  await capture("become-owner");
  await clickButton(page, t("profile.becomeOwner.submitAsGuest"));

  await capture("sign-in-email");
  await page.getByRole("textbox").fill("diner@example");
  await clickButton(page, t("auth.email.submit"));
  await expect(page.getByText(t("errors.field.invalid_email"))).toBeVisible();
  await capture("sign-in-email-invalid");

  const codeInput = await requestCode(page, t, "diner@example.com");
  await codeInput.fill("481");
  await capture("sign-in-code");
  await clickButton(page, t("auth.code.changeEmail"));
  await context.setOffline(true);
  await capture("sign-in-email-offline");
  await context.setOffline(false);

  await failRequests(page, /\/auth\/codes$/, "rate_limited", 429);
  await page.getByRole("textbox").fill(LONGEST_EMAIL);
  await clickButton(page, t("auth.email.submit"));
  await capture("sign-in-email-rate-limited");
  await clickButton(page, t("auth.email.enterExistingCode"));
  await codeInput.fill("481516");
  await expect(page.getByText(t("errors.field.code_expired"))).toBeVisible();
  await capture("sign-in-code-expired");
  await failRequests(page, /\/auth\/tokens$/);
  await codeInput.fill("481516");
  await capture("sign-in-code-error");
  await stallRequests(page, /\/auth\/tokens$/);
  await clickButton(page, t("common.retry"));
  await capture("sign-in-code-loading");
});

test("profile and its sheets as a diner", async ({ page, api, openApp, capture, t }) => {
  await page.addInitScript(() => localStorage.setItem("pjata.pushPermission", "granted"));
  const account = await api.signIn("diner@example.com");
  await account.send("POST", "/follows", { targetType: "category", targetId: await api.getCategoryId("pizza") });
  await openApp({ account });
  await openProfile(page, t);
  await expect(page.getByText("diner@example.com")).toBeVisible();
  await capture("profile-diner");

  const sheetLabels = {
    radius: t("profile.notifications.radius"),
    language: t("profile.preferences.language"),
    theme: t("profile.preferences.theme"),
    credits: t("profile.credits.title"),
    "ai-consent": t("profile.account.aiConsent"),
    "sign-out": t("profile.signOut.action"),
  };
  for (const [name, label] of Object.entries(sheetLabels)) {
    await clickButton(page, label);
    await capture(`profile-sheet-${name}`);
    await closeSheet(page);
  }
  await page.getByText(/^Pjata \d/).scrollIntoViewIfNeeded();
  await capture("profile-scrolled");
});

test("profile and account deletion as an owner", async ({ page, context, api, openApp, capture, t }) => {
  await page.addInitScript(() => localStorage.setItem("pjata.pushPermission", "denied"));
  await openApp({
    account: await api.signInAsOwner(LONGEST_EMAIL),
    location: { locationSource: "locality", localityName: "Gjirokastër" },
  });
  await openProfile(page, t);
  await expect(page.getByText(LONGEST_EMAIL)).toBeVisible();
  await capture("profile-owner-permission-denied");

  await context.setOffline(true);
  await clickButton(page, t("profile.signOut.action"));
  await capture("profile-sheet-sign-out-offline");
  await closeSheet(page);
  await context.setOffline(false);

  await clickButton(page, t("profile.deleteAccount.action"));
  await capture("delete-account");
  await clickButton(page, t("profile.deleteAccount.action"));
  await capture("delete-account-confirmation");
});

test("profile without the account's data", async ({ page, context, api, openApp, capture, t }) => {
  await failRequests(page, USER_URL);
  await openApp({ account: await api.signIn() });
  await openProfile(page, t);
  await expect(page.getByText(t("profile.loadFailed"))).toBeVisible();
  await capture("profile-error");
  await stallRequests(page, USER_URL);
  await clickButton(page, t("profile.loadFailed"));
  await capture("profile-loading");
  await context.setOffline(true);
  await capture("profile-offline");
});

test("crash screen after a malformed response", async ({ page, openApp, capture, t }) => {
  // React logs the error that the boundary catches, which would fail the test.
  await page.addInitScript(() => (console.error = () => {}));
  await page.route(/\/categories$/, (route) => route.fulfill({ json: [{ id: "1", slug: "pizza", name: null }] }));
  await openApp();
  await expect(page.getByText(t("common.crash.title"))).toBeVisible();
  await capture("crash");
});

test("an expired session", async ({ page, api, openApp, capture, t }) => {
  await failRequests(page, /\/(me|auth\/refresh)$/, "unauthenticated", 401);
  await openApp({ account: await api.signIn("diner@example.com") });
  await expect(page.getByText(t("auth.sessionExpired.message"))).toBeVisible();
  await capture("sign-in-session-expired");
});
