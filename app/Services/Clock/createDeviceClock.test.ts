import { ClockModule } from '../../../modules/device/src/ClockModule';
import { createDeviceClock } from './createDeviceClock';

jest.mock('../../../modules/device/src/ClockModule', () => ({
  ClockModule: jest
    .requireActual('@test/createNativeModuleMock')
    .createNativeModuleMock([
      'getInstant',
      'getTimeZone',
      'getFormatSettings',
      'toLocalTime',
      'toEpochMs',
    ]),
}));

test('reads the time zone on every call', () => {
  ClockModule.getTimeZone.mockReturnValueOnce('Europe/Berlin').mockReturnValueOnce('Asia/Tokyo');
  const clock = createDeviceClock();

  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual(['Europe/Berlin', 'Asia/Tokyo']);
});

test.each([
  ['getInstant', []],
  ['getFormatSettings', []],
  ['toLocalTime', [1799745120000]],
  ['toEpochMs', ['2027-01-12', 540]],
])('%s passes its arguments to the native module', (name, args) => {
  createDeviceClock()[name](...args);

  expect(ClockModule[name]).toHaveBeenCalledWith(...args);
});

test('delivers clock changes until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createDeviceClock().onChange(listener);

  ClockModule.emit('onClockChange');
  unsubscribe();
  ClockModule.emit('onClockChange');

  expect(listener).toHaveBeenCalledTimes(1);
});
