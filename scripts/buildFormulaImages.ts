// Renders each formula whose `displayLatex` changed to a transparent PNG, and deletes unused images.
import type { Page } from '@playwright/test';
import katex from 'katex';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { listFormulas, type Formula } from '../src/api/catalog';
import { bundleFile } from './bundlePage';
import { launchChromium } from './chromium';
import {
  getImagePath,
  MANIFEST_PATH,
  readManifest,
  type FormulaImageEntry,
  type FormulaImageManifest,
} from './formulaImageManifest';

const FONT_SIZE = 20;
const PIXEL_RATIO = 4;

async function renderFormula(
  page: Page,
  { id, displayLatex }: Formula,
): Promise<FormulaImageEntry> {
  const html = katex.renderToString(`\\displaystyle ${displayLatex}`, { output: 'html' });
  const size = await page.locator('main').evaluate(async (element, formulaHtml) => {
    element.innerHTML = formulaHtml;
    // Layout starts the loading of the fonts that the formula uses.
    element.getBoundingClientRect();
    await document.fonts.ready;
    const { width, height } = element.getBoundingClientRect();
    return { width: Math.ceil(width), height: Math.ceil(height) };
  }, html);
  await page.screenshot({
    path: getImagePath(id),
    omitBackground: true,
    clip: { x: 0, y: 0, ...size },
  });
  return {
    latex: displayLatex,
    widthEm: size.width / FONT_SIZE,
    heightEm: size.height / FONT_SIZE,
  };
}

async function buildFormulaImages(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({
    deviceScaleFactor: PIXEL_RATIO,
    viewport: { width: 600, height: 120 },
  });
  await page.setContent(`<!doctype html><style>${await bundleFile('webview/math/style.css')}</style>
    <main style="position:absolute;padding:2px;white-space:nowrap;font-size:${FONT_SIZE}px;line-height:0"></main>`);

  const previousManifest = readManifest();
  const manifest: FormulaImageManifest = {};
  for (const formula of listFormulas()) {
    const entry = previousManifest[formula.id];
    const isCurrent = entry?.latex === formula.displayLatex && existsSync(getImagePath(formula.id));
    manifest[formula.id] = isCurrent ? entry : await renderFormula(page, formula);
  }
  await browser.close();

  for (const formulaId of Object.keys(previousManifest)) {
    if (!(formulaId in manifest)) rmSync(getImagePath(formulaId), { force: true });
  }
  writeFileSync(MANIFEST_PATH, `${JSON.stringify(manifest, null, 2)}\n`);
}

void buildFormulaImages();
