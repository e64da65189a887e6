import { FakeServer } from '@test/FakeServer/FakeServer';
import { HttpError } from '@test/FakeServer/ServerState';
import { pressByRole } from '@test/interactions/controls';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const pressMicrophone = () => pressByRole('button', 'Add a task by voice');

async function renderPlan(options = {}) {
  const server = new FakeServer();
  const app = await renderApp({ server, route: ['Plan'], ...options });
  return { app, server };
}

async function startRecording(options = {}) {
  const context = await renderPlan(options);
  await pressMicrophone();
  await pressByRole('button', 'Continue');
  return context;
}

describe('the first tap', () => {
  const options = { permissions: { microphone: false } };

  it('requests nothing when the disclosure is declined', async () => {
    const { app } = await renderPlan(options);
    await pressMicrophone();

    await pressByRole('button', 'Not now');

    expect(app.device.permissions.dialog.requests).toEqual([]);
  });

  it('records after the permission dialog has paused the app', async () => {
    const { app } = await startRecording(options);

    expect(app.device.permissions.dialog.requests).toMatchObject([{ key: 'microphone' }]);
    expect(screen.getByRole('heading', { name: 'Listening' })).toBeOnTheScreen();
  });

  it('offers manual entry when the permission is refused', async () => {
    await startRecording({
      ...options,
      arrangeDevice: ({ permissions }) => permissions.dialog.setNextResponse(false),
    });

    expect(screen.getByText('Voice planning needs the microphone.')).toBeOnTheScreen();
  });
});

test('the disclosure is not shown again after a restart', async () => {
  const { app } = await startRecording();
  await app.restart(['Plan']);

  await pressMicrophone();

  expect(screen.getByRole('heading', { name: 'Listening' })).toBeOnTheScreen();
});

test('shows the elapsed time', async () => {
  const { app } = await startRecording();

  await app.advanceTime({ seconds: 6 });

  expect(screen.getByText('0:07 / 0:30')).toBeOnTheScreen();
});

test('shows Processing until the response arrives', async () => {
  const { server } = await startRecording();
  server.delay('parseVoiceTask');

  await pressByRole('button', 'Stop recording');

  expect(screen.getByRole('heading', { name: 'Processing' })).toBeOnTheScreen();
});

test('the draft opens in the editor, which stores it on Save', async () => {
  const { app } = await startRecording();
  await pressByRole('button', 'Stop recording');

  await pressByRole('button', 'Save');

  expect(app.stores.tasks.getTasksOnDate('2027-01-13')).toMatchObject([
    { title: 'Gym', category: 'GENERAL', startMinute: 1080, durationMinutes: 45 },
  ]);
});

test('a draft without a date or a time uses the day in view', async () => {
  const { app, server } = await startRecording({ route: ['Plan', { date: '2027-01-15' }] });
  server.voiceDraft = { ...server.voiceDraft, date: null, startMinute: null };
  await pressByRole('button', 'Stop recording');

  await pressByRole('button', 'Save');

  expect(app.stores.tasks.getTasksOnDate('2027-01-15')).toMatchObject([{ startMinute: 540 }]);
});

test.each([
  ['Cancel', () => pressByRole('button', 'Cancel')],
  ['Back', (app) => app.pressBack()],
  ['Home', (app) => app.pressHome()],
])('%s stops the recording and deletes the audio', async (_name, interrupt) => {
  const { app } = await startRecording();

  await interrupt(app);

  expect(app.device.audioRecorder).toMatchObject({ isRecording: false, fileCount: 0 });
});

test.each([
  [422, 'no_speech', 'Didn’t hear anything.'],
  [503, 'transcription_unavailable', 'Voice planning isn’t working right now.'],
])('status %i with %s offers manual entry', async (status, code, expectedMessage) => {
  const { server } = await startRecording();
  server.fail('parseVoiceTask', new HttpError(status, code));

  await pressByRole('button', 'Stop recording');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Type it' })).toBeOnTheScreen();
});

test('a microphone failure offers manual entry', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  await startRecording({
    arrangeDevice: ({ audioRecorder }) => (audioRecorder.startError = new Error('In use')),
  });

  expect(screen.getByText('Couldn’t use the microphone.')).toBeOnTheScreen();
});

test('voice is unavailable without an API address', async () => {
  await renderPlan({ server: undefined });

  await pressMicrophone();

  expect(screen.getByText('Voice planning isn’t available in this version.')).toBeOnTheScreen();
});
