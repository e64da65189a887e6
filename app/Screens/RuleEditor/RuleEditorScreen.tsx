import { BackHeader } from '@Components/BackHeader';
import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function RuleEditorScreen(): ReactElement {
  return <Screen header={<BackHeader title="RuleEditor" />}>{null}</Screen>;
}
