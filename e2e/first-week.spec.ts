import { CONFIRMATION_PHRASE } from '../app/Domain/Blocker/confirmationPhrase';
import { pickBackupFile } from './support/pickBackupFile';
import { expect, test } from './support/test';
import { typePhrase } from './support/typePhrase';

/** Sunday morning, on a phone with a 12-hour clock whose weeks start on Sunday. */
const FRESH_INSTALL = {
  permissions: 'none',
  isOnboardingComplete: false,
  theme: 'light',
  time: '2027-01-10T08:00',
  timeZone: 'America/New_York',
  formatSettings: { languageTag: 'en-US', uses24HourClock: false, firstWeekday: 0 },
} as const;

test('a first week, from a fresh install to a restored backup', async ({ phone, page }) => {
  test.slow();
  const getControl = (role, name) => page.getByRole(role, { name, exact: true });
  const getButton = (name) => getControl('button', name);
  const blockScreen = page.getByRole('region', { name: 'Block screen' });

  async function grantPermission(buttonName) {
    await getButton(buttonName).click();
    await phone.answerSystemDialog('Allow');
  }

  async function openBackupScreen() {
    await getButton('Settings').click();
    await getButton(/^Backup/).click();
  }

  await phone.open(FRESH_INSTALL);

  await test.step('Sunday: skip onboarding, and pin an app', async () => {
    await getButton('Skip').click();
    await grantPermission('Set as home app');
    await getButton('Pin your essential apps').click();
    await getControl('checkbox', 'Books').click();
    await getButton('Done').click();
    await expect(getButton('Books')).toBeVisible();
  });

  await test.step('Sunday: limit an app, and grant each permission where it is asked', async () => {
    await getButton('All apps').click();
    await page.getByRole('searchbox').fill('video');
    await phone.longPress(getButton('Video'));
    await getButton('Set a limit').click();
    await grantPermission('Allow');
    await getButton('Save rule').click();
    await phone.pressHome();
    await getButton(/^Blocking is off/).click();
    await getButton('Allow App detection').click();
    await grantPermission('I agree');
    await grantPermission('Allow Display over apps');
    await phone.pressHome();
  });

  await test.step('Sunday: use up the limit', async () => {
    await phone.openApp('Video');
    await phone.advanceTime({ minutes: 30 });
    await expect(blockScreen).toContainText('Video is done for today');
    await getButton('Go home').click();
  });

  await test.step('Sunday: plan a task for today and a protected one for Monday', async () => {
    await getButton('Plan').click();
    await getButton('Add a task at 1:00 pm').click();
    await getControl('textbox', 'Title').fill('Call the dentist');
    await getButton('Save').click();
    await getButton('Monday, January 11').click();
    await getButton('Add a task at 9:30 am').click();
    await getControl('textbox', 'Title').fill('Write proposal');
    await getControl('radio', 'Focus').click();
    await getControl('switch', /^Protect this task/).click();
    await getButton('Save').click();
    await expect(getButton(/^Write proposal, 9:30 – 10:30 am.*Protected/)).toBeVisible();
  });

  await test.step('Sunday: turn on Strict Mode', async () => {
    await getControl('tab', 'Blocker').click();
    await getControl('switch', /^Strict Mode/).click();
    await getButton('Turn on').click();
    await phone.pressHome();
  });

  await test.step('Monday: the protected task blocks, and the other task is carried', async () => {
    await phone.advanceTime({ hours: 25 });
    await phone.openApp('Video');
    await expect(blockScreen).toContainText('This time is for Write proposal.');
    await getButton('Go home').click();
    await getButton('Plan').click();
    await expect(getButton(/^Call the dentist.*Carried from Sunday/)).toBeVisible();
  });

  await test.step('Monday: a session survives a restart, and Stop takes the phrase', async () => {
    await getControl('tab', 'Focus').click();
    await getButton('Start').click();
    await phone.advanceTime({ minutes: 20 });
    await phone.reload();
    await getButton(/^Focusing/).click();
    await expect(getControl('heading', 'Write proposal')).toBeVisible();
    await getButton('Stop').click();
    await typePhrase(page, CONFIRMATION_PHRASE);
    await getButton('Confirm').click();
    await phone.pressHome();
  });

  await test.step('Saturday, in another time zone: Insights sums the week', async () => {
    await phone.evaluate(({ device }) => device.clock.setTimeZone('America/Los_Angeles'));
    await phone.advanceTime({ hours: 5 * 24 });
    await getButton('Plan').click();
    await getControl('tab', 'Insights').click();
    await getControl('radio', 'Week').click();
    await expect(getControl('heading', 'January 10 – 16')).toBeVisible();
    await expect(page.getByText('vs 30m on screen')).toBeVisible();
    await expect(page.getByText('20m', { exact: true })).toBeVisible();
  });

  await test.step('Saturday: a backup brings the week to an erased phone', async () => {
    await openBackupScreen();
    await getButton('Save a backup').click();
    await phone.answerSystemDialog('Save');
    await expect(page.getByText('Backup saved')).toBeVisible();
    const [file] = await phone.evaluate(({ device }) => device.documents.listSavedFiles());

    await phone.open({ ...FRESH_INSTALL, time: '2027-01-16T12:00' });
    await getButton('Skip').click();
    await getButton('Plan').click();
    await openBackupScreen();
    await pickBackupFile(page, file.content);
    await getButton('Replace my data').click();
    await expect(page.getByText('Backup restored')).toBeVisible();
    await phone.reload();
    await expect(getButton('Books')).toBeVisible();
    await getButton('Plan').click();
    await expect(getButton(/^Write proposal.*Carried from/)).toBeVisible();
    await expect(page.getByText('1 task left over')).toBeVisible();
  });
});
