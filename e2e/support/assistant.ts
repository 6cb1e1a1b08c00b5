import { getButton } from "./editors";

export function openAssistant(page, t) {
  return page.getByRole("tab", { name: t("common.tabs.Assistant") }).click();
}

export async function sendChatMessage(page, t, text) {
  await page.getByRole("textbox", { name: t("assistant.composer.label") }).fill(text);
  await getButton(page, t("assistant.composer.send")).click();
}
