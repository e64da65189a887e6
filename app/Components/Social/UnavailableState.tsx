import { EmptyState } from '@Components/EmptyState';
import type { ReactElement } from 'react';

/** For a build that has no API address. */
export function UnavailableState(): ReactElement {
  return (
    <EmptyState
      illustration="offline"
      title="Social isn’t available"
      message="This version of Evenhour isn’t connected to a server. Planning, focus, blocking and insights work as usual."
    />
  );
}
