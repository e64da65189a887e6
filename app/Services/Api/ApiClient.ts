import type { QueuedPlan, WeeklyTotal } from '@Domain/Social/account';
import type {
  Group,
  Leaderboard,
  Overview,
  Partnership,
  Profile,
} from '@Domain/Social/socialRecords';
import type { IsoDate, LocalTime } from '@Domain/Time/types';

import type { components } from './schema.generated';

export type ApiSchemas = components['schemas'];

export type VoiceDraft = ApiSchemas['VoiceDraft'];

/** Ties requests to one sign-in. */
export interface Credentials {
  /** Aborts at sign-out: requests in progress are cancelled and later ones are never sent. */
  signal: AbortSignal;
  readToken(): Promise<string | null>;
  onTokenRenewed(token: string): void;
  /** Fires on a 401, and when there is no token. */
  onTokenRejected(): void;
}

export interface AccountApi {
  getProfile(): Promise<Profile>;
  updateProfile(update: ApiSchemas['ProfileUpdate']): Promise<Profile>;
  replacePartnerCode(): Promise<Profile>;
  deleteAccount(): Promise<void>;
  listGroups(): Promise<Group[]>;
  createGroup(name: string): Promise<Group>;
  joinGroup(code: string): Promise<Group>;
  leaveGroup(groupId: string): Promise<void>;
  removeGroupMember(groupId: string, userId: string): Promise<void>;
  replaceJoinCode(groupId: string): Promise<Group>;
  /** A null `groupId` ranks the user and their partners. */
  getLeaderboard(weekStart: IsoDate, groupId: string | null): Promise<Leaderboard>;
  replaceWeeklyTotal(total: WeeklyTotal): Promise<void>;
  listPartnerships(): Promise<Partnership[]>;
  invitePartner(code: string): Promise<Partnership>;
  acceptPartnership(partnershipId: string): Promise<Partnership>;
  /** Declines or cancels an invitation, or ends a partnership. */
  endPartnership(partnershipId: string): Promise<void>;
  listPlans(): Promise<Overview['plans']>;
  sendPlan(plan: QueuedPlan): Promise<void>;
  removePlan(planId: string): Promise<void>;
}

/** A failed request rejects with an `ApiError`. */
export interface ApiClient {
  requestSignInCode(email: string): Promise<void>;
  verifySignInCode(email: string, code: string): Promise<{ token: string; profile: Profile }>;
  revokeToken(token: string): Promise<void>;
  parseVoiceTask(audio: Blob, localTime: LocalTime, signal: AbortSignal): Promise<VoiceDraft>;
  authorize(credentials: Credentials): AccountApi;
}
