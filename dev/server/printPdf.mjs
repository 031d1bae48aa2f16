import { createRequire } from 'node:module';
import { chromium } from '@playwright/test';

// The module is CommonJS because playwright.config.js shares it.
const { findChromium } = createRequire(import.meta.url)('./findChromium.js');

const POINTS_PER_INCH = 72;

/** Prints `html` on A4 with scripts and network off. `margins` are in points. */
export async function printPdf({ html, margins }) {
  const margin = Object.fromEntries(
    Object.entries(margins).map(([side, points]) => [
      side,
      `${points / POINTS_PER_INCH}in`,
    ]),
  );
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.route('**/*', route => route.abort());
    await page.setContent(html);
    return await page.pdf({ format: 'A4', margin, printBackground: true });
  } finally {
    await browser.close();
  }
}
