import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Avatar } from '@Components/Social/Avatar';
import { Text } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { isSharingTotals } from '@Domain/Social/account';
import { isIncomingInvitation } from '@Domain/Social/overview';
import type { Partnership } from '@Domain/Social/socialRecords';
import { useSocialAction } from '@Hooks/Social/useSocialAction';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabProps } from './tabProps';

interface InvitationCardProps {
  invitation: Partnership;
  isSharing: boolean;
}

function InvitationCard({ invitation, isSharing }: InvitationCardProps): ReactElement {
  const { colors } = useTheme();
  const { isPending, runAction } = useSocialAction();
  const name = invitation.partner.displayName;

  return (
    <Card tintColor={colors.accentText} style={styles.card}>
      <View style={styles.heading}>
        <Avatar name={name} />
        <Text weight="semibold" style={styles.title}>
          Partner invitation from {name}
        </Text>
      </View>
      <Text variant="detail">
        {isSharing
          ? 'If you accept, they see your weekly focus total and the plans you send them. Nothing else.'
          : 'If you accept, they see the plans you send them, and your weekly focus total if you start sharing it. Nothing else.'}
      </Text>
      <View style={styles.actions}>
        <Button
          size="small"
          variant="text"
          label="Decline"
          accessibilityLabel={`Decline ${name}`}
          isDisabled={isPending}
          onPress={() =>
            runAction((api) => api.endPartnership(invitation.id), 'Invitation declined')
          }
        />
        <Button
          size="small"
          label="Accept"
          accessibilityLabel={`Accept ${name}`}
          isDisabled={isPending}
          onPress={() =>
            runAction(
              (api) => api.acceptPartnership(invitation.id),
              `You’re now partners with ${name}`,
            )
          }
        />
      </View>
    </Card>
  );
}

export function InvitationCards({ account, overview }: TabProps): ReactElement {
  return (
    <>
      {overview.partnerships.filter(isIncomingInvitation).map((invitation) => (
        <InvitationCard
          key={invitation.id}
          invitation={invitation}
          isSharing={isSharingTotals(account)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.xl },
});
