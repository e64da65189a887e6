import { Banner } from '@Components/Banner';
import { trySave } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import type { Notice } from '@Domain/Social/account';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import type { TimeFormatter } from '@Utils/createTimeFormatter';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

function describeNotice(notice: Notice, formatter: TimeFormatter): string {
  if (notice.type === 'sessionExpired') {
    return 'You’ve been signed out, and uploads have stopped.';
  }
  if (notice.type === 'totalsNotDeleted') {
    return 'You were signed out before your totals were deleted, so sharing is still on. Sign in and turn it off again.';
  }
  const date = formatter.formatDate(notice.date, 'short');
  return `Your plan for ${date} wasn’t sent to ${notice.recipientName}. ${notice.reason}`;
}

export function NoticeBanners(): ReactElement {
  const { socialNotices } = useStores();
  const notices = useStore(socialNotices);
  const formatter = useTimeFormatter();

  function dismissNotice(notice: Notice): void {
    trySave(() => socialNotices.save(notices.filter((other) => other !== notice)));
  }

  return (
    <>
      {notices.map((notice, index) => (
        <Banner
          key={index}
          tone="warning"
          message={describeNotice(notice, formatter)}
          action={{ label: 'Dismiss', onPress: () => dismissNotice(notice) }}
        />
      ))}
    </>
  );
}
