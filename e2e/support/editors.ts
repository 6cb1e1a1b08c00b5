export function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

/** Locates one input of a two-language field. */
export function getLanguageInput(page, t, label, language) {
  return page.getByLabel(`${label}, ${t(`common.languages.${language}`)}`, { exact: true });
}

/** Goes from Home to the dashboard, and presses the button named `name` there. */
export async function pressDashboardButton(page, t, name) {
  await page.getByRole("button", { name: t("dashboard.homeCard.live") }).click();
  await getButton(page, name).click();
}

export function openMenuEditor(page, t) {
  return pressDashboardButton(page, t, t("dashboard.quickActions.menu"));
}
