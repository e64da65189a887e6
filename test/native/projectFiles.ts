import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const MODULE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules/device');
export const MODULE_SOURCE_DIRECTORY = path.join(MODULE_DIRECTORY, 'android/src/main');

export function readText(...segments: string[]) {
  return readFileSync(path.join(...segments), 'utf8');
}

export function readFiles(directory: string, extension: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith(extension))
    .map((relativePath) => ({ relativePath, text: readText(directory, relativePath) }));
}

/** Returns the first capture group of every match. */
export function listCaptures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

/** Runs the Expo CLI offline and outside Jest's `test` mode. */
export function runExpo(projectDirectory: string, cliArguments: string[]) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      NODE_ENV: undefined,
      JEST_WORKER_ID: undefined,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: 'pipe',
  });
}
