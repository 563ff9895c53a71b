/** A direction (x right, y up, z towards the viewer) or an RGB colour. */
export type Vector = readonly [number, number, number];

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return radians / (Math.PI / 180);
}

export function clampValue(value: number, min = 0, max = 1): number {
  return Math.min(max, Math.max(min, value));
}

export function computeDotProduct(left: Vector, right: Vector): number {
  return left[0] * right[0] + left[1] * right[1] + left[2] * right[2];
}

export function scaleVector([x, y, z]: Vector, factor: number): Vector {
  return [x * factor, y * factor, z * factor];
}

export function multiplyVectors(left: Vector, right: Vector): Vector {
  return [left[0] * right[0], left[1] * right[1], left[2] * right[2]];
}

export function interpolateVectors(start: Vector, end: Vector, fraction: number): Vector {
  return [
    start[0] + (end[0] - start[0]) * fraction,
    start[1] + (end[1] - start[1]) * fraction,
    start[2] + (end[2] - start[2]) * fraction,
  ];
}

export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / Math.sqrt(computeDotProduct(vector, vector)));
}

/** Rotates anticlockwise around the z axis. */
export function rotateVector([x, y, z]: Vector, degrees: number): Vector {
  const sine = Math.sin(toRadians(degrees));
  const cosine = Math.cos(toRadians(degrees));
  return [x * cosine - y * sine, x * sine + y * cosine, z];
}
