import { buildProfile, buildRule } from '@test/factories/blocker';
import { pressByRole } from '@test/interactions/controls';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

function renderEditor(params, { strictMode = false } = {}) {
  return renderApp({
    route: ['BlockProfileEditor', params],
    arrange: ({ stores }) => {
      stores.blockRules.upsert(buildRule());
      stores.blockProfiles.upsert(buildProfile());
      stores.blocker.setStrictMode(strictMode);
    },
  });
}

it('creates a profile from an existing rule', async () => {
  const app = await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Name'), '  Study ');
  await pressByRole('checkbox', 'Video');

  await pressByRole('button', 'Save profile');

  expect(app.stores.blockProfiles.getState()[1]).toMatchObject({
    name: 'Study',
    ruleIds: ['video-rule'],
  });
});

it('creates a focus-only rule for an added app', async () => {
  const app = await renderEditor({ profileId: 'deep-work' });
  await pressByRole('button', 'Add apps');
  await pressByRole('checkbox', 'Bank');
  await pressByRole('button', 'Done');

  await pressByRole('button', 'Save profile');

  const [, rule] = app.stores.blockRules.getState();
  expect(rule).toMatchObject({
    target: { packageName: 'com.example.bank' },
    activeDuring: 'focusOnly',
  });
  expect(app.stores.blockProfiles.getState()[0].ruleIds).toEqual(['video-rule', rule.id]);
});

it('needs a name', async () => {
  await renderEditor();

  await pressByRole('button', 'Save profile');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
});

it('keeps the rules of a deleted profile', async () => {
  const { stores } = await renderEditor({ profileId: 'deep-work' });
  await pressByRole('button', 'Delete profile');

  await pressByRole('button', 'Delete');

  expect([stores.blockProfiles.getState(), stores.blockRules.getState()]).toEqual([
    [],
    [buildRule()],
  ]);
});

it('cannot delete the default profile', async () => {
  await renderEditor({ profileId: 'default' });

  expect(screen.queryByRole('button', { name: 'Delete profile' })).toBeNull();
});

it('turns off the silence of the default profile', async () => {
  const app = await renderEditor({ profileId: 'default' });
  await pressByRole('switch', /Silence notifications/);

  await pressByRole('button', 'Save profile');

  expect(app.stores.blockProfiles.getState()[1]).toMatchObject({
    id: 'default',
    silenceNotifications: false,
  });
});

it('asks for the phrase before removing an app in Strict Mode', async () => {
  await renderEditor({ profileId: 'deep-work' }, { strictMode: true });
  await pressByRole('checkbox', 'Video');

  await pressByRole('button', 'Save profile');

  expect(screen.getByLabelText('Confirmation phrase')).toBeOnTheScreen();
});
