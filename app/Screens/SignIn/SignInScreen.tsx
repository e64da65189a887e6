import { BackHeader } from '@Components/BackHeader';
import { FormScreen } from '@Components/Screen';
import { DisplayNameForm } from '@Components/Social/DisplayNameForm';
import { SingleFieldForm } from '@Components/Social/SingleFieldForm';
import { UnavailableState } from '@Components/Social/UnavailableState';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import { emailSchema } from '@Domain/Social/inputSchemas';
import type { Profile } from '@Domain/Social/socialRecords';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';

import { CodeStep } from './Components/CodeStep';
import { SharingStep } from './Components/SharingStep';
import { StepHeading } from './Components/StepHeading';

type Step = 'email' | 'code' | 'name' | 'sharing';

function SignInSteps(): ReactElement {
  const navigation = useNavigation();
  const { signInRequest } = useStores();
  const [email, setEmail] = useState(() => signInRequest.getPendingEmail() ?? '');
  const [step, setStep] = useState<Step>(email === '' ? 'email' : 'code');

  function closeScreen(): void {
    // The user may have left while the last request was in progress.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function requestCode(address: string): Promise<void> {
    await signInRequest.requestCode(address);
    setEmail(address);
    setStep('code');
  }

  function continueAfterSignIn({ displayName, shareFocusTotals }: Profile): void {
    if (displayName === null) {
      setStep('name');
    } else if (shareFocusTotals) {
      closeScreen();
    } else {
      setStep('sharing');
    }
  }

  switch (step) {
    case 'email':
      return (
        <>
          <StepHeading
            icon={Mail}
            title="What’s your email?"
            message="We’ll send you a code. There’s no password, and other people never see your address."
          />
          <SingleFieldForm
            label="Email address"
            placeholder="name@example.com"
            schema={emailSchema}
            initialText={email}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoFocus
            submitLabel="Send code"
            onSubmit={requestCode}
          />
        </>
      );
    case 'code':
      return (
        <CodeStep
          email={email}
          onChangeEmail={() => setStep('email')}
          onSignedIn={continueAfterSignIn}
        />
      );
    case 'name':
      return (
        <>
          <StepHeading
            icon={UserRound}
            title="What should we call you?"
            message="Your groups and partners see this name. You can change it later."
          />
          <DisplayNameForm submitLabel="Continue" onSaved={() => setStep('sharing')} />
        </>
      );
    case 'sharing':
      return <SharingStep onChosen={closeScreen} />;
  }
}

export function SignInScreen(): ReactElement {
  const { api } = useServices();

  return (
    <FormScreen header={<BackHeader title="Sign in" />}>
      {api === null ? <UnavailableState /> : <SignInSteps />}
    </FormScreen>
  );
}
