import { type Notice, noticeSchema } from '@Domain/Social/account';
import type { StoredList, StoredValue } from '@Stores/Database/storeTypes';
import type { StoreDependencies } from '@Stores/storeDependencies';
import * as v from 'valibot';

import { createSessionStore, type SessionStore } from './sessionStore';
import { createSignInRequestStore, type SignInRequestStore } from './signInRequestStore';
import { createSocialCacheStore, type SocialCacheStore } from './socialCacheStore';
import { createVoiceCaptureStore, type VoiceCaptureStore } from './voiceCaptureStore';

export interface SocialStores {
  signInRequest: SignInRequestStore;
  socialSession: SessionStore;
  socialCache: SocialCacheStore;
  socialNotices: StoredList<Notice>;
  voiceCapture: VoiceCaptureStore;
  /** True once the user has accepted that recordings are sent for transcription. */
  voiceConsent: StoredValue<boolean>;
}

export function createSocialStores(dependencies: StoreDependencies): SocialStores {
  const { database } = dependencies;
  const socialNotices = database.openList({
    key: 'socialNotices',
    schema: noticeSchema,
    backupScope: 'never',
  });
  const socialSession = createSessionStore(dependencies, socialNotices);

  return {
    socialSession,
    socialNotices,
    signInRequest: createSignInRequestStore(dependencies),
    socialCache: createSocialCacheStore(dependencies, socialSession),
    voiceCapture: createVoiceCaptureStore(dependencies),
    voiceConsent: database.openValue({
      key: 'voiceConsent',
      schema: v.boolean(),
      defaultValue: false,
      backupScope: 'never',
    }),
  };
}
