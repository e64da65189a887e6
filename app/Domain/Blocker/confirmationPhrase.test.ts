import { CONFIRMATION_PHRASE, isTypedEdit, matchesConfirmationPhrase } from './confirmationPhrase';

describe('matchesConfirmationPhrase', () => {
  it.each([
    'I am choosing to give up my focus for now',
    'i AM choosing to give up my focus for now',
    '  I am  choosing to giveup my focus for now. ',
  ])('accepts "%s"', (text) => {
    expect(matchesConfirmationPhrase(text)).toBe(true);
  });

  it.each(['', 'I am choosing to give up my focus', 'I am chosing to give up my focus for now'])(
    'rejects "%s"',
    (text) => {
      expect(matchesConfirmationPhrase(text)).toBe(false);
    },
  );
});

describe('isTypedEdit', () => {
  it.each([
    ['one character', 'I a', 'I am'],
    ['a swiped word', 'I am', 'I am choosing '],
    ['a corrected word', 'I am chsoing', 'I am choosing '],
    ['a correction that splits a word', 'Iam', 'I am '],
    ['a correction that splits and capitalises a word', 'iam', 'I am '],
    ['a word inserted in the middle', 'I am to give', 'I am choosing to give'],
    ['a deletion', 'I am choosing to', ''],
  ])('accepts %s', (_name, previousText, nextText) => {
    expect(isTypedEdit(previousText, nextText)).toBe(true);
  });

  it.each([
    ['the pasted phrase', '', CONFIRMATION_PHRASE],
    ['the phrase pasted over other text', 'x'.repeat(50), CONFIRMATION_PHRASE],
    ['the phrase pasted without spaces', '', CONFIRMATION_PHRASE.replaceAll(' ', '')],
    ['several pasted words', 'I am ', 'I am choosing to give up'],
  ])('rejects %s', (_name, previousText, nextText) => {
    expect(isTypedEdit(previousText, nextText)).toBe(false);
  });
});
