import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { runExpo } from '../../dev/expo';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 6_000_000;
const DEV_ONLY_SOURCE = /^\/?(dev|__tests__|e2e|bench|scripts|server)\/|node_modules\/(maplibre-gl|react-native-web)\//;

type PlatformFiles = Record<string, { bundle: string; assets: { ext: string }[] }>;

function readOutputJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

function exportBundles(env: Record<string, string>, extraArgs: string[]): PlatformFiles {
  runExpo(['export', '-p', 'ios', '-p', 'android', '--output-dir', OUTPUT_DIRECTORY, ...extraArgs], env);
  const { fileMetadata } = readOutputJson<{ fileMetadata: PlatformFiles }>('metadata.json');
  assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);
  return fileMetadata;
}

/** Exports both release bundles and asserts that they hold no dev code, include the chart and fit the size limit. */
export function checkBundles(env: Record<string, string>): void {
  for (const [platform, { bundle, assets }] of Object.entries(exportBundles(env, ['--source-maps', '--no-bytecode']))) {
    const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
    assert.ok(
      sources.includes('/src/screens/HomeScreen.tsx'),
      `The ${platform} source map has an unexpected path format`,
    );
    assert.deepEqual(
      sources.filter((source) => DEV_ONLY_SOURCE.test(source)),
      [],
    );
    for (const extension of ['pmtiles', 'pbf']) {
      assert.ok(
        assets.some(({ ext }) => ext === extension),
        `The ${platform} export has no .${extension} asset`,
      );
    }
  }

  // The Hermes compiler has no Linux Arm build.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  for (const [platform, { bundle }] of Object.entries(exportBundles(env, hasHermesCompiler ? [] : ['--no-bytecode']))) {
    const { size } = statSync(join(OUTPUT_DIRECTORY, bundle));
    assert.ok(size < MAX_BUNDLE_BYTES, `The ${platform} bundle is ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
    console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, with the chart and no dev code`);
  }
}
