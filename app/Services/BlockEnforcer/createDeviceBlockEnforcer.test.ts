import { EMPTY_BLOCK_POLICY } from '@dev/Fakes/BlockEnforcer/emptyBlockPolicy';

import { BlockEnforcerModule } from '../../../modules/device/src/BlockEnforcerModule';
import { createDeviceBlockEnforcer } from './createDeviceBlockEnforcer';

jest.mock('../../../modules/device/src/BlockEnforcerModule', () => ({
  BlockEnforcerModule: jest
    .requireActual('@test/createNativeModuleMock')
    .createNativeModuleMock([
      'setPolicy',
      'getTargetStatuses',
      'listExemptPackageNames',
      'hasDetectionConsent',
      'setDetectionConsent',
      'readJournal',
      'acknowledgeJournal',
    ]),
}));

test('sends the policy as JSON', async () => {
  await createDeviceBlockEnforcer().setPolicy(EMPTY_BLOCK_POLICY);

  expect(JSON.parse(BlockEnforcerModule.setPolicy.mock.lastCall[0])).toEqual(EMPTY_BLOCK_POLICY);
});

test('sends the targets as JSON and parses their statuses', async () => {
  BlockEnforcerModule.getTargetStatuses.mockResolvedValue(
    '[{"block":null,"usedTodayMs":60000,"remainingMs":null}]',
  );

  const statuses = await createDeviceBlockEnforcer().getTargetStatuses([
    { type: 'shortForm', surface: 'reels' },
  ]);

  expect(BlockEnforcerModule.getTargetStatuses).toHaveBeenCalledWith(
    '[{"type":"shortForm","surface":"reels"}]',
  );
  expect(statuses).toEqual([{ block: null, usedTodayMs: 60000, remainingMs: null }]);
});

test('parses the journal', async () => {
  BlockEnforcerModule.readJournal.mockResolvedValue('[{"sequenceNumber":7,"type":"blockedOpen"}]');

  const entries = await createDeviceBlockEnforcer().readJournal();

  expect(entries).toEqual([{ sequenceNumber: 7, type: 'blockedOpen' }]);
});

test.each([
  ['listExemptPackageNames', []],
  ['hasDetectionConsent', []],
  ['setDetectionConsent', [false]],
  ['acknowledgeJournal', [7]],
])('%s passes its arguments to the native module', async (name, args) => {
  await createDeviceBlockEnforcer()[name](...args);

  expect(BlockEnforcerModule[name]).toHaveBeenCalledWith(...args);
});

test('delivers timer alarms until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createDeviceBlockEnforcer().onTimerAlarm(listener);

  BlockEnforcerModule.emit('onTimerAlarm');
  unsubscribe();
  BlockEnforcerModule.emit('onTimerAlarm');

  expect(listener).toHaveBeenCalledTimes(1);
});
