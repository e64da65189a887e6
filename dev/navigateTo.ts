import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList, TabParamList } from '@Routes/routeParams';

type ParamList = RootStackParamList & TabParamList;

/** A screen or tab name, followed by its parameters if it has any. */
export type NavigateArguments = {
  [Name in keyof ParamList]: undefined extends ParamList[Name]
    ? [name: Name, params?: ParamList[Name]]
    : [name: Name, params: ParamList[Name]];
}[keyof ParamList];

const TAB_NAMES: string[] = [
  'Plan',
  'Focus',
  'Blocker',
  'Insights',
] satisfies (keyof TabParamList)[];

export function navigateTo(
  navigation: NavigationContainerRef<RootStackParamList>,
  [name, params]: NavigateArguments,
): void {
  navigation.dispatch(
    TAB_NAMES.includes(name)
      ? CommonActions.navigate('Tabs', { screen: name, params }, { pop: true })
      : CommonActions.navigate(name, params),
  );
}
