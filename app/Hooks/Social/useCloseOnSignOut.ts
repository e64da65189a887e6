import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount } from './useSocialData';

/** Closes a screen that needs an account when the session ends. */
export function useCloseOnSignOut(): void {
  const navigation = useNavigation();
  const isSignedOut = useAccount() === null;

  useEffect(() => {
    if (isSignedOut) {
      navigation.goBack();
    }
  }, [navigation, isSignedOut]);
}
