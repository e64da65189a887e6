import type { Page } from '@playwright/test';

import {
  addSharingUser,
  buildFocusSession,
  buildQueuedPlan,
  buildSharedTask,
  createServerWithUsers,
} from '../../test/factories/social';
import type { FakeServer } from '../../test/FakeServer/FakeServer';
import { pressButton } from '../support/buttons';
import { captureScene } from '../support/captureScene';
import { API_URL } from '../support/environment';
import type { OpenOptions, Phone } from '../support/Phone';

type Setup = ReturnType<typeof createServerWithUsers>;
type Scene = Setup & { phone: Phone; page: Page };

const UNUSUAL_NAMES = ['Maximiliana Featherstonehaugh-Montgomery', 'ليلى', '王小明'];

const showTab = (page: Page, name: RegExp) => page.getByRole('radio', { name }).first().click();

/** The scenes use the in-memory server, whose data does not depend on the real date. */
async function routeToServer(page: Page, server: FakeServer): Promise<void> {
  await page.routeWebSocket(/\/events$/, () => undefined);
  await page.route(`${API_URL}/**`, async (route, request) => {
    const init = { method: request.method(), headers: request.headers(), body: request.postData() };
    const response = await server.fetch(new Request(request.url(), init));
    await route.fulfill({ status: response.status, body: await response.text() });
  });
}

function captureServerScene(
  name: string,
  options: OpenOptions,
  arrange: (scene: Scene) => Promise<unknown>,
) {
  captureScene(name, options, async ({ phone, page }) => {
    const setup = createServerWithUsers({ shareFocusTotals: true });
    await routeToServer(page, setup.server);
    await arrange({ ...setup, phone, page });
  });
}

function addSampleData({ server, user, noor }: Setup): void {
  const mateo = addSharingUser(server, 'Mateo', 130);
  const ada = addSharingUser(server, 'Ada', 95);
  const kenji = addSharingUser(server, 'Kenji', 50);
  const tasks = [
    buildSharedTask(),
    buildSharedTask({ title: 'Lab meeting', category: 'WORK', startMinute: 690 }),
    buildSharedTask({ title: 'Swim', category: 'GENERAL', startMinute: 1080, durationMinutes: 45 }),
  ];
  server.addGroup('Thesis club', [user, noor, mateo, ada, kenji], 'K7M2QX');
  server.addGroup('Early risers', [ada, user]);
  server.addPartnership(user, noor);
  server.addPartnership(mateo, user, 'pending');
  server.addPlan({ owner: noor, recipient: user, date: '2027-01-13', tasks });
  server.addPlan({ owner: user, recipient: noor, date: '2027-01-12', tasks });
}

async function signIn({ phone, server, user }: Scene): Promise<void> {
  await phone.evaluate(
    async ({ stores }, { email, code, sessions }) => {
      stores.focus.history.save('2027-01-11', sessions);
      await stores.socialSession.signIn(email, code);
    },
    {
      email: user.email,
      code: server.createSignInCode(user.email),
      sessions: [120, 80].map(buildFocusSession),
    },
  );
}

const SOCIAL: OpenOptions = { route: ['Social'], dataSet: 'empty' };

function captureSignedInScene(name: string, arrange: (scene: Scene) => Promise<unknown>): void {
  captureServerScene(name, SOCIAL, async (scene) => {
    addSampleData(scene);
    await signIn(scene);
    await scene.page.getByLabel('Rank 2, You').waitFor();
    await arrange(scene);
  });
}

async function queuePlanOffline({ phone, noor }: Scene): Promise<void> {
  await phone.setOnline(false);
  await phone.evaluate(
    ({ stores }, plan) =>
      stores.socialSession.update((account) => ({ ...account, queuedPlans: [plan] })),
    buildQueuedPlan(noor),
  );
}

async function submitEmail({ page }: Scene): Promise<void> {
  await page.getByRole('textbox').fill('lena@example.com');
  await pressButton(page, 'Send code');
}

async function submitCode({ page, server }: Scene): Promise<void> {
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  await codeField.fill(server.signInCodesByEmail.get('lena@example.com')!);
  await pressButton(page, 'Verify code');
}

async function startRecording({ page }: Scene): Promise<void> {
  await pressButton(page, 'Add a task by voice');
  await pressButton(page, 'Continue');
  // A click during the sheet's opening animation makes Playwright scroll the sheet's container.
  await page.getByText(/^0:0[1-9]$/).waitFor();
}

