import { addMs } from '@Domain/Time/instant';
import { MS_PER_MINUTE } from '@Domain/Time/units';

import { FakeDeviceClock } from '../FakeDeviceClock';
import { EMPTY_BLOCK_POLICY } from './emptyBlockPolicy';
import { FakeBlockEnforcer } from './FakeBlockEnforcer';

const FEED = { type: 'app', packageName: 'com.example.feed' };

function createEnforcer() {
  const clock = new FakeDeviceClock({ time: '2027-01-12T10:00' });
  const feedVisit = {
    packageName: FEED.packageName,
    startMs: clock.parseTime('2027-01-11T23:50'),
    endMs: clock.parseTime('2027-01-12T00:20'),
  };
  return { clock, enforcer: new FakeBlockEnforcer(clock, () => [feedVisit]) };
}

test('counts only the part of a visit that is on the current date', () => {
  const { enforcer } = createEnforcer();

  expect(enforcer.evaluateTarget(FEED).usedTodayMs).toBe(20 * MS_PER_MINUTE);
});

test('keeps the usage when an anchored clock moves to tomorrow', async () => {
  const { clock, enforcer } = createEnforcer();
  await enforcer.setPolicy({ ...EMPTY_BLOCK_POLICY, clockAnchor: clock.getInstant() });

  clock.setWallClock('2027-01-13T10:00');

  expect(enforcer.evaluateTarget(FEED).usedTodayMs).toBe(20 * MS_PER_MINUTE);
});

test('announces a timer alarm once', async () => {
  const { clock, enforcer } = createEnforcer();
  const deadline = addMs(clock.getInstant(), MS_PER_MINUTE);
  await enforcer.setPolicy({
    ...EMPTY_BLOCK_POLICY,
    timerAlarm: { deadline, title: 'Done', body: '' },
  });

  clock.advance(MS_PER_MINUTE);
  clock.advance(MS_PER_MINUTE);

  expect(enforcer.announcements.map(({ title }) => title)).toEqual(['Done']);
});

test('continues the sequence numbers after an acknowledgement', async () => {
  const { enforcer } = createEnforcer();
  enforcer.recordBlockedOpen(FEED.packageName);
  await enforcer.acknowledgeJournal(1);

  enforcer.recordBlockedOpen(FEED.packageName);

  expect(await enforcer.readJournal()).toMatchObject([{ sequenceNumber: 2 }]);
});

test('restores the journal from a snapshot', async () => {
  const { enforcer } = createEnforcer();
  enforcer.recordBlockedOpen(FEED.packageName);
  const { enforcer: reloadedEnforcer } = createEnforcer();

  reloadedEnforcer.restoreSnapshot(JSON.parse(JSON.stringify(enforcer.getSnapshot())));

  expect(await reloadedEnforcer.readJournal()).toMatchObject([{ type: 'blockedOpen' }]);
});
