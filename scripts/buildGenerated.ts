// Writes generated/: the tree-shaken mathjs parser. npm runs this script as `prepare`.
import { buildSync } from 'esbuild';
import { mkdirSync, writeFileSync } from 'node:fs';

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

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildParser();
