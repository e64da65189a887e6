import { createTestRuntime, flushPromises } from '@test/createTestRuntime';

async function resumeBeforeServiceBinds() {
  const runtime = await createTestRuntime();
  await runtime.device.permissions.setGranted('accessibility', false);
  await flushPromises();
  runtime.device.permissions.state.setState({ accessibility: true });
  return runtime;
}

it('detects an accessibility service that binds after the resume', async () => {
  const { stores, advanceTime } = await resumeBeforeServiceBinds();

  await advanceTime({ seconds: 1 });

  expect(stores.permissions.getState().states.accessibility).toBe('granted');
});

it('cancels the pending rechecks when the runtime is disposed', async () => {
  const { stores, advanceTime, kill } = await resumeBeforeServiceBinds();
  kill();

  await advanceTime({ seconds: 10 });

  expect(stores.permissions.getState().states.accessibility).toBe('revoked');
});
