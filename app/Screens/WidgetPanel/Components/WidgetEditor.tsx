import { trySave } from '@Components/Toast/trySave';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@Constants/layout';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { Widget } from '@Domain/Launcher/widget';
import { useBottomClearance } from '@Hooks/useBottomClearance';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { SystemWidgetCard } from './SystemWidgetCard';
import { WidgetEditBar } from './WidgetEditBar';

function EditableWidget({ widget }: { widget: Widget }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.item, { backgroundColor: colors.surface }]}>
      <WidgetEditBar widget={widget} />
      {/* Only a system widget can be resized, so the others shrink to a row that is easy to drag. */}
      {widget.kind === 'system' && (
        <View aria-hidden style={styles.preview}>
          <SystemWidgetCard widget={widget} />
        </View>
      )}
    </View>
  );
}

function renderWidget({ item }: { item: Widget }): ReactElement {
  return <EditableWidget widget={item} />;
}

/** The panel in edit mode: each widget can be dragged, removed and, if it is an app's, resized. */
export function WidgetEditor({ widgets }: { widgets: readonly Widget[] }): ReactElement {
  const stores = useStores();
  const { haptics } = useServices();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const paddingBottom = useBottomClearance();

  return (
    <Animated.ScrollView
      ref={scrollRef}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <Sortable.Grid
        customHandle
        columns={1}
        rowGap={SPACING.md}
        data={[...widgets]}
        renderItem={renderWidget}
        scrollableRef={scrollRef}
        overDrag="vertical"
        dragActivationDelay={0}
        activeItemScale={1.02}
        onOrderChange={() => haptics.play('selection')}
        onDragEnd={({ fromIndex, toIndex }) =>
          trySave(() => stores.widgets.moveWidget(fromIndex, toIndex))
        }
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN },
  item: { borderRadius: RADIUS.card, overflow: 'hidden' },
  preview: { pointerEvents: 'none' },
});
