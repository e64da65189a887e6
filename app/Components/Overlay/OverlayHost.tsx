import { DialogProvider } from '@Components/Dialog/DialogProvider';
import { ToastHost } from '@Components/Toast/ToastHost';
import { useOverlayStore } from '@Contexts/OverlayContext';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';

/** Draws sheets, dialogs and toasts above `children`. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const hasModalOverlay = useStore(useOverlayStore(), ({ overlays }) =>
    overlays.some((overlay) => overlay.isModal),
  );

  return (
    <>
      <DialogProvider>
        {(dialog) => (
          <Portal.Host>
            <View aria-hidden={hasModalOverlay} collapsable={false} style={styles.content}>
              {children}
            </View>
            {dialog}
          </Portal.Host>
        )}
      </DialogProvider>
      <ToastHost />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
