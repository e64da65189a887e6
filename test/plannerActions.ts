import { screen, userEvent } from '@testing-library/react-native';

import { storeTasks } from './factories/task';
import { renderApp, runAndSettle } from './renderApp';
import { pressByRole } from './renderScreen';

export function renderPlan(tasks = [], options = {}) {
  return renderApp({
    route: ['Plan'],
    arrange: ({ stores }) => storeTasks(stores, tasks),
    ...options,
  });
}

export const pressButton = (name) => pressByRole('button', name);

export async function enterTitle(title: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText('Title'), title);
  await runAndSettle();
}

export async function pickStart(app, startMinute: number): Promise<void> {
  app.device.dateTimePicker.timeDialog.setNextResponse(startMinute);
  await pressButton(/^Start, /);
}
