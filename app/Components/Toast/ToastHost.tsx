import { DURATION_MS, SCREEN_MARGIN, SPACING } from '@Constants/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';

/** Clears the tab bar with its add button, and a screen's footer. */
const BOTTOM_OFFSET = 100;

/** Added to `BOTTOM_OFFSET` by a screen that has both the tab bar and a footer. */
export const toastOffsetStore = createStore<number>(() => 0);

// The library's default instance is the first one mounted, but when Android starts a second
// activity and then finishes the first, toasts must go to the last one mounted.
let activeHost: FlashMessage | null = null;

function registerHost(host: FlashMessage | null): () => void {
  activeHost = host;
  return () => {
    if (activeHost === host) {
      activeHost = null;
    }
  };
}

export function getToastHost(): FlashMessage | null {
  return activeHost;
}

function ToastFrame({ message, renderCustomContent }: MessageComponentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const screenOffset = useStore(toastOffsetStore);
  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET + screenOffset;

  return (
    <View style={[styles.frame, { paddingBottom }]}>
      {renderCustomContent?.({ message: message.message })}
    </View>
  );
}

export function ToastHost(): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <FlashMessage
      ref={registerHost}
      canRegisterAsDefault={false}
      position="bottom"
      animated={!isMotionReduced}
      animationDuration={DURATION_MS.medium}
      MessageComponent={ToastFrame}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    paddingTop: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
});
