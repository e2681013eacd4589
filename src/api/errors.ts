/** The server rejected the request. `code` is stable; `message` is for developers only. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly parameter: string | null = null,
  ) {
    super(message);
  }
}

/** No response arrived from the API: no connection, a timeout or a failing gateway. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}
