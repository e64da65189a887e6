import { SPACING } from '@Constants/layout';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Completes the buttons' labels, as in "Increase duration". */
  label: string;
  /** The value as the user reads it, such as "1h 15m". */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

export function Stepper({
  label,
  valueText,
  value,
  min,
  max,
  step,
  onChange,
}: StepperProps): ReactElement {
  return (
    <Card style={styles.stepper}>
      <IconButton
        variant="raised"
        icon={Minus}
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text aria-live="polite" weight="semibold" align="center" style={styles.value}>
        {valueText}
      </Text>
      <IconButton
        variant="raised"
        icon={Plus}
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  value: { flex: 1, fontSize: 18 },
});
