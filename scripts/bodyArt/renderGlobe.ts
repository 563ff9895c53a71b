// Projects surface maps onto a globe and lights it. Lengths are in equatorial radii, in a frame
// that is rotated with the body, so that north is up.
import type { Bitmap, BodyArt, Rgb } from './bodyArt';
import { sampleMap, type SurfaceMaps } from './surfaceMaps';
import {
  clampValue,
  computeDotProduct,
  interpolateVectors,
  multiplyVectors,
  normalizeVector,
  rotateVector,
  scaleVector,
  toDegrees,
  toRadians,
  type Vector,
} from './vectors';

interface Scene {
  art: BodyArt;
  maps: SurfaceMaps;
  lightDirection: Vector;
  pixelSize: number;
}

/** One layer's contribution to a pixel. The layer with the greatest `z` is in front. */
interface Fragment {
  color: Rgb;
  opacity: number;
  z: number;
}

const LIGHT_DIRECTION = normalizeVector([-0.6, 0.36, 0.71]);
const DAY_TINT: Vector = [1.06, 1.05, 1.03];
const NIGHT_TINT: Vector = [0.19, 0.21, 0.32];
/** Outlines the night side on a dark background, and a pale day side on a white one. */
const DEFAULT_LIMB_COLOR: Rgb = [128, 136, 165];
const ELEVATION_STEP_DEGREES = 0.4;
const SLOPE_PER_ELEVATION_LEVEL = 0.13;
const HALO_WIDTH = 0.16;
const BAYER_MATRIX = [
  [-0.375, 0.125],
  [0.375, -0.125],
];

/** `downhill` is the terrain's negative gradient. A slope that faces the light is brighter. */
function computeIllumination(normal: Vector, downhill: Vector, lightDirection: Vector): number {
  const exposure = clampValue((computeDotProduct(normal, lightDirection) + 0.16) / 1.16);
  const smoothExposure = exposure * exposure * (3 - 2 * exposure);
  const globeIllumination = (0.3 * exposure + 0.7 * smoothExposure) ** 0.85;
  const relief = Math.tanh(computeDotProduct(downhill, lightDirection));
  return globeIllumination * (1 + relief * (1 - 0.55 * exposure));
}

function shadeSurface({ art, maps, lightDirection }: Scene, point: Vector): Rgb {
  const [x, y, z] = point;
  const tilt = toRadians(art.viewLatitude ?? 0);
  const latitude = toDegrees(Math.asin(clampValue(y * Math.cos(tilt) + z * Math.sin(tilt), -1)));
  const longitude = toDegrees(Math.atan2(x, z * Math.cos(tilt) - y * Math.sin(tilt)));
  const albedo: Rgb = [
    sampleMap(maps.color, longitude, latitude, 0),
    sampleMap(maps.color, longitude, latitude, 1),
    sampleMap(maps.color, longitude, latitude, 2),
  ];
  const limbColor = art.limbColor ?? DEFAULT_LIMB_COLOR;
  if (art.isEmissive) return interpolateVectors(albedo, limbColor, (1 - z) ** 1.2);

  const eastRise =
    sampleMap(maps.elevation, longitude + ELEVATION_STEP_DEGREES, latitude) -
    sampleMap(maps.elevation, longitude - ELEVATION_STEP_DEGREES, latitude);
  const northRise =
    sampleMap(maps.elevation, longitude, latitude + ELEVATION_STEP_DEGREES) -
    sampleMap(maps.elevation, longitude, latitude - ELEVATION_STEP_DEGREES);
  const downhill = scaleVector([eastRise, northRise, 0], -SLOPE_PER_ELEVATION_LEVEL);
  const illumination = computeIllumination(point, downhill, lightDirection);
  const litColor = multiplyVectors(albedo, interpolateVectors(NIGHT_TINT, DAY_TINT, illumination));
  const litLimbColor = scaleVector(limbColor, 0.5 + 0.5 * illumination);
  return interpolateVectors(litColor, litLimbColor, 0.9 * (1 - z) ** 2.4);
}

