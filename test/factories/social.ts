import type { FocusSession } from '@Domain/Focus/focusSession';
import { addQueuedPlan, type QueuedPlan } from '@Domain/Social/account';
import type { SharedTask } from '@Domain/Social/socialRecords';
import type { IsoDate } from '@Domain/Time/types';
import { MS_PER_MINUTE } from '@Domain/Time/units';
import type { AppStores } from '@Stores/createAppStores';

import { FakeServer } from '../FakeServer/FakeServer';
import { toPublicProfile, type User } from '../FakeServer/ServerState';

/** The Monday of the fake device's default date. */
export const WEEK_START = '2027-01-11';

export function buildFocusSession(minutes: number): FocusSession {
  const endMs = minutes * MS_PER_MINUTE;
  return {
    id: `session-${minutes}`,
    plannedMinutes: 120,
    startedAt: 0,
    endedAt: endMs,
    pausedMs: 0,
    state: 'abandoned',
    blockProfileId: 'default',
    taskId: null,
    intervals: [{ startMs: 0, endMs }],
  };
}

export function addFocusMinutes({ focus }: AppStores, date: IsoDate, minutes: number): void {
  focus.history.save(date, [...focus.history.read(date), buildFocusSession(minutes)]);
}

export function buildSharedTask(overrides: Partial<SharedTask> = {}): SharedTask {
  return {
    title: 'Write chapter 4',
    category: 'FOCUS',
    startMinute: 540,
    durationMinutes: 90,
    ...overrides,
  };
}

export function buildQueuedPlan(recipient: User): QueuedPlan {
  return {
    id: 'queued-plan',
    recipient: toPublicProfile(recipient),
    date: '2027-01-12',
    tasks: [buildSharedTask()],
  };
}

export function queuePlan({ socialSession }: AppStores, recipient: User): void {
  socialSession.update((account) => addQueuedPlan(account, buildQueuedPlan(recipient)));
}

export function addSharingUser(server: FakeServer, name: string, minutes: number): User {
  return server.addUser(name, { shareFocusTotals: true, minutesByWeek: { [WEEK_START]: minutes } });
}

/** A server with the phone's `user`, Sam, and one other, `noor`, who has focused for 225 minutes. */
export function createServerWithUsers(userOverrides: Partial<User> = {}) {
  const server = new FakeServer();
  const user = server.addUser('Sam', { partnerCode: 'SM2345', ...userOverrides });
  const noor = addSharingUser(server, 'Noor', 225);
  return { server, user, noor };
}

export async function signInAs(stores: AppStores, server: FakeServer, user: User): Promise<void> {
  await stores.socialSession.signIn(user.email, server.createSignInCode(user.email));
}
