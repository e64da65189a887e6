import { pressByRole } from '@test/interactions/controls';
import { runAndSettle } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

export function openHomeSettings(): Promise<void> {
  return runAndSettle(() => fireGestureHandler(getByGestureTestId('homeLongPress')));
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
