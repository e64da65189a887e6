import { SCREEN_LOADERS } from '@Routes/screenLoaders';
import type { ComponentType } from 'react';

import { renderApp, type RenderAppOptions } from './renderApp';
import { disposeAfterTest } from './setup/runtimeRegistry';

type ScreenName = keyof typeof SCREEN_LOADERS;

const EmptyScreen = () => null;

/** Renders the real navigation shell. Each screen that `screens` omits is empty. */
export function renderShell(
  options: RenderAppOptions = {},
  screens: Partial<Record<ScreenName, ComponentType>> = {},
) {
  for (const name of Object.keys(SCREEN_LOADERS) as ScreenName[]) {
    const loader = jest.spyOn(SCREEN_LOADERS, name).mockReturnValue(screens[name] ?? EmptyScreen);
    disposeAfterTest(() => loader.mockRestore());
  }
  return renderApp(options);
}

/** Renders `Screen` above Home, as the route `About`. */
export function renderScreen(Screen: ComponentType) {
  return renderShell({ route: ['About'] }, { About: Screen });
}
