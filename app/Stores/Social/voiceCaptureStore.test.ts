import { createTestRuntime, flushPromises } from '@test/createTestRuntime';
import { FakeServer } from '@test/FakeServer/FakeServer';
import { HttpError } from '@test/FakeServer/ServerState';

const NO_AUDIO = { isRecording: false, fileCount: 0 };

async function startCapture() {
  const server = new FakeServer();
  const { stores, device } = await createTestRuntime({ server });
  const result = stores.voiceCapture.capture().catch((error) => error.code);
  await flushPromises();
  return { server, device, voiceCapture: stores.voiceCapture, result };
}

const INTERRUPTIONS = [
  ['Cancel', ({ voiceCapture }) => voiceCapture.cancel()],
  ['leaving the app', ({ device }) => device.lifecycle.pause()],
];

test('sends the audio and the local time without a token', async () => {
  const { server, voiceCapture, result } = await startCapture();

  voiceCapture.stop();
  await result;

  expect(server.requests).toEqual([
    {
      operationId: 'parseVoiceTask',
      token: null,
      body: expect.stringMatching(/name="audio".*RIFF.*2027-01-12T10:12:00\r/s),
    },
  ]);
});

test('deletes the audio after the response', async () => {
  const { device, voiceCapture, result } = await startCapture();

  voiceCapture.stop();

  expect(await result).toMatchObject({ title: 'Gym' });
  expect(device.audioRecorder).toMatchObject(NO_AUDIO);
});

test('deletes the audio after a refusal', async () => {
  const { server, device, voiceCapture, result } = await startCapture();
  server.fail('parseVoiceTask', new HttpError(422, 'no_speech'));

  voiceCapture.stop();

  expect(await result).toBe('no_speech');
  expect(device.audioRecorder).toMatchObject(NO_AUDIO);
});

test.each([
  [29_999, true],
  [30_000, false],
])('after %i ms, isRecording is %p', async (elapsedMs, expected) => {
  const { device } = await startCapture();

  jest.advanceTimersByTime(elapsedMs);
  await flushPromises();

  expect(device.audioRecorder.isRecording).toBe(expected);
});

test.each(INTERRUPTIONS)(
  '%s while recording deletes the audio unsent',
  async (_name, interrupt) => {
    const context = await startCapture();

    interrupt(context);

    expect(await context.result).toBeNull();
    expect(context.device.audioRecorder).toMatchObject(NO_AUDIO);
    expect(context.server.requests).toEqual([]);
  },
);

test.each(INTERRUPTIONS)('%s while processing deletes the audio', async (_name, interrupt) => {
  const context = await startCapture();
  context.server.delay('parseVoiceTask');
  context.voiceCapture.stop();
  await flushPromises();

  interrupt(context);

  expect(await context.result).toBeNull();
  expect(context.device.audioRecorder).toMatchObject(NO_AUDIO);
});

test('a cancellation while the microphone starts deletes the audio', async () => {
  const { stores, device } = await createTestRuntime({ server: new FakeServer() });
  const result = stores.voiceCapture.capture();

  stores.voiceCapture.cancel();

  expect(await result).toBeNull();
  expect(device.audioRecorder).toMatchObject(NO_AUDIO);
});

test('a second capture does not start another recording', async () => {
  const { device, voiceCapture } = await startCapture();

  await voiceCapture.capture();

  expect(device.audioRecorder.fileCount).toBe(1);
});
