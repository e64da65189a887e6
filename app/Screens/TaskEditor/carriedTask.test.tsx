import { buildTask } from '@test/factories/task';
import { pressButton, pressByRole } from '@test/interactions/controls';
import { enterTitle, renderPlan } from '@test/interactions/planner';
import { screen } from '@testing-library/react-native';

const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';
const ORIGINAL_ROUTE = ['TaskEditor', { taskId: 'Design review', date: TUESDAY }];

const openBeforeMidnight = () =>
  renderPlan([buildTask()], { route: ORIGINAL_ROUTE, time: '2027-01-12T23:59' });

const summarizeTasks = (app) =>
  app.stores.tasks
    .getTasksInRange({ startDate: TUESDAY, endDate: WEDNESDAY })
    .map(({ date, title, status }) => `${date} ${title} ${status}`);

describe('a task that is carried while its editor is open', () => {
  it('receives the unsaved changes on its copy', async () => {
    const app = await openBeforeMidnight();
    await enterTitle('Retro');
    await app.advanceTime({ minutes: 1 });

    await pressButton('Save');

    expect(summarizeTasks(app)).toEqual([
      '2027-01-12 Design review skipped',
      '2027-01-13 Retro planned',
    ]);
  });

  it('is deleted from today', async () => {
    const app = await openBeforeMidnight();
    await app.advanceTime({ minutes: 1 });
    await pressButton('Delete task');

    await pressButton('Delete');

    expect(summarizeTasks(app)).toEqual(['2027-01-12 Design review skipped']);
  });
});

describe('a task that was carried overnight', () => {
  it('has the half-written edit of its original', async () => {
    const app = await openBeforeMidnight();
    await enterTitle('Retro');
    await app.pressHome();
    await app.advanceTime({ minutes: 1 });
    await app.navigate('Plan');

    await pressButton(/^Design review/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Retro');
  });

  it('loses its unedited copy when the original is marked done', async () => {
    const app = await renderPlan([buildTask()]);
    await app.advanceTo('2027-01-13T08:00');
    await app.navigate(...ORIGINAL_ROUTE);

    await pressByRole('checkbox', 'Done');

    expect(summarizeTasks(app)).toEqual(['2027-01-12 Design review done']);
  });
});
