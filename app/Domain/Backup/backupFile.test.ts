import { buildBackupText } from '@test/factories/backup';
import fc from 'fast-check';

import { BackupError } from './BackupError';
import { assertBackupSize, parseBackupFile, serializeBackupFile } from './backupFile';

const FILE = {
  formatVersion: 1,
  createdOn: '2027-01-12',
  includesUsageHistory: false,
  records: { theme: 'dark', scratchNote: { text: 'Łódź,\n"🎉"' } },
};
const TEXT = serializeBackupFile(FILE);

describe('parseBackupFile', () => {
  it.each([
    ['as written', TEXT],
    ['with a byte-order mark', `\uFEFF${TEXT}`],
    ['with CRLF line endings', TEXT.replaceAll('\n', '\r\n')],
    ['re-indented', JSON.stringify(JSON.parse(TEXT), null, 4)],
    ['with reordered keys', JSON.stringify({ ...FILE, format: 'evenhour-backup' })],
  ])('reads a file %s', (_, text) => {
    expect(parseBackupFile(text, 1)).toEqual(FILE);
  });

  it.each([
    ['white space', ' \n', 'empty'],
    ['plain text', 'Dear diary', 'foreign'],
    ['JSON null', 'null', 'foreign'],
    ['the JSON of another app', '{"format":"other","formatVersion":9}', 'foreign'],
    ['a newer header', '{"format":"evenhour-backup","formatVersion":2}', 'newerVersion'],
    ['format version 0', buildBackupText({ formatVersion: 0 }), 'malformed'],
    ['a file without records', buildBackupText({ records: undefined }), 'malformed'],
    ['an array of records', buildBackupText({ records: [] }), 'malformed'],
  ])('refuses %s', (_, text, type) => {
    expect(() => parseBackupFile(text, 1)).toThrow(new BackupError({ type }));
  });

  it('reports a cut anywhere after the marker as malformed', () => {
    const lengths = fc.integer({ min: TEXT.indexOf(','), max: TEXT.lastIndexOf('}') });

    fc.assert(
      fc.property(lengths, (length) => {
        expect(() => parseBackupFile(TEXT.slice(0, length), 1)).toThrow(
          new BackupError({ type: 'malformed' }),
        );
      }),
    );
  });
});

describe('assertBackupSize', () => {
  it('accepts 50 MB', () => {
    expect(() => assertBackupSize(50_000_000)).not.toThrow();
  });

  it('refuses one byte more', () => {
    expect(() => assertBackupSize(50_000_001)).toThrow(new BackupError({ type: 'tooLarge' }));
  });
});
