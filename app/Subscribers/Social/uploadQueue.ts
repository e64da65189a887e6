import {
  applyProfile,
  createPlanNotice,
  isSharingTotals,
  type QueuedPlan,
  removeQueuedPlan,
  type WeeklyTotal,
} from '@Domain/Social/account';
import {
  isTotalUploaded,
  listRecentTotals,
  recordUploadedTotal,
} from '@Domain/Social/weeklyTotals';
import { ApiError, hasErrorCode, isPermanentError } from '@Services/Api/ApiError';
import { describeApiError } from '@Services/Api/describeApiError';
import type { AppStores } from '@Stores/createAppStores';

type Upload = () => Promise<void>;

async function uploadSharingChoice({ socialSession }: AppStores, choice: boolean): Promise<void> {
  const profile = await socialSession.getApi().updateProfile({ shareFocusTotals: choice });
  socialSession.update((account) => ({
    ...account,
    profile,
    // An opt-out whose response was lost has deleted the totals, even if `choice` is now true.
    uploadedTotals: [],
    // The user may have changed the choice again during the request.
    queuedSharingChoice:
      account.queuedSharingChoice === choice ? null : account.queuedSharingChoice,
  }));
}

async function uploadPlan(stores: AppStores, plan: QueuedPlan): Promise<void> {
  const { socialSession, socialNotices } = stores;
  try {
    await socialSession.getApi().sendPlan(plan);
  } catch (error) {
    if (!isPermanentError(error)) {
      throw error;
    }
    const notice = createPlanNotice(plan, describeApiError(error));
    socialNotices.save([...socialNotices.getState(), notice]);
  }
  socialSession.update((account) => removeQueuedPlan(account, plan.id));
}

async function uploadTotal({ socialSession }: AppStores, total: WeeklyTotal): Promise<void> {
  try {
    await socialSession.getApi().replaceWeeklyTotal(total);
  } catch (error) {
    if (hasErrorCode(error, 'sharing_disabled')) {
      // Sharing was turned off on another device.
      socialSession.update((account) =>
        applyProfile(account, { ...account.profile, shareFocusTotals: false }),
      );
      return;
    }
    // A refused total is recorded as uploaded, so that it does not block the next one.
    if (!isPermanentError(error)) {
      throw error;
    }
  }
  socialSession.update((account) => ({
    ...account,
    uploadedTotals: recordUploadedTotal(account.uploadedTotals, total),
  }));
}

function findNextUpload(stores: AppStores): Upload | undefined {
  const account = stores.socialSession.getState();
  if (account === null) {
    return undefined;
  }
  const { queuedSharingChoice, queuedPlans, uploadedTotals } = account;
  if (queuedSharingChoice !== null) {
    return () => uploadSharingChoice(stores, queuedSharingChoice);
  }
  const [plan] = queuedPlans;
  if (plan !== undefined) {
    return () => uploadPlan(stores, plan);
  }
  if (!isSharingTotals(account)) {
    return undefined;
  }
  const total = listRecentTotals(stores.focus.history.read, stores.clock.getState().date).find(
    (recentTotal) => !isTotalUploaded(recentTotal, uploadedTotals),
  );
  return total && (() => uploadTotal(stores, total));
}

/**
 * Uploads one item at a time, and reads the queue again before each, so that a sign-out or an
 * opt-out applies at once. Stops at a failed request. Resolves to the number of completed items.
 */
export async function flushUploadQueue(stores: AppStores): Promise<number> {
  let uploadCount = 0;
  try {
    for (let upload = findNextUpload(stores); upload; upload = findNextUpload(stores)) {
      await upload();
      uploadCount += 1;
    }
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
  }
  return uploadCount;
}
