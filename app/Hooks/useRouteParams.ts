import { useRoute } from '@react-navigation/native';

type ScreenName = keyof ReactNavigation.ScreenParamList;

/** Returns the parameters of the enclosing screen, which must be the screen `Name`. */
export function useRouteParams<Name extends ScreenName>(): ReactNavigation.ScreenParamList[Name] {
  return useRoute().params as ReactNavigation.ScreenParamList[Name];
}
