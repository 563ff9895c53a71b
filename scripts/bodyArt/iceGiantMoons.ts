// The moons of Uranus and Neptune.
import type { BodyArt } from './bodyArt';
import { drawLines, drawNoise, drawRegion, drawSpots } from './colorFeatures';
import { drawCanyons, drawCraters, drawHills, drawRays, scatterCraters } from './terrainFeatures';

const MIRANDA_GROOVES = [0, 6, 12, 18]
  .map(
    offset =>
      `M-90 ${40 - offset}Q${-36 - offset} ${44 - offset} ${-40 - offset} 0T-90 ${offset - 44}M90 ${44 - offset}L${34 + offset} ${34 - offset}L${30 + offset} ${offset - 24}L90 ${offset - 40}`,
  )
  .join('');

export const ICE_GIANT_MOON_ART: Record<string, BodyArt> = {
  miranda: {
    baseColor: '#c5c8cc',
    outlineHarmonics: [0.004, 0.003, 0.004],
    features: [
      drawRegion(
        '#7a7e88',
        'M-34 8L2 28L22 -6L-6 -32ZM-95 42Q-36 46 -38 0T-95 -46ZM95 46L32 36L28 -26L95 -42Z',
        { roughness: 12, blur: 1.6, opacity: 0.6 },
      ),
      drawRegion('#f1f3f5', 'M2 20L-22 0L8 -18L10 -10L-8 1Z', {
        roughness: 6,
        frequency: 0.16,
        blur: 0.7,
        opacity: 0.8,
      }),
      drawHills(0.04),
      scatterCraters(70, 6),
      drawCanyons(2, MIRANDA_GROOVES),
      drawCanyons(4, 'M-24 -40L10 -42L30 -64'),
    ],
  },
  ariel: {
    baseColor: '#cfccc8',
    features: [
      drawNoise('#94908e', { frequency: 0.045, opacity: 0.7 }),
      drawHills(0.03),
      scatterCraters(120, 5),
      drawCanyons(
        3.8,
        'M-70 -24Q-20 -4 10 -16T76 -4M-40 -44Q0 -26 50 -38M6 -14Q22 14 56 28M-24 -8L-8 18L20 40',
      ),
      drawRays(
        [
          [-36, 22, 18],
          [-8, 44, 9],
        ],
        0.8,
      ),
    ],
  },
  umbriel: {
    baseColor: '#85858a',
    features: [
      drawNoise('#515158', { frequency: 0.05, opacity: 0.7 }),
      drawHills(0.04),
      scatterCraters(220, 13),
      drawLines('#f1f2f5', 3.4, 'M-21 46a9 6.5 0 1 0 18 0a9 6.5 0 1 0 -18 0', {
        roughness: 5,
        frequency: 0.16,
        blur: 0.9,
        opacity: 0.85,
      }),
    ],
  },
  titania: {
    baseColor: '#b9aea8',
    features: [
      drawNoise('#857873', { frequency: 0.04, opacity: 0.7 }),
      drawHills(0.03),
      drawCraters([[22, 40, 17]]),
      scatterCraters(190, 6),
      drawCanyons(3.4, 'M-14 -44Q10 -18 44 4M6 -22L44 -32'),
      drawRays([
        [-34, 12, 15],
        [-10, -8, 10],
        [-44, -28, 11],
      ]),
    ],
  },
  oberon: {
    baseColor: '#a38f88',
    features: [
      drawNoise('#6f5a56', { frequency: 0.045, opacity: 0.8 }),
      drawHills(0.03),
      scatterCraters(200, 9),
      drawRays(
        [
          [-10, -6, 38],
          [-38, 28, 22],
        ],
        0.5,
      ),
      drawCraters([
        [-10, -6, 11],
        [-38, 28, 7],
      ]),
      drawSpots(
        '#4b3d3c',
        [
          [-10, -6, 5, 4.6],
          [-38, 28, 3.2, 2.8],
        ],
        { roughness: 4, blur: 0.5, opacity: 0.85 },
      ),
    ],
  },
  triton: {
    baseColor: '#bfc8c0',
    roll: -12,
    features: [
      drawNoise('#7f9a98', { frequency: 0.16, opacity: 0.6 }),
      drawSpots('#f4efe6', [[0, -58, 150, 66]], { roughness: 18, blur: 3, opacity: 0.8 }),
      drawSpots('#ecc5b6', [[0, -62, 150, 62]], { roughness: 20, blur: 0.6 }),
      drawNoise('#fbf3ea', { frequency: 0.09, threshold: 0.52, contrast: 6, opacity: 0.5 }),
      drawLines(
        '#6a5350',
        1.8,
        'M-40 -26l9 6M-18 -36l11 7M4 -22l9 6M-22 -16l6 4M18 -40l11 6M-46 -44l10 5',
        { roughness: 4, blur: 0.8, opacity: 0.7 },
      ),
      drawHills(0.02, 0.18),
      drawCanyons(1.5, 'M-60 20Q-10 22 40 52M-20 56Q10 24 60 16'),
    ],
  },
};
