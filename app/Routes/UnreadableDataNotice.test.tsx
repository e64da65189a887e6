import { pressByRole } from '@test/interactions/controls';
import { renderShell } from '@test/renderScreen';
import { screen } from '@testing-library/react-native';

const renderWithUnreadableRecord = () =>
  renderShell({ arrange: ({ stores }) => stores.database.quarantine.add('blockRules', '{') });

const queryNotice = () => screen.queryByRole('heading', { name: 'Some data couldn’t be read' });

it('appears after each restart until it is dismissed', async () => {
  const app = await renderWithUnreadableRecord();

  await app.restart();

  expect(queryNotice()).toBeOnTheScreen();
});

it('stays dismissed after a restart', async () => {
  const app = await renderWithUnreadableRecord();
  await pressByRole('button', 'Dismiss');

  await app.restart();

  expect(queryNotice()).toBeNull();
});

it('closes when storage cannot record the dismissal', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const app = await renderWithUnreadableRecord();
  app.device.storage.failFromWrite(1);

  await pressByRole('button', 'Dismiss');

  expect(queryNotice()).toBeNull();
});

it('links to Backup', async () => {
  const app = await renderWithUnreadableRecord();

  await pressByRole('button', 'Open Backup');

  expect(app.getRouteName()).toBe('Backup');
});
