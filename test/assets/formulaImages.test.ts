import { readdirSync } from 'node:fs';
import { IMAGE_DIRECTORY, readManifest } from '../../scripts/formulaImageManifest';
import { listFormulas } from '../../src/api/catalog';

describe('after `npm run build:formula-images`', () => {
  test('no image is stale', () => {
    const manifest = readManifest();
    const staleFormulas = listFormulas().filter(
      ({ id, displayLatex }) => manifest[id]?.latex !== displayLatex,
    );
    expect(staleFormulas.map(formula => formula.id)).toEqual([]);
  });

  test('there is exactly one image per formula', () => {
    const fileNames = readdirSync(IMAGE_DIRECTORY).filter(fileName => fileName.endsWith('.png'));
    expect(fileNames.sort()).toEqual(
      listFormulas()
        .map(({ id }) => `${id}.png`)
        .sort(),
    );
  });
});
