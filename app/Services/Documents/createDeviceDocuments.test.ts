import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';

import { createDeviceDocuments } from './createDeviceDocuments';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: jest.fn(),
}));

const documents = createDeviceDocuments();
const BACKUP = { fileName: 'backup.json', mimeType: 'application/json', content: '{}' };

function mockPickedFile(size) {
  const file = { size: 7, text: jest.fn(async () => 'content') };
  jest.mocked(File).mockReturnValue(file);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ assets: [{ uri: 'content://backup', name: 'backup.json', size }] });
  return file;
}

function mockPickedDirectory() {
  const file = { write: jest.fn(), delete: jest.fn() };
  const directory = { createFile: jest.fn(() => file) };
  jest.mocked(Directory.pickDirectoryAsync).mockResolvedValue(directory);
  return { directory, file };
}

test('reports the name and size of a picked file without copying or reading it', async () => {
  const file = mockPickedFile(60_000_000);

  const picked = await documents.pickDocument();

  expect(picked).toMatchObject({ fileName: 'backup.json', byteCount: 60_000_000 });
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
  expect(file.text).not.toHaveBeenCalled();
});

test('reads the size from the file when the picker omits it', async () => {
  mockPickedFile(undefined);

  expect((await documents.pickDocument()).byteCount).toBe(7);
});

test('reads the text at the picked URI', async () => {
  mockPickedFile(7);
  const picked = await documents.pickDocument();

  expect(await picked.readText()).toBe('content');
  expect(File).toHaveBeenLastCalledWith('content://backup');
});

test('returns null when the file picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pickDocument()).toBeNull();
});

test('writes the file into the picked directory', async () => {
  const { directory, file } = mockPickedDirectory();

  expect(await documents.saveDocument(BACKUP)).toBe(true);
  expect(directory.createFile).toHaveBeenCalledWith('backup.json', 'application/json');
  expect(file.write).toHaveBeenCalledWith('{}');
});

test('returns false when the directory picker is cancelled', async () => {
  const error = Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
  jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(error);

  expect(await documents.saveDocument(BACKUP)).toBe(false);
});

test('rejects when the directory picker fails', async () => {
  jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(new Error('No picker'));

  await expect(documents.saveDocument(BACKUP)).rejects.toThrow('No picker');
});

test('deletes the partial file when the write fails', async () => {
  const { file } = mockPickedDirectory();
  file.write.mockImplementation(() => {
    throw new Error('No space left');
  });

  await expect(documents.saveDocument(BACKUP)).rejects.toThrow('No space left');
  expect(file.delete).toHaveBeenCalledTimes(1);
});
