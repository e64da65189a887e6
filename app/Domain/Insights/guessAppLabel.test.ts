import { guessAppLabel } from './guessAppLabel';

it.each([
  ['com.instagram.android', 'Instagram'],
  ['com.google.android.apps.maps', 'Maps'],
  ['org.example.photo_editor', 'Photo editor'],
  ['android', 'Android'],
])('guessAppLabel turns %s into %s', (packageName, expectedLabel) => {
  expect(guessAppLabel(packageName)).toBe(expectedLabel);
});
