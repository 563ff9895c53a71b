// Writes generated/: the tree-shaken mathjs parser, the WebView pages, the formula image index and
// the licence texts. npm runs this script as `prepare`.
import { buildSync } from 'esbuild';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { bundlePage } from './bundlePage';
import { getImagePath, readManifest } from './formulaImageManifest';
import { readLicences } from './licences';

const OUTPUT_DIRECTORY = 'generated';

/** Metro does not tree-shake, and the whole of mathjs takes about 100 times longer to load. */
function buildParser(): void {
  buildSync({
    stdin: {
      contents: `import { create, parseDependencies } from 'mathjs/number';
        export const { parse: parseSyntaxTree } = create({ parseDependencies });`,
      resolveDir: '.',
    },
    bundle: true,
    format: 'esm',
    minify: true,
    outfile: `${OUTPUT_DIRECTORY}/mathjsParser.js`,
  });
  writeFileSync(
    `${OUTPUT_DIRECTORY}/mathjsParser.d.ts`,
    `export function parseSyntaxTree(text: string): import('mathjs').MathNode;\n`,
  );
}

/** Each directory of webview/ is a page: webview/math becomes mathPage.json. */
async function buildPages(): Promise<void> {
  const directories = readdirSync('webview', { withFileTypes: true }).filter(entry =>
    entry.isDirectory(),
  );
  for (const { name } of directories) {
    const html = await bundlePage(`webview/${name}`);
    writeFileSync(`${OUTPUT_DIRECTORY}/${name}Page.json`, JSON.stringify({ html }));
  }
}

/** A bundler includes only the images that a static import names. */
function buildFormulaImageIndex(): void {
  const entries = Object.entries(readManifest());
  const lines = [
    `import type { ImageSourcePropType } from 'react-native';`,
    ...entries.map(([id], index) => `import image${index} from '../${getImagePath(id)}';`),
    'interface FormulaImage { source: ImageSourcePropType; widthEm: number; heightEm: number }',
    'export const formulaImages: Record<string, FormulaImage> = {',
    ...entries.map(
      ([id, { widthEm, heightEm }], index) =>
        `  '${id}': { source: image${index}, widthEm: ${widthEm}, heightEm: ${heightEm} },`,
    ),
    '};',
  ];
  writeFileSync(`${OUTPUT_DIRECTORY}/formulaImages.ts`, lines.join('\n'));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildParser();
buildFormulaImageIndex();
writeFileSync(`${OUTPUT_DIRECTORY}/licences.json`, JSON.stringify(readLicences()));
void buildPages();
