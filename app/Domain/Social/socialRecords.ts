import { taskDetailEntries } from '@Domain/Planner/task';
import { isoDateSchema } from '@Domain/Time/isoDate';
import * as v from 'valibot';

// These schemas validate the stored copies of server data. createApiClient checks their types
// against the types generated from the OpenAPI file.

export const profileSchema = v.object({
  userId: v.string(),
  email: v.string(),
  /** Null until a new user has chosen a name. */
  displayName: v.nullable(v.string()),
  shareFocusTotals: v.boolean(),
  partnerCode: v.string(),
});

export type Profile = v.InferOutput<typeof profileSchema>;

export const publicProfileSchema = v.object({ userId: v.string(), displayName: v.string() });

export type PublicProfile = v.InferOutput<typeof publicProfileSchema>;

const groupSchema = v.object({
  id: v.string(),
  name: v.string(),
  joinCode: v.string(),
  ownerId: v.string(),
  members: v.array(publicProfileSchema),
});

export type Group = v.InferOutput<typeof groupSchema>;

const partnershipSchema = v.object({
  id: v.string(),
  status: v.picklist(['pending', 'active', 'ended']),
  direction: v.picklist(['incoming', 'outgoing']),
  partner: publicProfileSchema,
});

export type Partnership = v.InferOutput<typeof partnershipSchema>;

export const sharedTaskSchema = v.object({
  title: v.string(),
  category: taskDetailEntries.category,
  startMinute: taskDetailEntries.startMinute,
  durationMinutes: taskDetailEntries.durationMinutes,
});

export type SharedTask = v.InferOutput<typeof sharedTaskSchema>;

const sharedPlanSchema = v.object({
  id: v.string(),
  owner: publicProfileSchema,
  recipient: publicProfileSchema,
  date: isoDateSchema,
  tasks: v.array(sharedTaskSchema),
});

export type SharedPlan = v.InferOutput<typeof sharedPlanSchema>;

export const overviewSchema = v.object({
  groups: v.array(groupSchema),
  partnerships: v.array(partnershipSchema),
  plans: v.object({ received: v.array(sharedPlanSchema), sent: v.array(sharedPlanSchema) }),
});

/** The user's groups, partnerships and plans. */
export type Overview = v.InferOutput<typeof overviewSchema>;

const leaderboardEntrySchema = v.object({
  ...publicProfileSchema.entries,
  /** `minutes` and `rank` are null for a user who does not share totals. */
  minutes: v.nullable(v.number()),
  rank: v.nullable(v.number()),
});

export type LeaderboardEntry = v.InferOutput<typeof leaderboardEntrySchema>;

export const leaderboardSchema = v.object({
  weekStart: isoDateSchema,
  entries: v.array(leaderboardEntrySchema),
});

export type Leaderboard = v.InferOutput<typeof leaderboardSchema>;
