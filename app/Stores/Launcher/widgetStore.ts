import { moveItem } from '@Domain/Launcher/moveItem';
import {
  type BuiltInWidgetOptions,
  clampWidgetHeightDp,
  type SystemWidget,
  type Widget,
  type WidgetBinding,
  widgetBindingSchema,
  widgetSchema,
} from '@Domain/Launcher/widget';
import type { WidgetProvider } from '@Services/SystemWidgets/SystemWidgetHost';
import type { ReadonlyStore } from '@Stores/Database/storeTypes';
import type { StoreDependencies } from '@Stores/storeDependencies';

export interface WidgetStore extends ReadonlyStore<readonly Widget[]> {
  /** A system widget has no binding after a restore onto another device. */
  bindings: ReadonlyStore<readonly WidgetBinding[]>;
  addBuiltInWidget(options: BuiltInWidgetOptions): void;
  /** Adds nothing when the user cancels binding or configuration. */
  addSystemWidget(provider: WidgetProvider): Promise<void>;
  bindSystemWidget(widget: SystemWidget): Promise<void>;
  resizeSystemWidget(widgetId: string, heightDp: number): void;
  moveWidget(fromIndex: number, toIndex: number): void;
  removeWidget(widgetId: string): void;
  /** Deletes the bindings, and releases the system ids, that no widget uses. */
  releaseUnusedBindings(): Promise<void>;
}

export function createWidgetStore({ services, database }: StoreDependencies): WidgetStore {
  const { save: saveWidgets, ...widgets } = database.openList({
    key: 'widgets',
    schema: widgetSchema,
    backupScope: 'always',
  });
  const bindings = database.openList({
    key: 'widgetBindings',
    schema: widgetBindingSchema,
    backupScope: 'never',
  });

  function saveBinding(binding: WidgetBinding): void {
    const others = bindings.getState().filter(({ widgetId }) => widgetId !== binding.widgetId);
    bindings.save([...others, binding]);
  }

  return {
    ...widgets,
    bindings,
    addBuiltInWidget: (options) =>
      saveWidgets([...widgets.getState(), { id: services.ids.createId(), ...options }]),
    addSystemWidget: async (provider) => {
      const systemWidgetId = await services.systemWidgets.bindWidget(provider.id);
      if (systemWidgetId === null) {
        return;
      }
      const widget: SystemWidget = {
        id: services.ids.createId(),
        kind: 'system',
        providerId: provider.id,
        label: provider.label,
        heightDp: clampWidgetHeightDp(provider.minHeightDp),
      };
      // A kill between the two writes leaves an unused binding, which the next start releases.
      saveBinding({ widgetId: widget.id, systemWidgetId });
      saveWidgets([...widgets.getState(), widget]);
    },
    bindSystemWidget: async (widget) => {
      const systemWidgetId = await services.systemWidgets.bindWidget(widget.providerId);
      if (systemWidgetId !== null) {
        saveBinding({ widgetId: widget.id, systemWidgetId });
      }
    },
    resizeSystemWidget: (widgetId, heightDp) =>
      saveWidgets(
        widgets
          .getState()
          .map((widget) =>
            widget.id === widgetId && widget.kind === 'system'
              ? { ...widget, heightDp: clampWidgetHeightDp(heightDp) }
              : widget,
          ),
      ),
    moveWidget: (fromIndex, toIndex) =>
      saveWidgets(moveItem(widgets.getState(), fromIndex, toIndex)),
    removeWidget: (widgetId) => saveWidgets(widgets.getState().filter(({ id }) => id !== widgetId)),
    releaseUnusedBindings: async () => {
      const widgetIds = new Set(widgets.getState().map(({ id }) => id));
      const usedBindings = bindings.getState().filter(({ widgetId }) => widgetIds.has(widgetId));
      if (usedBindings.length < bindings.getState().length) {
        bindings.save(usedBindings);
      }
      await services.systemWidgets.retainWidgets(
        usedBindings.map(({ systemWidgetId }) => systemWidgetId),
      );
    },
  };
}
