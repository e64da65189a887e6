import { useStores } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useSystemBarStyle } from '@Hooks/useSystemBarStyle';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { RootStackParamList } from './routeParams';
import { SCREEN_LOADERS } from './screenLoaders';
import type * as TabsModule from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

const PUSHED_ROUTE_NAMES = [
  'AppList',
  'WidgetPanel',
  'LaunchDelay',
  'TaskEditor',
  'FocusSession',
  'BlockProfileEditor',
  'RuleEditor',
  'Social',
  'SignIn',
  'Group',
  'SocialAccount',
  'Settings',
  'Permissions',
  'HiddenApps',
  'Backup',
  'Privacy',
  'About',
] as const;

// Before Android 13 the default transition fades both screens, which shows the wallpaper.
const DEFAULT_ANIMATION = 'ios_from_right';

const ANIMATIONS: Partial<
  Record<keyof RootStackParamList, NativeStackNavigationOptions['animation']>
> = {
  Home: 'fade',
  AppList: 'slide_from_bottom',
  WidgetPanel: 'ios_from_left',
  FocusSession: 'slide_from_bottom',
  LaunchDelay: 'fade',
  Tabs: 'fade',
};

function loadTabs(): typeof TabsModule.Tabs {
  return (require('./Tabs') as typeof TabsModule).Tabs;
}

/** Covers the wallpaper and matches the system bars to the theme. Home does neither. */
function OpaqueLayout({ children }: { children: ReactElement }): ReactElement {
  const { scheme, colors } = useTheme();
  useSystemBarStyle(scheme === 'dark' ? 'light' : 'dark');
  return <View style={[styles.layout, { backgroundColor: colors.background }]}>{children}</View>;
}

function renderOpaqueLayout({ children }: { children: ReactElement }): ReactElement {
  return <OpaqueLayout>{children}</OpaqueLayout>;
}

export function RootStack(): ReactElement {
  const isOnboardingComplete = useStore(useStores().onboarding, (state) => state.isComplete);
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: isMotionReduced ? 'none' : (ANIMATIONS[route.name] ?? DEFAULT_ANIMATION),
      })}
    >
      {isOnboardingComplete ? (
        <Stack.Screen name="Home" getComponent={SCREEN_LOADERS.Home} />
      ) : (
        <Stack.Screen
          name="Onboarding"
          getComponent={SCREEN_LOADERS.Onboarding}
          layout={renderOpaqueLayout}
        />
      )}
      <Stack.Group screenLayout={renderOpaqueLayout}>
        <Stack.Screen name="Tabs" getComponent={loadTabs} />
        {PUSHED_ROUTE_NAMES.map((name) => (
          <Stack.Screen key={name} name={name} getComponent={SCREEN_LOADERS[name]} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
});
