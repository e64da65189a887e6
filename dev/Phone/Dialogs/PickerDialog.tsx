import { type ReactElement, useState } from 'react';

import { SystemDialog } from './SystemDialog';

interface PickerDialogProps {
  type: 'date' | 'time';
  /** In the input's own format: `YYYY-MM-DD` or `HH:mm`. */
  initialValue: string;
  onClose: (value: string | null) => void;
}

export function PickerDialog({ type, initialValue, onClose }: PickerDialogProps): ReactElement {
  const [value, setValue] = useState(initialValue);
  const title = `Select ${type}`;

  return (
    <SystemDialog
      title={title}
      actions={{ Cancel: () => onClose(null), OK: () => onClose(value === '' ? null : value) }}
    >
      <input
        className="picker"
        type={type}
        value={value}
        onChange={(event) => setValue(event.target.value)}
      />
    </SystemDialog>
  );
}
