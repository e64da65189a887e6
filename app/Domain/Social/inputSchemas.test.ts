import fc from 'fast-check';
import * as v from 'valibot';

import {
  displayNameSchema,
  emailSchema,
  groupNameSchema,
  inviteCodeSchema,
  signInCodeSchema,
} from './inputSchemas';

test('normalizes the letter case and surrounding spaces of an email address', () => {
  expect(v.parse(emailSchema, ' Sam.Lee+focus@Example.COM ')).toBe('sam.lee+focus@example.com');
});

test.each(['', 'sam', 'sam@example', 'sam lee@example.com', 'sam@example..com'])(
  'rejects the email address %p',
  (text) => {
    expect(v.is(emailSchema, text)).toBe(false);
  },
);

test.each(['012345', ' 012 345 ', '012-345', '012–345'])('reads the sign-in code %p', (text) => {
  expect(v.parse(signInCodeSchema, text)).toBe('012345');
});

test.each(['', '12345', '1234567', '12345a'])('rejects the sign-in code %p', (text) => {
  expect(v.is(signInCodeSchema, text)).toBe(false);
});

test('reads an invite code in any letter case, with a separator at any index', () => {
  fc.assert(
    fc.property(
      fc.mixedCase(fc.constant('K7M2QX')),
      fc.nat(6),
      fc.constantFrom(' ', '-', '\n'),
      (code, index, separator) => {
        const text = code.slice(0, index) + separator + code.slice(index);
        expect(v.parse(inviteCodeSchema, text)).toBe('K7M2QX');
      },
    ),
  );
});

test.each([
  ['40 emoji', '🌅'.repeat(40), true],
  ['41 letters', 'a'.repeat(41), false],
  ['only spaces', '   ', false],
])('the validity of a display name of %s is as expected', (_description, text, expected) => {
  expect(v.is(displayNameSchema, text)).toBe(expected);
});

test('rejects a group name of 2 characters after trimming', () => {
  expect(v.is(groupNameSchema, ' ab ')).toBe(false);
});
