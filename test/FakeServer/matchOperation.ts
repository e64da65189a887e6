import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { OperationId } from './routeTypes';

interface OpenApiOperation {
  operationId: OperationId;
  security?: unknown;
  responses: Record<string, unknown>;
}

interface OperationMatch {
  operationId: OperationId;
  needsToken: boolean;
  successStatus: number;
  pathParameters: Record<string, string>;
}

const { paths } = JSON.parse(
  readFileSync(path.join(__dirname, '../../server/openapi.json'), 'utf8'),
) as { paths: Record<string, Record<string, OpenApiOperation>> };

/** Finds the operation in the server's OpenAPI file, so the fake cannot have other routes. */
export function matchOperation(method: string, pathname: string): OperationMatch {
  for (const [template, operationsByMethod] of Object.entries(paths)) {
    const match = new RegExp(`^${template.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
    const operation = operationsByMethod[method.toLowerCase()];
    if (match !== null && operation !== undefined) {
      return {
        operationId: operation.operationId,
        needsToken: operation.security !== undefined,
        successStatus: Math.min(...Object.keys(operation.responses).map(Number)),
        pathParameters: { ...match.groups },
      };
    }
  }
  throw new Error(`openapi.json has no operation for ${method} ${pathname}`);
}
