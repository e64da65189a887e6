import { BackHeader } from '@Components/BackHeader';
import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function SignInScreen(): ReactElement {
  return <Screen header={<BackHeader title="SignIn" />}>{null}</Screen>;
}
