import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createDeviceShare } from './createDeviceShare';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

test('shares text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await createDeviceShare().shareText('09:00 Write <report>');

  expect(share).toHaveBeenCalledWith({ message: '09:00 Write <report>' });
});

test('shares a file from the cache with its MIME type', async () => {
  const file = { uri: 'file:///cache/shared/plan.ics', create: jest.fn(), write: jest.fn() };
  jest.mocked(File).mockReturnValue(file);

  await createDeviceShare().shareFile({
    fileName: 'plan.ics',
    mimeType: 'text/calendar',
    content: 'BEGIN:VCALENDAR',
  });

  expect(File).toHaveBeenCalledWith('file:///cache', 'shared', 'plan.ics');
  expect(file.create).toHaveBeenCalledWith({ intermediates: true, overwrite: true });
  expect(file.write).toHaveBeenCalledWith('BEGIN:VCALENDAR');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'text/calendar' });
});
