import { createFakeDevice } from '@dev/Fakes/createFakeDevice';
import { createDeviceServices } from '@Services/createDeviceServices';
import { runAndSettle } from '@test/renderApp';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

jest.mock('@Services/createDeviceServices', () => ({ createDeviceServices: jest.fn() }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

test('registers the recovery screen when the stored data cannot be opened', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.spyOn(console, 'error').mockImplementation();
  const device = createFakeDevice();
  device.storage.openBucket('root').set('pointer', 'not JSON');
  jest.mocked(createDeviceServices).mockReturnValue(device);

  jest.requireActual('./index');
  const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall;
  render(<RootComponent />);
  await runAndSettle();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
