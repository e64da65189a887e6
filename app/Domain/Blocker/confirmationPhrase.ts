export const CONFIRMATION_PHRASE = 'I am choosing to give up my focus for now';

/** Longer than any word of the phrase, so that a mistyped or autocorrected word still fits. */
const MAX_INSERTED_WORD_LENGTH = 16;

function normalizePhrase(text: string): string {
  return text.toLowerCase().replace(/[\s.]/g, '');
}

/** Ignores letter case, spacing, and the full stop that keyboards insert for a double space. */
export function matchesConfirmationPhrase(text: string): boolean {
  return normalizePhrase(text) === normalizePhrase(CONFIRMATION_PHRASE);
}

function getInsertedText(previousText: string, nextText: string): string {
  const maxSharedLength = Math.min(previousText.length, nextText.length);
  let prefixLength = 0;
  while (prefixLength < maxSharedLength && previousText[prefixLength] === nextText[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxSharedLength &&
    previousText.at(-1 - suffixLength) === nextText.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return nextText.slice(prefixLength, nextText.length - suffixLength);
}

/**
 * Android keyboards commit a whole word for a swipe, a suggestion or a correction, and report a
 * paste in the same way. An edit therefore counts as typed when it inserts one word at most.
 */
export function isTypedEdit(previousText: string, nextText: string): boolean {
  const insertedText = getInsertedText(previousText, nextText).trim();
  return insertedText.length <= MAX_INSERTED_WORD_LENGTH && !/\s/.test(insertedText);
}
