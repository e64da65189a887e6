import { Button } from '@Components/Button';
import { SegmentedControl } from '@Components/SegmentedControl';
import { Sheet } from '@Components/Sheet';
import { Slider } from '@Components/Slider';
import { Text } from '@Components/Text';
import { tryAction, trySave } from '@Components/Toast/trySave';
import { SPACING } from '@Constants/layout';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import {
  type HomeLook,
  MAX_DIM_PERCENT,
  MAX_FONT_SCALE,
  MIN_FONT_SCALE,
} from '@Domain/Launcher/homeLook';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const PERCENT = 100;
const STEP_PERCENT = 5;

const TONE_OPTIONS = [
  { value: 'auto', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const ORIENTATION_OPTIONS = [
  { value: 'free', label: 'Off' },
  { value: 'portrait', label: 'Portrait' },
  { value: 'landscape', label: 'Landscape' },
] as const;

function Field({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="detail" weight="medium" tone="secondary">
        {label}
      </Text>
      {children}
    </View>
  );
}

interface HomeSettingsSheetProps {
  look: HomeLook;
  /** The dim that Home draws, which auto text colour may have raised. */
  appliedDimPercent: number;
  onEditPins(): void;
  onClose(): void;
}

/** Each change is saved at once, so Home itself is the preview. */
export function HomeSettingsSheet({
  look,
  appliedDimPercent,
  onEditPins,
  onClose,
}: HomeSettingsSheetProps): ReactElement {
  const { launcherPrefs } = useStores();
  const { wallpaper } = useServices();
  const navigation = useNavigation();
  const textSizePercent = Math.round(look.fontScale * PERCENT);
  const dimNote =
    appliedDimPercent > look.dimPercent ? ` · ${appliedDimPercent}% for legibility` : '';

  function updateLook(changes: Partial<HomeLook>): void {
    trySave(() => launcherPrefs.updateHomeLook(changes));
  }

  return (
    <Sheet
      isVisible
      title="Home look"
      action={{ label: 'Done', onPress: onClose }}
      hasLivePreview
      isContentDraggable={false}
      onClose={onClose}
    >
      <Field label="Text colour">
        <SegmentedControl
          label="Text colour"
          options={TONE_OPTIONS}
          value={look.textTone}
          onChange={(textTone) => updateLook({ textTone })}
        />
      </Field>
      <Slider
        label="Dim wallpaper"
        valueText={`${look.dimPercent}%${dimNote}`}
        value={look.dimPercent}
        min={0}
        max={MAX_DIM_PERCENT}
        step={STEP_PERCENT}
        onChange={(percent) => updateLook({ dimPercent: Math.round(percent) })}
      />
      <Slider
        label="Text size"
        valueText={`${textSizePercent}%`}
        value={textSizePercent}
        min={MIN_FONT_SCALE * PERCENT}
        max={MAX_FONT_SCALE * PERCENT}
        step={STEP_PERCENT}
        onChange={(percent) => updateLook({ fontScale: Math.round(percent) / PERCENT })}
      />
      <Field label="Orientation lock">
        <SegmentedControl
          label="Orientation lock"
          options={ORIENTATION_OPTIONS}
          value={look.orientation}
          onChange={(orientation) => updateLook({ orientation })}
        />
      </Field>
      <View style={styles.links}>
        <Button variant="text" label="Pinned apps" onPress={onEditPins} />
        <Button
          variant="text"
          label="Wallpaper"
          onPress={() => tryAction(wallpaper.openWallpaperPicker, 'Couldn’t open the wallpapers.')}
        />
        <Button
          variant="text"
          label="All settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    marginBottom: -SPACING.md,
  },
});
