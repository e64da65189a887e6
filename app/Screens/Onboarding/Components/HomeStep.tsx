import { CategoryDot } from '@Components/CategoryDot';
import { Icon } from '@Components/Icon';
import { Text } from '@Components/Text';
import { RADIUS, SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { useCurrentMinute, useToday } from '@Hooks/useClock';
import { usePermissionState } from '@Hooks/usePermissionState';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { PictureStep } from './StepLayouts';

const PICTURED_APP_LABELS = ['Phone', 'Messages', 'Maps', 'Camera'];

/** The top of a phone that shows Home, fading out at whatever height is available. */
function HomePicture({ isHomeApp }: { isHomeApp: boolean }): ReactElement {
  const { colors } = useTheme();
  const { formatTimeParts, formatDate } = useTimeFormatter();
  const minute = useCurrentMinute();
  const today = useToday();
  const borderColor = isHomeApp ? colors.success : colors.border;

  return (
    <View style={styles.picture}>
      <View style={[styles.phone, { backgroundColor: colors.surface, borderColor }]}>
        <View style={styles.notch}>
          <Icon icon={CircleCheck} color={isHomeApp ? colors.success : 'transparent'} />
        </View>
        <Text allowFontScaling={false} variant="timer" style={styles.clock}>
          {formatTimeParts(minute).digits}
        </Text>
        <Text allowFontScaling={false} variant="detail" tone="secondary">
          {formatDate(today, 'long')}
        </Text>
        <View style={styles.nextTask}>
          <CategoryDot category="WORK" />
          <Text allowFontScaling={false} variant="detail">
            Next: Design review
          </Text>
        </View>
        {PICTURED_APP_LABELS.map((label) => (
          <Text key={label} allowFontScaling={false} variant="appRow" style={styles.app}>
            {label}
          </Text>
        ))}
      </View>
      <Svg width="100%" height={96} style={styles.fade}>
        <Defs>
          <LinearGradient id="homePictureFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.95} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#homePictureFade)" />
      </Svg>
    </View>
  );
}

export function HomeStep(): ReactElement {
  const isHomeApp = usePermissionState('home') === 'granted';

  return (
    <PictureStep
      title={isHomeApp ? 'This is your new home screen.' : 'Come home to something quiet.'}
      message={
        isHomeApp
          ? 'The Home button now brings you here. Swipe up for all your apps, or right for widgets.'
          : 'No icons, badges or feeds. Just the time, your next task and the apps you choose. You can switch back at any time.'
      }
    >
      <HomePicture isHomeApp={isHomeApp} />
    </PictureStep>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, maxHeight: 380, alignItems: 'center', overflow: 'hidden' },
  phone: {
    position: 'absolute',
    top: 0,
    width: 244,
    height: 440,
    paddingHorizontal: SPACING.xxl,
    borderWidth: 2,
    borderRadius: RADIUS.sheet + SPACING.sm,
  },
  notch: { alignItems: 'center', paddingVertical: SPACING.md },
  clock: { fontSize: 56, lineHeight: 62 },
  nextTask: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.md,
    marginBottom: SPACING.xxl,
  },
  app: { marginBottom: SPACING.md },
  fade: { position: 'absolute', bottom: -1 },
});
