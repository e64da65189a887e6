import * as textModule from '@Components/Text';
import { buildSessionOptions } from '@test/factories/blocker';
import { buildTask, storeTasks } from '@test/factories/task';
import { pressByRole } from '@test/interactions/controls';
import { confirmPhrase } from '@test/interactions/strictMode';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

function renderSession({ strictMode = false, ...options } = {}) {
  return renderApp({
    ...options,
    route: ['FocusSession'],
    arrange: ({ stores }) => {
      const task = buildTask();
      storeTasks(stores, [task]);
      stores.blocker.setStrictMode(strictMode);
      stores.focus.startSession(buildSessionOptions({ task }));
    },
  });
}

async function renderCompletion() {
  const app = await renderSession();
  await app.advanceTime({ minutes: 25 });
  return app;
}

const listSessionStates = (app) =>
  app.stores.focus.history.read('2027-01-12').map(({ state }) => state);

describe('a running session', () => {
  it('shows the remaining time and the end time', async () => {
    const app = await renderSession();

    await app.advanceTime({ minutes: 6, seconds: 36 });

    expect(screen.getByRole('timer')).toHaveTextContent('18:24');
    expect(screen.getByText('Ends at 10:37')).toBeOnTheScreen();
  });

  it('renders only the countdown text when a second passes', async () => {
    const app = await renderSession();
    const renderText = jest.spyOn(textModule, 'Text');
    // Mounts the screen again, so that its elements refer to the spy.
    await app.restart(['FocusSession']);
    renderText.mockClear();

    await app.advanceTime({ seconds: 1 });

    expect(renderText.mock.calls.map(([props]) => props.children)).toEqual(['24:59']);
    renderText.mockRestore();
  });

  it('holds the remaining time while paused', async () => {
    const app = await renderSession();
    await pressByRole('button', 'Pause');
    await app.advanceTime({ minutes: 40 });

    await pressByRole('button', 'Resume');

    expect(screen.getByRole('timer')).toHaveTextContent('25:00');
  });

  it('is abandoned and closed after a confirmed stop', async () => {
    const app = await renderSession();
    await pressByRole('button', 'Stop');

    await pressByRole('button', 'Stop session');

    expect([listSessionStates(app), app.getRouteName()]).toEqual([['abandoned'], 'Home']);
  });

  it('claims no protection that lacks its permission', async () => {
    await renderSession({ permissions: 'none' });

    expect(screen.getByText('Blocking needs permission')).toBeOnTheScreen();
    expect(screen.queryByText('Notifications silent')).toBeNull();
  });

  it('links to Permission Status when a protection lacks its permission', async () => {
    const app = await renderSession({ permissions: { notificationListener: false } });

    await pressByRole('button', 'Review permissions');

    expect(app.getRouteName()).toBe('Permissions');
  });
});

describe('full-screen mode', () => {
  it('hides the system bars and keeps the display on', async () => {
    const app = await renderSession();

    await pressByRole('button', 'Full screen');

    expect(app.device.display.state.getState().isFullScreen).toBe(true);
  });

  it.each([
    ['the Home event', (app) => app.pressHome()],
    ['completion', (app) => app.advanceTime({ minutes: 25 })],
  ])('ends on %s', async (_name, endFullScreen) => {
    const app = await renderSession();
    await pressByRole('button', 'Full screen');

    await endFullScreen(app);

    expect(app.device.display.state.getState().isFullScreen).toBe(false);
  });
});

describe('in Strict Mode', () => {
  it('offers no Pause', async () => {
    await renderSession({ strictMode: true });

    expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
  });

  it('stops after the phrase is typed', async () => {
    const app = await renderSession({ strictMode: true });
    await pressByRole('button', 'Stop');

    await confirmPhrase();

    expect(listSessionStates(app)).toEqual(['abandoned']);
  });

  it('keeps running when the phrase is cancelled', async () => {
    const app = await renderSession({ strictMode: true });
    await pressByRole('button', 'Stop');

    await pressByRole('button', 'Cancel');

    expect(app.stores.focus.getState().type).toBe('session');
  });
});

describe('a completed session', () => {
  it('is announced on screen and with a haptic', async () => {
    const app = await renderCompletion();

    expect(screen.getByRole('heading', { name: 'Session complete' })).toBeOnTheScreen();
    expect(app.device.haptics.playedEffects).toEqual(['success']);
  });

  it('marks its task as done', async () => {
    const app = await renderCompletion();

    await pressByRole('checkbox', /Design review/);

    expect(app.stores.tasks.getTasksOnDate('2027-01-12')[0].status).toBe('done');
  });

  it('starts the offered break', async () => {
    await renderCompletion();

    await pressByRole('button', 'Take a 5-minute break');

    expect(screen.getByRole('timer')).toHaveTextContent('5:00');
  });

  it('continues with the same task after the break', async () => {
    const app = await renderCompletion();
    await pressByRole('button', 'Take a 5-minute break');
    await app.advanceTime({ minutes: 5 });

    await pressByRole('button', 'Focus for 25 minutes');

    expect(screen.getByRole('heading', { name: 'Design review' })).toBeOnTheScreen();
  });

  it('offers the next session when the break is over', async () => {
    const app = await renderCompletion();
    await pressByRole('button', 'Take a 5-minute break');

    await app.advanceTime({ minutes: 5 });

    expect(screen.getByRole('button', { name: 'Focus for 25 minutes' })).toBeOnTheScreen();
  });
});
