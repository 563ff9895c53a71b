// The dwarf planets and Charon. No spacecraft has imaged Haumea, Makemake or Eris, so their
// markings are illustrative.
import type { BodyArt } from './bodyArt';
import { drawBands, drawNoise, drawRegion, drawSpots } from './colorFeatures';
import { drawCanyons, drawCraters, drawHills, drawRays, scatterCraters } from './terrainFeatures';

export const DWARF_PLANET_ART: Record<string, BodyArt> = {
  ceres: {
    baseColor: '#928d87',
    features: [
      drawNoise('#625f5e', { frequency: 0.04, opacity: 0.7 }),
      drawHills(0.04),
      scatterCraters(280, 11),
      drawCraters([[-12, 16, 12]]),
      drawRays([
        [-12, 16, 7],
        [-46, -8, 10],
      ]),
      drawSpots(
        '#fff',
        [
          [-12, 16, 1.9, 1.8],
          [-7, 17, 1, 0.9],
        ],
        { blur: 0.4 },
      ),
    ],
  },
  pluto: {
    baseColor: '#d8b78f',
    limbColor: [160, 160, 185],
    ditherAmplitude: 5,
    features: [
      drawBands(
        [
          [100, '#d9c08c'],
          [56, '#cdbba6'],
          [30, '#c4976c'],
          [-40, '#b08a68'],
        ],
        { roughness: 18, blur: 4 },
      ),
      drawNoise('#8d5c3e', { frequency: 0.09, opacity: 0.6 }),
      drawSpots(
        '#51271d',
        [
          [-54, -24, 44, 18],
          [66, -30, 26, 13],
        ],
        { roughness: 16, blur: 1.2, opacity: 0.95 },
      ),
      drawRegion(
        '#fbefdb',
        'M2 -48C-14 -34 -30 -16 -27 2C-24 20 -4 20 4 5C14 18 38 14 39 -4C40 -22 18 -34 2 -48Z',
        { roughness: 7, frequency: 0.14, blur: 1.1, opacity: 0.94 },
      ),
      drawSpots('#dcc8b2', [[24, -8, 12, 14]], {
        roughness: 18,
        frequency: 0.2,
        blur: 0.6,
        opacity: 0.6,
      }),
      drawHills(0.01),
      drawCraters([
        [-46, -12, 5],
        [-40, 26, 4],
        [-58, 12, 4],
        [-20, 40, 4.5],
        [-38, -32, 3],
        [30, 36, 3],
      ]),
    ],
  },
  charon: {
    baseColor: '#b3aeaa',
    viewLatitude: 22,
    roll: 14,
    features: [
      drawNoise('#7e7a7c', { frequency: 0.05, opacity: 0.65 }),
      drawSpots('#9a5f44', [[0, 90, 300, 38]], { roughness: 12, blur: 5, opacity: 0.8 }),
      drawSpots('#5c3024', [[0, 90, 300, 25]], { roughness: 12, blur: 2, opacity: 0.9 }),
      drawHills(0.03),
      scatterCraters(80, 6),
      drawCanyons(3.4, 'M-85 2L-52 12L-34 14M-40 8L-14 17L4 16M-4 22L24 19L50 14M14 12L40 8L80 2'),
    ],
  },
  haumea: {
    baseColor: '#dfdfe3',
    aspectRatio: 0.54,
    viewLatitude: 16,
    roll: 32,
    rings: [{ radii: [1.3, 1.36], color: [165, 168, 188], opacity: 0.85 }],
    features: [
      drawNoise('#a3a8b8', { frequency: 0.05, opacity: 0.7 }),
      drawSpots('#a3503f', [[-14, 20, 16, 22]], { roughness: 22, blur: 5, opacity: 0.6 }),
      drawHills(0.03),
      scatterCraters(40, 7),
    ],
  },
  makemake: {
    baseColor: '#cb8863',
    features: [
      drawNoise('#f4d6b8', { frequency: 0.03, contrast: 5, opacity: 0.85 }),
      drawNoise('#8f4a34', { frequency: 0.07, threshold: 0.5, opacity: 0.7 }),
      drawHills(0.03),
      scatterCraters(30, 6),
    ],
  },
  eris: {
    baseColor: '#ebe9e6',
    features: [
      drawNoise('#a9b4c8', { frequency: 0.035, contrast: 5, threshold: 0.48, opacity: 0.7 }),
      drawNoise('#d9c6b4', { frequency: 0.06, opacity: 0.5 }),
      drawHills(0.02),
      scatterCraters(22, 6),
    ],
  },
};
