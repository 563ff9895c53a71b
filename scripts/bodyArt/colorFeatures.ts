// Features that colour a surface. Coordinates and sizes are in degrees.
import type { Feature } from './bodyArt';

export const FULL_MAP = 'x="-110" y="-100" width="220" height="200"';

interface EdgeStyle {
  /** The amplitude of the noise that displaces the outline. */
  roughness?: number;
  /** The frequency of that noise, in cycles per degree. */
  frequency?: number;
  blur?: number;
}

interface ShapeStyle extends EdgeStyle {
  opacity?: number;
}

interface NoiseStyle {
  /** In cycles per degree. */
  frequency: number;
  /** The ratio of a patch's width to its height. */
  stretch?: number;
  /** The noise level, from 0 to 1, below which the layer is transparent. */
  threshold?: number;
  contrast?: number;
  opacity?: number;
  /** The amplitude of the displacement that curls the patches. */
  swirl?: number;
}

type Ellipse = readonly [longitude: number, latitude: number, radiusX: number, radiusY: number];

function createDisplacement(
  input: string,
  frequency: number,
  scale: number,
  seed: number,
  octaveCount: number,
): string {
  return `<feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="${octaveCount}" seed="${seed}"/>
    <feDisplacementMap in="${input}" scale="${scale}" xChannelSelector="R" yChannelSelector="G"/>`;
}

function applyShapeStyle(markup: string, style: ShapeStyle, seed: number): string {
  const { roughness = 0, frequency = 0.08, blur = 0.2, opacity = 1 } = style;
  return `<filter id="edge${seed}" filterUnits="userSpaceOnUse" ${FULL_MAP}>
      ${roughness > 0 ? createDisplacement('SourceGraphic', frequency, roughness, seed, 4) : ''}
      <feGaussianBlur stdDeviation="${blur}"/>
    </filter>
    <g filter="url(#edge${seed})" opacity="${opacity}">${markup}</g>`;
}

export function drawSpots(
  color: string,
  ellipses: readonly Ellipse[],
  style: ShapeStyle = {},
): Feature {
  const markup = ellipses
    .map(
      ([x, y, radiusX, radiusY]) =>
        `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${color}"/>`,
    )
    .join('');
  return seed => ({ color: applyShapeStyle(markup, style, seed) });
}

export function drawRegion(color: string, pathData: string, style: ShapeStyle = {}): Feature {
  return seed => ({
    color: applyShapeStyle(`<path d="${pathData}" fill="${color}"/>`, style, seed),
  });
}

export function drawLines(
  color: string,
  width: number,
  pathData: string,
  style: ShapeStyle = {},
): Feature {
  const markup = `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
  return seed => ({ color: applyShapeStyle(markup, style, seed) });
}

/** `bands` run from north to south. Each extends from its latitude to that of the next. */
export function drawBands(
  bands: readonly (readonly [northLatitude: number, color: string])[],
  style: ShapeStyle,
): Feature {
  const markup = bands
    .map(([latitude, color]) => `<path d="M-110 ${latitude}H110V-100H-110Z" fill="${color}"/>`)
    .join('');
  return seed => ({ color: applyShapeStyle(markup, style, seed) });
}

/** Fractal patches over the whole map, for mottling and clouds. */
export function drawNoise(color: string, style: NoiseStyle): Feature {
  const { frequency, stretch = 1, threshold = 0.45, contrast = 3, opacity = 1, swirl = 0 } = style;
  return seed => ({
    color: `<filter id="noise${seed}" filterUnits="userSpaceOnUse" ${FULL_MAP}>
        <feTurbulence type="fractalNoise" baseFrequency="${frequency / stretch} ${frequency}" numOctaves="5" seed="${seed}"/>
        <feComponentTransfer><feFuncA type="linear" slope="${contrast}" intercept="${-contrast * threshold}"/></feComponentTransfer>
        <feComposite in="SourceGraphic" operator="in" result="patches"/>
        ${swirl > 0 ? createDisplacement('patches', 0.025, swirl, seed, 2) : ''}
        <feGaussianBlur stdDeviation="0.2"/>
      </filter>
      <rect ${FULL_MAP} fill="${color}" opacity="${opacity}" filter="url(#noise${seed})"/>`,
  });
}

/** Restricts the colour layer of `feature` to the inside of `pathData`. */
export function clipFeature(pathData: string, feature: Feature): Feature {
  return seed => ({
    color: `<clipPath id="clip${seed}"><path d="${pathData}"/></clipPath>
      <g clip-path="url(#clip${seed})">${feature(seed).color}</g>`,
  });
}
