import { Text } from '@Components/Text';
import { SCREEN_MARGIN, SPACING } from '@Constants/layout';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

/** Heights in dp, at a font scale of 1, below which a layout drops its optional part. */
const MIN_HEIGHT_FOR_PICTURE = 500;
const MIN_HEIGHT_FOR_LIST_MESSAGE = 600;

interface StepProps {
  title: string;
  message: string;
  children: ReactNode;
}

function useScaledHeight(): number {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale;
}

function StepHeading({ title, message }: { title: string; message?: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {message ? <Text tone="secondary">{message}</Text> : null}
    </View>
  );
}

/** A decorative picture, which takes the space that the text leaves, above or beside the text. */
export function PictureStep({ title, message, children }: StepProps): ReactElement {
  const isLandscape = useIsLandscape();
  const hasPicture = useScaledHeight() >= MIN_HEIGHT_FOR_PICTURE || isLandscape;

  return (
    <ScrollView contentContainerStyle={[styles.pictureStep, isLandscape && styles.columns]}>
      {hasPicture && (
        <View aria-hidden style={styles.picture}>
          {children}
        </View>
      )}
      <View style={isLandscape && styles.column}>
        <Text role="heading" variant="figure" weight="semibold" style={styles.pictureTitle}>
          {title}
        </Text>
        <Text tone="secondary" style={styles.pictureMessage}>
          {message}
        </Text>
      </View>
    </ScrollView>
  );
}

/** A heading above or beside a list that scrolls by itself. */
export function ListStep({ title, message, children }: StepProps): ReactElement {
  const isLandscape = useIsLandscape();
  const hasMessage = useScaledHeight() >= MIN_HEIGHT_FOR_LIST_MESSAGE || isLandscape;

  return (
    <View style={[styles.listStep, isLandscape && styles.columns]}>
      <View style={isLandscape && styles.column}>
        <StepHeading title={title} message={hasMessage ? message : undefined} />
      </View>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, marginBottom: SPACING.sm },
  pictureStep: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.xxl,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.md,
  },
  picture: { flex: 1, minHeight: 192, justifyContent: 'center' },
  pictureTitle: { marginBottom: SPACING.md },
  pictureMessage: { lineHeight: 24 },
  listStep: { flex: 1, gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  columns: { flexDirection: 'row', gap: SPACING.xxl },
  column: { flex: 1, justifyContent: 'center' },
});
