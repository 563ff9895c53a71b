// Rasterises a body's features into equirectangular maps of the visible hemisphere.
import type { Page } from '@playwright/test';
import { crc32 } from 'node:zlib';
import { rasterizeSvg } from './bitmaps';
import type { Bitmap, BodyArt, MapLayers } from './bodyArt';
import { FULL_MAP } from './colorFeatures';
import { clampValue } from './vectors';

export type SurfaceMaps = Record<keyof MapLayers, Bitmap>;

const MAX_LONGITUDE = 100;
const MAX_LATITUDE = 90;
const PIXELS_PER_DEGREE = 5;

function createMapSvg(baseColor: string, markup: string): string {
  const [width, height] = [2 * MAX_LONGITUDE, 2 * MAX_LATITUDE];
  return `<svg xmlns="http://www.w3.org/2000/svg" color-interpolation-filters="sRGB"
      width="${width * PIXELS_PER_DEGREE}" height="${height * PIXELS_PER_DEGREE}"
      viewBox="${-MAX_LONGITUDE} ${-MAX_LATITUDE} ${width} ${height}">
    <rect ${FULL_MAP} fill="${baseColor}"/>${markup}
  </svg>`;
}

export async function renderSurfaceMaps(
  page: Page,
  bodyId: string,
  art: BodyArt,
): Promise<SurfaceMaps> {
  const firstSeed = 1 + (crc32(bodyId) % 10_000);
  const layers = art.features.map((feature, index) => feature(firstSeed + index));
  const colorMarkup = layers.map(layer => layer.color ?? '').join('');
  const elevationMarkup = layers.map(layer => layer.elevation ?? '').join('');
  return {
    color: await rasterizeSvg(page, createMapSvg(art.baseColor, colorMarkup)),
    elevation: await rasterizeSvg(page, createMapSvg('#808080', elevationMarkup)),
  };
}

/** Interpolates one channel bilinearly. Coordinates outside the map are clamped to its edge. */
export function sampleMap(
  { width, height, pixels }: Bitmap,
  longitude: number,
  latitude: number,
  channel = 0,
): number {
  const x = clampValue((longitude + MAX_LONGITUDE) * PIXELS_PER_DEGREE, 0, width - 2);
  const y = clampValue((latitude + MAX_LATITUDE) * PIXELS_PER_DEGREE, 0, height - 2);
  const southOffset = (Math.floor(y) * width + Math.floor(x)) * 4 + channel;
  const northOffset = southOffset + width * 4;
  const southValue =
    pixels[southOffset] + (pixels[southOffset + 4] - pixels[southOffset]) * (x % 1);
  const northValue =
    pixels[northOffset] + (pixels[northOffset + 4] - pixels[northOffset]) * (x % 1);
  return southValue + (northValue - southValue) * (y % 1);
}
