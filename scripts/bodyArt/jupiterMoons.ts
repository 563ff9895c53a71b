import type { BodyArt } from './bodyArt';
import { drawLines, drawNoise, drawSpots } from './colorFeatures';
import { drawHills, drawRays, scatterCracks, scatterCraters } from './terrainFeatures';

const IO_VOLCANOES = [
  [-20, -18],
  [14, 16],
  [-44, 20],
  [32, -24],
  [-8, 38],
  [48, 8],
  [-58, -12],
  [6, -44],
  [-18, 10],
];

export const JUPITER_MOON_ART: Record<string, BodyArt> = {
  io: {
    baseColor: '#ecd257',
    limbColor: [175, 150, 95],
    ditherAmplitude: 6,
    features: [
      drawNoise('#fdf8dc', { frequency: 0.04, contrast: 6, threshold: 0.5, opacity: 0.9 }),
      drawNoise('#dc862c', { frequency: 0.055, contrast: 5, threshold: 0.5, opacity: 0.85 }),
      drawSpots(
        '#96602f',
        [
          [0, 84, 200, 30],
          [0, -84, 200, 30],
        ],
        { roughness: 20, blur: 5, opacity: 0.75 },
      ),
      drawLines('#d8481e', 5.5, 'M-36 -18a16 14 0 1 0 32 0a16 14 0 1 0 -32 0', {
        roughness: 5,
        blur: 2,
        opacity: 0.8,
      }),
      drawSpots(
        '#c4561f',
        IO_VOLCANOES.map(([x, y]) => [x, y, 5, 4.2]),
        { roughness: 7, blur: 1.2, opacity: 0.7 },
      ),
      drawSpots(
        '#33211a',
        IO_VOLCANOES.map(([x, y]) => [x, y, 2.4, 1.9]),
        { roughness: 6, frequency: 0.18 },
      ),
      drawNoise('#4a2c1a', { frequency: 0.17, contrast: 12, threshold: 0.72 }),
      drawHills(0.02),
    ],
  },
  europa: {
    baseColor: '#ece5d6',
    features: [
      drawNoise('#c3d3de', { frequency: 0.025, opacity: 0.8 }),
      drawSpots(
        '#b87d4e',
        [
          [26, -4, 32, 24],
          [-44, 4, 16, 12],
        ],
        { roughness: 42, frequency: 0.07, blur: 0.8, opacity: 0.5 },
      ),
      scatterCracks('#b07b58', 0.35, 60),
      scatterCracks('#9a5230', 0.8, 16),
      drawLines('#96492a', 1.6, 'M-80 44Q-10 20 60 -44M-70 -36Q-20 14 70 36', {
        roughness: 3,
        opacity: 0.75,
      }),
    ],
  },
  ganymede: {
    baseColor: '#bdb2a2',
    features: [
      drawSpots(
        '#6a5b4e',
        [
          [10, 30, 34, 24],
          [-48, -6, 19, 22],
          [4, -28, 22, 13],
          [58, -16, 16, 18],
        ],
        { roughness: 28, frequency: 0.06, blur: 1.1, opacity: 0.75 },
      ),
      scatterCracks('#c4baab', 1.3, 14),
      drawNoise('#e9e6e2', { frequency: 0.1, threshold: 0.5, opacity: 0.55 }),
      drawHills(0.02),
      scatterCraters(110, 5),
      drawRays(
        [
          [-20, -34, 24],
          [-30, 24, 12],
          [28, 0, 11],
          [12, 38, 6],
        ],
        0.8,
      ),
    ],
  },
  callisto: {
    baseColor: '#6c6054',
    features: [
      drawNoise('#a08f78', { frequency: 0.05, opacity: 0.8 }),
      drawSpots('#dccdb2', [[-22, 16, 10, 10]], { roughness: 8, blur: 2, opacity: 0.85 }),
      drawLines(
        '#c5b59a',
        1.2,
        [16, 22, 29].map(radius => `M-22 ${16 - radius}a${radius} ${radius} 0 1 0 0.1 0`).join(''),
        { roughness: 5, blur: 0.5, opacity: 0.45 },
      ),
      drawNoise('#f5f0e6', { frequency: 0.3, contrast: 7, threshold: 0.64, opacity: 0.9 }),
      scatterCraters(260, 6),
      drawRays(
        [
          [16, -22, 12],
          [-40, -28, 10],
          [24, 34, 9],
        ],
        0.8,
      ),
    ],
  },
};
