import { Banner } from '@Components/Banner';
import { EmptyState } from '@Components/EmptyState';
import { LoadingState } from '@Components/LoadingState';
import { useStores } from '@Contexts/RuntimeContext';
import { hasErrorCode } from '@Services/Api/ApiError';
import { describeApiError } from '@Services/Api/describeApiError';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useState } from 'react';

interface LoadStatusProps {
  /** The latest failure to load the data, or null. */
  error: unknown;
}

function useRetry(): { isRetrying: boolean; retry(): Promise<void> } {
  const { socialCache } = useStores();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retry(): Promise<void> {
    setIsRetrying(true);
    await socialCache.refresh();
    setIsRetrying(false);
  }

  return { isRetrying, retry };
}

/** Stands in for data that has never been loaded. */
export function LoadPlaceholder({ error }: LoadStatusProps): ReactElement {
  const { isRetrying, retry } = useRetry();
  if (error === null || isRetrying) {
    return <LoadingState />;
  }
  const isOffline = hasErrorCode(error, 'network_unreachable');
  return (
    <EmptyState
      illustration="offline"
      title={isOffline ? 'You’re offline' : 'Couldn’t load this'}
      message={isOffline ? 'This will load when you’re connected.' : describeApiError(error)}
      action={{ label: 'Try again', onPress: retry }}
    />
  );
}

/** Shown above cached data while it cannot be updated. */
export function StaleDataBanner({ error }: LoadStatusProps): ReactElement | null {
  const { isRetrying, retry } = useRetry();
  if (error === null) {
    return null;
  }
  const cause = hasErrorCode(error, 'network_unreachable')
    ? 'You’re offline.'
    : 'Can’t reach the server.';
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      message={`${cause} Showing what was last loaded.`}
      action={{ label: isRetrying ? 'Retrying…' : 'Retry', onPress: retry }}
    />
  );
}
