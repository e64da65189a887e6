import { buildRule, buildSessionOptions } from '../test/factories/blocker';
import { addTasks } from './support/addTasks';
import { expect, test } from './support/test';

test('sets what happened beside what was planned', async ({ phone, page }) => {
  await phone.open({ time: '2027-01-12T11:00' });
  await addTasks(phone, [{ title: 'Write chapter 4', category: 'FOCUS' }]);
  await phone.evaluate(
    ({ stores }, { rule, options }) => {
      stores.blockRules.upsert(rule);
      stores.focus.startSession(options);
    },
    { rule: buildRule({ dailyLimitMinutes: 60 }), options: buildSessionOptions() },
  );
  await phone.openApp('Video');
  await phone.pressHome();
  await phone.advanceTime({ minutes: 25 });
  await phone.openApp('Video');
  await phone.advanceTime({ minutes: 10 });
  await phone.pressHome();
  await phone.navigate('Plan');
  await expect(
    page.getByRole('img', { name: 'Focus sessions: 11:00 – 11:25. Distraction: 11:25 – 11:35.' }),
  ).toBeVisible();

  await page.getByRole('button', { name: /^Day summary: 0 of 1 done, 25m focus/ }).click();

  await expect(page.getByText('1h planned')).toBeVisible();
  await expect(page.getByText('10m during Focus tasks')).toBeVisible();
  await expect(page.getByText('1 blocked · 0 dismissed')).toBeVisible();
});
