import { useServices } from '@Contexts/RuntimeContext';
import { useEffect, useState } from 'react';

/** Lists the packages that are never blocked. The list is empty until it has been read. */
export function useExemptPackageNames(): string[] {
  const { blockEnforcer } = useServices();
  const [packageNames, setPackageNames] = useState<string[]>([]);

  useEffect(() => {
    blockEnforcer
      .listExemptPackageNames()
      .then(setPackageNames)
      .catch((error: unknown) => console.warn('Could not list the exempt packages', error));
  }, [blockEnforcer]);

  return packageNames;
}
