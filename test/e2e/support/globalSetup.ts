import { startBackend } from '../../../scripts/backend';
import { startPreviewServer } from './previewServer';
import { publishStack } from './stack';

export default async function startStack(): Promise<() => Promise<void>> {
  const [backend, previewUrl] = await Promise.all([
    startBackend('test'),
    process.env.PREVIEW_URL || startPreviewServer(),
  ]);
  const { apiPort, databaseUrl, valhallaUrl, mailDirectory } = backend.addresses;
  publishStack({
    databaseUrl,
    valhallaUrl,
    mailDirectory: mailDirectory!,
    apiUrl: `http://127.0.0.1:${apiPort}`,
    previewUrl,
  });
  return backend.stop;
}
