/* eslint-disable @typescript-eslint/no-unsafe-member-access, @typescript-eslint/no-unsafe-return -- `require` is untyped; screenLoaders.test.ts checks each export. */
import type { ComponentType } from 'react';

import type { RootStackParamList, TabParamList } from './routeParams';

type RouteName = keyof RootStackParamList | keyof TabParamList;

/** Each screen's module is evaluated on its first visit, not at start-up. */
export const SCREEN_LOADERS: Record<Exclude<RouteName, 'Tabs'>, () => ComponentType> = {
  Home: () => require('@Screens/Home/HomeScreen').HomeScreen,
  Onboarding: () => require('@Screens/Onboarding/OnboardingScreen').OnboardingScreen,
  AppList: () => require('@Screens/AppList/AppListScreen').AppListScreen,
  WidgetPanel: () => require('@Screens/WidgetPanel/WidgetPanelScreen').WidgetPanelScreen,
  LaunchDelay: () => require('@Screens/LaunchDelay/LaunchDelayScreen').LaunchDelayScreen,
  TaskEditor: () => require('@Screens/TaskEditor/TaskEditorScreen').TaskEditorScreen,
  FocusSession: () => require('@Screens/FocusSession/FocusSessionScreen').FocusSessionScreen,
  BlockProfileEditor: () =>
    require('@Screens/BlockProfileEditor/BlockProfileEditorScreen').BlockProfileEditorScreen,
  RuleEditor: () => require('@Screens/RuleEditor/RuleEditorScreen').RuleEditorScreen,
  Social: () => require('@Screens/Social/SocialScreen').SocialScreen,
  SignIn: () => require('@Screens/SignIn/SignInScreen').SignInScreen,
  Group: () => require('@Screens/Group/GroupScreen').GroupScreen,
  SocialAccount: () => require('@Screens/SocialAccount/SocialAccountScreen').SocialAccountScreen,
  Settings: () => require('@Screens/Settings/SettingsScreen').SettingsScreen,
  Permissions: () => require('@Screens/Permissions/PermissionsScreen').PermissionsScreen,
  HiddenApps: () => require('@Screens/HiddenApps/HiddenAppsScreen').HiddenAppsScreen,
  Backup: () => require('@Screens/Backup/BackupScreen').BackupScreen,
  Privacy: () => require('@Screens/Privacy/PrivacyScreen').PrivacyScreen,
  About: () => require('@Screens/About/AboutScreen').AboutScreen,
  Plan: () => require('@Screens/Plan/PlanScreen').PlanScreen,
  Focus: () => require('@Screens/Focus/FocusScreen').FocusScreen,
  Blocker: () => require('@Screens/Blocker/BlockerScreen').BlockerScreen,
  Insights: () => require('@Screens/Insights/InsightsScreen').InsightsScreen,
};
