import { getSpan, panViewport, scaleViewport } from '../../src/components/math/viewport';

const VIEWPORT = { x: { min: 0, max: 8 }, y: { min: -2, max: 2 } };

test('scaling keeps the anchor at the same fraction of each axis', () => {
  expect(scaleViewport(VIEWPORT, VIEWPORT, 0.5, { x: 2, y: 2 })).toEqual({
    x: { min: 1, max: 5 },
    y: { min: 0, max: 2 },
  });
});

test.each([
  [1e-30, 1e-6],
  [1e30, 1e6],
])('a scale of %d is limited to %d', (scale, expectedScale) => {
  const { x } = scaleViewport(VIEWPORT, VIEWPORT, scale, { x: 0, y: 0 });
  expect(getSpan(x) / getSpan(VIEWPORT.x) / expectedScale).toBeCloseTo(1);
});

test('panning stops before a value overflows', () => {
  const viewport = { ...VIEWPORT, x: { min: 0, max: 1e308 } };
  expect(panViewport(viewport, 1, 0)).toEqual(viewport);
});
