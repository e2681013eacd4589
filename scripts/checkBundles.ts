/** Exports the Android and iOS bundles, and fails if one holds development code or is too large. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { exitWithMessage, ROOT_DIRECTORY } from './prerequisites';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const MAX_BUNDLE_BYTES = 7_000_000;
const FORBIDDEN_SOURCE = /^\/?(dev|test|node_modules\/(maplibre-gl|react-native-web))\//;

function exportBundles(): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
      cwd: ROOT_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
    },
  );
}

function findBundlePath(platform: string): string {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo', 'static', 'js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  return path.join(directory, fileName ?? exitWithMessage(`No Hermes bundle in ${directory}`));
}

function checkBundle(platform: string): void {
  const bundlePath = findBundlePath(platform);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  // Guards against a change of the source map's path format, which would disable the next check.
  if (!sources.some((source) => /^\/?src\//.test(source))) {
    exitWithMessage(`The ${platform} source map has no path relative to the project root.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    exitWithMessage(`The ${platform} bundle contains: ${forbiddenSources.join(', ')}`);
  }
  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    exitWithMessage(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}.`);
  }
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, no development code`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
