import { OverlayHost } from '@Components/Overlay/OverlayHost';
import { useStores } from '@Contexts/RuntimeContext';
import { useBackPress } from '@Hooks/useBackPress';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RootStack } from './RootStack';
import type { RootNavigationRef } from './routeParams';
import { UnreadableDataNotice } from './UnreadableDataNotice';
import { useExternalNavigation } from './useExternalNavigation';

// The native stack paints `background` on its container, which would cover the wallpaper on Home.
const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: 'transparent' },
};

export function AppNavigation({
  navigationRef,
}: {
  navigationRef: RootNavigationRef;
}): ReactElement {
  const { permissions } = useStores();

  useExternalNavigation(navigationRef);

  useBackPress(() => {
    if (navigationRef.canGoBack()) {
      navigationRef.goBack();
      return true;
    }
    // A home app has nothing beneath it, so Back must not finish the activity.
    const isHomeFocused = navigationRef.getCurrentRoute()?.name === 'Home';
    return isHomeFocused && permissions.getState().states?.home === 'granted';
  });

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      <OverlayHost>
        <RootStack />
        <UnreadableDataNotice />
      </OverlayHost>
    </NavigationContainer>
  );
}
