import { UsageStatsModule } from '../../../modules/device/src/UsageStatsModule';
import type { UsageQueryResult, UsageStatsService } from './UsageStatsService';

export function createDeviceUsageStats(): UsageStatsService {
  return {
    queryUsage: async (startMs, endMs) =>
      JSON.parse(await UsageStatsModule.queryUsage(startMs, endMs)) as UsageQueryResult,
  };
}
