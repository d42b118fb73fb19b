// Bundles each pages/<name>/main.ts into one HTML string, exported by pages/dist/<name>Html.ts.
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const PAGES_DIRECTORY = path.resolve(__dirname, '../pages');
const OUTPUT_DIRECTORY = path.join(PAGES_DIRECTORY, 'dist');

/** Pages render text from servers, so they get no network access. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; form-action 'none'";

function buildPageHtml(entryPath: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari15', 'chrome90'],
    outdir: OUTPUT_DIRECTORY,
    write: false,
  });
  const getOutput = (extension: string) =>
    outputFiles.find(file => file.path.endsWith(extension))?.text ?? '';
  return [
    '<!doctype html><html lang="en"><head><meta charset="utf-8"><title>Paguro</title>',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">',
    `<style>${getOutput('.css')}</style></head>`,
    `<body><script>${getOutput('.js')}</script></body></html>`,
  ].join('');
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const pageName of readdirSync(PAGES_DIRECTORY)) {
  const entryPath = path.join(PAGES_DIRECTORY, pageName, 'main.ts');
  if (existsSync(entryPath)) {
    writeFileSync(
      path.join(OUTPUT_DIRECTORY, `${pageName}Html.ts`),
      `export const ${pageName}Html: string = ${JSON.stringify(buildPageHtml(entryPath))};\n`,
    );
  }
}
