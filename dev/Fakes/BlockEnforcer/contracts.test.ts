import { isDeepStrictEqual } from 'node:util';

import { FakeDeviceClock } from '../FakeDeviceClock';
import { createPolicyClock } from './activeWindow';
import { EMPTY_BLOCK_POLICY } from './emptyBlockPolicy';
import { evaluateBlockPolicy } from './evaluateBlockPolicy';
import { readContract } from './readContract';

// PolicyContractTest.kt and LocalTimeContractTest.kt in modules/core run the same cases.

describe.each(['blockPolicy.json', 'builtPolicies.json'])('%s', (fileName) => {
  test.each(readContract(fileName).cases)('$name', (contractCase) => {
    const { timeZone, now, target, usage = [], exemptPackageNames = [] } = contractCase;
    const policy = { ...EMPTY_BLOCK_POLICY, ...contractCase.policy };
    const context = {
      clock: createPolicyClock(policy, now, new FakeDeviceClock({ timeZone })),
      exemptPackageNames,
      getUsedTodayMs: (usedTarget) =>
        usage.find((row) => isDeepStrictEqual(row.target, usedTarget))?.usedMs ?? 0,
    };

    const decision = evaluateBlockPolicy(policy, target, context);

    expect(decision).toEqual(contractCase.expected);
  });
});

describe('localTime.json', () => {
  const contract = readContract('localTime.json');

  test.each(contract.toEpochMs)(
    'toEpochMs $name',
    ({ timeZone, date, minute, expectedEpochMs }) => {
      expect(new FakeDeviceClock({ timeZone }).toEpochMs(date, minute)).toBe(expectedEpochMs);
    },
  );

  test.each(contract.toLocalTime)('toLocalTime $name', ({ timeZone, epochMs, expected }) => {
    expect(new FakeDeviceClock({ timeZone }).toLocalTime(epochMs)).toEqual(expected);
  });
});
