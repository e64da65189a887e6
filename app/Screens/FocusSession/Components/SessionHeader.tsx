import { BackHeader } from '@Components/BackHeader';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';

export function SessionHeader({ children }: { children?: ReactNode }): ReactElement {
  return (
    <BackHeader backIcon={ChevronDown} backLabel="Close timer">
      {children}
    </BackHeader>
  );
}
