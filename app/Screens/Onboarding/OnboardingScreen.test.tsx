import { pressByRole } from '@test/interactions/controls';
import { renderApp, runAndSettle } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import { STEP_NAMES, type StepName } from './Hooks/useOnboardingProgress';

function renderStep(stepName: StepName) {
  const stepIndex = STEP_NAMES.indexOf(stepName);
  return renderApp({
    permissions: 'none',
    isOnboardingComplete: false,
    arrange: ({ stores }) => stores.onboarding.save({ stepIndex, isComplete: false }),
  });
}

const getHeading = (name) => screen.getByRole('heading', { name });

it.each(['purpose', 'distractions'] as const)('skips to Home from the %s step', async (name) => {
  const app = await renderStep(name);

  await pressByRole('button', 'Skip');

  expect(app.getRouteName()).toBe('Home');
});

it('skips to Home when the progress cannot be saved', async () => {
  const app = await renderStep('home');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  app.device.storage.failFromWrite(1);

  await pressByRole('button', 'Skip');

  expect(app.getRouteName()).toBe('Home');
});

it('reaches Home through every step without a choice or a grant', async () => {
  const app = await renderStep('purpose');

  for (const label of ['Continue', 'Not now', 'Continue', 'Continue', 'Finish']) {
    await pressByRole('button', label);
  }

  expect(app.getRouteName()).toBe('Home');
});

it('returns to the previous step on Back', async () => {
  const app = await renderStep('pins');

  await app.pressBack();

  expect(getHeading('Allow what you need')).toBeOnTheScreen();
});

it('closes a dialog on Back and stays on the step', async () => {
  const app = await renderStep('permissions');
  await pressByRole('button', 'Allow App detection');

  await app.pressBack();

  expect(getHeading('Allow what you need')).toBeOnTheScreen();
});

it('resumes on the home step after the restart that the home role causes', async () => {
  const app = await renderStep('purpose');
  await pressByRole('button', 'Continue');
  await pressByRole('button', 'Set as home app');

  await app.restart();

  expect(getHeading('This is your new home screen.')).toBeOnTheScreen();
});

it('pins a ticked app', async () => {
  const app = await renderStep('pins');

  await pressByRole('checkbox', 'Camera');

  expect(app.stores.launcherPrefs.pins.getState()).toMatchObject([
    { packageName: 'com.example.camera' },
  ]);
});

describe('the distractions step', () => {
  it('creates a focus-only rule for a ticked app', async () => {
    const app = await renderStep('distractions');

    await pressByRole('checkbox', 'Video');

    expect(app.stores.blockRules.getState()).toMatchObject([
      { target: { type: 'app', packageName: 'com.example.video' }, activeDuring: 'focusOnly' },
    ]);
  });

  it('deletes the rule of an unticked app', async () => {
    const app = await renderStep('distractions');
    await pressByRole('checkbox', 'Video');

    await pressByRole('checkbox', 'Video');

    expect(app.stores.blockRules.getState()).toEqual([]);
  });

  it('omits an exempt app', async () => {
    await renderStep('distractions');

    await runAndSettle();

    expect(screen.queryByRole('checkbox', { name: 'Phone' })).toBeNull();
  });

  it('warns that a ticked app is not blocked without app detection', async () => {
    await renderStep('distractions');

    await pressByRole('checkbox', 'Video');

    expect(screen.getByText('Blocking needs app detection.')).toBeOnTheScreen();
  });
});
