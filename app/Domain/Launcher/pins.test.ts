import { createInstalledApp, WORK_PROFILE_SERIAL } from '@dev/Fakes/placeholderApps';
import fc from 'fast-check';

import { getAppKey } from './appReference';
import { addPin, reconcilePins, replacePin } from './pins';

const mail = createInstalledApp('Mail');
const workMail = createInstalledApp('Mail', { isWorkProfile: true });
const maps = createInstalledApp('Maps');
const eightApps = [...'ABCDEFGH'].map((label) => createInstalledApp(label));

const createListing = (apps, unavailableProfileSerials = []) => ({
  apps,
  unavailableProfileSerials,
});

describe('addPin', () => {
  it('appends the app', () => {
    expect(addPin([mail], maps)).toMatchObject([{ label: 'Mail' }, { label: 'Maps' }]);
  });

  it('refuses a ninth pin', () => {
    expect(addPin(eightApps, maps)).toBeNull();
  });

  it('does not pin an app twice', () => {
    expect(addPin([mail], mail)).toHaveLength(1);
  });

  it('pins the work copy beside the personal copy', () => {
    expect(addPin([mail], workMail)).toHaveLength(2);
  });
});

describe('replacePin', () => {
  it('puts the app at the index of the old pin', () => {
    const pins = replacePin(eightApps, eightApps[2], maps);

    expect(pins.map((pin) => pin.label).join(' ')).toBe('A B Maps D E F G H');
  });
});

describe('reconcilePins', () => {
  it('removes the pin of an uninstalled app', () => {
    expect(reconcilePins([mail], createListing([maps]), [getAppKey(mail)])).toEqual([]);
  });

  it('follows an update that changes the activity and the label', () => {
    const updatedMail = { ...mail, activityName: 'Inbox', label: 'Post' };

    const pins = reconcilePins([mail], createListing([updatedMail]), [getAppKey(mail)]);

    expect(pins).toMatchObject([{ activityName: 'Inbox', label: 'Post' }]);
  });

  it('keeps the pin of a paused work profile', () => {
    const listing = createListing([mail], [WORK_PROFILE_SERIAL]);

    const pins = reconcilePins([workMail], listing, [getAppKey(workMail)]);

    expect(pins).toMatchObject([{ profileSerial: 10 }]);
  });

  it('does not move the pin of a removed work profile to the personal copy', () => {
    expect(reconcilePins([workMail], createListing([mail]), [getAppKey(workMail)])).toEqual([]);
  });

  it('keeps a restored pin whose app was never installed on this device', () => {
    expect(reconcilePins([mail], createListing([maps]), [])).toMatchObject([{ label: 'Mail' }]);
  });

  it('moves a restored work pin to the work profile of this device', () => {
    const listing = createListing([mail, { ...workMail, profileSerial: 12 }]);

    expect(reconcilePins([workMail], listing, [])).toMatchObject([{ profileSerial: 12 }]);
  });

  it('merges two pins that resolve to one activity', () => {
    const compose = { ...mail, activityName: 'Compose', label: 'Compose' };

    expect(reconcilePins([mail, compose], createListing([mail]), [])).toHaveLength(1);
  });

  it('changes nothing on a second run', () => {
    const apps = [mail, workMail, maps, { ...maps, activityName: 'Drive' }, ...eightApps];
    const subset = fc.shuffledSubarray(apps);

    fc.assert(
      fc.property(subset, subset, subset, (pins, installedApps, seenApps) => {
        const listing = createListing(installedApps);
        const seenKeys = seenApps.map(getAppKey);
        const result = reconcilePins(pins, listing, seenKeys);

        expect(reconcilePins(result, listing, seenKeys)).toEqual(result);
      }),
      { seed: 1 },
    );
  });
});
