import { readFileSync } from 'node:fs';

import { exportBundles } from './exportBundles';
import { LICENSES_FILE, packageId } from './licenses';
import { sourceWorklets } from './sourceWorklets';

const MAX_BYTES = 8_000_000;
const FONT_WEIGHTS_USED = 2;
const HERMES_MAGIC = 'c61fbc03c103191f';

const licenses = readFileSync(LICENSES_FILE, 'utf8');
const naming = (culprits: string[]): string => (culprits.length ? `: ${culprits.join(' ')}` : '');

for (const { platform, code, bytesWithAssets, assetTypes, packages } of exportBundles()) {
  const asSource = sourceWorklets(code);
  const unlisted = packages.map(packageId).filter((id) => !licenses.includes(`\n${id} `));
  const checks = {
    'is Hermes bytecode': code.subarray(0, 8).toString('hex') === HERMES_MAGIC,
    [`is ${(bytesWithAssets / 1e6).toFixed(2)} MB with its assets, of ${MAX_BYTES / 1e6} allowed`]:
      bytesWithAssets <= MAX_BYTES,
    [`holds none of the app's worklets as source${naming(asSource.app)}`]: !asSource.app.length,
    // If these were not found either, the check above would be blind.
    "holds the libraries' worklets as source": asSource.libraries.length > 0,
    'holds the catalog': code.includes('Betelgeuse'),
    'holds no CanvasKit': !packages.some((folder) => folder.includes('canvaskit')),
    'holds only the font weights used':
      assetTypes.filter((type) => type === 'ttf').length === FONT_WEIGHTS_USED,
    [`holds no package that build:notices has yet to list${naming(unlisted)}`]: !unlisted.length,
  };
  for (const [check, holds] of Object.entries(checks)) {
    console.log(`${holds ? 'ok    ' : 'FAILED'} ${platform} ${check}`);
    if (!holds) process.exitCode = 1;
  }
}
