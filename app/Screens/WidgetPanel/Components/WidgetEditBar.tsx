import { Icon } from '@Components/Icon';
import { IconButton } from '@Components/IconButton';
import { Text } from '@Components/Text';
import { trySave } from '@Components/Toast/trySave';
import { MIN_TOUCH_TARGET, SPACING } from '@Constants/layout';
import { useStores } from '@Contexts/RuntimeContext';
import {
  MAX_WIDGET_HEIGHT_DP,
  MIN_WIDGET_HEIGHT_DP,
  type SystemWidget,
  type Widget,
} from '@Domain/Launcher/widget';
import { useDialog } from '@Hooks/useDialog';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { getWidgetLabel } from '../widgetLabels';

const HEIGHT_STEP_DP = 40;
const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

function ResizeButtons({ widget }: { widget: SystemWidget }): ReactElement {
  const { widgets } = useStores();

  function resizeBy(deltaDp: number): void {
    trySave(() => widgets.resizeSystemWidget(widget.id, widget.heightDp + deltaDp));
  }

  return (
    <>
      <IconButton
        variant="raised"
        icon={Minus}
        label={`Make ${widget.label} shorter`}
        isDisabled={widget.heightDp <= MIN_WIDGET_HEIGHT_DP}
        onPress={() => resizeBy(-HEIGHT_STEP_DP)}
      />
      <IconButton
        variant="raised"
        icon={Plus}
        label={`Make ${widget.label} taller`}
        isDisabled={widget.heightDp >= MAX_WIDGET_HEIGHT_DP}
        onPress={() => resizeBy(HEIGHT_STEP_DP)}
      />
    </>
  );
}

/** The controls above a widget in edit mode. A handle drags it, since widgets consume touches. */
export function WidgetEditBar({ widget }: { widget: Widget }): ReactElement {
  const { widgets } = useStores();
  const dialog = useDialog();
  const label = getWidgetLabel(widget);

  function moveBy(offset: number): void {
    const index = widgets.getState().findIndex(({ id }) => id === widget.id);
    trySave(() => widgets.moveWidget(index, index + offset));
  }

  /** Removing a system widget deletes its configuration. A built-in widget has none. */
  async function removeWidget(): Promise<void> {
    const isConfirmed =
      widget.kind !== 'system' ||
      (await dialog.confirm({
        title: `Remove ${label}?`,
        message: 'If you add it again, you’ll need to set it up again.',
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (isConfirmed) {
      trySave(() => widgets.removeWidget(widget.id));
    }
  }

  return (
    <View style={styles.bar}>
      <Sortable.Handle>
        <View
          accessible
          role="button"
          aria-label={`Reorder ${label}`}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            moveBy(nativeEvent.actionName === 'moveUp' ? -1 : 1)
          }
          style={styles.handle}
        >
          <Icon icon={GripVertical} tone="secondary" />
        </View>
      </Sortable.Handle>
      <Text weight="medium" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {widget.kind === 'system' && <ResizeButtons widget={widget} />}
      <IconButton
        variant="raised"
        icon={Trash}
        tone="danger"
        label={`Remove ${label}`}
        onPress={removeWidget}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.sm,
  },
  handle: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { flex: 1 },
});
