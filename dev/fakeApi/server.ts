import { createServer, type IncomingMessage, type Server } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import type { Schemas } from '@/api/client';

import { handlers } from './responses';

export const MODES = ['normal', 'delay', 'fail', 'unauthorized'] as const;

export interface FakeApiOptions {
  /** Read for each request, so it can change while the server runs. */
  mode: (typeof MODES)[number];
  delayMs: number;
}

type Reply = [status: number, body: unknown];
type HandlerTable = Record<string, Record<string, (body: unknown) => unknown> | undefined>;

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
};

function createError(status: number, code: string, message: string): Reply {
  return [status, { code, message, parameter: null } satisfies Schemas['ErrorResponse']];
}

async function createReply(
  request: IncomingMessage,
  { mode, delayMs }: FakeApiOptions,
): Promise<Reply> {
  const { method = 'GET', url = '/', headers } = request;
  if (method === 'OPTIONS') return [204, null];
  if (mode === 'delay') await setTimeout(delayMs, undefined, { ref: false });
  if (mode === 'fail') return createError(503, 'DATABASE_UNAVAILABLE', 'The mode is "fail".');
  if (mode === 'unauthorized' && headers.authorization) {
    return createError(401, 'UNAUTHORIZED', 'The mode is "unauthorized".');
  }

  const [path = '/'] = url.split('?');
  const table = handlers as HandlerTable;
  const handler = (table[path] ?? table[path.replace(/[^/]+$/, '{id}')])?.[method.toLowerCase()];
  if (!handler) return createError(404, 'NOT_FOUND', `No fixed response for ${method} ${path}.`);
  const body = handler(JSON.parse((await text(request)) || 'null'));
  return [body === null ? 204 : 200, body];
}

export function createFakeApiServer(options: FakeApiOptions): Server {
  return createServer(async (request, response) => {
    const [status, body] = await createReply(request, options).catch((error: Error) =>
      createError(422, 'INVALID_PARAMETER', error.message),
    );
    response.writeHead(status, { ...CORS_HEADERS, 'Content-Type': 'application/json' });
    response.end(body === null ? undefined : JSON.stringify(body));
  });
}
