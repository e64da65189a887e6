import { flushPromises } from '@test/createTestRuntime';
import { addFocusMinutes, queuePlan, signInAs } from '@test/factories/social';
import { startSignedIn } from '@test/startSignedIn';

async function startWithQueuedUploads() {
  const context = await startSignedIn({ shareFocusTotals: true });
  const { stores, device, server, noor } = context;
  await stores.socialCache.refresh();
  await stores.socialCache.refreshLeaderboard('2027-01-11', null);
  device.network.setOnline(false);
  queuePlan(stores, noor);
  addFocusMinutes(stores, '2027-01-12', 25);
  await flushPromises();
  device.network.setOnline(true);
  server.requests = [];
  return context;
}

async function signOut({ stores }) {
  await stores.socialSession.signOut();
  await flushPromises();
}

async function receiveUnauthorized({ server, device }) {
  server.usersByToken.clear();
  await device.backgroundTask.run();
  await flushPromises();
}

function renewTokens(server, operationId) {
  server.intercept(operationId, (respond) => {
    const response = respond();
    response.headers.set('X-Renewed-Token', 'renewed-token');
    return response;
  });
}

describe.each([
  ['a sign-out', signOut, ['signOut']],
  ['a 401', receiveUnauthorized, ['sendSharedPlan']],
])('%s with uploads queued', (_name, endSession, expectedOperationIds) => {
  it('clears the queue, the cache and the token', async () => {
    const context = await startWithQueuedUploads();

    await endSession(context);

    expect(context.stores.socialSession.getState()).toBeNull();
    expect(context.stores.socialCache.getState()).toEqual({ overview: null, leaderboards: [] });
    expect(await context.device.tokenStorage.read()).toBeNull();
  });

  it('tells the user of the unsent plan', async () => {
    const context = await startWithQueuedUploads();

    await endSession(context);

    expect(context.stores.socialNotices.getState()).toContainEqual(
      expect.objectContaining({ type: 'planNotSent', recipientName: 'Noor' }),
    );
  });

  it('tells the user that an opt-out did not reach the server', async () => {
    const context = await startWithQueuedUploads();
    context.device.network.setOnline(false);
    context.stores.socialSession.setSharing(false);
    await flushPromises();
    context.device.network.setOnline(true);

    await endSession(context);

    expect(context.stores.socialNotices.getState()).toContainEqual({ type: 'totalsNotDeleted' });
  });

  it('is followed by no upload', async () => {
    const context = await startWithQueuedUploads();
    await endSession(context);

    await context.runtime.restart();
    await context.device.backgroundTask.run();

    expect(context.server.listOperationIds()).toEqual(expectedOperationIds);
  });

  it('uploads nothing under the next account', async () => {
    const context = await startWithQueuedUploads();
    const { stores, server, device } = context;
    await endSession(context);
    server.requests = [];

    await signInAs(stores, server, server.addUser('Ada'));
    await device.backgroundTask.run();

    expect(server.listOperationIds()).toEqual(['verifySignInCode']);
  });
});

test('a sign-out works offline', async () => {
  const context = await startSignedIn();
  context.device.network.setOnline(false);

  await signOut(context);

  expect(context.stores.socialSession.getState()).toBeNull();
});

test('a response that arrives after a sign-out is not cached', async () => {
  const context = await startSignedIn();
  const releaseResponse = context.server.delay('listGroups');
  const refresh = context.stores.socialCache.refresh();
  await flushPromises();
  await signOut(context);

  releaseResponse();
  await refresh;

  expect(context.stores.socialCache.getState().overview).toBeNull();
});

test('a client of an ended session sends nothing under the next account', async () => {
  const context = await startSignedIn();
  const { stores, server, noor } = context;
  const previousApi = stores.socialSession.getApi();
  await signOut(context);
  await signInAs(stores, server, noor);

  await expect(previousApi.deleteAccount()).rejects.toMatchObject({ code: 'cancelled' });
});

test('a sign-in that replaces a session clears the cache of that session', async () => {
  const { stores, server, noor } = await startSignedIn();
  await stores.socialCache.refresh();

  await signInAs(stores, server, noor);

  expect(stores.socialCache.getState().overview).toBeNull();
});

test('a renewed token replaces the stored token', async () => {
  const { stores, server, device } = await startSignedIn();
  renewTokens(server, 'getProfile');

  await stores.socialCache.refresh();

  expect(await device.tokenStorage.read()).toBe('renewed-token');
});

test('a token that is missing from the keystore ends the session', async () => {
  const { stores, device } = await startSignedIn();
  await device.tokenStorage.clear();

  await stores.socialCache.refresh();

  expect(stores.socialNotices.getState()).toEqual([{ type: 'sessionExpired' }]);
});

test('the token is not in the database', async () => {
  const { stores, device } = await startSignedIn();

  expect(JSON.stringify(stores.database.readSnapshot())).not.toContain(
    await device.tokenStorage.read(),
  );
});

test('no social or voice record is in a backup', async () => {
  const { stores } = await startSignedIn();

  const scopes = stores.database.definitions
    .filter(({ key }) => /^(social|voice|signIn)/.test(key))
    .map(({ backupScope }) => backupScope);

  expect(scopes).toEqual(['never', 'never', 'never', 'never', 'never']);
});
