import { storeTasks } from '@test/factories/task';
import { pressButton } from '@test/interactions/controls';
import { renderApp, runAndSettle } from '@test/renderApp';
import { screen, userEvent } from '@testing-library/react-native';

export function renderPlan(tasks = [], options = {}) {
  return renderApp({
    route: ['Plan'],
    arrange: ({ stores }) => storeTasks(stores, tasks),
    ...options,
  });
}

export async function enterTitle(title: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText('Title'), title);
  await runAndSettle();
}

export async function pickStart(app, startMinute: number): Promise<void> {
  app.device.dateTimePicker.timeDialog.setNextResponse(startMinute);
  await pressButton(/^Start, /);
}
