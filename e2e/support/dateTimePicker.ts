/** Confirms `clockTime` ("HH:mm") in the preview's open picker. */
export async function pickClockTime(page, t, clockTime) {
  const [hour, minute] = clockTime.split(":");
  const minuteSelect = page.getByRole("combobox", { name: /minute$/ });
  await page.getByRole("combobox", { name: /hour$/ }).selectOption({ label: hour });
  await minuteSelect.selectOption({ label: minute });
  await page.getByRole("button", { name: t("common.done"), exact: true }).click();
  await minuteSelect.waitFor({ state: "detached" });
}
