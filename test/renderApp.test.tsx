import { renderApp } from './renderApp';

it('starts on Home', async () => {
  const app = await renderApp();

  expect(app.getRouteName()).toBe('Home');
});

it('opens a tab as the initial route', async () => {
  const app = await renderApp({ route: ['Insights'] });

  expect(app.getRouteName()).toBe('Insights');
});

it('delivers Back to the navigator', async () => {
  const app = await renderApp({ route: ['Settings'] });

  await app.pressBack();

  expect(app.getRouteName()).toBe('Home');
});

it('keeps stored data across a restart', async () => {
  const app = await renderApp({ arrange: ({ stores }) => stores.theme.save('light') });

  await app.restart();

  expect(app.stores.theme.getState()).toBe('light');
});
