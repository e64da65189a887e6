import type { TargetStatus } from '@Domain/Blocker/blockPolicy';
import type { JournalEntry } from '@Domain/Insights/deviceActivity';

import { BlockEnforcerModule } from '../../../modules/device/src/BlockEnforcerModule';
import type { BlockEnforcer } from './BlockEnforcer';

export function createDeviceBlockEnforcer(): BlockEnforcer {
  return {
    setPolicy: (policy) => BlockEnforcerModule.setPolicy(JSON.stringify(policy)),
    getTargetStatuses: async (targets) => {
      const json = await BlockEnforcerModule.getTargetStatuses(JSON.stringify(targets));
      return JSON.parse(json) as TargetStatus[];
    },
    listExemptPackageNames: () => BlockEnforcerModule.listExemptPackageNames(),
    hasDetectionConsent: () => BlockEnforcerModule.hasDetectionConsent(),
    setDetectionConsent: (hasConsent) => BlockEnforcerModule.setDetectionConsent(hasConsent),
    readJournal: async () => JSON.parse(await BlockEnforcerModule.readJournal()) as JournalEntry[],
    acknowledgeJournal: (sequenceNumber) => BlockEnforcerModule.acknowledgeJournal(sequenceNumber),
    onTimerAlarm: (listener) => {
      const subscription = BlockEnforcerModule.addListener('onTimerAlarm', () => listener());
      return () => subscription.remove();
    },
  };
}
