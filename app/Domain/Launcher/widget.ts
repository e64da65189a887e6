import { clamp } from '@Domain/Common/clamp';
import * as v from 'valibot';

const CLOCK_STYLES = ['analog', 'digital', 'words', 'dayProgress'] as const;
export const MIN_WIDGET_HEIGHT_DP = 56;
export const MAX_WIDGET_HEIGHT_DP = 560;
export const MAX_NOTE_LENGTH = 10_000;

export type ClockStyle = (typeof CLOCK_STYLES)[number];

/** The panel's order is the order of the stored list. */
export const widgetSchema = v.variant('kind', [
  v.object({ id: v.string(), kind: v.literal('clock'), clockStyle: v.picklist(CLOCK_STYLES) }),
  v.object({ id: v.string(), kind: v.literal('focusPreview') }),
  v.object({ id: v.string(), kind: v.literal('scratchpad') }),
  v.object({
    id: v.string(),
    kind: v.literal('system'),
    providerId: v.string(),
    label: v.string(),
    heightDp: v.pipe(
      v.number(),
      v.minValue(MIN_WIDGET_HEIGHT_DP),
      v.maxValue(MAX_WIDGET_HEIGHT_DP),
    ),
  }),
]);

export type Widget = v.InferOutput<typeof widgetSchema>;

export type SystemWidget = Extract<Widget, { kind: 'system' }>;

export type BuiltInWidgetOptions =
  { kind: 'clock'; clockStyle: ClockStyle } | { kind: 'focusPreview' } | { kind: 'scratchpad' };

/** Android's id for a system widget. It is valid on one device only, so it is stored apart. */
export const widgetBindingSchema = v.object({ widgetId: v.string(), systemWidgetId: v.number() });

export type WidgetBinding = v.InferOutput<typeof widgetBindingSchema>;

export function clampWidgetHeightDp(heightDp: number): number {
  return clamp(Math.round(heightDp), MIN_WIDGET_HEIGHT_DP, MAX_WIDGET_HEIGHT_DP);
}

const noteTextSchema = v.pipe(v.string(), v.maxCodePoints(MAX_NOTE_LENGTH));

export function isWithinNoteLimit(text: string): boolean {
  return v.is(noteTextSchema, text);
}

export const scratchNoteSchema = v.object({
  text: noteTextSchema,
  updatedAtEpochMs: v.nullable(v.number()),
});

export type ScratchNote = v.InferOutput<typeof scratchNoteSchema>;
