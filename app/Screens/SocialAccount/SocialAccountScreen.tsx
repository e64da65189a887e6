import { BackHeader } from '@Components/BackHeader';
import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function SocialAccountScreen(): ReactElement {
  return <Screen header={<BackHeader title="SocialAccount" />}>{null}</Screen>;
}
