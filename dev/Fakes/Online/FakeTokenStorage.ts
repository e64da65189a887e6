import type { KeyValueStorage, StorageBucket } from '@Services/Storage/KeyValueStorage';
import type { TokenStorage } from '@Services/TokenStorage/TokenStorage';

const TOKEN_KEY = 'token';

/** Keeps the token in a bucket of its own, so that it outlives a reload of the preview. */
export class FakeTokenStorage implements TokenStorage {
  constructor(private readonly storage: KeyValueStorage) {}

  read = (): Promise<string | null> =>
    Promise.resolve(this.openBucket().getString(TOKEN_KEY) ?? null);

  save = (token: string): Promise<void> => Promise.resolve(this.openBucket().set(TOKEN_KEY, token));

  clear = (): Promise<void> => Promise.resolve(this.openBucket().remove(TOKEN_KEY));

  private openBucket(): StorageBucket {
    return this.storage.openBucket('keystore');
  }
}
