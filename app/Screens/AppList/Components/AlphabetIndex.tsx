import { Text } from '@Components/Text';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@Constants/layout';
import { useServices } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import { clamp } from '@Domain/Common/clamp';
import { type AlphabetEntry, sampleAlphabetIndex } from '@Domain/Launcher/alphabetIndex';
import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

export const ALPHABET_INDEX_WIDTH = MIN_TOUCH_TARGET;

const MIN_ENTRY_HEIGHT = 16;
const MAX_ENTRY_HEIGHT = 28;
const BUBBLE_SIZE = 56;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AlphabetIndexProps {
  entries: readonly AlphabetEntry[];
  maxHeight: number;
  onSelect(entry: AlphabetEntry): void;
}

/** A column of initials at the edge of the list. A touch or a drag selects the one beneath it. */
export function AlphabetIndex({ entries, maxHeight, onSelect }: AlphabetIndexProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [touchTop, setTouchTop] = useState<number | null>(null);
  const visibleEntries = sampleAlphabetIndex(entries, Math.floor(maxHeight / MIN_ENTRY_HEIGHT));
  const entryHeight = Math.min(MAX_ENTRY_HEIGHT, maxHeight / visibleEntries.length);
  const selectedHeading = visibleEntries[selectedIndex]?.heading;

  function selectIndex(index: number): void {
    const entry = visibleEntries[index];
    if (entry !== undefined) {
      setSelectedIndex(index);
      haptics.play('selection');
      onSelect(entry);
    }
  }

  function getIndexAt(offsetY: number): number {
    return clamp(Math.floor(offsetY / entryHeight), 0, visibleEntries.length - 1);
  }

  // On Android `locationY` is relative to the view under the finger, so a drag uses `pageY`.
  function startDrag({ nativeEvent }: GestureResponderEvent): void {
    setTouchTop(nativeEvent.pageY - nativeEvent.locationY);
    selectIndex(getIndexAt(nativeEvent.locationY));
  }

  function continueDrag({ nativeEvent }: GestureResponderEvent): void {
    const index = touchTop === null ? selectedIndex : getIndexAt(nativeEvent.pageY - touchTop);
    if (index !== selectedIndex) {
      selectIndex(index);
    }
  }

  return (
    <View style={styles.container}>
      <View
        accessible
        role="slider"
        aria-label="Jump to letter"
        aria-valuetext={selectedHeading}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={continueDrag}
        onResponderRelease={() => setTouchTop(null)}
        onResponderTerminate={() => setTouchTop(null)}
        style={styles.column}
      >
        {visibleEntries.map(({ heading }) => (
          <View key={heading} style={[styles.centered, { height: entryHeight }]}>
            <Text variant="caption" tone="secondary" allowFontScaling={false} selectable={false}>
              {heading}
            </Text>
          </View>
        ))}
        {touchTop !== null && (
          <View
            style={[
              styles.centered,
              styles.bubble,
              {
                top: (selectedIndex + 0.5) * entryHeight - BUBBLE_SIZE / 2,
                backgroundColor: colors.accent,
              },
            ]}
          >
            <Text variant="title" tone="onAccent" allowFontScaling={false} selectable={false}>
              {selectedHeading}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  column: { width: ALPHABET_INDEX_WIDTH, pointerEvents: 'box-only' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  bubble: {
    position: 'absolute',
    right: ALPHABET_INDEX_WIDTH + SPACING.lg,
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    borderRadius: RADIUS.full,
  },
});
