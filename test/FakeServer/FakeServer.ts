import type { ServerConnection } from '@dev/Fakes/Online/createFakeOnlineServices';
import type { PushGateway } from '@Services/Push/PushGateway';

import { ACCOUNT_ROUTES } from './accountRoutes';
import { GROUP_ROUTES } from './groupRoutes';
import { matchOperation } from './matchOperation';
import { PARTNER_ROUTES } from './partnerRoutes';
import type { OperationId, Routes } from './routeTypes';
import { HttpError, ServerState, throwHttpError } from './ServerState';

const ROUTES: Routes = { ...ACCOUNT_ROUTES, ...GROUP_ROUTES, ...PARTNER_ROUTES };

interface ReceivedRequest {
  operationId: OperationId;
  token: string | null;
  body: unknown;
}

/** Replaces the response of a request. `respond` runs the route. */
type Interceptor = (respond: () => Response) => Response | Promise<Response>;

function createJsonResponse(body: unknown, status: number, headers = {}): Response {
  return new Response(body === undefined ? null : JSON.stringify(body), { status, headers });
}

async function readBody(request: Request): Promise<unknown> {
  const isJson = request.headers.get('Content-Type') === 'application/json';
  return isJson ? request.json() : request.text();
}

/** The API in memory, for one phone. The server's own tests cover its limits and validation. */
export class FakeServer extends ServerState implements ServerConnection {
  readonly url = 'https://api.example.com';
  requests: ReceivedRequest[] = [];
  private readonly interceptors = new Map<OperationId, Interceptor>();

  fetch = (request: Request): Promise<Response> => this.handleRequest(request);

  createPushGateway = (): PushGateway => ({
    register: () => {
      this.events.emit({ type: 'ready' });
      return () => undefined;
    },
    onMessage: this.events.subscribe,
  });

  listOperationIds(): OperationId[] {
    return this.requests.map(({ operationId }) => operationId);
  }

  listBodies(operationId: OperationId): unknown[] {
    return this.requests
      .filter((request) => request.operationId === operationId)
      .map(({ body }) => body);
  }

  /** Applies to every request for `operationId` until the returned function is called. */
  intercept(operationId: OperationId, interceptor: Interceptor): () => void {
    this.interceptors.set(operationId, interceptor);
    return () => this.interceptors.delete(operationId);
  }

  fail(operationId: OperationId, error: HttpError): () => void {
    return this.intercept(operationId, () => {
      throw error;
    });
  }

  /** Runs the route at once, and withholds its response until the returned function is called. */
  delay(operationId: OperationId): () => void {
    let releaseResponses = (): void => undefined;
    const released = new Promise<void>((resolve) => (releaseResponses = resolve));
    const stopIntercepting = this.intercept(operationId, (respond) => {
      const response = respond();
      return released.then(() => response);
    });
    return () => {
      stopIntercepting();
      releaseResponses();
    };
  }

  private async handleRequest(request: Request): Promise<Response> {
    const { pathname, searchParams } = new URL(request.url);
    const match = matchOperation(request.method, pathname);
    const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? null;
    const body = await readBody(request);
    this.requests.push({ operationId: match.operationId, token, body });

    const respond = (): Response => {
      const user = this.usersByToken.get(token ?? '');
      if (match.needsToken && user === undefined) {
        throwHttpError(401, 'unauthenticated');
      }
      const query = Object.fromEntries(searchParams);
      const routeRequest = { state: this, user, token, body, path: match.pathParameters, query };
      const result = ROUTES[match.operationId](routeRequest as never);
      return createJsonResponse(result, match.successStatus);
    };

    try {
      return await (this.interceptors.get(match.operationId)?.(respond) ?? respond());
    } catch (error) {
      if (error instanceof HttpError) {
        const { code, message, status, headers } = error;
        return createJsonResponse({ code, message }, status, headers);
      }
      throw error;
    }
  }
}
