// Lays out each variant's screenshots as screenshots/contact-sheets/<variant>-<number>.png.
import { readdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

import { chromium } from "@playwright/test";

import { findChromium } from "./findChromium";

const SCREENSHOT_DIRECTORY = "screenshots";
const OUTPUT_DIRECTORY = path.join(SCREENSHOT_DIRECTORY, "contact-sheets");
const IMAGES_PER_SHEET = 12;
const STYLE = `<style>
  body { display: grid; grid-template-columns: repeat(6, 1fr); margin: 8px; background: #dde3e0; font: 15px sans-serif; }
  figure { margin: 8px; text-align: center; }
  img { width: 100%; border-radius: 28px; }
</style>`;

function buildFigure(imagePath: string): string {
  const source = `data:image/png;base64,${readFileSync(imagePath, "base64")}`;
  return `<figure><img src="${source}"><figcaption>${path.parse(imagePath).name}</figcaption></figure>`;
}

async function buildContactSheets(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 2000, height: 600 } });
  for (const variant of readdirSync(SCREENSHOT_DIRECTORY)) {
    const variantDirectory = path.join(SCREENSHOT_DIRECTORY, variant);
    const imagePaths = readdirSync(variantDirectory).map((fileName) => path.join(variantDirectory, fileName));
    for (let start = 0; start < imagePaths.length; start += IMAGES_PER_SHEET) {
      await page.setContent(
        STYLE +
          imagePaths
            .slice(start, start + IMAGES_PER_SHEET)
            .map(buildFigure)
            .join(""),
      );
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${variant}-${start / IMAGES_PER_SHEET + 1}.png`),
        fullPage: true,
      });
    }
  }
  await browser.close();
  console.log(`Contact sheets are in ${OUTPUT_DIRECTORY}`);
}

void buildContactSheets();
