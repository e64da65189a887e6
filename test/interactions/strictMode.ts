import { CONFIRMATION_PHRASE } from '@Domain/Blocker/confirmationPhrase';
import { pressByRole } from '@test/interactions/controls';
import { screen, userEvent } from '@testing-library/react-native';

/** Answers the open Strict Mode dialog. */
export async function confirmPhrase(): Promise<void> {
  await userEvent.type(screen.getByLabelText('Confirmation phrase'), CONFIRMATION_PHRASE);
  await pressByRole('button', 'Confirm');
}
