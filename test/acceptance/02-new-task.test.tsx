import { pressButton, pressByRole } from '@test/interactions/controls';
import { enterTitle, renderPlan } from '@test/interactions/planner';
import { screen } from '@testing-library/react-native';

async function createWorkTask() {
  const app = await renderPlan([], { time: '2027-01-12T08:00' });
  await pressButton('Add a task at 09:00');
  await enterTitle('Write the report');
  await pressByRole('radio', 'Work');
  await pressByRole('radio', '1h 30m');
  await pressButton(/^Reminder/);
  await pressByRole('radio', '10 min before');
  await pressButton('Save');
  return app;
}

describe('a WORK task at 09:00 for 90 minutes with a 10-minute reminder', () => {
  it('appears as a blue block from 09:00 to 10:30', async () => {
    await createWorkTask();

    expect(screen.getByText('09:00 – 10:30 · Work')).toHaveStyle({ color: '#0F5FB8' });
  });

  it('notifies at 08:50', async () => {
    const app = await createWorkTask();

    await app.advanceTo('2027-01-12T09:00');

    expect(app.device.notifications.listDelivered()).toMatchObject([
      { title: 'Write the report', epochMs: Date.parse('2027-01-12T08:50+01:00') },
    ]);
  });
});
