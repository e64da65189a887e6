import { captureScene } from '../support/captureScene';

const selectUnit = (page, name) => page.getByRole('radio', { name }).click();
const showPrevious = (page) => page.getByRole('button', { name: /^Previous/ }).click();

captureScene('insights-day', { route: ['Insights'] });

captureScene('insights-week', { route: ['Insights'] }, async ({ page }) => {
  await selectUnit(page, 'Week');
  await showPrevious(page);
});

captureScene('insights-month', { route: ['Insights'] }, async ({ page }) => {
  await selectUnit(page, 'Month');
  await page.getByRole('slider').click({ position: { x: 100, y: 60 } });
});

captureScene('insights-gaps', { route: ['Insights'] }, async ({ page, phone }) => {
  await phone.evaluate(({ stores }) => {
    ['2027-01-06', '2027-01-07'].forEach((date) => stores.usage.days.save(date, []));
  });
  await selectUnit(page, 'Week');
  await showPrevious(page);
});

captureScene('insights-apps', { route: ['Insights'] }, async ({ page }) => {
  await page.getByText('Dismissed').evaluate((element) => element.scrollIntoView());
});

captureScene('insights-no-access', { dataSet: 'empty', permissions: 'none', route: ['Insights'] });

captureScene('insights-error', { dataSet: 'empty', route: ['Insights'] }, async ({ phone }) => {
  await phone.evaluate(({ stores, device }) => {
    device.usageStats.queryError = new Error('Usage events are unreadable');
    stores.usageImport.requestImport();
  });
});

captureScene('day-strip', { route: ['Plan'] });

captureScene('day-summary', { route: ['Plan'] }, async ({ page }) => {
  await page.getByRole('button', { name: /^Day summary/ }).click();
});
