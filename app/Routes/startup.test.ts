import { renderApp } from '@test/renderApp';

import { SCREEN_LOADERS } from './screenLoaders';

it('loads no screen but Home at start-up', async () => {
  const loaders = Object.keys(SCREEN_LOADERS).map((name) => ({
    name,
    spy: jest.spyOn(SCREEN_LOADERS, name),
  }));

  await renderApp();

  const loadedNames = loaders
    .filter(({ spy }) => spy.mock.calls.length > 0)
    .map(({ name }) => name);
  expect(loadedNames).toEqual(['Home']);
});
