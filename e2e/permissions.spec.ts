import { expect, test } from './support/test';

const getButton = (page, name) => page.getByRole('button', { name });

test('app detection is granted after consent and revoked by withdrawing it', async ({
  phone,
  page,
}) => {
  await phone.open({ route: ['Permissions'], permissions: 'none' });

  await getButton(page, 'Allow App detection').click();
  await getButton(page, 'I agree').click();
  await phone.answerSystemDialog('Allow');
  await getButton(page, 'App detection, Granted').click();
  await getButton(page, 'Withdraw consent').click();

  await expect(getButton(page, 'App detection, Revoked')).toBeVisible();
});

test('a permission that is turned off on its system page reads revoked', async ({
  phone,
  page,
}) => {
  await phone.open({ route: ['Permissions'] });

  await getButton(page, 'Usage access, Granted').click();
  await getButton(page, 'Open Android settings').click();
  await phone.answerSystemDialog('Deny');

  await expect(getButton(page, 'Usage access, Revoked')).toBeVisible();
});
