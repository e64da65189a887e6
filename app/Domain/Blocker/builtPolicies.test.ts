import { readContract } from '@dev/Fakes/BlockEnforcer/readContract';

import { buildBlockPolicy } from './buildBlockPolicy';

// The Kotlin evaluator and the fake one both run these policies.
it.each(readContract('builtPolicies.json').cases)(
  'builds the policy of the contract case "$name"',
  ({ input, policy }) => {
    expect(buildBlockPolicy(input)).toEqual(policy);
  },
);
