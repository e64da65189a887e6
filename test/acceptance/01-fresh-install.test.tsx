import { pressByRole } from '@test/interactions/controls';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

async function skipOnboarding() {
  const app = await renderApp({ isOnboardingComplete: false, permissions: 'none' });
  await pressByRole('button', 'Skip');
  return app;
}

describe('a fresh install with onboarding skipped', () => {
  it('lands on Home', async () => {
    const app = await skipOnboarding();

    expect(app.getRouteName()).toBe('Home');
  });

  it('shows the empty prompt in the planner', async () => {
    const app = await skipOnboarding();

    await app.navigate('Plan');

    expect(screen.getByText('Tap the timeline to plan')).toBeVisible();
  });

  it('asks for usage access in Insights', async () => {
    const app = await skipOnboarding();

    await app.navigate('Insights');

    expect(screen.getByRole('button', { name: 'Grant usage access' })).toBeVisible();
  });
});
