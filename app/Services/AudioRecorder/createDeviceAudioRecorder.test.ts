import { AudioModule } from 'expo-audio';
import { Directory, File } from 'expo-file-system';

import { createDeviceAudioRecorder } from './createDeviceAudioRecorder';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {},
}));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  Paths: { cache: 'file:///cache' },
}));

function createRecorder(overrides = {}) {
  const directory = { exists: false, delete: jest.fn() };
  const nativeRecorder = {
    uri: 'file:///cache/Audio/recording.m4a',
    prepareToRecordAsync: jest.fn(async () => (directory.exists = true)),
    record: jest.fn(),
    stop: jest.fn(async () => {}),
    release: jest.fn(),
    ...overrides,
  };
  jest.mocked(Directory).mockReturnValue(directory);
  jest.mocked(AudioModule.AudioRecorder).mockReturnValue(nativeRecorder);
  return { audioRecorder: createDeviceAudioRecorder(), nativeRecorder, directory };
}

test('records metered AAC in an m4a file, at 16 kHz, in mono', async () => {
  const { audioRecorder, nativeRecorder } = createRecorder();

  await audioRecorder.start(30_000);

  expect(nativeRecorder.prepareToRecordAsync).toHaveBeenCalledWith({
    extension: '.m4a',
    sampleRate: 16_000,
    numberOfChannels: 1,
    bitRate: 32_000,
    isMeteringEnabled: true,
    android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  });
  expect(nativeRecorder.record).toHaveBeenCalledWith({ forDuration: 30 });
});

test.each([
  [0, 1],
  [-25, 0.5],
  [-160, 0],
  [undefined, 0],
])('converts %p dBFS to level %p', async (metering, level) => {
  const { audioRecorder } = createRecorder({
    getStatus: () => ({ durationMillis: 700, metering }),
  });
  const recording = await audioRecorder.start(30_000);

  expect(recording.getStatus()).toEqual({ durationMs: 700, level });
});

test('keeps the duration after the recorder has stopped by itself', async () => {
  const getStatus = jest
    .fn()
    .mockReturnValueOnce({ durationMillis: 29_900 })
    .mockReturnValueOnce({ durationMillis: 0 });
  const recording = await createRecorder({ getStatus }).audioRecorder.start(30_000);
  recording.getStatus();

  expect(recording.getStatus().durationMs).toBe(29_900);
});

test('stop returns the recorded file', async () => {
  const recording = await createRecorder().audioRecorder.start(30_000);

  await recording.stop();

  expect(File).toHaveBeenCalledWith('file:///cache/Audio/recording.m4a');
});

test('discard releases the microphone and deletes the audio', async () => {
  const { audioRecorder, nativeRecorder, directory } = createRecorder();
  const recording = await audioRecorder.start(30_000);

  recording.discard();

  expect(nativeRecorder.release).toHaveBeenCalledTimes(1);
  expect(directory.delete).toHaveBeenCalledTimes(1);
});

test('reports silence after discard, without calling the released recorder', async () => {
  const recording = await createRecorder({ getStatus: undefined }).audioRecorder.start(30_000);

  recording.discard();

  expect(recording.getStatus()).toEqual({ durationMs: 0, level: 0 });
});

test('deletes the audio when the microphone cannot start', async () => {
  const record = () => {
    throw new Error('start failed');
  };
  const { audioRecorder, directory } = createRecorder({ record });

  await expect(audioRecorder.start(30_000)).rejects.toThrow('start failed');

  expect(directory.delete).toHaveBeenCalledTimes(1);
});

test('deletes the audio of a killed process at start-up', () => {
  const directory = { exists: true, delete: jest.fn() };
  jest.mocked(Directory).mockReturnValue(directory);

  createDeviceAudioRecorder();

  expect(Directory).toHaveBeenLastCalledWith('file:///cache', 'Audio');
  expect(directory.delete).toHaveBeenCalledTimes(1);
});
