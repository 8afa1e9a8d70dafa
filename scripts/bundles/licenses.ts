import { readFileSync } from 'node:fs';

export const LICENSES_FILE = 'docs/licenses.txt';

/** How the licence file names the package in this folder. */
export function packageId(folder: string): string {
  const { name, version } = JSON.parse(readFileSync(`${folder}/package.json`, 'utf8'));
  return `${name}@${version}`;
}
