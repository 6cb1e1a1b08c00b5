/** Requests a code on the open sign-in screen, and returns the code input. */
export async function requestCode(page, t, email) {
  await page.getByRole("textbox", { name: t("auth.email.label") }).fill(email);
  await page.getByRole("button", { name: t("auth.email.submit") }).click();
  const codeInput = page.getByRole("textbox", { name: t("auth.code.label") });
  await codeInput.waitFor();
  return codeInput;
}

/** Signs in on the open sign-in screen with the emailed code. */
export async function completeSignIn({ page, api, t }, email = "diner@example.com") {
  const codeInput = await requestCode(page, t, email);
  await codeInput.fill(await api.readEmailedCode(email));
}
