import { trySave } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/**
 * Records a dismissed open when the screen closes by any route: Not now, Back or Home. Returns the
 * function that cancels this, for when the user chooses to open the app.
 */
export function useRecordDismissal(packageName: string): () => void {
  const { usage } = useStores();
  const navigation = useNavigation();
  const isDismissal = useRef(true);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (isDismissal.current) {
          trySave(() => usage.recordDismissedOpen(packageName));
        }
      }),
    [navigation, usage, packageName],
  );

  return () => {
    isDismissal.current = false;
  };
}
