import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { addTasks } from './support/addTasks';
import { pressButton } from './support/buttons';
import { API_URL } from './support/environment';
import { Phone } from './support/Phone';
import { expect, test } from './support/test';

const showTab = (page: Page, name: string) =>
  page.getByRole('radio', { name: new RegExp(`^${name}( \\(\\d+\\))?$`) }).click();

async function submitField(page: Page, label: string, text: string, buttonName: string) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
  await pressButton(page, buttonName);
}

async function readMailedCode(page: Page, email: string): Promise<string> {
  const getMail = () => page.request.get(`${API_URL}/dev/mail`, { params: { to: email } });
  await expect.poll(async () => (await getMail()).status()).toBe(200);
  return (await (await getMail()).json()).code;
}

/** The server accepts only recent weeks, so the phone uses the real time. */
async function signUp(phone: Phone, name: string): Promise<void> {
  const { page } = phone;
  const email = `${randomUUID()}@example.com`;
  await phone.open({ route: ['Social'], usesRealTime: true });
  await pressButton(page, 'Sign in');
  await submitField(page, 'Email address', email, 'Send code');
  const code = await readMailedCode(page, email);
  await phone.pressHome();
  await phone.navigate('Social');
  await pressButton(page, 'Enter your code');
  await submitField(page, 'Code', code, 'Verify code');
  await submitField(page, 'Display name', name, 'Continue');
  await pressButton(page, 'Share my weekly total');
}

const testWithTwoUsers = test.extend<{ sam: Phone; lena: Phone }>({
  sam: async ({ phone }, provide) => {
    await signUp(phone, 'Sam');
    await provide(phone);
  },
  lena: async ({ browser }, provide) => {
    const page = await browser.newPage();
    const phone = new Phone(page);
    await signUp(phone, 'Lena');
    await provide(phone);
    await page.close();
  },
});

testWithTwoUsers('a member sees the leaderboard change live', async ({ sam, lena }) => {
  await showTab(lena.page, 'Groups');
  await pressButton(lena.page, /^Start a group/);
  await submitField(lena.page, 'Group name', 'Early risers', 'Create group');
  const joinCode = await lena.page.getByText(/^[A-Z\d]{6}$/).innerText();
  await showTab(sam.page, 'Groups');
  await submitField(sam.page, 'Join code', joinCode.toLowerCase(), 'Join group');
  await expect(lena.page.getByText('2 of 50')).toBeVisible();
  await showTab(sam.page, 'Leaderboard');
  await expect(sam.page.getByLabel('Rank 1, Lena, 0m')).toBeVisible();

  await lena.navigate('Focus');
  await pressButton(lena.page, /^Start/);
  await lena.advanceTime({ minutes: 25 });

  await expect(sam.page.getByLabel('Rank 1, Lena, 25m')).toBeVisible();
  await expect(sam.page.getByText('2nd of 2 · 25m behind first')).toBeVisible();
});

testWithTwoUsers('a partner receives a plan and adds it to their day', async ({ sam, lena }) => {
  await showTab(lena.page, 'Partners');
  const partnerCode = await lena.page.getByText(/^[A-Z\d]{6}$/).innerText();
  await showTab(sam.page, 'Partners');
  await pressButton(sam.page, /^Add a partner/);
  await submitField(sam.page, 'Their partner code', partnerCode, 'Send invitation');
  await pressButton(lena.page, 'Accept Sam');
  await lena.navigate('Focus');
  const date = await sam.evaluate(({ stores }) => stores.clock.getState().date);
  await addTasks(sam, [{ date, title: 'Write chapter 4' }]);
  await sam.navigate('Plan');

  await pressButton(sam.page, 'Share plan');
  await pressButton(sam.page, /Send to Lena/);
  await pressButton(lena.page, 'Social, 1 new');
  await pressButton(lena.page, /^From Sam/);
  await pressButton(lena.page, 'Add to my plan for today');

  await lena.navigate('Plan');
  await expect(lena.page.getByRole('button', { name: /^Write chapter 4, / })).toBeVisible();
});

test('a dictated task opens in the editor', async ({ phone, page }) => {
  await phone.open({ route: ['Plan'], permissions: { microphone: false } });
  await pressButton(page, 'Add a task by voice');
  await pressButton(page, 'Continue');
  await phone.answerSystemDialog('Allow');

  await pressButton(page, 'Stop recording');

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'Write the quarterly report',
  );
  await expect(page.getByText('Wed 13 Jan')).toBeVisible();
});
