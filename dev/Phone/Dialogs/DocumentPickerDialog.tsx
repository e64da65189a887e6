import type { FakeDocument } from '@dev/Fakes/FakeDocumentService';
import type { ReactElement } from 'react';

import { SystemDialog } from './SystemDialog';

interface DocumentPickerDialogProps {
  savedFiles: FakeDocument[];
  onClose: (file: FakeDocument | null) => void;
}

export function DocumentPickerDialog(props: DocumentPickerDialogProps): ReactElement {
  const { savedFiles, onClose } = props;

  const pickFromComputer = async (file: File | undefined): Promise<void> => {
    onClose(file === undefined ? null : { fileName: file.name, content: await file.text() });
  };

  return (
    <SystemDialog title="Open a file" actions={{ Cancel: () => onClose(null) }}>
      {savedFiles.map((file, index) => (
        <button key={index} onClick={() => onClose(file)}>
          {file.fileName}
        </button>
      ))}
      <input
        type="file"
        aria-label="File from this computer"
        onChange={(event) => pickFromComputer(event.target.files?.[0])}
      />
    </SystemDialog>
  );
}
