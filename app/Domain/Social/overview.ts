import type { Overview, Partnership, PublicProfile } from './socialRecords';

export function isIncomingInvitation({ status, direction }: Partnership): boolean {
  return status === 'pending' && direction === 'incoming';
}

export function listActivePartners({ partnerships }: Overview): PublicProfile[] {
  return partnerships.filter(({ status }) => status === 'active').map(({ partner }) => partner);
}

/** Returns the ids of the invitations and plans that other users have sent. */
export function listIncomingIds({ partnerships, plans }: Overview): string[] {
  return [...partnerships.filter(isIncomingInvitation), ...plans.received].map(({ id }) => id);
}
