import type { ApiSchemas } from '@Services/Api/ApiClient';

import type { Routes } from './routeTypes';
import {
  type ServerState,
  type StoredPartnership,
  type StoredPlan,
  throwHttpError,
  toPublicProfile,
  type User,
} from './ServerState';

const CREATED_AT = '2027-01-12T08:00:00Z';

function toPartnership(stored: StoredPartnership, user: User): ApiSchemas['Partnership'] {
  const isInviter = stored.inviter === user;
  return {
    id: stored.id,
    status: stored.status,
    direction: isInviter ? 'outgoing' : 'incoming',
    partner: toPublicProfile(isInviter ? stored.invitee : stored.inviter),
    createdAt: CREATED_AT,
  };
}

function toSharedPlan({ owner, recipient, ...plan }: StoredPlan): ApiSchemas['SharedPlan'] {
  const people = { owner: toPublicProfile(owner), recipient: toPublicProfile(recipient) };
  return { ...plan, ...people, createdAt: CREATED_AT };
}

function findPartnership(state: ServerState, user: User, id: string): StoredPartnership {
  const partnership = state.listPartnerships(user).find((other) => other.id === id);
  return partnership ?? throwHttpError(404, 'partnership_not_found');
}

export const PARTNER_ROUTES = {
  listPartnerships: ({ state, user }) =>
    state.listPartnerships(user).map((partnership) => toPartnership(partnership, user)),
  invitePartner: ({ state, user, body }) => {
    const invitee =
      state.users.find(({ partnerCode }) => partnerCode === body.code) ??
      throwHttpError(404, 'partner_code_not_found');
    if (invitee === user) {
      throwHttpError(409, 'own_partner_code');
    }
    const existing = state
      .listPartnerships(user)
      .find((partnership) => state.listPartnerships(invitee).includes(partnership));
    return toPartnership(existing ?? state.addPartnership(user, invitee, 'pending'), user);
  },
  acceptPartnership: ({ state, user, path }) => {
    const partnership = findPartnership(state, user, path.partnershipId);
    partnership.status =
      partnership.invitee === user ? 'active' : throwHttpError(403, 'not_invitee');
    return toPartnership(partnership, user);
  },
  endPartnership: ({ state, user, path }) => {
    const partnership = findPartnership(state, user, path.partnershipId);
    const pair = [partnership.inviter, partnership.invitee];
    state.partnerships = state.partnerships.filter((other) => other !== partnership);
    state.plans = state.plans.filter(
      ({ owner, recipient }) => !pair.includes(owner) || !pair.includes(recipient),
    );
  },
  listSharedPlans: ({ state, user }) => ({
    received: state.plans.filter(({ recipient }) => recipient === user).map(toSharedPlan),
    sent: state.plans.filter(({ owner }) => owner === user).map(toSharedPlan),
  }),
  sendSharedPlan: ({ state, user, body: { id, recipientId, date, tasks } }) => {
    const recipient =
      state.listActivePartners(user).find(({ userId }) => userId === recipientId) ??
      throwHttpError(404, 'partnership_not_found');
    if (!state.plans.some((plan) => plan.id === id)) {
      state.addPlan({ owner: user, recipient, date, tasks }, id);
    }
  },
  removeSharedPlan: ({ state, path }) => {
    const plan =
      state.plans.find(({ id }) => id === path.planId) ?? throwHttpError(404, 'plan_not_found');
    state.plans = state.plans.filter((other) => other !== plan);
  },
} satisfies Partial<Routes>;
