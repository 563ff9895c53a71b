/** `count` evenly spaced values of x, from `xMin` to `xMax`. */
export interface Grid {
  xMin: number;
  xMax: number;
  step: number;
  count: number;
}

/** Narrows an interval to 1e-15 of its width. */
const BISECTION_COUNT = 50;

export function createGrid(xMin: number, xMax: number, count: number): Grid {
  return { xMin, xMax, step: (xMax - xMin) / (count - 1), count };
}

/** Returns the last x from `inside` towards `outside` at which `isInside` holds. */
export function findBoundary(
  isInside: (x: number) => boolean,
  inside: number,
  outside: number,
): number {
  for (let iteration = 0; iteration < BISECTION_COUNT; iteration++) {
    const middle = inside + (outside - inside) / 2;
    if (isInside(middle)) inside = middle;
    else outside = middle;
  }
  return inside;
}
