import type { SharedFile } from '@Services/Share/ShareService';

export interface PickedDocument {
  fileName: string;
  byteCount: number;
  readText(): Promise<string>;
}

/** Reads and writes files in locations that the user picks. */
export interface DocumentService {
  /** Resolves to null when the user cancels. The content is not read until `readText`. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Resolves to false when the user cancels. */
  saveDocument(file: SharedFile): Promise<boolean>;
}
