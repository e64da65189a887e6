export const CONFIRMATION_PHRASE = 'I am choosing to give up my focus for now';

/** Fits the longest word of the phrase, with room for a typing error or a correction. */
const MAX_INSERTED_LENGTH = 12;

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
 * paste in the same way. An edit therefore counts as typed when it is no longer than a word.
 */
export function isTypedEdit(previousText: string, nextText: string): boolean {
  return getInsertedText(previousText, nextText).trim().length <= MAX_INSERTED_LENGTH;
}
