import { buildBackupDocument, buildBackupText } from '@test/factories/backup';
import { buildSessionOptions } from '@test/factories/blocker';
import { buildTask } from '@test/factories/task';
import { pressButton, pressByRole } from '@test/interactions/controls';
import { renderPlan } from '@test/interactions/planner';
import { confirmPhrase } from '@test/interactions/strictMode';
import { runAndSettle } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const renderBackup = () =>
  renderPlan([buildTask({ title: 'On the phone' })], { route: ['Backup'] });

const listTitles = (app) => app.stores.tasks.getTasksOnDate('2027-01-12').map(({ title }) => title);

const readSavedFile = (app) => JSON.parse(app.device.documents.listSavedFiles()[0].content);

async function pickFile(app, overrides = {}) {
  app.device.documents.pickDialog.setNextResponse(buildBackupDocument(overrides));
  await pressButton('Choose a backup file');
}

describe('saving a backup', () => {
  it('shows its date', async () => {
    const app = await renderBackup();

    await pressButton('Save a backup');
    await app.advanceTo('2027-01-13T00:01');

    expect(screen.getByText('Last backup: 12 January 2027')).toBeOnTheScreen();
  });

  it('notes no date when the user cancels', async () => {
    const app = await renderBackup();
    app.device.documents.saveDialog.setNextResponse(false);

    await pressButton('Save a backup');

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it('leaves out usage history by default', async () => {
    const app = await renderBackup();

    await pressButton('Save a backup');

    expect(readSavedFile(app).includesUsageHistory).toBe(false);
  });

  it('includes usage history when it is ticked', async () => {
    const app = await renderBackup();
    await pressByRole('checkbox', /Include usage history/);

    await pressButton('Save a backup');

    expect(readSavedFile(app).includesUsageHistory).toBe(true);
  });

  it('reports a failed write', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const app = await renderBackup();
    jest.spyOn(app.device.documents, 'saveDocument').mockRejectedValue(new Error('Disk full'));

    await pressButton('Save a backup');

    expect(screen.getByText(/^Couldn’t save the backup/)).toBeOnTheScreen();
  });
});

describe('restoring a backup', () => {
  it('first compares the backup with the phone', async () => {
    const app = await renderBackup();

    await pickFile(app, { content: buildBackupText({ records: {} }) });

    expect(screen.getByLabelText('Tasks: 1 now, 0 in the backup')).toBeOnTheScreen();
  });

  it.each([
    ['Replace my data', 'From the backup'],
    ['Cancel', 'On the phone'],
  ])('after "%s", the task is "%s"', async (buttonName, expectedTitle) => {
    const app = await renderBackup();
    await pickFile(app);

    await pressButton(buttonName);

    expect(listTitles(app)).toEqual([expectedTitle]);
  });

  it.each([
    [/incomplete or damaged/, { content: buildBackupText().slice(0, -20) }],
    [/isn’t an Evenhour backup/, { content: '{"notes":[]}' }],
    [/newer version of Evenhour/, { content: buildBackupText({ formatVersion: 99 }) }],
    [/larger than 50 MB/, { byteCount: 50_000_001 }],
    [/damaged: “theme”/, { content: buildBackupText({ records: { theme: 7 } }) }],
  ])('refuses a file with the message %s, and writes nothing', async (message, file) => {
    const app = await renderBackup();
    app.device.storage.resetCounters();

    await pickFile(app, file);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(app.device.storage.writeCount).toBe(0);
  });

  it('reports a storage failure', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const app = await renderBackup();
    await pickFile(app);
    app.device.storage.failFromWrite(3);

    await pressButton('Replace my data');

    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
  });
});

describe('restoring in Strict Mode', () => {
  async function pickFileInStrictMode() {
    const app = await renderBackup();
    await runAndSettle(() => app.stores.blocker.setStrictMode(true));
    await pickFile(app);
    return app;
  }

  it('waits for the confirmation phrase', async () => {
    const app = await pickFileInStrictMode();

    await pressButton('Replace my data');

    expect(listTitles(app)).toEqual(['On the phone']);
  });

  it('goes ahead after the confirmation phrase', async () => {
    const app = await pickFileInStrictMode();
    await pressButton('Replace my data');

    await confirmPhrase();

    expect(listTitles(app)).toEqual(['From the backup']);
  });

  it('is refused during a session', async () => {
    const app = await pickFileInStrictMode();
    await runAndSettle(() => app.stores.focus.startSession(buildSessionOptions()));

    await pressButton('Replace my data');

    expect(screen.queryByLabelText('Confirmation phrase')).not.toBeOnTheScreen();
    expect(listTitles(app)).toEqual(['On the phone']);
  });
});

describe('unreadable data', () => {
  it('has no section when there is none', async () => {
    await renderBackup();

    expect(screen.queryByText('Unreadable data')).not.toBeOnTheScreen();
  });

  it('is saved with its original text', async () => {
    const app = await renderBackup();
    await runAndSettle(() => app.stores.database.quarantine.add('scratchNote', '{"text":"Buy'));
    await pressButton('Open Backup');

    await pressButton('Save unreadable data');

    expect(readSavedFile(app)).toEqual({ '0:scratchNote': '{"text":"Buy' });
  });
});
