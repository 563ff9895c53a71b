import fc from 'fast-check';
import { LABEL_MARGIN, layOutChart } from '../../webview/chart/layout';

function measureText(text) {
  return 0.62 * text.length;
}

const rangeArbitrary = fc
  .record({
    mantissa: fc.integer({ min: -9999, max: 9999 }),
    exponent: fc.integer({ min: -40, max: 40 }),
    spanMantissa: fc.integer({ min: 10, max: 99 }),
    spanExponent: fc.integer({ min: -9, max: 4 }),
  })
  .map(({ mantissa, exponent, spanMantissa, spanExponent }) => {
    const min = mantissa * 10 ** exponent;
    return { min, max: min + spanMantissa * 10 ** (exponent + spanExponent) };
  });

const optionsArbitrary = fc.record({
  viewport: fc.record({ x: rangeArbitrary, y: rangeArbitrary }),
  width: fc.integer({ min: 286, max: 650 }),
  height: fc.integer({ min: 240, max: 560 }),
  fontSize: fc.integer({ min: 11, max: 41 }),
});

function checkLayouts(assertLayout) {
  const property = fc.property(optionsArbitrary, options => {
    const layout = layOutChart({ ...options, decimalSeparator: '.', minLeft: 0, measureText });
    assertLayout(layout, options);
  });
  fc.assert(property, { seed: 1, numRuns: 150 });
}

test('each axis has at least two distinct labels', () => {
  checkLayouts(({ x, y }) => {
    for (const { labels } of [x, y]) {
      expect(labels.length).toBeGreaterThanOrEqual(2);
      expect(new Set(labels.map(label => label.text)).size).toBe(labels.length);
    }
  });
});

test('no label overlaps the previous one', () => {
  checkLayouts(({ x, y }) => {
    for (const { labels } of [x, y]) {
      labels.slice(1).forEach((label, index) => {
        const distance = Math.abs(label.center - labels[index].center);
        expect(distance).toBeGreaterThan((label.length + labels[index].length) / 2);
      });
    }
  });
});

test('no label leaves the page', () => {
  checkLayouts(({ x, y, area, fontSize }, { width }) => {
    for (const { center, length } of x.labels)
      expect(Math.min(center, width - center)).toBeGreaterThan(length / 2);
    for (const { text, center, length } of y.labels) {
      expect(center).toBeGreaterThan(length / 2);
      expect(measureText(text) * fontSize).toBeLessThan(area.left - LABEL_MARGIN);
    }
  });
});

test('the curve has at least half of the width', () => {
  checkLayouts(({ area }, { width }) => {
    expect(area.right - area.left).toBeGreaterThanOrEqual(width / 2);
  });
});
