import { type ComponentType, createContext } from 'react';
import type { TextInputProps } from 'react-native';

/** Inside a sheet, the input component that moves the sheet above the keyboard; otherwise null. */
export const SheetInputContext = createContext<{ Component: ComponentType<TextInputProps> } | null>(
  null,
);
