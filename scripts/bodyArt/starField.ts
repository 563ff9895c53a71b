import { createRandom } from './random';

const WIDTH = 1200;
const HEIGHT = 660;
const STAR_COUNT = 230;

/** The opaque night sky behind the banner and a body's large picture. */
export function createStarFieldSvg(): string {
  const getRandom = createRandom(7);
  const stars = Array.from({ length: STAR_COUNT }, () => {
    const brightness = getRandom(0, 1) ** 4;
    return `<circle cx="${getRandom(0, WIDTH)}" cy="${getRandom(0, HEIGHT)}" r="${1.1 + 1.3 * brightness}"
      fill="#dfe6ff" opacity="${0.2 + 0.45 * brightness}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="#141c44"/>${stars.join('')}
  </svg>`;
}
