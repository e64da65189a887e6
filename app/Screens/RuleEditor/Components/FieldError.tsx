import { Text } from '@Components/Text';
import type { ReactElement } from 'react';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  return message ? (
    <Text role="alert" aria-live="polite" variant="detail" tone="danger">
      {message}
    </Text>
  ) : null;
}
