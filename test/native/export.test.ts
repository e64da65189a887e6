import { rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, readText, runExpo } from './projectFiles';

const MAX_BYTECODE_BYTES = 6_500_000;
const EXPORT_TIMEOUT_MS = 600_000;

// Expo exports only to a directory inside the project.
const outputDirectory = path.join(PROJECT_DIRECTORY, 'dist/export-test');

let bundlePath;
let sources;
let projectSources;

beforeAll(() => {
  runExpo(PROJECT_DIRECTORY, [
    'export',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  const metadata = JSON.parse(readText(outputDirectory, 'metadata.json'));
  bundlePath = path.join(outputDirectory, metadata.fileMetadata.android.bundle);
  sources = JSON.parse(readText(`${bundlePath}.map`)).sources;
  projectSources = sources.filter((source) => !source.includes('node_modules/'));
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

test('bundles the device adapters', () => {
  expect(projectSources).toContain('/app/Services/createDeviceServices.ts');
});

test('bundles no fake, sample data or test code', () => {
  expect(projectSources.filter((source) => /^\/(dev|test|e2e|bench)\/|fake/i.test(source))).toEqual(
    [],
  );
});

test('bundles only the used parts of react-native-paper', () => {
  expect(
    sources.filter((source) => source.includes('react-native-paper/lib/module/index')),
  ).toEqual([]);
});

test('compiles to at most 6.5 MB of Hermes bytecode', () => {
  expect(path.extname(bundlePath)).toBe('.hbc');
  expect(statSync(bundlePath).size).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
});
