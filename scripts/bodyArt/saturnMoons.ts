import type { BodyArt } from './bodyArt';
import { drawBands, drawLines, drawNoise, drawSpots } from './colorFeatures';
import {
  drawCanyons,
  drawCraters,
  drawHills,
  drawRays,
  scatterCracks,
  scatterCraters,
} from './terrainFeatures';

const ENCELADUS_STRIPES =
  'M-26 -17Q-6 -12 20 -21M-42 -31Q-8 -20 34 -32M-38 -41Q-4 -31 48 -45M-24 -51Q4 -43 40 -54';
const DIONE_CLIFFS =
  'M-40 52Q-8 14 -22 -46M-24 50Q8 8 -4 -40M-14 16Q12 22 36 44M-8 -4Q18 -10 34 -34M-52 18Q-34 4 -40 -28';

export const SATURN_MOON_ART: Record<string, BodyArt> = {
  mimas: {
    baseColor: '#c4c3c0',
    aspectRatio: 0.95,
    features: [
      drawNoise('#94949a', { frequency: 0.06, opacity: 0.5 }),
      drawHills(0.04),
      scatterCraters(320, 9),
      drawCraters([[10, 10, 26]]),
    ],
  },
  enceladus: {
    baseColor: '#e9f0f4',
    roll: -14,
    features: [
      drawNoise('#b4cfdf', { frequency: 0.04, opacity: 0.6 }),
      scatterCracks('#9cc4d8', 0.45, 18),
      drawLines('#7cc6de', 5, ENCELADUS_STRIPES, { blur: 1.8, opacity: 0.6 }),
      drawLines('#3a97be', 1.2, ENCELADUS_STRIPES, { roughness: 6, blur: 0.4, opacity: 0.8 }),
      drawHills(0.02),
      drawCanyons(1.4, 'M-60 10Q-10 30 20 4T70 0M10 60Q30 30 26 10'),
      drawCraters([
        [-20, 46, 6],
        [-6, 52, 5],
        [-40, 38, 4],
        [2, 36, 3.5],
        [36, 44, 6],
        [46, 24, 4],
        [-24, 32, 2.5],
      ]),
    ],
  },
  tethys: {
    baseColor: '#dcd7ca',
    features: [
      drawNoise('#aea690', { frequency: 0.04, stretch: 2, opacity: 0.6 }),
      drawHills(0.03),
      drawCraters([[-30, 28, 25]]),
      scatterCraters(220, 7),
      drawCanyons(3, 'M40 56Q36 20 26 -4M32 -2Q22 -30 4 -52'),
    ],
  },
  dione: {
    baseColor: '#cfcfcd',
    features: [
      drawSpots('#86837f', [[-8, 4, 48, 46]], { roughness: 24, blur: 8, opacity: 0.85 }),
      drawLines('#fff', 5, DIONE_CLIFFS, {
        roughness: 18,
        frequency: 0.14,
        blur: 1.2,
        opacity: 0.55,
      }),
      drawLines('#fff', 0.9, DIONE_CLIFFS, { roughness: 5, blur: 0.4, opacity: 0.6 }),
      drawHills(0.03),
      scatterCraters(150, 8),
    ],
  },
  rhea: {
    baseColor: '#c6bfb4',
    features: [
      drawNoise('#918878', { frequency: 0.035, opacity: 0.7 }),
      drawHills(0.04),
      scatterCraters(420, 11),
      drawRays([[-22, -12, 34]], 0.7),
      drawCraters([[-22, -12, 4]]),
    ],
  },
  titan: {
    baseColor: '#b48a3e',
    limbColor: [165, 180, 215],
    roll: 10,
    ditherAmplitude: 5,
    features: [
      drawBands(
        [
          [58, '#efb548'],
          [14, '#e8a238'],
          [-24, '#dc922f'],
        ],
        { blur: 7 },
      ),
      drawSpots(
        '#8a5a26',
        [
          [-28, 2, 26, 10],
          [22, -6, 22, 12],
          [4, 58, 22, 6],
        ],
        { roughness: 26, frequency: 0.05, blur: 2.6, opacity: 0.36 },
      ),
      drawNoise('#ffd67c', { frequency: 0.06, stretch: 10, opacity: 0.3 }),
    ],
  },
  iapetus: {
    baseColor: '#e6e1d6',
    features: [
      drawSpots('#9a7046', [[-50, -2, 61, 53]], { roughness: 22, blur: 2.5, opacity: 0.75 }),
      drawSpots('#4a3426', [[-52, -2, 56, 46]], { roughness: 22, frequency: 0.1, blur: 0.4 }),
      drawHills(0.04),
      drawCraters([[28, -30, 19]]),
      scatterCraters(170, 10),
    ],
  },
};
