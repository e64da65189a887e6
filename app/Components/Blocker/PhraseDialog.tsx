import { Dialog } from '@Components/Dialog/Dialog';
import { Text } from '@Components/Text';
import { TextField } from '@Components/TextField';
import {
  CONFIRMATION_PHRASE,
  isTypedEdit,
  matchesConfirmationPhrase,
} from '@Domain/Blocker/confirmationPhrase';
import type { GuardedChange } from '@Domain/Blocker/strictModeGuard';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

const TITLES: Partial<Record<GuardedChange['type'], string>> = {
  rule: 'Loosen this rule?',
  profile: 'Loosen this profile?',
  tasks: 'Change a protected task?',
  launchDelay: 'Shorten this delay?',
  stopSession: 'Stop this session?',
  disableStrictMode: 'Turn off Strict Mode?',
  withdrawConsent: 'Turn off app detection?',
  restoreBackup: 'Replace your rules with a backup?',
};

interface PhraseFieldProps {
  onMatchChange(isMatch: boolean): void;
  /** Fires on the keyboard's Done key if the text matches. The keyboard can cover the buttons. */
  onConfirm(): void;
}

function PhraseField({ onMatchChange, onConfirm }: PhraseFieldProps): ReactElement {
  const [text, setText] = useState('');
  const [wasPasteRejected, setWasPasteRejected] = useState(false);
  // Several key events can arrive between two renders.
  const acceptedText = useRef('');

  function changeText(nextText: string): void {
    const isTyped = isTypedEdit(acceptedText.current, nextText);
    setWasPasteRejected(!isTyped);
    if (isTyped) {
      acceptedText.current = nextText;
      setText(nextText);
      onMatchChange(matchesConfirmationPhrase(nextText));
    }
  }

  return (
    <TextField
      label="Confirmation phrase"
      isLabelHidden
      placeholder="Type the sentence"
      value={text}
      onChangeText={changeText}
      error={wasPasteRejected ? 'Type the sentence yourself. Pasting doesn’t count.' : null}
      autoFocus
      multiline
      inputStyle={styles.input}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      onSubmitEditing={() => matchesConfirmationPhrase(acceptedText.current) && onConfirm()}
      contextMenuHidden
      // The full-screen editor of a landscape keyboard would cover the sentence.
      disableFullscreenUI
      autoComplete="off"
      importantForAutofill="no"
    />
  );
}

interface PhraseDialogProps {
  changeType: GuardedChange['type'];
  onConfirm(): void;
  onCancel(): void;
}

export function PhraseDialog({ changeType, onConfirm, onCancel }: PhraseDialogProps): ReactElement {
  const [isMatch, setIsMatch] = useState(false);

  return (
    <Dialog
      title={TITLES[changeType] ?? 'Loosen blocking?'}
      message="Strict Mode is on. To go ahead, type:"
      actions={[{ label: 'Confirm', variant: 'danger', isDisabled: !isMatch, onPress: onConfirm }]}
      onCancel={onCancel}
    >
      <Text weight="semibold" tone="accent">
        {CONFIRMATION_PHRASE}
      </Text>
      <PhraseField onMatchChange={setIsMatch} onConfirm={onConfirm} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // One line to begin with, so that the sentence and the field fit above a landscape keyboard.
  input: { minHeight: 0 },
});
