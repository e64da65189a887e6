import { RecoveryApp } from '@Routes/RecoveryApp';
import type { AppServices } from '@Services/AppServices';
import { createDeviceServices } from '@Services/createDeviceServices';
import { installCryptoPolyfill } from '@Services/Id/installCryptoPolyfill';
import { createAppRuntime } from '@Subscribers/createAppRuntime';
import { registerRootComponent } from 'expo';
import { type ComponentType, createElement } from 'react';

import { App } from './App';

function createRootComponent(services: AppServices): ComponentType {
  try {
    const runtime = createAppRuntime(services);
    return function AppRoot() {
      return createElement(App, { runtime });
    };
  } catch (error) {
    // An uncaught error here would leave the phone without a home screen.
    console.error('createAppRuntime failed', error);
    return function RecoveryRoot() {
      return createElement(RecoveryApp, { services });
    };
  }
}

installCryptoPolyfill();
registerRootComponent(createRootComponent(createDeviceServices()));
