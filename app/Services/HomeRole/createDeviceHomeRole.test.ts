import { HomeModule } from '../../../modules/device/src/HomeModule';
import { createDeviceHomeRole } from './createDeviceHomeRole';

jest.mock('../../../modules/device/src/HomeModule', () => ({
  HomeModule: jest
    .requireActual('@test/createNativeModuleMock')
    .createNativeModuleMock(['expandNotificationShade', 'openAlarms']),
}));

test('delivers Home events until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createDeviceHomeRole().onHomeEvent(listener);

  HomeModule.emit('onHomeEvent');
  unsubscribe();
  HomeModule.emit('onHomeEvent');

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each(['expandNotificationShade', 'openAlarms'])('%s calls the native module', async (name) => {
  await createDeviceHomeRole()[name]();

  expect(HomeModule[name]).toHaveBeenCalledWith();
});
