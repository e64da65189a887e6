import path from 'node:path';

import {
  listCaptures,
  MODULE_SOURCE_DIRECTORY,
  PROJECT_DIRECTORY,
  readFiles,
} from './projectFiles';

const TOP_LEVEL_NAME_PATTERN =
  /^(?:(?!private)\w+ )*(?:class|interface|object|typealias|val|fun)(?: <.+?>)? (?:[\w<>?]+\.)?(\w+)/gm;

function readKotlinFiles(directory: string) {
  return readFiles(directory, '.kt').map(({ relativePath, text }) => ({
    relativePath,
    code: text.replace(/\/\*[^]*?\*\/|(?<=^|\s)\/\/.*/gm, ''),
  }));
}

export const deviceKotlinFiles = readKotlinFiles(MODULE_SOURCE_DIRECTORY);
export const coreKotlinFiles = readKotlinFiles(
  path.join(PROJECT_DIRECTORY, 'modules/core/src/main'),
);

/** Lists the qualified names of the top-level declarations that other files can import. */
export function listQualifiedNames({ code }) {
  const [packageName] = listCaptures(code, /^package (\S+)/gm);
  return listCaptures(code, TOP_LEVEL_NAME_PATTERN).map((name) => `${packageName}.${name}`);
}
