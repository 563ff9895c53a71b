import type { BodyArt } from './bodyArt';
import { drawBands, drawLines, drawNoise, drawSpots } from './colorFeatures';

export const GIANT_PLANET_ART: Record<string, BodyArt> = {
  jupiter: {
    baseColor: '#9c8d7c',
    aspectRatio: 0.935,
    limbColor: [170, 150, 130],
    roll: 6,
    ditherAmplitude: 5,
    features: [
      drawBands(
        [
          [56, '#b9a184'],
          [44, '#e3d0b0'],
          [37, '#b98a62'],
          [31, '#f3e6cd'],
          [20, '#b06a42'],
          [7, '#f7ecd8'],
          [1, '#e8c592'],
          [-2, '#f5e8d0'],
          [-8, '#b9764c'],
          [-20, '#f1e2c6'],
          [-30, '#c09a72'],
          [-37, '#e0cdad'],
          [-46, '#b39c80'],
          [-58, '#9c8d7c'],
        ],
        { roughness: 6, frequency: 0.12, blur: 0.5 },
      ),
      drawNoise('#8a4f30', { frequency: 0.3, stretch: 9, swirl: 6, threshold: 0.5, opacity: 0.5 }),
      drawNoise('#fff8ea', {
        frequency: 0.22,
        stretch: 3.5,
        swirl: 9,
        threshold: 0.52,
        opacity: 0.7,
      }),
      drawSpots(
        '#f8eedb',
        [
          [-14, -21, 17, 10],
          [16, -39, 3, 1.8],
          [-8, -41, 2.6, 1.6],
          [-36, -40, 3, 1.7],
        ],
        { roughness: 2, blur: 0.5 },
      ),
      drawSpots('#d0643a', [[-14, -21.5, 13.5, 7.6]], { roughness: 1.5, blur: 0.5 }),
      drawLines('#eda070', 1.1, 'M-24 -22a10 5.2 0 0 1 20 0a8 4.4 0 0 1 -16 1a5 2.6 0 0 1 10 -1', {
        blur: 0.5,
        opacity: 0.8,
      }),
    ],
  },
  saturn: {
    baseColor: '#98998a',
    aspectRatio: 0.91,
    limbColor: [200, 175, 130],
    viewLatitude: 24,
    roll: 24,
    rings: [
      { radii: [1.22, 1.46], color: [150, 132, 108], opacity: 0.5 },
      { radii: [1.46, 1.84], color: [226, 202, 156], opacity: 0.98 },
      { radii: [1.91, 2.1], color: [194, 174, 140], opacity: 0.94 },
      { radii: [2.1, 2.16], color: [176, 158, 130], opacity: 0.9 },
    ],
    features: [
      drawBands(
        [
          [74, '#bfa877'],
          [60, '#dcc08a'],
          [50, '#c8a46a'],
          [43, '#ecd29a'],
          [32, '#d4aa6b'],
          [22, '#e6c487'],
          [14, '#f8e6b6'],
          [-6, '#d9b578'],
        ],
        { blur: 1.4 },
      ),
      drawNoise('#a87f4a', { frequency: 0.3, stretch: 80, opacity: 0.35 }),
    ],
  },
  uranus: {
    baseColor: '#cdeeea',
    limbColor: [130, 205, 222],
    viewLatitude: 34,
    roll: 72,
    ditherAmplitude: 4,
    rings: [
      { radii: [1.2, 1.222], color: [140, 175, 195], opacity: 0.6 },
      { radii: [1.29, 1.33], color: [160, 198, 216], opacity: 0.9 },
    ],
    features: [
      drawBands(
        [
          [64, '#b5e5e5'],
          [48, '#c0eae8'],
          [41, '#a5e1e6'],
          [22, '#93d7e2'],
          [8, '#9cdde5'],
          [-4, '#80c9dc'],
        ],
        { blur: 3 },
      ),
      drawSpots(
        '#fff',
        [
          [24, 26, 7, 1.6],
          [-18, 18, 5, 1.2],
        ],
        { blur: 1, opacity: 0.6 },
      ),
    ],
  },
  neptune: {
    baseColor: '#3d68cf',
    aspectRatio: 0.983,
    limbColor: [120, 175, 255],
    roll: 16,
    ditherAmplitude: 4,
    features: [
      drawBands(
        [
          [56, '#4a80e6'],
          [30, '#5590f0'],
          [6, '#467ce6'],
          [-30, '#548cee'],
          [-46, '#3760c8'],
          [-62, '#4a80e2'],
        ],
        { roughness: 3, blur: 3 },
      ),
      drawNoise('#8fbfff', { frequency: 0.14, stretch: 16, swirl: 4, opacity: 0.35 }),
      drawSpots(
        '#233f9f',
        [
          [-18, -12, 15, 8],
          [24, -46, 7, 3],
        ],
        { roughness: 3, blur: 1.3, opacity: 0.9 },
      ),
      drawSpots(
        '#fff',
        [
          [-14, -22, 16, 1.4],
          [-1, -16, 6, 1],
          [-26, 28, 20, 1.1],
          [-2, 32, 14, 0.8],
          [-20, -40, 8, 1.2],
        ],
        { roughness: 4, blur: 0.6, opacity: 0.85 },
      ),
    ],
  },
};
