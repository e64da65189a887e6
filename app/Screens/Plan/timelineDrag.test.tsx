import { updateTask } from '@Domain/Planner/taskChanges';
import { buildTask } from '@test/factories/task';
import { pressButton, pressByRole } from '@test/interactions/controls';
import { renderPlan } from '@test/interactions/planner';
import { confirmPhrase } from '@test/interactions/strictMode';
import { runAndSettle } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

let mockCommitCount = 0;

jest.mock('./Components/DayView', () => {
  const { createElement, Profiler } = jest.requireActual('react');
  const { DayView } = jest.requireActual('./Components/DayView');
  const onRender = () => (mockCommitCount += 1);
  return {
    DayView: (props) =>
      createElement(Profiler, { id: 'day', onRender }, createElement(DayView, props)),
  };
});

// React Native's Jest preset reports a font scale of 2, which doubles the height of an hour.
beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } }));

const BLOCK_MIDDLE_Y = 30;
const BLOCK_BOTTOM_Y = 68;

/** `fireGestureHandler` always ends the gesture, so the callbacks are called one by one. */
async function holdAndMove(startY, distances) {
  const { handlers } = getByGestureTestId('drag-Design review');
  await runAndSettle(() => handlers.onStart({ y: startY, absoluteY: 400 }));
  for (const distance of distances) {
    await runAndSettle(() => handlers.onUpdate({ absoluteY: 400 + distance }));
  }
  return (isCompleted = true) => runAndSettle(() => handlers.onEnd({}, isCompleted));
}

async function drag(startY, distance) {
  const release = await holdAndMove(startY, [distance]);
  await release();
}

const getTask = (app) => app.stores.tasks.getTask('Design review', '2027-01-12');

describe('a drag on the timeline', () => {
  it('moves a task in 5-minute steps', async () => {
    const app = await renderPlan([buildTask()]);

    await drag(BLOCK_MIDDLE_Y, 44);

    expect(getTask(app)).toMatchObject({ startMinute: 695, durationMinutes: 60 });
  });

  it('resizes a task from its bottom edge', async () => {
    const app = await renderPlan([buildTask()]);

    await drag(BLOCK_BOTTOM_Y, 36);

    expect(getTask(app)).toMatchObject({ startMinute: 660, durationMinutes: 90 });
  });

  it('causes no React render before the drop', async () => {
    await renderPlan([buildTask()]);
    mockCommitCount = 0;

    const release = await holdAndMove(BLOCK_MIDDLE_Y, [12, 24, 72]);
    const commitCountBeforeDrop = mockCommitCount;
    await release();

    expect([commitCountBeforeDrop, mockCommitCount]).toEqual([0, 1]);
  });

  it('plays a haptic at the start and at each step', async () => {
    const app = await renderPlan([buildTask()]);

    await holdAndMove(BLOCK_MIDDLE_Y, [6, 7, 12]);

    expect(app.device.haptics.playedEffects).toEqual(['impact', 'selection', 'selection']);
  });

  it('changes nothing when the system cancels it', async () => {
    const app = await renderPlan([buildTask()]);
    const release = await holdAndMove(BLOCK_MIDDLE_Y, [72]);

    await release(false);

    expect(getTask(app).startMinute).toBe(660);
  });

  it('is reversed by Undo', async () => {
    const app = await renderPlan([buildTask()]);
    await drag(BLOCK_MIDDLE_Y, 72);

    await pressButton('Undo');

    expect(getTask(app).startMinute).toBe(660);
  });

  it('is not reversed by Undo once the task has changed again', async () => {
    const app = await renderPlan([buildTask()]);
    await drag(BLOCK_MIDDLE_Y, 72);
    await runAndSettle(() =>
      app.stores.tasks.apply(updateTask(getTask(app), { status: 'done' }, 1)),
    );

    await pressButton('Undo');

    expect(getTask(app)).toMatchObject({ startMinute: 720, status: 'done' });
  });

  it.each([
    ['moveEarlier', 645, 60],
    ['moveLater', 675, 60],
    ['shorten', 660, 45],
    ['lengthen', 660, 75],
  ])('has the accessibility action %s', async (actionName, startMinute, durationMinutes) => {
    const app = await renderPlan([buildTask()]);
    const block = screen.getByRole('button', { name: /^Design review/ });

    await runAndSettle(() =>
      fireEvent(block, 'accessibilityAction', { nativeEvent: { actionName } }),
    );

    expect(getTask(app)).toMatchObject({ startMinute, durationMinutes });
  });
});

describe('in Strict Mode, with a protected task in progress', () => {
  const TASK = buildTask({ category: 'FOCUS', blockProfileId: 'default', startMinute: 600 });

  async function renderStrictPlan() {
    const app = await renderPlan([TASK]);
    await runAndSettle(() => app.stores.blocker.setStrictMode(true));
    return app;
  }

  it.each([
    ['a move', () => drag(BLOCK_MIDDLE_Y, 72)],
    ['a shortening', () => drag(BLOCK_BOTTOM_Y, -18)],
    ['completion', () => pressByRole('checkbox', 'Done: Design review')],
  ])('%s waits for the phrase', async (_, act) => {
    const app = await renderStrictPlan();

    await act();

    expect(screen.getByLabelText('Confirmation phrase')).toBeOnTheScreen();
    expect(getTask(app)).toEqual(TASK);
  });

  it('a move is stored once the phrase is typed', async () => {
    const app = await renderStrictPlan();
    await drag(BLOCK_MIDDLE_Y, 72);

    await confirmPhrase();

    expect(getTask(app).startMinute).toBe(660);
  });

  it('a lengthening needs no phrase, but its Undo does', async () => {
    const app = await renderStrictPlan();
    await drag(BLOCK_BOTTOM_Y, 36);

    await pressButton('Undo');

    expect(screen.getByLabelText('Confirmation phrase')).toBeOnTheScreen();
    expect(getTask(app).durationMinutes).toBe(90);
  });
});
