import type { Bitmap } from './bodyArt';

interface ColorCluster {
  pixelIndices: Uint32Array;
  /** Premultiplied RGBA. */
  meanColor: number[];
  /** The channel with the greatest sum of squared deviations, and that sum. */
  widestChannel: number;
  squaredError: number;
}

function createCluster(pixels: Uint8ClampedArray, pixelIndices: Uint32Array): ColorCluster {
  const meanColor: number[] = [];
  const squaredErrors: number[] = [];
  for (let channel = 0; channel < 4; channel++) {
    let sum = 0;
    let squareSum = 0;
    for (const pixelIndex of pixelIndices) {
      const value = pixels[pixelIndex * 4 + channel];
      sum += value;
      squareSum += value * value;
    }
    meanColor.push(sum / pixelIndices.length);
    squaredErrors.push(squareSum - sum * meanColor[channel]);
  }
  const squaredError = Math.max(...squaredErrors);
  return {
    pixelIndices,
    meanColor,
    widestChannel: squaredErrors.indexOf(squaredError),
    squaredError,
  };
}

/** Groups the pixels into at most `colorCount` clusters, always splitting the least uniform one. */
export function quantizeColors(
  { width, height, pixels }: Bitmap,
  colorCount: number,
): ColorCluster[] {
  function splitPixels(
    pixelIndices: Uint32Array,
    channel: number,
    threshold: number,
  ): ColorCluster[] {
    const lowIndices: number[] = [];
    const highIndices: number[] = [];
    for (const index of pixelIndices)
      (pixels[index * 4 + channel] <= threshold ? lowIndices : highIndices).push(index);
    return [lowIndices, highIndices]
      .filter(indices => indices.length > 0)
      .map(indices => createCluster(pixels, new Uint32Array(indices)));
  }

  // Transparent pixels get a cluster of their own, so that they stay fully transparent.
  const clusters = splitPixels(
    new Uint32Array(width * height).map((_, index) => index),
    3,
    0,
  );
  while (clusters.length < colorCount) {
    const squaredErrors = clusters.map(cluster => cluster.squaredError);
    const clusterIndex = squaredErrors.indexOf(Math.max(...squaredErrors));
    const { pixelIndices, widestChannel, meanColor, squaredError } = clusters[clusterIndex];
    if (squaredError === 0) break;
    clusters.splice(
      clusterIndex,
      1,
      ...splitPixels(pixelIndices, widestChannel, meanColor[widestChannel]),
    );
  }
  return clusters;
}
