import type { DocumentService, PickedDocument } from '@Services/Documents/DocumentService';
import type { SharedFile } from '@Services/Share/ShareService';
import { createStore } from 'zustand/vanilla';

import { FakeDialog } from './FakeDialog';

export interface FakeDocument {
  fileName: string;
  content: string;
  /** Overrides the size of `content`, so that a test needs no large string. */
  byteCount?: number;
}

/** By default, a save is confirmed and a pick is cancelled. */
export class FakeDocumentService implements DocumentService {
  readonly state = createStore<{ savedFiles: SharedFile[] }>(() => ({ savedFiles: [] }));
  readonly pickDialog = new FakeDialog<void, FakeDocument | null>(null);
  readonly saveDialog = new FakeDialog<SharedFile, boolean>(true);
  readCount = 0;

  pickDocument = async (): Promise<PickedDocument | null> => {
    const file = await this.pickDialog.show();
    if (file === null) {
      return null;
    }
    return {
      fileName: file.fileName,
      byteCount: file.byteCount ?? new TextEncoder().encode(file.content).length,
      readText: () => {
        this.readCount += 1;
        return Promise.resolve(file.content);
      },
    };
  };

  saveDocument = async (file: SharedFile): Promise<boolean> => {
    const isConfirmed = await this.saveDialog.show(file);
    if (isConfirmed) {
      this.state.setState({ savedFiles: [...this.listSavedFiles(), file] });
    }
    return isConfirmed;
  };

  listSavedFiles(): SharedFile[] {
    return this.state.getState().savedFiles;
  }
}
