import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { runAndSettle } from './renderApp';
import { pressByRole } from './renderScreen';

export function openHomeSettings(): Promise<void> {
  return runAndSettle(() => fireGestureHandler(getByGestureTestId('homeLongPress')));
}

export function setSlider(label: string, value: number): Promise<void> {
  return runAndSettle(() => fireEvent(screen.getByLabelText(label), 'valueChange', value));
}

export function getDimLayer() {
  return screen.getByTestId('dimLayer');
}

export function openAppMenu(rowName: string): Promise<void> {
  return runAndSettle(() => fireEvent(screen.getByRole('button', { name: rowName }), 'longPress'));
}

export async function chooseAppAction(rowName: string, actionName: string): Promise<void> {
  await openAppMenu(rowName);
  await pressByRole('button', actionName);
}

export function runAccessibilityAction(label: string | RegExp, actionName: string): Promise<void> {
  return runAndSettle(() => {
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  });
}
