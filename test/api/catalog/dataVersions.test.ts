import { readdirSync } from 'node:fs';
import path from 'node:path';
import { getConstant, getDataVersion, listDataVersions } from '../../../src/api/catalog';

const DATA_DIRECTORY = path.join(__dirname, '../../../src/api/catalog/data');

test('every dataset in the data directory has one version', () => {
  const expected = readdirSync(DATA_DIRECTORY)
    .map(fileName => path.basename(fileName, '.json'))
    .filter(dataset => dataset !== 'data-versions');
  const datasets = listDataVersions().map(version => version.dataset);
  expect(datasets.sort()).toEqual(expected.sort());
});

test.each(listDataVersions())('$dataset credits a source', ({ sources }) => {
  expect(sources.length).toBeGreaterThan(0);
});

test.each(listDataVersions())(
  '$dataset is no newer than its bundling date',
  ({ year, bundledAt }) => {
    expect(year).toBeLessThanOrEqual(new Date(bundledAt).getUTCFullYear());
  },
);

test('the year of the constants dataset is that of its measured values', () => {
  expect(getDataVersion('constants').year).toBe(getConstant('G').sourceYear);
});
