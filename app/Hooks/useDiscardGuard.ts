import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useDialog } from './useDialog';

/**
 * Asks before Back closes a screen while `hasChanges` is true. The Home event never asks.
 * Returns the function that closes the screen without asking, for use after a save or a delete.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const dialog = useDialog();
  const isRemovalAllowed = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', async (event) => {
        const { action } = event.data;
        if (!hasChanges || isRemovalAllowed.current || action.type === 'RESET') {
          return;
        }
        event.preventDefault();
        isRemovalAllowed.current = await dialog.confirm({
          title: 'Discard changes?',
          message: 'What you changed here has not been saved.',
          confirmLabel: 'Discard',
          cancelLabel: 'Keep editing',
          isDestructive: true,
        });
        if (isRemovalAllowed.current) {
          navigation.dispatch(action);
        }
      }),
    [navigation, dialog, hasChanges],
  );

  return () => {
    isRemovalAllowed.current = true;
    navigation.goBack();
  };
}
