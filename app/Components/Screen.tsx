import { SCREEN_MARGIN, SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { useBottomClearance } from '@Hooks/useBottomClearance';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height of a field's error line and the submit button below it. */
const INLINE_SUBMIT_HEIGHT = 96;

interface ScreenProps {
  /** Fixed above the content: a `TabHeader` or a `BackHeader`. */
  header?: ReactNode;
  /** Fixed below the content, with the screen margin, clear of the tab bar. */
  footer?: ReactNode;
  children: ReactNode;
}

type ScrollScreenProps = ScreenProps &
  Pick<ScrollViewProps, 'contentContainerStyle' | 'refreshControl'>;

function Footer({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useBottomClearance();

  return (
    <View style={[styles.footer, { paddingBottom, backgroundColor: colors.background }]}>
      {children}
    </View>
  );
}

/**
 * An opaque screen inside the top and side insets, for content that has its own list.
 * The content applies `SCREEN_MARGIN` and, without a footer, `useBottomClearance()`.
 */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const insetPadding = { paddingTop: top, paddingLeft: left, paddingRight: right };

  return (
    <View style={[styles.fill, insetPadding, { backgroundColor: colors.background }]}>
      {header}
      <View style={styles.fill}>{children}</View>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

/** A scrolling screen with the screen margin and a 12 dp gap between its children. */
export function ScrollScreen({
  header,
  footer,
  contentContainerStyle,
  ...scrollProps
}: ScrollScreenProps): ReactElement {
  const bottomClearance = useBottomClearance();
  const paddingBottom = footer ? SPACING.md : bottomClearance;

  return (
    <Screen header={header} footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
        {...scrollProps}
      />
    </Screen>
  );
}

/** A `ScrollScreen` that keeps the focused field and the footer above the keyboard. */
export function FormScreen({
  header,
  footer,
  contentContainerStyle,
  ...scrollProps
}: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const [footerHeight, setFooterHeight] = useState(0);
  // In landscape the keyboard leaves room for the field alone.
  const inlineSubmitHeight = useIsLandscape() ? 0 : INLINE_SUBMIT_HEIGHT;
  const paddingBottom = footer ? SPACING.md : bottomClearance;

  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight : inlineSubmitHeight) + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
        {...scrollProps}
      />
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
