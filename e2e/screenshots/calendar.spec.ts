import { addTasks } from '../support/addTasks';
import { captureScene } from '../support/captureScene';

const PLAN = { route: ['Plan'] };
const EMPTY_PLAN = { route: ['Plan'], dataSet: 'empty' };

const showView = (page, name) => page.getByRole('radio', { name }).click();
const press = (page, name) => page.getByRole('button', { name }).click();

async function showPreviousYear(page) {
  await showView(page, 'Year');
  await press(page, 'Previous year');
}

captureScene('plan-week', PLAN, ({ page }) => showView(page, 'Week'));
captureScene('plan-week-empty', EMPTY_PLAN, ({ page }) => showView(page, 'Week'));
captureScene('plan-week-crowded', EMPTY_PLAN, async ({ phone, page }) => {
  await addTasks(phone, [
    ...['Review', 'Call', 'Interview', 'Lunch'].map((title) => ({ title })),
    { title: 'Pills', category: 'GENERAL', startMinute: 600, durationMinutes: 5 },
    { title: 'مراجعة التصميم', category: 'FOCUS', date: '2027-01-13' },
    { title: '设计评审会议记录', category: 'NON_FOCUS', date: '2027-01-14' },
    { title: 'Internationalisation '.repeat(3), date: '2027-01-15', durationMinutes: 180 },
  ]);
  await showView(page, 'Week');
});
captureScene('plan-month', PLAN, ({ page }) => showView(page, 'Month'));
captureScene('plan-month-empty', EMPTY_PLAN, ({ page }) => showView(page, 'Month'));
captureScene('plan-year', PLAN, ({ page }) => showPreviousYear(page));
captureScene('plan-year-empty', EMPTY_PLAN, ({ page }) => showView(page, 'Year'));
captureScene('plan-year-enlarged', PLAN, async ({ page }) => {
  await showPreviousYear(page);
  await press(page, /^November: /);
});
captureScene('plan-share', PLAN, ({ page }) => press(page, 'Share plan'));
captureScene('plan-share-empty', EMPTY_PLAN, ({ page }) => press(page, 'Share plan'));
