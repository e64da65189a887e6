import { SPACING } from '@Constants/layout';
import { useStores } from '@Contexts/RuntimeContext';
import { ThemeScope } from '@Contexts/ThemeContext';
import { MAX_DIM_PERCENT } from '@Domain/Launcher/homeLook';
import { usePinnedApps } from '@Hooks/Launcher/usePinnedApps';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import { useIsPermissionMissing } from '@Hooks/Blocker/useIsPermissionMissing';
import { useSystemBarStyle } from '@Hooks/useSystemBarStyle';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { BANNER_HEIGHT, DefaultHomeBanner } from './Components/DefaultHomeBanner';
import { HomeClock } from './Components/HomeClock';
import { HomeGestures } from './Components/HomeGestures';
import { HOME_LINKS_HEIGHT, HomeLinks } from './Components/HomeLinks';
import { type HomeSheetName, HomeSheets } from './Components/HomeSheets';
import { NO_PINS_HINT_ROW_COUNT, NoPinsHint } from './Components/NoPinsHint';
import { PinList } from './Components/PinList';
import { StatusLines } from './Components/StatusLines';
import { DIM_COLOR, resolveHomeAppearance } from './homeAppearance';
import { fitHomeMetrics, getPinRowCount } from './homeMetrics';
import { useHomeActions } from './Hooks/useHomeActions';
import { useHomeStatus } from './Hooks/useHomeStatus';
import { useOrientationLock } from './Hooks/useOrientationLock';

export function HomeScreen(): ReactElement {
  const stores = useStores();
  const look = useStore(stores.launcherPrefs.homeLook);
  const wallpaperColors = useStore(stores.wallpaperColors);
  const pins = usePinnedApps();
  const status = useHomeStatus();
  const hasBanner = useIsPermissionMissing('home');
  const [sheetName, setSheetName] = useState<HomeSheetName | null>(null);
  const actions = useHomeActions(useCallback(() => setSheetName('settings'), []));

  const { scheme, dimPercent, mutedTone } = useMemo(
    () => resolveHomeAppearance(look, wallpaperColors),
    [look, wallpaperColors],
  );
  useSystemBarStyle(scheme === 'dark' ? 'light' : 'dark');
  useOrientationLock(look.orientation);

  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const fixedHeight =
    insets.top + insets.bottom + HOME_LINKS_HEIGHT + (hasBanner ? BANNER_HEIGHT : 0);
  const content = {
    isLandscape,
    availableHeight: height - fixedHeight,
    textScale: look.fontScale * fontScale,
    statusLineCount: status.lineCount,
    pinCount: pins.length || NO_PINS_HINT_ROW_COUNT,
  };
  const metrics = fitHomeMetrics(content);
  const insetPadding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <>
      <View
        testID="dimLayer"
        style={[styles.dimLayer, { opacity: dimPercent / MAX_DIM_PERCENT }]}
      />
      <ThemeScope scheme={scheme}>
        <HomeGestures actions={actions} style={[styles.fill, insetPadding]}>
          {hasBanner && <DefaultHomeBanner />}
          <View style={[styles.content, isLandscape && styles.landscapeContent]}>
            <View style={isLandscape ? styles.landscapeHeader : { paddingTop: metrics.topGap }}>
              <HomeClock metrics={metrics} actions={actions} />
              {/* The pins move up into the part of Home that the settings sheet leaves in view. */}
              {sheetName !== 'settings' && <StatusLines status={status} metrics={metrics} />}
            </View>
            <View style={isLandscape ? styles.landscapePins : { paddingTop: metrics.pinGap }}>
              {pins.length > 0 ? (
                <PinList
                  pins={pins}
                  rowCount={getPinRowCount(content)}
                  metrics={metrics}
                  mutedTone={mutedTone}
                />
              ) : (
                <NoPinsHint mutedTone={mutedTone} onChooseApps={() => setSheetName('pinPicker')} />
              )}
            </View>
          </View>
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
  fill: { flex: 1 },
  dimLayer: { position: 'absolute', inset: 0, backgroundColor: DIM_COLOR, pointerEvents: 'none' },
  content: { flex: 1, paddingHorizontal: SPACING.xxxl },
  landscapeContent: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxl },
  landscapeHeader: { flex: 5 },
  landscapePins: { flex: 6 },
});
