import { isoDateSchema } from '@Domain/Time/isoDate';
import * as v from 'valibot';

import {
  type Profile,
  profileSchema,
  publicProfileSchema,
  sharedTaskSchema,
} from './socialRecords';

const queuedPlanSchema = v.object({
  /** Created once and reused for each retry, so that the server stores the plan once. */
  id: v.string(),
  recipient: publicProfileSchema,
  date: isoDateSchema,
  tasks: v.array(sharedTaskSchema),
});

export type QueuedPlan = v.InferOutput<typeof queuedPlanSchema>;

const weeklyTotalSchema = v.object({ weekStart: isoDateSchema, minutes: v.number() });

export type WeeklyTotal = v.InferOutput<typeof weeklyTotalSchema>;

export const accountSchema = v.object({
  profile: profileSchema,
  /** The user's latest sharing choice, until the server has confirmed it. */
  queuedSharingChoice: v.nullable(v.boolean()),
  queuedPlans: v.array(queuedPlanSchema),
  /** The totals that the server has confirmed. A local total that differs awaits upload. */
  uploadedTotals: v.array(weeklyTotalSchema),
  /** The ids of the invitations and received plans that the user has seen. */
  seenIds: v.array(v.string()),
});

/** The signed-in user and their upload queue. One record, so a sign-out clears both at once. */
export type Account = v.InferOutput<typeof accountSchema>;

export const noticeSchema = v.variant('type', [
  v.object({ type: v.literal('sessionExpired') }),
  v.object({ type: v.literal('totalsNotDeleted') }),
  v.object({
    type: v.literal('planNotSent'),
    recipientName: v.string(),
    date: isoDateSchema,
    reason: v.string(),
  }),
]);

/** A failure that may have happened in the background. It is kept until the user dismisses it. */
export type Notice = v.InferOutput<typeof noticeSchema>;

export function createAccount(profile: Profile): Account {
  return { profile, queuedSharingChoice: null, queuedPlans: [], uploadedTotals: [], seenIds: [] };
}

export function isSharingTotals(account: Account): boolean {
  return account.queuedSharingChoice ?? account.profile.shareFocusTotals;
}

export function isTotalDeletionPending(account: Account): boolean {
  return account.queuedSharingChoice === false && account.profile.shareFocusTotals;
}

/** The server holds no totals for a profile that does not share them. */
export function applyProfile(account: Account, profile: Profile): Account {
  const uploadedTotals = profile.shareFocusTotals ? account.uploadedTotals : [];
  return { ...account, profile, uploadedTotals };
}

/** Ignores `plan` when the queue has the same tasks for the same recipient and date. */
export function addQueuedPlan(account: Account, plan: QueuedPlan): Account {
  const serializeContent = ({ recipient, date, tasks }: QueuedPlan): string =>
    JSON.stringify([recipient.userId, date, tasks]);
  return account.queuedPlans.map(serializeContent).includes(serializeContent(plan))
    ? account
    : { ...account, queuedPlans: [...account.queuedPlans, plan] };
}

export function removeQueuedPlan(account: Account, planId: string): Account {
  return { ...account, queuedPlans: account.queuedPlans.filter(({ id }) => id !== planId) };
}

export function createPlanNotice({ recipient, date }: QueuedPlan, reason: string): Notice {
  return { type: 'planNotSent', recipientName: recipient.displayName, date, reason };
}

/** Returns a notice for each queued change that is lost when the session of `account` ends. */
export function listSignOutNotices(account: Account): Notice[] {
  const notices = account.queuedPlans.map((plan) =>
    createPlanNotice(plan, 'You were signed out first.'),
  );
  return isTotalDeletionPending(account) ? [...notices, { type: 'totalsNotDeleted' }] : notices;
}
