import { addTasks } from '../support/addTasks';
import { captureScene } from '../support/captureScene';

const LONG_TITLE =
  'Prepare the quarterly report for the board and send it to everyone before Friday';

const openTask = (page, title) => page.getByRole('button', { name: title }).first().click();

captureScene('plan-day', { route: ['Plan'] });

captureScene('plan-other-day', { route: ['Plan', { date: '2027-01-11' }] });

captureScene('plan-empty', { dataSet: 'empty', route: ['Plan'] });

captureScene('plan-crowded', { dataSet: 'empty', route: ['Plan'] }, ({ phone }) =>
  addTasks(phone, [
    { title: 'Take vitamins', category: 'GENERAL', startMinute: 570, durationMinutes: 5 },
    { title: 'Stand-up', startMinute: 600 },
    { title: 'مراجعة التصميم', category: 'FOCUS', startMinute: 600 },
    { title: '给银行打电话', category: 'GENERAL', startMinute: 600 },
    { title: 'Coffee with Sam', category: 'NON_FOCUS', startMinute: 600 },
    { title: LONG_TITLE, startMinute: 675, durationMinutes: 90 },
  ]),
);

captureScene('plan-left-overs', { route: ['Plan'] }, async ({ phone, page }) => {
  await addTasks(phone, [
    { title: 'Renew the passport', category: 'GENERAL', date: '2027-01-08' },
    { title: LONG_TITLE, date: '2027-01-10' },
  ]);
  await page.getByRole('button', { name: 'Review', exact: true }).click();
});

captureScene('task-editor', { route: ['Plan'] }, ({ page }) => openTask(page, 'Design review'));

captureScene('task-editor-protected', { route: ['Plan'] }, ({ page }) =>
  openTask(page, 'Write chapter 4'),
);

captureScene(
  'task-editor-details',
  { permissions: { notifications: false }, route: ['TaskEditor', { prefill: { title: 'Gym' } }] },
  ({ page }) => page.getByLabel('Notes').fill('Bring the new shoes.\nAsk about the evening class.'),
);

captureScene('task-editor-delete', { route: ['Plan'] }, async ({ page }) => {
  await openTask(page, 'Design review');
  await page.getByRole('button', { name: 'Delete task' }).click();
});

captureScene(
  'task-editor-errors',
  {
    permissions: { notifications: false },
    route: ['TaskEditor', { prefill: { startMinute: 1410, durationMinutes: 60 } }],
  },
  ({ page }) => page.getByRole('button', { name: 'Save' }).click(),
);

captureScene('task-editor-missing', {
  route: ['TaskEditor', { taskId: 'deleted', date: '2027-01-12' }],
});
