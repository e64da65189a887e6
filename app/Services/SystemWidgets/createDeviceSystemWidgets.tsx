import type { ReactElement } from 'react';

import {
  NativeWidgetView,
  SystemWidgetsModule,
} from '../../../modules/device/src/SystemWidgetsModule';
import type { SystemWidgetHost, SystemWidgetViewProps } from './SystemWidgetHost';

function WidgetView({ widgetId, heightDp }: SystemWidgetViewProps): ReactElement {
  return <NativeWidgetView widgetId={widgetId} style={{ height: heightDp }} />;
}

export function createDeviceSystemWidgets(): SystemWidgetHost {
  return {
    listProviders: () => SystemWidgetsModule.listProviders(),
    bindWidget: (providerId) => SystemWidgetsModule.bindWidget(providerId),
    getProvider: (widgetId) => SystemWidgetsModule.getProvider(widgetId),
    retainWidgets: (widgetIds) => SystemWidgetsModule.retainWidgets(widgetIds),
    WidgetView,
  };
}
