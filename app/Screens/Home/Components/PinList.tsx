import { Touchable } from '@Components/Touchable';
import { MIN_TOUCH_TARGET, SPACING } from '@Constants/layout';
import type { TargetStatus } from '@Domain/Blocker/blockPolicy';
import type { PinnedApp } from '@Domain/Launcher/pinnedApp';
import { useAppStatuses } from '@Hooks/Launcher/useAppStatuses';
import { useOpenApp } from '@Hooks/Launcher/useOpenApp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HomeMetrics } from '../homeMetrics';
import { HomeText } from './HomeText';

const MARK_FONT_SIZE = 14;
const AVAILABILITY_MARKS = { available: null, paused: 'paused', notInstalled: 'not installed' };

/** Returns why the app will not open, or null. */
function getObstacleMark(pin: PinnedApp, status: TargetStatus | undefined): string | null {
  if (pin.availability === 'available' && status?.block) {
    return status.block.reason === 'limit' ? 'limit reached' : 'blocked';
  }
  return AVAILABILITY_MARKS[pin.availability];
}

interface PinListProps {
  pins: readonly PinnedApp[];
  rowCount: number;
  metrics: HomeMetrics;
  mutedColor: string;
}

export function PinList({ pins, rowCount, metrics, mutedColor }: PinListProps): ReactElement {
  const openApp = useOpenApp();
  const getStatus = useAppStatuses(pins);
  const columns = [pins.slice(0, rowCount), pins.slice(rowCount)].filter(
    ({ length }) => length > 0,
  );

  function renderPin(pin: PinnedApp): ReactElement {
    const obstacleMark = getObstacleMark(pin, getStatus(pin));
    const marks = [pin.isWorkProfile && 'work', obstacleMark].filter(Boolean);

    return (
      <Touchable
        key={pin.key}
        aria-label={[pin.displayLabel, ...marks].join(', ')}
        onPress={() => openApp(pin)}
        style={[styles.pin, { minHeight: metrics.pinRowHeight }]}
      >
        <View style={styles.labels}>
          <HomeText
            variant="pinnedApp"
            fontSize={metrics.pinFontSize}
            color={obstacleMark === null ? undefined : mutedColor}
            style={styles.label}
          >
            {pin.displayLabel}
          </HomeText>
          {marks.length > 0 && (
            <HomeText fontSize={MARK_FONT_SIZE} color={mutedColor} style={styles.mark}>
              {marks.join(' · ')}
            </HomeText>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.columns}>
      {columns.map((columnPins, index) => (
        <View key={index} style={styles.column}>
          {columnPins.map(renderPin)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.xl },
  column: { flex: 1, alignItems: 'flex-start' },
  pin: { minWidth: 2 * MIN_TOUCH_TARGET, maxWidth: '100%' },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  label: { flexShrink: 1 },
  mark: { flexShrink: 0 },
});
