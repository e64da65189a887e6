import * as v from 'valibot';

const MAX_EMAIL_LENGTH = 254;
const MAX_NAME_LENGTH = 40;
const MIN_GROUP_NAME_LENGTH = 3;
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
const CODE_WORD_PATTERN = /\b[A-Z\d]{6}\b/g;
const CODE_SEPARATOR_PATTERN = /[\s\p{P}]/gu;
const BRACKETED_ADDRESS_PATTERN = /<([^<>]+)>/;
const ADDRESS_AFFIX_PATTERN = /^mailto:|[.,;]$/g;

export type InputSchema = v.GenericSchema<string>;

/** Converts full-width characters, and removes invisible ones such as direction marks. */
function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(FORMAT_CHARACTER_PATTERN, '');
}

/** Both ranges of Arabic digits start at a multiple of 16. */
function toAsciiDigit(digit: string): string {
  return String(digit.charCodeAt(0) % 16);
}

/** `input` is a typed code, or a whole pasted message whose last code-like word is the code. */
function extractCode(input: string): string {
  const text = normalizeText(input).replace(ARABIC_DIGIT_PATTERN, toAsciiDigit);
  const code = text.match(CODE_WORD_PATTERN)?.at(-1) ?? text.replace(CODE_SEPARATOR_PATTERN, '');
  return code.toUpperCase();
}

/** `input` is a typed address, or one copied from a link, a sentence or a mail header. */
function extractAddress(input: string): string {
  const text = normalizeText(input).toLowerCase();
  const address = BRACKETED_ADDRESS_PATTERN.exec(text)?.[1] ?? text;
  return address.trim().replace(ADDRESS_AFFIX_PATTERN, '');
}

function createCodeSchema(pattern: RegExp, message: string): InputSchema {
  return v.pipe(v.string(), v.transform(extractCode), v.regex(pattern, message));
}

function createNameSchema(minLength: number, tooShortMessage: string): InputSchema {
  return v.pipe(
    v.string(),
    v.trim(),
    v.minCodePoints(minLength, tooShortMessage),
    v.maxCodePoints(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`),
  );
}

/** Checks the shape only. The server decides, and accepts international addresses. */
export const emailSchema: InputSchema = v.pipe(
  v.string(),
  v.transform(extractAddress),
  v.maxLength(MAX_EMAIL_LENGTH, 'That address is too long'),
  v.regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'Enter an address such as name@example.com'),
);

export const signInCodeSchema = createCodeSchema(/^\d{6}$/, 'Enter the 6 digits from the email');

/** A group's join code or a user's partner code. */
export const inviteCodeSchema = createCodeSchema(/^[A-Z\d]{6}$/, 'A code has 6 letters and digits');

export const displayNameSchema = createNameSchema(1, 'Enter a name');

export const groupNameSchema = createNameSchema(
  MIN_GROUP_NAME_LENGTH,
  `Use at least ${MIN_GROUP_NAME_LENGTH} characters`,
);
