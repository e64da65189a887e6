import {
  type Account,
  accountSchema,
  applyProfile,
  createAccount,
  listSignOutNotices,
  type Notice,
} from '@Domain/Social/account';
import type { Profile } from '@Domain/Social/socialRecords';
import type { AccountApi } from '@Services/Api/ApiClient';
import { ApiError } from '@Services/Api/ApiError';
import { getAvailableApi } from '@Services/Api/getAvailableApi';
import { logRejection } from '@Services/logRejection';
import type { ReadonlyStore, StoredList } from '@Stores/Database/storeTypes';
import type { StoreDependencies } from '@Stores/storeDependencies';
import * as v from 'valibot';

/** The state is null while signed out. */
export interface SessionStore extends ReadonlyStore<Account | null> {
  /** Returns a client that stops working when this sign-in ends. Throws while signed out. */
  getApi(): AccountApi;
  /** Does nothing while signed out. */
  update(change: (account: Account) => Account): void;
  saveProfile(profile: Profile): void;
  /** Queues the choice, which applies on this phone at once. */
  setSharing(isSharing: boolean): void;
  signIn(email: string, code: string): Promise<Profile>;
  /** Works offline. The token's revocation is attempted once and not awaited. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createSessionStore(
  { services, database }: StoreDependencies,
  notices: StoredList<Notice>,
): SessionStore {
  const { tokenStorage } = services;
  const { save, ...store } = database.openValue<Account | null>({
    key: 'socialAccount',
    schema: v.nullable(accountSchema),
    defaultValue: null,
    backupScope: 'never',
  });
  let requestController = new AbortController();

  function update(change: (account: Account) => Account): void {
    const account = store.getState();
    if (account !== null) {
      save(change(account));
    }
  }

  function listQueueNotices(): Notice[] {
    const account = store.getState();
    return account === null ? [] : listSignOutNotices(account);
  }

  function endSession(newNotices: Notice[]): void {
    notices.save([...notices.getState(), ...newNotices]);
    save(null);
    requestController.abort();
    requestController = new AbortController();
    logRejection('Token removal', tokenStorage.clear());
  }

  function getApi(): AccountApi {
    if (store.getState() === null) {
      throw new ApiError('unauthenticated', 'no account is signed in');
    }
    const { signal } = requestController;
    return getAvailableApi(services).authorize({
      signal,
      readToken: tokenStorage.read,
      onTokenRenewed: (token) => logRejection('Token renewal', tokenStorage.save(token)),
      onTokenRejected: () => {
        if (!signal.aborted) {
          endSession([{ type: 'sessionExpired' }, ...listQueueNotices()]);
        }
      },
    });
  }

  async function signOut(): Promise<void> {
    // An unreadable keystore must not prevent the sign-out.
    const token = await tokenStorage.read().catch(() => null);
    endSession(listQueueNotices());
    if (token !== null) {
      // Offline, the token is not revoked; no copy of it remains, and it expires.
      services.api?.revokeToken(token).catch(() => undefined);
    }
  }

  return {
    ...store,
    getApi,
    update,
    saveProfile: (profile) => update((account) => applyProfile(account, profile)),
    setSharing: (isSharing) =>
      update((account) => ({ ...account, queuedSharingChoice: isSharing })),
    signIn: async (email, code) => {
      const { token, profile } = await getAvailableApi(services).verifySignInCode(email, code);
      // A late response to an earlier attempt can have started a session in the meantime.
      if (store.getState() !== null) {
        await signOut();
      }
      await tokenStorage.save(token);
      notices.save([]);
      save(createAccount(profile));
      return profile;
    },
    signOut,
    deleteAccount: async () => {
      await getApi().deleteAccount();
      endSession([]);
    },
  };
}
