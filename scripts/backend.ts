import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { findServerProgram, SERVER_DIRECTORY } from './prerequisites';

/** The JSON line that server/dev/stack prints when it is ready. */
export interface BackendAddresses {
  apiPort: number;
  databaseUrl: string;
  valhallaUrl: string;
  /** In test mode: holds one JSON file per received mail. */
  mailDirectory?: string;
  /** With a real extract: "lat,lng" of a position inside it. */
  previewPosition?: string;
}

export interface Backend {
  addresses: BackendAddresses;
  /** Resolves when the backend has exited, for any reason. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

/**
 * Starts the database, Valhalla, the mail catcher and the API. They stop when this process exits.
 * If they cannot start, the backend prints the cause and this process exits with status 1.
 */
export async function startBackend(mode: 'development' | 'test'): Promise<Backend> {
  const extractPath = process.env.OSM_EXTRACT;
  const child = spawn(findServerProgram('python'), ['-m', 'dev.stack', mode], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, OSM_EXTRACT: extractPath && path.resolve(extractPath) },
    stdio: ['pipe', 'pipe', 'inherit'],
    // Ctrl-C must not interrupt the clean-up, which starts when stdin closes.
    detached: true,
  });
  const exited = once(child, 'exit');
  const readyLine = await Promise.race([
    once(createInterface(child.stdout), 'line').then(([line]) => line as string),
    exited.then(() => null),
  ]);
  if (readyLine === null) process.exit(1);
  return {
    addresses: JSON.parse(readyLine),
    exited,
    async stop() {
      child.stdin.end();
      await exited;
    },
  };
}
