import { Button, type ButtonVariant } from '@Components/Button';
import { Icon, type IconSource } from '@Components/Icon';
import { Overlay } from '@Components/Overlay/Overlay';
import { Text } from '@Components/Text';
import { DURATION_MS, RADIUS, SCREEN_MARGIN, SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';

const PORTRAIT_MAX_WIDTH = 400;
const LANDSCAPE_MAX_WIDTH = 560;

interface DialogAction {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
}

interface DialogProps {
  title: string;
  message?: string;
  icon?: IconSource;
  /** Drawn before the cancel button, below the scrolling content. */
  actions: readonly DialogAction[];
  /** Null omits the cancel button. */
  cancelLabel?: string | null;
  /** Fires on the cancel button, a backdrop press, Back and the Home event. */
  onCancel(): void;
  /** Drawn below the message. Keep an input's state in a component inside the dialog: see Sheet. */
  children?: ReactNode;
}

/** Visible while mounted. `useDialog` mounts one and awaits its result. */
export function Dialog({
  title,
  message,
  icon,
  actions,
  cancelLabel = 'Cancel',
  onCancel,
  children,
}: DialogProps): ReactElement {
  const { colors } = useTheme();
  const isLandscape = useIsLandscape();
  const maxWidth = isLandscape ? LANDSCAPE_MAX_WIDTH : PORTRAIT_MAX_WIDTH;
  // An input needs all of the height that the keyboard leaves.
  const hasFixedButtons = !useKeyboardState((state) => state.isVisible);
  const buttonStyle = isLandscape && styles.rowButton;
  const buttons = (
    <View style={[styles.buttons, isLandscape && styles.buttonRow]}>
      {actions.map((action) => (
        <Button key={action.label} {...action} style={buttonStyle} />
      ))}
      {cancelLabel !== null && (
        <Button variant="text" label={cancelLabel} onPress={onCancel} style={buttonStyle} />
      )}
    </View>
  );

  return (
    <Overlay isModal onClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Animated.View entering={FadeIn.duration(DURATION_MS.short)} style={styles.fill}>
          <Modal
            visible
            onDismiss={onCancel}
            overlayAccessibilityLabel="Close dialog"
            style={styles.wrapper}
            contentContainerStyle={[
              styles.dialog,
              { maxWidth, backgroundColor: colors.background },
            ]}
          >
            <View role="dialog" aria-label={title} style={styles.body}>
              <ScrollView
                persistentScrollbar
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {icon && <Icon icon={icon} size={28} tone="accent" />}
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {message ? <Text tone="secondary">{message}</Text> : null}
                {children}
                {!hasFixedButtons && buttons}
              </ScrollView>
              {hasFixedButtons && <View style={styles.footer}>{buttons}</View>}
            </View>
          </Modal>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wrapper: { alignItems: 'center', padding: SCREEN_MARGIN },
  dialog: { width: '100%', maxHeight: '100%', borderRadius: RADIUS.sheet },
  body: { flexShrink: 1, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  content: { gap: SPACING.md, padding: SPACING.xxl, paddingBottom: SPACING.lg },
  footer: { paddingHorizontal: SPACING.xxl, paddingBottom: SPACING.lg },
  buttons: { gap: SPACING.sm, marginTop: SPACING.sm },
  buttonRow: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  rowButton: { flexGrow: 1 },
});
