/** Confirms `clockTime` ("HH:mm") in the preview's open picker. */
export async function pickClockTime(page, t, clockTime) {
  const timeInput = page.locator("input[type=time]");
  await timeInput.fill(clockTime);
  await page.getByRole("button", { name: t("common.done"), exact: true }).click();
  await timeInput.waitFor({ state: "detached" });
}
