import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareService } from './ShareService';

export function createDeviceShare(): ShareService {
  return {
    shareText: async (text) => {
      await Share.share({ message: text });
    },
    shareFile: async ({ fileName, mimeType, content }) => {
      // The receiving app can read the file after the sheet closes, so it stays in the cache.
      const file = new File(Paths.cache, 'shared', fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
