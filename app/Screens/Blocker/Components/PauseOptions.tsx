import { Chip } from '@Components/Chip';
import { Text } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import { useStores } from '@Contexts/RuntimeContext';
import {
  PAUSE_MINUTE_OPTIONS,
  type PauseMinutes,
  STRICT_PAUSE_MINUTES,
} from '@Domain/Blocker/blockerState';
import { useGuardedSave } from '@Hooks/Blocker/useGuardedSave';
import { useIsStrictSession } from '@Hooks/Blocker/useIsStrictSession';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

export function PauseOptions(): ReactElement {
  const { blocker } = useStores();
  const strictMode = useStore(blocker, (state) => state.strictMode);
  const saveGuarded = useGuardedSave();
  const options: readonly PauseMinutes[] = strictMode
    ? [STRICT_PAUSE_MINUTES]
    : PAUSE_MINUTE_OPTIONS;

  if (useIsStrictSession()) {
    return <Text variant="detail">Pausing and rule edits are locked until your session ends.</Text>;
  }
  return (
    <View style={styles.row}>
      <Text variant="detail" weight="medium" style={styles.label}>
        Pause for
      </Text>
      <View style={styles.row}>
        {options.map((minutes) => (
          <Chip
            key={minutes}
            fill="background"
            label={`${minutes} min`}
            accessibilityLabel={`Pause for ${minutes} minutes`}
            onPress={() =>
              saveGuarded({ type: 'pauseBlocking', minutes }, () => blocker.pauseBlocking(minutes))
            }
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  label: { flexGrow: 1 },
});
