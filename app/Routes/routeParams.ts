import type { TaskCategory } from '@Domain/Planner/category';
import type { IsoDate } from '@Domain/Time/types';
import type {
  NavigationContainerRefWithCurrent,
  NavigatorScreenParams,
} from '@react-navigation/native';

export type TabParamList = {
  Plan: { date?: IsoDate } | undefined;
  /** `taskId` and `taskDate` preselect the task of the next session. */
  Focus: { taskId: string; taskDate: IsoDate } | undefined;
  Blocker: undefined;
  Insights: undefined;
};

/** Initial values for a new task. */
interface TaskPrefill {
  date?: IsoDate;
  startMinute?: number;
  durationMinutes?: number;
  title?: string;
  category?: TaskCategory;
}

export type RootStackParamList = {
  /** `opensHomeLook` opens the Home Settings sheet. */
  Home: { opensHomeLook?: boolean } | undefined;
  Onboarding: undefined;
  AppList: undefined;
  WidgetPanel: undefined;
  /** `appKey` identifies one installed app. */
  LaunchDelay: { appKey: string };
  Tabs: NavigatorScreenParams<TabParamList>;
  TaskEditor: { taskId: string; date: IsoDate } | { prefill: TaskPrefill } | undefined;
  FocusSession: undefined;
  BlockProfileEditor: { profileId: string } | undefined;
  /** With `packageName`, edits that app's limit rule or starts one. */
  RuleEditor: { ruleId: string } | { packageName: string } | undefined;
  Social: undefined;
  SignIn: undefined;
  Group: { groupId: string };
  SocialAccount: undefined;
  Settings: undefined;
  Permissions: undefined;
  HiddenApps: undefined;
  Backup: undefined;
  Privacy: undefined;
  About: undefined;
};

export type RootNavigationRef = NavigationContainerRefWithCurrent<RootStackParamList>;

// The global declarations give screens typed navigation without an import from `Routes`.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
    interface ScreenParamList extends RootStackParamList, TabParamList {}
  }
}
