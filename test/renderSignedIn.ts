import { type createServerWithUsers, signInAs } from './factories/social';
import { renderApp, type RenderAppOptions } from './renderApp';

/** Renders the app, on Social by default, signed in as the `user` of `server`. */
export function renderSignedIn(
  { server, user }: ReturnType<typeof createServerWithUsers>,
  { arrange, ...options }: RenderAppOptions = {},
) {
  return renderApp({
    server,
    route: ['Social'],
    ...options,
    arrange: async (context) => {
      await signInAs(context.stores, server, user);
      await arrange?.(context);
    },
  });
}
