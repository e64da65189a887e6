import { Button } from '@Components/Button';
import { pressByRole } from '@test/interactions/controls';
import { renderScreen } from '@test/renderScreen';
import { screen } from '@testing-library/react-native';

import { useDialog } from './useDialog';

async function openDialog(showDialog) {
  const onResult = jest.fn();
  function DialogScreen() {
    const dialog = useDialog();
    return <Button label="Open" onPress={() => showDialog(dialog).then(onResult)} />;
  }
  const app = await renderScreen(DialogScreen);
  await pressByRole('button', 'Open');
  return { app, onResult };
}

const confirmDelete = (dialog) => dialog.confirm({ title: 'Delete task?', confirmLabel: 'Delete' });

it('resolves true when confirmed', async () => {
  const { onResult } = await openDialog(confirmDelete);

  await pressByRole('button', 'Delete');

  expect(onResult).toHaveBeenCalledWith(true);
});

it.each([
  ['Cancel', () => pressByRole('button', 'Cancel')],
  ['Back', (app) => app.pressBack()],
  ['the Home event', (app) => app.pressHome()],
])('resolves false on %s', async (_name, cancelDialog) => {
  const { app, onResult } = await openDialog(confirmDelete);

  await cancelDialog(app);

  expect(onResult).toHaveBeenCalledWith(false);
});

it('cancels a second request while a dialog is open', async () => {
  const confirmTwice = (dialog) => Promise.all([confirmDelete(dialog), confirmDelete(dialog)]);
  const { onResult } = await openDialog(confirmTwice);

  await pressByRole('button', 'Delete');

  expect(onResult).toHaveBeenCalledWith([true, false]);
});

it('closes after an answer', async () => {
  await openDialog(confirmDelete);

  await pressByRole('button', 'Delete');

  expect(screen.queryByText('Delete task?')).toBeNull();
});

it('resolves the value of the pressed choice', async () => {
  const choices = [
    { value: 'one', label: 'This one' },
    { value: 'future', label: 'All future' },
  ];
  const { onResult } = await openDialog((dialog) => dialog.choose({ title: 'Edit', choices }));

  await pressByRole('button', 'All future');

  expect(onResult).toHaveBeenCalledWith('future');
});
