import type { SharedFile, ShareService } from '@Services/Share/ShareService';

import { FakeDialog } from './FakeDialog';

export class FakeShareService implements ShareService {
  readonly textDialog = new FakeDialog<string, void>(undefined);
  readonly fileDialog = new FakeDialog<SharedFile, void>(undefined);
  readonly sharedTexts = this.textDialog.requests;
  readonly sharedFiles = this.fileDialog.requests;

  shareText = (text: string): Promise<void> => this.textDialog.show(text);

  shareFile = (file: SharedFile): Promise<void> => this.fileDialog.show(file);
}
