import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';

import type { DocumentService } from './DocumentService';

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED') {
      return null;
    }
    throw error;
  }
}

export function createDeviceDocuments(): DocumentService {
  return {
    pickDocument: async () => {
      // Providers label JSON files inconsistently, so no type is filtered out. Without a copy, the
      // caller can refuse an oversized file before any of it is read.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
      const asset = assets?.[0];
      if (!asset) {
        return null;
      }
      const file = new File(asset.uri);
      return {
        fileName: asset.name,
        byteCount: asset.size ?? file.size,
        readText: () => file.text(),
      };
    },
    saveDocument: async ({ fileName, mimeType, content }) => {
      const directory = await pickDirectory();
      if (!directory) {
        return false;
      }
      const file = directory.createFile(fileName, mimeType);
      try {
        file.write(content);
      } catch (error) {
        // A partial file would look like a complete one.
        file.delete();
        throw error;
      }
      return true;
    },
  };
}
