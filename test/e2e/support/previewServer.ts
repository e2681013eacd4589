import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import {
  createReadStream,
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import { DEV_APP_DIRECTORY, ROOT_DIRECTORY } from '../../../scripts/prerequisites';

const EXPORT_DIRECTORY = path.join(DEV_APP_DIRECTORY, 'dist');
const SOURCE_HASH_PATH = path.join(EXPORT_DIRECTORY, 'source-hash');
const SOURCE_DIRECTORIES = ['app', 'src', 'assets', 'dev'];
const GENERATED_PATH_PATTERN = /\/dev\/(dist|\.expo|node_modules)\//;
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.css': 'text/css',
  '.js': 'text/javascript',
  '.mjs': 'text/javascript',
};

function isFile(filePath: string): boolean {
  return statSync(filePath, { throwIfNoEntry: false })?.isFile() ?? false;
}

function hashSources(): string {
  const listPaths = (directory: string, recursive: boolean) =>
    readdirSync(directory, { recursive, encoding: 'utf8' }).map((name) =>
      path.join(directory, name),
    );
  const sourcePaths = [
    ...listPaths(ROOT_DIRECTORY, false).filter((filePath) => /\.(js|json|css)$/.test(filePath)),
    ...SOURCE_DIRECTORIES.flatMap((name) => listPaths(path.join(ROOT_DIRECTORY, name), true)),
  ].filter((filePath) => !GENERATED_PATH_PATTERN.test(filePath) && isFile(filePath));
  const hash = createHash('sha256');
  for (const filePath of sourcePaths.sort()) hash.update(filePath).update(readFileSync(filePath));
  return hash.digest('hex');
}

/** Exports the browser preview, unless the last export was made from the same sources. */
async function exportPreview(): Promise<void> {
  const sourceHash = hashSources();
  if (existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash) return;
  console.log('Exporting the browser preview...');
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--no-minify'],
    { cwd: DEV_APP_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1' }, maxBuffer: Infinity },
  );
  writeFileSync(SOURCE_HASH_PATH, sourceHash);
}

/** Serves the exported preview on a free loopback port until this process exits. */
export async function startPreviewServer(): Promise<string> {
  await exportPreview();
  const server = createServer((request, response) => {
    // The URL parser removes dot segments, so the path stays inside EXPORT_DIRECTORY.
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const requestedPath = path.join(EXPORT_DIRECTORY, pathname.replaceAll('%40', '@'));
    const filePath = isFile(requestedPath)
      ? requestedPath
      : path.join(EXPORT_DIRECTORY, 'index.html');
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    createReadStream(filePath).pipe(response.setHeader('Content-Type', contentType));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
