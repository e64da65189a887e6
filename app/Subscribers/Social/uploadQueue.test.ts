import { isTotalDeletionPending } from '@Domain/Social/account';
import { flushPromises } from '@test/createTestRuntime';
import { addFocusMinutes, queuePlan } from '@test/factories/social';
import { HttpError } from '@test/FakeServer/ServerState';
import { startSignedIn } from '@test/startSignedIn';

const startSharing = (options = {}) => startSignedIn({ shareFocusTotals: true }, options);

async function runAndFlush(work) {
  work();
  await flushPromises();
}

const resumeApp = (device) => runAndFlush(() => device.lifecycle.runWhilePaused(() => undefined));

describe('weekly totals', () => {
  it('are not uploaded before the user opts in', async () => {
    const { stores, server } = await startSignedIn();

    await runAndFlush(() => addFocusMinutes(stores, '2027-01-12', 25));

    expect(server.requests).toEqual([]);
  });

  it('are uploaded for this week and last week when the user opts in', async () => {
    const { stores, user } = await startSignedIn();
    addFocusMinutes(stores, '2027-01-03', 90);
    addFocusMinutes(stores, '2027-01-10', 50);
    addFocusMinutes(stores, '2027-01-12', 25);

    await runAndFlush(() => stores.socialSession.setSharing(true));

    expect(user.minutesByWeek).toEqual({ '2027-01-04': 50, '2027-01-11': 25 });
  });

  it('use the ISO week on a phone whose week starts on Sunday', async () => {
    const formatSettings = { languageTag: 'en-US', uses24HourClock: false, firstWeekday: 0 };
    const { stores, user } = await startSharing({ time: '2027-01-17T23:30', formatSettings });

    await runAndFlush(() => addFocusMinutes(stores, '2027-01-17', 25));

    expect(user.minutesByWeek).toEqual({ '2027-01-11': 25 });
  });

  it('are not uploaded again after a restart', async () => {
    const { runtime, stores, server } = await startSharing();
    await runAndFlush(() => addFocusMinutes(stores, '2027-01-12', 25));

    await runtime.restart();

    expect(server.listBodies('replaceWeeklyFocusTotal')).toEqual([
      { weekStart: '2027-01-11', minutes: 25 },
    ]);
  });

  it('are not replaced with 0 by a phone that has no sessions', async () => {
    const { user } = await startSignedIn({
      shareFocusTotals: true,
      minutesByWeek: { '2027-01-11': 80 },
    });

    expect(user.minutesByWeek).toEqual({ '2027-01-11': 80 });
  });

  it('include the final total of a week that ended while the phone was offline', async () => {
    const { runtime, stores, device, user } = await startSharing({ time: '2027-01-10T22:00' });
    device.network.setOnline(false);
    addFocusMinutes(stores, '2027-01-10', 45);
    await runtime.advanceTo('2027-01-11T07:00');
    device.network.setOnline(true);

    await device.backgroundTask.run();

    expect(user.minutesByWeek).toEqual({ '2027-01-04': 45 });
  });

  it('include a session that ends during an upload', async () => {
    const { stores, server, user } = await startSharing();
    const releaseResponse = server.delay('replaceWeeklyFocusTotal');
    await runAndFlush(() => addFocusMinutes(stores, '2027-01-12', 25));
    addFocusMinutes(stores, '2027-01-12', 50);

    await runAndFlush(releaseResponse);

    expect(user.minutesByWeek).toEqual({ '2027-01-11': 75 });
  });

  it('stop when another device has turned sharing off', async () => {
    const { stores, device, server, user } = await startSharing();
    user.shareFocusTotals = false;
    await runAndFlush(() => addFocusMinutes(stores, '2027-01-12', 25));

    await resumeApp(device);

    expect(server.listOperationIds()).toEqual(['replaceWeeklyFocusTotal']);
  });

  it('are not retried after a permanent refusal', async () => {
    const { stores, device, server } = await startSharing();
    server.fail('replaceWeeklyFocusTotal', new HttpError(422, 'week_out_of_range'));
    await runAndFlush(() => addFocusMinutes(stores, '2027-01-12', 25));

    await resumeApp(device);

    expect(server.listOperationIds()).toEqual(['replaceWeeklyFocusTotal']);
  });
});

