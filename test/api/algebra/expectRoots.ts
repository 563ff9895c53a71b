/** Asserts that `actual` has the roots of `expected`, each within the relative `tolerance`. */
export function expectRoots(actual, expected, tolerance = 1e-12) {
  const matchedRoots = actual?.map((root, index) =>
    Math.abs(root - expected[index]) <= tolerance * Math.abs(expected[index])
      ? expected[index]
      : root,
  );
  expect(matchedRoots).toEqual(expected);
}
