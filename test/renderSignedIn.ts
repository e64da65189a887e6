import { fireEvent, screen } from '@testing-library/react-native';

import { type createServerWithUsers, signInAs } from './factories/social';
import { renderApp, type RenderAppOptions } from './renderApp';
import { pressByRole } from './renderScreen';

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

export async function submitField(label: string, text: string, buttonName: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressByRole('button', buttonName);
}
