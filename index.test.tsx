import { createFakeDevice } from '@dev/Fakes/createFakeDevice';
import { createDeviceServices } from '@Services/createDeviceServices';
import formatOneStorage from '@test/fixtures/format-1/storage.json';
import { runAndSettle } from '@test/renderApp';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

jest.mock('@Services/createDeviceServices', () => ({ createDeviceServices: jest.fn() }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

test('registers the recovery screen when the stored data has a newer format', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.spyOn(console, 'error').mockImplementation();
  const root = { pointer: '{"generation":"a","formatVersion":999}' };
  const device = createFakeDevice({ storageContents: { ...formatOneStorage, root } });
  jest.mocked(createDeviceServices).mockReturnValue(device);

  jest.requireActual('./index');
  const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall;
  render(<RootComponent />);
  await runAndSettle();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
