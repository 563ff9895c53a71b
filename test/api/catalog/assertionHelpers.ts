export function getRelativeError(actual: number, expected: number) {
  return Math.abs(actual / expected - 1);
}

export function listDuplicates<T>(values: readonly T[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}
