import { MS_PER_MINUTE } from '@Domain/Time/units';
import { getAvailableApi } from '@Services/Api/getAvailableApi';
import type { ReadonlyStore } from '@Stores/Database/storeTypes';
import type { StoreDependencies } from '@Stores/storeDependencies';
import * as v from 'valibot';

/** Equals the server's lifetime of a sign-in code. */
export const CODE_LIFETIME_MINUTES = 10;

const signInRequestSchema = v.nullable(v.object({ email: v.string(), expiresAtMs: v.number() }));

type SignInRequest = v.InferOutput<typeof signInRequestSchema>;

/**
 * The latest request for a sign-in code. It is stored because the user presses Home to read the
 * email, which closes the sign-in screen, and a second request would invalidate that code.
 */
export interface SignInRequestStore extends ReadonlyStore<SignInRequest> {
  requestCode(email: string): Promise<void>;
  /** Returns the address whose code has not expired, or null. */
  getPendingEmail(): string | null;
  clear(): void;
}

export function createSignInRequestStore({
  services,
  database,
}: StoreDependencies): SignInRequestStore {
  const { save, ...store } = database.openValue<SignInRequest>({
    key: 'signInRequest',
    schema: signInRequestSchema,
    defaultValue: null,
    backupScope: 'never',
  });
  const getNowMs = (): number => services.clock.getInstant().epochMs;

  return {
    ...store,
    requestCode: async (email) => {
      await getAvailableApi(services).requestSignInCode(email);
      save({ email, expiresAtMs: getNowMs() + CODE_LIFETIME_MINUTES * MS_PER_MINUTE });
    },
    getPendingEmail: () => {
      const request = store.getState();
      return request !== null && getNowMs() < request.expiresAtMs ? request.email : null;
    },
    clear: () => save(null),
  };
}
