import type { Widget } from '@Domain/Launcher/widget';
import type { ReactElement } from 'react';

import { ClockWidget } from './ClockWidget';
import { FocusPreviewWidget } from './FocusPreviewWidget';
import { ScratchpadWidget } from './ScratchpadWidget';
import { SystemWidgetCard } from './SystemWidgetCard';

export function WidgetContent({ widget }: { widget: Widget }): ReactElement {
  switch (widget.kind) {
    case 'clock':
      return <ClockWidget clockStyle={widget.clockStyle} />;
    case 'focusPreview':
      return <FocusPreviewWidget />;
    case 'scratchpad':
      return <ScratchpadWidget />;
    case 'system':
      return <SystemWidgetCard widget={widget} />;
  }
}
