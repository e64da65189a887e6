import { flushPromises } from '@test/createTestRuntime';
import { queuePlan } from '@test/factories/social';
import { startSignedIn } from '@test/startSignedIn';

async function startObserved() {
  const context = await startSignedIn();
  const stopObserving = context.stores.socialCache.observe();
  await flushPromises();
  return { ...context, stopObserving };
}

test('a signed-in start-up sends no request', async () => {
  const { runtime, server } = await startSignedIn();

  await runtime.restart();

  expect(server.requests).toEqual([]);
});

test('the gateway is registered while a screen observes the cache', async () => {
  const { device } = await startObserved();

  expect(device.pushGateway.isRegistered).toBe(true);
});

test.each([
  ['the last observer unmounts', ({ stopObserving }) => stopObserving()],
  ['the app is paused', ({ device }) => device.lifecycle.pause()],
  ['the user signs out', ({ stores }) => stores.socialSession.signOut()],
])('the gateway is unregistered when %s', async (_name, act) => {
  const context = await startObserved();

  await act(context);

  expect(context.device.pushGateway.isRegistered).toBe(false);
});

test('a change event reloads the overview', async () => {
  const { stores, device, server, user, noor } = await startObserved();
  server.addGroup('Thesis club', [noor, user]);

  device.pushGateway.emit({ type: 'groups_changed' });
  await flushPromises();

  expect(stores.socialCache.getState().overview.groups).toMatchObject([{ name: 'Thesis club' }]);
});

test('a reconnection sends the queued uploads', async () => {
  const { stores, device, server, noor } = await startObserved();
  device.network.setOnline(false);
  queuePlan(stores, noor);
  await flushPromises();

  device.network.setOnline(true);
  await flushPromises();

  expect(server.plans).toHaveLength(1);
});

test('a disconnection caused by a revoked token signs the user out', async () => {
  const { stores, device, server } = await startObserved();
  server.usersByToken.clear();

  device.pushGateway.emit({ type: 'disconnected' });
  await flushPromises();

  expect(stores.socialSession.getState()).toBeNull();
});

test('an earlier response does not replace a later one', async () => {
  const { stores, server, noor } = await startSignedIn();
  const releaseResponse = server.delay('getWeeklyLeaderboard');
  const earlierRefresh = stores.socialCache.refreshLeaderboard('2027-01-11', null);
  await flushPromises();
  server.intercept('getWeeklyLeaderboard', (respond) => respond());
  noor.minutesByWeek['2027-01-11'] = 250;
  await stores.socialCache.refreshLeaderboard('2027-01-11', null);

  releaseResponse();
  await earlierRefresh;

  expect(stores.socialCache.getState().leaderboards[0].entries[0].minutes).toBe(250);
});
