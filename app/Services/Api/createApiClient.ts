import { toUtcDate } from '@Domain/Time/isoDate';
import type { LocalTime } from '@Domain/Time/types';
import { MS_PER_MINUTE } from '@Domain/Time/units';
import createClient, { type Client } from 'openapi-fetch';

import type { AccountApi, ApiClient, Credentials } from './ApiClient';
import type { paths } from './schema.generated';
import { type ApiCall, createAuthHeaders, sendAuthorizedRequest, sendRequest } from './sendRequest';

export type Fetch = (request: Request) => Promise<Response>;

/** "2027-01-12T10:12:00", with no offset. */
function formatLocalTime({ date, minute }: LocalTime): string {
  return new Date(toUtcDate(date).getTime() + minute * MS_PER_MINUTE).toISOString().slice(0, 19);
}

function createAccountApi(client: Client<paths>, credentials: Credentials): AccountApi {
  const { GET, PUT, POST, DELETE } = client;
  const send = <Data>(call: ApiCall<Data>): Promise<Data> =>
    sendAuthorizedRequest(call, credentials);

  return {
    getProfile: () => send((init) => GET('/profile', init)),
    updateProfile: (body) => send((init) => PUT('/profile', { ...init, body })),
    replacePartnerCode: () => send((init) => POST('/profile/partner-code', init)),
    deleteAccount: () => send((init) => DELETE('/profile', init)),

    listGroups: () => send((init) => GET('/groups', init)),
    createGroup: (name) => send((init) => POST('/groups', { ...init, body: { name } })),
    joinGroup: (code) => send((init) => POST('/groups/join', { ...init, body: { code } })),
    leaveGroup: (groupId) => {
      const params = { path: { groupId } };
      return send((init) => DELETE('/groups/{groupId}/membership', { ...init, params }));
    },
    removeGroupMember: (groupId, userId) => {
      const params = { path: { groupId, userId } };
      return send((init) => DELETE('/groups/{groupId}/members/{userId}', { ...init, params }));
    },
    replaceJoinCode: (groupId) => {
      const params = { path: { groupId } };
      return send((init) => POST('/groups/{groupId}/join-code', { ...init, params }));
    },

    getLeaderboard: (weekStart, groupId) => {
      const params = { query: { weekStart, groupId: groupId ?? undefined } };
      return send((init) => GET('/leaderboard/weekly', { ...init, params }));
    },
    replaceWeeklyTotal: (body) => send((init) => PUT('/focus-total/weekly', { ...init, body })),

    listPartnerships: () => send((init) => GET('/partners', init)),
    invitePartner: (code) => send((init) => POST('/partners', { ...init, body: { code } })),
    acceptPartnership: (partnershipId) => {
      const params = { path: { partnershipId } };
      return send((init) => POST('/partners/{partnershipId}/accept', { ...init, params }));
    },
    endPartnership: (partnershipId) => {
      const params = { path: { partnershipId } };
      return send((init) => DELETE('/partners/{partnershipId}', { ...init, params }));
    },

    listPlans: () => send((init) => GET('/shared-plans', init)),
    sendPlan: ({ id, recipient, date, tasks }) => {
      const body = { id, recipientId: recipient.userId, date, tasks };
      return send((init) => POST('/shared-plans', { ...init, body }));
    },
    removePlan: (planId) => {
      const params = { path: { planId } };
      return send((init) => DELETE('/shared-plans/{planId}', { ...init, params }));
    },
  };
}

export function createApiClient(baseUrl: string, fetch: Fetch): ApiClient {
  const client = createClient<paths>({ baseUrl, fetch });
  const { POST } = client;

  return {
    requestSignInCode: (email) =>
      sendRequest((init) => POST('/auth/request-code', { ...init, body: { email } })),
    verifySignInCode: (email, code) =>
      sendRequest((init) => POST('/auth/verify', { ...init, body: { email, code } })),
    revokeToken: (token) =>
      sendRequest((init) => POST('/auth/sign-out', { ...init, headers: createAuthHeaders(token) })),
    parseVoiceTask: (audio, localTime, signal) => {
      const form = new FormData();
      form.append('audio', audio);
      form.append('referenceTime', formatLocalTime(localTime));
      // openapi-fetch sends FormData unchanged, but its body type describes only the fields.
      const body = form as never;
      return sendRequest((init) => POST('/voice/parse', { ...init, body }), signal);
    },
    authorize: (credentials) => createAccountApi(client, credentials),
  };
}
