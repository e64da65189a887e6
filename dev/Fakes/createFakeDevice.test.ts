import type { BlockPolicyEntry } from '@Domain/Blocker/blockPolicy';
import { addMs } from '@Domain/Time/instant';
import { MS_PER_MINUTE } from '@Domain/Time/units';

import { advanceDeviceTime } from './advanceDeviceTime';
import { EMPTY_BLOCK_POLICY } from './BlockEnforcer/emptyBlockPolicy';
import { createFakeDevice, type FakeDevice, type FakeDeviceOptions } from './createFakeDevice';

function createDeviceWithEntry(entry: Partial<BlockPolicyEntry>, options?: FakeDeviceOptions) {
  const device = createFakeDevice(options);
  const defaultEntry: BlockPolicyEntry = {
    target: { type: 'app', packageName: 'com.example.video' },
    window: { type: 'always' },
    dailyLimitMinutes: null,
    reason: 'always',
    taskTitle: null,
  };
  device.blockEnforcer.policy = { ...EMPTY_BLOCK_POLICY, entries: [{ ...defaultEntry, ...entry }] };
  return device;
}

function launchVideo(device: FakeDevice) {
  return device.installedApps.launchApp(device.installedApps.getApp('Video'));
}

function advanceMinutes(device: FakeDevice, minuteCount: number) {
  return advanceDeviceTime(device, minuteCount * MS_PER_MINUTE, () => Promise.resolve());
}

describe('launching a blocked app', () => {
  it.each([
    ['shows the block screen', {}, 'block'],
    ['returns Home without the overlay permission', { overlay: false }, 'launcher'],
    ['opens the app without foreground detection', { accessibility: false }, 'app'],
  ])('%s', async (_, permissions, expectedScreenType) => {
    const device = createDeviceWithEntry({}, { permissions });

    await launchVideo(device);

    expect(device.foreground.getScreen().type).toBe(expectedScreenType);
  });
});

describe('an open app', () => {
  it('pauses Evenhour', async () => {
    const device = createFakeDevice();

    await launchVideo(device);

    expect(device.lifecycle.isInForeground()).toBe(false);
  });

  it('accrues usage only until its limit blocks it', async () => {
    const device = createDeviceWithEntry({ dailyLimitMinutes: 5, reason: 'limit' });
    await launchVideo(device);

    await advanceMinutes(device, 30);

    const intervals = device.usageStats.listIntervals(0, Infinity);
    expect(intervals.map(({ startMs, endMs }) => endMs - startMs)).toEqual([300_000]);
    expect(device.foreground.getScreen().type).toBe('block');
  });

  it('is blocked when its short-form surface opens', async () => {
    const device = createDeviceWithEntry({ target: { type: 'shortForm', surface: 'any' } });
    await launchVideo(device);

    device.foreground.openShortForm();

    expect(device.foreground.getScreen()).toMatchObject({ target: { surface: 'videoShorts' } });
  });
});

describe('notifications', () => {
  it('delivers a reminder at its trigger time during a longer advance', async () => {
    const device = createFakeDevice();
    await device.notifications.scheduleReminder({
      id: 'reminder',
      triggerEpochMs: device.clock.parseTime('2027-01-12T10:50'),
      isExact: true,
      hasDoneAction: true,
      title: 'Design review',
      body: 'At 11:00',
      taskId: 'task',
      taskDate: '2027-01-12',
    });

    await advanceMinutes(device, 120);

    expect(device.notifications.listDelivered()).toMatchObject([
      { title: 'Design review', epochMs: Date.parse('2027-01-12T10:50+01:00') },
    ]);
  });

  it('silences another app until the silence deadline', () => {
    const device = createFakeDevice();
    const silencedUntil = addMs(device.clock.getInstant(), MS_PER_MINUTE);
    device.blockEnforcer.policy = { ...EMPTY_BLOCK_POLICY, silencedUntil };

    const { isSilenced } = device.notifications.postFromOtherApp({
      appLabel: 'Chat',
      title: 'New message',
      body: 'Lunch?',
    });

    expect(isSilenced).toBe(true);
  });
});

it('turns the accessibility service off when consent is withdrawn', async () => {
  const device = createFakeDevice();

  await device.blockEnforcer.setDetectionConsent(false);

  expect(device.permissions.isGranted('accessibility')).toBe(false);
});

it('keeps only the writes before the failing one', () => {
  const { storage } = createFakeDevice();
  const bucket = storage.openBucket('main');
  storage.failFromWrite(2);
  bucket.set('first', '1');

  expect(() => bucket.set('second', '2')).toThrow('Simulated write failure in bucket "main"');
  expect(bucket.getAllKeys()).toEqual(['first']);
});
