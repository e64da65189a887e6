import type { ApiSchemas } from '@Services/Api/ApiClient';

import type { Routes } from './routeTypes';
import {
  type ServerState,
  type StoredGroup,
  throwHttpError,
  toPublicProfile,
  type User,
} from './ServerState';

function toGroup(group: StoredGroup): ApiSchemas['Group'] {
  return { ...group, members: group.members.map(toPublicProfile) };
}

function findOwnedGroup(state: ServerState, user: User, groupId: string): StoredGroup {
  const group = state.findGroup(user, groupId);
  return group.ownerId === user.userId ? group : throwHttpError(403, 'not_group_owner');
}

function removeMember(state: ServerState, group: StoredGroup, memberId: string): void {
  group.members = group.members.filter(({ userId }) => userId !== memberId);
  const [earliestMember] = group.members;
  if (earliestMember === undefined) {
    state.groups = state.groups.filter((other) => other !== group);
  } else {
    group.ownerId = earliestMember.userId;
  }
}

function rankUsers(users: User[], weekStart: string): ApiSchemas['LeaderboardEntry'][] {
  const entries = users.map((user) => ({
    ...toPublicProfile(user),
    minutes: user.shareFocusTotals ? (user.minutesByWeek[weekStart] ?? 0) : null,
  }));
  const getRank = (minutes: number): number =>
    entries.filter((other) => (other.minutes ?? 0) > minutes).length + 1;
  return entries
    .map((entry) => ({ ...entry, rank: entry.minutes === null ? null : getRank(entry.minutes) }))
    .sort((first, second) => (second.minutes ?? -1) - (first.minutes ?? -1));
}

export const GROUP_ROUTES = {
  listGroups: ({ state, user }) =>
    state.groups.filter(({ members }) => members.includes(user)).map(toGroup),
  createGroup: ({ state, user, body }) => toGroup(state.addGroup(body.name, [user])),
  joinGroup: ({ state, user, body }) => {
    const group =
      state.groups.find(({ joinCode }) => joinCode === body.code) ??
      throwHttpError(404, 'join_code_not_found');
    group.members = [...new Set([...group.members, user])];
    return toGroup(group);
  },
  leaveGroup: ({ state, user, path }) =>
    removeMember(state, state.findGroup(user, path.groupId), user.userId),
  removeGroupMember: ({ state, user, path }) =>
    removeMember(state, findOwnedGroup(state, user, path.groupId), path.userId),
  replaceJoinCode: ({ state, user, path }) => {
    const group = findOwnedGroup(state, user, path.groupId);
    group.joinCode = state.createInviteCode();
    return toGroup(group);
  },
  getWeeklyLeaderboard: ({ state, user, query: { weekStart, groupId } }) => {
    const users = groupId
      ? state.findGroup(user, groupId).members
      : [user, ...state.listActivePartners(user)];
    return { weekStart, entries: rankUsers(users, weekStart) };
  },
} satisfies Partial<Routes>;
