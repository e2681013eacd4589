import { api, configureApi, readData } from '@/api/client';
import { ApiError, NetworkError } from '@/api/errors';

import { createErrorResponse, FakeApi } from '../fakes/fakeApi';

const answerWith = (response) => new FakeApi().on('get', '/coverage', () => response).install();

afterEach(() => {
  configureApi({ getToken: () => null });
  jest.useRealTimers();
});

test('the body of a successful response is returned', async () => {
  answerWith({ isDemo: true });

  await expect(readData(api.GET('/coverage'))).resolves.toEqual({ isDemo: true });
});

test('an error body becomes an ApiError with its code', async () => {
  answerWith(createErrorResponse(422, 'INVALID_PARAMETER'));

  const error = await api.GET('/coverage').catch((reason) => reason);

  expect(error).toBeInstanceOf(ApiError);
  expect(error).toMatchObject({ status: 422, code: 'INVALID_PARAMETER' });
});

test('a gateway error page becomes a NetworkError', async () => {
  answerWith(new Response('<html>Bad Gateway</html>', { status: 502 }));

  await expect(api.GET('/coverage')).rejects.toBeInstanceOf(NetworkError);
});

test('a request without a response times out as a NetworkError', async () => {
  jest.useFakeTimers();
  configureApi({
    baseUrl: 'https://api.test',
    fetch: (_request, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  });

  const result = api.GET('/coverage').catch((reason) => reason);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toBeInstanceOf(NetworkError);
});

test('the token is sent as a bearer header', async () => {
  const fakeApi = answerWith({});
  configureApi({ getToken: () => 'secret' });

  await api.GET('/coverage');

  expect(fakeApi.requests[0].headers.get('Authorization')).toBe('Bearer secret');
});

test('status 401 reports the rejected token', async () => {
  answerWith(createErrorResponse(401, 'UNAUTHORIZED'));
  const onUnauthorized = jest.fn();
  configureApi({ getToken: () => 'expired', onUnauthorized });

  await expect(api.GET('/coverage')).rejects.toBeInstanceOf(ApiError);

  expect(onUnauthorized).toHaveBeenCalledWith('expired');
});
