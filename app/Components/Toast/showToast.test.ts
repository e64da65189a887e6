import { runAndSettle } from '@test/renderApp';
import { renderShell } from '@test/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { showToast } from './showToast';
import { tryAction, trySave } from './trySave';

it('shows the message', async () => {
  await renderShell();

  await runAndSettle(() => showToast('Task deleted'));

  expect(screen.getByText('Task deleted')).toBeOnTheScreen();
});

it('announces the message to screen readers', async () => {
  await renderShell();

  await runAndSettle(() => showToast('Task moved'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Task moved');
});

it('hides the message after its duration', async () => {
  const app = await renderShell();
  await runAndSettle(() => showToast('Task deleted'));

  await app.advanceTime({ seconds: 5 });

  expect(screen.queryByText('Task deleted')).toBeNull();
});

it('runs the action once on a double press', async () => {
  const onPress = jest.fn();
  await renderShell();
  await runAndSettle(() => showToast('Task deleted', { action: { label: 'Undo', onPress } }));
  const undoButton = screen.getByRole('button', { name: 'Undo' });

  fireEvent.press(undoButton);
  fireEvent.press(undoButton);

  expect(onPress).toHaveBeenCalledTimes(1);
});

describe('failure reports', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
  afterEach(() => console.warn.mockRestore());

  it('shows a toast when a save throws', async () => {
    await renderShell();
    const save = () => {
      throw new Error('storage is full');
    };

    await runAndSettle(() => trySave(save));

    expect(screen.getByText(/Couldn’t save that/)).toBeOnTheScreen();
  });

  it('resolves false when an action rejects', async () => {
    const isSuccessful = await tryAction(
      () => Promise.reject(new Error('failed')),
      'Couldn’t share',
    );

    expect(isSuccessful).toBe(false);
  });
});
