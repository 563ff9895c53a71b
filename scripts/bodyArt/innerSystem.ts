// The Sun, the terrestrial planets and their moons.
import type { BodyArt } from './bodyArt';
import coastlines from './coastlines.json';
import { clipFeature, drawBands, drawNoise, drawRegion, drawSpots } from './colorFeatures';
import { drawCanyons, drawCraters, drawHills, drawRays, scatterCraters } from './terrainFeatures';

const EARTH_LAND = coastlines.outlines.join('');

export const INNER_SYSTEM_ART: Record<string, BodyArt> = {
  sun: {
    baseColor: '#ffc933',
    isEmissive: true,
    limbColor: [255, 122, 20],
    features: [
      drawNoise('#ff9412', { frequency: 0.3, opacity: 0.7 }),
      drawSpots('#fff3b0', [[-4, 4, 38, 38]], { blur: 16, opacity: 0.75 }),
      drawNoise('#fffbd8', { frequency: 0.06, threshold: 0.56, opacity: 0.7 }),
      drawSpots(
        '#e07a10',
        [
          [26, 17, 4, 3],
          [35, 19, 2.4, 2],
          [-32, -18, 3.2, 2.6],
        ],
        { roughness: 3, blur: 0.4 },
      ),
      drawSpots(
        '#7c2d08',
        [
          [26, 17, 2, 1.5],
          [35, 19, 1, 1],
          [-32, -18, 1.5, 1.2],
        ],
        { roughness: 2, blur: 0.3 },
      ),
    ],
  },
  mercury: {
    baseColor: '#bcae9e',
    features: [
      drawNoise('#6b686e', { frequency: 0.03, opacity: 0.8 }),
      drawSpots('#d2b995', [[-18, 30, 24, 19]], { roughness: 34, blur: 2, opacity: 0.45 }),
      drawHills(0.04),
      scatterCraters(360, 11),
      drawRays(
        [
          [-28, -22, 34],
          [24, 12, 20],
          [-52, 20, 12],
        ],
        0.5,
      ),
    ],
  },
  venus: {
    baseColor: '#e9c486',
    limbColor: [240, 205, 140],
    roll: 14,
    features: [
      drawNoise('#bf8440', {
        frequency: 0.05,
        stretch: 4,
        swirl: 28,
        threshold: 0.42,
        opacity: 0.85,
      }),
      drawNoise('#fff3d2', { frequency: 0.07, stretch: 5, swirl: 26, opacity: 0.9 }),
      drawSpots(
        '#fbefd0',
        [
          [0, 84, 150, 22],
          [0, -84, 150, 22],
        ],
        { blur: 7 },
      ),
    ],
  },
  earth: {
    baseColor: '#1559b4',
    limbColor: [130, 195, 255],
    viewLatitude: 17,
    ditherAmplitude: 11,
    features: [
      drawRegion('#35a5d8', EARTH_LAND, { blur: 1.8, opacity: 0.85 }),
      ...[
        drawBands(
          [
            [90, '#f2f6f8'],
            [69, '#4f8548'],
            [46, '#84a055'],
            [35, '#e2c286'],
            [15, '#9ba552'],
            [8, '#34803f'],
            [-12, '#85994b'],
          ],
          { roughness: 12, blur: 2 },
        ),
        drawSpots(
          '#d3b176',
          [
            [19, -24, 8, 8],
            [45, 7, 7, 7],
            [60, 42, 16, 6],
          ],
          { blur: 2.5 },
        ),
        drawNoise('#5a4a24', { frequency: 0.14, opacity: 0.45 }),
        drawSpots('#f6f9fc', [[-42, 74, 24, 15]], { blur: 1 }),
      ].map(feature => clipFeature(EARTH_LAND, feature)),
      drawSpots('#f2f7fc', [[0, 92, 300, 12]], { roughness: 7 }),
      drawNoise('#fff', {
        frequency: 0.065,
        stretch: 2.2,
        swirl: 30,
        threshold: 0.54,
        contrast: 5,
        opacity: 0.92,
      }),
      drawNoise('#fff', {
        frequency: 0.17,
        stretch: 2,
        swirl: 22,
        threshold: 0.58,
        contrast: 5,
        opacity: 0.6,
      }),
    ],
  },
  moon: {
    baseColor: '#dad8d2',
    features: [
      drawSpots(
        '#6f737d',
        [
          [-17, 34, 20, 14],
          [18, 27, 11, 10],
          [30, 8, 14, 11],
          [58, 17, 9, 8],
          [51, -7, 8, 12],
          [35, -15, 6, 6],
          [-52, 16, 19, 28],
          [-16, -20, 12, 10],
          [-39, -24, 7, 7],
          [-27, -2, 16, 12],
          [-4, 57, 38, 4],
          [3, 12, 7, 5],
        ],
        { roughness: 13, frequency: 0.12, blur: 1.3, opacity: 0.88 },
      ),
      drawNoise('#85858a', { frequency: 0.09, opacity: 0.5 }),
      drawHills(0.02),
      scatterCraters(190, 5),
      drawRays(
        [
          [-11, -43, 40],
          [-20, 10, 15],
          [-38, 8, 9],
          [-47, 24, 6],
        ],
        0.55,
      ),
      drawCraters([
        [-11, -43, 3.5],
        [-20, 10, 3.2],
        [-14, -59, 6],
        [-2, -9, 4.5],
        [8, -40, 5],
        [22, -32, 4],
      ]),
    ],
  },
  mars: {
    baseColor: '#d4713f',
    limbColor: [232, 165, 130],
    viewLatitude: 16,
    roll: 12,
    ditherAmplitude: 5,
    features: [
      drawNoise('#eda867', { frequency: 0.03, opacity: 0.85 }),
      drawRegion(
        '#63483f',
        'M-90 -8L-52 -4L-40 6L-34 -2L-8 0Q0 8 4 28Q16 34 20 6L50 2L95 -8V-26L36 -20L14 -12L-8 -24L-30 -12L-50 -28L-90 -30ZM-84 56L-40 56Q-44 40 -56 30T-76 34ZM10 52L70 54L60 44L30 44Z',
        { roughness: 18, frequency: 0.11, blur: 1.7, opacity: 0.72 },
      ),
      drawNoise('#8a4128', { frequency: 0.09, opacity: 0.5 }),
      drawHills(0.02),
      scatterCraters(60, 5),
      drawSpots('#fff8f2', [[0, 92, 400, 24]], { roughness: 9, frequency: 0.04, blur: 0.9 }),
    ],
  },
  phobos: {
    baseColor: '#a08f82',
    aspectRatio: 0.84,
    outlineHarmonics: [0.03, 0.028, 0.016, 0.006, 0.008],
    roll: 18,
    features: [
      drawNoise('#6b5a52', { frequency: 0.04, opacity: 0.7 }),
      drawHills(0.41, 0.03),
      drawCanyons(1.2, 'M0 14L70 34M2 4L76 16M2 -6L76 -2M0 -16L70 -22M-6 -26L56 -42'),
      drawCraters([
        [-20, 2, 30],
        [22, 40, 13],
        [24, -30, 11],
      ]),
      scatterCraters(80, 9),
    ],
  },
  deimos: {
    baseColor: '#c0a991',
    aspectRatio: 0.8,
    outlineHarmonics: [0.058, 0.016, 0.018],
    roll: -24,
    features: [
      drawNoise('#e8d8c0', { frequency: 0.03, opacity: 0.8 }),
      drawHills(0.44, 0.018),
      scatterCraters(30, 6),
      drawCraters([
        [-12, 18, 14],
        [20, -8, 10],
      ]),
    ],
  },
};
