import { BackHeader } from '@Components/BackHeader';
import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function BlockProfileEditorScreen(): ReactElement {
  return <Screen header={<BackHeader title="BlockProfileEditor" />}>{null}</Screen>;
}
