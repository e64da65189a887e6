import { useRouteParams } from '@Hooks/useRouteParams';
import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { HomeSheetName } from '../Components/HomeSheets';

type SetSheetName = (sheetName: HomeSheetName | null) => void;

/** Holds Home's open sheet. The `opensHomeLook` route parameter opens one from another screen. */
export function useHomeSheetName(): [HomeSheetName | null, SetSheetName] {
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'Home'>>();
  const opensHomeLook = useRouteParams<'Home'>()?.opensHomeLook;
  const [sheetName, setSheetName] = useState<HomeSheetName | null>(null);

  const changeSheet = useCallback<SetSheetName>(
    (nextSheetName) => {
      setSheetName(nextSheetName);
      if (opensHomeLook) {
        navigation.setParams({ opensHomeLook: undefined });
      }
    },
    [navigation, opensHomeLook],
  );

  return [opensHomeLook ? 'settings' : sheetName, changeSheet];
}
