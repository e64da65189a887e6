import { render, screen } from '@testing-library/react-native';

import { SystemWidgetsModule } from '../../../modules/device/src/SystemWidgetsModule';
import { createDeviceSystemWidgets } from './createDeviceSystemWidgets';

jest.mock('../../../modules/device/src/SystemWidgetsModule', () => ({
  SystemWidgetsModule: jest
    .requireActual('@test/createNativeModuleMock')
    .createNativeModuleMock(['listProviders', 'bindWidget', 'getProvider', 'retainWidgets']),
  NativeWidgetView: 'NativeWidgetView',
}));

test.each([
  ['listProviders', []],
  ['bindWidget', ['0/com.example/.Clock']],
  ['getProvider', [7]],
  ['retainWidgets', [[7, 8]]],
])('%s passes its arguments to the native module', async (name, callArguments) => {
  await createDeviceSystemWidgets()[name](...callArguments);

  expect(SystemWidgetsModule[name]).toHaveBeenCalledWith(...callArguments);
});

test('gives the native view an explicit height', () => {
  const { WidgetView } = createDeviceSystemWidgets();

  render(<WidgetView widgetId={7} heightDp={120} />);

  expect(screen.root.props).toEqual({ widgetId: 7, style: { height: 120 } });
});
