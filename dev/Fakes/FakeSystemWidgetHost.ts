import type {
  SystemWidgetHost,
  SystemWidgetViewProps,
  WidgetProvider,
} from '@Services/SystemWidgets/SystemWidgetHost';
import type { ComponentType } from 'react';
import { createStore } from 'zustand/vanilla';

import { FakeDialog } from './FakeDialog';

interface WidgetHostState {
  providers: WidgetProvider[];
  widgets: { widgetId: number; providerId: string }[];
  lastWidgetId: number;
}

const WIDGET_PROVIDERS: WidgetProvider[] = [
  { id: 'weather', label: 'Forecast', appLabel: 'Weather', minHeightDp: 110 },
  { id: 'music', label: 'Now playing', appLabel: 'Music', minHeightDp: 88 },
  { id: 'transit', label: 'Departures', appLabel: 'Transit', minHeightDp: 110 },
];

export class FakeSystemWidgetHost implements SystemWidgetHost {
  readonly state = createStore<WidgetHostState>(() => ({
    providers: WIDGET_PROVIDERS,
    widgets: [],
    lastWidgetId: 0,
  }));
  /** Confirmed by default. */
  readonly bindDialog = new FakeDialog<WidgetProvider, boolean>(true);

  /** `WidgetView` is a parameter so that this module loads without React Native. */
  constructor(readonly WidgetView: ComponentType<SystemWidgetViewProps> = () => null) {}

  listProviders = (): Promise<WidgetProvider[]> => Promise.resolve(this.state.getState().providers);

  bindWidget = async (providerId: string): Promise<number | null> => {
    const provider = this.findProvider(providerId);
    if (provider === null) {
      throw new Error(`providerId "${providerId}" is not installed`);
    }
    return (await this.bindDialog.show(provider)) ? this.allocateWidget(providerId) : null;
  };

  getProvider = (widgetId: number): Promise<WidgetProvider | null> =>
    Promise.resolve(this.findProvider(this.findProviderId(widgetId)));

  retainWidgets = (widgetIds: number[]): Promise<void> => {
    this.state.setState(({ widgets }) => ({
      widgets: widgets.filter(({ widgetId }) => widgetIds.includes(widgetId)),
    }));
    return Promise.resolve();
  };

  /** Binds a widget without the dialog, and returns its id. */
  allocateWidget(providerId: string): number {
    const { widgets, lastWidgetId } = this.state.getState();
    const widgetId = lastWidgetId + 1;
    this.state.setState({
      widgets: [...widgets, { widgetId, providerId }],
      lastWidgetId: widgetId,
    });
    return widgetId;
  }

  findProviderId(widgetId: number): string | undefined {
    return this.state.getState().widgets.find((widget) => widget.widgetId === widgetId)?.providerId;
  }

  listAllocatedIds(): number[] {
    return this.state.getState().widgets.map(({ widgetId }) => widgetId);
  }

  uninstallProvider(providerId: string): void {
    this.state.setState(({ providers }) => ({
      providers: providers.filter(({ id }) => id !== providerId),
    }));
  }

  private findProvider(providerId: string | undefined): WidgetProvider | null {
    return this.state.getState().providers.find(({ id }) => id === providerId) ?? null;
  }
}
