import { listTicks } from '../../webview/chart/ticks';

test.each([
  [0, 10, '.', '0 2 4 6 8 10'],
  [-1.1, 1.1, '.', '−1 −0.5 0 0.5 1'],
  [0, 0.5, ',', '0 0,1 0,2 0,3 0,4 0,5'],
  [0, 4.5e-34, '.', '0 1e-34 2e-34 3e-34 4e-34'],
  [0, 2e6, '.', '0 5e5 1e6 1.5e6 2e6'],
  [1, 1.000000004, '.', '1 1.000000001 1.000000002 1.000000003 1.000000004'],
  [-8e307, 8e307, '.', '−5e307 0 5e307'],
  [0, 4e-310, '.', '0 1e-310 2e-310 3e-310 4e-310'],
])('labels %d to %d with separator "%s" as %s', (min, max, separator, expectedLabels) => {
  const labels = listTicks({ min, max }, 5, separator).map(tick => tick.label);
  expect(labels.join(' ')).toBe(expectedLabels);
});
