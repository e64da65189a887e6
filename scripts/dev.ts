import { env } from 'node:process';

import concurrently from 'concurrently';

const { API_PORT, METRO_PORT, PREVIEW_PORT } = env;

const apiUrl = `http://127.0.0.1:${API_PORT}`;
const expoEnvironment = { EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: '1', BROWSER: 'none' };

console.log(`
  Preview   http://localhost:${PREVIEW_PORT}
  Metro     http://localhost:${METRO_PORT}
  API       ${apiUrl}

  Ctrl-C stops all three.
`);

// The commands are independent: the app works without the server, so it keeps running when the
// server exits for lack of PostgreSQL or Redis.
const { result } = concurrently(
  [
    { name: 'server', command: 'poetry run python -m dev', cwd: 'server' },
    {
      name: 'metro',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: expoEnvironment,
    },
    {
      name: 'preview',
      command: `expo start --web --port ${PREVIEW_PORT} dev`,
      env: expoEnvironment,
    },
  ],
  { prefixColors: 'auto' },
);

result.catch(() => {
  process.exitCode = 1;
});
