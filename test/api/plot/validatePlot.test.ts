import { validatePlot } from '../../../src/api/plot';

const VALID_PLOT = { expression: 'sin(x)', xMin: 0, xMax: 1, samples: 400 };

describe('validatePlot', () => {
  test.each(['X²', 'y = 2x', 'Y=2', 'f(x) = sin x'])('accepts %s', expression => {
    expect(validatePlot({ ...VALID_PLOT, expression })).toEqual([]);
  });

  test.each(
    [
      [{ expression: 'y = 2t' }, { field: 'expression', reason: 'unknown-symbol', position: 6 }],
      [{ expression: 'x = 2' }, { field: 'expression', reason: 'unexpected-equals' }],
      [{ expression: 'x'.repeat(1e6) }, { field: 'expression', reason: 'too-long' }],
      [{ xMin: NaN }, { field: 'range', reason: 'not-finite' }],
      [{ xMin: 1 }, { field: 'range', reason: 'not-ascending' }],
      [
        { xMin: -1e308, xMax: 1e308 },
        { field: 'range', reason: 'too-wide' },
      ],
      [{ xMin: 1 - 1e-15 }, { field: 'range', reason: 'too-narrow' }],
      [{ samples: 400.5 }, { field: 'samples', reason: 'not-integer' }],
      [{ samples: 49 }, { field: 'samples', reason: 'too-few' }],
      [{ samples: 2001 }, { field: 'samples', reason: 'too-many' }],
    ].map(([overrides, error]) => ({ overrides, error })),
  )('reports $error.reason', ({ overrides, error }) => {
    expect(validatePlot({ ...VALID_PLOT, ...overrides })).toMatchObject([error]);
  });

  test('reports every invalid field at once', () => {
    const errors = validatePlot({ expression: '', xMin: 1, xMax: 0, samples: 0 });
    expect(errors.map(error => error.field)).toEqual(['expression', 'range', 'samples']);
  });
});
