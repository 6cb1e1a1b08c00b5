import { openAssistant, sendChatMessage } from "../support/assistant";
import { getButton } from "../support/editors";
import { failRequests, stallRequests, test } from "../support/gallery";

const REQUESTS = {
  en: {
    offer: "Post a 500 lek lunch offer until 15:00",
    invalidOffer: "Post a last-minute offer: fish soup 300 lek, was 450, 12 portions, for 5 hours",
    menuItem: "Add grilled sea bass with potatoes, peppers, tomatoes, olives and fresh cheese, 1.000.000 lek",
  },
  sq: {
    offer: "Publiko një ofertë dreke 500 lekë deri në 15:00",
    invalidOffer: "Publiko në minutën e fundit: supë peshku 300 lekë, ishte 450, 12 porcione, për 5 orë",
    menuItem: "Shto levrek në zgarë me patate, speca, domate, ullinj dhe djathë të freskët, 1.000.000 lekë",
  },
};

test("guest assistant", async ({ page, openApp, t, capture }) => {
  await openApp();
  await openAssistant(page, t);
  await capture("assistant-guest");
});

test("diner assistant", async ({ page, api, server, openApp, t, capture }) => {
  await server.loadSampleData();
  await openApp({ account: await api.signIn() });
  await openAssistant(page, t);
  await page.getByText(t("assistant.welcome.diner")).waitFor();
  await capture("assistant-empty");

  await getButton(page, t("assistant.suggestions.findLunch")).click();
  await capture("assistant-ai-consent");
  await getButton(page, t("form.aiConsent.allow")).click();
  await getButton(page, t("report.titles.chat_message")).waitFor();
  await capture("assistant-results");

  await getButton(page, t("assistant.clear.action")).click();
  await capture("assistant-clear-confirmation");
  await getButton(page, t("common.cancel")).click();
  await getButton(page, t("report.titles.chat_message")).click();
  await capture("assistant-report");
});

test("owner assistant", async ({ page, api, server, openApp, t, language, capture }) => {
  await server.loadSampleData();
  const owner = await api.signIn("owner@example.com");
  await owner.send("PATCH", "/me", { hasAiConsent: true });
  await openApp({ account: owner });
  await openAssistant(page, t);
  await page.getByText(t("assistant.welcome.owner")).waitFor();
  await capture("assistant-owner-empty");
  await page.getByRole("button", { name: t("assistant.postingFor", { name: "" }) }).click();
  await capture("assistant-restaurant-picker");
  await page.getByRole("radio").last().click();

  const confirmButton = getButton(page, t("assistant.draft.confirm"));
  for (const [key, name] of Object.entries({ menuItem: "menu-item-longest", invalidOffer: "invalid" })) {
    await sendChatMessage(page, t, REQUESTS[language][key]);
    await confirmButton.waitFor();
    await capture(`assistant-draft-${name}`);
    await getButton(page, t("assistant.draft.discard")).click();
    await confirmButton.waitFor({ state: "hidden" });
  }

  await sendChatMessage(page, t, REQUESTS[language].offer);
  await confirmButton.waitFor();
  await capture("assistant-draft");
  await page.context().setOffline(true);
  await capture("assistant-offline");
  await page.context().setOffline(false);
  await confirmButton.click();
  await page.getByText(t("assistant.draft.states.confirmed")).waitFor();
  await capture("assistant-draft-confirmed");
});

test("assistant loading and error", async ({ page, api, openApp, t, capture }) => {
  await failRequests(page, "**/chat?*");
  await openApp({ account: await api.signIn() });
  await openAssistant(page, t);
  await capture("assistant-error");
  await stallRequests(page, "**/chat?*");
  await getButton(page, t("common.retry")).click();
  await capture("assistant-loading");
});

test("assistant sending", async ({ page, api, openApp, t, capture }) => {
  const diner = await api.signIn();
  await diner.send("PATCH", "/me", { hasAiConsent: true });
  await openApp({ account: diner });
  await openAssistant(page, t);

  await failRequests(page, "**/chat", "model_not_configured");
  await getButton(page, t("assistant.suggestions.findLunch")).click();
  await capture("assistant-not-configured");
  await failRequests(page, "**/chat", "model_busy");
  await getButton(page, t("common.retry")).click();
  await capture("assistant-send-failed");
  await stallRequests(page, "**/chat");
  await getButton(page, t("common.retry")).click();
  await capture("assistant-typing");

  await page.getByRole("textbox").fill("Tavë kosi, fërgesë dhe byrek. ".repeat(70));
  await capture("assistant-message-too-long");
});
