import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const MAX_BYTES = 8_000_000;
const FONT_WEIGHTS_USED = 2;
const HERMES_MAGIC = 'c61fbc03c103191f';
const FOLDER = 'dist/native';

interface Exported {
  readonly bundle: string;
  readonly assets: readonly { readonly path: string; readonly ext: string }[];
}

const platforms = ['--platform', 'android', '--platform', 'ios'];
execFileSync('npx', ['expo', 'export', ...platforms, '--source-maps', '--output-dir', FOLDER], {
  stdio: 'inherit',
});

const read = (path: string): Buffer => readFileSync(`${FOLDER}/${path}`);
const exported: Record<string, Exported> = JSON.parse(
  read('metadata.json').toString(),
).fileMetadata;

for (const [platform, { bundle, assets }] of Object.entries(exported)) {
  const files = [bundle, ...assets.map(({ path }) => path)];
  const bytes = files.reduce((sum, path) => sum + statSync(`${FOLDER}/${path}`).size, 0);
  const { sources }: { sources: string[] } = JSON.parse(read(`${bundle}.map`).toString());
  const checks = {
    'is Hermes bytecode': read(bundle).subarray(0, 8).toString('hex') === HERMES_MAGIC,
    [`is ${(bytes / 1e6).toFixed(2)} MB with its assets, of ${MAX_BYTES / 1e6} allowed`]:
      bytes <= MAX_BYTES,
    'holds the catalog': read(bundle).includes('Betelgeuse'),
    'holds no CanvasKit': !sources.some((source) => source.includes('canvaskit')),
    'holds only the font weights used':
      assets.filter(({ ext }) => ext === 'ttf').length === FONT_WEIGHTS_USED,
  };
  for (const [check, holds] of Object.entries(checks)) {
    console.log(`${holds ? 'ok    ' : 'FAILED'} ${platform} ${check}`);
    if (!holds) process.exitCode = 1;
  }
}
