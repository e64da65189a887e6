import { createAsyncEmitter } from './createAsyncEmitter';

test('awaits the remaining listeners when one throws', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const emitter = createAsyncEmitter<string>('Test');
  const received = [];
  emitter.subscribe(() => {
    throw new Error('Listener error');
  });
  emitter.subscribe(async (event) => {
    await new Promise(setImmediate);
    received.push(event);
  });

  await emitter.emit('event');

  expect(received).toEqual(['event']);
});

test('does not call an unsubscribed listener', async () => {
  const emitter = createAsyncEmitter('Test');
  const listener = jest.fn();
  emitter.subscribe(listener)();

  await emitter.emit();

  expect(listener).not.toHaveBeenCalled();
});