describe('turning sharing off', () => {
  async function startWithUploadedTotal() {
    const context = await startSharing();
    await runAndFlush(() => addFocusMinutes(context.stores, '2027-01-12', 25));
    context.server.requests = [];
    return context;
  }

  it('deletes the uploaded totals', async () => {
    const { stores, user } = await startWithUploadedTotal();

    await runAndFlush(() => stores.socialSession.setSharing(false));

    expect(user.minutesByWeek).toEqual({});
  });

  it('offline, sends only the deletion after a restart with a connection', async () => {
    const { runtime, stores, device, server } = await startWithUploadedTotal();
    device.network.setOnline(false);
    addFocusMinutes(stores, '2027-01-12', 50);
    await runAndFlush(() => stores.socialSession.setSharing(false));
    device.network.setOnline(true);

    await runtime.restart();

    expect(server.requests).toMatchObject([
      { operationId: 'updateProfile', body: { shareFocusTotals: false } },
    ]);
  });

  it('stays pending while the server fails', async () => {
    const { stores, server } = await startWithUploadedTotal();
    server.fail('updateProfile', new HttpError(503, 'service_unavailable'));

    await runAndFlush(() => stores.socialSession.setSharing(false));

    expect(isTotalDeletionPending(stores.socialSession.getState())).toBe(true);
  });

  it('and on again during the deletion uploads the totals again', async () => {
    const { stores, server, user } = await startWithUploadedTotal();
    const releaseResponse = server.delay('updateProfile');
    await runAndFlush(() => stores.socialSession.setSharing(false));
    stores.socialSession.setSharing(true);

    await runAndFlush(releaseResponse);

    expect(user.minutesByWeek).toEqual({ '2027-01-11': 25 });
  });

  it('and on again after a lost response uploads the totals again', async () => {
    const { runtime, stores, server, user } = await startWithUploadedTotal();
    const stopDelaying = server.delay('updateProfile');
    await runAndFlush(() => stores.socialSession.setSharing(false));
    await runtime.advanceTime({ seconds: 10 });
    stopDelaying();

    await runAndFlush(() => stores.socialSession.setSharing(true));

    expect(user.minutesByWeek).toEqual({ '2027-01-11': 25 });
  });

  it('leaves no deletion pending when the opt-in never reached the server', async () => {
    const { stores, device } = await startSignedIn();
    device.network.setOnline(false);
    await runAndFlush(() => stores.socialSession.setSharing(true));

    await runAndFlush(() => stores.socialSession.setSharing(false));

    expect(isTotalDeletionPending(stores.socialSession.getState())).toBe(false);
  });

  it('is not undone by a profile response that was already in transit', async () => {
    const { stores, server } = await startWithUploadedTotal();
    const releaseResponse = server.delay('getProfile');
    await runAndFlush(stores.socialCache.refresh);
    await runAndFlush(() => stores.socialSession.setSharing(false));

    await runAndFlush(releaseResponse);

    expect(stores.socialSession.getState().profile.shareFocusTotals).toBe(false);
  });
});

describe('a queued plan', () => {
  it.each([
    ['on resume', ({ device }) => resumeApp(device)],
    ['in the background task', ({ device }) => device.backgroundTask.run()],
    ['after a restart', ({ runtime }) => runtime.restart()],
  ])('is sent %s', async (_trigger, triggerRetry) => {
    const context = await startSignedIn();
    context.device.network.setOnline(false);
    await runAndFlush(() => queuePlan(context.stores, context.noor));
    context.device.network.setOnline(true);

    await triggerRetry(context);

    expect(context.server.plans).toMatchObject([{ id: 'queued-plan' }]);
  });

  it('is retried with the same id after its response was lost', async () => {
    const { runtime, stores, device, server, noor } = await startSignedIn();
    const stopDelaying = server.delay('sendSharedPlan');
    await runAndFlush(() => queuePlan(stores, noor));
    await runtime.advanceTime({ seconds: 10 });
    stopDelaying();

    await resumeApp(device);

    expect(server.listBodies('sendSharedPlan')).toMatchObject([
      { id: 'queued-plan' },
      { id: 'queued-plan' },
    ]);
  });

  it('is sent once when a resume and the background task coincide', async () => {
    const { stores, device, server, noor } = await startSignedIn();
    queuePlan(stores, noor);

    await Promise.all([resumeApp(device), device.backgroundTask.run()]);

    expect(server.listOperationIds()).toEqual(['sendSharedPlan']);
  });

  it.each([
    [429, 'rate_limited'],
    [500, 'internal_error'],
    [503, 'service_unavailable'],
  ])('stays queued after status %i', async (status, code) => {
    const { stores, server, noor } = await startSignedIn();
    server.fail('sendSharedPlan', new HttpError(status, code));

    await runAndFlush(() => queuePlan(stores, noor));

    expect(stores.socialSession.getState().queuedPlans).toHaveLength(1);
  });

  it('becomes a notice when the partnership has ended', async () => {
    const { stores, server, noor } = await startSignedIn();
    server.partnerships = [];

    await runAndFlush(() => queuePlan(stores, noor));

    expect(stores.socialSession.getState().queuedPlans).toEqual([]);
    expect(stores.socialNotices.getState()).toEqual([
      {
        type: 'planNotSent',
        recipientName: 'Noor',
        date: '2027-01-12',
        reason: 'That partnership or invitation has ended.',
      },
    ]);
  });
});
