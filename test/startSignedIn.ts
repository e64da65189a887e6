import { createTestRuntime, type TestRuntimeOptions } from './createTestRuntime';
import { createServerWithUsers, signInAs } from './factories/social';
import type { User } from './FakeServer/ServerState';

/** Starts the runtime, signed in as Sam, whose partner is Noor. The request log starts empty. */
export async function startSignedIn(
  userOverrides: Partial<User> = {},
  options: TestRuntimeOptions = {},
) {
  const { server, user, noor } = createServerWithUsers(userOverrides);
  server.addPartnership(user, noor);
  const runtime = await createTestRuntime({
    server,
    arrange: ({ stores }) => signInAs(stores, server, user),
    ...options,
  });
  server.requests = [];
  return { runtime, stores: runtime.stores, device: runtime.device, server, user, noor };
}
