import { useOverlayStore } from '@Contexts/OverlayContext';
import { useBackPress } from '@Hooks/useBackPress';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use, useEffect, useEffectEvent, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';

interface OverlayProps {
  isModal: boolean;
  onClose(): void;
  children: ReactNode;
}

/**
 * Renders `children` above the navigator with the navigation context of the enclosing screen.
 * Calls `onClose` on Back, on the Home event, and when that screen loses focus.
 */
export function Overlay({ isModal, onClose, children }: OverlayProps): ReactElement {
  const id = useId();
  const store = useOverlayStore();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const close = useEffectEvent(onClose);
  const isCovered = useStore(store, ({ overlays }) =>
    overlays.slice(0, -1).some((overlay) => overlay.id === id),
  );

  useEffect(() => {
    const overlay = { id, isModal, close: () => close() };
    store.setState(({ overlays }) => ({ overlays: [...overlays, overlay] }));
    return () =>
      store.setState(({ overlays }) => ({ overlays: overlays.filter((item) => item !== overlay) }));
  }, [store, id, isModal]);

  useEffect(() => navigation?.addListener('blur', () => close()), [navigation]);

  useBackPress(() => {
    onClose();
    return true;
  });

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
            {children}
          </View>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