function traceGlobe(scene: Scene, x: number, y: number): Fragment | undefined {
  const { aspectRatio = 1, outlineHarmonics = [] } = scene.art;
  const sphereY = y / aspectRatio;
  const angle = Math.atan2(sphereY, x);
  const distance = Math.sqrt(x * x + sphereY * sphereY);
  // Each term is positive, so an irregular outline stays inside the unit disc.
  const indentation = outlineHarmonics.reduce(
    (sum, amplitude, index) => sum + amplitude * (1 + Math.sin((index + 3) * angle + index ** 2)),
    0,
  );
  const warp = 1 + indentation * distance;
  const radius = distance * warp;
  if (radius >= 1) return undefined;
  const z = Math.sqrt(1 - radius ** 2);
  return {
    color: shadeSurface(scene, [x * warp, sphereY * warp, z]),
    opacity: clampValue((1 - radius) / scene.pixelSize),
    z,
  };
}

function traceRings(
  { art, lightDirection, pixelSize }: Scene,
  x: number,
  y: number,
): Fragment | undefined {
  if (!art.rings) return undefined;
  const z = -y / Math.tan(toRadians(art.viewLatitude ?? 0));
  const radius = Math.hypot(x, y, z);
  const ring = art.rings.find(({ radii }) => radius >= radii[0] && radius < radii[1]);
  if (!ring) return undefined;

  const edgeDistance = Math.min(radius - ring.radii[0], ring.radii[1] - radius);
  const ringletBrightness = 0.95 + 0.03 * Math.sin(radius * 95) + 0.04 * Math.sin(radius * 37);
  const distanceBehindGlobe = Math.min(0, computeDotProduct([x, y, z], lightDirection));
  const shadowAxisDistance = Math.sqrt(radius ** 2 - distanceBehindGlobe ** 2);
  const tint = interpolateVectors(
    NIGHT_TINT,
    DAY_TINT,
    clampValue((shadowAxisDistance - 0.94) / 0.08),
  );
  return {
    color: multiplyVectors(scaleVector(ring.color, ringletBrightness), tint),
    opacity: ring.opacity * clampValue(edgeDistance / (2 * pixelSize)),
    z,
  };
}

function traceHalo({ art }: Scene, x: number, y: number): Fragment | undefined {
  if (!art.isEmissive) return undefined;
  const opacity = 0.7 * clampValue(1 - (Math.hypot(x, y) - 1) / HALO_WIDTH) ** 2.4;
  return { color: art.limbColor ?? DEFAULT_LIMB_COLOR, opacity, z: -1 };
}

/** Returns half the width of the square that contains the body with its halo or rings. */
function computeExtent({ rings, isEmissive, roll = 0, viewLatitude = 0 }: BodyArt): number {
  if (!rings) return isEmissive ? 1 + HALO_WIDTH : 1;
  const majorRadius = Math.max(...rings.map(ring => ring.radii[1]));
  const minorRadius = majorRadius * Math.sin(toRadians(viewLatitude));
  const majorAxis = rotateVector([majorRadius, 0, 0], roll);
  const minorAxis = rotateVector([0, minorRadius, 0], roll);
  return Math.max(Math.hypot(majorAxis[0], minorAxis[0]), Math.hypot(majorAxis[1], minorAxis[1]));
}

/** Returns a transparent square of `size` × `size` pixels. */
export function renderGlobe(art: BodyArt, maps: SurfaceMaps, size: number): Bitmap {
  const rotation = -(art.roll ?? 0);
  const pixelSize = (2 * computeExtent(art)) / size;
  const scene = { art, maps, pixelSize, lightDirection: rotateVector(LIGHT_DIRECTION, rotation) };
  const center = (size - 1) / 2;
  const pixels = new Uint8ClampedArray(size * size * 4);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const [x, y] = rotateVector(
        [(column - center) * pixelSize, (center - row) * pixelSize, 0],
        rotation,
      );
      const fragments = [traceHalo(scene, x, y), traceGlobe(scene, x, y), traceRings(scene, x, y)]
        .filter(fragment => fragment !== undefined)
        .sort((left, right) => left.z - right.z);
      let color: Rgb = [0, 0, 0];
      let alpha = 0;
      for (const fragment of fragments) {
        color = interpolateVectors(color, fragment.color, fragment.opacity);
        alpha += (255 - alpha) * fragment.opacity;
      }
      const dither = ((art.ditherAmplitude ?? 0) * BAYER_MATRIX[row % 2][column % 2] * alpha) / 255;
      pixels.set(
        [color[0] + dither, color[1] + dither, color[2] + dither, alpha],
        (row * size + column) * 4,
      );
    }
  }
  return { width: size, height: size, pixels };
}
