import { useStores } from '@Contexts/RuntimeContext';
import { useStore } from 'zustand';

import { useToday } from './useClock';
import { useTimeFormatter } from './useTimeFormatter';

/** "No backup yet", "Last backup: today" or "Last backup: 3 January 2027". */
export function useLastBackupText(): string {
  const date = useStore(useStores().lastBackupDate);
  const formatter = useTimeFormatter();
  const today = useToday();

  if (date === null) {
    return 'No backup yet';
  }
  return `Last backup: ${date === today ? 'today' : formatter.formatDateWithYear(date)}`;
}
