import { UsageStatsModule } from '../../../modules/device/src/UsageStatsModule';
import { createDeviceUsageStats } from './createDeviceUsageStats';

jest.mock('../../../modules/device/src/UsageStatsModule', () => ({
  UsageStatsModule: { queryUsage: jest.fn() },
}));

test('queries the range and parses the result', async () => {
  UsageStatsModule.queryUsage.mockResolvedValue('{"intervals":[],"earliestEventMs":500}');

  const result = await createDeviceUsageStats().queryUsage(1000, 2000);

  expect(UsageStatsModule.queryUsage).toHaveBeenCalledWith(1000, 2000);
  expect(result).toEqual({ intervals: [], earliestEventMs: 500 });
});

test('rejects when the events are unavailable', async () => {
  UsageStatsModule.queryUsage.mockRejectedValue(new Error('Usage events are unavailable'));

  await expect(createDeviceUsageStats().queryUsage(1000, 2000)).rejects.toThrow('unavailable');
});
