import type { LeaderboardEntry } from '@Domain/Social/socialRecords';
import type { LocalTime } from '@Domain/Time/types';
import type { TimeFormatter } from '@Utils/createTimeFormatter';
import { formatMinutes } from '@Utils/formatDuration';

const ORDINAL_SUFFIXES: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd' };

function formatOrdinal(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return `${rank}${isTeen ? 'th' : (ORDINAL_SUFFIXES[rank % 10] ?? 'th')}`;
}

/** "2nd of 5 · 25m behind first". `entries` is in rank order. Null when the user is unranked. */
export function describeStanding(
  entries: readonly LeaderboardEntry[],
  userId: string,
): string | null {
  const rankedEntries = entries.filter(({ rank }) => rank !== null);
  const ownEntry = rankedEntries.find((entry) => entry.userId === userId);
  const otherEntries = rankedEntries.filter((entry) => entry !== ownEntry);
  if (ownEntry?.rank == null) {
    return null;
  }
  const [bestOtherEntry] = otherEntries;
  if (bestOtherEntry === undefined) {
    return 'Nobody else is sharing yet';
  }
  const isTied = otherEntries.some(({ rank }) => rank === ownEntry.rank);
  const position = `${isTied ? 'Joint ' : ''}${formatOrdinal(ownEntry.rank)} of ${rankedEntries.length}`;
  const leadMinutes = (ownEntry.minutes ?? 0) - (bestOtherEntry.minutes ?? 0);
  if (leadMinutes === 0) {
    return position;
  }
  const gap = formatMinutes(Math.abs(leadMinutes));
  return `${position} · ${gap} ${leadMinutes > 0 ? 'ahead' : 'behind first'}`;
}

/** "Updated just now", "Updated at 09:40" or "Updated Mon 11 Jan at 18:05". */
export function describeUpdateTime(
  updatedAt: LocalTime,
  now: LocalTime,
  formatter: TimeFormatter,
): string {
  const time = formatter.formatTime(updatedAt.minute);
  if (updatedAt.date !== now.date) {
    return `Updated ${formatter.formatDate(updatedAt.date, 'short')} at ${time}`;
  }
  return updatedAt.minute === now.minute ? 'Updated just now' : `Updated at ${time}`;
}
