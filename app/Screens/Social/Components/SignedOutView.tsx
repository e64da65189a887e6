import { BackHeader } from '@Components/BackHeader';
import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { ScrollScreen } from '@Components/Screen';
import { useStores } from '@Contexts/RuntimeContext';
import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import Lock from 'lucide-react-native/icons/lock';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { NoticeBanners } from './NoticeBanners';

export function SignedOutView(): ReactElement {
  const navigation = useNavigation();
  const { signInRequest } = useStores();
  const hasPendingCode = useStore(signInRequest, signInRequest.getPendingEmail) !== null;

  return (
    <ScrollScreen
      header={<BackHeader title="Social" />}
      footer={
        <Button
          label={hasPendingCode ? 'Enter your code' : 'Sign in'}
          onPress={() => navigation.navigate('SignIn')}
        />
      }
    >
      <NoticeBanners />
      <EmptyState
        illustration="people"
        title="Focus together"
        message="Sign in to see the leaderboard. Until you do, Social uploads nothing."
      />
      <ListGroup>
        <ListRow icon={Trophy} title="Groups" subtitle="Compare weekly focus time with friends" />
        <ListRow
          icon={Handshake}
          title="Partners"
          subtitle="Send each other your plan for the day"
        />
        <ListRow
          icon={Lock}
          title="You choose what’s shared"
          subtitle="Screen time stays on this phone"
        />
      </ListGroup>
    </ScrollScreen>
  );
}
