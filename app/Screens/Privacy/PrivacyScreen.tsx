import { BackHeader } from '@Components/BackHeader';
import { Button } from '@Components/Button';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { ScrollScreen } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { Text } from '@Components/Text';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Mail from 'lucide-react-native/icons/mail';
import Mic from 'lucide-react-native/icons/mic';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Send from 'lucide-react-native/icons/send';
import Timer from 'lucide-react-native/icons/timer';
import { Fragment, type ReactElement } from 'react';

// Keep these statements in step with docs/privacy.md.
const SECTIONS = [
  {
    title: 'Stays on this phone',
    rows: [
      {
        icon: CalendarDays,
        title: 'Your plans and settings',
        subtitle: 'Tasks, notes, focus sessions and rules. Android’s cloud backup is off for them.',
      },
      {
        icon: ChartLine,
        title: 'Your apps and screen time',
        subtitle: 'Insights are worked out here and never uploaded.',
      },
      {
        icon: ScanEye,
        title: 'What app detection sees',
        subtitle: 'Which app is open and its layout. Never text, messages or what you type.',
      },
    ],
  },
  {
    title: 'Leaves only when you choose',
    rows: [
      {
        icon: Mic,
        title: 'A voice recording',
        subtitle:
          'Goes to Evenhour’s server with your local date and time, then to an outside transcription service. Evenhour keeps neither the audio nor the transcript.',
      },
      {
        icon: Mail,
        title: 'Your email address and name',
        subtitle:
          'Stored with your groups and partners if you sign in to Social, until you delete your account there. Others see only the name.',
      },
      {
        icon: Timer,
        title: 'Your weekly focus total',
        subtitle:
          'One number a week for your groups and partners, if you turn sharing on. Turning it off deletes the totals.',
      },
      {
        icon: Send,
        title: 'A plan that you share',
        subtitle:
          'The tasks you tick, never their notes. A plan sent to a partner is deleted after 30 days.',
      },
      {
        icon: Archive,
        title: 'A backup file',
        subtitle: 'Saved where you say. It isn’t encrypted, so keep it somewhere private.',
      },
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  const navigation = useNavigation();

  return (
    <ScrollScreen header={<BackHeader title="Privacy" />}>
      <Text role="heading" variant="title">
        Your day is yours.
      </Text>
      <Text tone="secondary">
        Evenhour works offline and without an account. It has no ads and no tracking.
      </Text>
      {SECTIONS.map(({ title, rows }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <ListGroup>
            {rows.map((row) => (
              <ListRow key={row.title} {...row} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
      <Button
        variant="secondary"
        label="Review permissions"
        onPress={() => navigation.navigate('Permissions')}
      />
    </ScrollScreen>
  );
}
