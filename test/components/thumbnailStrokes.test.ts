import {
  listThumbnailStrokes,
  MAX_STROKE_COUNT,
  THUMBNAIL_WIDTH,
} from '../../src/screens/graphs/thumbnailStrokes';
import { createPlotDraft } from '../fixtures/records';

function listStrokes(expression) {
  return listThumbnailStrokes(createPlotDraft({ expression, xMin: -5, xMax: 5 }));
}

test('draws a straight line with one stroke', () => {
  expect(listStrokes('2x + 1')).toHaveLength(1);
});

test.each(['sin(200x)', 'tan(100x)', '1e300 x^3', '6.6e-34'])(
  'limits the stroke count of %s',
  expression => {
    const strokeCount = listStrokes(expression).length;
    expect(strokeCount).toBeGreaterThan(0);
    expect(strokeCount).toBeLessThanOrEqual(MAX_STROKE_COUNT);
  },
);

test('draws no stroke across a pole', () => {
  const crossingStrokes = listStrokes('1/x').filter(
    ({ center, length, angle }) =>
      Math.abs(center.x - THUMBNAIL_WIDTH / 2) < (length / 2) * Math.cos(angle),
  );
  expect(crossingStrokes).toEqual([]);
});

test.each(['sqrt(-1 - x^2)', 'sin(x'])('draws nothing for %s', expression => {
  expect(listStrokes(expression)).toEqual([]);
});