captureScene('social-signed-out', SOCIAL);
captureScene('sign-in-email', { route: ['SignIn'] });
captureServerScene('sign-in-code', { route: ['SignIn'] }, async (scene) => {
  await submitEmail(scene);
  await scene.page.getByRole('textbox', { name: 'Code' }).fill('123456');
  await pressButton(scene.page, 'Verify code');
});
captureServerScene('sign-in-name', { route: ['SignIn'] }, async (scene) => {
  await submitEmail(scene);
  await submitCode(scene);
});
captureServerScene('sign-in-sharing', { route: ['SignIn'] }, async (scene) => {
  await submitEmail(scene);
  await submitCode(scene);
  await scene.page.getByRole('textbox', { name: 'Display name' }).fill('Lena');
  await pressButton(scene.page, 'Continue');
});

captureServerScene('social-empty', SOCIAL, signIn);
captureServerScene('social-loading', SOCIAL, (scene) => {
  scene.server.delay('listGroups');
  return signIn(scene);
});
captureServerScene('social-error', SOCIAL, (scene) => {
  scene.server.intercept('listGroups', () => new Response(null, { status: 502 }));
  return signIn(scene);
});
captureServerScene('social-not-sharing', SOCIAL, (scene) => {
  const { server, user, noor } = scene;
  user.shareFocusTotals = false;
  const members = UNUSUAL_NAMES.map((name) => addSharingUser(server, name, 725));
  server.addGroup('The Tuesday and Thursday writing circle', [user, noor, ...members]);
  return signIn(scene);
});
captureServerScene('social-full-group', SOCIAL, async (scene) => {
  const members = Array.from({ length: 49 }, (_, index) =>
    addSharingUser(scene.server, UNUSUAL_NAMES[index] ?? `Member ${index + 1}`, 360 - index * 7),
  );
  scene.server.addGroup('Final year', [scene.user, ...members]);
  await signIn(scene);
  await scene.page.getByLabel(/^Rank 9,/).evaluate((row) => row.scrollIntoView());
});
captureSignedInScene('social-leaderboard', async () => undefined);
captureSignedInScene('social-offline', async ({ phone }) => {
  await phone.setOnline(false);
  await phone.advanceTime({ minutes: 40 });
});
captureSignedInScene('social-groups', ({ page }) => showTab(page, /^Groups/));
captureSignedInScene('social-group', ({ phone, server }) =>
  phone.navigate('Group', { groupId: server.groups[0].id }),
);
captureSignedInScene('social-partners', ({ page }) => showTab(page, /^Partners/));
captureServerScene('social-partners-empty', SOCIAL, async (scene) => {
  await signIn(scene);
  await showTab(scene.page, /^Partners/);
});
captureServerScene('social-partner-names', SOCIAL, async (scene) => {
  const { server, user } = scene;
  for (const name of UNUSUAL_NAMES) {
    server.addPartnership(user, server.addUser(name));
  }
  server.addPartnership(server.addUser('عبد الرحمن'), user, 'pending');
  await signIn(scene);
  await showTab(scene.page, /^Partners/);
});
captureSignedInScene('social-add-partner', async ({ page }) => {
  await showTab(page, /^Partners/);
  await pressButton(page, /^Add a partner/);
});
captureSignedInScene('social-queued-plan', async (scene) => {
  await showTab(scene.page, /^Partners/);
  await queuePlanOffline(scene);
  await scene.page.getByText('Not sent yet').scrollIntoViewIfNeeded();
});
captureSignedInScene('social-notices', async (scene) => {
  await queuePlanOffline(scene);
  await scene.phone.evaluate(({ stores }) => {
    stores.socialSession.setSharing(false);
    return stores.socialSession.signOut();
  });
});
captureSignedInScene('social-received-plan', async ({ page }) => {
  await showTab(page, /^Partners/);
  await pressButton(page, /^From Noor/);
});
captureSignedInScene('social-account', ({ page }) => pressButton(page, 'Account'));

captureScene('voice-disclosure', { route: ['Plan'] }, ({ page }) =>
  pressButton(page, 'Add a task by voice'),
);
captureServerScene('voice-listening', { route: ['Plan'] }, startRecording);
captureServerScene('voice-processing', { route: ['Plan'] }, async (scene) => {
  scene.server.delay('parseVoiceTask');
  await startRecording(scene);
  await pressButton(scene.page, 'Stop recording');
});
