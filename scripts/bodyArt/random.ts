/** Returns a Park–Miller generator of numbers between `min` and `max`. */
export function createRandom(seed: number): (min: number, max: number) => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 2654435761) % modulus;
  return (min, max) => {
    state = (state * 48271) % modulus;
    return min + ((max - min) * state) / modulus;
  };
}
