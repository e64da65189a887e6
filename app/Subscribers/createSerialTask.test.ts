import { createSerialTask } from './createSerialTask';

describe('createSerialTask', () => {
  it('merges synchronous calls into one run', async () => {
    const work = jest.fn();
    const runTask = createSerialTask('Task', work);

    await Promise.all([runTask(), runTask(), runTask()]);

    expect(work).toHaveBeenCalledTimes(1);
  });

  it('runs once more after a call made during a run', async () => {
    const work = jest.fn().mockImplementationOnce(() => void runTask());
    const runTask = createSerialTask('Task', work);

    await runTask();

    expect(work).toHaveBeenCalledTimes(2);
  });

  it('logs a failure instead of rejecting', async () => {
    const error = new Error('Write failed');
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});

    await createSerialTask('Import', () => Promise.reject(error))();

    expect(warn).toHaveBeenCalledWith('Import failed', error);
  });
});
