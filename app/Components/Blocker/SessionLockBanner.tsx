import { Banner } from '@Components/Banner';
import { useIsStrictSession } from '@Hooks/Blocker/useIsStrictSession';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

/** Shows `message` during a session in Strict Mode. */
export function SessionLockBanner({ message }: { message: string }): ReactElement | null {
  return useIsStrictSession() ? <Banner icon={Lock} message={message} /> : null;
}
