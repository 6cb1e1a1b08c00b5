import { AxeBuilder } from "@axe-core/playwright";

import { test as base, expect } from "./test";

const ANIMATION_MS = 700;

/** Imitates the phone's text size setting. The preview writes each text's size as an inline style. */
function scaleText(scale) {
  const styleSheet = new CSSStyleSheet();
  for (let size = 11; size <= 40; size += 1) {
    for (const property of ["font-size", "line-height"]) {
      styleSheet.insertRule(
        `[style*="NotoSans"][style*="${property}: ${size}px"] { ${property}: ${size * scale}px !important }`,
      );
    }
  }
  document.adoptedStyleSheets = [styleSheet];
}

async function listAccessibilityProblems(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(["wcag2a", "wcag2aa"])
    // These two rules concern a web page with a keyboard, not a phone app.
    .disableRules(["meta-viewport", "scrollable-region-focusable"])
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

export const test = base.extend({
  textScale: [1, { option: true }],

  page: async ({ page, textScale }, provide) => {
    if (textScale !== 1) await page.addInitScript(scaleText, textScale);
    // A phone has its assets in the bundle, so they must load offline too.
    await page.route(/\/assets\b/, async (route) => route.fulfill({ response: await route.fetch() }));
    await provide(page);
    await page.unrouteAll({ behavior: "ignoreErrors" });
  },

  /** Saves the screen as screenshots/<variant>/<name>.png, and checks it with axe. */
  capture: ({ page }, provide, testInfo) =>
    provide(async (name) => {
      await page.waitForTimeout(ANIMATION_MS);
      const variant = testInfo.project.name.replace("gallery-", "");
      await page.screenshot({ path: `screenshots/${variant}/${name}.png`, animations: "disabled" });

      let problems = await listAccessibilityProblems(page);
      // A toast that is fading out has a low contrast for a moment.
      if (problems.length > 0) {
        await page.waitForTimeout(ANIMATION_MS);
        problems = await listAccessibilityProblems(page);
      }
      expect.soft(problems, `Accessibility of ${name}`).toEqual([]);
    }),
});

/** Leaves the API requests that match `urlPattern` unanswered, to show a loading state. */
export function stallRequests(page, urlPattern) {
  return page.route(urlPattern, (route) => (route.request().resourceType() === "xhr" ? undefined : route.fallback()));
}

/** Answers the API requests that match `urlPattern` with an error, to show an error state. */
export function failRequests(page, urlPattern, code = "service_unavailable", status = 503) {
  return page.route(urlPattern, (route) =>
    route.request().resourceType() === "xhr"
      ? route.fulfill({ status, json: { code, message: code, fieldErrors: [] } })
      : route.fallback(),
  );
}

export { expect };
