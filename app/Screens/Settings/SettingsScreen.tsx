import { BackHeader } from '@Components/BackHeader';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { ScrollScreen } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { SegmentedControl } from '@Components/SegmentedControl';
import { trySave } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import { countGrantedPermissions } from '@Domain/Launcher/countGrantedPermissions';
import { PERMISSION_KEYS } from '@Domain/Launcher/permission';
import { useLastBackupText } from '@Hooks/useLastBackupText';
import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@Utils/formatCount';
import Archive from 'lucide-react-native/icons/archive';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { theme, permissions, installedApps, onboarding } = useStores();
  // A shortcut can lead here during onboarding, when the Home route does not exist.
  const hasHomeRoute = useStore(onboarding, (state) => state.isComplete);
  const themePreference = useStore(theme);
  const states = useStore(permissions, (state) => state.states);
  const hiddenCount = useStore(
    installedApps,
    ({ apps }) => apps.filter((app) => app.isHidden).length,
  );
  const lastBackupText = useLastBackupText();
  const grantedText = states
    ? `${countGrantedPermissions(states, PERMISSION_KEYS)} of ${PERMISSION_KEYS.length} granted`
    : undefined;

  return (
    <ScrollScreen header={<BackHeader title="Settings" />}>
      <SectionHeader title="Theme" />
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={themePreference}
        onChange={(preference) => trySave(() => theme.save(preference))}
      />

      <SectionHeader title="Home screen" />
      <ListGroup>
        {hasHomeRoute && (
          <ListRow
            icon={SlidersHorizontal}
            title="Home look"
            subtitle="Text, wallpaper and pinned apps"
            onPress={() => navigation.navigate('Home', { opensHomeLook: true }, { pop: true })}
          />
        )}
        <ListRow
          icon={EyeOff}
          title="Hidden apps"
          subtitle={hiddenCount === 0 ? 'None' : formatCount(hiddenCount, 'app')}
          onPress={() => navigation.navigate('HiddenApps')}
        />
      </ListGroup>

      <SectionHeader title="Access and data" />
      <ListGroup>
        <ListRow
          icon={KeyRound}
          title="Permissions"
          subtitle={grantedText}
          onPress={() => navigation.navigate('Permissions')}
        />
        <ListRow
          icon={Archive}
          title="Backup"
          subtitle={lastBackupText}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon={Users}
          title="Social"
          subtitle="Focus groups and partners"
          onPress={() => navigation.navigate('Social')}
        />
      </ListGroup>

      <SectionHeader title="Evenhour" />
      <ListGroup>
        <ListRow
          icon={LockKeyhole}
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow icon={Info} title="About" onPress={() => navigation.navigate('About')} />
      </ListGroup>
    </ScrollScreen>
  );
}
