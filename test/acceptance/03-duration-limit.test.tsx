import { pressButton } from '@test/interactions/controls';
import { enterTitle, pickStart, renderPlan } from '@test/interactions/planner';
import { screen } from '@testing-library/react-native';

async function saveOneHourTaskAt(startMinute) {
  const app = await renderPlan([], { route: ['TaskEditor'] });
  await enterTitle('Late reading');
  await pickStart(app, startMinute);
  await pressButton('Save');
  return app.stores.tasks.getTasksOnDate('2027-01-12');
}

describe('a 60-minute task', () => {
  it('is rejected at 23:30 with "Ends after midnight"', async () => {
    const tasks = await saveOneHourTaskAt(1410);

    expect(screen.getByText('Ends after midnight')).toBeOnTheScreen();
    expect(tasks).toEqual([]);
  });

  it('is saved at 23:00', async () => {
    const tasks = await saveOneHourTaskAt(1380);

    expect(tasks).toMatchObject([{ startMinute: 1380, durationMinutes: 60 }]);
  });
});
