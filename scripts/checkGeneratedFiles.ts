/** Fails if regenerating the OpenAPI document or the app's API types changes them. */

import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { exitWithMessage, ROOT_DIRECTORY } from './prerequisites';

const GENERATED_PATHS = ['server/openapi.json', 'src/api/schema.d.ts'];

const readContent = (filePath: string) => readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');

const previousContents = GENERATED_PATHS.map(readContent);
const { status } = spawnSync('npm', ['run', '--silent', 'generate:api'], { stdio: 'inherit' });
if (status !== 0) exitWithMessage('`npm run generate:api` failed.');

const stalePaths = GENERATED_PATHS.filter(
  (filePath, index) => readContent(filePath) !== previousContents[index],
);
if (stalePaths.length > 0) {
  exitWithMessage(`Out of date and now regenerated: ${stalePaths.join(', ')}. Commit the result.`);
}
