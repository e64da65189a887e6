import { buildTask } from '@test/factories/task';
import { pressButton } from '@test/interactions/controls';
import { renderPlan } from '@test/interactions/planner';
import { screen } from '@testing-library/react-native';

async function openOnTheNextDay() {
  const app = await renderPlan([buildTask({ title: 'Send invoices', date: '2027-01-11' })], {
    time: '2027-01-11T09:00',
  });
  app.kill();
  app.device.clock.setWallClock('2027-01-12T08:00');
  await app.restart(['Plan']);
}

describe("yesterday's unfinished task", () => {
  it('appears today with a carried mark', async () => {
    await openOnTheNextDay();

    expect(screen.getByRole('button', { name: /^Send invoices/ })).toHaveTextContent(
      /Carried from Monday/,
    );
  });

  it('shows as skipped yesterday', async () => {
    await openOnTheNextDay();

    await pressButton('Monday, 11 January');

    expect(screen.getByRole('button', { name: /^Send invoices/ })).toHaveTextContent(/Skipped/);
  });
});
