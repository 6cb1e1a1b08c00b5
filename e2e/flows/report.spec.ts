import { expect, test } from "../support/test";

const ADMIN_EMAIL = "admin@example.com";
const NOTE = "They charged the full price";

async function signInToBackOffice(adminPage, server, api) {
  await adminPage.goto(`${server.url}/admin/sign-in?lang=en`);
  await adminPage.getByLabel("Email").fill(ADMIN_EMAIL);
  await adminPage.getByRole("button", { name: "Send code" }).click();
  await expect.poll(() => api.send("GET", `/dev/emails?to=${ADMIN_EMAIL}`)).not.toEqual([]);
  await adminPage.getByLabel("6-digit code").fill(await api.readEmailedCode(ADMIN_EMAIL));
  await adminPage.getByRole("button", { name: "Sign in" }).click();
}

test("a reported restaurant's offer leaves Home on suspension and returns on reinstatement", async ({
  api,
  browser,
  openApp,
  page,
  server,
}) => {
  const owner = await api.signInAsOwner();
  await owner.publishOffer(await owner.createRestaurant());
  await openApp({ account: await api.signIn() });
  const offerCard = page.getByRole("button", { name: /Pizza Margherita/ });
  const adminPage = await browser.newPage();

  await test.step("the diner reports the offer", async () => {
    await offerCard.click();
    await page.getByRole("button", { name: "More actions" }).click();
    await page.getByRole("button", { name: "Report this offer" }).click();
    await page.getByRole("radio", { name: "Spam or scam" }).click();
    await page.getByLabel("Note (optional)").fill(NOTE);
    await page.getByRole("button", { name: "Send report" }).click();
    await expect(page.getByText("Thank you. We’ll look into it.")).toBeVisible();
    await page.getByRole("button", { name: "Back" }).click();
    await expect(offerCard).toBeVisible();
  });

  await test.step("the administrator reads the report and suspends the restaurant", async () => {
    await signInToBackOffice(adminPage, server, api);
    await adminPage.getByRole("link", { name: "Piceri Vatra" }).click();
    await expect(adminPage.getByText(NOTE)).toBeVisible();
    await adminPage.getByLabel(/Reason/).fill("Misleading prices");
    await adminPage.getByRole("button", { name: "Suspend restaurant" }).click();
    await expect(offerCard).toBeHidden();
  });

  await test.step("the administrator reinstates it", async () => {
    await adminPage.getByRole("button", { name: "Reinstate restaurant" }).click();
    await expect(offerCard).toBeVisible();
  });
  await adminPage.close();
});
