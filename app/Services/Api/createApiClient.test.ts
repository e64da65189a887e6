import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { FakeServer } from '@test/FakeServer/FakeServer';
import { HttpError } from '@test/FakeServer/ServerState';

import { createApiClient } from './createApiClient';
import { describeApiError } from './describeApiError';

const requestCode = (fetch) =>
  createApiClient('https://api.example.com', fetch)
    .requestSignInCode('sam@example.com')
    .catch((error) => error);

afterEach(() => jest.useRealTimers());

test('schema.generated.ts matches server/openapi.json (run "npm run generate:api")', () => {
  const generatedSource = execFileSync('node_modules/.bin/openapi-typescript', [
    'server/openapi.json',
  ]);

  expect(readFileSync(`${__dirname}/schema.generated.ts`, 'utf8')).toBe(String(generatedSource));
});

test.each([
  [9_999, 'pending'],
  [10_000, 'timeout'],
])('a request without a response after %i ms is %s', async (elapsedMs, expected) => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const server = new FakeServer();
  server.delay('requestSignInCode');
  const code = requestCode(server.fetch).then((error) => error.code);

  jest.advanceTimersByTime(elapsedMs);

  const pending = new Promise((resolve) => setImmediate(resolve, 'pending'));
  expect(await Promise.race([code, pending])).toBe(expected);
});

test('a failed connection is network_unreachable', async () => {
  const error = await requestCode(() => Promise.reject(new TypeError('fetch failed')));

  expect(error.code).toBe('network_unreachable');
});

test.each([
  ['an HTML page', '<h1>Bad gateway</h1>'],
  ['an unknown code', '{"code":"constructor","message":""}'],
])('an error body with %s is unexpected_response', async (_description, body) => {
  const error = await requestCode(async () => new Response(body, { status: 502 }));

  expect(error.code).toBe('unexpected_response');
});

test.each([
  ['1', 'Too many attempts. Try again in 1 second.'],
  ['61', 'Too many attempts. Try again in 2 minutes.'],
  ['7200', 'Too many attempts. Try again in 2 hours.'],
  ['', 'Too many attempts. Try again later.'],
])('Retry-After %p is described as %p', async (retryAfter, expected) => {
  const server = new FakeServer();
  server.fail(
    'requestSignInCode',
    new HttpError(429, 'rate_limited', { 'Retry-After': retryAfter }),
  );

  expect(describeApiError(await requestCode(server.fetch))).toBe(expected);
});

test('a response body that never ends and ignores the signal is a timeout', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const result = requestCode(async () => new Response(new ReadableStream()));

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toMatchObject({ code: 'timeout' });
});
