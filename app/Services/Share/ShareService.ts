export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** Opens the system share sheet. Android does not report whether the user completed the share. */
export interface ShareService {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
