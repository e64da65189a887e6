import { BackHeader } from '@Components/BackHeader';
import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function TaskEditorScreen(): ReactElement {
  return <Screen header={<BackHeader title="TaskEditor" />}>{null}</Screen>;
}
