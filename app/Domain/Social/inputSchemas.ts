import * as v from 'valibot';

const MAX_EMAIL_LENGTH = 254;
const MAX_NAME_LENGTH = 40;
const MIN_GROUP_NAME_LENGTH = 3;
const CODE_SEPARATOR_PATTERN = /[\s\-\u2010-\u2015]/g;

export type InputSchema = v.GenericSchema<string>;

function createCodeSchema(pattern: RegExp, message: string): InputSchema {
  return v.pipe(
    v.string(),
    v.transform((text) => text.replace(CODE_SEPARATOR_PATTERN, '')),
    v.toUpperCase(),
    v.regex(pattern, message),
  );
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
  v.trim(),
  v.toLowerCase(),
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
