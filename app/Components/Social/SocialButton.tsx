import { IconButton } from '@Components/IconButton';
import { useStores } from '@Contexts/RuntimeContext';
import { useUnseenIds } from '@Hooks/Social/useSocialData';
import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

/** A header button whose badge counts new invitations, plans and notices. */
export function SocialButton(): ReactElement {
  const navigation = useNavigation();
  const noticeCount = useStore(useStores().socialNotices, (notices) => notices.length);
  const unseenIds = useUnseenIds();

  return (
    <IconButton
      icon={Users}
      label="Social"
      badgeCount={unseenIds.length + noticeCount}
      onPress={() => navigation.navigate('Social')}
    />
  );
}
