import { SCREEN_LOADERS } from './screenLoaders';

it.each(Object.entries(SCREEN_LOADERS))('loads the component of route %s', (name, loadScreen) => {
  expect(loadScreen().name).toBe(`${name}Screen`);
});
