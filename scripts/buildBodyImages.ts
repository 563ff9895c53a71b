// Renders the pictures in assets/bodies. Pass body ids as arguments to render only those bodies.
// Chromium rasterises each body's SVG surface maps, which are then projected onto a lit globe.
import type { Page } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';
import { downsampleBitmap, rasterizeSvg } from './bodyArt/bitmaps';
import type { Bitmap, BodyArt } from './bodyArt/bodyArt';
import { DWARF_PLANET_ART } from './bodyArt/dwarfPlanets';
import { encodePng } from './bodyArt/encodePng';
import { GIANT_PLANET_ART } from './bodyArt/giantPlanets';
import { ICE_GIANT_MOON_ART } from './bodyArt/iceGiantMoons';
import { INNER_SYSTEM_ART } from './bodyArt/innerSystem';
import { JUPITER_MOON_ART } from './bodyArt/jupiterMoons';
import { renderGlobe } from './bodyArt/renderGlobe';
import { SATURN_MOON_ART } from './bodyArt/saturnMoons';
import { createStarFieldSvg } from './bodyArt/starField';
import { renderSurfaceMaps } from './bodyArt/surfaceMaps';
import { launchChromium } from './chromium';

const OUTPUT_DIRECTORY = 'assets/bodies';
const IMAGE_SIZE = 512;
/** The app draws a ringed body larger than its frame. */
const RINGED_IMAGE_SIZE = 672;
const THUMBNAIL_FACTOR = 4;
const TARGET_BYTE_COUNT = 85_000;

const ART_BY_BODY_ID: Record<string, BodyArt> = {
  ...INNER_SYSTEM_ART,
  ...GIANT_PLANET_ART,
  ...JUPITER_MOON_ART,
  ...SATURN_MOON_ART,
  ...ICE_GIANT_MOON_ART,
  ...DWARF_PLANET_ART,
};

function writeImage(name: string, bitmap: Bitmap): void {
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.png`, encodePng(bitmap, TARGET_BYTE_COUNT));
}

async function renderBody(page: Page, bodyId: string): Promise<Bitmap> {
  const art = ART_BY_BODY_ID[bodyId];
  if (!art) throw new Error(`No art is defined for bodyId "${bodyId}"`);
  const maps = await renderSurfaceMaps(page, bodyId, art);
  return renderGlobe(art, maps, art.rings ? RINGED_IMAGE_SIZE : IMAGE_SIZE);
}

async function buildBodyImages(bodyIds: readonly string[]): Promise<void> {
  mkdirSync(`${OUTPUT_DIRECTORY}/thumbnails`, { recursive: true });
  const browser = await launchChromium();
  const page = await browser.newPage();
  writeImage('star-field', await rasterizeSvg(page, createStarFieldSvg()));
  for (const bodyId of bodyIds) {
    const bitmap = await renderBody(page, bodyId);
    writeImage(bodyId, bitmap);
    writeImage(`thumbnails/${bodyId}`, downsampleBitmap(bitmap, THUMBNAIL_FACTOR));
  }
  await browser.close();
}

const requestedIds = process.argv.slice(2);
void buildBodyImages(requestedIds.length > 0 ? requestedIds : Object.keys(ART_BY_BODY_ID));
