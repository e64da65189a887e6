import { buildTask } from '@test/factories/task';
import { pressButton } from '@test/interactions/controls';
import { enterTitle, renderPlan } from '@test/interactions/planner';
import { screen } from '@testing-library/react-native';

const EDIT_ROUTE = ['TaskEditor', { taskId: 'Design review', date: '2027-01-12' }];

async function startDraft(route = ['TaskEditor']) {
  const app = await renderPlan([buildTask()], { route });
  await enterTitle('Half a thou');
  return app;
}

const getTitleField = () => screen.getByLabelText('Title');

describe('a half-written task', () => {
  it('is restored after the Home event', async () => {
    const app = await startDraft();
    await app.pressHome();

    await app.navigate('TaskEditor');

    expect(getTitleField()).toHaveDisplayValue('Half a thou');
  });

  it('is restored after a kill', async () => {
    const app = await startDraft();

    await app.restart(['TaskEditor']);

    expect(getTitleField()).toHaveDisplayValue('Half a thou');
  });

  it('takes the time of a slot that was tapped', async () => {
    const app = await startDraft();

    await app.restart(['TaskEditor', { prefill: { date: '2027-01-12', startMinute: 900 } }]);

    expect(screen.getByRole('button', { name: 'Start, 15:00' })).toBeOnTheScreen();
  });

  it('moves to today when its date has passed', async () => {
    const app = await startDraft();
    await app.pressHome();
    await app.advanceTo('2027-01-15T09:00');

    await app.navigate('TaskEditor');

    expect(screen.getByRole('button', { name: 'Date, Fri 15 Jan' })).toBeOnTheScreen();
  });

  it('outlives a dictated task', async () => {
    const app = await startDraft();
    await app.restart(['TaskEditor', { prefill: { title: 'Gym' } }]);
    await pressButton('Save');

    await app.navigate('TaskEditor');

    expect(getTitleField()).toHaveDisplayValue('Half a thou');
  });

  it('is cleared by Start over', async () => {
    const app = await startDraft();
    await app.restart(['TaskEditor']);

    await pressButton('Start over');

    expect(getTitleField()).toHaveDisplayValue('');
  });

  it('is not restored after it was saved', async () => {
    const app = await startDraft();
    await pressButton('Save');

    await app.navigate('TaskEditor');

    expect(getTitleField()).toHaveDisplayValue('');
  });

  it('is not restored after it was discarded', async () => {
    const app = await startDraft();
    await app.pressBack();
    await pressButton('Discard');

    await app.navigate('TaskEditor');

    expect(getTitleField()).toHaveDisplayValue('');
  });

  it('stays after Back and Keep editing', async () => {
    const app = await startDraft();
    await app.pressBack();

    await pressButton('Keep editing');

    expect(getTitleField()).toHaveDisplayValue('Half a thou');
  });
});

describe('a half-written edit', () => {
  it('is restored for the same task', async () => {
    const app = await startDraft(EDIT_ROUTE);

    await app.restart(EDIT_ROUTE);

    expect(getTitleField()).toHaveDisplayValue('Half a thou');
  });

  it('is not restored into a new task', async () => {
    const app = await startDraft(EDIT_ROUTE);

    await app.restart(['TaskEditor']);

    expect(getTitleField()).toHaveDisplayValue('');
  });
});

describe('an unchanged form', () => {
  it('closes on Back without a question', async () => {
    const app = await renderPlan([buildTask()], { route: EDIT_ROUTE });

    await app.pressBack();

    expect(app.getRouteName()).toBe('Home');
  });
});
