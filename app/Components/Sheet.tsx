import { DURATION_MS, MIN_TOUCH_TARGET, RADIUS, SCREEN_MARGIN, SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeOut, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { Overlay } from './Overlay/Overlay';
import { Text } from './Text';

const MAX_WIDTH = 560;
const ANIMATION_CONFIG = { duration: DURATION_MS.long };
const PREVIEW_MAX_HEIGHT_RATIO = 0.68;
/** When its container is resized, the library ignores a move to position 0. */
const MIN_POSITION = 1;
const CLOSED_INDEX = -1;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

export interface SheetProps {
  isVisible: boolean;
  /** Must set `isVisible` to false. Fires on a swipe, a backdrop press, Back and the Home event. */
  onClose(): void;
  title?: string;
  subtitle?: string;
  /** A text button beside the title, such as "Done". */
  action?: { label: string; onPress(): void };
  /** True leaves the screen beneath undimmed, with its top (in landscape, its left half) in view. */
  hasLivePreview?: boolean;
  /** False for content with a slider: only the handle then drags the sheet. */
  isContentDraggable?: boolean;
  /**
   * True fills the screen and does not scroll, for content with its own long list. That list must
   * be a scrollable of @gorhom/bottom-sheet, unless `isContentDraggable` is false.
   */
  isFullHeight?: boolean;
  /**
   * Mounted only while visible, in a portal. Keep an input's state in a component inside the sheet:
   * state outside the portal arrives one render late, which moves the cursor on Android.
   */
  children: ReactNode;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.background }]} />;
}

function SheetHeader({
  title,
  subtitle,
  action,
}: Pick<SheetProps, 'title' | 'subtitle' | 'action'>): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.fill}>
        <Text role="heading" variant="heading" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="text" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

function SheetLayer({
  onClose,
  title,
  subtitle,
  action,
  hasLivePreview = false,
  isContentDraggable = true,
  isFullHeight = false,
  children,
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const topInset = insets.top + SPACING.lg;
  const maxHeight =
    hasLivePreview && !isLandscape
      ? height * PREVIEW_MAX_HEIGHT_RATIO
      : height - topInset - keyboardHeight - MIN_POSITION;
  const sideStyle = hasLivePreview &&
    isLandscape && [styles.side, { marginRight: insets.right + SPACING.lg }];
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, animatedIndex.get() - CLOSED_INDEX),
  }));
  const content = (
    <>
      {title ? <SheetHeader title={title} subtitle={subtitle} action={action} /> : null}
      {children}
    </>
  );

  return (
    <>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          !hasLivePreview && { backgroundColor: colors.backdrop },
          backdropStyle,
        ]}
      >
        <Pressable
          role="button"
          aria-label="Close sheet"
          onPress={() => onClose()}
          style={styles.fill}
        />
      </Animated.View>
      {/* Shrinking the container keeps any input above the keyboard, as `adjustResize` would. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.container, sideStyle]}>
        <View style={styles.container}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={animatedIndex}
            animationConfigs={ANIMATION_CONFIG}
            backgroundComponent={SheetBackground}
            handleIndicatorStyle={[styles.handle, { backgroundColor: colors.textSecondary }]}
            topInset={topInset}
            snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
            enableDynamicSizing={!isFullHeight}
            maxDynamicContentSize={maxHeight}
            enableContentPanningGesture={isContentDraggable}
            enablePanDownToClose
            enableBlurKeyboardOnGesture
            onClose={onClose}
          >
            {isFullHeight ? (
              <View style={[styles.content, styles.fill, { paddingBottom: insets.bottom }]}>
                {content}
              </View>
            ) : (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}>
                  {content}
                </View>
              </BottomSheetScrollView>
            )}
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

/** A bottom sheet as tall as its content, with the screen margin and a 12 dp gap. */
export function Sheet(sheetProps: SheetProps): ReactElement | null {
  if (!sheetProps.isVisible) {
    return null;
  }
  return (
    <Overlay isModal={!sheetProps.hasLivePreview} onClose={sheetProps.onClose}>
      <Animated.View exiting={FadeOut.duration(DURATION_MS.short)} style={styles.fill}>
        <SheetLayer {...sheetProps} />
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  side: { width: '50%', alignSelf: 'flex-end' },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
  handle: { width: 36 },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: -SPACING.xs,
  },
});
