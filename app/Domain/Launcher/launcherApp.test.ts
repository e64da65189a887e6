import { createInstalledApp } from '@dev/Fakes/placeholderApps';

import { setRename } from './appRename';
import { buildLauncherApps, indexAppsByPackage } from './launcherApp';

const mail = createInstalledApp('Mail');
const workMail = createInstalledApp('Mail', { isWorkProfile: true });

const buildApps = (apps, overrides = {}) =>
  buildLauncherApps(apps, { renames: [], hiddenApps: [], languageTag: 'en-GB', ...overrides });

const getLabels = (apps) => apps.map((app) => app.displayLabel);

describe('buildLauncherApps', () => {
  it.each([
    ['de-DE', ['Äpfel', 'bank', 'Zoo']],
    ['sv-SE', ['bank', 'Zoo', 'Äpfel']],
  ])('sorts in the alphabetical order of %s', (languageTag, expectedLabels) => {
    const apps = ['Zoo', 'Äpfel', 'bank'].map((label) => createInstalledApp(label));

    expect(getLabels(buildApps(apps, { languageTag }))).toEqual(expectedLabels);
  });

  it('sorts the personal copy before the work copy', () => {
    expect(buildApps([workMail, mail]).map((app) => app.isWorkProfile)).toEqual([false, true]);
  });

  it('renames the work copy and leaves the personal copy unchanged', () => {
    const renames = setRename([], workMail, 'Inbox');

    expect(getLabels(buildApps([mail, workMail], { renames }))).toEqual(['Inbox', 'Mail']);
  });

  it('hides only the copy that was hidden', () => {
    const apps = buildApps([mail, workMail], { hiddenApps: [workMail] });

    expect(apps.map((app) => app.isHidden)).toEqual([false, true]);
  });
});

describe('indexAppsByPackage', () => {
  it('prefers the personal copy', () => {
    const apps = buildApps([mail, workMail], { renames: setRename([], workMail, 'Inbox') });

    expect(getLabels([...indexAppsByPackage(apps).values()])).toEqual(['Mail']);
  });
});
