import type { operations } from '@Services/Api/schema.generated';

import type { ServerState, User } from './ServerState';

type JsonOf<Part> = Part extends { content: { 'application/json': infer Json } } ? Json : void;

type SuccessResponse<Responses> = Responses[keyof Responses & (200 | 201 | 204)];

export type OperationId = keyof operations;

interface RouteRequest<Id extends OperationId> {
  state: ServerState;
  /** The authenticated user. Undefined on a route that needs no token. */
  user: User;
  token: string;
  body: JsonOf<operations[Id]['requestBody']>;
  path: operations[Id]['parameters']['path'];
  query: operations[Id]['parameters']['query'];
}

/** One handler for each operation of the OpenAPI file, with its request and response types. */
export type Routes = {
  [Id in OperationId]: (
    request: RouteRequest<Id>,
  ) => JsonOf<SuccessResponse<operations[Id]['responses']>>;
};
