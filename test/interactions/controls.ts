import { runAndSettle } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

export function pressByRole(role: string, name: string | RegExp): Promise<void> {
  return runAndSettle(() => {
    // The handler's promise is not awaited: it stays pending while a dialog is open.
    fireEvent.press(screen.getByRole(role, { name }));
  });
}

export const pressButton = (name) => pressByRole('button', name);

export async function submitField(label: string, text: string, buttonName: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressByRole('button', buttonName);
}

export function setSlider(label: string, value: number): Promise<void> {
  return runAndSettle(() => fireEvent(screen.getByLabelText(label), 'valueChange', value));
}

export function runAccessibilityAction(label: string | RegExp, actionName: string): Promise<void> {
  return runAndSettle(() => {
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  });
}
