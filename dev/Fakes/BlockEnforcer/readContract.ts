import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT/;

/** Reads a file of contracts/, and converts each ISO 8601 timestamp to epoch milliseconds. */
export function readContract<Contract>(fileName: string): Contract {
  const json = readFileSync(join(__dirname, '../../../contracts', fileName), 'utf8');
  return JSON.parse(json, (_key, value: unknown) =>
    typeof value === 'string' && TIMESTAMP_PATTERN.test(value) ? Date.parse(value) : value,
  ) as Contract;
}
