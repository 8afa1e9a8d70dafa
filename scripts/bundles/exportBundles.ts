import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const FOLDER = 'dist/native';
const PACKAGE_FOLDER = /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/;

interface Exported {
  readonly bundle: string;
  readonly assets: readonly { readonly path: string; readonly ext: string }[];
}

export interface Bundle {
  readonly platform: string;
  readonly code: Buffer;
  readonly bytesWithAssets: number;
  readonly assetTypes: readonly string[];
  /** The folder of each npm package that has code in the bundle. */
  readonly packages: readonly string[];
}

const read = (path: string): Buffer => readFileSync(`${FOLDER}/${path}`);

function bundleOf(platform: string, { bundle, assets }: Exported): Bundle {
  const files = [bundle, ...assets.map(({ path }) => path)];
  const { sources }: { sources: string[] } = JSON.parse(read(`${bundle}.map`).toString());
  return {
    platform,
    code: read(bundle),
    bytesWithAssets: files.reduce((sum, path) => sum + statSync(`${FOLDER}/${path}`).size, 0),
    assetTypes: assets.map(({ ext }) => ext),
    packages: [...new Set(sources.flatMap((source) => PACKAGE_FOLDER.exec(source)?.[0] ?? []))],
  };
}

/** Builds the release bundles for Android and iOS, which needs neither platform's SDK. */
export function exportBundles(): Bundle[] {
  const options = ['-p', 'android', '-p', 'ios', '--source-maps', '--output-dir', FOLDER];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    stdio: 'inherit',
  });
  const exported: Record<string, Exported> = JSON.parse(
    read('metadata.json').toString(),
  ).fileMetadata;
  return Object.entries(exported).map(([platform, files]) => bundleOf(platform, files));
}
