/** SVG fragments of an equirectangular map: x is degrees east of the centre, y degrees north. */
export interface MapLayers {
  color?: string;
  /** Greyscale, with white as the highest elevation. */
  elevation?: string;
}

/** `seed` is unique within a body. It seeds the feature's noise and suffixes its SVG ids. */
export type Feature = (seed: number) => MapLayers;

/** Red, green and blue, each from 0 to 255. */
export type Rgb = readonly [number, number, number];

interface Ring {
  /** In equatorial radii. */
  radii: readonly [inner: number, outer: number];
  color: Rgb;
  opacity: number;
}

/** The declarative description of one picture. Angles are in degrees. */
export interface BodyArt {
  baseColor: string;
  /** In painting order. */
  features: readonly Feature[];
  /** The latitude at the centre of the disc. */
  viewLatitude?: number;
  /** The anticlockwise rotation of the picture. The light does not rotate. */
  roll?: number;
  /** The height of the outline divided by its width. */
  aspectRatio?: number;
  /** The amplitudes of the outline's harmonics, from the third upwards, in radii. */
  outlineHarmonics?: readonly number[];
  /** The colour that the surface fades to at the limb. */
  limbColor?: Rgb;
  /** An emissive body has a halo and no night side. */
  isEmissive?: boolean;
  rings?: readonly Ring[];
  /** In 8-bit levels. It hides the palette's banding in a colourful picture, but enlarges the file. */
  ditherAmplitude?: number;
}

/** Row-major RGBA pixels with premultiplied alpha. */
export interface Bitmap {
  width: number;
  height: number;
  pixels: Uint8ClampedArray;
}
