import { useDialog } from '@Hooks/useDialog';
import { useRoute } from '@react-navigation/native';
import { pressByRole } from '@test/interactions/controls';
import { renderScreen } from '@test/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from './Button';
import { OptionSheet } from './OptionSheet';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

async function openSheet(props = {}, Component = Sheet) {
  function SheetScreen() {
    const [isVisible, setIsVisible] = useState(false);
    return (
      <>
        <Button label="Open" onPress={() => setIsVisible(true)} />
        <Component
          title="Reminder"
          isVisible={isVisible}
          onClose={() => setIsVisible(false)}
          {...props}
        />
      </>
    );
  }
  const app = await renderScreen(SheetScreen);
  await pressByRole('button', 'Open');
  return app;
}

describe('Sheet', () => {
  it('shows its title when visible', async () => {
    await openSheet();

    expect(screen.getByRole('heading', { name: 'Reminder' })).toBeOnTheScreen();
  });

  it.each([
    ['Back', (app) => app.pressBack()],
    ['the Home event', (app) => app.pressHome()],
    ['a backdrop press', () => pressByRole('button', 'Close sheet')],
    ['navigation to another screen', (app) => app.navigate('Settings')],
  ])('closes on %s', async (_name, closeSheet) => {
    const app = await openSheet();

    await closeSheet(app);

    expect(screen.queryByText('Reminder')).toBeNull();
  });

  it('keeps its screen open on Back', async () => {
    const app = await openSheet();

    await app.pressBack();

    expect(app.getRouteName()).toBe('About');
  });

  it('hides its screen from screen readers', async () => {
    await openSheet();

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  it('gives its content the route of its screen', async () => {
    const RouteName = () => <Text>{useRoute().name}</Text>;

    await openSheet({ children: <RouteName /> });

    expect(screen.getByText('About')).toBeOnTheScreen();
  });

  it('accepts text input', async () => {
    const onChangeText = jest.fn();
    await openSheet({ children: <TextField label="Name" onChangeText={onChangeText} /> });

    fireEvent.changeText(screen.getByLabelText('Name'), 'Reading');

    expect(onChangeText).toHaveBeenCalledWith('Reading');
  });

  it('stays open when Back closes a dialog above it', async () => {
    function DeleteButton() {
      const dialog = useDialog();
      return (
        <Button
          label="Delete"
          onPress={() => dialog.confirm({ title: 'Delete?', confirmLabel: 'Yes' })}
        />
      );
    }
    const app = await openSheet({ children: <DeleteButton /> });
    await pressByRole('button', 'Delete');

    await app.pressBack();

    expect(screen.getByRole('heading')).toHaveTextContent('Reminder');
  });
});

describe('OptionSheet', () => {
  const options = [
    { value: null, label: 'None' },
    { value: 10, label: '10 min before' },
  ];

  it('checks an option whose value is null', async () => {
    await openSheet({ options, selectedValue: null }, OptionSheet);

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('None');
  });

  it('reports the pressed option', async () => {
    const onSelect = jest.fn();
    await openSheet({ options, onSelect }, OptionSheet);

    await pressByRole('button', '10 min before');

    expect(onSelect).toHaveBeenCalledWith(10);
  });
});
