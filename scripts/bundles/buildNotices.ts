import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { init as listLicenses, type ModuleInfo } from 'license-checker-rseidelsohn';

import { dependencies } from '../../package.json';

import { exportBundles } from './exportBundles';
import { LICENSES_FILE, packageId } from './licenses';

const HEADING = 'The licences of the libraries that ship. Written by `npm run build:notices`.';
const RULE = `\n\n${'='.repeat(100)}\n\n`;
const FONT_LICENSE = 'node_modules/@expo-google-fonts/ibm-plex-mono/LICENSE_FONT';

// Most of what npm installs for Expo is build tools, so the bundles say what really ships.
const named = new Set(
  [
    ...exportBundles().flatMap(({ packages }) => packages),
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
  ].map(packageId),
);
/** An Expo module's native code is linked whether or not any script imports it. */
const ships = (id: string, { path }: ModuleInfo): boolean =>
  named.has(id) || existsSync(`${path}/expo-module.config.json`);

/** Where a package has no licence file, the tool offers its README, which is no licence. */
const textOf = ({ licenseFile = '' }: ModuleInfo): string =>
  /(licen[cs]e|copying)[^/\\]*$/i.test(licenseFile)
    ? readFileSync(licenseFile, 'utf8').replaceAll('\r', '').trim()
    : 'These packages state their licence and carry no text of it. See their repositories.';

listLicenses({ start: '.' }, (error, installed) => {
  if (error) throw error;
  const linesByText = new Map<string, string[]>();
  for (const [id, info] of Object.entries(installed)) {
    if (!ships(id, info)) continue;
    const line = `${id} (${info.licenses}) ${info.repository ?? ''}`.trim();
    linesByText.set(textOf(info), [...(linesByText.get(textOf(info)) ?? []), line]);
  }
  linesByText.set(textOf({ licenseFile: FONT_LICENSE }), ['The typeface IBM Plex Mono (OFL-1.1)']);

  const sections = [...linesByText].map(([text, lines]) => `${lines.join('\n')}\n\n${text}`);
  writeFileSync(LICENSES_FILE, `${[HEADING, ...sections].join(RULE)}\n`);
  console.log(`Wrote ${LICENSES_FILE}`);
});
