import type { ComponentType } from 'react';

export interface WidgetProvider {
  /** Opaque. Identifies the provider component and its profile. */
  id: string;
  label: string;
  appLabel: string;
  minHeightDp: number;
}

export interface SystemWidgetViewProps {
  widgetId: number;
  heightDp: number;
}

export interface SystemWidgetHost {
  listProviders(): Promise<WidgetProvider[]>;
  /**
   * Allocates an id, then runs the system's binding and configuration steps. Resolves to null,
   * with the id released, when the user cancels either step.
   */
  bindWidget(providerId: string): Promise<number | null>;
  /** Resolves to null once the provider is uninstalled. */
  getProvider(widgetId: number): Promise<WidgetProvider | null>;
  /** Releases every allocated id that is neither in `widgetIds` nor being bound. */
  retainWidgets(widgetIds: number[]): Promise<void>;
  WidgetView: ComponentType<SystemWidgetViewProps>;
}
