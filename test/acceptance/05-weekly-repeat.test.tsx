import { pressButton, pressByRole } from '@test/interactions/controls';
import { enterTitle, pickStart, renderPlan } from '@test/interactions/planner';
import { screen } from '@testing-library/react-native';

async function createRepeatOnMonday() {
  const app = await renderPlan([], { time: '2027-01-11T08:00' });
  await app.navigate('TaskEditor');
  await enterTitle('Standup');
  await pickStart(app, 540);
  await pressByRole('checkbox', 'Monday');
  await pressByRole('checkbox', 'Wednesday');
  await pressButton('Save');
  await pressByRole('radio', 'Week');
  return app;
}

function listStandupDays() {
  return screen
    .queryAllByRole('button', { name: /: Standup/ })
    .map((column) => column.props.accessibilityLabel.split(':')[0]);
}

async function deleteAllFutureOnWednesday() {
  const app = await createRepeatOnMonday();
  await app.advanceTo('2027-01-13T08:00');
  await pressButton(/^Wednesday, 13 January: Standup/);
  await pressButton(/^Standup/);
  await pressButton(/^Delete/);
  await pressButton(/all future/i);
  await pressByRole('radio', 'Week');
}

describe('a task that repeats on Monday and Wednesday', () => {
  it('appears on both days in the Week view', async () => {
    await createRepeatOnMonday();

    expect(listStandupDays()).toEqual(['Monday, 11 January', 'Wednesday, 13 January']);
  });

  it("keeps Monday's past instance when all future ones are deleted from Wednesday", async () => {
    await deleteAllFutureOnWednesday();

    expect(listStandupDays()).toEqual(['Monday, 11 January']);
  });

  it('is absent from the next week after that deletion', async () => {
    await deleteAllFutureOnWednesday();

    await pressButton('Next week');

    expect(screen.getByText('Nothing planned this week')).toBeOnTheScreen();
  });
});
