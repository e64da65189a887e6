import { parseApiUrl } from './parseApiUrl';

const warn = jest.spyOn(console, 'warn').mockImplementation();

test('removes surrounding spaces and trailing slashes', () => {
  expect(parseApiUrl(' https://api.example.com/v1/ ', false)).toBe('https://api.example.com/v1');
});

test('accepts HTTP in a development build', () => {
  expect(parseApiUrl('http://localhost:8000', true)).toBe('http://localhost:8000');
});

test.each([undefined, '', '  ', 'http://api.example.com', 'api.example.com', 'https://'])(
  'returns null for %p in a release build',
  (value) => {
    expect(parseApiUrl(value, false)).toBeNull();
  },
);

test('names the variable when it ignores an address', () => {
  parseApiUrl('http://example.com', false);

  expect(warn).toHaveBeenLastCalledWith(
    'EXPO_PUBLIC_API_URL "http://example.com" is ignored: it must start with https://',
  );
});
