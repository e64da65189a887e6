import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { SectionHeader } from '@Components/SectionHeader';
import { Text } from '@Components/Text';
import { useStores } from '@Contexts/RuntimeContext';
import { type BlockProfile, listProfileTargets } from '@Domain/Blocker/blockProfile';
import { getTargetKey } from '@Domain/Blocker/blockTarget';
import { useTargetLabelLookup } from '@Hooks/Blocker/useTargetLabelLookup';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

/** The default profile follows the rules, so its targets cannot be edited here. */
export function DefaultTargetList({ profile }: { profile: BlockProfile }): ReactElement {
  const rules = useStore(useStores().blockRules);
  const getTargetLabel = useTargetLabelLookup();

  return (
    <>
      <SectionHeader title="Blocked during focus" />
      <ListGroup>
        {listProfileTargets(profile, rules).map((target) => (
          <ListRow key={getTargetKey(target)} title={getTargetLabel(target)} />
        ))}
      </ListGroup>
      <Text variant="detail" tone="secondary">
        The default profile blocks short videos and every app whose rule is on. To choose for
        yourself, add a profile.
      </Text>
    </>
  );
}
