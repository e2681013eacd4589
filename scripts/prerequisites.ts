import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.dirname(__dirname);
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const DEV_APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_CHROME_PATH = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** Ends the process with one line that names the fix, and no stack trace. */
export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function findOnPath(name: string): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  return directories.map((directory) => path.join(directory, name)).find(existsSync);
}

/** Returns the path of a program in the server's virtual environment. */
export function findServerProgram(name: string): string {
  const binaryDirectory = path.join(SERVER_DIRECTORY, '.venv', 'bin');
  if (existsSync(path.join(binaryDirectory, 'wayfill'))) return path.join(binaryDirectory, name);
  return exitWithMessage(
    findOnPath('poetry')
      ? "The server's packages are not installed: run `poetry -P server install`."
      : 'Poetry is not installed: install Poetry 2, then run `poetry -P server install`.',
  );
}

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const candidates = configuredPath
    ? [configuredPath]
    : [...CHROMIUM_NAMES.map(findOnPath), MACOS_CHROME_PATH];
  return (
    candidates.find((candidate) => candidate && existsSync(candidate)) ??
    exitWithMessage('Chromium was not found: install it, or set CHROMIUM_PATH to its executable.')
  );
}
