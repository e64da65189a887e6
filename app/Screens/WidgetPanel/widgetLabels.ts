import type { BuiltInWidgetOptions, ClockStyle, SystemWidget } from '@Domain/Launcher/widget';

export const CLOCK_STYLE_LABELS: Record<ClockStyle, string> = {
  analog: 'Analogue clock',
  digital: 'Digital clock',
  words: 'Word clock',
  dayProgress: 'Day progress',
};

export const FOCUS_PREVIEW_LABEL = 'Focus today';
export const SCRATCHPAD_LABEL = 'Scratchpad';

export function getWidgetLabel(widget: BuiltInWidgetOptions | SystemWidget): string {
  switch (widget.kind) {
    case 'clock':
      return CLOCK_STYLE_LABELS[widget.clockStyle];
    case 'focusPreview':
      return FOCUS_PREVIEW_LABEL;
    case 'scratchpad':
      return SCRATCHPAD_LABEL;
    case 'system':
      return widget.label;
  }
}
