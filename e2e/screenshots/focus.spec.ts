import { captureScene } from '../support/captureScene';
import { typePhrase } from '../support/typePhrase';

const LONG_TITLE =
  'Rewrite the methods chapter and answer every comment from the second reviewer now';

async function openSession(phone, { title = 'Write chapter 4', plannedMinutes = 25 } = {}) {
  await phone.evaluate(
    ({ stores }, options) => {
      const date = stores.clock.getState().date;
      const task = stores.tasks.getTasksOnDate(date).find(({ status }) => status === 'planned');
      stores.focus.startSession({
        plannedMinutes: options.plannedMinutes,
        blockProfileId: 'deep-work',
        task: { id: task?.id ?? 'task', date, title: options.title },
      });
    },
    { title, plannedMinutes },
  );
  await phone.advanceTime({ minutes: 6, seconds: 36 });
  await phone.navigate('FocusSession');
}

const pressButton = (page, name) => page.getByRole('button', { name }).click();

captureScene('focus', { route: ['Focus'] });

captureScene('focus-no-permissions', { dataSet: 'empty', permissions: 'none', route: ['Focus'] });

captureScene('focus-profile-picker', { route: ['Focus'] }, ({ page }) =>
  pressButton(page, 'Deep work'),
);

captureScene('focus-task-picker', { route: ['Focus'] }, ({ page }) =>
  pressButton(page, 'Choose a task'),
);

captureScene('focus-running', { route: ['Focus'] }, async ({ phone, page }) => {
  await openSession(phone);
  await pressButton(page, 'Close timer');
});

captureScene('session', {}, ({ phone }) => openSession(phone));

captureScene('session-long-title', { permissions: 'none' }, ({ phone }) =>
  openSession(phone, { title: LONG_TITLE, plannedMinutes: 120 }),
);

captureScene('session-paused', {}, async ({ phone, page }) => {
  await openSession(phone);
  await pressButton(page, 'Pause');
});

captureScene('session-full-screen', {}, async ({ phone, page }) => {
  await openSession(phone);
  await pressButton(page, 'Full screen');
});

captureScene('session-strict-stop', {}, async ({ phone, page }) => {
  await phone.evaluate(({ stores }) => stores.blocker.setStrictMode(true));
  await openSession(phone);
  await pressButton(page, /^Stop$/);
  await typePhrase(page, 'I am choosing');
});

captureScene('session-complete', {}, async ({ phone }) => {
  await openSession(phone);
  await phone.advanceTime({ minutes: 19 });
});

captureScene('session-break', {}, async ({ phone, page }) => {
  await openSession(phone);
  await phone.advanceTime({ minutes: 19 });
  await pressButton(page, 'Take a 5-minute break');
  await phone.advanceTime({ seconds: 75 });
});

captureScene('session-idle', {}, async ({ phone, page }) => {
  await openSession(phone);
  await phone.advanceTime({ minutes: 19 });
  await pressButton(page, 'Take a 5-minute break');
  await pressButton(page, 'End break');
});
