import { tryAction } from '@Components/Toast/trySave';
import { useServices } from '@Contexts/RuntimeContext';
import type { Group } from '@Domain/Social/socialRecords';

interface InvitationSharer {
  shareJoinCode(group: Group): void;
  sharePartnerCode(code: string): void;
}

export function useShareInvitation(): InvitationSharer {
  const { share } = useServices();

  function shareText(text: string): void {
    void tryAction(() => share.shareText(text), 'Couldn’t open the share sheet. Try again.');
  }

  return {
    shareJoinCode: ({ name, joinCode }) =>
      shareText(`Join “${name}” on Evenhour. Open Social, then Groups, and enter ${joinCode}`),
    sharePartnerCode: (code) =>
      shareText(`Be my partner on Evenhour. Open Social, then Partners, and enter ${code}`),
  };
}
