import type { Account } from '@Domain/Social/account';
import type { Overview } from '@Domain/Social/socialRecords';

export interface TabProps {
  account: Account;
  overview: Overview;
}
