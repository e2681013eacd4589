/** `npm run dev`: the backend in the background and Expo in the foreground. */

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { startBackend, type BackendAddresses } from './backend';
import { DEV_APP_DIRECTORY, exitWithMessage } from './prerequisites';

async function checkExpoPort(port: number): Promise<void> {
  try {
    const server = createServer().listen(port);
    await once(server, 'listening');
    await once(server.close(), 'close');
  } catch {
    exitWithMessage(`Port ${port} is in use or invalid: set EXPO_PORT to a free port.`);
  }
}

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
}

function printAddresses(addresses: BackendAddresses, expoPort: number): void {
  console.log(`
  Browser preview     http://localhost:${expoPort}
  Development build   http://${findLanAddress() ?? 'localhost'}:${expoPort}
  API                 http://localhost:${addresses.apiPort}/docs
  Valhalla            ${addresses.valhallaUrl}
  DATABASE_URL        ${addresses.databaseUrl}

  Mail, such as sign-in codes, is printed here. Ctrl-C stops everything.
`);
}

async function main(): Promise<void> {
  const expoPort = Number(process.env.EXPO_PORT || 8081);
  await checkExpoPort(expoPort);
  const backend = await startBackend('development');
  printAddresses(backend.addresses, expoPort);

  const expoArguments = [require.resolve('expo/bin/cli'), 'start', '--dev-client'];
  const expo = spawn(process.execPath, [...expoArguments, '--port', String(expoPort)], {
    cwd: DEV_APP_DIRECTORY,
    env: {
      EXPO_PUBLIC_PREVIEW_POSITION: backend.addresses.previewPosition,
      ...process.env,
      EXPO_PUBLIC_API_PORT: String(backend.addresses.apiPort),
    },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => expo.kill());
  }

  const exitCode = await Promise.race([
    once(expo, 'exit').then(() => expo.exitCode ?? 0),
    backend.exited.then(() => 1),
  ]);
  expo.kill();
  await backend.stop();
  process.exitCode = exitCode;
}

void main();
