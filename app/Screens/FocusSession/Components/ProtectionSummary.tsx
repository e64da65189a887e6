import { Button } from '@Components/Button';
import { Icon, type IconSource } from '@Components/Icon';
import { Text } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import { useStores } from '@Contexts/RuntimeContext';
import type { ActiveSession } from '@Domain/Focus/activeSession';
import { isTimerPaused } from '@Domain/Focus/timer';
import { useBlockProfile } from '@Hooks/Blocker/useBlockProfiles';
import { useIsPermissionMissing } from '@Hooks/Blocker/useIsPermissionMissing';
import { useNavigation } from '@react-navigation/native';
import { describeProfile } from '@Utils/describeBlocking';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Lock from 'lucide-react-native/icons/lock';
import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

interface ProtectionItem {
  icon: IconSource;
  text: string;
  isWarning?: boolean;
  needsPermission?: boolean;
}

function useProtectionItems(session: ActiveSession): ProtectionItem[] {
  const { blockRules, blocker } = useStores();
  const rules = useStore(blockRules);
  const { strictMode, pausedUntil } = useStore(blocker);
  const profile = useBlockProfile(session.blockProfileId);
  const cannotBlock = useIsPermissionMissing('accessibility');
  const cannotSilence = useIsPermissionMissing('notificationListener');

  if (isTimerPaused(session.timer)) {
    return [{ icon: ShieldOff, text: 'Protections are off until you resume' }];
  }
  const items: ProtectionItem[] = [];
  if (cannotBlock || pausedUntil !== null) {
    const text = cannotBlock ? 'Blocking needs permission' : 'Blocking is paused';
    items.push({ icon: ShieldOff, text, isWarning: true, needsPermission: cannotBlock });
  } else {
    items.push({ icon: Shield, text: describeProfile(profile, rules) });
  }
  if (profile.silenceNotifications) {
    items.push(
      cannotSilence
        ? { icon: Bell, text: 'Silencing needs permission', isWarning: true, needsPermission: true }
        : { icon: BellOff, text: 'Notifications silent' },
    );
  }
  return strictMode ? [...items, { icon: Lock, text: 'Strict Mode' }] : items;
}

/** The protections that are in effect, and those that cannot work. */
export function ProtectionSummary({ session }: { session: ActiveSession }): ReactElement {
  const navigation = useNavigation();
  const items = useProtectionItems(session);

  return (
    <View>
      <View style={styles.summary}>
        {items.map(({ icon, text, isWarning }) => (
          <View key={text} style={styles.item}>
            <Icon icon={icon} size={16} tone={isWarning ? 'warning' : 'secondary'} />
            <Text variant="detail" tone={isWarning ? 'warning' : 'secondary'} style={styles.text}>
              {text}
            </Text>
          </View>
        ))}
      </View>
      {items.some((item) => item.needsPermission) && (
        <Button
          variant="text"
          size="small"
          label="Review permissions"
          onPress={() => navigation.navigate('Permissions')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    rowGap: SPACING.sm,
  },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
