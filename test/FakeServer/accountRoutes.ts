import type { ApiSchemas } from '@Services/Api/ApiClient';

import type { Routes } from './routeTypes';
import { throwHttpError, type User } from './ServerState';

function toProfile({ minutesByWeek, ...profile }: User): ApiSchemas['Profile'] {
  return profile;
}

export const ACCOUNT_ROUTES = {
  checkHealth: () => ({ status: 'ok' }),
  parseVoiceTask: ({ state }) => state.voiceDraft,
  requestSignInCode: ({ state, body }) => {
    state.createSignInCode(body.email);
  },
  verifySignInCode: ({ state, body: { email, code } }) => {
    if (state.signInCodesByEmail.get(email) !== code) {
      throwHttpError(400, 'invalid_sign_in_code');
    }
    state.signInCodesByEmail.delete(email);
    const user =
      state.users.find((other) => other.email === email) ?? state.addUser(null, { email });
    const token = state.createId('token');
    state.usersByToken.set(token, user);
    return { token, profile: toProfile(user) };
  },
  signOut: ({ state, token }) => {
    state.usersByToken.delete(token);
  },
  getProfile: ({ user }) => toProfile(user),
  updateProfile: ({ user, body }) => {
    user.displayName = body.displayName ?? user.displayName;
    user.shareFocusTotals = body.shareFocusTotals ?? user.shareFocusTotals;
    if (!user.shareFocusTotals) {
      user.minutesByWeek = {};
    }
    return toProfile(user);
  },
  replacePartnerCode: ({ state, user }) => {
    user.partnerCode = state.createInviteCode();
    return toProfile(user);
  },
  deleteAccount: ({ state, user, token }) => {
    state.users = state.users.filter((other) => other !== user);
    state.usersByToken.delete(token);
  },
  replaceWeeklyFocusTotal: ({ state, user, body }) => {
    if (!user.shareFocusTotals) {
      throwHttpError(409, 'sharing_disabled');
    }
    user.minutesByWeek[body.weekStart] = body.minutes;
    state.events.emit({ type: 'leaderboard_changed' });
  },
} satisfies Partial<Routes>;
