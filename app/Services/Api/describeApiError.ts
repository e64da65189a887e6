import { formatCount } from '@Utils/formatCount';

import { ApiError, type ApiErrorCode } from './ApiError';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

const GENERIC_MESSAGE = 'Something went wrong. Try again.';
const OUTDATED_MESSAGE = 'The server didn’t understand that. Update Evenhour and try again.';
const SERVER_DOWN_MESSAGE = 'The server isn’t working right now. Try again later.';

const ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  network_unreachable: 'You’re offline. Connect and try again.',
  timeout: 'The server took too long to answer. Try again.',
  cancelled: 'That was cancelled.',
  unexpected_response: SERVER_DOWN_MESSAGE,
  internal_error: SERVER_DOWN_MESSAGE,
  service_unavailable: SERVER_DOWN_MESSAGE,
  malformed_request: OUTDATED_MESSAGE,
  route_not_found: OUTDATED_MESSAGE,
  method_not_allowed: OUTDATED_MESSAGE,
  validation_failed: 'That wasn’t accepted. Check it and try again.',
  body_too_large: 'That is too large to send.',
  rate_limited: 'Too many attempts. Try again later.',
  unauthenticated: 'You’ve been signed out. Sign in again.',
  invalid_sign_in_code: 'That code is wrong or has expired. Check it, or send a new one.',
  join_code_not_found: 'No group has that code. Check it with whoever invited you.',
  group_not_found: 'You’re no longer in that group.',
  group_full: 'That group is full. A group holds 50 people.',
  group_limit_reached: 'You’re in as many groups as you can be. Leave one first.',
  not_group_owner: 'Only the group’s owner can do that.',
  member_not_found: 'That person has already left the group.',
  partner_code_not_found: 'Nobody has that code. Check it with your partner.',
  own_partner_code: 'That’s your own code. Enter your partner’s.',
  partner_limit_reached: 'One of you has no room for another partner or invitation.',
  partnership_not_found: 'That partnership or invitation has ended.',
  not_invitee: 'Only the person you invited can accept.',
  plan_not_found: 'That plan has already been removed.',
  plan_id_conflict: 'The server refused that plan. Send it again.',
  plan_limit_reached: 'You’ve sent as many plans as a day allows. Try again tomorrow.',
  sharing_disabled: 'Sharing your weekly total is switched off.',
  week_out_of_range: 'Your phone’s date looks wrong. Check it and try again.',
  no_speech: 'Didn’t hear anything.',
  audio_too_long: 'That recording was longer than 30 seconds.',
  unsupported_audio: 'That recording couldn’t be read.',
  transcription_unavailable: 'Voice planning isn’t working right now.',
};

function formatRetryDelay(seconds: number): string {
  if (seconds < SECONDS_PER_MINUTE) {
    return formatCount(seconds, 'second');
  }
  return seconds < SECONDS_PER_HOUR
    ? formatCount(Math.ceil(seconds / SECONDS_PER_MINUTE), 'minute')
    : formatCount(Math.ceil(seconds / SECONDS_PER_HOUR), 'hour');
}

export function isKnownErrorCode(code: string): code is ApiErrorCode {
  return Object.hasOwn(ERROR_MESSAGES, code);
}

/** Returns the text that users see for any rejection of an API call. */
export function describeApiError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return GENERIC_MESSAGE;
  }
  return error.code === 'rate_limited' && error.retryAfterSeconds !== null
    ? `Too many attempts. Try again in ${formatRetryDelay(error.retryAfterSeconds)}.`
    : ERROR_MESSAGES[error.code];
}
