import { test as base, expect } from "@playwright/test";

import { i18n } from "@/i18n";

import { ApiClient } from "./api";
import { openOnboardedApp, preparePhone } from "./phone";
import { startServer } from "./server";

// The browser's own network messages, and libraries' notices about running on the web.
const FOREIGN_MESSAGES =
  /Failed to load resource|could not find scrollable ref|WebSocket connection to|props\.pointerEvents is deprecated|"shadow\*" style props/;

export const test = base.extend({
  language: ["en", { option: true }],

  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  /** A guest's API client on an empty database. */
  api: [
    async ({ server }, provide) => {
      await server.emptyDatabase();
      await provide(new ApiClient(server));
    },
    { auto: true },
  ],

  /** Fails the test when the app logs an error or a warning. */
  page: async ({ page, server }, provide) => {
    const problems = [];
    page.on("pageerror", (error) => problems.push(error.stack));
    page.on("console", (message) => {
      if (["error", "warning"].includes(message.type()) && !FOREIGN_MESSAGES.test(message.text()))
        problems.push(message.text());
    });
    await preparePhone(page, server);
    await provide(page);
    expect(problems).toEqual([]);
  },

  openApp: ({ page, language }, provide) => provide((options) => openOnboardedApp(page, { language, ...options })),

  t: ({ language }, provide) => provide(i18n.getFixedT(language)),
});

export { expect };
