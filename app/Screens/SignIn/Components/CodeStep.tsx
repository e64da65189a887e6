import { Button } from '@Components/Button';
import { SingleFieldForm } from '@Components/Social/SingleFieldForm';
import { showToast } from '@Components/Toast/showToast';
import { SPACING } from '@Constants/layout';
import { useStores } from '@Contexts/RuntimeContext';
import { signInCodeSchema } from '@Domain/Social/inputSchemas';
import type { Profile } from '@Domain/Social/socialRecords';
import { describeApiError } from '@Services/Api/describeApiError';
import { CODE_LIFETIME_MINUTES } from '@Stores/Social/signInRequestStore';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StepHeading } from './StepHeading';

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
  onSignedIn(profile: Profile): void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactElement {
  const { signInRequest, socialSession } = useStores();
  const [isResending, setIsResending] = useState(false);

  async function verifyCode(code: string): Promise<void> {
    const profile = await socialSession.signIn(email, code);
    signInRequest.clear();
    onSignedIn(profile);
  }

  async function resendCode(): Promise<void> {
    setIsResending(true);
    try {
      await signInRequest.requestCode(email);
      showToast('A new code is on its way');
    } catch (error) {
      showToast(describeApiError(error), { isError: true });
    } finally {
      setIsResending(false);
    }
  }

  return (
    <>
      <StepHeading
        icon={KeyRound}
        title="Check your email"
        message={`We sent a 6-digit code to ${email}. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
      />
      <SingleFieldForm
        label="Code"
        size="large"
        hint="You can leave to read it, then come back to Social."
        schema={signInCodeSchema}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        submitLabel="Verify code"
        onSubmit={verifyCode}
      />
      <View style={styles.links}>
        <Button
          variant="text"
          size="small"
          label="Send a new code"
          isDisabled={isResending}
          onPress={resendCode}
        />
        <Button variant="text" size="small" label="Change address" onPress={onChangeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
});
