import { useServices } from '@Contexts/RuntimeContext';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Sets the colour of the system bar icons while the enclosing screen is focused. */
export function useSystemBarStyle(style: 'light' | 'dark'): void {
  const { display } = useServices();
  useFocusEffect(useCallback(() => display.setSystemBarStyle(style), [display, style]));
}
