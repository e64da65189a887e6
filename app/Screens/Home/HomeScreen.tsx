import { useStores } from '@Contexts/RuntimeContext';
import { ThemeScope } from '@Contexts/ThemeContext';
import { MAX_DIM_PERCENT } from '@Domain/Launcher/homeLook';
import { useIsPermissionMissing } from '@Hooks/Blocker/useIsPermissionMissing';
import { usePinnedApps } from '@Hooks/Launcher/usePinnedApps';
import { useSystemBarStyle } from '@Hooks/useSystemBarStyle';
import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BANNER_HEIGHT, DefaultHomeBanner } from './Components/DefaultHomeBanner';
import { HomeClock } from './Components/HomeClock';
import { HomeGestures } from './Components/HomeGestures';
import { HomeLayout } from './Components/HomeLayout';
import { HOME_LINKS_HEIGHT, HomeLinks } from './Components/HomeLinks';
import { HomeSheets } from './Components/HomeSheets';
import { NO_PINS_HINT_ROW_COUNT, NoPinsHint } from './Components/NoPinsHint';
import { PinList } from './Components/PinList';
import { StatusLines } from './Components/StatusLines';
import { DIM_COLOR, resolveHomeAppearance } from './homeAppearance';
import { useHomeActions } from './Hooks/useHomeActions';
import { useHomeMetrics } from './Hooks/useHomeMetrics';
import { useHomeSheetName } from './Hooks/useHomeSheetName';
import { useHomeStatus } from './Hooks/useHomeStatus';
import { useOrientationLock } from './Hooks/useOrientationLock';

/** Has no background: Android draws the wallpaper behind the window. */
export function HomeScreen(): ReactElement {
  const stores = useStores();
  const look = useStore(stores.launcherPrefs.homeLook);
  const wallpaperColors = useStore(stores.wallpaperColors);
  const pins = usePinnedApps();
  const status = useHomeStatus();
  const hasBanner = useIsPermissionMissing('home');
  const [sheetName, setSheetName] = useHomeSheetName();
  const actions = useHomeActions(useCallback(() => setSheetName('settings'), [setSheetName]));

  const { scheme, dimPercent, mutedColor } = useMemo(
    () => resolveHomeAppearance(look, wallpaperColors),
    [look, wallpaperColors],
  );
  const { metrics, pinRowCount } = useHomeMetrics({
    reservedHeight: HOME_LINKS_HEIGHT + (hasBanner ? BANNER_HEIGHT : 0),
    homeFontScale: look.fontScale,
    statusLineCount: status.lineCount,
    pinCount: pins.length || NO_PINS_HINT_ROW_COUNT,
  });
  useSystemBarStyle(scheme === 'dark' ? 'light' : 'dark');
  useOrientationLock(look.orientation);

  const pinContent =
    pins.length > 0 ? (
      <PinList pins={pins} rowCount={pinRowCount} metrics={metrics} mutedColor={mutedColor} />
    ) : (
      <NoPinsHint mutedColor={mutedColor} onChooseApps={() => setSheetName('pinPicker')} />
    );

  return (
    <>
      <View
        testID="dimLayer"
        style={[styles.dimLayer, { opacity: dimPercent / MAX_DIM_PERCENT }]}
      />
      <ThemeScope scheme={scheme}>
        <HomeGestures actions={actions}>
          {hasBanner && <DefaultHomeBanner />}
          <HomeLayout
            metrics={metrics}
            clock={<HomeClock metrics={metrics} actions={actions} />}
            statusLines={<StatusLines status={status} metrics={metrics} />}
            pins={pinContent}
          />
          <HomeLinks />
        </HomeGestures>
      </ThemeScope>
      {sheetName !== null && (
        <HomeSheets
          sheetName={sheetName}
          look={look}
          appliedDimPercent={dimPercent}
          pins={pins}
          onChange={setSheetName}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dimLayer: { ...StyleSheet.absoluteFill, backgroundColor: DIM_COLOR, pointerEvents: 'none' },
});
