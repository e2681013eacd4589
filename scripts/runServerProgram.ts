/** Runs a program from the server's virtual environment in server/, with the given arguments. */

import { spawnSync } from 'node:child_process';

import { findServerProgram, SERVER_DIRECTORY } from './prerequisites';

const [name = 'python', ...programArguments] = process.argv.slice(2);
const { status } = spawnSync(findServerProgram(name), programArguments, {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
