const variables = process.env as Record<string, string | undefined>;

export function findVariable(name: string): string | undefined {
  return variables[name];
}

export function getVariable(name: string): string {
  const value = findVariable(name);
  if (value === undefined) {
    throw new Error(`${name} is not set: use "npm run test:e2e", which loads dev/defaults.env`);
  }
  return value;
}

export const API_URL = `http://127.0.0.1:${getVariable('E2E_API_PORT')}`;

export const PREVIEW_URL =
  findVariable('E2E_PREVIEW_URL') ?? `http://localhost:${getVariable('E2E_PREVIEW_PORT')}`;
