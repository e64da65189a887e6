import { BackHeader } from '@Components/BackHeader';
import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function WidgetPanelScreen(): ReactElement {
  return <Screen header={<BackHeader title="WidgetPanel" />}>{null}</Screen>;
}
