import { Icon, type IconSource } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { TabParamList } from '@Routes/routeParams';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Plus from 'lucide-react-native/icons/plus';
import Shield from 'lucide-react-native/icons/shield';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TabBarItem } from './TabBarItem';
import { TabBarShape } from './TabBarShape';
import { useTabBarMetrics } from './useTabBarMetrics';

const TAB_ICONS: Record<keyof TabParamList, IconSource> = {
  Plan: CalendarDays,
  Focus: Timer,
  Blocker: Shield,
  Insights: ChartSpline,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const { isCompact, addButtonSize, overhang, barHeight } = useTabBarMetrics();
  const focusedRoute = state.routes[state.index];
  const paddingHorizontal = Math.max(insets.left, insets.right) + SPACING.xs;

  function openTaskEditor(): void {
    const planParams = focusedRoute?.name === 'Plan' ? focusedRoute.params : undefined;
    const date = (planParams as TabParamList['Plan'])?.date;
    navigation.navigate('TaskEditor', date ? { prefill: { date } } : undefined);
  }

  function renderItem(name: keyof TabParamList): ReactElement {
    return (
      <TabBarItem
        label={name}
        icon={TAB_ICONS[name]}
        isSelected={focusedRoute?.name === name}
        isCompact={isCompact}
        onPress={() => navigation.navigate(name, undefined, { merge: true })}
      />
    );
  }

  // The container includes the overhang, because Android drops touches outside a parent's bounds.
  return (
    <View style={[styles.container, { paddingTop: overhang }]}>
      {/* The background keeps scrolling content out of the notch and the rounded corners. */}
      <View style={{ height: barHeight, backgroundColor: colors.background }}>
        <TabBarShape width={width} height={barHeight} hasNotch={!isCompact} />
        <View
          role="tablist"
          style={[styles.items, { paddingHorizontal, paddingBottom: insets.bottom }]}
        >
          {renderItem('Plan')}
          {renderItem('Focus')}
          <View style={styles.notchSpacer} />
          {renderItem('Blocker')}
          {renderItem('Insights')}
        </View>
      </View>
      <Touchable
        aria-label="New task"
        onPress={openTaskEditor}
        style={[
          styles.addButton,
          {
            width: addButtonSize,
            height: addButtonSize,
            backgroundColor: colors.accent,
            boxShadow: `0 2px 14px ${colors.accent}66`,
          },
        ]}
      >
        <Icon icon={Plus} size={26} tone="onAccent" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  items: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  notchSpacer: { width: 84 },
  addButton: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    alignItems: 'center',
    borderRadius: RADIUS.full,
  },
});
