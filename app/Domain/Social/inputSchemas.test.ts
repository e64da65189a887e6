import fc from 'fast-check';
import * as v from 'valibot';

import {
  displayNameSchema,
  emailSchema,
  groupNameSchema,
  inviteCodeSchema,
  signInCodeSchema,
} from './inputSchemas';

test.each([
  ['mixed case and surrounding spaces', ' Sam.Lee+focus@Example.COM '],
  ['direction marks', '\u202asam.lee+focus@example.com\u202c'],
  ['full-width characters', 'sam.lee＋focus＠example．com'],
  ['a display name', 'Sam Lee <sam.lee+focus@example.com>'],
  ['a mailto scheme', 'mailto:sam.lee+focus@example.com'],
  ['a trailing full stop', 'sam.lee+focus@example.com. '],
])('reads an email address with %s', (_description, text) => {
  expect(v.parse(emailSchema, text)).toBe('sam.lee+focus@example.com');
});

test.each(['', 'sam', 'sam@example', 'sam lee@example.com', 'sam@example..com'])(
  'rejects the email address %p',
  (text) => {
    expect(v.is(emailSchema, text)).toBe(false);
  },
);

test.each([
  '012345',
  ' 012 345 ',
  '012-345',
  '012–345',
  '\u200e012345',
  '０１２３４５',
  '٠١٢٣٤٥',
  '۰۱۲۳۴۵',
  '012345 is your Evenhour sign-in code',
])('reads the sign-in code %p', (text) => {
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

test('reads the invite code of a pasted invitation', () => {
  const text = 'Join “THESIS club” on Evenhour. Open Social, then Groups, and enter K7M2QX';

  expect(v.parse(inviteCodeSchema, text)).toBe('K7M2QX');
});

test.each([
  ['40 emoji', true, '🌅'.repeat(40)],
  ['41 letters', false, 'a'.repeat(41)],
  ['only spaces', false, '   '],
])('a display name of %s has validity %p', (_description, expected, text) => {
  expect(v.is(displayNameSchema, text)).toBe(expected);
});

test('rejects a group name of 2 characters after trimming', () => {
  expect(v.is(groupNameSchema, ' ab ')).toBe(false);
});
