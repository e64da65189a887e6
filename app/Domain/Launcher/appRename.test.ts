import { createInstalledApp } from '@dev/Fakes/placeholderApps';

import { setRename } from './appRename';

const mail = createInstalledApp('Mail');

describe('setRename', () => {
  it('trims and collapses whitespace', () => {
    expect(setRename([], mail, '  My \n post ')).toMatchObject([{ customLabel: 'My post' }]);
  });

  it.each(['  ', 'Mail'])('removes the rename for the text "%s"', (text) => {
    expect(setRename(setRename([], mail, 'Post'), mail, text)).toEqual([]);
  });

  it('accepts 40 emoji', () => {
    expect(setRename([], mail, '📮'.repeat(40))).toHaveLength(1);
  });

  it('rejects 41 characters', () => {
    expect(() => setRename([], mail, 'a'.repeat(41))).toThrow('Use 40 characters or fewer');
  });
});
