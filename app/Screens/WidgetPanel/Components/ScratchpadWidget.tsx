import { BaseTextInput } from '@Components/BaseTextInput';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Text } from '@Components/Text';
import { trySave } from '@Components/Toast/trySave';
import { SPACING } from '@Constants/layout';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import { isWithinNoteLimit, MAX_NOTE_LENGTH } from '@Domain/Launcher/widget';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SCRATCHPAD_LABEL } from '../widgetLabels';

const LIMIT_MESSAGE = `The scratchpad holds up to ${MAX_NOTE_LENGTH.toLocaleString('en')} characters, so that wasn’t added.`;

/** Saves on each keystroke: with a debounce, leaving the screen could lose the last edit. */
export function ScratchpadWidget(): ReactElement {
  const { scratchNote, unsavedNoteText } = useStores();
  const { clock } = useServices();
  const savedText = useStore(scratchNote, (note) => note.text);
  const unsavedText = useStore(unsavedNoteText);
  const [isOverLimit, setIsOverLimit] = useState(false);

  function changeText(text: string): void {
    const isAccepted = isWithinNoteLimit(text);
    setIsOverLimit(!isAccepted);
    if (isAccepted) {
      const note = { text, updatedAtEpochMs: clock.getInstant().epochMs };
      unsavedNoteText.setState(trySave(() => scratchNote.save(note)) ? null : text);
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="detail" tone="secondary">
          {SCRATCHPAD_LABEL}
        </Text>
        {(unsavedText !== null || savedText !== '') && (
          <Text variant="detail" tone={unsavedText === null ? 'secondary' : 'danger'}>
            {unsavedText === null ? 'Saved' : 'Not saved'}
          </Text>
        )}
      </View>
      {isOverLimit && (
        <Text role="alert" aria-live="polite" variant="detail" tone="danger">
          {LIMIT_MESSAGE}
        </Text>
      )}
      <BaseTextInput
        multiline
        aria-label={SCRATCHPAD_LABEL}
        placeholder="Jot something down"
        value={unsavedText ?? savedText}
        onChangeText={changeText}
        style={styles.input}
      />
      {unsavedText !== null && (
        <Button variant="secondary" label="Save again" onPress={() => changeText(unsavedText)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  input: { minHeight: 130, padding: 0, lineHeight: 26, textAlignVertical: 'top' },
});
