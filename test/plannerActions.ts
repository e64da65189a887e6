import { screen, userEvent } from '@testing-library/react-native';

import { storeTasks } from './factories/task';
import { renderApp, runAndSettle } from './renderApp';

export function renderPlan(tasks = [], options = {}) {
  return renderApp({
    route: ['Plan'],
    arrange: ({ stores }) => storeTasks(stores, tasks),
    ...options,
  });
}

export async function pressControl(role, name): Promise<void> {
  await userEvent.press(screen.getByRole(role, { name }));
  await runAndSettle();
}

export const pressButton = (name) => pressControl('button', name);

export async function enterTitle(title: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText('Title'), title);
  await runAndSettle();
}

export async function pickStart(app, startMinute: number): Promise<void> {
  app.device.dateTimePicker.timeDialog.setNextResponse(startMinute);
  await pressButton(/^Start, /);
}
