import { build, type Plugin } from 'esbuild';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';

const CONTENT_SECURITY_POLICY =
  "default-src 'none';script-src 'unsafe-inline';style-src 'unsafe-inline';font-src data:";
const KATEX_FONT_PATTERN =
  /fonts\/KaTeX_(Main-Regular|Math-Italic|Size\d-Regular|Caligraphic-Regular)\.woff2/;
const PRINTABLE_ASCII = String.fromCharCode(
  ...Array.from({ length: 95 }, (_, index) => 32 + index),
);
const INTER_SUBSETS = [
  {
    fileName: 'Inter-Regular.ttf',
    weight: 400,
    characters: `${PRINTABLE_ASCII}’−×·°µΩÅ′″⁻⁰¹²³⁴⁵⁶⁷⁸⁹`,
  },
  { fileName: 'Inter-SemiBold.ttf', weight: 600, characters: '0123456789' },
];

/** Keeps only the WOFF2 source of the KaTeX fonts that the app's LaTeX uses. */
const katexFontFilter: Plugin = {
  name: 'katex-font-filter',
  setup(pluginBuild) {
    pluginBuild.onLoad({ filter: /katex\.css$/ }, ({ path: filePath }) => ({
      loader: 'css',
      contents: readFileSync(filePath, 'utf8').replace(/@font-face\s*{[^}]*}/g, rule => {
        const fontPath = KATEX_FONT_PATTERN.exec(rule)?.[0];
        return fontPath ? rule.replace(/src:[^;]*/, `src: url(${fontPath})`) : '';
      }),
    }));
  },
};

export async function bundleFile(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari15', 'chrome90'],
    loader: { '.woff2': 'dataurl' },
    plugins: [katexFontFilter],
  });
  return outputFiles[0].text;
}

/** esbuild leaves regular expressions unescaped, and Hermes stores a non-ASCII string as UTF-16. */
function escapeNonAscii(script: string): string {
  return script.replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

async function buildInterFontFaces(): Promise<string> {
  const rules = [];
  for (const { fileName, weight, characters } of INTER_SUBSETS) {
    const font = readFileSync(path.join('assets/native/fonts', fileName));
    const subset = await subsetFont(font, characters, {
      targetFormat: 'woff2',
      noLayoutClosure: true,
    });
    rules.push(
      `@font-face{font-family:Inter;font-weight:${weight};src:url(data:font/woff2;base64,${subset.toString('base64')})}`,
    );
  }
  return rules.join('');
}

/** Bundles `main.ts` and `style.css` of `pageDirectory` into one HTML document that loads nothing. */
export async function bundlePage(pageDirectory: string): Promise<string> {
  const script = escapeNonAscii(await bundleFile(path.join(pageDirectory, 'main.ts')));
  const style = await bundleFile(path.join(pageDirectory, 'style.css'));
  return [
    '<!doctype html><html lang="en-GB"><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    '<meta name="viewport" content="width=device-width,initial-scale=1,maximum-scale=1,user-scalable=no">',
    `<style>${await buildInterFontFaces()}${style}</style>`,
    `</head><body><script>${script}</script></body></html>`,
  ].join('');
}
